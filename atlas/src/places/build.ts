import { mkdir, writeFile } from "node:fs/promises";
import { buildIfStale } from "../fingerprint";

const OUTPUT = new URL("../../dist/", import.meta.url);

const SOURCES = [
  "atlas/src/places/",
  "contract/src/countries.ts",
  "contract/src/place-dataset.ts",
  // A server reloads only for a new version, so that covers how it turns records into rows too.
  ...["loading", "circles", "search/indexing", "search/sound"].map(
    (name) => `backend/src/modules/places/${name}.ts`,
  ),
];

export function buildPlaces(): Promise<void> {
  return buildIfStale(new URL("places.version", OUTPUT), SOURCES, async () => {
    const { gatherPlaces } = await import("./dataset");
    await mkdir(OUTPUT, { recursive: true });
    const lines = (await gatherPlaces()).map((place) => JSON.stringify(place));
    await writeFile(new URL("places.ndjson", OUTPUT), lines.join("\n"));
  });
}
