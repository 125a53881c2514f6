import { Refusal } from "@wayflag/contract/errors";
import type { TravelogueContent } from "@wayflag/contract/travelogues";
import type { Queries } from "@/core/database";
import { setHeldItems } from "@/modules/media/items";
import { findHeldItems } from "@/modules/media/repository";
import { settlePlaces } from "@/modules/places/service";
import { holdPostedPhotos, replaceBlocks } from "./repository";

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
  const placeIds = await settlePlaces(
    tx,
    content.blocks.map((block) => (block.kind === "photo" ? block : {})),
  );
  const stored = content.blocks.map((block, index) =>
    block.kind === "text"
      ? { text: block.text }
      : { mediaId: block.mediaId, placeId: placeIds[index] },
  );
  await replaceBlocks(tx, travelogueId, stored);
}
