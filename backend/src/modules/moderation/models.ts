import { sql } from "drizzle-orm";
import {
  index,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type PgUUIDBuilderInitial,
} from "drizzle-orm/pg-core";
import type { Decision, ReportKind, ReportReason } from "@wayflag/contract/moderation";
import { instant } from "@/core/columns";
import { memberReference, members } from "@/modules/members/models";

/** A column whose row stays, naming no one, when its member goes. */
function forgettableMember(): PgUUIDBuilderInitial<""> {
  return uuid().references(() => members.id, { onDelete: "set null" });
}

export const reports = pgTable(
  "reports",
  {
    id: uuid().primaryKey().defaultRandom(),
    reporterId: forgettableMember(),
    kind: text().$type<ReportKind>().notNull(),
    targetId: uuid().notNull(),
    reason: text().$type<ReportReason>().notNull(),
    authorId: memberReference(),
    /** The words and the items as they were when reported, whatever is edited later. */
    text: text().notNull(),
    mediaIds: uuid().array().notNull(),
    createdAt: instant().notNull().defaultNow(),
    closedAt: instant(),
  },
  (table) => [
    index("reports_queue")
      .on(table.createdAt, table.id)
      .where(sql`${table.closedAt} is null`),
    uniqueIndex("reports_once")
      .on(table.targetId, table.kind, table.reporterId)
      .where(sql`${table.closedAt} is null`),
    index("reports_by_reporter").on(table.reporterId),
    index("reports_by_author").on(table.authorId),
  ],
);

/** Every action of every moderator. */
export const decisions = pgTable(
  "decisions",
  {
    id: uuid().primaryKey().defaultRandom(),
    moderatorId: forgettableMember(),
    authorId: forgettableMember(),
    reportId: uuid(),
    action: text().$type<Decision["action"]>().notNull(),
    kind: text().$type<ReportKind>().notNull(),
    reason: text().$type<ReportReason>(),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [
    index("decisions_by_time").on(table.createdAt, table.id),
    index("decisions_by_moderator").on(table.moderatorId),
    index("decisions_by_author").on(table.authorId),
  ],
);
