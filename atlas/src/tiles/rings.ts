import type { Position as Vertex } from "geojson";

/** Carries a ring on past 180° where it would jump across the map. */
export function unbroken(ring: Vertex[]): Vertex[] {
  const [start = 0, startLat = 0] = ring[0] ?? [];
  let last = start;
  const carried = ring.map(([lng = 0, lat = 0]) => {
    last = lng - 360 * Math.round((lng - last) / 360);
    return [last, lat];
  });
  const circlesThePole = Math.abs(last - start) > 180;
  return circlesThePole ? [...carried, [last, -90], [start, -90], [start, startLat]] : carried;
}

/** Chaikin's corner cutting. */
function cutCorners(line: Vertex[]): Vertex[] {
  return line.slice(1).flatMap(([toX = 0, toY = 0], index) => {
    const [x = 0, y = 0] = line[index] ?? [];
    return [0.25, 0.75].map((share) => [x + (toX - x) * share, y + (toY - y) * share]);
  });
}

export function roundedLine(line: Vertex[]): Vertex[] {
  return [...line.slice(0, 1), ...cutCorners(line), ...line.slice(-1)];
}

export function roundedRing(ring: Vertex[]): Vertex[] {
  const cut = cutCorners(ring);
  return [...cut, ...cut.slice(0, 1)];
}
