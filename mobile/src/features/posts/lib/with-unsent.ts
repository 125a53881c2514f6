import type { Post } from "@wayflag/contract/posts";
import { postLane, removePost, sendDraft } from "@/features/drafts/errands";
import { isEdit, type Draft } from "@/features/drafts/lib/draft";
import { entriesOf, type Entry } from "@/lib/outbox/errand";
import { removeComment, sendComment, setLike } from "../errands";

/** Visibility waits for the server: no post may look private while others can still see it. */
function edited(post: Post, { caption, place, items }: Draft, editedAtMs: number): Post {
  const kept = items.flatMap((item) => post.media.filter(({ id }) => id === item.id));
  return {
    ...post,
    caption,
    place: place.by === "member" ? place.place : post.place,
    media: kept.length > 0 ? kept : post.media,
    editedAt: new Date(editedAtMs).toISOString(),
  };
}

/**
 * The post as it will be once the outbox has emptied, or null if it will be gone. The cache holds
 * only what the server said, so there is nothing to roll back and a restart changes nothing.
 */
export function withUnsent(post: Post, outbox: Entry[]): Post | null {
  const lane = postLane({ postId: post.id });
  const unsent = outbox.filter((entry) => entry.lane === lane && !entry.failed);
  if (unsent.length === 0) return post;
  if (entriesOf(removePost, unsent).length > 0) return null;

  const edit = entriesOf(sendDraft, unsent).find(({ payload }) => isEdit(payload.draft));
  const liked = entriesOf(setLike, unsent).at(-1)?.payload.liked ?? post.liked;
  const newComments =
    entriesOf(sendComment, unsent).length - entriesOf(removeComment, unsent).length;
  return {
    ...(edit ? edited(post, edit.payload.draft, edit.queuedAt) : post),
    liked,
    likeCount: post.likeCount + Number(liked) - Number(post.liked),
    commentCount: Math.max(0, post.commentCount + newComments),
  };
}
