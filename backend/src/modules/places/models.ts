import { sql } from "drizzle-orm";
import {
  customType,
  doublePrecision,
  index,
  integer,
  pgTable,
  real,
  smallint,
  text,
} from "drizzle-orm/pg-core";
import type { PlaceKind } from "@wayflag/contract/places";
import { prefixText } from "@/core/columns";

const box = customType<{ data: string }>({ dataType: () => "box" });

export const places = pgTable(
  "places",
  {
    id: prefixText().primaryKey(),
    sourceId: text().notNull(),
    kind: text().$type<PlaceKind>().notNull(),
    name: text().notNull(),
    region: text(),
    countryCode: text(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    geohash: prefixText().notNull(),
    population: integer().notNull().default(0),
    /** The town that a sight lies in. */
    townId: prefixText(),
    townName: text(),
    /** A sight's extent. */
    radiusKm: doublePrecision().notNull().default(0),
    /** Bounds the positions that it can name. Null for countries, unnamed and retired places. */
    reach: box(),
    /** Folded words that may follow its name in a search: its kind, town, region and country. */
    qualifiers: text().notNull().default(""),
  },
  (table) => [
    index("places_by_geohash").on(table.geohash),
    index("places_unnamed")
      .on(table.geohash)
      .where(sql`${table.kind} = 'unnamed'`),
    index("places_by_reach").using("gist", table.reach),
    index("places_by_country").on(table.countryCode),
    index("places_by_town")
      .on(table.townId)
      .where(sql`${table.townId} is not null`),
  ],
);

/** Every name of every place, folded for search. */
export const placeNames = pgTable(
  "place_names",
  {
    folded: prefixText().notNull(),
    placeId: prefixText().notNull(),
    /** The place's score when all of this name is typed. */
    whole: real().notNull().default(0),
    /** Its score when only the start is. */
    begun: real().notNull().default(0),
    /** `begun` rounded down. Reading tier by tier finds the best of "s…" without reading them all. */
    tier: smallint().notNull().default(0),
  },
  ({ folded, tier }) => [
    index("place_names_by_tier").on(tier, folded),
    index("place_names_by_start").on(sql`length(${folded})`, folded),
    index("place_names_by_end").on(sql`length(${folded})`, sql`reverse(${folded})`),
  ],
);

/** One row: the version of the dataset that is loaded. */
export const placeDataset = pgTable("place_dataset", { version: text().primaryKey() });
