import type { Position } from "@wayflag/contract/geo";
import { AreaGrid, holds, type Area } from "./area-grid";

export const DAY_MS = 86_400_000;

/** Photos closer together than this are one occasion. */
const OCCASION_MS = 5 * DAY_MS;
/** A year's holidays in one resort are further apart than this; photos at home aren't. */
const LONGEST_ABSENCE_MS = 120 * DAY_MS;

export interface Fix {
  timeMs: number;
  position: Position;
}

/** A stretch of time in which one area keeps coming up. */
export interface Home extends Area {
  fromMs: number;
  untilMs: number;
  occasions: number[];
  visits: number;
}

/** Its centre is the first position that was seen there. */
interface VisitedArea extends Area {
  latest: Home | null;
}

function stretchesOf(fixes: Fix[]): Home[] {
  const visited = new AreaGrid<VisitedArea>();
  const all: Home[] = [];
  let area: VisitedArea | undefined;
  let previous: Home | undefined;
  for (const { timeMs, position } of fixes) {
    if (!area || !holds(area, position))
      area =
        visited.find(position) ??
        visited.add({ lat: position.lat, lng: position.lng, latest: null });
    if (!area.latest || timeMs - area.latest.untilMs > LONGEST_ABSENCE_MS) {
      area.latest = {
        lat: area.lat,
        lng: area.lng,
        fromMs: timeMs,
        untilMs: timeMs,
        occasions: [timeMs],
        visits: 0,
      };
      all.push(area.latest);
    }
    const stretch = area.latest;
    if (stretch !== previous || timeMs - stretch.untilMs >= OCCASION_MS) stretch.visits++;
    if (timeMs - (stretch.occasions.at(-1) ?? -Infinity) >= OCCASION_MS)
      stretch.occasions.push(timeMs);
    stretch.untilMs = timeMs;
    previous = stretch;
  }
  return all;
}

/** One long stay is a holiday. Home is where someone comes back to, or stays for a season. */
function looksLivedIn({ fromMs, untilMs, occasions, visits }: Home): boolean {
  const days = (untilMs - fromMs) / DAY_MS;
  return occasions.length >= 4 && days >= (visits > 1 ? 28 : 90);
}

const spans = (home: Home, timeMs: number): boolean =>
  timeMs >= home.fromMs && timeMs <= home.untilMs;

/** Where the member has lived, and when. `fixes` are in order of time. Holiday photos give none. */
export function findHomes(fixes: Fix[]): Home[] {
  const livedIn = stretchesOf(fixes).filter(looksLivedIn);
  // A town that is often visited is outweighed by the true home of the same months.
  const outweighs = (other: Home, home: Home): boolean =>
    other.occasions.filter((timeMs) => spans(home, timeMs)).length > home.occasions.length;
  return livedIn.filter((home) => !livedIn.some((other) => outweighs(other, home)));
}

export function atHomeTest(homes: Home[]): (fix: Fix) => boolean {
  const grid = new AreaGrid<Home>();
  for (const home of homes) grid.add(home);
  return ({ timeMs, position }) =>
    !!grid.find(
      position,
      // Outside its own years it is still home, unless the member lived somewhere else then.
      (home) => spans(home, timeMs) || !homes.some((other) => spans(other, timeMs)),
    );
}
