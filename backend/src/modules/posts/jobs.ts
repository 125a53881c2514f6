import { z } from "zod";
import { Refusal } from "@wayflag/contract/errors";
import type { Context } from "@/core/context";
import { inTransaction, type Queries } from "@/core/database";
import type { Job, JobRun } from "@/core/jobs";
import { releaseUploads, type ItemRow } from "@/modules/media/repository";
import { sweepUploads } from "@/modules/media/uploads";
import { adoptVideo, renderVideo, type RenderedVideo } from "@/modules/media/video/rendering";
import { awaitedVideos, failVideos, showIfReady, VIDEO_JOB } from "./media-changes";
import { lockPost, type PostRow } from "./repository";

/** Counted before the work, so that a video that kills its worker is given up on too. */
const MOST_ATTEMPTS = 3;

const aboutPost = z.object({ postId: z.string() });

type Outcome = RenderedVideo | Refusal;

async function lockWork(
  tx: Queries,
  postId: string,
): Promise<{ post: PostRow; videos: ItemRow[] } | undefined> {
  const post = await lockPost(tx, postId);
  if (!post || post.status === "failed") return undefined;
  return { post, videos: await awaitedVideos(tx, post) };
}

async function attemptVideo(context: Context, item: ItemRow, run: JobRun): Promise<Outcome> {
  if (run.attempt > MOST_ATTEMPTS)
    return new Refusal("internal", "The video couldn't be processed. Try again.");
  return renderVideo(context, item, run.signal).catch((error: unknown) => {
    if (error instanceof Refusal) return error;
    throw error;
  });
}

/** While ffmpeg ran, the post may have been edited or deleted, or finished by another worker. */
async function record(tx: Queries, postId: string, item: ItemRow, outcome: Outcome): Promise<void> {
  const work = await lockWork(tx, postId);
  if (!work?.videos.some(({ segmentKeys }) => segmentKeys[0] === item.segmentKeys[0])) {
    if (!(outcome instanceof Refusal)) await releaseUploads(tx, [outcome.storageKey]);
  } else if (outcome instanceof Refusal) {
    await failVideos(tx, work.post, outcome.message);
  } else {
    await adoptVideo(tx, item, outcome);
    await showIfReady(tx, work.post);
  }
}

export const renderVideosJob: Job = {
  name: VIDEO_JOB,
  async run(context, payload, run) {
    const { postId } = aboutPost.parse(payload);
    const nextVideo = async (): Promise<ItemRow | undefined> =>
      (await inTransaction(context.db, (tx) => lockWork(tx, postId)))?.videos[0];

    for (;;) {
      const item = await nextVideo();
      if (!item) return;
      const outcome = await attemptVideo(context, item, run);
      await inTransaction(context.db, (tx) => record(tx, postId, item, outcome));
      await sweepUploads(context);
    }
  },
};
