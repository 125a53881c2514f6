import type { Point } from "@wayflag/contract/map/tiles";
import { moved, overlap, type Box } from "../../map/boxes";
import { worldSize } from "../../map/camera";
import { within, type Area } from "./area";
import type { LocatedLabel } from "./gazetteer";
import type { Mark } from "./scene";
import type { NameStyle, Stamp, Stamps } from "./stamps";

export const AT_FLAG: NameStyle[] = ["belowFlag", "besideFlag"];
export const AT_STOP: NameStyle[] = ["belowStop", "aboveStop"];

/** Shares out the room in an area. What comes first wins it, and is drawn on top. */
export class Layout {
  readonly marks: Mark[] = [];
  private readonly taken: Box[] = [];

  constructor(
    private readonly area: Area,
    private readonly stamps: Stamps,
  ) {}

  /** Keeps names off these boxes, which are in points from the area's corner. */
  reserve(boxes: Box[]): void {
    for (const box of boxes) this.taken.push(box);
  }

  put(stamp: Stamp, { x, y }: Point): void {
    this.taken.push(this.boxOf(stamp, { x, y }));
    this.marks.unshift({ x, y, picture: stamp.picture() });
  }

  /** Puts a name in the first of these styles that finds room, or leaves it out. */
  putName(text: string, styles: NameStyle[], at: Point): void {
    const fitting = styles
      .map((style) => this.stamps.name(text, style))
      .find((stamp) => this.isFree(this.boxOf(stamp, at)));
    if (fitting) this.put(fitting, at);
  }

  putLabels(labels: LocatedLabel[]): void {
    for (const located of labels) this.putName(located.label.name, [located.label.kind], located);
  }

  private isFree(box: Box): boolean {
    return this.holds(box) && !this.taken.some((other) => overlap(box, other));
  }

  private boxOf(stamp: Stamp, at: Point): Box {
    return moved(stamp.box, within(this.area, at));
  }

  private holds({ x, y, width, height }: Box): boolean {
    const world = worldSize(this.area.zoom);
    const [right, bottom] = [this.area.width * world, this.area.height * world];
    return x >= 0 && y >= 0 && x + width <= right && y + height <= bottom;
  }
}
