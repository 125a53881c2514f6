import { sql, type SQL } from "drizzle-orm";
import { given, givenViewer as viewerId } from "@/core/hot-reads";
import { blockedEitherWay, isSuspended } from "@/modules/members/visibility";
import { places } from "@/modules/places/models";
import type { ShownPlace } from "@/modules/places/repository";
import { authorTallies } from "@/modules/posts/tallies/models";

/** A place with all that belongs to it: a town's sights, or everything in a country. */
export type Whole = Record<"wholeId" | "wholeCountry", string | null>;

export function wholeOf(place: ShownPlace | undefined): Whole {
  return {
    wholeId: place?.id ?? null,
    wholeCountry: place?.kind === "country" ? place.countryCode : null,
  };
}

export function isPartOf(whole: ShownPlace, place: ShownPlace): boolean {
  return whole.kind === "country"
    ? place.countryCode === whole.countryCode
    : place.townId === whole.id;
}

export const wholeCountry: SQL = given("wholeCountry", "text");

export const isWholeOrItsSight: SQL = sql`(
  ${places.id} = ${given("wholeId", "text")} or ${places.townId} = ${given("wholeId", "text")}
)`;

/**
 * For a `with` clause: by how much the viewer's count differs from the tally, at each of the places
 * that `placeIds` selects. Their own hidden posts add to it, and those behind a block come off it.
 */
export function corrections(placeIds: SQL): SQL {
  return sql`corrections as materialized (
    select jsonb_object_agg(place_id, posts) as by_place from (
      select place_id, sum(case when author_id = ${viewerId} then other_posts else -public_posts end) as posts
      from ${authorTallies}
      where author_id = any (array(
          select id from (${blockedEitherWay(viewerId)}) blocked (id) where not ${isSuspended(sql`blocked.id`)}
        ) || ${viewerId})
        and case when author_id = ${viewerId} then other_posts > 0 else place_id in (${placeIds}) end
      group by place_id
    ) shares
  )`;
}

/** Of a row of `place_tallies`, the posts that the viewer may see. It agrees with `postVisibleTo` without reading one. */
export const visibleTally: SQL = sql`(public_posts + coalesce(((select by_place from corrections) -> place_id)::int, 0))`;
