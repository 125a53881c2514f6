import { mkdir, writeFile } from "node:fs/promises";
import { buildIfStale } from "../fingerprint";

const OUTPUT = new URL("../../dist/", import.meta.url);

export function buildPlaces(): Promise<void> {
  return buildIfStale(
    new URL("places.version", OUTPUT),
    [new URL(".", import.meta.url)],
    async () => {
      const { gatherPlaces } = await import("./dataset");
      await mkdir(OUTPUT, { recursive: true });
      const lines = (await gatherPlaces()).map((place) => JSON.stringify(place));
      await writeFile(new URL("places.ndjson", OUTPUT), lines.join("\n"));
    },
  );
}
