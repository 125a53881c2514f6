import { and, eq, sql, type SQL } from "drizzle-orm";
import type { Queries } from "@/core/database";
import { given, givenViewer, listQuery, rowQuery, type HotRead } from "@/core/hot-reads";
import { beforeCursor, newestPage, UNSEEN_LIMIT, type TimeCursor } from "@/core/paging";
import { isoTime, pack, type Packed } from "@/core/packing";
import { mediaItems } from "@/modules/media/models";
import {
  shownItemsOf,
  storedFile,
  type ShownItem,
  type StoredFile,
} from "@/modules/media/repository";
import { bylineOf, isHeldWriter, type BylineRow } from "@/modules/members/repository";
import { shownPlaceOf, type ShownPlace } from "@/modules/places/repository";
import { likes, posts } from "./models";
import { postIsPublic, postVisibleTo } from "./visibility";

export type PostRow = typeof posts.$inferSelect;

const postColumns = {
  id: posts.id,
  status: posts.status,
  failureReason: posts.failureReason,
  nextMedia: posts.nextMedia,
  visibility: posts.visibility,
  caption: posts.caption,
  likeCount: posts.likeCount,
  commentCount: posts.commentCount,
  version: posts.version,
};

export interface ShownPost extends Pick<PostRow, keyof typeof postColumns> {
  createdAt: string;
  editedAt: string | null;
  author: BylineRow;
  place: ShownPlace | null;
  media: ShownItem[];
  liked: boolean;
}

const hasGivenId = eq(posts.id, given("id", "uuid"));

const shownPost: Packed<ShownPost> = pack({
  ...postColumns,
  createdAt: isoTime(posts.createdAt),
  editedAt: isoTime(posts.editedAt),
  author: bylineOf(posts.authorId),
  place: shownPlaceOf(posts.placeId),
  media: shownItemsOf(posts.id, givenViewer),
  // For `exists`, PostgreSQL would read every like that the viewer has ever given.
  liked: sql<boolean>`${posts.likeCount} > 0 and (
    select true from ${likes} where ${likes.postId} = ${posts.id} and ${likes.memberId} = ${givenViewer}
  ) is true`,
});

/** Prepares a read of whole posts, newest first, that holds only those the viewer may see. */
export function postQuery<Values extends object>(
  name: string,
  condition: SQL | undefined,
  limit?: SQL,
): HotRead<Values & { viewerId: string | null }, ShownPost[]> {
  const where = and(postVisibleTo(givenViewer), condition);
  return listQuery(
    name,
    shownPost.allFrom(sql`${posts} where ${where} order by ${newestPage(posts, limit)}`),
  );
}

export const findPost = postQuery<{ id: string }>("post", hasGivenId);

export const findFeedPage = postQuery<TimeCursor>(
  "feed_page",
  and(postIsPublic, beforeCursor(posts)),
);

export const findAuthorPage = postQuery<TimeCursor & { authorId: string }>(
  "author_page",
  and(eq(posts.authorId, given("authorId", "uuid")), beforeCursor(posts)),
  UNSEEN_LIMIT,
);

export const findVisibleItem = rowQuery<
  { id: string; mediaId: string; viewerId: string | null },
  StoredFile
>(
  "post_item",
  storedFile.from(sql`
    ${mediaItems} join ${posts} on ${posts.id} = ${mediaItems.holderId}
    where ${mediaItems.id} = ${given("mediaId", "uuid")} and ${hasGivenId} and ${postVisibleTo(givenViewer)}`),
);

const reactingMember = sql.placeholder("memberId");

/** The post `postId`, if `memberId` may like it or comment on it. */
export const isOpenToReaction: SQL = sql`(
  ${isHeldWriter(reactingMember)} and ${posts.id} = ${sql.placeholder("postId")} and ${postVisibleTo(reactingMember)}
)`;

export async function insertPost(db: Queries, post: typeof posts.$inferInsert): Promise<void> {
  await db.insert(posts).values(post);
}

/** Holds the post until the transaction ends, so that writes to it take turns. */
export async function lockVisiblePost(
  tx: Queries,
  id: string,
  memberId: string,
): Promise<PostRow | undefined> {
  const [row] = await tx
    .select()
    .from(posts)
    .where(and(eq(posts.id, id), postVisibleTo(memberId)))
    .for("no key update");
  return row;
}

/** The same for work that no member is waiting on, so whoever may see the post. */
export async function lockPost(tx: Queries, id: string): Promise<PostRow | undefined> {
  const [row] = await tx.select().from(posts).where(eq(posts.id, id)).for("no key update");
  return row;
}

export async function updatePost(
  tx: Queries,
  id: string,
  changes: Partial<PostRow>,
): Promise<void> {
  await tx.update(posts).set(changes).where(eq(posts.id, id));
}

export async function deletePostRow(tx: Queries, id: string): Promise<void> {
  await tx.delete(posts).where(eq(posts.id, id));
}
