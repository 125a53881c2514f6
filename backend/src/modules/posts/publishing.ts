import type { z } from "zod";
import type { Post, publishPost } from "@wayflag/contract/posts";
import type { Caller, Context } from "@/core/context";
import { inTransaction } from "@/core/database";
import { createOnce } from "@/core/repeatable-writes";
import { setHeldItems } from "@/modules/media/items";
import { settlePlace } from "@/modules/places/service";
import { queueVideos, restartPost } from "./media-changes";
import { readPost } from "./reading";
import { insertPost, lockPost } from "./repository";

export async function publish(
  context: Context,
  input: z.output<typeof publishPost.input>,
  caller: Caller,
): Promise<Post> {
  const { id, caption, visibility, media } = input;
  const ownerId = caller.viewer.memberId;
  const hasVideo = media.some(({ type }) => type === "video");
  const post = await createOnce(context.db, {
    id,
    kind: "post",
    ownerId,
    async create(tx) {
      const placeId = await settlePlace(tx, input);
      await insertPost(tx, {
        id,
        authorId: ownerId,
        caption,
        visibility,
        placeId,
        status: hasVideo ? "uploading" : "published",
      });
      await setHeldItems(tx, { holderId: id, ownerId }, media);
      if (hasVideo) await queueVideos(tx, id);
    },
    read: () => readPost(context, id, caller),
  });
  if (post.status !== "failed") return post;

  await inTransaction(context.db, async (tx) => {
    const row = await lockPost(tx, id);
    if (row?.status === "failed") await restartPost(tx, row);
  });
  return (await readPost(context, id, caller)) ?? post;
}
