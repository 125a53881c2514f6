import { ClipOp, Skia, type SkCanvas, type SkPicture } from "@shopify/react-native-skia";
import { TILE_EXTENT, type Point } from "@wayflag/contract/map/tiles";
import type { Size } from "@wayflag/contract/media";
import type { Colors } from "@/constants/theme";
import { onScreen, worldSize, type Camera } from "../../map/camera";
import type { Square } from "./area";
import type { TilePictures } from "./tile-pictures";

/** Rivers and state lines are kilometres out, which would show from here on. */
const NO_DETAILS_ZOOM = 10;
/** A hairline is one pixel wide at any scale, so dense screens get it at several offsets. */
const BORDER_OFFSETS = [
  { x: -0.15, y: -0.15 },
  { x: 0.2, y: -0.1 },
  { x: 0, y: 0.2 },
];
/** No mark reaches further than this from its point. */
const MARK_REACH = 120;
const { Intersect } = ClipOp;

/** One square of ground, drawn from its own tile or from a larger one. */
export interface Patch {
  shown: Square;
  source: Square;
  pictures: TilePictures;
}

/** A name or a flag. It is pinned to the world, and keeps its size. */
export interface Mark extends Point {
  picture: SkPicture;
}

/** All that a frame needs, decoded and laid out beforehand. */
export interface Scene {
  colors: Colors;
  /** Pixels to a point. */
  density: number;
  patches: Patch[];
  marks: Mark[];
}

function drawPatch(
  canvas: SkCanvas,
  patch: Patch,
  camera: Camera,
  size: Size,
  density: number,
): void {
  "worklet";
  const { shown, source, pictures } = patch;
  const from = onScreen(shown, camera, size);
  const to = onScreen({ x: shown.x + shown.side, y: shown.y + shown.side }, camera, size);
  // Whole points, so that neighbours meet with no seam.
  const x = Math.max(0, Math.round(from.x));
  const y = Math.max(0, Math.round(from.y));
  const width = Math.min(size.width, Math.round(to.x)) - x;
  const height = Math.min(size.height, Math.round(to.y)) - y;
  if (width <= 0 || height <= 0) return;

  const corner = onScreen(source, camera, size);
  const scale = (source.side * worldSize(camera.zoom)) / TILE_EXTENT;
  canvas.save();
  canvas.clipRect({ x, y, width, height }, Intersect, false);
  canvas.translate(corner.x, corner.y);
  canvas.scale(scale, scale);
  canvas.drawPicture(pictures.areas);
  if (camera.zoom < NO_DETAILS_ZOOM) canvas.drawPicture(pictures.details);
  for (const offset of BORDER_OFFSETS.slice(0, Math.ceil(density))) {
    canvas.save();
    canvas.translate(offset.x / scale, offset.y / scale);
    canvas.drawPicture(pictures.borders);
    canvas.restore();
  }
  canvas.restore();
}

/** Antarctica goes on below the edge of the projection. */
function drawSouthPole(canvas: SkCanvas, color: string, camera: Camera, size: Size): void {
  "worklet";
  const y = onScreen({ x: 0, y: 0.99 }, camera, size).y;
  if (y >= size.height) return;
  canvas.save();
  canvas.clipRect({ x: 0, y, width: size.width, height: size.height - y }, Intersect, false);
  canvas.drawColor(Skia.Color(color));
  canvas.restore();
}

/** Draws every map: each frame of the live one, the still ones and the share picture. */
export function drawScene(canvas: SkCanvas, scene: Scene, camera: Camera, size: Size): void {
  "worklet";
  canvas.drawColor(Skia.Color(scene.colors.water));
  for (const patch of scene.patches) drawPatch(canvas, patch, camera, size, scene.density);
  drawSouthPole(canvas, scene.colors.land, camera, size);
  for (const mark of scene.marks) {
    const { x, y } = onScreen(mark, camera, size);
    if (Math.min(x, y, size.width - x, size.height - y) < -MARK_REACH) continue;
    canvas.save();
    canvas.translate(x, y);
    canvas.drawPicture(mark.picture);
    canvas.restore();
  }
}
