import { Refusal } from "@wayflag/contract/errors";
import type { Byline } from "@wayflag/contract/members";
import type { Caller, Context, Viewer } from "@/core/context";
import { inTransaction } from "@/core/database";
import { timeCursor, timePageOf, type Page } from "@/core/paging";
import { lockMember } from "../repository";
import { bylineView } from "../views";
import { findBlockedPage, insertBlock } from "./repository";

/** Someone who has blocked you can be blocked too, or they could come and go as they liked. */
export async function block({ db }: Context, id: string, { memberId }: Viewer): Promise<void> {
  if (id === memberId) throw new Refusal("invalid_input", "You can't block yourself.");
  await inTransaction(db, async (tx) => insertBlock(tx, memberId, (await lockMember(tx, id)).id));
}

export async function readBlocked(
  { db }: Context,
  cursor: string | undefined,
  { viewer, origin }: Caller,
): Promise<Page<Byline[]>> {
  const rows = await findBlockedPage(db, { viewerId: viewer.memberId, ...timeCursor(cursor) });
  return timePageOf(rows).with((shown) => shown.map((row) => bylineView(row, origin)));
}
