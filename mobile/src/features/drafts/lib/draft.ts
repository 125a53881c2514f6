import { z } from "zod";
import { position, type Position } from "@wayflag/contract/geo";
import { LIMITS } from "@wayflag/contract/limits";
import { mediaItem } from "@wayflag/contract/media";
import { place, type PlaceChoice } from "@wayflag/contract/places";
import { visibility } from "@wayflag/contract/posts";
import type { CollectionKind } from "@/lib/collection";

const capture = z.object({
  takenAt: z.string(),
  position: position.nullable(),
  /** For a shot of our camera that had no fix yet: the time until which one may still come. */
  awaitsFixUntil: z.number().optional(),
});
export type Capture = z.infer<typeof capture>;

const onDevice = capture.extend({ id: z.string(), width: z.number(), height: z.number() });

export const devicePhoto = onDevice.extend({
  type: z.literal("photo"),
  /** The untouched original. */
  fileKey: z.string(),
  /** A smaller JPEG that any screen can show, whatever the original's format. */
  previewKey: z.string(),
  filterId: z.string().nullable(),
});
export type DevicePhoto = z.infer<typeof devicePhoto>;

const segment = z.object({ fileKey: z.string(), lengthMs: z.number() });
export type Segment = z.infer<typeof segment>;

const deviceVideo = onDevice.extend({
  type: z.literal("video"),
  /** A clip from the library is one segment. */
  segments: z.array(segment),
  trim: z.object({ startMs: z.number(), endMs: z.number() }),
  /** True if our camera made it, and so may add to it. */
  recorded: z.boolean(),
});
export type DeviceVideo = z.infer<typeof deviceVideo>;

/** An item that is on the server already. */
export const postedItem = z.object({ type: z.literal("posted"), id: z.string(), media: mediaItem });

const draftItem = z.discriminatedUnion("type", [devicePhoto, deviceVideo, postedItem]);
export type DraftItem = z.infer<typeof draftItem>;

const draftPlace = z.discriminatedUnion("by", [
  /** Follows the first item that has a position. */
  z.object({ by: z.literal("position") }),
  /** The member's own choice, which nothing overwrites. Null is their choice of no place. */
  z.object({ by: z.literal("member"), place: place.nullable() }),
]);

export const draft = z.object({
  id: z.string(),
  postId: z.string(),
  /** For an edit, the version of the post that it began from. Null for a new post. */
  baseVersion: z.number().nullable(),
  /** True while the post that an edit began from is public. */
  isPublicNow: z.boolean().optional(),
  items: z.array(draftItem),
  /** The items that an edit has held. Any other in the post was added elsewhere. */
  seenItemIds: z.array(z.string()).optional(),
  caption: z.string(),
  place: draftPlace,
  visibility,
  /** Null until the member has put something into it. */
  changedAt: z.number().nullable(),
  /** True once a request to publish or save has left the device, whether or not it arrived. */
  mayBeOnServer: z.boolean(),
});
export type Draft = z.infer<typeof draft>;

export const DRAFTS: CollectionKind<Draft> = { name: "drafts", schema: draft };

export const POST_FULL = `A post takes at most ${LIMITS.postItems} photos and videos.`;

export function isEdit({ baseVersion }: Draft): boolean {
  return baseVersion !== null;
}

export function holdsWork({ changedAt, items, caption }: Draft): boolean {
  return changedAt !== null && (items.length > 0 || caption.trim() !== "");
}

export function capturePosition({ items }: Draft): Position | undefined {
  return items.flatMap((item) => (item.type === "posted" ? [] : (item.position ?? [])))[0];
}

/** Until when a late fix could still decide the draft's place. It is 0 if none could. */
export function fixAwaitedUntil(given: Draft): number {
  if (given.place.by === "member" || capturePosition(given)) return 0;
  const times = given.items.map((item) =>
    item.type === "posted" ? 0 : (item.awaitsFixUntil ?? 0),
  );
  return Math.max(0, ...times);
}

export function placeChoiceOf(given: Draft): PlaceChoice {
  return given.place.by === "member"
    ? { placeId: given.place.place?.id ?? null }
    : { placeAt: capturePosition(given) };
}

/** The keys of the files that an item's uploads are made from. */
export function sourceKeysOf(item: DraftItem): string[] {
  if (item.type === "video") return item.segments.map(({ fileKey }) => fileKey);
  return item.type === "photo" ? [item.fileKey] : [];
}

/** In milliseconds. Null for a photo. */
export function playLengthOf(item: DraftItem): number | null {
  if (item.type === "posted") return item.media.durationMs;
  return item.type === "video" ? item.trim.endMs - item.trim.startMs : null;
}
