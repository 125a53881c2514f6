import { z } from "zod";
import { addComment, deleteComment, getComments } from "@wayflag/contract/comments";
import { byId, recordId } from "@wayflag/contract/endpoint";
import { notFound } from "@wayflag/contract/errors";
import { rendition } from "@wayflag/contract/media";
import {
  deletePost,
  editPost,
  getFeed,
  getMemberPosts,
  getPost,
  likePost,
  publishPost,
  unlikePost,
} from "@wayflag/contract/posts";
import type { Context } from "@/core/context";
import type { Api } from "@/http/api";
import { readComments, removeOwnComment, writeComment } from "./comments/service";
import { changePost, removeOwnPost } from "./editing";
import { setLiked } from "./likes/service";
import { publish } from "./publishing";
import { locatePostFile, readFeed, readMemberPosts, readPost } from "./reading";

export function postRoutes(api: Api, context: Context): void {
  api.serveOpen(getFeed, async ({ cursor }, { origin, identify }) =>
    readFeed(context, cursor, { origin, viewer: await identify() }),
  );
  api.serve(getMemberPosts, (input, caller) => readMemberPosts(context, input, caller));
  api.serve(publishPost, (input, caller) => publish(context, input, caller));
  api.serve(getPost, async ({ id }, caller) => {
    const post = await readPost(context, id, caller);
    if (!post) throw notFound("post");
    return post;
  });
  api.serve(editPost, (input, caller) => changePost(context, input, caller));
  api.serve(deletePost, ({ id }, { viewer }) => removeOwnPost(context, id, viewer));

  api.serve(likePost, ({ id }, { viewer }) => setLiked(context, id, viewer, true));
  api.serve(unlikePost, ({ id }, { viewer }) => setLiked(context, id, viewer, false));

  api.serve(getComments, (input, caller) => readComments(context, input, caller));
  api.serve(addComment, (input, caller) => writeComment(context, input, caller));
  api.serve(deleteComment, (input, { viewer }) => removeOwnComment(context, input, viewer));

  api.serveFile(
    {
      path: "/posts/:id/media/:mediaId/:name",
      summary: "One copy of a post's photo or video",
      input: byId.extend({ mediaId: recordId, name: rendition, pass: z.string().optional() }),
    },
    (input) => locatePostFile(context, input),
  );
}
