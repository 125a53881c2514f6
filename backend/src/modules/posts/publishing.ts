import type { z } from "zod";
import type { Post, publishPost } from "@wayflag/contract/posts";
import type { Caller, Context } from "@/core/context";
import { createOnce } from "@/core/repeatable-writes";
import { setHeldItems } from "@/modules/media/items";
import { settlePlace } from "@/modules/places/service";
import { readPost } from "./reading";
import { insertPost } from "./repository";

export function publish(
  context: Context,
  input: z.output<typeof publishPost.input>,
  caller: Caller,
): Promise<Post> {
  const { id, caption, visibility, media } = input;
  const ownerId = caller.viewer.memberId;
  return createOnce(context.db, {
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
        status: "published",
      });
      await setHeldItems(tx, { holderId: id, ownerId }, media);
    },
    read: () => readPost(context, id, caller),
  });
}
