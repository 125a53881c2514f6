import { eq, sql, type SQL } from "drizzle-orm";
import { EARTH_RADIUS_KM, type Position } from "@wayflag/contract/geo";
import { perDatabase, type Queries } from "@/core/database";
import { listQuery, pack } from "@/core/packing";
import { given } from "@/core/placeholders";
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
  (name) => sql`(select round(${sql.placeholder(name)}::numeric, 15)::float8)`,
);

/** A place's great-circle distance from the placeholders `lat` and `lng`, or half the globe without them. */
export const kmFromGivenPosition: SQL = sql`(${sql.raw(String(2 * EARTH_RADIUS_KM))}::float8 * asin(least(1, sqrt(
  sin(radians(${places.lat} - ${givenLat}) / 2) ^ 2
  + cos(radians(${givenLat})) * cos(radians(${places.lat}))
  * sin(radians(${places.lng} - ${givenLng}) / 2) ^ 2
))))`;

const placeById = perDatabase((db: Queries) =>
  db
    .select(sizedColumns)
    .from(places)
    .where(eq(places.id, sql.placeholder("id")))
    .prepare("place"),
);

export async function findPlace(db: Queries, id: string): Promise<SizedPlace | undefined> {
  const [row] = await placeById(db).execute({ id });
  return row;
}

export const findPlaces = listQuery<{ ids: string[] }, ShownPlace>(
  "places_by_id",
  pack(placeColumns).allFrom(sql`${places} where ${places.id} = any (${given("ids", "text[]")})`),
);

export async function insertPlace(db: Queries, place: typeof places.$inferInsert): Promise<void> {
  await db.insert(places).values(place).onConflictDoNothing();
}

const reaches = (lng: string): SQL =>
  sql`${places.reach} @> box(point(${given(lng, "float8")}, ${given("lat", "float8")}))`;

const placesReaching = listQuery<Position & { wrappedLng: number }, SizedPlace>(
  "places_reaching",
  pack(sizedColumns).allFrom(sql`${places} where ${reaches("lng")} or ${reaches("wrappedLng")}`),
);

/** The places that might name a position. Bounds that cross 180° hold it one turn further on. */
export function findReaching(db: Queries, { lat, lng }: Position): Promise<SizedPlace[]> {
  return placesReaching(db, { lat, lng, wrappedLng: lng < 0 ? lng + 360 : lng - 360 });
}
