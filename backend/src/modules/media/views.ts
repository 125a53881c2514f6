import { formatCaptureTime } from "@wayflag/contract/capture-time";
import { nearestRatio, type MediaItem, type Rendition } from "@wayflag/contract/media";
import type { ShownItem } from "./repository";

/** `holderUrl` is the address of whatever serves the item; `pass` opens private files. */
export function itemView(
  { capture, ...item }: ShownItem,
  holderUrl: string,
  pass?: string,
): MediaItem {
  const urlOf = (name: Rendition): string =>
    `${holderUrl}/media/${item.id}/${name}${pass ? `?pass=${pass}` : ""}`;
  return {
    ...item,
    url: urlOf(item.type === "photo" ? "full.jpg" : "video.mp4"),
    previewUrl: urlOf("preview.webp"),
    thumbnailUrl: urlOf("thumbnail.webp"),
    ratio: nearestRatio(item),
    ...(capture && {
      takenAt: formatCaptureTime(capture.takenAtMs, capture.utcOffsetMinutes),
      lat: capture.lat,
      lng: capture.lng,
    }),
  };
}
