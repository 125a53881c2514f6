import { z } from "zod";
import { localDay } from "@wayflag/contract/capture-time";
import { distanceKm, position } from "@wayflag/contract/geo";
import { place } from "@wayflag/contract/places";
import { visibility } from "@wayflag/contract/posts";
import {
  routeOf,
  WALK_REACH_KM,
  walkThrough,
  type TravelRoute,
} from "@wayflag/contract/travel-route";
import type { NewBlock } from "@wayflag/contract/travelogues";
import { devicePhoto, postedItem } from "@/features/drafts/lib/draft";
import type { CollectionKind } from "@/lib/collection";

const draftPhoto = z.object({
  kind: z.literal("photo"),
  id: z.string(),
  item: z.discriminatedUnion("type", [devicePhoto, postedItem]),
  takenAt: z.string(),
  position: position.nullable(),
  /** Null for no place. Absent while its position has yet to be named. */
  place: place.nullish(),
  fromPrivatePost: z.boolean(),
});
export type DraftPhoto = z.infer<typeof draftPhoto>;

const draftText = z.object({ kind: z.literal("text"), id: z.string(), text: z.string() });
export type DraftText = z.infer<typeof draftText>;

export type DraftBlock = DraftPhoto | DraftText;

export const travelogueDraft = z.object({
  /** Also the travelogue's id. */
  id: z.string(),
  /** For an edit, the version that it began from. Null for a new travelogue. */
  baseVersion: z.number().nullable(),
  /** True while the travelogue that an edit began from is public. */
  isPublicNow: z.boolean().optional(),
  title: z.string(),
  visibility,
  showsWalk: z.boolean(),
  blocks: z.array(z.discriminatedUnion("kind", [draftPhoto, draftText])),
  /** Null for an edit in which nothing has been changed yet. */
  changedAt: z.number().nullable(),
  /** True once a request to make it has left the device, whether or not it arrived. */
  mayBeOnServer: z.boolean(),
});
export type TravelogueDraft = z.infer<typeof travelogueDraft>;

export const TRAVELOGUE_DRAFTS: CollectionKind<TravelogueDraft> = {
  name: "travelogues",
  schema: travelogueDraft,
};

export function photosOf(blocks: DraftBlock[]): DraftPhoto[] {
  return blocks.filter((block) => block.kind === "photo");
}

export function dayOfBlock(block: DraftBlock): string | undefined {
  return block.kind === "photo" ? localDay(block.takenAt) : undefined;
}

/** Puts each new photo right after the last one taken before it, so texts keep the photos they introduce. */
export function withPhotos(blocks: DraftBlock[], added: DraftPhoto[]): DraftBlock[] {
  const merged = [...blocks];
  for (const photo of added) {
    const before = merged.findLastIndex(
      (block) => block.kind === "photo" && Date.parse(block.takenAt) <= Date.parse(photo.takenAt),
    );
    merged.splice(before + 1, 0, photo);
  }
  return merged;
}

/** The walk that readers would see, or may see once the server has named the places. */
export function possibleWalk({ blocks }: TravelogueDraft): TravelRoute | null {
  const photos = photosOf(blocks).filter((photo) => photo.place !== null);
  if (photos.every((photo) => photo.place)) {
    const route = routeOf(
      photos.map((photo) => ({ ...photo, place: photo.place ?? null })),
      true,
    );
    return route.kind === "walk" ? route : null;
  }
  const [first, ...later] = photos.flatMap((photo) => photo.position ?? []);
  return first && later.every((other) => distanceKm(first, other) <= 2 * WALK_REACH_KM)
    ? walkThrough([first, ...later])
    : null;
}

export function blocksToSend(blocks: DraftBlock[]): NewBlock[] {
  return blocks.flatMap((block): NewBlock[] => {
    if (block.kind === "text") return block.text.trim() ? [{ kind: "text", text: block.text }] : [];
    const choice =
      block.place === undefined ? { placeAt: block.position } : { placeId: block.place?.id };
    return [{ kind: "photo", mediaId: block.item.id, ...choice }];
  });
}
