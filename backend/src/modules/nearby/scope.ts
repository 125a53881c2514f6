import { sql, type SQL } from "drizzle-orm";
import { membersHiddenFrom } from "@/modules/members/visibility";
import { places } from "@/modules/places/models";
import { given, type ShownPlace } from "@/modules/places/repository";
import { authorTallies, placeTallies } from "./models";

/** Values for the placeholders of `isPartOfWhole`. */
export type Whole = Record<"wholeId" | "wholeCountry", string | null>;

export function wholeOf(place: ShownPlace | undefined): Whole {
  return {
    wholeId: place?.id ?? null,
    wholeCountry: place?.kind === "country" ? place.countryCode : null,
  };
}

/** True for a place itself, for a town's sights, and for everything in a country. */
export const isPartOfWhole: SQL = sql`(
  ${places.id} = ${given("wholeId", "text")}
  or ${places.townId} = ${given("wholeId", "text")}
  or ${places.countryCode} = ${given("wholeCountry", "text")}
)`;

const viewerId = given("viewerId", "uuid");

/**
 * Rows of `place_id` and `posts`: how many posts the viewer may see at the places of the relation
 * `scope`. It agrees with `postVisibleTo` without reading a post.
 */
export const visiblePostCounts: SQL = sql`(
  select place_id, sum(posts)::int as posts from (
    select place_id, public_posts as posts from ${placeTallies}
    where place_id = any (array(select id from scope))
    union all
    select place_id, case when author_id = ${viewerId} then other_posts else -public_posts end
    from ${authorTallies}
    where author_id = any (array(${membersHiddenFrom(viewerId)}) || ${viewerId})
      and (place_id in (select id from scope)) is true
  ) shares
  group by place_id
)`;
