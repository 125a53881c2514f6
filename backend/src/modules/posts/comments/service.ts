import type { Comment } from "@wayflag/contract/comments";
import { notFound, Refusal } from "@wayflag/contract/errors";
import type { Caller, Context, Viewer } from "@/core/context";
import { inTransaction, type Queries } from "@/core/database";
import { timeCursor, timePageOf, type Page } from "@/core/paging";
import { createOnce, spendId } from "@/core/repeatable-writes";
import { bylineView } from "@/modules/members/views";
import { lockVisiblePost, updatePost, type PostRow } from "../repository";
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
  const rows = await findCommentPage(db, { postId, viewerId, ...timeCursor(cursor) });
  if (!rows) throw notFound("post");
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
      if (!(await insertComment(tx, { id, postId, memberId, text }))) throw notFound("post");
    },
    async read() {
      const row = await findShownComment(db, { id, postId, viewerId: memberId });
      return row && { ...commentView(row, origin), commentCount: row.commentCount };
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
  return inTransaction(db, async (tx) => {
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
