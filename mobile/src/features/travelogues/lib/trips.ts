import { inCaptureOrder, type Shot } from "./candidates";
import { atHomeTest, DAY_MS, findHomes, type Fix } from "./homes";

const LONGEST_PAUSE_MS = 10 * DAY_MS;
/** Screenshots have no position either, and must not chain every trip to the next. */
const LONGEST_UNPLACED_MS = 30 * DAY_MS;
/** How far before or after a trip a photo with no position still belongs to it, given a home. */
const EDGE_MS = 2 * DAY_MS;

interface Moment<Photo> {
  photo: Photo;
  timeMs: number;
  position: Shot["position"];
  /** Unknown for a photo with no position. */
  away: boolean | undefined;
}

/** Decides for a run of photos with no position, from the placed photos before and after it. */
function placeRun(
  run: Moment<unknown>[],
  before: Moment<unknown> | undefined,
  after: Moment<unknown> | undefined,
  edgeMs: number,
): void {
  const isWithinTrip =
    !!before?.away && !!after?.away && after.timeMs - before.timeMs <= LONGEST_UNPLACED_MS;
  for (const moment of run) {
    const [since, until] = [
      moment.timeMs - (before?.timeMs ?? -Infinity),
      (after?.timeMs ?? Infinity) - moment.timeMs,
    ];
    const nearest = since <= until ? before : after;
    moment.away = isWithinTrip || (!!nearest?.away && Math.min(since, until) <= edgeMs);
  }
}

function splitWhere<Item>(
  items: Item[],
  isBreak: (previous: Item, item: Item) => boolean,
): Item[][] {
  const parts: Item[][] = [];
  items.forEach((item, index) => {
    const previous = items[index - 1];
    if (!previous || isBreak(previous, item)) parts.push([]);
    parts.at(-1)?.push(item);
  });
  return parts;
}

function placeTheUnplaced(spell: Moment<unknown>[], hasHome: boolean): void {
  if (!hasHome && spell.every(({ away }) => away === undefined)) {
    for (const moment of spell) moment.away = true;
    return;
  }
  const runs = splitWhere(spell, (a, b) => (a.away === undefined) !== (b.away === undefined));
  runs.forEach((run, index) => {
    if (run[0]?.away === undefined)
      placeRun(
        run,
        runs[index - 1]?.at(-1),
        runs[index + 1]?.[0],
        hasHome ? EDGE_MS : LONGEST_PAUSE_MS,
      );
  });
}

/** Groups photos into trips, latest first, each in capture order. A trip ends at home or after ten days with no photo. */
export function findTrips<Photo extends Shot>(photos: Photo[]): Photo[][] {
  // Copied once they are in order, so that the passes below read memory in order too.
  const timeline = inCaptureOrder(photos).map(({ photo, timeMs }): Moment<Photo> => {
    const position = photo.position && { lat: photo.position.lat, lng: photo.position.lng };
    return { photo, timeMs, position, away: undefined };
  });
  const fixes = timeline.filter((moment): moment is Moment<Photo> & Fix => !!moment.position);
  const homes = findHomes(fixes);
  const isAtHome = atHomeTest(homes);
  for (const fix of fixes) fix.away = !isAtHome(fix);

  const spells = splitWhere(timeline, (a, b) => b.timeMs - a.timeMs > LONGEST_PAUSE_MS);
  for (const spell of spells) placeTheUnplaced(spell, homes.length > 0);
  return spells
    .flatMap((spell) => splitWhere(spell, (a, b) => a.away !== b.away))
    .filter((trip) => trip.length > 1 && trip[0]?.away)
    .map((trip) => trip.map(({ photo }) => photo))
    .reverse();
}
