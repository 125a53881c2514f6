import { iso1A2Code } from "@rapideditor/country-coder";
import geohash from "ngeohash";
import { Refusal } from "@wayflag/contract/errors";
import {
  distanceKm,
  knownPosition,
  position,
  roundPosition,
  type Position,
} from "@wayflag/contract/geo";
import { foldName } from "@wayflag/contract/place-dataset";
import type { Place, PlaceChoice, PlaceLookup } from "@wayflag/contract/places";
import type { Queries } from "@/core/database";
import { coverCircle } from "./geohash-cover";
import {
  findByNamePrefix,
  findNamedInCells,
  findPlace,
  insertPlace,
  type PlaceRow,
} from "./repository";
import { placeView } from "./views";

const LONGEST_REACH_KM = 25;

const countryAt = ({ lat, lng }: Position): string | null =>
  iso1A2Code([lng, lat], { level: "territory" });

/** Two decimals, about a kilometre, so that it points to no one's door. */
function unnamedPlace(at: Position): PlaceRow {
  const { lat, lng } = roundPosition(at, 2);
  const id = `at:${lat}:${lng}`;
  return {
    id,
    sourceId: id,
    kind: "unnamed",
    name: "Unnamed place",
    region: null,
    countryCode: countryAt({ lat, lng }),
    lat,
    lng,
    geohash: geohash.encode(lat, lng, 7),
    population: 0,
    townId: null,
    townName: null,
  };
}

export async function nameThePosition(db: Queries, at: Position): Promise<PlaceLookup> {
  const reachKm = ({ population }: PlaceRow): number =>
    Math.min(LONGEST_REACH_KM, Math.max(10, Math.sqrt(population) / 100));
  const remoteness = (town: PlaceRow): number =>
    distanceKm(at, town) / Math.sqrt(Math.max(town.population, 500));
  const prefer = (towns: PlaceRow[], test: (town: PlaceRow) => boolean): PlaceRow[] =>
    towns.some(test) ? towns.filter(test) : towns;

  const country = countryAt(at);
  const inReach = (await findNamedInCells(db, coverCircle(at, LONGEST_REACH_KM))).filter(
    (town) => distanceKm(at, town) <= reachKm(town),
  );
  const sameSide = prefer(inReach, (town) => town.countryCode === country);
  const [best = unnamedPlace(at), ...others] = prefer(
    sameSide,
    (town) => town.kind === "town",
  ).sort((a, b) => remoteness(a) - remoteness(b));
  return { place: placeView(best), alternatives: others.slice(0, 3).map(placeView) };
}

export async function searchByName(db: Queries, typed: string): Promise<Place[]> {
  const folded = foldName(typed);
  return folded ? (await findByNamePrefix(db, folded)).map(placeView) : [];
}

/** The id to store for a member's choice. An unnamed place gets its row here, not at lookup. */
export async function settlePlace(
  tx: Queries,
  { placeId, placeAt }: PlaceChoice,
): Promise<string | null> {
  const at = placeAt && knownPosition(placeAt);
  const id = placeId ?? (at && (await nameThePosition(tx, at)).place.id);
  if (!id) return null;
  if (await findPlace(tx, id)) return id;

  const [, lat, lng] = id.split(":").map(Number);
  const { data: spot } = position.safeParse({ lat, lng });
  const unnamed = spot && unnamedPlace(spot);
  if (unnamed?.id !== id)
    throw new Refusal("unknown_place", "We don't know this place. Choose another.");
  await insertPlace(tx, unnamed);
  return id;
}
