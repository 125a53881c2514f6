import fc from "fast-check";
import { expect, it } from "vitest";
import { project } from "@wayflag/contract/map/tiles";
import {
  between,
  CLOSEST_ZOOM,
  framing,
  gathered,
  heldInWorld,
  onScreen,
  panned,
  worldSize,
  zoomed,
} from "../camera";

const VIEW = { width: 390, height: 780 };
const MARGINS = { top: 140, right: 84, bottom: 110, left: 48 };
const SEEDED = { seed: 5, numRuns: 300 };

const degrees = (limit) =>
  fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((n) => n / 1000);
const anywhere = fc.record({ lat: degrees(90), lng: degrees(180) });

it("frames any flags inside the margins, at the poles and at 180° too", () => {
  fc.assert(
    fc.property(fc.array(anywhere, { minLength: 1 }), (flags) => {
      const points = gathered(flags.map(project));
      const camera = framing(points, VIEW, MARGINS, 6);
      for (const { x, y } of points.map((point) => onScreen(point, camera, VIEW))) {
        expect(Math.min(x - MARGINS.left, VIEW.width - MARGINS.right - x)).toBeGreaterThan(-0.01);
        expect(Math.min(y - MARGINS.top, VIEW.height - MARGINS.bottom - y)).toBeGreaterThan(-0.01);
      }
    }),
    SEEDED,
  );
});

it("frames Fiji and Samoa as the neighbours that they are", () => {
  const [fiji, samoa] = gathered(
    [
      { lat: -18.1, lng: 178.4 },
      { lat: -13.8, lng: -171.8 },
    ].map(project),
  );
  expect((samoa.x - fiji.x) * 360).toBeCloseTo(9.8);
});

it("keeps the point under the fingers still, all through a zoom", () => {
  const focus = { x: 40, y: 600 };
  const from = { x: 0.3, y: 0.4, zoom: 4 };
  const under = panned(from, VIEW.width / 2 - focus.x, VIEW.height / 2 - focus.y);
  for (const change of [-1.5, 2, 30])
    for (const progress of [0.2, 0.7, 1]) {
      const { x, y } = onScreen(
        under,
        between(from, zoomed(from, change, focus, VIEW), progress),
        VIEW,
      );
      expect([x, y]).toEqual([expect.closeTo(focus.x), expect.closeTo(focus.y)]);
    }
});

it("zooms no further than the whole world one way and the closest zoom the other", () => {
  const by = (change) => zoomed({ x: 0, y: 0.5, zoom: 4 }, change, { x: 0, y: 0 }, VIEW).zoom;
  expect(worldSize(by(-99))).toBeCloseTo(VIEW.width);
  expect(by(99)).toBe(CLOSEST_ZOOM);
});

it("stops at the poles, and never at 180°", () => {
  const camera = heldInWorld({ x: 3.2, y: -1, zoom: 4 }, VIEW);
  expect(camera.x).toBe(3.2);
  expect(onScreen({ x: 0, y: 0 }, camera, VIEW).y).toBeCloseTo(VIEW.height / 4);
});
