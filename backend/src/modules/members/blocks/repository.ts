import { and, eq } from "drizzle-orm";
import type { Queries } from "@/core/database";
import { beforeCursor, newestPage, type TimeCursor } from "@/core/paging";
import { blocks, members } from "../models";
import { bylineColumns, type BylineRow } from "../repository";

export async function insertBlock(
  db: Queries,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db.insert(blocks).values({ blockerId, blockedId }).onConflictDoNothing();
}

export async function deleteBlock(
  db: Queries,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
}

export function findBlockedPage(
  db: Queries,
  blockerId: string,
  cursor: TimeCursor,
): Promise<(BylineRow & { createdAt: Date })[]> {
  const order = { createdAt: blocks.createdAt, id: blocks.blockedId };
  return db
    .select({ ...bylineColumns, createdAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(members, eq(members.id, blocks.blockedId))
    .where(and(eq(blocks.blockerId, blockerId), beforeCursor(order)))
    .orderBy(newestPage(order))
    .execute(cursor);
}
