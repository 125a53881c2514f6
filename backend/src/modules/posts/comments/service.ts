import type { Comment } from "@wayflag/contract/comments";
import { notFound, Refusal } from "@wayflag/contract/errors";
import type { Caller, Context, Viewer } from "@/core/context";
import type { Queries } from "@/core/database";
import { timeCursor, timePageOf, type Page } from "@/core/paging";
import { createOnce, spendId } from "@/core/repeatable-writes";
import { holdWriter } from "@/modules/members/repository";
import { bylineView } from "@/modules/members/views";
import { findPost, lockVisiblePost, updatePost, type PostRow } from "../repository";
import {
  deleteCommentRow,
  findComment,
  findCommentPage,
  findShownComment,
  insertComment,
  type ShownComment,
} from "./repository";

interface CommentAddress {
  postId: string;
  id: string;
}

interface PostTotal {
  commentCount: number;
}

function commentView(row: ShownComment, origin: string): Comment {
  return { ...row, author: bylineView(row.author, origin), createdAt: row.createdAt.toISOString() };
}

export async function readComments(
  { db }: Context,
  { postId, cursor }: { postId: string; cursor?: string },
  { viewer: { memberId: viewerId }, origin }: Caller,
): Promise<Page<Comment[]>> {
  const [post] = await findPost(db, { id: postId, viewerId });
  if (!post) throw notFound("post");
  const rows = await findCommentPage(db, {
    postId,
    viewerId,
    postAuthorId: post.author.id,
    ...timeCursor(cursor),
  });
  return timePageOf(rows).with((shown) => shown.map((row) => commentView(row, origin)));
}

export function writeComment(
  { db }: Context,
  { id, postId, text }: CommentAddress & { text: string },
  { viewer: { memberId }, origin }: Caller,
): Promise<Comment & PostTotal> {
  return createOnce(db, {
    id,
    kind: "comment",
    ownerId: memberId,
    async create(tx) {
      await holdWriter(tx, memberId);
      const post = await lockVisiblePost(tx, postId, memberId);
      if (!post) throw notFound("post");
      await insertComment(tx, { id, postId, authorId: memberId, text });
      await updatePost(tx, postId, { commentCount: post.commentCount + 1 });
    },
    async read() {
      const [row] = await findShownComment(db, { id, postId, viewerId: memberId });
      const [post] = await findPost(db, { id: postId, viewerId: memberId });
      return row && post && { ...commentView(row, origin), commentCount: post.commentCount };
    },
  });
}

/** The caller has locked the comment's post. */
export async function removeComment(tx: Queries, post: PostRow, id: string): Promise<PostTotal> {
  const commentCount = post.commentCount - Number(await deleteCommentRow(tx, id));
  await updatePost(tx, post.id, { commentCount });
  return { commentCount };
}

export async function removeOwnComment(
  { db }: Context,
  { postId, id }: CommentAddress,
  { memberId }: Viewer,
): Promise<PostTotal> {
  await spendId(db, { id, kind: "comment", ownerId: memberId });
  return db.transaction(async (tx) => {
    const post = await lockVisiblePost(tx, postId, memberId);
    if (!post) throw notFound("post");
    const comment = await findComment(tx, id);
    if (comment?.postId !== postId) return post;
    if (comment.authorId !== memberId && post.authorId !== memberId) {
      throw new Refusal("forbidden", "Only its writer or the post's author can delete a comment.");
    }
    return removeComment(tx, post, id);
  });
}
