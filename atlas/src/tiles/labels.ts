import polylabel from "polylabel";
import { feature } from "topojson-client";
import { planarRingArea } from "topojson-simplify";
import { countryName } from "@wayflag/contract/countries";
import type { MapLabel } from "@wayflag/contract/map/labels";
import { project, WORLD_POINTS, type Point } from "@wayflag/contract/map/tiles";
import type { PlaceRecord } from "@wayflag/contract/place-dataset";
import type { NaturalEarth } from "./natural-earth";
import { unbroken } from "./rings";

/** The room that a town's name keeps around it, in points. */
const ROOM = { width: 84, height: 56 };

/** The smallest town that each zoom names. */
const LEAST_POPULATION = new Map([
  [3, 7_000_000],
  [4, 1_500_000],
  [5, 200_000],
  [6, 25_000],
  [7, 4000],
  [8, 0],
  [9, 0],
  [10, 0],
  [11, 0],
  [12, 0],
]);

const LETTER_POINTS = 6;
const LAST_COUNTRY_ZOOM = 7;

/** A country is named deep inside its largest piece, once that is about as wide as the name. */
export function countryLabels({ world, landmasses }: NaturalEarth, towns: MapLabel[]): MapLabel[] {
  const populations = new Map<string, number>();
  for (const { countryCode, population } of towns)
    populations.set(countryCode, (populations.get(countryCode) ?? 0) + population);

  const pieces = landmasses.map((landmass) => {
    const rings = feature(world, landmass).geometry.coordinates.map((ring) =>
      unbroken(ring).map(([lng = 0, lat = 0]): [number, number] => [lng, lat]),
    );
    return { countryCode: landmass.id, rings, area: planarRingArea(rings[0] ?? []) };
  });
  const largest = new Map(
    pieces.sort((a, b) => a.area - b.area).map((piece) => [piece.countryCode, piece]),
  );

  return [...populations].flatMap(([countryCode, population]) => {
    const piece = largest.get(countryCode);
    if (!piece) return [];
    const [lng = 0, lat = 0] = polylabel(piece.rings, 0.05);
    const name = countryName(countryCode);
    const degreesWide = Math.sqrt(piece.area / Math.cos((lat * Math.PI) / 180));
    const fits = Math.log2((name.length * LETTER_POINTS * 360) / (degreesWide * WORLD_POINTS));
    const zoom = Math.min(LAST_COUNTRY_ZOOM, Math.max(1.5, Math.ceil(fits * 2) / 2));
    const at = { lat, lng: lng - 360 * Math.round(lng / 360) };
    return { kind: "country", name, countryCode, population, zoom, ...at };
  });
}

/** Gives each town the first zoom at which no larger one stands too close. */
export function townLabels(places: PlaceRecord[]): MapLabel[] {
  // A number in a name marks a borough, such as "Lyon 03".
  let waiting = places
    .filter(({ kind, name }) => kind === "town" && !/\d/.test(name))
    .sort((a, b) => b.population - a.population)
    .map((town) => ({ town, point: project(town) }));
  const labels: MapLabel[] = [];
  const named: Point[] = [];

  for (const [zoom, leastPopulation] of LEAST_POPULATION) {
    const grid = new SpacingGrid(zoom, named);
    waiting = waiting.filter(({ town: { name, countryCode, population, lat, lng }, point }) => {
      if (population < leastPopulation || grid.isCrowdedAt(point)) return true;
      grid.add(point);
      named.push(point);
      labels.push({ kind: "town", name, countryCode, population, zoom, lat, lng });
      return false;
    });
  }
  return labels;
}

const GRID_ROW = 2 ** 15;
const NEIGHBOURS = [-GRID_ROW, 0, GRID_ROW].flatMap((row) => [row - 1, row, row + 1]);

/** Cells are the size of a name's room, so each holds one town at most. */
class SpacingGrid {
  private readonly cells = new Map<number, Point>();
  private readonly width: number;
  private readonly height: number;

  constructor(zoom: number, points: Point[]) {
    this.width = ROOM.width / (WORLD_POINTS * 2 ** zoom);
    this.height = ROOM.height / (WORLD_POINTS * 2 ** zoom);
    for (const point of points) this.add(point);
  }

  add(point: Point): void {
    this.cells.set(this.cellOf(point), point);
  }

  isCrowdedAt(point: Point): boolean {
    const cell = this.cellOf(point);
    return NEIGHBOURS.some((step) => {
      const other = this.cells.get(cell + step);
      return (
        other &&
        Math.abs(other.x - point.x) < this.width &&
        Math.abs(other.y - point.y) < this.height
      );
    });
  }

  private cellOf({ x, y }: Point): number {
    return Math.floor(y / this.height) * GRID_ROW + Math.floor(x / this.width);
  }
}
