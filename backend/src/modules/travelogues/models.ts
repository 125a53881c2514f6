import { boolean, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import type { Visibility } from "@wayflag/contract/posts";
import type { TravelogueStatus } from "@wayflag/contract/travelogues";
import { instant, prefixText } from "@/core/columns";
import { mediaItems } from "@/modules/media/models";
import { memberReference } from "@/modules/members/models";
import { places } from "@/modules/places/models";

export const travelogues = pgTable(
  "travelogues",
  {
    id: uuid().primaryKey(),
    authorId: memberReference(),
    title: text().notNull(),
    visibility: text().$type<Visibility>().notNull(),
    status: text().$type<TravelogueStatus>().notNull(),
    showsWalk: boolean().notNull().default(true),
    linkToken: text().unique("travelogues_link_token_unique"),
    version: integer().notNull().default(1),
    createdAt: instant().notNull().defaultNow(),
    updatedAt: instant().notNull().defaultNow(),
  },
  (table) => [index("travelogues_by_author").on(table.authorId, table.createdAt, table.id)],
);

/** A block has either a photo or a text. A deleted photo takes its block with it. */
export const travelogueBlocks = pgTable(
  "travelogue_blocks",
  {
    travelogueId: uuid()
      .notNull()
      .references(() => travelogues.id, { onDelete: "cascade" }),
    position: integer().notNull(),
    mediaId: uuid().references(() => mediaItems.id, { onDelete: "cascade" }),
    placeId: prefixText().references(() => places.id),
    text: text(),
  },
  (table) => [
    primaryKey({ columns: [table.travelogueId, table.position] }),
    index("travelogue_blocks_by_media").on(table.mediaId),
  ],
);
