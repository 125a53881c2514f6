import { createReadStream } from "node:fs";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { SetupError } from "@/core/settings";
import type { PlaceSource } from "./loading";

/** The worldwide dataset, as `atlas/` builds it. */
export async function atlasPlaces(folder: string): Promise<PlaceSource> {
  const version = await readFile(join(folder, "places.version"), "utf8").catch(() => {
    throw new SetupError("The places dataset is missing. Run `npm run build` first.");
  });
  return {
    version,
    async *records() {
      for await (const line of createInterface(createReadStream(join(folder, "places.ndjson"))))
        yield JSON.parse(line);
    },
  };
}
