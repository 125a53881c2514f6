import { sql } from "drizzle-orm";
import type { Position } from "@wayflag/contract/geo";
import { PAGE_FETCH_SIZE, type TimeCursor } from "@/core/paging";
import { listQuery, pack } from "@/core/packing";
import { given } from "@/core/placeholders";
import { places } from "@/modules/places/models";
import { kmFromGivenPosition, placeColumns, type ShownPlace } from "@/modules/places/repository";
import { isOnPageAt } from "@/modules/posts/newest-posts";
import { postQuery } from "@/modules/posts/repository";
import { placeTallies } from "./models";
import { corrections, isPartOfWhole, visibleTally, type Whole } from "./scope";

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
  /** Counted only for those that are listed. */
  postCount: number;
  isListed: boolean;
  /** It has posts, and is among the first such places from where the last page ended. */
  isNext: boolean;
}

/** The first of them may have no posts left after the cursor. */
const placesPerPage = sql.raw(String(PAGE_FETCH_SIZE + 1));
const standingIn = given("standingIn", "text[]");

const radiusKm = given("radiusKm", "float8");

const ownPosts = sql`coalesce((select ${visibleTally} from ${placeTallies} where place_id = sorted.id), 0)`;

/** A town's count includes its sights outside the circle. */
const postsAtSights = sql`(
  select coalesce(sum((select ${visibleTally} from ${placeTallies} where place_id = sight.id)), 0)::int
  from ${places} sight where sight.town_id = sorted.id
)`;

// PostgreSQL works out only the rows that are asked for. So places are sorted first and counted
// afterwards, and in a great city the counting stops with the page, not at the circle's edge.
const around = sql`(
  with inside as (
    select in_cell.* from unnest(${given("cells", "text[]")}) as cell, lateral (
      select id, reach is not null as is_known, ${kmFromGivenPosition} as km from ${places}
      where geohash >= cell and geohash < cell || '~' offset 0
    ) in_cell
    where km <= ${radiusKm}
    union all
    select * from (
      select id, reach is not null, ${kmFromGivenPosition} as km from ${places}
      where id = any (${standingIn}) or ${isPartOfWhole} offset 0
    ) belonging
    where km > ${radiusKm}
  ), ${corrections(sql`
    select id from inside
    union all select id from ${places} where town_id = any (array(select id from inside)) and town_id is not null
  `)}, listable as (
    select id, km, is_here, own_posts + ${postsAtSights} as post_count from (
      select *, ${ownPosts} as own_posts
      from (select *, id = any (${standingIn}) as is_here from inside order by is_here desc, km, id) sorted
      offset 0
    ) sorted
    where is_known or own_posts > 0
  ), picked as (
    (select id, km, post_count, true as is_listed from listable where is_here or post_count > 0
    union all
    select id, km, 0, true from listable where not is_here and post_count = 0
    limit ${given("mostListed", "int")})
    union all
    (select id, km, 0, false from (
      select * from inside where (km, id) >= (${given("fromKm", "float8")}, ${given("fromPlaceId", "text")})
      order by km, id offset 0
    ) sorted
    where ${ownPosts} > 0 limit ${placesPerPage})
  )
  select id, km, max(post_count) as post_count, bool_or(is_listed) as is_listed, bool_or(not is_listed) as is_next
  from picked group by km, id
) around`;

/** Nearest first. An unnamed or retired place is there only if the viewer may see a post at it. */
export const findPlacesAround = listQuery<Surroundings, PlaceAround>(
  "places_around",
  pack({
    ...placeColumns,
    distanceKm: sql<number>`around.km`,
    postCount: sql<number>`around.post_count`,
    isListed: sql<boolean>`around.is_listed`,
    isNext: sql<boolean>`around.is_next`,
  }).allFrom(sql`${around} join ${places} using (id) order by around.km, around.id`),
);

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
