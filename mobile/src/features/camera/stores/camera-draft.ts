import { useDrafts } from "@/features/drafts/hooks/use-drafts";
import { DRAFTS, type Draft, type DraftItem } from "@/features/drafts/lib/draft";
import { changeItems, queuedDraft, startDraft } from "@/features/drafts/usecases/drafting";
import { rememberedStore } from "@/lib/remembered-store";
import type { MemberSpace } from "@/lib/space/member-space";

/** Remembered, so that after a restart the camera carries on with the same shots. */
const useDraftId = rememberedStore<{ id: string | null }>("camera-draft", { id: null });

/** With null, the next shot begins a new draft. */
export function setCameraDraft(id: string | null): void {
  useDraftId.setState({ id });
}

/** The draft that the camera is adding to. One that has been sent is no longer its. */
export function useCameraDraft(): Draft | undefined {
  const { id } = useDraftId();
  return useDrafts().drafts.find(({ draft, entry }) => draft.id === id && !entry)?.draft;
}

export function cameraDraft(space: MemberSpace): Draft | undefined {
  const { id } = useDraftId.getState();
  return id && !queuedDraft(space, id) ? space.collection(DRAFTS).get(id) : undefined;
}

/** The first item begins the draft. Gives the draft's id. */
export async function changeCameraItems(
  space: MemberSpace,
  change: (items: DraftItem[]) => DraftItem[],
): Promise<string> {
  await space.collection(DRAFTS).loaded;
  const draft = cameraDraft(space);
  if (draft) {
    await changeItems(space, draft.id, change);
    return draft.id;
  }
  const { id } = await startDraft(space, change([]));
  setCameraDraft(id);
  return id;
}
