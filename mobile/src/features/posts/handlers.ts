import { addComment, deleteComment, type Comment } from "@wayflag/contract/comments";
import { deletePost, editPost, getPost, likePost, unlikePost } from "@wayflag/contract/posts";
import { hidePost, removePost, retractItems } from "@/features/drafts/errands";
import { isGone, isRefusal } from "@/lib/api/failures";
import { changeLists } from "@/lib/cache/pages";
import { handle, type Errand, type Handler } from "@/lib/outbox/errand";
import type { MemberSpace } from "@/lib/space/member-space";
import { showToast } from "@/lib/toast";
import { removeComment, sendComment, setLike } from "./errands";
import { changeCachedPost, commentsKey, dropCachedPost, reloadWhatShowsPosts } from "./lib/cache";

export function postHandlers({ api, cache }: MemberSpace): Handler[] {
  /** When the post has gone meanwhile, the entry is done with and the post leaves every list. */
  function handleOnPost<Payload extends { postId: string }>(
    errand: Errand<Payload>,
    send: (payload: Payload) => Promise<void>,
    goneMessage?: string,
  ): Handler {
    return handle(errand, (payload) =>
      send(payload).catch((error: unknown) => {
        if (!isGone(error)) throw error;
        dropCachedPost(cache, payload.postId);
        if (goneMessage) showToast(goneMessage);
      }),
    );
  }

  function replaceComment(
    { postId, id }: { postId: string; id: string },
    commentCount: number,
    atTop: Comment[],
  ): void {
    changeLists<Comment>(cache, commentsKey(postId), (comments, page) => [
      ...(page === 0 ? atTop : []),
      ...comments.filter((comment) => comment.id !== id),
    ]);
    changeCachedPost(cache, postId, { commentCount });
  }

  return [
    handleOnPost(setLike, async ({ postId, liked }) => {
      changeCachedPost(
        cache,
        postId,
        await api.call(liked ? likePost : unlikePost, { id: postId }),
      );
    }),
    handleOnPost(
      sendComment,
      async (payload) => {
        try {
          const { commentCount, ...comment } = await api.call(addComment, payload);
          replaceComment(payload, commentCount, [comment]);
        } catch (error) {
          // It arrived on an earlier try and has been removed since. Its post is still there.
          if (!isRefusal(error, "deleted")) throw error;
        }
      },
      "That post was deleted, so your comment wasn't sent.",
    ),
    handleOnPost(removeComment, async (payload) => {
      replaceComment(payload, (await api.call(deleteComment, payload)).commentCount, []);
    }),
    handleOnPost(hidePost, async ({ postId: id, editId }) => {
      changeCachedPost(cache, id, await api.call(editPost, { id, editId, visibility: "private" }));
      reloadWhatShowsPosts(cache);
    }),
    handleOnPost(retractItems, async ({ postId: id, itemIds }) => {
      const post = await api.call(getPost, { id });
      const media = post.media.flatMap((item) =>
        itemIds.includes(item.id) ? [] : { id: item.id },
      );
      const gotThere = post.status === "uploading" || media.length < post.media.length;
      if (gotThere && media.length > 0)
        changeCachedPost(cache, id, await api.call(editPost, { id, media }));
    }),
    handleOnPost(removePost, async ({ postId }) => {
      await api.call(deletePost, { id: postId });
      dropCachedPost(cache, postId);
      reloadWhatShowsPosts(cache);
    }),
  ];
}
