import { VectorTile, type VectorTileFeature } from "@mapbox/vector-tile";
import {
  PathVerb,
  Skia,
  type PathCommand,
  type SkPath,
  type SkPicture,
} from "@shopify/react-native-skia";
import { PbfReader } from "pbf";
import { TILE_EXTENT, type TileLayer } from "@wayflag/contract/map/tiles";
import type { Colors } from "@/constants/theme";
import { drawShape, record, type Ink } from "./pen";

export type TilePictures = Record<"areas" | "details" | "borders", SkPicture>;

const BOUNDS = { x: 0, y: 0, width: TILE_EXTENT, height: TILE_EXTENT };

function pathOf(features: VectorTileFeature[]): SkPath | null {
  const commands: PathCommand[] = [];
  for (const feature of features)
    for (const line of feature.loadGeometry())
      line.forEach(({ x, y }, index) =>
        commands.push([index ? PathVerb.Line : PathVerb.Move, x, y]),
      );
  return commands.length > 0 ? Skia.Path.MakeFromCmds(commands) : null;
}

/**
 * Skia smooths a large outline on the CPU, in every frame. A hard fill is triangulated once and
 * stays on the GPU, and a hairline around it hides its steps.
 */
const filledWith = (color: string): Ink[] => [
  { color, hard: true },
  { color, stroke: 0 },
];

/** Decodes a vector tile into pictures that are sharp at any scale. */
export function paintTile(bytes: Uint8Array, colors: Colors, visited: Set<string>): TilePictures {
  const { layers } = new VectorTile(new PbfReader(bytes));
  function featuresOf(name: TileLayer): VectorTileFeature[] {
    const layer = layers[name];
    return layer ? Array.from({ length: layer.length }, (_, index) => layer.feature(index)) : [];
  }
  const countries = featuresOf("countries");
  const land = (isVisited: boolean): SkPath | null =>
    pathOf(countries.filter(({ properties }) => visited.has(`${properties.code}`) === isVisited));

  return {
    areas: record(BOUNDS, (canvas) => {
      drawShape(canvas, land(false), ...filledWith(colors.land));
      drawShape(canvas, land(true), ...filledWith(colors.visited));
      drawShape(canvas, pathOf(featuresOf("lakes")), ...filledWith(colors.water));
    }),
    details: record(BOUNDS, (canvas) => {
      drawShape(canvas, pathOf(featuresOf("rivers")), { color: colors.river, stroke: 0 });
      drawShape(canvas, pathOf(featuresOf("states")), { color: colors.border, stroke: 0 });
    }),
    borders: record(BOUNDS, (canvas) =>
      drawShape(canvas, pathOf(featuresOf("borders")), { color: colors.border, stroke: 0 }),
    ),
  };
}
