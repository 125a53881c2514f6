import { sql } from "drizzle-orm";
import { perDatabase, type Database } from "@/core/database";
import { beforeCursor, type TimeCursor } from "@/core/paging";
import { places } from "@/modules/places/models";
import { placeColumns, type ShownPlace } from "@/modules/places/repository";
import { posts } from "@/modules/posts/models";
import { postQuery } from "@/modules/posts/repository";
import { isOnPageAt } from "../newest-posts";
import { isPartOfWhole, visiblePostCounts, type Whole } from "../scope";

interface Part extends ShownPlace {
  postCount: number;
  /** Of all the parts, not only those given. */
  totalPosts: number;
}

const partIds = sql`array(select id from ${places} where ${isPartOfWhole})`;

const leadingParts = perDatabase((db) =>
  db
    .select({
      ...placeColumns,
      postCount: sql<number>`parts.posts`,
      totalPosts: sql<number>`(sum(parts.posts) over ())::int`,
    })
    .from(places)
    .innerJoin(
      sql`(
        with scope as (select id from unnest(${partIds}) as id)
        select id, coalesce(posts, 0) as posts
        from scope left join ${visiblePostCounts} counts on place_id = id
      ) parts`,
      sql`parts.id = ${places.id}`,
    )
    .where(sql`parts.posts > 0 or (${places.townId} is not null and ${places.reach} is not null)`)
    .orderBy(sql`parts.posts desc, ${places.id} limit 20`)
    .prepare("place_parts"),
);

/** The parts of a place that have posts or are a town's sights, those with most posts first. */
export function findLeadingParts(db: Database, whole: Whole, viewerId: string): Promise<Part[]> {
  return leadingParts(db).execute({ ...whole, viewerId });
}

export const findPlacePage = postQuery<TimeCursor & Whole>(
  "place_page",
  isOnPageAt({ placeIds: partIds, where: beforeCursor(posts) }),
);
