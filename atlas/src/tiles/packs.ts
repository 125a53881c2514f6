import { strToU8, zipSync } from "fflate";
import { MAIN_LABELS_ZOOM, writeLabels, type MapLabel } from "@wayflag/contract/map/labels";
import {
  DEEPEST_LEVEL,
  MAIN_LABELS_ENTRY,
  packOf,
  project,
  shapesEntry,
  tileAt,
  tileName,
  townsEntry,
  WORLD_PACK,
  type TileId,
} from "@wayflag/contract/map/tiles";
import { readTowns } from "../places/towns";
import { countryLabels, townLabels } from "./labels";
import { readNaturalEarth } from "./natural-earth";
import { shapeTiles } from "./shapes";

/** Trips are named after the main labels, so a town of this size is one however crowded it is. */
const MAIN_TOWN_POPULATION = 50_000;

/** With a fixed date, the same data gives the same files, and browsers keep their copies. */
const ARCHIVE_DATE = new Date(2000, 0);

const isMain = ({ zoom, population }: MapLabel): boolean =>
  zoom <= MAIN_LABELS_ZOOM || population >= MAIN_TOWN_POPULATION;

function byTile(labels: MapLabel[]): Iterable<{ tile: TileId; towns: MapLabel[] }> {
  const groups = new Map<string, { tile: TileId; towns: MapLabel[] }>();
  for (const label of labels) {
    const tile = tileAt(project(label), DEEPEST_LEVEL);
    const group = groups.get(tileName(tile)) ?? { tile, towns: [] };
    group.towns.push(label);
    groups.set(tileName(tile), group);
  }
  return groups.values();
}

/** The whole map, as zip archives with their file names. */
export async function makePacks(): Promise<[string, Uint8Array][]> {
  const packs: Record<string, Record<string, Uint8Array>> = {};
  function add(pack: string, entry: string, bytes: Uint8Array): void {
    // Open sea gets its archive too, so that the app can tell it from one that failed to load.
    const entries = (packs[pack] ??= {});
    if (bytes.length > 0) entries[entry] = bytes;
  }

  const earth = await readNaturalEarth();
  for (const [tile, bytes] of shapeTiles(earth)) add(packOf(tile), shapesEntry(tile), bytes);

  const allTowns = townLabels(await readTowns());
  const main = [...countryLabels(earth, allTowns), ...allTowns.filter(isMain)];
  add(WORLD_PACK, MAIN_LABELS_ENTRY, strToU8(writeLabels(main.sort((a, b) => a.zoom - b.zoom))));
  for (const { tile, towns } of byTile(allTowns.filter((town) => !isMain(town))))
    add(packOf(tile), townsEntry(tile), strToU8(writeLabels(towns)));

  return Object.entries(packs).map(([name, entries]) => [
    name,
    zipSync(entries, { mtime: ARCHIVE_DATE }),
  ]);
}
