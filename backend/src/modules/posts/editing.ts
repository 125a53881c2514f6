import type { z } from "zod";
import { notFound, Refusal } from "@wayflag/contract/errors";
import type { editPost, Post } from "@wayflag/contract/posts";
import type { Caller, Context, Viewer } from "@/core/context";
import { inTransaction, type Queries } from "@/core/database";
import { admitEdit, spendId } from "@/core/repeatable-writes";
import { setHeldItems } from "@/modules/media/items";
import { sweepUploads } from "@/modules/media/uploads";
import { settlePlace } from "@/modules/places/service";
import { dropNextMedia, replaceMedia } from "./media-changes";
import { readPost } from "./reading";
import { deletePostRow, lockVisiblePost, updatePost, type PostRow } from "./repository";

async function lockOwnPost(tx: Queries, id: string, memberId: string): Promise<PostRow> {
  const post = await lockVisiblePost(tx, id, memberId);
  if (!post) throw notFound("post");
  if (post.authorId !== memberId)
    throw new Refusal("forbidden", "Only its author can change a post.");
  return post;
}

export async function changePost(
  context: Context,
  edit: z.output<typeof editPost.input>,
  caller: Caller,
): Promise<Post> {
  const { id, caption, visibility, media } = edit;
  const ownerId = caller.viewer.memberId;
  await inTransaction(context.db, async (tx) => {
    const before = await lockOwnPost(tx, id, ownerId);
    const { version } = before;
    if (!(await admitEdit(tx, edit, { kind: "post", ownerId, version }))) return;
    const keepsPlace = edit.placeId === undefined && edit.placeAt === undefined;
    const placeId = keepsPlace ? undefined : await settlePlace(tx, edit);
    if (media) await replaceMedia(tx, before, media);
    await updatePost(tx, id, {
      caption,
      visibility,
      placeId,
      ...(before.status === "published" && { failureReason: null }),
      version: version + 1,
      editedAt: new Date(),
    });
  });
  if (media) await sweepUploads(context);
  const post = await readPost(context, id, caller);
  if (!post) throw notFound("post");
  return post;
}

/** The caller has locked the post, and runs `sweepUploads` after the transaction. */
export async function removePost(tx: Queries, post: PostRow): Promise<void> {
  await dropNextMedia(tx, post);
  await setHeldItems(tx, { holderId: post.id, ownerId: post.authorId }, []);
  await deletePostRow(tx, post.id);
}

export async function removeOwnPost(
  context: Context,
  id: string,
  { memberId }: Viewer,
): Promise<void> {
  await spendId(context.db, { id, kind: "post", ownerId: memberId });
  await inTransaction(context.db, async (tx) =>
    removePost(tx, await lockOwnPost(tx, id, memberId)),
  );
  await sweepUploads(context);
}
