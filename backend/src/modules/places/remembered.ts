import { LRUCache } from "lru-cache";
import geohash from "ngeohash";
import type { Position } from "@wayflag/contract/geo";
import type { Place } from "@wayflag/contract/places";
import { perDatabase, type Database } from "@/core/database";
import { circleAround } from "./circles";
import { findInCircleOrReaching, findPlaces, type FoundPlace } from "./repository";
import { placeView } from "./views";

/** About 6 MB, in each of the two. */
const MOST_PLACES = 20_000;

/** No part of a cell of this length is further from its middle. */
const CELL = { length: 5, radiusKm: 3.5 };

/** A place changes only with the dataset, which comes with a new server. */
const remembered = perDatabase(() => ({
  byId: new LRUCache<string, Place>({ max: MOST_PLACES }),
  byCell: new LRUCache<string, FoundPlace[]>({
    maxSize: MOST_PLACES,
    sizeCalculation: ({ length }) => length + 1,
  }),
}));

export function forgetPlaces(db: Database): void {
  for (const cache of Object.values(remembered(db))) cache.clear();
}

/** For thousands of places at once, which would be most of the work of a query that joined them. */
export async function placesWithIds(db: Database, ids: string[]): Promise<(Place | undefined)[]> {
  const { byId } = remembered(db);
  const known = ids.map((id) => byId.get(id));
  const missing = ids.filter((_, index) => !known[index]);
  if (missing.length === 0) return known;

  const rows = await findPlaces(db, { ids: missing });
  const found = new Map(rows.map((row) => [row.id, placeView(row)]));
  for (const [id, place] of found) byId.set(id, place);
  return ids.map((id, index) => known[index] ?? found.get(id));
}

/**
 * The named places in a circle or able to name its centre, with their towns' sights. Some more come
 * with them, since one answer serves every centre in a geohash cell.
 */
export async function placesAround(
  db: Database,
  { lat, lng }: Position,
  radiusKm: number,
): Promise<readonly FoundPlace[]> {
  const { byCell } = remembered(db);
  const cell = geohash.encode(lat, lng, CELL.length);
  const key = `${cell} ${radiusKm}`;
  const known = byCell.get(key);
  if (known) return known;

  const [south, west, north, east] = geohash.decode_bbox(cell);
  const middle = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const circle = circleAround(middle, radiusKm + CELL.radiusKm);
  const found = await findInCircleOrReaching(db, { south, west, north, east, ...circle });
  byCell.set(key, found);
  return found;
}
