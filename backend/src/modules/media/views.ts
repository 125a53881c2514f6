import { formatCaptureTime } from "@wayflag/contract/capture-time";
import { nearestRatio, type MediaItem, type Rendition } from "@wayflag/contract/media";
import type { ShownItem } from "./repository";

/** `holderUrl` is the address of whatever serves the item; `pass` opens private files. */
export function itemView(item: ShownItem, holderUrl: string, pass?: string): MediaItem {
  const { id, type, thumbhash, width, height, durationMs, capture } = item;
  const [folder, query] = [`${holderUrl}/media/${id}/`, pass ? `?pass=${pass}` : ""];
  const urlOf = (name: Rendition): string => folder + name + query;
  return {
    id,
    type,
    url: urlOf(type === "photo" ? "full.jpg" : "video.mp4"),
    previewUrl: urlOf("preview.webp"),
    thumbnailUrl: urlOf("thumbnail.webp"),
    thumbhash,
    width,
    height,
    ratio: nearestRatio(item),
    durationMs,
    takenAt: capture ? formatCaptureTime(capture.takenAtMs, capture.utcOffsetMinutes) : undefined,
    lat: capture?.lat,
    lng: capture?.lng,
  };
}
