import { z } from "zod";
import { byId, cursor, endpoint, noData, recordId, revision } from "./endpoint";
import { LIMITS } from "./limits";
import { mediaItem, newMediaItem, newOrKeptItem } from "./media";
import { byline } from "./members";
import { place, placeChoice } from "./places";
import { typedText } from "./text";

export const visibility = z.enum(["public", "private"]);
export type Visibility = z.infer<typeof visibility>;

/** The server's states. The fourth, draft, exists only on the device. */
const postStatus = z.enum(["uploading", "published", "failed"]);
export type PostStatus = z.infer<typeof postStatus>;

export const caption = typedText({ max: LIMITS.caption });

export const post = z.object({
  id: z.string(),
  status: postStatus,
  failureReason: z.string().nullable(),
  visibility,
  caption: z.string(),
  author: byline,
  place: place.nullable(),
  media: z.array(mediaItem),
  likeCount: z.number(),
  commentCount: z.number(),
  liked: z.boolean(),
  version: z.number(),
  createdAt: z.string(),
  editedAt: z.string().nullable(),
});
export type Post = z.infer<typeof post>;

function postItems<Item extends z.ZodType>(item: Item): z.ZodArray<Item> {
  return z
    .array(item)
    .min(1, "Add a photo or a video.")
    .max(LIMITS.postItems, `A post takes at most ${LIMITS.postItems} photos and videos.`);
}

export const publishPost = endpoint({
  method: "POST",
  path: "/posts",
  summary: "Publish a post",
  input: placeChoice.extend({
    id: recordId,
    caption,
    visibility,
    media: postItems(newMediaItem),
  }),
  data: post,
});

export const getPost = endpoint({
  method: "GET",
  path: "/posts/:id",
  summary: "One post",
  input: byId,
  data: post,
});

export const getFeed = endpoint({
  method: "GET",
  path: "/feed",
  summary: "Public posts, newest first",
  input: z.object({ cursor }),
  data: z.array(post),
});

export const getMemberPosts = endpoint({
  method: "GET",
  path: "/users/:id/posts",
  summary: "A member's posts, newest first",
  input: byId.extend({ cursor }),
  data: z.array(post),
});

export const editPost = endpoint({
  method: "PATCH",
  path: "/posts/:id",
  summary: "Change a post. `media` is the whole new list; `placeId: null` removes the place",
  input: byId.extend({
    ...revision.shape,
    ...placeChoice.shape,
    caption: caption.optional(),
    visibility: visibility.optional(),
    media: postItems(newOrKeptItem).optional(),
  }),
  data: post,
});

export const deletePost = endpoint({
  method: "DELETE",
  path: "/posts/:id",
  summary: "Delete a post and its files",
  input: byId,
  data: noData,
});

export const likePost = endpoint({
  method: "PUT",
  path: "/posts/:id/like",
  summary: "Like a post",
  input: byId,
  data: post.pick({ liked: true, likeCount: true }),
});

export const unlikePost = endpoint({ ...likePost, method: "DELETE", summary: "Take a like back" });
