import { LRUCache } from "lru-cache";
import type { Place } from "@wayflag/contract/places";
import { perDatabase, type Database } from "@/core/database";
import { findPlaces } from "./repository";
import { placeView } from "./views";

/** A place changes only with the dataset, which comes with a new server. */
const remembered = perDatabase(() => new LRUCache<string, Place>({ max: 20_000 }));

/** For thousands of places at once, which would be most of the work of a query that joined them. */
export async function placesWithIds(db: Database, ids: string[]): Promise<(Place | undefined)[]> {
  const cache = remembered(db);
  const known = ids.map((id) => cache.get(id));
  const missing = ids.filter((_, index) => !known[index]);
  if (missing.length === 0) return known;

  const rows = await findPlaces(db, { ids: missing });
  const found = new Map(rows.map((row) => [row.id, placeView(row)]));
  for (const [id, place] of found) cache.set(id, place);
  return ids.map((id, index) => known[index] ?? found.get(id));
}
