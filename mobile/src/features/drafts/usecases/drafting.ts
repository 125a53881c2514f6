import type { MediaItem } from "@wayflag/contract/media";
import { getPost, type Post } from "@wayflag/contract/posts";
import { newId } from "@/lib/ids";
import type { Entry } from "@/lib/outbox/errand";
import type { MemberSpace } from "@/lib/space/member-space";
import { hidePost, removePost, retractItems, sendDraft } from "../errands";
import { DRAFTS, holdsWork, isEdit, type Draft, type DraftItem } from "../lib/draft";
import { onceHidden, turnsPrivate } from "../lib/hiding";
import { removeItemFiles } from "./item-files";

const asPosted = (media: MediaItem): DraftItem => ({ type: "posted", id: media.id, media });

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
    isPublicNow: post.visibility === "public",
    items: post.media.map(asPosted),
    seenItemIds: post.media.map(({ id }) => id),
    caption: post.caption,
    place: { by: "member", place: post.place },
    visibility: post.visibility,
    changedAt: null,
    mayBeOnServer: false,
  };
  await space.collection(DRAFTS).put(draft);
  return draft;
}

export function queuedDraft(space: MemberSpace, id: string): Entry | undefined {
  return space.outbox.queued(sendDraft).find(({ subject }) => subject === id);
}

/**
 * Undoes what an earlier try may have put on the server: a new post, or an edit's new items. They
 * start afresh under new ids, since the server answers a known id with what it has.
 */
async function abandonEarlierTry(space: MemberSpace, id: string): Promise<void> {
  const drafts = space.collection(DRAFTS);
  const draft = await drafts.readStored(id);
  if (!draft?.mayBeOnServer) return;
  const { postId } = draft;
  const itemIds = draft.items.flatMap((item) => (item.type === "posted" ? [] : item.id));
  // The undoing is queued first: killed in between, the draft still knows of its try.
  if (!isEdit(draft)) await space.outbox.add(removePost, { postId });
  else if (itemIds.length > 0) await space.outbox.add(retractItems, { postId, itemIds });
  await drafts.update(id, ({ items, seenItemIds }) => ({
    postId: isEdit(draft) ? postId : newId(),
    items: items.map((item) => (item.type === "posted" ? item : { ...item, id: newId() })),
    seenItemIds: seenItemIds?.concat(itemIds),
    mayBeOnServer: false,
  }));
}

/** Turning private is an edit of its own, so that no upload, refusal or stale copy holds it up. */
async function hideFirst(space: MemberSpace, id: string): Promise<void> {
  const drafts = space.collection(DRAFTS);
  const draft = drafts.get(id);
  if (!draft || !turnsPrivate(draft)) return;
  await space.outbox.add(hidePost, { postId: draft.postId, editId: newId() });
  await drafts.update(id, onceHidden);
}

export async function submitDraft(space: MemberSpace, { id }: Draft): Promise<void> {
  if (queuedDraft(space, id)) return;
  await abandonEarlierTry(space, id);
  await hideFirst(space, id);
  const drafts = space.collection(DRAFTS);
  const draft = drafts.get(id);
  if (!draft) return;
  // A full disk may have kept it from being stored, and an entry without its draft counts as sent.
  await drafts.put(draft);
  await space.outbox.add(sendDraft, { draft, editId: newId() });
}

/** Takes a draft back from the outbox, so that it can be changed or discarded. */
export async function recallDraft(space: MemberSpace, id: string): Promise<void> {
  await space.outbox.withdrawSubject(sendDraft, id);
  await abandonEarlierTry(space, id);
}

/** Puts a stale edit on top of the post as it is now. Items added elsewhere join it, so none is lost. */
export async function rebaseOnLatest(space: MemberSpace, { id, postId }: Draft): Promise<void> {
  const latest = await space.api.call(getPost, { id: postId });
  await recallDraft(space, id);
  await changeDraft(space, id, ({ items, seenItemIds = [], visibility }) => ({
    baseVersion: latest.version,
    isPublicNow: latest.visibility === "public",
    visibility: latest.visibility === "private" ? "private" : visibility,
    items: [
      ...items.filter(
        (item) => item.type !== "posted" || latest.media.some((media) => media.id === item.id),
      ),
      ...latest.media.filter((media) => !seenItemIds.includes(media.id)).map(asPosted),
    ],
  }));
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
