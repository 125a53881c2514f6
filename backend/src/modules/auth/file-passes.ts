import type { Context, Viewer } from "@/core/context";
import { sameSignature, sign } from "@/core/signing";
import { findViewer } from "./repository";

const HALF_HOUR_MS = 30 * 60 * 1000;

/**
 * Stands in for the bearer token in the URLs of one record's private files. It stays the same for
 * half an hour, so that browsers can cache, and ends within the hour or with its sign-in.
 */
export function issueFilePass(
  { settings }: Pick<Context, "settings">,
  { sessionId }: Viewer,
  recordId: string,
): string {
  const ends = String((Math.floor(Date.now() / HALF_HOUR_MS) + 2) * HALF_HOUR_MS);
  return [sessionId, ends, sign(settings, "file pass", sessionId, ends, recordId)].join(".");
}

/** The member that a pass speaks for. A bad or ended pass speaks for a guest. */
export async function filePassHolder(
  { db, settings }: Context,
  pass: string | undefined,
  recordId: string,
): Promise<string | null> {
  const [sessionId, ends, signature] = pass?.split(".") ?? [];
  if (!sessionId || !ends || !signature || Number(ends) <= Date.now()) return null;
  if (!sameSignature(signature, sign(settings, "file pass", sessionId, ends, recordId)))
    return null;
  return (await findViewer(db, { sessionId }))?.memberId ?? null;
}
