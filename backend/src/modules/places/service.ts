import geohash from "ngeohash";
import { Refusal } from "@wayflag/contract/errors";
import { knownPosition, position, roundPosition, type Position } from "@wayflag/contract/geo";
import { isSettlement } from "@wayflag/contract/place-dataset";
import type { PlaceChoice, PlaceLookup } from "@wayflag/contract/places";
import type { Queries } from "@/core/database";
import { countryAt } from "./borders";
import { rankNames } from "./naming";
import { findPlace, findPlaces, findReaching, insertPlace, type SizedPlace } from "./repository";
import { placeView } from "./views";

const MOST_ALTERNATIVES = 3;
/** Past this size, a sight's flag can stand far from where the photo was taken. */
const VAST_KM = 50;

const isUnnamed = (id: string): boolean => id.startsWith("at:");

/** Two decimals, about a kilometre, so that it points to no one's door. */
async function unnamedPlace(at: Position): Promise<SizedPlace> {
  const { lat, lng } = roundPosition(at, 2);
  return {
    id: `at:${lat}:${lng}`,
    kind: "unnamed",
    name: "Unnamed place",
    region: null,
    countryCode: await countryAt({ lat, lng }),
    lat,
    lng,
    townId: null,
    townName: null,
    population: 0,
    radiusKm: 0,
  };
}

/** The named places that a position could be said to be at, best first. */
async function placesAt(db: Queries, at: Position): Promise<SizedPlace[]> {
  const [around, country] = await Promise.all([findReaching(db, at), countryAt(at)]);
  return rankNames(at, country, around);
}

export async function nameThePosition(db: Queries, at: Position): Promise<PlaceLookup> {
  const [best = await unnamedPlace(at), ...others] = await placesAt(db, at);
  const alternatives = others.filter(({ name }) => name !== best.name).slice(0, MOST_ALTERNATIVES);
  if (best.radiusKm > VAST_KM && !others.some(isSettlement))
    alternatives.push(await unnamedPlace(at));
  return { place: placeView(best), alternatives: alternatives.map(placeView) };
}

/** An unnamed place is worked out from its id, never read: its row would betray a private post. */
export async function unnamedPlaceWithId(id: string): Promise<SizedPlace | undefined> {
  const [, lat, lng] = id.split(":").map(Number);
  const { data: spot } = position.safeParse({ lat, lng });
  const unnamed = spot && (await unnamedPlace(spot));
  return unnamed?.id === id ? unnamed : undefined;
}

export function placeWithId(db: Queries, id: string): Promise<SizedPlace | undefined> {
  return isUnnamed(id) ? unnamedPlaceWithId(id) : findPlace(db, { id });
}

/** The id to store for a member's choice. An unnamed place gets its row here, not at lookup. */
export async function settlePlace(
  tx: Queries,
  { placeId, placeAt }: PlaceChoice,
): Promise<string | null> {
  const at = placeAt && knownPosition(placeAt);
  const id = placeId ?? (at && (await nameThePosition(tx, at)).place.id);
  if (!id) return null;

  const place = await placeWithId(tx, id);
  if (!place) throw new Refusal("unknown_place", "We don't know this place. Choose another.");
  if (place.kind === "unnamed") {
    const cell = geohash.encode(place.lat, place.lng, 7);
    await insertPlace(tx, { ...place, sourceId: id, geohash: cell });
  }
  return id;
}

/** The same for many choices, with one lookup for all that name a place by its id. */
export async function settlePlaces(
  tx: Queries,
  choices: PlaceChoice[],
): Promise<(string | null)[]> {
  const ids = choices.flatMap(({ placeId }) => (placeId && !isUnnamed(placeId) ? placeId : []));
  const settled = new Map<string, string | null>(
    (await findPlaces(tx, { ids })).map(({ id }) => [id, id]),
  );
  const keys = choices.map(({ placeId, placeAt }) => placeId ?? JSON.stringify([placeAt]));
  for (const [index, key] of keys.entries())
    if (!settled.has(key)) settled.set(key, await settlePlace(tx, choices[index] ?? {}));
  return keys.map((key) => settled.get(key) ?? null);
}
