import { and, eq, getTableColumns, sql, type SQL } from "drizzle-orm";
import type { TravelogueSummary } from "@wayflag/contract/travelogues";
import type { Queries } from "@/core/database";
import { given, givenViewer, listQuery, type HotRead } from "@/core/hot-reads";
import { pack } from "@/core/packing";
import { beforeCursor, newestPage, type TimeCursor } from "@/core/paging";
import { shownItem, type ShownItem } from "@/modules/media/repository";
import { bylineOf, type BylineRow } from "@/modules/members/repository";
import { localDayTaken } from "./blocks/repository";
import { travelogues } from "./models";
import { travelogueOpenedBy, travelogueVisibleTo } from "./visibility";

export type TravelogueRow = typeof travelogues.$inferSelect;

type Span = Pick<TravelogueSummary, "startDate" | "endDate" | "placeCount">;

export interface ShownTravelogue extends TravelogueRow {
  author: BylineRow;
  cover: ShownItem | null;
  span: Span;
}

const photoBlocks = sql`
  travelogue_blocks block join media_items on media_items.id = block.media_id
  where block.travelogue_id = ${travelogues.id}`;

/** Cover and dates are worked out on each read, since deleting a post can change them. */
function travelogueQuery<Values extends object>(
  name: string,
  ...conditions: SQL[]
): HotRead<Values, ShownTravelogue[]> {
  return listQuery(
    name,
    pack({
      ...getTableColumns(travelogues),
      author: bylineOf(travelogues.authorId),
      cover: shownItem(null).from(sql`${photoBlocks} order by block.position limit 1`),
      span: pack({
        startDate: sql<string | null>`min(${localDayTaken})`,
        endDate: sql<string | null>`max(${localDayTaken})`,
        placeCount: sql<number>`count(distinct block.place_id)`,
      }).from(photoBlocks),
    }).allFrom(sql`${travelogues} where ${and(...conditions)} order by ${newestPage(travelogues)}`),
  );
}

const isVisible = travelogueVisibleTo(givenViewer);

export const findTravelogue = travelogueQuery<{ id: string; viewerId: string }>(
  "travelogue",
  isVisible,
  eq(travelogues.id, given("id", "uuid")),
);

export const findLinkedTravelogue = travelogueQuery<{ token: string }>(
  "linked_travelogue",
  travelogueOpenedBy(given("token", "text")),
);

export const findTraveloguePage = travelogueQuery<
  TimeCursor & { authorId: string; viewerId: string }
>(
  "travelogue_page",
  isVisible,
  eq(travelogues.authorId, given("authorId", "uuid")),
  beforeCursor(travelogues),
);

export async function insertTravelogue(
  tx: Queries,
  travelogue: typeof travelogues.$inferInsert,
): Promise<void> {
  await tx.insert(travelogues).values(travelogue);
}

export async function lockVisibleTravelogue(
  tx: Queries,
  id: string,
  memberId: string,
): Promise<TravelogueRow | undefined> {
  const [row] = await tx
    .select()
    .from(travelogues)
    .where(and(eq(travelogues.id, id), travelogueVisibleTo(memberId)))
    .for("update");
  return row;
}

export async function updateTravelogue(
  tx: Queries,
  id: string,
  changes: Partial<TravelogueRow>,
): Promise<void> {
  await tx.update(travelogues).set(changes).where(eq(travelogues.id, id));
}

export async function deleteTravelogueRow(tx: Queries, id: string): Promise<void> {
  await tx.delete(travelogues).where(eq(travelogues.id, id));
}
