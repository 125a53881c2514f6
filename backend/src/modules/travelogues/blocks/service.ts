import { Refusal } from "@wayflag/contract/errors";
import type { PlaceChoice } from "@wayflag/contract/places";
import type { TravelogueContent } from "@wayflag/contract/travelogues";
import type { Queries } from "@/core/database";
import { setHeldItems } from "@/modules/media/items";
import { findHeldItems } from "@/modules/media/repository";
import { settlePlace } from "@/modules/places/service";
import { holdPostedPhotos, replaceBlocks, type StoredBlock } from "./repository";

type Blocks = Pick<TravelogueContent, "blocks" | "media">;

/** A block's photo is new, already the travelogue's own, or in one of its author's posts. */
async function claimPhotos(
  tx: Queries,
  holderId: string,
  ownerId: string,
  { blocks, media = [] }: Blocks,
): Promise<void> {
  const unaccounted = new Set(
    blocks.flatMap((block) => (block.kind === "photo" ? block.mediaId : [])),
  );
  const held = (await findHeldItems(tx, holderId)).map(({ id }) => ({ id }));
  const own = [...held, ...media].filter(({ id }) => unaccounted.delete(id));
  for (const id of await holdPostedPhotos(tx, ownerId, [...unaccounted])) unaccounted.delete(id);

  if (unaccounted.size > 0) {
    const message = "A photo in this travelogue isn't available.";
    throw new Refusal(
      "not_found",
      message,
      Object.fromEntries([...unaccounted].map((id) => [id, message])),
    );
  }
  await setHeldItems(tx, { holderId, ownerId }, own);
}

export async function saveBlocks(
  tx: Queries,
  travelogueId: string,
  ownerId: string,
  content: Blocks,
): Promise<void> {
  await claimPhotos(tx, travelogueId, ownerId, content);

  const settled = new Map<string, string | null>();
  async function placeIdOf({ placeId, placeAt }: PlaceChoice): Promise<string | null | undefined> {
    const key = JSON.stringify([placeId, placeAt]);
    if (!settled.has(key)) settled.set(key, await settlePlace(tx, { placeId, placeAt }));
    return settled.get(key);
  }

  const stored: StoredBlock[] = [];
  for (const block of content.blocks) {
    stored.push(
      block.kind === "text"
        ? { text: block.text }
        : { mediaId: block.mediaId, placeId: await placeIdOf(block) },
    );
  }
  await replaceBlocks(tx, travelogueId, stored);
}
