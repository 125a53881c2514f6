import { knownPosition } from "@wayflag/contract/geo";
import type { Block, Travelogue } from "@wayflag/contract/travelogues";
import { onceHidden, turnsPrivate } from "@/features/drafts/lib/hiding";
import { removeItemFiles } from "@/features/drafts/usecases/item-files";
import { newId } from "@/lib/ids";
import type { MemberSpace } from "@/lib/space/member-space";
import { hideTravelogue, removeTravelogue, sendTravelogue } from "../errands";
import {
  photosOf,
  TRAVELOGUE_DRAFTS,
  type DraftBlock,
  type TravelogueDraft,
} from "../lib/travelogue-draft";

export async function startTravelogue(
  space: MemberSpace,
  title: string,
  blocks: DraftBlock[],
): Promise<string> {
  const id = newId();
  await space.collection(TRAVELOGUE_DRAFTS).put({
    id,
    title,
    blocks,
    baseVersion: null,
    visibility: "public",
    showsWalk: true,
    changedAt: space.clock.now(),
    mayBeOnServer: false,
  });
  return id;
}

function draftBlock(block: Block): DraftBlock {
  if (block.kind === "text") return { ...block, id: newId() };
  const { media, place, day, fromPrivatePost = false } = block;
  const item = { type: "posted", id: media.id, media } as const;
  return {
    kind: "photo",
    id: newId(),
    item,
    takenAt: media.takenAt ?? day,
    position: knownPosition(media),
    place,
    fromPrivatePost,
  };
}

/** Unsaved changes to the travelogue are taken up again. */
export async function startTravelogueEdit(
  space: MemberSpace,
  { id, title, visibility, showsWalk, version, blocks }: Travelogue,
): Promise<void> {
  const drafts = space.collection(TRAVELOGUE_DRAFTS);
  if ((await drafts.readStored(id))?.changedAt) return;
  await drafts.put({
    id,
    title,
    visibility,
    showsWalk,
    blocks: blocks.map(draftBlock),
    baseVersion: version,
    isPublicNow: visibility === "public",
    changedAt: null,
    mayBeOnServer: false,
  });
}

export type DraftChange = (draft: TravelogueDraft) => Partial<TravelogueDraft>;

export function changeTravelogueDraft(
  space: MemberSpace,
  id: string,
  change: DraftChange,
): Promise<void> {
  return space
    .collection(TRAVELOGUE_DRAFTS)
    .update(id, (draft) => ({ ...change(draft), changedAt: space.clock.now() }));
}

export async function removeBlock(
  space: MemberSpace,
  id: string,
  block: DraftBlock,
): Promise<void> {
  await changeTravelogueDraft(space, id, ({ blocks }) => ({
    blocks: blocks.filter((other) => other.id !== block.id),
  }));
  if (block.kind === "photo") await removeItemFiles(space, [block.item]);
}

/** Turning private goes first, so that no upload, refusal or stale copy holds it up. */
export async function submitTravelogue(space: MemberSpace, edited: TravelogueDraft): Promise<void> {
  let draft = edited;
  if (turnsPrivate(draft)) {
    await space.outbox.add(hideTravelogue, { id: draft.id, editId: newId() });
    draft = { ...draft, ...onceHidden(draft) };
    await space.collection(TRAVELOGUE_DRAFTS).put(draft);
  }
  await space.outbox.add(sendTravelogue, { draft, editId: newId() });
}

/** A new travelogue that is taken back may have arrived already, and must not stay in public. */
export async function recallTravelogue(space: MemberSpace, id: string): Promise<void> {
  await space.outbox.withdrawSubject(sendTravelogue, id);
  const draft = await space.collection(TRAVELOGUE_DRAFTS).readStored(id);
  if (draft?.mayBeOnServer) await space.outbox.add(hideTravelogue, { id, editId: newId() });
}

export async function forgetTravelogueDraft(
  space: MemberSpace,
  { id, blocks }: TravelogueDraft,
): Promise<void> {
  await space.collection(TRAVELOGUE_DRAFTS).remove(id);
  await removeItemFiles(
    space,
    photosOf(blocks).map(({ item }) => item),
  );
}

export async function discardTravelogueDraft(space: MemberSpace, id: string): Promise<void> {
  await space.outbox.withdrawSubject(sendTravelogue, id);
  const draft = await space.collection(TRAVELOGUE_DRAFTS).readStored(id);
  if (draft?.mayBeOnServer) await space.outbox.add(removeTravelogue, { id });
  if (draft) await forgetTravelogueDraft(space, draft);
}
