import type { Post } from "@wayflag/contract/posts";
import { newId } from "@/lib/ids";
import type { Entry } from "@/lib/outbox/errand";
import type { MemberSpace } from "@/lib/space/member-space";
import { removePost, sendDraft } from "../errands";
import { DRAFTS, holdsWork, isEdit, type Draft, type DraftItem } from "../lib/draft";
import { removeItemFiles } from "./item-files";

export async function startDraft(space: MemberSpace, items: DraftItem[]): Promise<Draft> {
  const draft: Draft = {
    id: newId(),
    postId: newId(),
    baseVersion: null,
    items,
    caption: "",
    place: { by: "position" },
    visibility: "public",
    changedAt: space.clock.now(),
    mayBeOnServer: false,
  };
  await space.collection(DRAFTS).put(draft);
  return draft;
}

export async function findDraftOf(space: MemberSpace, postId: string): Promise<Draft | undefined> {
  const drafts = space.collection(DRAFTS);
  await drafts.loaded;
  return drafts.all().find((draft) => draft.postId === postId);
}

/** A post has one draft at most, so unsaved changes to it are taken up again. */
export async function startEdit(space: MemberSpace, post: Post): Promise<Draft> {
  const earlier = await findDraftOf(space, post.id);
  if (earlier && holdsWork(earlier)) return earlier;
  const draft: Draft = {
    id: earlier?.id ?? newId(),
    postId: post.id,
    baseVersion: post.version,
    items: post.media.map((media) => ({ type: "posted", id: media.id, media })),
    caption: post.caption,
    place: { by: "member", place: post.place },
    visibility: post.visibility,
    changedAt: null,
    mayBeOnServer: false,
  };
  await space.collection(DRAFTS).put(draft);
  return draft;
}

export function submitDraft(space: MemberSpace, draft: Draft): Promise<void> {
  return space.outbox.add(sendDraft, { draft, editId: newId() });
}

export function queuedDraft(space: MemberSpace, id: string): Entry | undefined {
  return space.outbox.queued(sendDraft).find(({ subject }) => subject === id);
}

/** Takes a draft back from the outbox, so that it can be changed or discarded. */
export async function recallDraft(space: MemberSpace, id: string): Promise<void> {
  const entry = queuedDraft(space, id);
  if (entry) await space.outbox.withdraw(entry.id);

  const drafts = space.collection(DRAFTS);
  const draft = drafts.get(id);
  if (entry && draft && isEdit(draft)) {
    // The server may be cutting these already, and would keep the old trim for a known id.
    await drafts.update(id, ({ items }) => ({
      items: items.map((item) => (item.type === "video" ? { ...item, id: newId() } : item)),
    }));
  }
  if (!draft?.mayBeOnServer) return;
  // The server answers a known id with the old post, so that one is deleted and this starts afresh.
  await drafts.update(id, ({ items }) => ({
    postId: newId(),
    items: items.map((item) => ({ ...item, id: newId() })),
    mayBeOnServer: false,
  }));
  await space.outbox.add(removePost, { postId: draft.postId });
}

/** Saves a change, and removes the files of any item or segment that it drops. */
export async function changeDraft(
  space: MemberSpace,
  id: string,
  change: (draft: Draft) => Partial<Draft>,
): Promise<void> {
  const drafts = space.collection(DRAFTS);
  const before = drafts.get(id);
  if (!before) return;
  const after = { ...before, ...change(before), changedAt: space.clock.now() };
  await drafts.put(after);
  await removeItemFiles(space, before.items, after.items);
}

/** The same for its items alone. A draft that is left with nothing in it is forgotten. */
export async function changeItems(
  space: MemberSpace,
  id: string,
  change: (items: DraftItem[]) => DraftItem[],
): Promise<void> {
  await changeDraft(space, id, ({ items }) => ({ items: change(items) }));
  const draft = space.collection(DRAFTS).get(id);
  if (draft && !holdsWork(draft)) await forgetDraft(space, draft);
}

/** The record goes first, so that no draft ever points to a missing file. */
export async function forgetDraft(space: MemberSpace, draft: Draft): Promise<void> {
  await space.collection(DRAFTS).remove(draft.id);
  await removeItemFiles(space, draft.items);
}

export async function discardDraft(space: MemberSpace, draft: Draft): Promise<void> {
  await recallDraft(space, draft.id);
  await forgetDraft(space, draft);
}
