import { and, eq, sql } from "drizzle-orm";
import type { Queries } from "@/core/database";
import { givenViewer, listQuery } from "@/core/hot-reads";
import { pack } from "@/core/packing";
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

const byBlocking = { createdAt: blocks.createdAt, id: blocks.blockedId };

export const findBlockedPage = listQuery<
  TimeCursor & { viewerId: string },
  BylineRow & { createdAt: Date }
>(
  "blocked_page",
  pack({ ...bylineColumns, createdAt: blocks.createdAt }).allFrom(sql`
    ${blocks} join ${members} on ${members.id} = ${blocks.blockedId}
    where ${blocks.blockerId} = ${givenViewer} and ${beforeCursor(byBlocking)}
    order by ${newestPage(byBlocking)}`),
);
