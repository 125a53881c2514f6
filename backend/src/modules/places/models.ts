import { doublePrecision, index, integer, pgTable, text } from "drizzle-orm/pg-core";
import type { PlaceKind } from "@wayflag/contract/places";
import { prefixText } from "@/core/columns";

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
  },
  (table) => [index("places_by_geohash").on(table.geohash)],
);

/** Every name of every place, folded for search. */
export const placeNames = pgTable(
  "place_names",
  { folded: prefixText().notNull(), placeId: prefixText().notNull() },
  (table) => [index("place_names_by_prefix").on(table.folded)],
);

/** One row: the version of the dataset that is loaded. */
export const placeDataset = pgTable("place_dataset", { version: text().primaryKey() });
