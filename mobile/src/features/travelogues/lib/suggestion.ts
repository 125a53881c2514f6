import { localDay } from "@wayflag/contract/capture-time";
import type { Shot } from "./candidates";

/** As many as a relative will scroll through. */
const SUGGESTED = 30;

/** Reorders so that any first few are spread over the whole: the middle, the quarters, and so on. */
function spreadOut<Item>(items: Item[]): Item[] {
  const parts = [items];
  const spread: Item[] = [];
  for (const part of parts) {
    const middle = part.length >> 1;
    spread.push(...part.slice(middle, middle + 1));
    if (part.length > 1) parts.push(part.slice(0, middle), part.slice(middle + 1));
  }
  return spread;
}

/** One from each group, then a second from each, and so on. */
function inTurns<Item>(
  items: Item[],
  groupOf: (item: Item) => string,
  within: (group: Item[]) => Item[],
): Item[] {
  const groups: Record<string, Item[]> = {};
  for (const item of items) (groups[groupOf(item)] ??= []).push(item);
  return spreadOut(Object.values(groups))
    .flatMap((group) => within(group).map((item, turn) => ({ item, turn })))
    .sort((a, b) => a.turn - b.turn)
    .map(({ item }) => item);
}

/** A choice from photos in capture order, spread over their days and, within a day, over its places. */
export function suggestPhotos<Photo extends Shot>(photos: Photo[]): Photo[] {
  const spotOf = ({ position }: Shot): string =>
    `${position?.lat.toFixed(2)} ${position?.lng.toFixed(2)}`;
  return inTurns(
    photos,
    ({ takenAt }) => localDay(takenAt),
    (day) => inTurns(day, spotOf, spreadOut),
  ).slice(0, SUGGESTED);
}
