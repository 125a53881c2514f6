import { distanceKm } from "@wayflag/contract/geo";
import type { Place } from "@wayflag/contract/places";
import type { DraftItem } from "@/features/drafts/lib/draft";

/** Unnamed places are a kilometre wide, and one walk crosses several. */
const ONE_WALK_KM = 10;

interface PlaceGroup {
  /** The place of the first item that has one, which is what its post would get. */
  place: Place;
  items: DraftItem[];
}

function belongTogether(a: Place, b: Place): boolean {
  if (a.kind === "unnamed" && b.kind === "unnamed") return distanceKm(a, b) <= ONE_WALK_KM;
  return (a.town ?? a).id === (b.town ?? b).id;
}

/** Groups items by town. One without a place goes with the item before it, or else with the first. */
export function groupByTown(items: DraftItem[], places: (Place | undefined)[]): PlaceGroup[] {
  const groups: PlaceGroup[] = [];
  let last = places.find(Boolean);
  for (const [index, item] of items.entries()) {
    const place = places[index] ?? last;
    if (!place) return [];
    const group = groups.find((known) => belongTogether(known.place, place));
    if (group) group.items.push(item);
    else groups.push({ place, items: [item] });
    last = place;
  }
  return groups;
}
