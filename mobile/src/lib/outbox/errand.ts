import { z } from "zod";
import type { CollectionKind } from "@/lib/collection";

const entry = z.object({
  id: z.string(),
  kind: z.string(),
  payload: z.unknown(),
  lane: z.string(),
  subject: z.string().optional(),
  queuedAt: z.number(),
  failures: z.number(),
  /** Set once the outbox has given up. Only the member's retry sends it again. */
  failed: z.object({ reason: z.string(), code: z.string().optional() }).optional(),
});

export type Entry<Payload = unknown> = Omit<z.infer<typeof entry>, "payload"> & {
  payload: Payload;
};

export const ENTRIES: CollectionKind<Entry> = { name: "outbox", schema: entry };

/** One kind of thing that the outbox can send. */
export interface Errand<Payload> {
  kind: string;
  payload: z.ZodType<Payload>;
  /** Entries in one lane go out in order. Lanes don't wait for each other. */
  lane(payload: NoInfer<Payload>): string;
  /** A new entry replaces the unsent ones of its kind that have the same subject. */
  subject?(payload: Payload): string;
}

export function errand<Payload>(definition: Errand<Payload>): Errand<Payload> {
  return definition;
}

export type Progress =
  | { stage: "locating" | "preparing" | "finishing" | "processing" }
  | { stage: "uploading"; file: number; files: number; share: number };

export interface Attempt {
  /** Aborts when the entry is withdrawn or the member signs out. */
  signal: AbortSignal;
  report: (progress: Progress) => void;
  /** Says that a part has arrived for good, so that the next part gets all of the retries. */
  madeHeadway: () => void;
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function stopIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error("The attempt was aborted");
}

/** Sends one kind of entry. It may run again for an entry that has arrived, so it must be repeatable. */
export interface Handler {
  kind: string;
  send(payload: unknown, attempt: Attempt): Promise<void>;
}

export function handle<Payload>(
  { kind, payload }: Errand<Payload>,
  send: (payload: Payload, attempt: Attempt) => Promise<void>,
): Handler {
  return { kind, send: async (stored, attempt) => send(payload.parse(stored), attempt) };
}

export function oldestFirst(entries: Iterable<Entry>): Entry[] {
  return [...entries].sort((a, b) => a.queuedAt - b.queuedAt);
}

export function entriesOf<Payload>(
  { kind, payload }: Errand<Payload>,
  entries: Iterable<Entry>,
): Entry<Payload>[] {
  return oldestFirst(entries)
    .filter((queued) => queued.kind === kind)
    .map((queued) => ({ ...queued, payload: payload.parse(queued.payload) }));
}
