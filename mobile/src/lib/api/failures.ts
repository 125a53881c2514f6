import { Refusal, type ErrorCode } from "@wayflag/contract/errors";

/** No answer came from our API: no network, a time-out, or a hotel's sign-in page in its place. */
export class NoAnswer extends Error {
  constructor(options?: ErrorOptions) {
    super("Wayflag can't be reached. Check your connection.", options);
  }
}

export function isRefusal(error: unknown, ...codes: ErrorCode[]): error is Refusal {
  return error instanceof Refusal && codes.includes(error.code);
}

export function isGone(error: unknown): boolean {
  return isRefusal(error, "not_found", "deleted");
}

/** True for a refusal that trying again cannot change. */
export function isFinal(error: unknown): error is Refusal {
  return error instanceof Refusal && error.status < 500 && error.code !== "rate_limited";
}

/** Words that are fit for a screen, for anything that was thrown. */
export function explain(error: unknown): string {
  return error instanceof Refusal || error instanceof NoAnswer
    ? error.message
    : "Something went wrong. Try again.";
}
