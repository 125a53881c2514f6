import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "@/core/columns";
import { memberReference } from "@/modules/members/models";

export const credentials = pgTable("credentials", {
  memberId: memberReference().primaryKey(),
  email: text().notNull().unique(),
  emailConfirmedAt: instant(),
  passwordHash: text(),
});

/** One device's sign-in. */
export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey(),
    memberId: memberReference(),
    refreshHash: text().notNull().unique("sessions_refresh_hash_unique"),
    lastUsedAt: instant().notNull().defaultNow(),
  },
  (table) => [index("sessions_by_member").on(table.memberId)],
);

/** An address's newest code; it replaces any before it. */
export const signInCodes = pgTable("sign_in_codes", {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  triesLeft: integer().notNull(),
  expiresAt: instant().notNull(),
});
