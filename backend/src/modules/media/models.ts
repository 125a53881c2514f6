import { sql } from "drizzle-orm";
import { doublePrecision, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "@/core/columns";

/** One row for each folder in the media store. */
export const uploads = pgTable(
  "uploads",
  {
    key: text().primaryKey(),
    ownerId: uuid().notNull(),
    type: text({ enum: ["photo", "video"] }).notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    thumbhash: text(),
    /** When the sweep may remove it. Null while something claims it. */
    expiresAt: instant().default(sql`now() + interval '7 days'`),
  },
  (table) => [
    index("uploads_by_owner").on(table.ownerId),
    index("uploads_unclaimed")
      .on(table.expiresAt)
      .where(sql`${table.expiresAt} is not null`),
  ],
);

export const mediaItems = pgTable(
  "media_items",
  {
    id: uuid().primaryKey(),
    ownerId: uuid().notNull(),
    /** The one post or travelogue that the item belongs to. */
    holderId: uuid().notNull(),
    position: integer().notNull(),
    type: text({ enum: ["photo", "video"] }).notNull(),
    /** Null for a video until its segments are joined. */
    storageKey: text(),
    segmentKeys: text().array().notNull().default([]),
    width: integer().notNull(),
    height: integer().notNull(),
    thumbhash: text(),
    filterId: text(),
    durationMs: integer(),
    trimStartMs: integer(),
    trimEndMs: integer(),
    takenAt: instant().notNull(),
    utcOffsetMinutes: integer().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
  },
  (table) => [
    index("media_items_by_holder").on(table.holderId, table.position),
    index("media_items_by_owner").on(table.ownerId, table.takenAt),
  ],
);
