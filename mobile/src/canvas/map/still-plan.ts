import { EARTH_RADIUS_KM, type Position } from "@wayflag/contract/geo";
import { project, type Point } from "@wayflag/contract/map/tiles";
import type { Size } from "@wayflag/contract/media";
import { formatCount } from "@/lib/wording";
import { boxAround, type Box } from "./boxes";
import { framing, nearestCopy, onScreen, worldSize, type Camera } from "./camera";

const MARGINS = { top: 32, right: 40, bottom: 34, left: 40 };
const ONE_PLACE_ZOOM = 6.5;
const WALK_ZOOM = 16;
/** Closer than this, the rough coast would put a harbour walk in the sea, so none is drawn. */
const CLOSE_UP_ZOOM = 10.5;
const LONGEST_SCALE_BAR = 84;
const BADGE_HEIGHT = 22;

/** The numbers of the stops that fall on one spot: "3", "1–4" or "1, 7". */
export interface Badge extends Point {
  stops: number[];
  text: string;
}

export interface ScaleBar {
  length: number;
  text: string;
}

/** Where everything on a still map goes, in points from its corner. */
export interface StillPlan {
  stops: Position[];
  size: Size;
  camera: Camera;
  isCloseUp: boolean;
  /** One for each stop. Those that share a badge lie under it. */
  points: Point[];
  /** Empty where the stops are flags. */
  badges: Badge[];
  scale: ScaleBar;
}

export function badgeBox(badge: Badge): Box {
  return boxAround(badge, Math.max(BADGE_HEIGHT, badge.text.length * 6.5 + 11), BADGE_HEIGHT);
}

export function scaleBox({ size, scale }: StillPlan): Box {
  return { x: 12, y: size.height - 27, width: Math.max(scale.length, 52), height: 18 };
}

function inRanges(numbers: number[]): string {
  const firsts = numbers.filter((number, index) => numbers[index - 1] !== number - 1);
  const lasts = numbers.filter((number, index) => numbers[index + 1] !== number + 1);
  const ranges = firsts.map((first, index) =>
    first === lasts[index] ? `${first}` : `${first}–${lasts[index]}`,
  );
  return ranges.length > 2 ? `${ranges[0]}…` : ranges.join(", ");
}

/** Badges have round ends, and their white rims may overlap. */
function touch(one: Badge, other: Badge): boolean {
  const straight = (badgeBox(one).width + badgeBox(other).width) / 2 - BADGE_HEIGHT;
  const across = Math.max(0, Math.abs(one.x - other.x) - straight);
  return Math.hypot(across, one.y - other.y) < BADGE_HEIGHT - 2;
}

function badgesFor(points: Point[]): Badge[] {
  const badges: Badge[] = [];
  // A badge grows when it takes in another, and may then reach a third.
  function add({ x, y }: Point, stops: number[]): void {
    const badge = { x, y, stops, text: inRanges(stops) };
    const touched = badges.find((other) => touch(other, badge));
    if (!touched) return void badges.push(badge);
    badges.splice(badges.indexOf(touched), 1);
    add(
      touched,
      [...touched.stops, ...stops].sort((a, b) => a - b),
    );
  }
  points.forEach((point, index) => add(point, [index + 1]));
  return badges;
}

function scaleBar({ y, zoom }: Camera): ScaleBar {
  const equator = 2000 * Math.PI * EARTH_RADIUS_KM;
  const metresPerPoint = equator / worldSize(zoom) / Math.cosh((y - 0.5) * 2 * Math.PI);
  const most = metresPerPoint * LONGEST_SCALE_BAR;
  const magnitude = 10 ** Math.floor(Math.log10(most));
  const metres = magnitude * ([5, 2].find((digit) => digit * magnitude <= most) ?? 1);
  return {
    length: metres / metresPerPoint,
    text: metres < 1000 ? `${metres} m` : `${formatCount(metres / 1000)} km`,
  };
}

/** Each leg takes the shorter way round, so Tokyo to Honolulu crosses the Pacific. */
export function planStill(stops: Position[], isRoute: boolean, size: Size): StillPlan {
  const path: Point[] = [];
  for (const point of stops.map(project)) path.push(nearestCopy(point, (path.at(-1) ?? point).x));
  const isOneSpot = path.every(({ x, y }) => x === path[0]?.x && y === path[0].y);
  const camera = framing(path, size, MARGINS, isOneSpot ? ONE_PLACE_ZOOM : WALK_ZOOM);
  const points = path.map((point) => onScreen(point, camera, size));
  const badges = isRoute ? badgesFor(points) : [];
  for (const { x, y, stops: numbers } of badges)
    for (const number of numbers) points[number - 1] = { x, y };
  return {
    stops,
    size,
    camera,
    isCloseUp: camera.zoom > CLOSE_UP_ZOOM,
    points,
    badges,
    scale: scaleBar(camera),
  };
}
