import { index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { prefixText } from "@/core/columns";

// Triggers keep both tables (`tally_posts` and `tally_suspension` in the migrations), so that no
// way of changing a post, cascades included, can leave a count behind.

/** How many public posts each place has, leaving out those of suspended members. */
export const placeTallies = pgTable(
  "place_tallies",
  {
    placeId: prefixText().primaryKey(),
    countryCode: text(),
    publicPosts: integer().notNull(),
  },
  (table) => [index("place_tallies_by_country").on(table.countryCode)],
);

/** Each author's share, from which a count is corrected for one viewer. */
export const authorTallies = pgTable(
  "author_tallies",
  {
    authorId: uuid().notNull(),
    placeId: prefixText().notNull(),
    publicPosts: integer().notNull(),
    /** Private, still processing or failed: only the author sees these. */
    otherPosts: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.authorId, table.placeId] })],
);
