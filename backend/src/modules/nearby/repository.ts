import { sql, type SQL } from "drizzle-orm";
import type { Database } from "@/core/database";
import { ALONE, given, listQuery, rowQuery } from "@/core/hot-reads";
import { pack } from "@/core/packing";
import type { TimeCursor } from "@/core/paging";
import type { Circle } from "@/modules/places/circles";
import { places } from "@/modules/places/models";
import {
  idsInCells,
  isInCircle,
  kmFromGivenPosition,
  withTheirSights,
  type FoundPlace,
} from "@/modules/places/repository";
import { isOnPageAt } from "@/modules/posts/newest-posts";
import { postQuery } from "@/modules/posts/repository";
import { placeTallies } from "@/modules/posts/tallies/models";
import { corrections, visibleTally, wholeCountry, type Whole } from "./scope";

interface CountedPlaces extends Pick<Circle, "cells"> {
  viewerId: string;
  placeIds: string[];
}

const placeIds = given("placeIds", "text[]");

const postCounts = rowQuery<CountedPlaces, { placeIds: string[]; posts: number[] }>(
  "post_counts",
  pack({ placeIds: sql<string[]>`json_agg(place_id)`, posts: sql<number[]>`json_agg(posts)` })
    .from(sql`(
      with tallies as (
        select place_id, public_posts from ${placeTallies}
        where place_id = any (${placeIds} || array(${idsInCells(sql`kind = 'unnamed'`)}))
      ), ${corrections(sql`select place_id from tallies`)}
      select place_id, ${visibleTally} as posts from tallies offset 0
    ) counted where posts > 0 having count(*) > 0`),
);

/** How many posts the viewer may see at each of `placeIds`, and at each unnamed place in the cells, if any. */
export async function findPostCounts(
  db: Database,
  values: CountedPlaces,
): Promise<Map<string, number>> {
  const found = await postCounts(db, values);
  return new Map(found?.placeIds.map((id, index) => [id, found.posts[index] ?? 0]));
}

const fromKm = given("fromKm", "float8");

/** PostgreSQL and Node can differ in a distance's last digits. */
const ROUNDING_KM = sql.raw("1e-6");

const hasPosts = (placeId: SQL): SQL =>
  sql`(select ${visibleTally} from ${placeTallies} where place_id = ${placeId}) > 0`;

/** A place that the viewer may not know of must fail `condition`, or the shorter list would betray it. */
const nearest = (condition: SQL): SQL =>
  sql`(select id from counted where ${condition} limit ${given("most", "int")})`;

/**
 * A chosen place can hold far more places than are worth fetching. This gives `placeIds`, and of
 * those in the circle or the country the nearest, the nearest that count a post, and the nearest
 * with posts of their own from `fromKm` on.
 */
export const findNearestWithin = listQuery<
  CountedPlaces & Circle & Whole & { fromKm: number; most: number },
  FoundPlace
>(
  "nearest_within",
  withTheirSights(sql`
    with sorted as (
      select id, reach is not null as names_positions, ${kmFromGivenPosition} as km from ${places}
      where id = any (array(${idsInCells(isInCircle)})) or country_code = ${wholeCountry}
      order by km, id
    ), ${corrections(sql`
      select id from sorted
      union all select id from ${places} where town_id in (select id from sorted) and town_id is not null
    `)}, counted as (
      select *, ${hasPosts(sql`id`)} as has_posts from sorted
    )
    ${nearest(sql`names_positions`)}
    union all ${nearest(sql`has_posts or exists (
      select from ${places} sight where town_id = counted.id and ${hasPosts(sql`sight.id`)} offset 0
    )`)}
    union all ${nearest(sql`has_posts and km > ${fromKm} + ${ROUNDING_KM}`)}
    union all select id from sorted where abs(km - ${fromKm}) <= ${ROUNDING_KM}
    union all select unnest(${placeIds})`),
  ALONE,
);

/** One page, filled from `placeIds` in turn. The cursor's time applies to `fromPlaceId` alone. */
export const findPostsInTurn = postQuery<TimeCursor & { placeIds: string[]; fromPlaceId: string }>(
  "nearby_page",
  isOnPageAt({
    placeIds,
    where: sql`(created_at, id) < (
      case when place = ${given("fromPlaceId", "text")} then ${given("beforeTime", "timestamptz")} else 'infinity' end,
      ${given("beforeId", "uuid")}
    )`,
    firstBy: sql`turn`,
  }),
);
