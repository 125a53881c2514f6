import { notFound } from "@wayflag/contract/errors";
import type { Post } from "@wayflag/contract/posts";
import type { Context, Viewer } from "@/core/context";
import { holdWriter } from "@/modules/members/repository";
import { lockVisiblePost, updatePost } from "../repository";
import { writeLike } from "./repository";

export function setLiked(
  { db }: Context,
  postId: string,
  { memberId }: Viewer,
  liked: boolean,
): Promise<Pick<Post, "liked" | "likeCount">> {
  return db.transaction(async (tx) => {
    await holdWriter(tx, memberId);
    const post = await lockVisiblePost(tx, postId, memberId);
    if (!post) throw notFound("post");
    const likeCount = post.likeCount + (await writeLike(tx, postId, memberId, liked));
    if (likeCount !== post.likeCount) await updatePost(tx, postId, { likeCount });
    return { liked, likeCount };
  });
}
