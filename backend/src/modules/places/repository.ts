import { desc, eq, getTableColumns, sql } from "drizzle-orm";
import type { Queries } from "@/core/database";
import { placeNames, places } from "./models";

export type PlaceRow = typeof places.$inferSelect;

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

export async function findPlace(db: Queries, id: string): Promise<PlaceRow | undefined> {
  const [row] = await db.select().from(places).where(eq(places.id, id));
  return row;
}

export async function insertPlace(db: Queries, place: PlaceRow): Promise<void> {
  await db.insert(places).values(place).onConflictDoNothing();
}

export function findNamedInCells(db: Queries, prefixes: string[]): Promise<PlaceRow[]> {
  return db
    .select(getTableColumns(places))
    .from(places)
    .innerJoin(
      sql`unnest(${sql.param(prefixes)}::text[]) cell`,
      sql`${places.geohash} >= cell and ${places.geohash} < cell || '~'`,
    )
    .where(sql`${places.kind} <> 'unnamed'`);
}

export function findByNamePrefix(db: Queries, folded: string): Promise<PlaceRow[]> {
  return db
    .select(getTableColumns(places))
    .from(placeNames)
    .innerJoin(places, eq(places.id, placeNames.placeId))
    .where(
      sql`${placeNames.folded} >= ${folded} and ${placeNames.folded} < ${`${folded}\u{10FFFF}`}`,
    )
    .groupBy(places.id)
    .orderBy(desc(places.population))
    .limit(10);
}
