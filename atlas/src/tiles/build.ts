import { mkdir, rm, writeFile } from "node:fs/promises";
import { buildIfStale } from "../fingerprint";

const OUTPUT = new URL("../../../mobile/assets/map/", import.meta.url);

const SOURCES = [
  "atlas/src/tiles/",
  "atlas/src/places/towns.ts",
  "atlas/src/places/english-names.ts",
  "contract/src/map/",
  "contract/src/countries.ts",
];

export function buildTiles(): Promise<void> {
  return buildIfStale(new URL("tiles.version", OUTPUT), SOURCES, async () => {
    console.log("Building the map's tiles…");
    const { makePacks } = await import("./packs");
    const packs = await makePacks();
    await rm(OUTPUT, { recursive: true, force: true });
    await mkdir(OUTPUT, { recursive: true });
    await Promise.all(packs.map(([name, bytes]) => writeFile(new URL(name, OUTPUT), bytes)));
  });
}
