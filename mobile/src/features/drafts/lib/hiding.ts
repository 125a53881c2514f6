import type { Draft } from "./draft";

/** What an edit of a post and an edit of a travelogue have in common. */
type Edit = Pick<Draft, "baseVersion" | "isPublicNow" | "visibility">;

export function turnsPrivate({ isPublicNow = false, visibility }: Edit): boolean {
  return isPublicNow && visibility === "private";
}

/** Hiding makes one new version, so the rest of the edit is stale only if someone else made another. */
export function onceHidden({ baseVersion }: Edit): Partial<Edit> {
  return { isPublicNow: false, baseVersion: baseVersion && baseVersion + 1 };
}
