import type { Position } from "../geo";

/** The world's width in points at zoom 0. Each zoom doubles it. */
export const WORLD_POINTS = 256;
export const TILE_EXTENT = 4096;
/** Closer views enlarge this level. */
export const DEEPEST_LEVEL = 6;

export interface Point {
  x: number;
  y: number;
}

export interface TileId extends Point {
  level: number;
}

export type TileLayer = "countries" | "lakes" | "borders" | "states" | "rivers";

/** Web Mercator, with the world from 0 to 1 each way. */
export function project({ lat, lng }: Position): Point {
  const y = 0.5 - Math.atanh(Math.sin((lat * Math.PI) / 180)) / (2 * Math.PI);
  return { x: lng / 360 + 0.5, y: Math.min(1, Math.max(0, y)) };
}

export function tileAt({ x, y }: Point, level: number): TileId {
  const across = 2 ** level;
  return { level, x: Math.floor((x - Math.floor(x)) * across), y: Math.floor(y * across) };
}

export const tileName = ({ level, x, y }: TileId): string => `${level}_${x}_${y}`;

/** The archive with the lowest levels and the main labels. */
export const WORLD_PACK = "world.zip";
export const MAIN_LABELS_ENTRY = "labels.tsv";

/** Every other archive holds eight by eight tiles of one level. */
export function packOf({ level, x, y }: TileId): string {
  return level <= 3 ? WORLD_PACK : `tiles_${tileName({ level, x: x >> 3, y: y >> 3 })}.zip`;
}

export const shapesEntry = (tile: TileId): string => `${tileName(tile)}.mvt`;

/** The smaller towns of a tile at the deepest level. */
export const townsEntry = (tile: TileId): string => `${tileName(tile)}.tsv`;
