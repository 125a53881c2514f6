import { and, eq, getTableColumns, isNull, ne, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Queries } from "@/core/database";
import { givenViewer, listQuery } from "@/core/hot-reads";
import { pack, type Packed } from "@/core/packing";
import { beforeCursor, newestPage, type TimeCursor } from "@/core/paging";
import { mediaItems } from "@/modules/media/models";
import { shownItem, type ItemRow, type ShownItem } from "@/modules/media/repository";
import { members } from "@/modules/members/models";
import { bylineOf, type BylineRow, type MemberRow } from "@/modules/members/repository";
import { decisions, reports } from "./models";

export type ReportRow = typeof reports.$inferSelect;

/** No moderator sees or judges a report about themselves. */
function awaits(moderatorId: SQL | string): SQL | undefined {
  return and(isNull(reports.closedAt), ne(reports.authorId, moderatorId));
}

const isReportedItem = sql`media_items.id = any(reports.media_ids)`;

/** A member's second report of a thing changes nothing while their first is open. */
export async function insertReport(
  db: Queries,
  report: typeof reports.$inferInsert,
): Promise<void> {
  await db.insert(reports).values(report).onConflictDoNothing();
}

export const findReportPage = listQuery<
  TimeCursor & { viewerId: string },
  ReportRow & { author: BylineRow; media: ShownItem[] }
>(
  "report_page",
  pack({
    ...getTableColumns(reports),
    author: bylineOf(reports.authorId),
    media: shownItem(null).allFrom(sql`
      media_items where ${isReportedItem}
      order by array_position(reports.media_ids, media_items.id)`),
  }).allFrom(
    sql`${reports} where ${awaits(givenViewer)} and ${beforeCursor(reports)} order by ${newestPage(reports)}`,
  ),
);

export async function findReportedItem(
  db: Queries,
  { id, mediaId, moderatorId }: Record<"id" | "mediaId" | "moderatorId", string>,
): Promise<ItemRow | undefined> {
  const [item] = await db
    .select(getTableColumns(mediaItems))
    .from(reports)
    .innerJoin(mediaItems, isReportedItem)
    .where(and(eq(reports.id, id), eq(mediaItems.id, mediaId), awaits(moderatorId)));
  return item;
}

/** Closes the report and all others about the same thing. Gives nothing if it wasn't open. */
export async function closeReports(
  tx: Queries,
  id: string,
  moderatorId: string,
): Promise<ReportRow | undefined> {
  const sameThing = sql`(${reports.targetId}, ${reports.kind}) = (select target_id, kind from reports where id = ${id})`;
  const closed = await tx
    .update(reports)
    .set({ closedAt: sql`now()` })
    .where(and(sameThing, awaits(moderatorId)))
    .returning();
  return closed.find((report) => report.id === id);
}

export async function insertDecision(
  tx: Queries,
  decision: typeof decisions.$inferInsert,
): Promise<void> {
  await tx.insert(decisions).values(decision);
}

function memberWith(id: SQLWrapper): Packed<MemberRow | null> {
  return pack(getTableColumns(members)).from(sql`${members} where ${members.id} = ${id}`);
}

export const findDecisionPage = listQuery<
  TimeCursor,
  typeof decisions.$inferSelect & Record<"moderator" | "author", MemberRow | null>
>(
  "decision_page",
  pack({
    ...getTableColumns(decisions),
    moderator: memberWith(decisions.moderatorId),
    author: memberWith(decisions.authorId),
  }).allFrom(sql`${decisions} where ${beforeCursor(decisions)} order by ${newestPage(decisions)}`),
);
