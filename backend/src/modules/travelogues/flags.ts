import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { Readable } from "node:stream";
import { notFound } from "@wayflag/contract/errors";
import type { Post } from "@wayflag/contract/posts";
import type { Caller, Context } from "@/core/context";
import { itemFile } from "@/modules/media/items";
import { receiveUpload } from "@/modules/media/uploads";
import { publish } from "@/modules/posts/publishing";
import { findVisibleFile } from "./blocks/repository";
import { requireTravelogue } from "./reading";

/** An item has one holder, so the post gets a copy of the photo and outlives the travelogue. */
export async function flagPlace(
  context: Context,
  { travelogueId, id, placeId }: { travelogueId: string; id: string; placeId: string },
  caller: Caller,
): Promise<Post> {
  const viewerId = caller.viewer.memberId;
  const { author, blocks } = await requireTravelogue(context, travelogueId, caller);
  const [photo] = blocks.flatMap((block) =>
    block.kind === "photo" && block.placeId === placeId ? block.media : [],
  );
  if (author.id !== viewerId || !photo?.takenAt) throw notFound("photo");

  const file = await findVisibleFile(context.db, { id: travelogueId, mediaId: photo.id, viewerId });
  const storageKey = await receiveUpload(
    context,
    viewerId,
    Readable.from(await readFile(itemFile(context, file, "full.jpg"))),
  );
  const { takenAt, lat, lng } = photo;
  return publish(
    context,
    {
      id,
      placeId,
      caption: "",
      visibility: "private",
      media: [{ id: randomUUID(), type: "photo", storageKey, takenAt, lat, lng }],
    },
    caller,
  );
}
