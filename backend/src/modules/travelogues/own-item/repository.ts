import { and, eq } from "drizzle-orm";
import type { Queries } from "@/core/database";
import { mediaItems } from "@/modules/media/models";
import { shownItem, type ShownItem } from "@/modules/media/repository";
import { posts } from "@/modules/posts/models";

export async function findOwnItem(
  db: Queries,
  id: string,
  ownerId: string,
): Promise<{ item: ShownItem; holderId: string; postId: string | null } | undefined> {
  const [row] = await db
    .select({ item: shownItem(ownerId).column, holderId: mediaItems.holderId, postId: posts.id })
    .from(mediaItems)
    .leftJoin(posts, eq(posts.id, mediaItems.holderId))
    .where(and(eq(mediaItems.id, id), eq(mediaItems.ownerId, ownerId)));
  return row;
}
