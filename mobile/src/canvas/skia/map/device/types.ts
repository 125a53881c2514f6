import type { SkCanvas, SkTypeface } from "@shopify/react-native-skia";
import type { View } from "react-native";
import type { Point } from "@wayflag/contract/map/tiles";

/** Reports each turn of the wheel over a view as a change of zoom. Gives a way to stop. */
export type WatchWheel = (
  view: View | null,
  onZoom: (change: number, at: Point) => void,
) => (() => void) | undefined;

/** Sets one line in any script. The system's fonts fill in where Inter has no letters. */
export type SetLine = (
  text: string,
  style: { typeface: SkTypeface; size: number; color: string },
) => {
  width: number;
  /** Starts at 0, 0 on the baseline. */
  draw: (canvas: SkCanvas) => void;
};
