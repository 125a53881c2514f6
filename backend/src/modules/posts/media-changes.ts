import { randomUUID } from "node:crypto";
import { Refusal } from "@wayflag/contract/errors";
import type { NewOrKeptItem } from "@wayflag/contract/media";
import type { Queries } from "@/core/database";
import { enqueue } from "@/core/jobs";
import { setHeldItems } from "@/modules/media/items";
import { findHeldItems, moveItems, type ItemRow } from "@/modules/media/repository";
import { updatePost, type PostRow } from "./repository";

// Every function here takes a post that its transaction has locked.

export const VIDEO_JOB = "render_post_videos";

export function queueVideos(tx: Queries, postId: string): Promise<void> {
  return enqueue(tx, VIDEO_JOB, { postId });
}

/** The videos that the post, or its waiting edit, still has as segments. */
export async function awaitedVideos(db: Queries, post: PostRow): Promise<ItemRow[]> {
  const items = await findHeldItems(db, post.nextMedia?.holderId ?? post.id);
  return items.filter(({ storageKey }) => storageKey === null);
}

/** Publishes the post or shows its waiting edit, unless a video is still awaited. Tells which. */
export async function showIfReady(tx: Queries, post: PostRow): Promise<boolean> {
  if ((await awaitedVideos(tx, post)).length > 0) return false;
  const { id, authorId, nextMedia, version } = post;
  if (nextMedia) {
    const wanted = nextMedia.itemIds.map((itemId) => ({ id: itemId }));
    await moveItems(tx, nextMedia.holderId, id);
    await setHeldItems(tx, { holderId: id, ownerId: authorId }, wanted);
    await updatePost(tx, id, { nextMedia: null, version: version + 1 });
  } else {
    await updatePost(tx, id, { status: "published", failureReason: null, createdAt: new Date() });
  }
  return true;
}

/** For a post that has never been published. */
export async function restartPost(tx: Queries, post: PostRow): Promise<void> {
  if (await showIfReady(tx, post)) return;
  await updatePost(tx, post.id, { status: "uploading", failureReason: null });
  await queueVideos(tx, post.id);
}

/** A published post keeps its present items until all the new ones are ready to show. */
async function stageMedia(tx: Queries, post: PostRow, media: NewOrKeptItem[]): Promise<void> {
  const itemIds = media.map(({ id }) => id);
  if (new Set(itemIds).size < itemIds.length)
    throw new Refusal("invalid_input", "An item is listed twice.");
  const shown = await findHeldItems(tx, post.id);
  const added = media.filter((item) => !shown.some(({ id }) => id === item.id));
  const holderId = post.nextMedia?.holderId ?? randomUUID();
  await setHeldItems(tx, { holderId, ownerId: post.authorId }, added);

  const nextMedia = { holderId, itemIds };
  if (await showIfReady(tx, { ...post, nextMedia })) return;
  await updatePost(tx, post.id, { nextMedia });
  await queueVideos(tx, post.id);
}

export async function replaceMedia(
  tx: Queries,
  post: PostRow,
  media: NewOrKeptItem[],
): Promise<void> {
  if (post.status === "published") return stageMedia(tx, post, media);
  await setHeldItems(tx, { holderId: post.id, ownerId: post.authorId }, media);
  await restartPost(tx, post);
}

export async function dropNextMedia(tx: Queries, { nextMedia, authorId }: PostRow): Promise<void> {
  if (nextMedia) await setHeldItems(tx, { holderId: nextMedia.holderId, ownerId: authorId }, []);
}

/** A new post keeps its segments, to be sent again. A published one stays as it was. */
export async function failVideos(tx: Queries, post: PostRow, failureReason: string): Promise<void> {
  await dropNextMedia(tx, post);
  const status = post.status === "published" ? "published" : "failed";
  await updatePost(tx, post.id, { status, failureReason, nextMedia: null });
}
