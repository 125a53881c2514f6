import type { NewOrKeptItem } from "@wayflag/contract/media";
import {
  createTravelogue,
  deleteTravelogue,
  editTravelogue,
  plantFlag,
  type Travelogue,
  type TravelogueContent,
  type TravelogueSummary,
} from "@wayflag/contract/travelogues";
import { sendWithItems, type ExportPhoto } from "@/features/drafts/usecases/upload-items";
import { reloadWhatShowsPosts } from "@/features/posts/lib/cache";
import { isGone, isRefusal } from "@/lib/api/failures";
import { changeLists, reload } from "@/lib/cache/pages";
import { handle, stopIfAborted, type Handler } from "@/lib/outbox/errand";
import type { MemberSpace } from "@/lib/space/member-space";
import { showToast } from "@/lib/toast";
import { hideTravelogue, removeTravelogue, sendFlag, sendTravelogue } from "./errands";
import { TRAVELOGUE_LISTS, travelogueKey } from "./lib/keys";
import {
  blocksToSend,
  photosOf,
  TRAVELOGUE_DRAFTS,
  type TravelogueDraft,
} from "./lib/travelogue-draft";
import { forgetTravelogueDraft } from "./usecases/drafting";

async function write(
  space: MemberSpace,
  draft: TravelogueDraft,
  editId: string,
  items: NewOrKeptItem[],
): Promise<Travelogue> {
  const { id, title, visibility, showsWalk } = draft;
  const media = items.flatMap((item) => ("type" in item && item.type === "photo" ? item : []));
  const content: TravelogueContent = {
    title,
    visibility,
    showsWalk,
    status: "published",
    blocks: blocksToSend(draft.blocks),
    media,
  };
  const edit = (baseVersion: number): Promise<Travelogue> =>
    space.api.call(editTravelogue, { ...content, id, editId, baseVersion });
  if (draft.baseVersion !== null) return edit(draft.baseVersion);

  await space.collection(TRAVELOGUE_DRAFTS).update(id, () => ({ mayBeOnServer: true }));
  const made = await space.api.call(createTravelogue, { ...content, id });
  // If it was taken back and changed after a first try, the server may hold that first version.
  return draft.mayBeOnServer ? edit(made.version) : made;
}

async function writeWhatRemains(
  space: MemberSpace,
  draft: TravelogueDraft,
  editId: string,
  items: NewOrKeptItem[],
): Promise<Travelogue> {
  try {
    return await write(space, draft, editId, items);
  } catch (error) {
    if (!isRefusal(error, "not_found") || !error.fields) throw error;
    const blocks = draft.blocks.filter(
      (block) => block.kind === "text" || !error.fields?.[block.item.id],
    );
    showToast("Photos whose post you deleted were left out of the travelogue.");
    return write(space, { ...draft, blocks }, editId, items);
  }
}

function doneIfGone(error: unknown): void {
  if (!isGone(error)) throw error;
}

export function travelogueHandlers(space: MemberSpace, exportPhoto: ExportPhoto): Handler[] {
  const { api, cache } = space;
  const drafts = space.collection(TRAVELOGUE_DRAFTS);
  return [
    handle(sendTravelogue, async ({ draft, editId }, attempt) => {
      await drafts.loaded;
      if (await drafts.readStored(draft.id)) {
        const shipment = {
          ...attempt,
          space,
          exportPhoto,
          items: photosOf(draft.blocks).map(({ item }) => item),
        };
        const travelogue = await sendWithItems(shipment, (items) =>
          writeWhatRemains(space, draft, editId, items),
        );
        stopIfAborted(attempt.signal);
        // An answer that is already on its way predates this one.
        await cache.cancelQueries({ queryKey: travelogueKey(draft.id) });
        cache.setQueryData(travelogueKey(draft.id), travelogue);
        void reload(cache, TRAVELOGUE_LISTS);
      }
      await forgetTravelogueDraft(space, draft);
    }),
    handle(hideTravelogue, async (edit) => {
      await api.call(editTravelogue, { ...edit, visibility: "private" }).catch(doneIfGone);
      reloadWhatShowsPosts(cache);
    }),
    handle(removeTravelogue, async ({ id }) => {
      await api.call(deleteTravelogue, { id }).catch(doneIfGone);
      changeLists<TravelogueSummary>(cache, TRAVELOGUE_LISTS, (listed) =>
        listed.filter((other) => other.id !== id),
      );
      cache.removeQueries({ queryKey: travelogueKey(id) });
    }),
    handle(sendFlag, async (flag) => {
      await api.call(plantFlag, flag).catch(doneIfGone);
      reloadWhatShowsPosts(cache);
    }),
  ];
}
