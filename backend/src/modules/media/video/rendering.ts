import { open, rm } from "node:fs/promises";
import { join } from "node:path";
import { Refusal } from "@wayflag/contract/errors";
import type { Rendition } from "@wayflag/contract/media";
import type { Context, Picture } from "@/core/context";
import type { Queries } from "@/core/database";
import { markClaimed, releaseUploads, updateItem, type ItemRow } from "../repository";
import { keepUpload, RECEIVED_FILE } from "../uploads";
import { encodeVideo, extractPoster } from "./encode";
import { planVideo } from "./plan";
import { probeClip, type Clip } from "./probe";
import { VideoTools } from "./tools";

export interface RenderedVideo extends Picture {
  storageKey: string;
  durationMs: number;
}

async function render(context: Context, tools: VideoTools, item: ItemRow): Promise<RenderedVideo> {
  const { storage } = context;
  const clips: Clip[] = [];
  for (const key of item.segmentKeys)
    clips.push(await probeClip(tools, storage.pathOf(key, RECEIVED_FILE)));
  const plan = planVideo(clips, {
    startMs: item.trimStartMs ?? 0,
    endMs: item.trimEndMs ?? Infinity,
  });

  return storage.inWorkshop(async (folder) => {
    const served = (name: Rendition): string => join(folder, name);
    const poster = await storage.inWorkshop(async (scratch) => {
      const still = join(scratch, "poster.png");
      await encodeVideo(tools, plan, scratch, served("video.mp4"));
      await extractPoster(tools, served("video.mp4"), still);
      return context.renderPhoto(still, folder);
    });
    await rm(served("full.jpg"));
    // Once the post is published, this is the only copy, so it must outlast a power cut.
    const video = await open(served("video.mp4"), "r+");
    await video.sync().finally(() => video.close());
    const { ownerId } = item;
    const storageKey = await keepUpload(context, folder, { ownerId, type: "video", ...poster });
    return { ...poster, storageKey, durationMs: plan.durationMs };
  });
}

/**
 * Joins and cuts an item's segments into one file with its poster, stored as an unclaimed upload.
 * A `Refusal` says why these segments will never make one.
 */
export async function renderVideo(
  context: Context,
  item: ItemRow,
  signal: AbortSignal,
): Promise<RenderedVideo> {
  const deadline = AbortSignal.timeout(context.settings.VIDEO_TIMEOUT_SECONDS * 1000);
  const tools = new VideoTools(context.settings, AbortSignal.any([signal, deadline]));
  try {
    return await render(context, tools, item);
  } catch (error) {
    if (!deadline.aborted) throw error;
    throw new Refusal("too_large", "The video took too long to process. Try a shorter cut.");
  }
}

/** Puts the rendered file in the place of the item's segments, which go to the sweep. */
export async function adoptVideo(tx: Queries, item: ItemRow, video: RenderedVideo): Promise<void> {
  await markClaimed(tx, item.ownerId, [video.storageKey]);
  await updateItem(tx, item.id, { ...video, segmentKeys: [] });
  await releaseUploads(tx, item.segmentKeys);
}
