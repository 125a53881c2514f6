import { createHmac, timingSafeEqual } from "node:crypto";
import type { Settings } from "./settings";

/** `purpose` keeps a signature made for one use from passing for another. */
export function sign({ SECRET_KEY }: Settings, purpose: string, ...parts: string[]): string {
  return createHmac("sha256", SECRET_KEY)
    .update(JSON.stringify([purpose, ...parts]))
    .digest("base64url");
}

export function sameSignature(given: string, expected: string): boolean {
  const [a, b] = [Buffer.from(given), Buffer.from(expected)];
  return a.length === b.length && timingSafeEqual(a, b);
}
