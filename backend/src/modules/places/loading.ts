import { pipeline } from "node:stream/promises";
import geohash from "ngeohash";
import type { PoolClient } from "pg";
import { from as copyFrom } from "pg-copy-streams";
import { foldName, type PlaceRecord } from "@wayflag/contract/place-dataset";
import type { Context } from "@/core/context";
import { placeDataset } from "./models";

/** The place interface: where the world's places come from. An entry point hands one in. */
export interface PlaceSource {
  version: string;
  records(): Iterable<PlaceRecord> | AsyncIterable<PlaceRecord>;
}

type Cell = string | number | null;

const csvCell = (cell: Cell): string =>
  typeof cell === "string" ? `"${cell.replaceAll('"', '""')}"` : String(cell ?? "");

async function copyInto(
  client: PoolClient,
  target: string,
  source: PlaceSource,
  rowsOf: (record: PlaceRecord) => Cell[][],
): Promise<void> {
  await pipeline(
    async function* () {
      let chunk = "";
      for await (const record of source.records()) {
        for (const row of rowsOf(record)) chunk += `${row.map(csvCell).join(",")}\n`;
        if (chunk.length < 65_536) continue;
        yield chunk;
        chunk = "";
      }
      yield chunk;
    },
    client.query(copyFrom(`copy ${target} from stdin (format csv)`)),
  );
}

/** Places are added and updated but never removed, so every post keeps its own. */
export async function loadPlaces({ db, log }: Context, source: PlaceSource): Promise<void> {
  const [loaded] = await db.select().from(placeDataset);
  if (loaded?.version === source.version) return;
  log.info({ version: source.version }, "loading places");

  const columns = [
    "source_id",
    "kind",
    "name",
    "region",
    "country_code",
    "lat",
    "lng",
    "geohash",
    "population",
  ];
  const client = await db.$client.connect();
  try {
    await client.query("begin; create temp table arriving (like places) on commit drop");
    await copyInto(client, `arriving (id, ${columns.join()})`, source, (place) => [
      [
        place.id,
        place.sourceId,
        place.kind,
        place.name,
        place.region,
        place.countryCode,
        place.lat,
        place.lng,
        geohash.encode(place.lat, place.lng, 7),
        place.population,
      ],
    ]);
    await client.query(`
      insert into places select * from arriving
      on conflict (id) do update set ${columns.map((name) => `${name} = excluded.${name}`).join()};
      truncate place_names, place_dataset`);
    await copyInto(client, "place_names", source, ({ id, name, otherNames }) =>
      [...new Set([name, ...otherNames].map(foldName))].map((folded) => [folded, id]),
    );
    await client.query("insert into place_dataset values ($1)", [source.version]);
    await client.query("analyze places, place_names; commit");
  } finally {
    client.release(true);
  }
}
