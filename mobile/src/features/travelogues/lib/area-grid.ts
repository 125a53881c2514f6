import { distanceKm, type Position } from "@wayflag/contract/geo";

const RADIUS_KM = 40;
const RADIUS_DEGREES = RADIUS_KM / 111;

/** All that lies within the radius of this centre. */
export type Area = Position;

export function holds(centre: Area, position: Position): boolean {
  const northSouth = Math.abs(centre.lat - position.lat);
  if (northSouth > RADIUS_DEGREES) return false;
  // Most photos are so near that even the way round the corner is short enough.
  const roundTheCornerKm = (northSouth + Math.abs(centre.lng - position.lng)) * 112;
  return roundTheCornerKm <= RADIUS_KM || distanceKm(centre, position) <= RADIUS_KM;
}

const cellOf = (row: number, column: number): number => row * 360 + ((column + 360) % 360);

/** Areas by the one-degree cells of their centres, so that a search looks at only a few. */
export class AreaGrid<Kept extends Area> {
  private readonly cells = new Map<number, Kept[]>();

  add(area: Kept): Kept {
    const cell = cellOf(Math.floor(area.lat), Math.floor(area.lng));
    const neighbours = this.cells.get(cell);
    if (neighbours) neighbours.push(area);
    else this.cells.set(cell, [area]);
    return area;
  }

  /** The first area that holds the position, and passes `test` if there is one. */
  find(position: Position, test?: (area: Kept) => boolean): Kept | undefined {
    const { lat, lng } = position;
    const width = Math.min(1, RADIUS_DEGREES / Math.cos((lat * Math.PI) / 180));
    for (let row = Math.floor(lat - RADIUS_DEGREES); row <= lat + RADIUS_DEGREES; row++) {
      for (let column = Math.floor(lng - width); column <= lng + width; column++) {
        for (const area of this.cells.get(cellOf(row, column)) ?? [])
          if (holds(area, position) && (test?.(area) ?? true)) return area;
      }
    }
    return undefined;
  }
}
