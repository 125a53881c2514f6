import { distanceKm, type Position } from "@wayflag/contract/geo";

export const DAY_MS = 86_400_000;

const AREA_RADIUS_KM = 40;
/** Photos closer together than this are one occasion. */
const OCCASION_MS = 5 * DAY_MS;
/** A year's holidays in one resort are further apart than this; photos at home aren't. */
const LONGEST_ABSENCE_MS = 120 * DAY_MS;

export interface Fix {
  timeMs: number;
  position: Position;
}

/** A stretch of time in which one area keeps coming up. */
export interface Home {
  centre: Position;
  fromMs: number;
  untilMs: number;
  occasions: number[];
  visits: number;
}

/** Gives each position the centre of its area: the first position that was seen there. */
function areaFinder(): (position: Position) => Position {
  const centres = new Map<number, Position[]>();
  const cellOf = (lat: number, lng: number): number =>
    Math.floor(lat) * 360 + ((Math.floor(lng) + 360) % 360);
  let last: Position | undefined;

  function search(position: Position): Position {
    const { lat, lng } = position;
    for (let around = 0; around < 9; around++) {
      const cell = centres.get(cellOf(lat + Math.floor(around / 3) - 1, lng + (around % 3) - 1));
      const centre = cell?.find((other) => distanceKm(other, position) <= AREA_RADIUS_KM);
      if (centre) return centre;
    }
    centres.set(cellOf(lat, lng), [...(centres.get(cellOf(lat, lng)) ?? []), position]);
    return position;
  }

  return (position) =>
    (last = last && distanceKm(last, position) <= AREA_RADIUS_KM ? last : search(position));
}

function stretchesOf(fixes: Fix[]): Home[] {
  const centreOf = areaFinder();
  const [all, latest] = [new Array<Home>(), new Map<Position, Home>()];
  let previous: Home | undefined;
  for (const { timeMs, position } of fixes) {
    const centre = centreOf(position);
    let stretch = latest.get(centre);
    if (!stretch || timeMs - stretch.untilMs > LONGEST_ABSENCE_MS) {
      stretch = { centre, fromMs: timeMs, untilMs: timeMs, occasions: [], visits: 0 };
      latest.set(centre, stretch);
      all.push(stretch);
    }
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

/** Where the member has lived, and when. `fixes` are in order of time. Holiday photos give none. */
export function findHomes(fixes: Fix[]): Home[] {
  const livedIn = stretchesOf(fixes).filter(looksLivedIn);
  // A town that is often visited is outweighed by the true home of the same months.
  const outweighs = (other: Home, home: Home): boolean =>
    other.occasions.filter((timeMs) => timeMs >= home.fromMs && timeMs <= home.untilMs).length >
    home.occasions.length;
  return livedIn.filter((home) => !livedIn.some((other) => outweighs(other, home)));
}

export function isAtHome(homes: Home[], { timeMs, position }: Fix): boolean {
  return homes.some(
    ({ centre, fromMs, untilMs }) =>
      distanceKm(centre, position) <= AREA_RADIUS_KM &&
      // Outside its own years it is still home, unless the member lived somewhere else then.
      ((timeMs >= fromMs && timeMs <= untilMs) ||
        !homes.some((other) => timeMs >= other.fromMs && timeMs <= other.untilMs)),
  );
}
