import type { Point } from "@wayflag/contract/map/tiles";
import { moved, overlap, type Box } from "../../map/boxes";
import { worldSize } from "../../map/camera";
import { within, type Area } from "./area";
import type { LocatedLabel } from "./gazetteer";
import type { Mark } from "./scene";
import type { Stamp, Stamps } from "./stamps";

/** Shares out the room in an area. What comes first wins it, and is drawn on top. */
export class Layout {
  readonly marks: Mark[] = [];
  private readonly taken: Box[] = [];

  constructor(private readonly area: Area) {}

  /** Keeps names off these boxes, which are in points from the area's corner. */
  reserve(boxes: Box[]): void {
    for (const box of boxes) this.taken.push(box);
  }

  put(stamp: Stamp, { x, y }: Point): void {
    this.taken.push(this.boxOf(stamp, { x, y }));
    this.marks.unshift({ x, y, picture: stamp.picture() });
  }

  putIfFree(stamp: Stamp, at: Point): boolean {
    const box = this.boxOf(stamp, at);
    const isFree = this.holds(box) && !this.taken.some((other) => overlap(box, other));
    if (isFree) this.put(stamp, at);
    return isFree;
  }

  putLabels(labels: LocatedLabel[], stamps: Stamps): void {
    for (const located of labels)
      this.putIfFree(stamps.name(located.label.name, located.label.kind), located);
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
