import { DEEPEST_LEVEL, tileAt, type Point, type TileId } from "@wayflag/contract/map/tiles";
import type { Size } from "@wayflag/contract/media";
import { boxAround, type Box } from "../../map/boxes";
import { worldSize, type Camera } from "../../map/camera";

/** A part of the world at one zoom. It may reach into the world's neighbouring copies. */
export interface Area extends Box {
  zoom: number;
}

/** A tile, with its corner in one copy of the world. */
export interface Square extends Point {
  side: number;
  tile: TileId;
}

export function areaSeen(camera: Camera, size: Size, margin = 0): Area {
  const world = worldSize(camera.zoom);
  const [width, height] = [size.width + 2 * margin, size.height + 2 * margin];
  return { ...boxAround(camera, width / world, height / world), zoom: camera.zoom };
}

export function squareAt(point: Point, level: number): Square {
  const side = 2 ** -level;
  const corner = { x: Math.floor(point.x / side) * side, y: Math.floor(point.y / side) * side };
  return { ...corner, side, tile: tileAt(corner, level) };
}

/** A tile is drawn from 362 to 724 points wide, and larger only at the deepest level. */
export function tilesOver(area: Area): Square[] {
  const level = Math.min(DEEPEST_LEVEL, Math.max(0, Math.floor(area.zoom - 0.5)));
  const first = squareAt({ x: area.x, y: Math.max(0, area.y) }, level);
  const squares: Square[] = [];
  for (let x = first.x; x < area.x + area.width; x += first.side)
    for (let y = first.y; y < Math.min(1, area.y + area.height); y += first.side)
      squares.push(squareAt({ x, y }, level));
  return squares;
}

/** Each spot once for every copy of the world in which it falls inside the area. */
export function copiesIn<Spot extends Point>(area: Area, spots: Spot[]): Spot[] {
  const copies: Spot[] = [];
  for (const spot of spots) {
    if (spot.y < area.y || spot.y > area.y + area.height) continue;
    for (let x = spot.x + Math.ceil(area.x - spot.x); x <= area.x + area.width; x++)
      copies.push({ ...spot, x });
  }
  return copies;
}

/** Where a spot lies, in points from the area's corner. */
export function within(area: Area, { x, y }: Point): Point {
  const world = worldSize(area.zoom);
  return { x: (x - area.x) * world, y: (y - area.y) * world };
}
