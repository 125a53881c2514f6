import { z } from "zod";
import { errand } from "@/lib/outbox/errand";
import { draft } from "./lib/draft";

export const aboutPost = z.object({ postId: z.string() });

export function postLane({ postId }: { postId: string }): string {
  return `post ${postId}`;
}

/** Publishes a new post or saves an edit, from the draft as it was when the member sent it. */
export const sendDraft = errand({
  kind: "send-draft",
  payload: z.object({ draft, editId: z.string() }),
  lane: (payload) => postLane(payload.draft),
  subject: (payload) => payload.draft.id,
});

/** Turns a post private, on whatever version it has. */
export const hidePost = errand({
  kind: "hide-post",
  payload: aboutPost.extend({ editId: z.string() }),
  lane: postLane,
});

/** Takes an edit's new items out of its post again, if they got there. */
export const retractItems = errand({
  kind: "retract-items",
  payload: aboutPost.extend({ itemIds: z.array(z.string()) }),
  lane: postLane,
});

export const removePost = errand({ kind: "remove-post", payload: aboutPost, lane: postLane });
