import { and, eq, sql } from "drizzle-orm";
import { perDatabase, type Database } from "@/core/database";
import { beforeCursor, type TimeCursor } from "@/core/paging";
import { places } from "@/modules/places/models";
import type { ShownPlace } from "@/modules/places/repository";
import { posts } from "@/modules/posts/models";
import { postQuery } from "@/modules/posts/repository";
import { postIsPublic, postVisibleTo } from "@/modules/posts/visibility";

export interface FlagRow extends Pick<
  ShownPlace,
  "name" | "lat" | "lng" | "countryCode" | "townId"
> {
  placeId: string;
  posts: number;
  privatePosts: number;
  /** One of the posts there. */
  postId: string;
  /** When the newest of them was published, in seconds. */
  latest: number;
}

const isFootprint = sql`${posts.authorId} = ${sql.placeholder("authorId")} and ${posts.status} = 'published'`;

const flagRows = perDatabase((db) => {
  const tally = db
    .select({
      placeId: posts.placeId,
      posts: sql<number>`count(*)::int`.as("post_count"),
      privatePosts: sql<number>`count(*) filter (where not ${postIsPublic})::int`.as(
        "private_count",
      ),
      postId: sql<string>`(array_agg(${posts.id}))[1]`.as("post_id"),
      latest: sql<number>`date_part('epoch', max(${posts.createdAt}))`.as("latest"),
    })
    .from(posts)
    .where(and(isFootprint, postVisibleTo(sql.placeholder("viewerId"))))
    .groupBy(posts.placeId)
    .as("tally");
  return db
    .select({
      placeId: places.id,
      name: places.name,
      lat: places.lat,
      lng: places.lng,
      countryCode: places.countryCode,
      townId: places.townId,
      posts: tally.posts,
      privatePosts: tally.privatePosts,
      postId: tally.postId,
      latest: tally.latest,
    })
    .from(tally)
    .innerJoin(places, eq(places.id, tally.placeId))
    .orderBy(places.id)
    .prepare("flags");
});

/** In the order of their ids, which keeps neighbours together and so compresses best. */
export function findFlags(
  db: Database,
  values: { authorId: string; viewerId: string },
): Promise<FlagRow[]> {
  return flagRows(db).execute(values);
}

export const findPageAtFlags = postQuery<TimeCursor & { authorId: string; placeIds: string[] }>(
  "page_at_flags",
  isFootprint,
  sql`${posts.placeId} = any(${sql.placeholder("placeIds")}::text[])`,
  beforeCursor(posts),
);
