import { WORLD_POINTS, type Point } from "@wayflag/contract/map/tiles";
import type { Size } from "@wayflag/contract/media";

/** The point of the world in the middle of the view. `x` runs on past 0 and 1, as the map wraps. */
export interface Camera extends Point {
  zoom: number;
}

export type Margins = Record<"top" | "right" | "bottom" | "left", number>;

/** The coasts are too rough to be shown any closer. */
export const CLOSEST_ZOOM = 12;

export function worldSize(zoom: number): number {
  "worklet";
  return WORLD_POINTS * 2 ** zoom;
}

export function onScreen(point: Point, camera: Camera, size: Size): Point {
  "worklet";
  const world = worldSize(camera.zoom);
  return {
    x: (point.x - camera.x) * world + size.width / 2,
    y: (point.y - camera.y) * world + size.height / 2,
  };
}

export function panned(camera: Camera, right: number, down: number): Camera {
  "worklet";
  const world = worldSize(camera.zoom);
  return { x: camera.x - right / world, y: camera.y - down / world, zoom: camera.zoom };
}

/** At the widest, the whole world fits across the view. */
function widestZoom(size: Size): number {
  "worklet";
  return Math.log2(size.width / WORLD_POINTS);
}

/** Zooms in or out, and keeps what lies under `focus` there. */
export function zoomed(camera: Camera, change: number, focus: Point, size: Size): Camera {
  "worklet";
  const zoom = Math.min(CLOSEST_ZOOM, Math.max(widestZoom(size), camera.zoom + change));
  const shift = 1 / worldSize(camera.zoom) - 1 / worldSize(zoom);
  return {
    x: camera.x + (focus.x - size.width / 2) * shift,
    y: camera.y + (focus.y - size.height / 2) * shift,
    zoom,
  };
}

/** A pole may come a quarter of the way into the view, so that flags near it clear the controls. */
export function heldInWorld(camera: Camera, size: Size): Camera {
  "worklet";
  const zoom = Math.max(widestZoom(size), camera.zoom);
  const edge = Math.min(0.5, size.height / 4 / worldSize(zoom));
  return { x: camera.x, y: Math.min(1 - edge, Math.max(edge, camera.y)), zoom };
}

/** The centre moves in step with the scale, so that a zoom about one point keeps that point still. */
export function between(from: Camera, to: Camera, progress: number): Camera {
  "worklet";
  const change = to.zoom - from.zoom;
  const share =
    Math.abs(change) < 0.001 ? progress : (2 ** (-change * progress) - 1) / (2 ** -change - 1);
  return {
    x: from.x + (to.x - from.x) * share,
    y: from.y + (to.y - from.y) * share,
    zoom: from.zoom + change * progress,
  };
}

/** The same spot in whichever copy of the world lies nearest to `x`. */
export function nearestCopy<Spot extends Point>(spot: Spot, x: number): Spot {
  "worklet";
  return { ...spot, x: spot.x - Math.round(spot.x - x) };
}

/** Cuts the world at the widest gap between the points, so that they lie as close as they can. */
export function gathered(points: Point[]): Point[] {
  const sorted = points.map(({ x }) => x).sort((a, b) => a - b);
  let [west, widest] = [0, -1];
  for (const [index, x] of sorted.entries()) {
    const gap = x - (sorted.at(index - 1) ?? x) + (index === 0 ? 1 : 0);
    if (gap > widest) [west, widest] = [x, gap];
  }
  return points.map(({ x, y }) => ({ x: x < west ? x + 1 : x, y }));
}

/** The closest view, up to `closest`, that has all the points inside the margins. */
export function framing(points: Point[], size: Size, margins: Margins, closest: number): Camera {
  function reach(axis: keyof Point, room: number): { middle: number; zoom: number } {
    const least = points.reduce((value, point) => Math.min(value, point[axis]), Infinity);
    const most = points.reduce((value, point) => Math.max(value, point[axis]), -Infinity);
    const zoom = Math.log2(Math.max(room, 40) / ((most - least) * WORLD_POINTS));
    return { middle: (least + most) / 2, zoom };
  }
  const { top, right, bottom, left } = margins;
  const across = reach("x", size.width - left - right);
  const down = reach("y", size.height - top - bottom);
  return panned(
    { x: across.middle, y: down.middle, zoom: Math.min(closest, across.zoom, down.zoom) },
    (left - right) / 2,
    (top - bottom) / 2,
  );
}
