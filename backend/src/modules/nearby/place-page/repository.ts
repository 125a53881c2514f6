import { and, eq, sql } from "drizzle-orm";
import { given, listQuery } from "@/core/hot-reads";
import { pack } from "@/core/packing";
import { beforeCursor, type TimeCursor } from "@/core/paging";
import { places } from "@/modules/places/models";
import { placeColumns, type ShownPlace } from "@/modules/places/repository";
import { posts } from "@/modules/posts/models";
import { isOnPageAt } from "@/modules/posts/newest-posts";
import { postQuery } from "@/modules/posts/repository";
import { placeTallies } from "@/modules/posts/tallies/models";
import { corrections, isWholeOrItsSight, visibleTally, wholeCountry, type Whole } from "../scope";

interface Part extends ShownPlace {
  postCount: number;
  /** Of all the parts, not only those given. */
  totalPosts: number;
}

const wholeAndSights = sql`array(select id from ${places} where ${isWholeOrItsSight})`;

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

/** The parts of a place that have posts or are a town's sights, those with most posts first. */
export const findLeadingParts = listQuery<Whole & { viewerId: string }, Part>(
  "place_parts",
  pack({
    ...placeColumns,
    postCount: sql<number>`parts.posts`,
    totalPosts: sql<number>`parts.total`,
  }).allFrom(
    sql`${parts} join ${places} on ${places.id} = parts.place_id order by parts.posts desc, ${places.id}`,
  ),
);

export const findPlacePage = postQuery<TimeCursor & Whole>(
  "place_page",
  isOnPageAt({ placeIds: wholeAndSights, where: beforeCursor(posts) }),
);

export const findCountryPage = postQuery<TimeCursor & Whole>(
  "country_page",
  and(eq(posts.countryCode, wholeCountry), beforeCursor(posts)),
);
