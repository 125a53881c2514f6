import type { Revision } from "@wayflag/contract/endpoint";
import { notFound, Refusal } from "@wayflag/contract/errors";
import type { Travelogue, TravelogueContent } from "@wayflag/contract/travelogues";
import type { Caller, Context, Viewer } from "@/core/context";
import { inTransaction, type Queries } from "@/core/database";
import { admitEdit, createOnce, spendId } from "@/core/repeatable-writes";
import { setHeldItems } from "@/modules/media/items";
import { sweepUploads } from "@/modules/media/uploads";
import { saveBlocks } from "./blocks/service";
import { readTravelogue, requireTravelogue } from "./reading";
import {
  deleteTravelogueRow,
  insertTravelogue,
  lockVisibleTravelogue,
  updateTravelogue,
  type TravelogueRow,
} from "./repository";

export async function lockOwnTravelogue(
  tx: Queries,
  id: string,
  memberId: string,
): Promise<TravelogueRow> {
  const row = await lockVisibleTravelogue(tx, id, memberId);
  if (!row) throw notFound("travelogue");
  if (row.authorId !== memberId)
    throw new Refusal("forbidden", "Only its author can change a travelogue.");
  return row;
}

export function makeTravelogue(
  context: Context,
  { id, blocks, media, ...fields }: TravelogueContent & { id: string },
  caller: Caller,
): Promise<Travelogue> {
  const ownerId = caller.viewer.memberId;
  return createOnce(context.db, {
    id,
    kind: "travelogue",
    ownerId,
    async create(tx) {
      await insertTravelogue(tx, { ...fields, id, authorId: ownerId });
      await saveBlocks(tx, id, ownerId, { blocks, media });
    },
    read: () => readTravelogue(context, id, caller),
  });
}

export async function changeTravelogue(
  context: Context,
  {
    id,
    blocks,
    media,
    editId,
    baseVersion,
    ...fields
  }: Partial<TravelogueContent> & Revision & { id: string },
  caller: Caller,
): Promise<Travelogue> {
  const ownerId = caller.viewer.memberId;
  await inTransaction(context.db, async (tx) => {
    const { version } = await lockOwnTravelogue(tx, id, ownerId);
    if (!(await admitEdit(tx, { editId, baseVersion }, { kind: "travelogue", ownerId, version })))
      return;
    if (blocks) await saveBlocks(tx, id, ownerId, { blocks, media });
    await updateTravelogue(tx, id, { ...fields, version: version + 1, updatedAt: new Date() });
  });
  if (blocks) await sweepUploads(context);
  return requireTravelogue(context, id, caller);
}

/** The caller runs `sweepUploads` after the transaction. */
export async function removeTravelogue(
  tx: Queries,
  { id, authorId }: Pick<TravelogueRow, "id" | "authorId">,
): Promise<void> {
  await deleteTravelogueRow(tx, id);
  await setHeldItems(tx, { holderId: id, ownerId: authorId }, []);
}

export async function removeOwnTravelogue(
  context: Context,
  id: string,
  { memberId }: Viewer,
): Promise<void> {
  await spendId(context.db, { id, kind: "travelogue", ownerId: memberId });
  await inTransaction(context.db, async (tx) =>
    removeTravelogue(tx, await lockOwnTravelogue(tx, id, memberId)),
  );
  await sweepUploads(context);
}
