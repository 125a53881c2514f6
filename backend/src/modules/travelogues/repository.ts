import { and, eq, getTableColumns, sql, type SQL } from "drizzle-orm";
import type { TravelogueSummary } from "@wayflag/contract/travelogues";
import { perDatabase, type Database, type Queries } from "@/core/database";
import { beforeCursor, newestPage, type TimeCursor } from "@/core/paging";
import { shownItem, type ShownItem } from "@/modules/media/repository";
import { members } from "@/modules/members/models";
import { bylineColumns, type BylineRow } from "@/modules/members/repository";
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
function travelogueQuery<Values extends Record<string, unknown>>(
  name: string,
  ...conditions: SQL[]
): (db: Database, values: Values) => Promise<ShownTravelogue[]> {
  const statement = perDatabase((db) =>
    db
      .select({
        ...getTableColumns(travelogues),
        author: bylineColumns,
        cover: shownItem(null).from(sql`${photoBlocks} order by block.position limit 1`).column,
        span: sql<Span>`(
          select json_build_object(
            'startDate', min(${localDayTaken}), 'endDate', max(${localDayTaken}),
            'placeCount', count(distinct block.place_id)
          ) from ${photoBlocks}
        )`,
      })
      .from(travelogues)
      .innerJoin(members, eq(members.id, travelogues.authorId))
      .where(and(...conditions))
      .orderBy(newestPage(travelogues))
      .prepare(name),
  );
  return (db, values) => statement(db).execute(values);
}

const isVisible = travelogueVisibleTo(sql.placeholder("viewerId"));

export const findTravelogue = travelogueQuery<{ id: string; viewerId: string }>(
  "travelogue",
  isVisible,
  eq(travelogues.id, sql.placeholder("id")),
);

export const findLinkedTravelogue = travelogueQuery<{ token: string }>(
  "linked_travelogue",
  travelogueOpenedBy(sql.placeholder("token")),
);

export const findTraveloguePage = travelogueQuery<
  TimeCursor & { authorId: string; viewerId: string }
>(
  "travelogue_page",
  isVisible,
  eq(travelogues.authorId, sql.placeholder("authorId")),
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
