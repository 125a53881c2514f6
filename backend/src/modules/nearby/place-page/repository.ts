import { and, eq, sql } from "drizzle-orm";
import { perDatabase, type Database } from "@/core/database";
import { beforeCursor, type TimeCursor } from "@/core/paging";
import { given } from "@/core/placeholders";
import { places } from "@/modules/places/models";
import { placeColumns, type ShownPlace } from "@/modules/places/repository";
import { posts } from "@/modules/posts/models";
import { isOnPageAt } from "@/modules/posts/newest-posts";
import { postQuery } from "@/modules/posts/repository";
import { placeTallies } from "../models";
import { corrections, isWholeOrItsSight, visibleTally, type Whole } from "../scope";

interface Part extends ShownPlace {
  postCount: number;
  /** Of all the parts, not only those given. */
  totalPosts: number;
}

const wholeAndSights = sql`array(select id from ${places} where ${isWholeOrItsSight})`;
const wholeCountry = given("wholeCountry", "text");

const parts = sql`(
  with tallies as (
    select * from ${placeTallies}
    where place_id = any (${wholeAndSights}) or country_code = ${wholeCountry}
  ), sights as (
    select id as place_id from ${places} where town_id = ${given("wholeId", "text")} and reach is not null
  ), ${corrections(sql`select place_id from tallies`)}
  select *, sum(posts) over () as total from (
    select place_id, coalesce(${visibleTally}, 0) as posts, sights is not null as is_sight
    from tallies full join sights using (place_id) offset 0
  ) counted
  where posts > 0 or is_sight
  order by posts desc, place_id limit 20
) parts`;

const leadingParts = perDatabase((db) =>
  db
    .select({
      ...placeColumns,
      postCount: sql<number>`parts.posts`,
      totalPosts: sql<number>`parts.total::int`,
    })
    .from(places)
    .innerJoin(parts, sql`parts.place_id = ${places.id}`)
    .orderBy(sql`parts.posts desc, ${places.id}`)
    .prepare("place_parts"),
);

/** The parts of a place that have posts or are a town's sights, those with most posts first. */
export function findLeadingParts(db: Database, whole: Whole, viewerId: string): Promise<Part[]> {
  return leadingParts(db).execute({ ...whole, viewerId });
}

export const findPlacePage = postQuery<TimeCursor & Whole>(
  "place_page",
  isOnPageAt({ placeIds: wholeAndSights, where: beforeCursor(posts) }),
);

export const findCountryPage = postQuery<TimeCursor & Whole>(
  "country_page",
  and(eq(posts.countryCode, wholeCountry), beforeCursor(posts)),
);
