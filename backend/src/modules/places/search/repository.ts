import { sql, type SQL } from "drizzle-orm";
import { given, listQuery, type HotRead } from "@/core/hot-reads";
import { pack } from "@/core/packing";
import { places } from "../models";
import { kmFromGivenPosition, placeColumns, type ShownPlace } from "../repository";
import { TOP_TIER } from "./indexing";

export const MOST_RESULTS = 10;

interface Match extends ShownPlace {
  score: number;
}

type Search<Values> = HotRead<Values & Record<"lat" | "lng", number | null>, Match[]>;

const startsWith = (text: SQL, start: SQL): SQL =>
  sql`${text} >= ${start} and ${text} < ${start} || chr(1114111)`;

/**
 * Ranks `candidates`: rows of a place's id, a score, and a LIKE pattern for its qualifiers. A
 * qualifier that is only begun costs points. Nearness gives up to six, half of them at 40 km.
 */
function ranking<Values extends object>(name: string, candidates: SQL): Search<Values> {
  const score = sql<number>`max(
    found.score - case when ${places.qualifiers} like found.pattern || ' %' then 0 else 3 end
  ) + 6 / (1 + ${kmFromGivenPosition} / 40)`;
  return listQuery(
    name,
    pack({ ...placeColumns, score }).allFrom(sql`
      ${places} join (select * from (${candidates}) candidates limit 400) found (id, score, pattern)
      on ${places.id} = found.id and ${places.qualifiers} like found.pattern || '%'
      group by ${places.id} order by ${score} desc, ${places.id} limit ${sql.raw(String(MOST_RESULTS))}`),
  );
}

/** Places with one of `names` and the pattern beside it, and the best whose names begin with `start`. */
export const findByName = ranking<{ names: string[]; patterns: string[]; start: string }>(
  "places_by_name",
  sql`
    (select begun.*, '%'
    from generate_series(${sql.raw(String(TOP_TIER))}, 0, -1) as tiers (wanted), lateral (
      select place_id, begun from place_names
      where tier = wanted and ${startsWith(sql`folded`, given("start", "text"))}
      order by folded limit 40
    ) begun limit 40)
    union all
    select named.*, pattern
    from unnest(${given("names", "text[]")}, ${given("patterns", "text[]")}) as readings (name, pattern), lateral (
      select place_id, whole - case when pattern = '%' then 0 else 0.5 end from place_names
      where length(folded) = length(name) and folded = name offset 0
    ) named`,
);

export interface Misspelling {
  /** One slip leaves a name's start or its end as typed. */
  start: string;
  reversedEnd: string;
  lengths: number[];
  /** LIKE patterns for all that may have been meant. */
  corrections: string[];
  pattern: string;
}

const correctedWhere = (side: SQL, typed: SQL): SQL => sql`(
  select place_id, whole from place_names
  where length(folded) = wanted and ${startsWith(side, typed)}
    and folded like any (${given("corrections", "text[]")})
  offset 0
)`;

export const findByMisspelling = ranking<Misspelling>(
  "places_by_misspelling",
  sql`
    select place_id, whole / 2 - 0.5, ${given("pattern", "text")}
    from unnest(${given("lengths", "int[]")}) as lengths (wanted), lateral (
      ${correctedWhere(sql`folded`, given("start", "text"))}
      union all
      ${correctedWhere(sql`reverse(folded)`, given("reversedEnd", "text"))}
    ) corrected
    order by whole desc`,
);
