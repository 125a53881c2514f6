import { tileName } from "@wayflag/contract/map/tiles";
import type { Colors } from "@/constants/theme";
import type { Atlas } from "../../map/atlas";
import { squareAt, tilesOver, type Area, type Square } from "./area";
import { remembering } from "./remembering";
import type { Patch } from "./scene";
import { paintTile, type TilePictures } from "./tile-pictures";

const KEPT_TILES = 100;
const PATIENCE_MS = 3000;

/** Covers an area with tiles. One that hasn't arrived is cut from the nearest level above it. */
export function groundPainter(
  atlas: Atlas,
  colors: Colors,
  visited: Set<string>,
): (area: Area) => Patch[] {
  const painted = remembering<TilePictures | undefined>(KEPT_TILES);
  const atHand = (square: Square): Square =>
    atlas.has(square.tile) ? square : atHand(squareAt(square, square.tile.level - 1));

  return (area) =>
    tilesOver(area).flatMap((shown) => {
      const source = atHand(shown);
      const pictures = painted(tileName(source.tile), () => {
        const bytes = atlas.shapesOf(source.tile);
        return bytes && paintTile(bytes, colors, visited);
      });
      return pictures ? { shown, source, pictures } : [];
    });
}

export function hasGround(atlas: Atlas, area: Area): boolean {
  return tilesOver(area).every(({ tile }) => atlas.has(tile));
}

/** A failure is no error, since coarser tiles stand in. */
export async function fetchGround(atlas: Atlas, area: Area): Promise<void> {
  await Promise.allSettled(tilesOver(area).map(({ tile }) => atlas.fetch(tile)));
}

/** For a picture that is drawn once, and that a slow connection mustn't hold up. */
export function awaitGround(atlas: Atlas, area: Area): Promise<void> {
  const patience = new Promise<void>((resolve) => setTimeout(resolve, PATIENCE_MS));
  return Promise.race([fetchGround(atlas, area), patience]);
}
