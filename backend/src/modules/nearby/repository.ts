import { sql } from "drizzle-orm";
import type { Position } from "@wayflag/contract/geo";
import { perDatabase, type Database } from "@/core/database";
import { PAGE_FETCH_SIZE, type TimeCursor } from "@/core/paging";
import { places } from "@/modules/places/models";
import {
  given,
  kmFromGivenPosition,
  placeColumns,
  type ShownPlace,
} from "@/modules/places/repository";
import { postQuery } from "@/modules/posts/repository";
import { isOnPageAt } from "./newest-posts";
import { isPartOfWhole, visiblePostCounts, type Whole } from "./scope";

interface Surroundings extends Position, Whole {
  viewerId: string;
  radiusKm: number;
  /** Geohash prefixes that cover the circle. */
  cells: string[];
  /** Places that belong however far off their centres are. */
  standingIn: string[];
  mostListed: number;
  /** Where the last page ended. */
  fromKm: number;
  fromPlaceId: string;
}

interface PlaceAround extends ShownPlace {
  distanceKm: number;
  postCount: number;
  isListed: boolean;
  /** It has posts, and is among the first such places from where the last page ended. */
  isNext: boolean;
}

/** The first of them may have no posts left after the cursor. */
const placesPerPage = sql.raw(String(PAGE_FETCH_SIZE + 1));
const standingIn = given("standingIn", "text[]");

// `scope` adds the sights outside the circle whose towns are inside, for those towns' counts.
const around = sql`(
  with inside as (
    select in_cell.* from unnest(${given("cells", "text[]")}) as cell, lateral (
      select id, town_id, reach is not null as is_known, ${kmFromGivenPosition} as km from ${places}
      where geohash >= cell and geohash < cell || '~' offset 0
    ) in_cell
    where km <= ${given("radiusKm", "float8")}
    union
    select id, town_id, reach is not null, ${kmFromGivenPosition} from ${places}
    where id = any (${standingIn} || array(select id from ${places} where ${isPartOfWhole}))
  ), scope as (
    select * from inside
    union all
    select id, town_id, false, null from ${places}
    where town_id = any (array(select id from inside)) and town_id is not null
      and id not in (select id from inside)
  ), counted as (
    select scope.*, coalesce(posts, 0) as own_posts, coalesce(
      case when town_id is null then sum(posts) over (partition by coalesce(town_id, id)) else posts end, 0
    )::int as post_count
    from scope left join ${visiblePostCounts} counts on place_id = id
  ), picked as (
    (select id, km, post_count, true as is_listed from counted
    where km is not null and (is_known or own_posts > 0)
    order by id = any (${standingIn}) desc, post_count > 0 desc, km, id
    limit ${given("mostListed", "int")})
    union all
    (select id, km, post_count, false from counted
    where own_posts > 0 and (km, id) >= (${given("fromKm", "float8")}, ${given("fromPlaceId", "text")})
    order by km, id limit ${placesPerPage})
  )
  select id, km, post_count, bool_or(is_listed) as is_listed, bool_or(not is_listed) as is_next
  from picked group by id, km, post_count
) around`;

const placesAround = perDatabase((db) =>
  db
    .select({
      ...placeColumns,
      distanceKm: sql<number>`around.km`,
      postCount: sql<number>`around.post_count`,
      isListed: sql<boolean>`around.is_listed`,
      isNext: sql<boolean>`around.is_next`,
    })
    .from(places)
    .innerJoin(around, sql`around.id = ${places.id}`)
    .orderBy(sql`around.km, around.id`)
    .prepare("places_around"),
);

/** Nearest first. An unnamed or retired place is there only if the viewer may see a post at it. */
export function findPlacesAround(db: Database, values: Surroundings): Promise<PlaceAround[]> {
  return placesAround(db).execute({ ...values });
}

/** One page, filled from `placeIds` in turn. The cursor's time applies to `fromPlaceId` alone. */
export const findPostsInTurn = postQuery<TimeCursor & { placeIds: string[]; fromPlaceId: string }>(
  "nearby_page",
  isOnPageAt({
    placeIds: given("placeIds", "text[]"),
    where: sql`(created_at, id) < (
      case when place = ${given("fromPlaceId", "text")} then ${given("beforeTime", "timestamptz")} else 'infinity' end,
      ${given("beforeId", "uuid")}
    )`,
    firstBy: sql`turn`,
  }),
);
