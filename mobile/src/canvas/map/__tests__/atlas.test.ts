import { classifyRings, VectorTile } from "@mapbox/vector-tile";
import { PbfReader } from "pbf";
import { expect, it } from "vitest";
import { makePacks } from "@wayflag/atlas/tiles/packs";
import { project, TILE_EXTENT, tileAt } from "@wayflag/contract/map/tiles";
import { openAtlas } from "../atlas";

const packs = new Map(await makePacks());
const atlas = await openAtlas(async (name) => packs.get(name));

const encloses = (ring, { x, y }) =>
  ring.filter((a, index) => {
    const b = ring.at(index - 1);
    return a.y > y !== b.y > y && x < a.x + ((b.x - a.x) * (y - a.y)) / (b.y - a.y);
  }).length %
    2 ===
  1;

/** A country's code, "lake" or "sea". */
async function groundAt(lat, lng, level) {
  const point = project({ lat, lng });
  const tile = tileAt(point, level);
  await atlas.fetch(tile);
  const { layers } = new VectorTile(new PbfReader(atlas.shapesOf(tile) ?? new Uint8Array()));
  const [x, y] = ["x", "y"].map((axis) => (point[axis] * 2 ** level - tile[axis]) * TILE_EXTENT);
  const under = (layer) =>
    Array.from({ length: layer?.length }, (_, index) => layer.feature(index)).find((shape) =>
      classifyRings(shape.loadGeometry()).some(
        ([outline, ...holes]) =>
          encloses(outline, { x, y }) && !holes.some((hole) => encloses(hole, { x, y })),
      ),
    );
  return under(layers.lakes) ? "lake" : (under(layers.countries)?.properties.code ?? "sea");
}

it.each([
  ["Paris", 48.85, 2.35, "FR"],
  ["Lillehammer", 61.12, 10.6, "NO"],
  ["Hong Kong", 22.41, 114.12, "HK"],
  ["Kosovo", 42.6, 20.9, "XK"],
  ["Crimea", 45.2, 34.2, "UA"],
  ["French Guiana", 4, -53, "GF"],
  ["Réunion", -21.1, 55.5, "RE"],
  ["Svalbard", 78.9, 17.5, "SJ"],
  ["Tenerife", 28.27, -16.6, "ES"],
  ["Lesotho", -29.5, 28.2, "LS"],
  ["Lake Superior", 47.6, -87, "lake"],
  ["the South Pacific", -50, -120, "sea"],
])("knows %s", async (_, lat, lng, expected) => {
  expect(await groundAt(lat, lng, 6)).toBe(expected);
});

it.each([0, 2, 4, 6])(
  "draws land across 180° whole at level %i, with no streaks",
  async (level) => {
    expect(await groundAt(67.5, 179, level)).toBe("RU");
    expect(await groundAt(67.5, -178, level)).toBe("RU");
    expect(await groundAt(67.5, 0, level)).toBe("sea");
    expect(await groundAt(-16.5, -20, level)).toBe("sea");
    expect(await groundAt(-82, 60, level)).toBe("AQ");
  },
);

it("names large towns before small ones, and each country inside its borders", async () => {
  const named = (name) => atlas.mainLabels.find((label) => label.name === name);
  expect(named("Kyoto")).toMatchObject({
    kind: "town",
    countryCode: "JP",
    lat: 35.021,
    lng: 135.754,
  });
  expect(named("Tokyo").zoom).toBeLessThan(named("Kyoto").zoom);
  for (const { lat, lng, countryCode } of ["Norway", "Chile", "Croatia", "Vietnam", "Russia"].map(
    named,
  ))
    expect(await groundAt(lat, lng, 5)).toBe(countryCode);
});

it("fetches only the archives that it needs, and keeps nothing of a failed one", async () => {
  const asked = [];
  let hotelPage;
  const fresh = await openAtlas(async (name) => asked.push(name) && (hotelPage ?? packs.get(name)));
  const hallstatt = (level) => tileAt(project({ lat: 47.562, lng: 13.649 }), level);
  expect([fresh.has(hallstatt(3)), fresh.has(hallstatt(6)), asked.length]).toEqual([
    true,
    false,
    1,
  ]);

  hotelPage = Buffer.from("<html>Please accept the terms of our Wi-Fi</html>");
  await expect(fresh.fetch(hallstatt(6))).rejects.toThrow();
  expect(fresh.has(hallstatt(6))).toBe(false);

  hotelPage = undefined;
  await Promise.all([fresh.fetch(hallstatt(6)), fresh.fetch(hallstatt(6))]);
  expect(asked).toHaveLength(3);
  expect(fresh.smallTownsOf(hallstatt(6)).map(({ name }) => name)).toContain("Hallstatt");
});
