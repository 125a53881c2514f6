import { Refusal } from "@wayflag/contract/errors";
import type { NewOrKeptItem } from "@wayflag/contract/media";
import { editPost, getPost, publishPost, type Post } from "@wayflag/contract/posts";
import { sendDraft } from "@/features/drafts/errands";
import {
  DRAFTS,
  fixAwaitedUntil,
  isEdit,
  placeChoiceOf,
  type Draft,
} from "@/features/drafts/lib/draft";
import { forgetDraft, queuedDraft } from "@/features/drafts/usecases/drafting";
import { sendWithItems, type ExportPhoto } from "@/features/drafts/usecases/upload-items";
import { changeCachedPost, reloadWhatShowsPosts } from "@/features/posts/lib/cache";
import { isRefusal } from "@/lib/api/failures";
import { newId } from "@/lib/ids";
import { handle, stopIfAborted, type Attempt, type Handler } from "@/lib/outbox/errand";
import type { MemberSpace } from "@/lib/space/member-space";
import { showToast } from "@/lib/toast";

const LOOK_AGAIN_MS = 1000;

async function pause({ clock }: MemberSpace, { signal }: Attempt): Promise<void> {
  await new Promise<void>((resume) => clock.after(LOOK_AGAIN_MS, resume));
  stopIfAborted(signal);
}

/** A shot that was published before its fix came waits for it. The fix lands in the stored draft. */
async function withLateFix(space: MemberSpace, sent: Draft, attempt: Attempt): Promise<Draft> {
  if (fixAwaitedUntil(sent) === 0) return sent;
  for (;;) {
    const { items } = (await space.collection(DRAFTS).readStored(sent.id)) ?? sent;
    const draft = { ...sent, items };
    if (fixAwaitedUntil(draft) <= space.clock.now()) return draft;
    attempt.report({ stage: "locating" });
    await pause(space, attempt);
  }
}

async function writePost(
  space: MemberSpace,
  draft: Draft,
  editId: string,
  media: NewOrKeptItem[],
  { signal }: Attempt,
): Promise<Post> {
  const { postId: id, baseVersion, caption, visibility } = draft;
  const content = { id, caption, visibility, ...placeChoiceOf(draft) };
  const mark = (mayBeOnServer: boolean): Promise<void> =>
    space.collection(DRAFTS).update(draft.id, () => ({ mayBeOnServer }));
  await mark(true);
  // Another tab may have taken the draft back before it could see the mark.
  stopIfAborted(signal);
  if (baseVersion === null)
    return space.api.call(publishPost, {
      ...content,
      media: media.filter((item) => "type" in item),
    });
  try {
    return await space.api.call(editPost, { ...content, media, editId, baseVersion });
  } catch (error) {
    if (isRefusal(error, "stale_copy")) await mark(false);
    throw error;
  }
}

async function untilProcessed(space: MemberSpace, written: Post, attempt: Attempt): Promise<Post> {
  let post = written;
  while (post.status === "uploading") {
    attempt.report({ stage: "processing" });
    await pause(space, attempt);
    post = await space.api.call(getPost, { id: post.id });
  }
  return post;
}

/** The server took all of this edit but its items, so another try is a new edit on top of it. */
async function rebaseEdit(space: MemberSpace, draft: Draft, baseVersion: number): Promise<void> {
  await space.collection(DRAFTS).update(draft.id, () => ({ baseVersion }));
  const entry = queuedDraft(space, draft.id);
  const payload = { draft: { ...draft, baseVersion }, editId: newId() };
  if (entry) await space.outbox.entries.update(entry.id, () => ({ payload }));
}

export function composeHandlers(space: MemberSpace, exportPhoto: ExportPhoto): Handler[] {
  async function send(draft: Draft, editId: string, attempt: Attempt): Promise<void> {
    const shipment = { ...attempt, space, exportPhoto, items: draft.items };
    const written = await sendWithItems(shipment, (media) =>
      writePost(space, draft, editId, media, attempt),
    );
    const post = await untilProcessed(space, written, attempt);
    stopIfAborted(attempt.signal);
    changeCachedPost(space.cache, post.id, post);
    reloadWhatShowsPosts(space.cache);
    if (post.status === "published" && post.visibility === "private" && !isEdit(draft))
      showToast("Your private post is under Me.");

    if (!post.failureReason || (post.status === "published" && !isEdit(draft))) return;
    if (draft.baseVersion !== null) await rebaseEdit(space, draft, draft.baseVersion + 1);
    throw new Refusal("damaged_file", post.failureReason);
  }

  const drafts = space.collection(DRAFTS);
  return [
    handle(sendDraft, async ({ draft, editId }, attempt) => {
      await drafts.loaded;
      // Without its draft, the entry was sent before and the app was killed while tidying up.
      if (await drafts.readStored(draft.id))
        await send(await withLateFix(space, draft, attempt), editId, attempt);
      await forgetDraft(space, draft);
    }),
  ];
}
