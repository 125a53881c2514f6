import { LIMITS } from "@wayflag/contract/limits";
import { totalMs } from "@wayflag/contract/video";
import type { DeviceVideo, DraftItem, Segment } from "@/features/drafts/lib/draft";
import { longestTrim } from "@/features/drafts/lib/trim";

export const LIMIT_REACHED = `${LIMITS.videoMs / 1000} s limit reached`;

/** The one video of a draft that the camera adds its segments to. */
function recordedVideo(items: DraftItem[]): DeviceVideo | undefined {
  return items.filter((item) => item.type === "video").find(({ recorded }) => recorded);
}

export function recordedSegments(items: DraftItem[]): Segment[] {
  return recordedVideo(items)?.segments ?? [];
}

/** How long the next segment may be. It is 0 once too little is left for one. */
export function roomMs(segments: Segment[]): number {
  const leftMs = LIMITS.videoMs - totalMs(segments);
  return leftMs < LIMITS.segmentMinMs ? 0 : leftMs;
}

function withSegments(video: DeviceVideo, segments: Segment[]): DeviceVideo[] {
  return segments.length > 0 ? [{ ...video, segments, trim: longestTrim(segments) }] : [];
}

/** `take` is a new recording. It begins the video, or else lengthens it and can give it a position. */
export function withTake(items: DraftItem[], take: DeviceVideo): DraftItem[] {
  const video = recordedVideo(items);
  if (!video) return [...items, take];
  const { position, awaitsFixUntil } = video.position ? video : take;
  const longer = withSegments({ ...video, position, awaitsFixUntil }, [
    ...video.segments,
    ...take.segments,
  ]);
  return items.flatMap((item) => (item === video ? longer : item));
}

export function withoutLastSegment(items: DraftItem[]): DraftItem[] {
  const video = recordedVideo(items);
  return items.flatMap((item) =>
    item === video ? withSegments(video, video.segments.slice(0, -1)) : item,
  );
}
