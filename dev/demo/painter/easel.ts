import { createHash } from "node:crypto";
import type { SKRSContext2D } from "@napi-rs/canvas";
import { mix, type Palette } from "./palettes";

export type Point = [x: number, y: number];

/** A colour, or a gradient from top to bottom. */
type Paint = string | { top: number; bottom: number; colours: string[] };

/** A canvas with a palette and its own repeatable chance. */
export class Easel {
  private draws = 0;

  constructor(
    readonly pen: SKRSContext2D,
    readonly width: number,
    readonly height: number,
    readonly palette: Palette,
    private readonly seed: string,
  ) {}

  between(low: number, high: number): number {
    return (
      low +
      (createHash("md5").update(`${this.seed} ${this.draws++}`).digest().readUInt32BE() / 2 ** 32) *
        (high - low)
    );
  }

  /** The colour of land at a distance: 0 is the farthest, 1 the nearest. */
  land(nearness: number): string {
    return mix(this.palette.far, this.palette.near, nearness);
  }

  shape(points: Point[], paint: Paint): void {
    this.pen.beginPath();
    for (const [x, y] of points) this.pen.lineTo(x, y);
    this.fill(paint);
  }

  /** Fills from a line across the picture down to its foot. */
  below(line: Point[], paint: Paint): void {
    this.shape([...line, [this.width, this.height], [0, this.height]], paint);
  }

  box(x: number, y: number, width: number, height: number, paint: Paint, radius = 0): void {
    this.pen.beginPath();
    this.pen.roundRect(x, y, width, height, radius);
    this.fill(paint);
  }

  oval(x: number, y: number, radiusX: number, radiusY: number, paint: Paint): void {
    this.pen.beginPath();
    this.pen.ellipse(x, y, radiusX, radiusY, 0, 0, Math.PI * 2);
    this.fill(paint);
  }

  private fill(paint: Paint): void {
    if (typeof paint === "string") {
      this.pen.fillStyle = paint;
    } else {
      const gradient = this.pen.createLinearGradient(0, paint.top, 0, paint.bottom);
      paint.colours.forEach((colour, index) =>
        gradient.addColorStop(index / (paint.colours.length - 1), colour),
      );
      this.pen.fillStyle = gradient;
    }
    this.pen.fill();
  }
}

export function times<Made>(count: number, make: (index: number, share: number) => Made): Made[] {
  return Array.from({ length: count }, (_, index) => make(index, index / Math.max(1, count - 1)));
}
