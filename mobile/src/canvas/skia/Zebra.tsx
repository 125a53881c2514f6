import {
  Skia,
  SkiaPictureView,
  TileMode,
  type SkCanvas,
  type SkPicture,
  type SkRect,
} from "@shopify/react-native-skia";
import { useEffect, useMemo, type ReactNode } from "react";
import type { Size } from "@wayflag/contract/media";

const STRIPE_PITCH = 7;

/** The two lean opposite ways, so that they differ without their colours too. */
const STRIPES = {
  blown: { color: "rgba(255, 69, 40, 0.85)", lean: -1 },
  crushed: { color: "rgba(64, 156, 255, 0.8)", lean: 1 },
};

/** Areas in shares of the view's width and height. */
type Marks = Record<keyof typeof STRIPES, SkRect[]>;

function hatch(canvas: SkCanvas, size: Size, marks: Marks, kind: keyof Marks): void {
  const { color, lean } = STRIPES[kind];
  const shader = Skia.Shader.MakeLinearGradient(
    Skia.Point(0, 0),
    Skia.Point(STRIPE_PITCH, STRIPE_PITCH * lean),
    [color, color, "transparent", "transparent"].map((stop) => Skia.Color(stop)),
    [0, 0.4, 0.4, 1],
    TileMode.Repeat,
  );
  const paint = Skia.Paint();
  // Smoothed edges would show as seams between neighbouring areas.
  paint.setAntiAlias(false);
  paint.setShader(shader);
  for (const { x, y, width, height } of marks[kind]) {
    canvas.drawRect(
      Skia.XYWHRect(x * size.width, y * size.height, width * size.width, height * size.height),
      paint,
    );
  }
  paint.dispose();
  shader.dispose();
}

function record(size: Size, marks: Marks): SkPicture {
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording(Skia.XYWHRect(0, 0, size.width, size.height));
  hatch(canvas, size, marks, "blown");
  hatch(canvas, size, marks, "crushed");
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** Stripes over the parts of a viewfinder that have lost their detail. */
export function Zebra({ width, height, marks }: Size & { marks: Marks }): ReactNode {
  const picture = useMemo(() => record({ width, height }, marks), [width, height, marks]);
  useEffect(() => () => picture.dispose(), [picture]);
  return <SkiaPictureView picture={picture} style={{ width, height }} />;
}
