import type { Size } from "@wayflag/contract/media";
import { cropOf, type Framing, type Rect } from "./framing";

export const MOST_EV = 2;
export const SAMPLE_EVERY_MS = 200;
export const GRID_SIDE = 96;

const BLOWN_FROM = 247;
const CRUSHED_UP_TO = 8;

/** Nearly every scene has a glint or a deep shadow. Only larger shares are worth a hint. */
const TOLERATED = { blown: 0.02, crushed: 0.1 };

const DISPLAY_GAMMA = 2.2;

/** A picture's brightness from 0 to 255, row by row, as it stands on the screen. */
export interface LumaGrid extends Size {
  levels: number[];
}

export interface ExposureReading {
  /** In shares of the frame's width and height. */
  marks: Record<"blown" | "crushed", Rect[]>;
  hint: string | undefined;
}

/** What multiplies a picture's gamma-encoded values to give its light a gain of `ev` stops. */
export function brightnessFor(ev: number): number {
  return 2 ** (ev / DISPLAY_GAMMA);
}

export function sampleLuma(picture: Size, levelAt: (x: number, y: number) => number): LumaGrid {
  "worklet";
  const step = Math.max(picture.width, picture.height) / GRID_SIDE;
  const [width, height] = [Math.floor(picture.width / step), Math.floor(picture.height / step)];
  const levels: number[] = [];
  for (let row = 0.5; row < height; row++) {
    for (let column = 0.5; column < width; column++)
      levels.push(levelAt(Math.floor(column * step), Math.floor(row * step)));
  }
  return { width, height, levels };
}

/** One rectangle for each unbroken run of lost cells in a row. */
function runsOf(grid: LumaGrid, crop: Rect, isLost: (level: number) => boolean): Rect[] {
  const runs: Rect[] = [];
  for (let row = 0; row < crop.height; row++) {
    const start = (crop.y + row) * grid.width + crop.x;
    let run: Rect | undefined;
    for (const [column, level] of grid.levels.slice(start, start + crop.width).entries()) {
      if (!isLost(level)) {
        run = undefined;
        continue;
      }
      if (!run) {
        run = { x: column / crop.width, y: row / crop.height, width: 0, height: 1 / crop.height };
        runs.push(run);
      }
      run.width += 1 / crop.width;
    }
  }
  return runs;
}

/** Finds what has lost its detail inside the frame, and which way to slide for the worse of it. */
export function readExposure(grid: LumaGrid, framing: Framing): ExposureReading {
  const crop = cropOf(grid, framing);
  const marks = {
    blown: runsOf(grid, crop, (level) => level >= BLOWN_FROM),
    crushed: runsOf(grid, crop, (level) => level <= CRUSHED_UP_TO),
  };
  const excess = (kind: keyof typeof marks): number =>
    marks[kind].reduce((share, { width, height }) => share + width * height, 0) - TOLERATED[kind];

  if (Math.max(excess("blown"), excess("crushed")) <= 0) return { marks, hint: undefined };
  const tooBright = excess("blown") >= excess("crushed");
  return {
    marks,
    hint: tooBright ? "Highlights too bright: slide down" : "Shadows too dark: slide up",
  };
}
