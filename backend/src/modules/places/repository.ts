import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { EARTH_RADIUS_KM, type Position } from "@wayflag/contract/geo";
import type { Queries } from "@/core/database";
import { given, listQuery, rowQuery } from "@/core/hot-reads";
import { pack, type Packed } from "@/core/packing";
import type { Bounds, Circle } from "./circles";
import { places } from "./models";

type PlaceRow = typeof places.$inferSelect;

/** What a query that joins `places` selects for `placeView`. */
export const placeColumns = {
  id: places.id,
  kind: places.kind,
  name: places.name,
  region: places.region,
  countryCode: places.countryCode,
  lat: places.lat,
  lng: places.lng,
  townId: places.townId,
  townName: places.townName,
};
export type ShownPlace = Pick<PlaceRow, keyof typeof placeColumns>;

const sizedColumns = { ...placeColumns, population: places.population, radiusKm: places.radiusKm };
export type SizedPlace = Pick<PlaceRow, keyof typeof sizedColumns>;

// Rounded, since PostgreSQL raises an error where the square of a tiny angle underflows.
const [givenLat, givenLng] = ["lat", "lng"].map(
  (name) => sql`(select round(${given(name, "numeric")}, 15)::float8)`,
);

/** A place's great-circle distance from the given `lat` and `lng`, or half the globe without them. */
export const kmFromGivenPosition: SQL = sql`(${sql.raw(String(2 * EARTH_RADIUS_KM))}::float8 * asin(least(1, sqrt(
  sin(radians(${places.lat} - ${givenLat}) / 2) ^ 2
  + cos(radians(${givenLat})) * cos(radians(${places.lat}))
  * sin(radians(${places.lng} - ${givenLng}) / 2) ^ 2
))))`;

export function shownPlaceOf(placeId: SQLWrapper): Packed<ShownPlace | null> {
  return pack(placeColumns).from(sql`${places} where ${places.id} = ${placeId}`);
}

export const findPlace = rowQuery<{ id: string }, SizedPlace>(
  "place",
  pack(sizedColumns).from(sql`${places} where ${places.id} = ${given("id", "text")}`),
);

export const findPlaces = listQuery<{ ids: string[] }, ShownPlace>(
  "places_by_id",
  pack(placeColumns).allFrom(sql`${places} where ${places.id} = any (${given("ids", "text[]")})`),
);

export async function insertPlace(db: Queries, place: typeof places.$inferInsert): Promise<void> {
  await db.insert(places).values(place).onConflictDoNothing();
}

const [south, north, west, east] = ["south", "north", "west", "east"].map((side) =>
  given(side, "float8"),
);

const reachesTurned = (degrees: SQL): SQL =>
  sql`${places.reach} && box(point(${west} + ${degrees}, ${south}), point(${east} + ${degrees}, ${north}))`;

/** A reach that crosses 180° meets the bounds one turn further on. */
const reachesBounds = sql`(
  ${reachesTurned(sql`0`)} or ${reachesTurned(sql`case when ${west} < 0 then 360 else -360 end`)}
)`;

const placesReaching = listQuery<Bounds, SizedPlace>(
  "places_reaching",
  pack(sizedColumns).allFrom(sql`${places} where ${reachesBounds}`),
);

/** The places that might name a position. */
export function findReaching(db: Queries, { lat, lng }: Position): Promise<SizedPlace[]> {
  return placesReaching(db, { south: lat, north: lat, west: lng, east: lng });
}

/** Selects the ids of the places in the cells of the given circle that meet a condition. */
export function idsInCells(condition: SQL): SQL {
  return sql`
    select id from unnest(${given("cells", "text[]")}) as cell, lateral (
      select id from ${places} where geohash >= cell and geohash < cell || '~' and ${condition} offset 0
    ) in_cell`;
}

export const isInCircle: SQL = sql`${kmFromGivenPosition} <= ${given("radiusKm", "float8")}`;

export interface FoundPlace extends SizedPlace {
  /** False for a country, an unnamed place, and one that the dataset has dropped. */
  namesPositions: boolean;
}

/** The places whose ids `ids` selects, and the sights of the towns among them. */
export function withTheirSights(ids: SQL): Packed<FoundPlace[]> {
  return pack({
    ...sizedColumns,
    namesPositions: sql<boolean>`${places.reach} is not null`,
  }).allFrom(sql`
    (select array(${ids}) offset 0) wanted (ids), ${places}
    where id = any (ids) or town_id = any (ids)`);
}

/** Unnamed places are left out, since any post can add one. */
export const findInCircleOrReaching = listQuery<Circle & Bounds, FoundPlace>(
  "places_around",
  withTheirSights(sql`
    ${idsInCells(sql`${isInCircle} and kind <> 'unnamed'`)}
    union all select unnest(array[id, town_id]) from ${places} where ${reachesBounds}`),
);
