import type { GeoJSON } from "geojson";
import GeoJSONVT from "geojson-vt";
import { feature, mesh } from "topojson-client";
import { planarTriangleArea, presimplify, simplify } from "topojson-simplify";
import type { Topology } from "topojson-specification";
import { fromGeojsonVt } from "vt-pbf";
import {
  DEEPEST_LEVEL,
  TILE_EXTENT,
  type TileId,
  type TileLayer,
} from "@wayflag/contract/map/tiles";
import type { Landmass, NaturalEarth } from "./natural-earth";
import { roundedLine, roundedRing, unbroken } from "./rings";

/** The smallest bend that a coast keeps, as a share of a tile's side. */
const FINEST_DETAIL = 1 / 650;
const FIRST_LEVEL_WITH_RIVERS = 3;

type Layers = Partial<Record<TileLayer, GeoJSONVT>>;

function sliced(shapes: GeoJSON, tolerance: number): GeoJSONVT {
  return new GeoJSONVT(shapes, { extent: TILE_EXTENT, buffer: 32, tolerance });
}

/** The outlines are simplified already, as a topology, so that neighbours leave no gap. */
function landLayers(world: Topology, landmasses: Landmass[]): Layers {
  const countries: GeoJSON = {
    type: "FeatureCollection",
    features: landmasses.map((landmass) => ({
      type: "Feature",
      properties: { code: landmass.id },
      geometry: {
        type: "Polygon",
        coordinates: feature(world, landmass).geometry.coordinates.map(unbroken),
      },
    })),
  };
  const borders = mesh(
    world,
    { type: "GeometryCollection", geometries: landmasses },
    (one, other) => one.id !== other.id,
  );
  return { countries: sliced(countries, 0.5), borders: sliced(borders, 0.5) };
}

/** These come on a grid of 4 km, which shows as steps unless they are rounded. */
function inlandLayers(inland: NaturalEarth["inland"]): Layers {
  const { lakes, rivers, subunits } = inland.objects;
  const shores = feature(inland, lakes).features.flatMap(({ geometry }) =>
    geometry.type === "Polygon" ? [geometry.coordinates.map(roundedRing).map(roundedRing)] : [],
  );
  const courses = mesh(inland, rivers).coordinates.map(roundedLine).map(roundedLine);
  const stateLines = mesh(inland, subunits, (one, other) => one !== other);
  return {
    lakes: sliced({ type: "MultiPolygon", coordinates: shores }, 2),
    rivers: sliced({ type: "MultiLineString", coordinates: courses }, 3),
    states: sliced(stateLines, 4),
  };
}

/** Every tile, as a Mapbox vector tile. One of open sea has no bytes. */
export function* shapeTiles(earth: NaturalEarth): Generator<[TileId, Uint8Array]> {
  // Mercator stretches north and south by the secant of the latitude.
  const weighted = presimplify(
    earth.world,
    (triangle) => planarTriangleArea(triangle) / Math.cos((triangle[1][1] * Math.PI) / 180),
  );
  const inland = inlandLayers(earth.inland);

  for (let level = 0; level <= DEEPEST_LEVEL; level++) {
    const across = 2 ** level;
    const leastArea = level === DEEPEST_LEVEL ? 0 : ((360 / across) * FINEST_DETAIL) ** 2;
    const layers = Object.entries({
      ...landLayers(simplify(weighted, leastArea), earth.landmasses),
      ...inland,
    }).filter(([name]) => level >= FIRST_LEVEL_WITH_RIVERS || name !== "rivers");

    for (let x = 0; x < across; x++) {
      for (let y = 0; y < across; y++) {
        const filled = layers.flatMap(([name, layer]) => {
          const tile = layer.getTile(level, x, y);
          return tile?.features.length ? [[name, tile] as const] : [];
        });
        const options = { version: 2, extent: TILE_EXTENT };
        yield [{ level, x, y }, fromGeojsonVt(Object.fromEntries(filled), options)];
      }
    }
  }
}
