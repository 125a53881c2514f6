import { z } from "zod";
import { aboutPost, postLane } from "@/features/drafts/errands";
import { errand } from "@/lib/outbox/errand";

export const setLike = errand({
  kind: "set-like",
  payload: aboutPost.extend({ liked: z.boolean() }),
  lane: postLane,
  subject: ({ postId }) => postId,
});

export const sendComment = errand({
  kind: "send-comment",
  payload: aboutPost.extend({ id: z.string(), text: z.string() }),
  lane: postLane,
});

export const removeComment = errand({
  kind: "remove-comment",
  payload: aboutPost.extend({ id: z.string() }),
  lane: postLane,
});
