import { addComment, deleteComment, type Comment } from "@wayflag/contract/comments";
import { deletePost, likePost, unlikePost } from "@wayflag/contract/posts";
import { removePost } from "@/features/drafts/errands";
import { isGone } from "@/lib/api/failures";
import { changeLists } from "@/lib/cache/pages";
import { handle, type Errand, type Handler } from "@/lib/outbox/errand";
import type { MemberSpace } from "@/lib/space/member-space";
import { showToast } from "@/lib/toast";
import { removeComment, sendComment, setLike } from "./errands";
import { changeCachedPost, commentsKey, dropCachedPost } from "./lib/cache";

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
        const { commentCount, ...comment } = await api.call(addComment, payload);
        replaceComment(payload, commentCount, [comment]);
      },
      "That post was deleted, so your comment wasn't sent.",
    ),
    handleOnPost(removeComment, async (payload) => {
      replaceComment(payload, (await api.call(deleteComment, payload)).commentCount, []);
    }),
    handleOnPost(removePost, async ({ postId }) => {
      await api.call(deletePost, { id: postId });
      dropCachedPost(cache, postId);
    }),
  ];
}
