import { expect, it } from "vitest";
import { gapBetween } from "../boxes";
import { planStill } from "../still-plan";

const CARD = { width: 356, height: 188 };
const KYOTO = { lat: 35.021, lng: 135.754 };
const OSAKA = { lat: 34.694, lng: 135.502 };
const TOKYO = { lat: 35.69, lng: 139.692 };
const HONOLULU = { lat: 21.307, lng: -157.858 };

const route = (...stops) => planStill(stops, true, CARD);
const badgesOn = (...stops) => route(...stops).badges.map(({ text }) => text);

/** What a reader would get by holding the scale bar to the first leg. */
function firstLegKm({ points, scale }) {
  const km = parseFloat(scale.text.replace(",", "")) / (scale.text.endsWith(" km") ? 1 : 1000);
  return (gapBetween(points[0], points[1]) / scale.length) * km;
}

it.each([
  [TOKYO, HONOLULU],
  [HONOLULU, TOKYO],
])("draws the 6,200 km between Tokyo and Honolulu over the Pacific", (from, to) => {
  const plan = route(from, to);
  const middle = (((plan.camera.x + 1) % 1) - 0.5) * 360;
  expect(middle).toBeCloseTo(171, 0);
  expect(firstLegKm(plan) / 6200).toBeCloseTo(1, 1);
  expect(plan.isCloseUp).toBe(false);
});

it("shows a walk of 300 m close up, with a scale in metres", () => {
  const plan = route({ lat: 43.467, lng: 11.885 }, { lat: 43.467, lng: 11.8813 });
  expect(plan).toMatchObject({ isCloseUp: true, scale: { text: "100 m" } });
  expect(firstLegKm(plan)).toBeCloseTo(0.3, 2);
});

it("shows one place in its region, as a flag", () => {
  expect(planStill([KYOTO], false, CARD)).toMatchObject({
    isCloseUp: false,
    badges: [],
    scale: { text: "100 km" },
  });
});

it("gives stops that fall on one spot one badge", () => {
  expect(badgesOn(KYOTO, OSAKA, HONOLULU)).toEqual(["1–2", "3"]);
  expect(badgesOn(KYOTO, OSAKA, KYOTO)).toEqual(["2", "1, 3"]);
  const shuttle = Array.from({ length: 1000 }, (_, index) => (index % 2 ? OSAKA : KYOTO));
  expect(badgesOn(...shuttle)).toEqual(["1…", "2…"]);
});
