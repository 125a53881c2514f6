import { sql, type NotNull } from "drizzle-orm";
import {
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
  type PgUUIDBuilderInitial,
} from "drizzle-orm/pg-core";
import { instant } from "@/core/columns";

export const members = pgTable(
  "members",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null until a member who joined by code chooses one. */
    displayName: text(),
    bio: text().notNull().default(""),
    avatarKey: text(),
    isModerator: boolean().notNull().default(false),
    suspendedAt: instant(),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [
    index("members_suspended")
      .on(table.id)
      .where(sql`${table.suspendedAt} is not null`),
  ],
);

/** A column whose row goes when its member does. */
export function memberReference(): NotNull<PgUUIDBuilderInitial<"">> {
  return uuid()
    .notNull()
    .references(() => members.id, { onDelete: "cascade" });
}

export const blocks = pgTable(
  "blocks",
  {
    blockerId: memberReference(),
    blockedId: memberReference(),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index("blocks_by_blocked").on(table.blockedId, table.blockerId),
  ],
);
