import { and, eq } from "drizzle-orm";
import type { Queries } from "@/core/database";
import { likes } from "../models";

/** Gives the change in the post's number of likes: -1, 0 or 1. */
export async function writeLike(
  tx: Queries,
  postId: string,
  memberId: string,
  liked: boolean,
): Promise<number> {
  const { rowCount } = liked
    ? await tx.insert(likes).values({ postId, memberId }).onConflictDoNothing()
    : await tx.delete(likes).where(and(eq(likes.postId, postId), eq(likes.memberId, memberId)));
  return (liked ? 1 : -1) * (rowCount ?? 0);
}
