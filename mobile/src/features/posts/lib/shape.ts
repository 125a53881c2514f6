import type { Size } from "@wayflag/contract/media";
import type { Post } from "@wayflag/contract/posts";

const [TALLEST, WIDEST] = [4 / 5, 1.9];

/** The width-to-height ratio of an item's frame: its own, within what a screen shows well. */
export function frameShape({ width, height }: Size): number {
  return Math.min(WIDEST, Math.max(TALLEST, width / height));
}

/** What a screen reader says for a post's picture. */
export function describePost({ author, place, media }: Post): string {
  return `${media[0]?.type === "video" ? "Video" : "Photo"} by ${author.displayName}${place ? ` at ${place.name}` : ""}`;
}
