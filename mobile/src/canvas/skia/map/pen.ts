import {
  PaintStyle,
  Skia,
  StrokeJoin,
  type SkCanvas,
  type SkFont,
  type SkPaint,
  type SkPath,
  type SkPicture,
} from "@shopify/react-native-skia";
import type { Point } from "@wayflag/contract/map/tiles";
import type { Size } from "@wayflag/contract/media";
import type { Box } from "../../map/boxes";

export interface Ink {
  color: string;
  /** The width of an outline, where 0 is one pixel at any scale. Without it, the ink fills. */
  stroke?: number;
  opacity?: number;
  /** Without anti-aliasing. */
  hard?: boolean;
}

/** Like the library's `createPicture`, which in a browser never frees its recorder. */
export function record(bounds: Box, draw: (canvas: SkCanvas) => void): SkPicture {
  "worklet";
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording(bounds));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

function withEach(inks: Ink[], draw: (paint: SkPaint) => void): void {
  for (const { color, stroke, opacity = 1, hard } of inks) {
    const paint = Skia.Paint();
    paint.setColor(Skia.Color(color));
    paint.setAlphaf(opacity);
    paint.setAntiAlias(!hard);
    if (stroke !== undefined) {
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeWidth(stroke);
      paint.setStrokeJoin(StrokeJoin.Round);
    }
    draw(paint);
    paint.dispose();
  }
}

/** Draws a path, or the SVG text of one, in each ink in turn, and frees it. */
export function drawShape(canvas: SkCanvas, shape: SkPath | string | null, ...inks: Ink[]): void {
  const path = typeof shape === "string" ? Skia.Path.MakeFromSVGString(shape) : shape;
  if (!path) return;
  withEach(inks, (paint) => canvas.drawPath(path, paint));
  path.dispose();
}

export function drawDisc(canvas: SkCanvas, radius: number, ...inks: Ink[]): void {
  withEach(inks, (paint) => canvas.drawCircle(0, 0, radius, paint));
}

export function widthOf(text: string, font: SkFont): number {
  return font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, width) => sum + width, 0);
}

/** `at` is on the baseline. `align` is the share of the text that lies to its left. */
export function drawWords(
  canvas: SkCanvas,
  text: string,
  font: SkFont,
  { x, y, align = 0 }: Point & { align?: number },
  ...inks: Ink[]
): void {
  const start = x - widthOf(text, font) * align;
  withEach(inks, (paint) => canvas.drawText(text, start, y, paint, font));
}

/** Draws without the GPU, and gives a PNG as a data URI. */
export function drawPng(size: Size, density: number, draw: (canvas: SkCanvas) => void): string {
  const [width, height] = [Math.round(size.width * density), Math.round(size.height * density)];
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Skia gave no surface of ${width} × ${height}`);
  const canvas = surface.getCanvas();
  canvas.scale(density, density);
  draw(canvas);
  const image = surface.makeImageSnapshot();
  const png = image.encodeToBase64();
  image.dispose();
  surface.dispose();
  return `data:image/png;base64,${png}`;
}
