import { notFound } from "@wayflag/contract/errors";
import type { Post } from "@wayflag/contract/posts";
import type { Context, Viewer } from "@/core/context";
import { deleteLike, insertLike } from "./repository";

export async function setLiked(
  { db }: Context,
  postId: string,
  { memberId }: Viewer,
  liked: boolean,
): Promise<Pick<Post, "liked" | "likeCount">> {
  const outcome = await (liked ? insertLike : deleteLike)(db, { postId, memberId });
  if (!outcome) throw notFound("post");
  return { liked, likeCount: outcome.likeCount };
}
