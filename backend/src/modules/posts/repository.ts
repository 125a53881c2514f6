import { and, eq, isNotNull, sql, type SQL } from "drizzle-orm";
import { perDatabase, type Database, type Queries } from "@/core/database";
import { beforeCursor, newestPage, UNSEEN_LIMIT, type TimeCursor } from "@/core/paging";
import { isoTime, listQuery, pack, type Packed } from "@/core/packing";
import { mediaItems } from "@/modules/media/models";
import { shownItemsOf, type ItemRow, type ShownItem } from "@/modules/media/repository";
import { members } from "@/modules/members/models";
import { bylineColumns, type BylineRow } from "@/modules/members/repository";
import { places } from "@/modules/places/models";
import { placeColumns, type ShownPlace } from "@/modules/places/repository";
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

type PostQuery<Values> = (
  db: Database,
  values: Values & { viewerId: string | null },
) => Promise<ShownPost[]>;

const viewerId = sql.placeholder("viewerId");

const shownPost: Packed<ShownPost> = pack({
  ...postColumns,
  createdAt: isoTime(posts.createdAt),
  editedAt: isoTime(posts.editedAt),
  author: pack(bylineColumns).from(sql`${members} where ${members.id} = ${posts.authorId}`),
  place: pack(placeColumns)
    .from(sql`${places} where ${places.id} = ${posts.placeId}`)
    .nullUnless(isNotNull(posts.placeId)),
  media: shownItemsOf(posts.id, viewerId),
  // For `exists`, PostgreSQL would read every like that the viewer has ever given.
  liked: sql<boolean>`${posts.likeCount} > 0 and (
    select true from ${likes} where ${likes.postId} = ${posts.id} and ${likes.memberId} = ${viewerId}::uuid
  ) is true`,
});

/** Prepares a read of whole posts, newest first, that holds only those the viewer may see. */
export function postQuery<Values extends object>(
  name: string,
  condition: SQL | undefined,
  limit?: SQL,
): PostQuery<Values> {
  const where = and(postVisibleTo(viewerId), condition);
  return listQuery(
    name,
    shownPost.allFrom(sql`${posts} where ${where} order by ${newestPage(posts, limit)}`),
  );
}

export const findPost = postQuery<{ id: string }>("post", eq(posts.id, sql.placeholder("id")));

export const findFeedPage = postQuery<TimeCursor>(
  "feed_page",
  and(postIsPublic, beforeCursor(posts)),
);

export const findAuthorPage = postQuery<TimeCursor & { authorId: string }>(
  "author_page",
  and(eq(posts.authorId, sql.placeholder("authorId")), beforeCursor(posts)),
  UNSEEN_LIMIT,
);

const visibleItem = perDatabase((db) =>
  db
    .select({ type: mediaItems.type, storageKey: mediaItems.storageKey })
    .from(mediaItems)
    .innerJoin(posts, eq(posts.id, mediaItems.holderId))
    .where(
      and(
        eq(mediaItems.id, sql.placeholder("mediaId")),
        eq(posts.id, sql.placeholder("id")),
        postVisibleTo(viewerId),
      ),
    )
    .prepare("post_item"),
);

export async function findVisibleItem(
  db: Database,
  values: { id: string; mediaId: string; viewerId: string | null },
): Promise<Pick<ItemRow, "type" | "storageKey"> | undefined> {
  const [item] = await visibleItem(db).execute(values);
  return item;
}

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
