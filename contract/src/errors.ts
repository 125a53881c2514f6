import { z } from "zod";

export const ERROR_STATUS = {
  invalid_input: 400,
  sign_in_required: 401,
  token_expired: 401,
  session_ended: 401,
  wrong_password: 401,
  wrong_code: 401,
  forbidden: 403,
  suspended: 403,
  not_found: 404,
  email_taken: 409,
  id_taken: 409,
  stale_copy: 409,
  deleted: 410,
  too_large: 413,
  unsupported_file: 415,
  damaged_file: 422,
  upload_missing: 422,
  unknown_place: 422,
  video_unavailable: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  mail_unavailable: 503,
  storage_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

function isErrorCode(code: string): code is ErrorCode {
  return code in ERROR_STATUS;
}

export const failure = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
  meta: z.object({ requestId: z.string() }),
});
export type Failure = z.infer<typeof failure>;

/** The API's "no". Services throw it and the app catches it; `message` is fit to show. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly fields?: Record<string, string>;

  constructor(code: ErrorCode, message: string, fields?: Record<string, string>) {
    super(message);
    this.code = code;
    this.status = ERROR_STATUS[code];
    this.fields = fields;
  }

  /** An installed app can be older than the server, and so meet a code that it doesn't know. */
  static from({ error }: Failure): Refusal {
    return new Refusal(
      isErrorCode(error.code) ? error.code : "internal",
      error.message,
      error.fields,
    );
  }
}

/** Hidden and missing things get the very same answer. */
export function notFound(thing: string): Refusal {
  return new Refusal("not_found", `This ${thing} isn't available.`);
}
