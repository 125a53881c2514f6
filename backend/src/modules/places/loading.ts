import { pipeline } from "node:stream/promises";
import geohash from "ngeohash";
import type { PoolClient } from "pg";
import { from as copyFrom } from "pg-copy-streams";
import { isSettlement, townReachKm, type PlaceRecord } from "@wayflag/contract/place-dataset";
import type { Context } from "@/core/context";
import type { Database } from "@/core/database";
import { boundsOfCircle } from "./circles";
import { placeDataset } from "./models";
import { forgetPlaces } from "./remembered";
import { indexedNames, qualifiersOf } from "./search/indexing";

/** The place interface: where the world's places come from. An entry point hands one in. */
export interface PlaceSource {
  version: string;
  records(): Iterable<PlaceRecord> | AsyncIterable<PlaceRecord>;
}

type Cell = string | number | null | undefined;

function reachOf(place: PlaceRecord): string | null {
  const km = isSettlement(place) ? townReachKm(place.population) : place.radiusKm;
  if (!km) return null;
  const { west, south, east, north } = boundsOfCircle(place, km);
  return `(${west},${south}),(${east},${north})`;
}

const PLACE_CELLS: Record<string, (place: PlaceRecord) => Cell> = {
  id: (place) => place.id,
  source_id: (place) => place.sourceId,
  kind: (place) => place.kind,
  name: (place) => place.name,
  region: (place) => place.region,
  country_code: (place) => place.countryCode,
  lat: (place) => place.lat,
  lng: (place) => place.lng,
  geohash: ({ lat, lng }) => geohash.encode(lat, lng, 7),
  population: (place) => place.population,
  town_id: (place) => place.town?.id,
  town_name: (place) => place.town?.name,
  radius_km: (place) => place.radiusKm ?? 0,
  reach: reachOf,
  qualifiers: qualifiersOf,
};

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

/** A place that the source has dropped is retired: it names nothing new, and its posts keep it. */
async function mergePlaces(client: PoolClient, source: PlaceSource): Promise<void> {
  const [columns, cells] = [Object.keys(PLACE_CELLS), Object.values(PLACE_CELLS)];
  await client.query("create temp table arriving (like places) on commit drop");
  await copyInto(client, `arriving (${columns.join()})`, source, (place) => [
    cells.map((cellOf) => cellOf(place)),
  ]);
  // In geohash order, neighbours share pages.
  await client.query(`
    update places set reach = null
    where reach is not null and not exists (select from arriving where arriving.id = places.id);
    insert into places select * from arriving order by geohash
    on conflict (id) do update set ${columns
      .map((name) => `${name} = excluded.${name}`)
      .slice(1)
      .join()}
    where places::text <> excluded::text;
    analyze places`);
}

/** Building the indexes afterwards is several times faster than filling them row by row. */
async function replaceNames(client: PoolClient, source: PlaceSource): Promise<void> {
  const { rows: indexes } = await client.query<{ name: string; definition: string }>(`
    select indexrelid::regclass::text as name, pg_get_indexdef(indexrelid) as definition
    from pg_index where indrelid = 'place_names'::regclass`);
  await client.query(`truncate place_names; drop index ${indexes.map(({ name }) => name).join()}`);
  await copyInto(client, "place_names (place_id, folded, whole, begun, tier)", source, (place) =>
    indexedNames(place).map((name) => [place.id, name.folded, name.whole, name.begun, name.tier]),
  );
  await client.query(
    [...indexes.map(({ definition }) => definition), "analyze place_names"].join(";"),
  );
}

async function inBulkTransaction(
  db: Database,
  work: (client: PoolClient) => Promise<void>,
): Promise<void> {
  const client = await db.$client.connect();
  try {
    await client.query("begin; set local work_mem = '96MB'");
    await work(client);
    await client.query("commit");
  } finally {
    client.release(true);
  }
}

/** Brings the database to the source's version. The version goes last, so a cut load starts again. */
export async function loadPlaces({ db, log }: Context, source: PlaceSource): Promise<void> {
  const { version } = source;
  const [loaded] = await db.select().from(placeDataset);
  if (loaded?.version === version) return;
  log.info({ version }, "loading places");

  await db.delete(placeDataset);
  await Promise.all(
    [mergePlaces, replaceNames].map((load) =>
      inBulkTransaction(db, (client) => load(client, source)),
    ),
  );
  await db.insert(placeDataset).values({ version });
  forgetPlaces(db);
}
