import { expect, it } from "vitest";
import { planVideo } from "../video/plan";

const clip = (lengthMs) => ({
  width: 1920,
  height: 1080,
  firstMs: 0,
  lengthMs,
  frames: lengthMs * 0.03,
});
const plan = (lengths, startMs = 0, endMs = Infinity) =>
  planVideo(lengths.map(clip), { startMs, endMs });

it("cuts a recorder's overshoot off, and refuses more than that", () => {
  expect(plan([20_400, 20_300, 19_600]).durationMs).toBe(60_000);
  expect(plan([20_400, 20_300, 25_000], 0, 60_000).durationMs).toBe(60_000);
  expect(() => plan([20_400, 20_300, 25_000])).toThrow("at most 60 s");
});

it("refuses a cut that keeps less than a second of a segment, or nothing", () => {
  expect(() => plan([5000, 5000], 4500)).toThrow("too short");
  expect(() => plan([5000, 900])).toThrow("too short");
  expect(() => plan([5000], 6000)).toThrow("too short");
});

it("drops the sliver that a cut leaves when it misses a join by a frame", () => {
  expect(plan([5033, 5000], 5000).parts).toMatchObject([{ seekSeconds: 0, frames: 150 }]);
});

it("doesn't let rounding add up over many segments", () => {
  const { parts, durationMs } = plan(Array(50).fill(1016));
  expect(durationMs).toBe(50_800);
  expect(parts.reduce((sum, { frames }) => sum + frames, 0)).toBe(1524);
});
