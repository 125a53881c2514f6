import { readFile } from "node:fs/promises";
import { distanceKm, position } from "@wayflag/contract/geo";
import { foldName, type PlaceRecord } from "@wayflag/contract/place-dataset";
import { place } from "@wayflag/contract/places";
import { groupBy } from "./group-by";

const IMPORTANCE = { famous: 7.8, known: 6.3 };

/** Words that people leave out: Mount Fuji is Fuji, and Zion National Park is Zion. */
const GENERIC_WORDS =
  /^(Mount|Lake|Isle of|Koh) | (National Park|Islands?|Desert|Beach|Volcano|Shrine|Glacier)$/;

export interface Sight {
  record: PlaceRecord;
  /** The town that the list names, as a check on the position. */
  anchor: PlaceRecord;
  /** How far off the list says that town is. Only remote sights state it. */
  anchorKm?: number;
}

function readSight(line: string, townsByName: Map<string, PlaceRecord[]>): Sight {
  const cells = line.split("|");
  const [id, name = "", kind, lat, lng, radiusKm, countryCode = "", region] = cells;
  const [relation = "", fame, others = ""] = cells.slice(8);
  const at = position.parse({ lat: Number(lat), lng: Number(lng) });

  const [, preposition, km, townName = ""] = /^(in|near|(\d+) km from) (.+)$/.exec(relation) ?? [];
  const [anchor] = (townsByName.get(townName) ?? [])
    .filter((town) => preposition !== "in" || town.countryCode === countryCode)
    .sort((a, b) => distanceKm(at, a) - distanceKm(at, b));
  if (!anchor) throw new Error(`The sight ${id} names no town of GeoNames: "${relation}".`);

  // Someone who types "Banff" means the town.
  const shortName = name.replace(GENERIC_WORDS, "");
  const isTaken = [name, anchor.name, ...anchor.otherNames]
    .map(foldName)
    .includes(foldName(shortName));

  return {
    anchor,
    anchorKm: km ? Number(km) : undefined,
    record: {
      id: `sight:${id}`,
      sourceId: `wayflag:${id}`,
      kind: place.shape.kind.parse(kind),
      name,
      otherNames: [...others.split(";"), isTaken ? "" : shortName].filter(Boolean),
      region: region || null,
      regionCode: region === anchor.region ? anchor.regionCode : undefined,
      countryCode,
      ...at,
      population: 0,
      radiusKm: Number(radiusKm),
      town: preposition === "in" ? { id: anchor.id, name: anchor.name } : undefined,
      importance: fame ? IMPORTANCE.famous : IMPORTANCE.known,
    },
  };
}

export async function readSights(towns: PlaceRecord[]): Promise<Sight[]> {
  const list = await readFile(new URL("sights.txt", import.meta.url), "utf8");
  const townsByName = groupBy(towns, ({ name }) => name);
  return list
    .split(/\r?\n/)
    .filter((line) => line && !line.startsWith("#"))
    .map((line) => readSight(line, townsByName));
}
