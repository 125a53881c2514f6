import { z } from "zod";
import { cursor, endpoint, recordId } from "./endpoint";
import { LIMITS } from "./limits";
import { byline } from "./members";
import { typedText } from "./text";

const comment = z.object({
  id: z.string(),
  postId: z.string(),
  author: byline,
  text: z.string(),
  createdAt: z.string(),
});
export type Comment = z.infer<typeof comment>;

const onPost = z.object({ postId: recordId });
const postTotal = z.object({ commentCount: z.number() });

export const getComments = endpoint({
  method: "GET",
  path: "/posts/:postId/comments",
  summary: "A post's comments, newest first",
  input: onPost.extend({ cursor }),
  data: z.array(comment),
});

export const addComment = endpoint({
  method: "POST",
  path: "/posts/:postId/comments",
  summary: "Comment on a post",
  input: onPost.extend({
    id: recordId,
    text: typedText({ max: LIMITS.comment, required: "Write a comment first." }),
  }),
  data: comment.extend(postTotal.shape),
});

export const deleteComment = endpoint({
  method: "DELETE",
  path: "/posts/:postId/comments/:id",
  summary: "Delete your comment, or one on your post",
  input: onPost.extend({ id: recordId }),
  data: postTotal,
});
