import { z } from "zod";
import { captureTime } from "./capture-time";
import { byId, endpoint, noInput, recordId } from "./endpoint";
import { latitude, longitude } from "./geo";
import { LIMITS } from "./limits";

export const ratio = z.enum(["1:1", "3:2", "4:3", "16:9"]);
export type Ratio = z.infer<typeof ratio>;

/** Long side over short side. */
export const RATIO_VALUES: Record<Ratio, number> = {
  "1:1": 1,
  "3:2": 3 / 2,
  "4:3": 4 / 3,
  "16:9": 16 / 9,
};

export interface Size {
  width: number;
  height: number;
}

const RATIOS = ratio.options;

export function nearestRatio({ width, height }: Size): Ratio {
  const shape = Math.max(width, height) / Math.min(width, height);
  const gap = (name: Ratio): number => Math.abs(RATIO_VALUES[name] - shape);
  return RATIOS.reduce((best, name) => (gap(name) < gap(best) ? name : best));
}

/** The same shape with no side over `longestSide`. It is never enlarged. */
export function fitWithin({ width, height }: Size, longestSide: number): Size {
  const scale = Math.min(1, longestSide / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

export const storageKey = z.string().regex(/^[0-9a-f]{32}$/, "This isn't an upload's key.");

const captured = z.object({
  id: recordId,
  takenAt: captureTime,
  lat: latitude.nullish(),
  lng: longitude.nullish(),
});

export const newPhoto = captured.extend({
  type: z.literal("photo"),
  storageKey,
  filterId: z
    .string()
    .regex(/^[\w-]{1,30}$/)
    .nullish(),
});

const trimPoint = z.int().min(0).max(86_400_000).nullish();

const newVideo = captured
  .extend({
    type: z.literal("video"),
    segmentKeys: z
      .array(storageKey)
      .min(1)
      .max(LIMITS.videoSegments, `A video takes at most ${LIMITS.videoSegments} segments.`),
    trimStartMs: trimPoint,
    trimEndMs: trimPoint,
  })
  .refine(
    ({ trimStartMs, trimEndMs }) => (trimStartMs ?? 0) < (trimEndMs ?? Infinity),
    "A trim must end after it starts.",
  );

export const newMediaItem = z.discriminatedUnion("type", [newPhoto, newVideo]);
export type NewMediaItem = z.infer<typeof newMediaItem>;

/** In an edit, an item that stays needs only its id. */
export const newOrKeptItem = z.union([newMediaItem, byId]);
export type NewOrKeptItem = z.infer<typeof newOrKeptItem>;

/** The served copies of an item. A video's preview and thumbnail show its poster. */
export const rendition = z.enum(["full.jpg", "video.mp4", "preview.webp", "thumbnail.webp"]);
export type Rendition = z.infer<typeof rendition>;

export const mediaItem = z.object({
  id: z.string(),
  type: z.enum(["photo", "video"]),
  url: z.string(),
  /** 1080 px, for the feed. */
  previewUrl: z.string(),
  /** 360 px, for grids. */
  thumbnailUrl: z.string(),
  thumbhash: z.string().nullable(),
  width: z.number(),
  height: z.number(),
  ratio,
  /** Null for a photo, and for a video until the server has made it. */
  durationMs: z.number().nullable(),
  /** When and where it was taken. Only its owner gets these three. */
  takenAt: z.string().optional(),
  lat: z.number().nullish(),
  lng: z.number().nullish(),
});
export type MediaItem = z.infer<typeof mediaItem>;

export const uploadMedia = endpoint({
  method: "POST",
  path: "/media/upload",
  summary: "Upload one photo or video segment as the multipart field `file`",
  input: noInput,
  data: z.object({ storageKey: z.string() }),
});

export const getOwnItem = endpoint({
  method: "GET",
  path: "/me/media/:id",
  summary: "One of your own photos or videos, with newly signed URLs",
  input: byId,
  data: mediaItem,
});

export const getMediaSupport = endpoint({
  method: "GET",
  path: "/media/support",
  summary: "Whether this server takes videos, which need ffmpeg",
  input: noInput,
  data: z.object({ video: z.boolean() }),
});
