import { editPost, publishPost, type Post } from "@wayflag/contract/posts";
import type { NewOrKeptItem } from "@wayflag/contract/media";
import { sendDraft } from "@/features/drafts/errands";
import { DRAFTS, placeChoiceOf, type Draft } from "@/features/drafts/lib/draft";
import { forgetDraft } from "@/features/drafts/usecases/drafting";
import { sendWithItems, type ExportPhoto } from "@/features/drafts/usecases/upload-items";
import { changeCachedPost, reloadWhatShowsPosts } from "@/features/posts/lib/cache";
import { handle, stopIfAborted, type Handler } from "@/lib/outbox/errand";
import type { MemberSpace } from "@/lib/space/member-space";

async function writePost(
  space: MemberSpace,
  draft: Draft,
  editId: string,
  media: NewOrKeptItem[],
): Promise<Post> {
  const { postId: id, baseVersion, caption, visibility } = draft;
  const content = { id, caption, visibility, ...placeChoiceOf(draft) };
  if (baseVersion !== null)
    return space.api.call(editPost, { ...content, media, editId, baseVersion });

  await space.collection(DRAFTS).update(draft.id, () => ({ mayBeOnServer: true }));
  return space.api.call(publishPost, { ...content, media: media.filter((item) => "type" in item) });
}

export function composeHandlers(space: MemberSpace, exportPhoto: ExportPhoto): Handler[] {
  const drafts = space.collection(DRAFTS);
  return [
    handle(sendDraft, async ({ draft, editId }, attempt) => {
      await drafts.loaded;
      // Without its draft, the entry was sent before and the app was killed while tidying up.
      if (await drafts.readStored(draft.id)) {
        const shipment = { ...attempt, space, exportPhoto, items: draft.items };
        const post = await sendWithItems(shipment, (media) =>
          writePost(space, draft, editId, media),
        );
        stopIfAborted(attempt.signal);
        changeCachedPost(space.cache, post.id, post);
        reloadWhatShowsPosts(space.cache);
      }
      await forgetDraft(space, draft);
    }),
  ];
}
