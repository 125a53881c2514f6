import { strFromU8, unzipSync } from "fflate";
import { readLabels, type MapLabel } from "@wayflag/contract/map/labels";
import {
  MAIN_LABELS_ENTRY,
  packOf,
  shapesEntry,
  townsEntry,
  WORLD_PACK,
  type TileId,
} from "@wayflag/contract/map/tiles";

/** The bundled map data. Its archives are fetched as they are needed, and stay packed in memory. */
export interface Atlas {
  mainLabels: MapLabel[];
  has(tile: TileId): boolean;
  fetch(tile: TileId): Promise<void>;
  /** Open sea has none. */
  shapesOf(tile: TileId): Uint8Array | undefined;
  smallTownsOf(tile: TileId): MapLabel[];
}

export async function openAtlas(readPack: (name: string) => Promise<Uint8Array>): Promise<Atlas> {
  const packs = new Map<string, Uint8Array>();
  const fetching = new Map<string, Promise<void>>();

  async function store(name: string): Promise<void> {
    const bytes = await readPack(name);
    // This throws on a hotel's sign-in page, which must not be kept as an archive.
    unzipSync(bytes, { filter: () => false });
    packs.set(name, bytes);
  }

  async function fetchPack(name: string): Promise<void> {
    if (packs.has(name)) return;
    const arrival = fetching.get(name) ?? store(name).finally(() => fetching.delete(name));
    fetching.set(name, arrival);
    await arrival;
  }

  function unpack(pack: string, entry: string): Uint8Array | undefined {
    const bytes = packs.get(pack);
    return bytes && unzipSync(bytes, { filter: ({ name }) => name === entry })[entry];
  }

  function labelsIn(pack: string, entry: string): MapLabel[] {
    const table = unpack(pack, entry);
    return table ? readLabels(strFromU8(table)) : [];
  }

  await fetchPack(WORLD_PACK);
  return {
    mainLabels: labelsIn(WORLD_PACK, MAIN_LABELS_ENTRY),
    has: (tile) => packs.has(packOf(tile)),
    fetch: (tile) => fetchPack(packOf(tile)),
    shapesOf: (tile) => unpack(packOf(tile), shapesEntry(tile)),
    smallTownsOf: (tile) => labelsIn(packOf(tile), townsEntry(tile)),
  };
}
