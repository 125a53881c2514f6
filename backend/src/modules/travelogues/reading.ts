import { notFound } from "@wayflag/contract/errors";
import type { Rendition } from "@wayflag/contract/media";
import type { Travelogue, TravelogueSummary } from "@wayflag/contract/travelogues";
import type { Caller, Context } from "@/core/context";
import { timeCursor, timePageOf, type Page } from "@/core/paging";
import { filePassHolder } from "@/modules/auth/file-passes";
import { itemFile } from "@/modules/media/items";
import { findBlocks, findUnflaggedPlaces, findVisibleFile } from "./blocks/repository";
import { findTravelogue, findTraveloguePage } from "./repository";
import { linkView, showById, summaryView, travelogueView } from "./views";

export async function readTravelogue(
  context: Context,
  id: string,
  caller: Caller,
): Promise<Travelogue | undefined> {
  const { db } = context;
  const viewerId = caller.viewer.memberId;
  const [row] = await findTravelogue(db, { id, viewerId });
  if (!row) return undefined;

  const travelogue = travelogueView(
    row,
    await findBlocks(db, { id, viewerId }),
    showById(context, row, caller),
    caller.origin,
  );
  if (row.authorId !== viewerId) return travelogue;
  return {
    ...travelogue,
    link: row.linkToken === null ? null : linkView(context, row.linkToken),
    unflaggedPlaceIds: (await findUnflaggedPlaces(db, { id, viewerId })).map((place) => place.id),
  };
}

export async function requireTravelogue(
  context: Context,
  id: string,
  caller: Caller,
): Promise<Travelogue> {
  const travelogue = await readTravelogue(context, id, caller);
  if (!travelogue) throw notFound("travelogue");
  return travelogue;
}

export async function readMemberTravelogues(
  context: Context,
  { id, cursor }: { id: string; cursor?: string },
  caller: Caller,
): Promise<Page<TravelogueSummary[]>> {
  const rows = await findTraveloguePage(context.db, {
    authorId: id,
    viewerId: caller.viewer.memberId,
    ...timeCursor(cursor),
  });
  return timePageOf(rows).with((shown) =>
    shown.map((row) => summaryView(row, showById(context, row, caller))),
  );
}

export async function locateTravelogueFile(
  context: Context,
  { name, pass, ...item }: { id: string; mediaId: string; name: Rendition; pass?: string },
): Promise<string> {
  const viewerId = await filePassHolder(context, pass, item.id);
  return itemFile(context, await findVisibleFile(context.db, { ...item, viewerId }), name);
}
