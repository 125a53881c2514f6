import { Readable } from "node:stream";
import { sql } from "drizzle-orm";
import type { Context } from "@wayflag/backend/core/context";
import { receiveUpload } from "@wayflag/backend/modules/media/uploads";
import { writeComment } from "@wayflag/backend/modules/posts/comments/service";
import { setLiked } from "@wayflag/backend/modules/posts/likes/service";
import { publish } from "@wayflag/backend/modules/posts/publishing";
import type { Position } from "@wayflag/contract/geo";
import type { NewMediaItem } from "@wayflag/contract/media";
import type { Post, Visibility } from "@wayflag/contract/posts";
import { demoId, type Cast } from "./cast";

export const TRAVELLERS = 4;

export interface DemoPost {
  author: number;
  caption: string;
  visibility: Visibility;
  position: Position | null;
  photos: { takenAt: string; bytes: () => Promise<Buffer> }[];
}

const COMMENTS = [
  "That light!",
  "Adding this to my list.",
  "How early did you have to get up?",
  "We were there in spring. Still think about it.",
  "Is it reachable without a car?",
  "Worth every step, by the look of it.",
  "Where did you stay?",
];

async function seedPost(
  context: Context,
  cast: Cast,
  demo: DemoPost,
  number: number,
): Promise<Post> {
  const { caption, visibility, position } = demo;
  const author = cast(demo.author);
  const media = await Promise.all(
    demo.photos.map(async ({ takenAt, bytes }, index): Promise<NewMediaItem> => {
      const storageKey = await receiveUpload(
        context,
        author.viewer.memberId,
        Readable.from(await bytes()),
      );
      return {
        id: demoId("photo", number, index),
        type: "photo",
        takenAt,
        storageKey,
        ...position,
      };
    }),
  );
  const post = await publish(
    context,
    { id: demoId("post", number), caption, visibility, placeAt: position, media },
    author,
  );

  for (let step = 1; step < TRAVELLERS && visibility === "public"; step++) {
    const reader = cast((demo.author + step) % TRAVELLERS);
    const text = COMMENTS[(number * 5 + step * 4) % (COMMENTS.length * 3)];
    if ((number * step) % 5 < 3) await setLiked(context, post.id, reader.viewer, true);
    if (text)
      await writeComment(
        context,
        { id: demoId("comment", number, step), postId: post.id, text },
        reader,
      );
  }
  // No service can date a post back, and a feed that is all "now" looks wrong.
  await context.db.execute(
    sql`update posts set created_at = now() - ${1 + number ** 1.6} * interval '1 hour' where id = ${post.id}`,
  );
  return post;
}

/** `demos` are in the feed's order, newest first. */
export function seedPosts(context: Context, cast: Cast, demos: DemoPost[]): Promise<Post[]> {
  return Readable.from(demos.entries())
    .map(([number, demo]: [number, DemoPost]) => seedPost(context, cast, demo, number), {
      concurrency: 4,
    })
    .toArray();
}
