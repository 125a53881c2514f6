import geohash from "ngeohash";
import { EARTH_RADIUS_KM, type Position } from "@wayflag/contract/geo";

const MOST_CELLS = 32;
const DEGREES = 180 / Math.PI;

export type Bounds = Record<"south" | "north" | "west" | "east", number>;

export interface Circle extends Position {
  radiusKm: number;
  /** Geohash prefixes whose cells together hold the whole circle, also across 180° and the poles. */
  cells: string[];
}

/** West and east run past ±180° where the circle does. Round a pole they span the globe. */
export function boundsOfCircle({ lat, lng }: Position, radiusKm: number): Bounds {
  const arc = radiusKm / EARTH_RADIUS_KM;
  const [south, north] = [Math.max(-90, lat - arc * DEGREES), Math.min(90, lat + arc * DEGREES)];
  const holdsPole = south === -90 || north === 90;
  const halfWidth = holdsPole
    ? 180
    : Math.asin(Math.min(1, Math.sin(arc) / Math.cos(lat / DEGREES))) * DEGREES;
  return { south, north, west: lng - halfWidth, east: lng + halfWidth };
}

function coverCircle(centre: Position, radiusKm: number): string[] {
  const { south, north, west, east } = boundsOfCircle(centre, radiusKm);

  for (let length = 5; ; length--) {
    const [columnCount, rowCount] = [2 ** Math.ceil(length * 2.5), 2 ** Math.floor(length * 2.5)];
    const [width, height] = [360 / columnCount, 180 / rowCount];
    const firstRow = Math.floor((south + 90) / height);
    const rows = Math.min(rowCount - 1, Math.floor((north + 90) / height)) - firstRow + 1;
    const firstColumn = Math.floor((west + 180) / width);
    const columns = Math.min(columnCount, Math.floor((east + 180) / width) - firstColumn + 1);
    if (rows * columns > MOST_CELLS) continue;

    return Array.from({ length: rows * columns }, (_, cell) => {
      const row = firstRow + Math.floor(cell / columns);
      const column = (firstColumn + (cell % columns) + columnCount) % columnCount;
      return geohash.encode((row + 0.5) * height - 90, (column + 0.5) * width - 180, length);
    });
  }
}

export function circleAround({ lat, lng }: Position, radiusKm: number): Circle {
  return { lat, lng, radiusKm, cells: coverCircle({ lat, lng }, radiusKm) };
}
