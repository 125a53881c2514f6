import type { TravelogueSummary } from "@wayflag/contract/travelogues";
import { counted } from "@/lib/wording";
import { dayRange } from "./days";

/** "11 Jun – 10 Jul 2015 · 6 places", and whatever `more` adds. */
export function factsOf(
  { startDate, endDate, placeCount }: TravelogueSummary,
  more?: string | false,
): string {
  return [
    startDate && endDate && dayRange(startDate, endDate),
    placeCount > 0 && counted(placeCount, "place"),
    more,
  ]
    .filter(Boolean)
    .join(" · ");
}
