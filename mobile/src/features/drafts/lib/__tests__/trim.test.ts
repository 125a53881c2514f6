import fc from "fast-check";
import { expect, it } from "vitest";
import { cutFault, keptPieces, totalMs } from "@wayflag/contract/video";
import { dragHandle, longestTrim, stepHandle } from "../trim";

const timed = (...lengths) => lengths.map((lengthMs) => ({ lengthMs }));

it("snaps to whole seconds, and to a join where a whole second would leave a scrap", () => {
  const segments = timed(20_400, 20_300);
  const whole = longestTrim(segments);
  expect(dragHandle(segments, whole, "startMs", 10_300)).toEqual({
    startMs: 10_000,
    endMs: 40_700,
  });
  expect(dragHandle(segments, whole, "startMs", 20_000).startMs).toBe(20_400);
  expect(dragHandle(segments, whole, "endMs", 21_000).endMs).toBe(20_400);
  expect(stepHandle(segments, { startMs: 0, endMs: 20_400 }, "endMs", 1).endMs).toBe(22_000);
});

it("starts on the first minute of a long clip, and pulls that minute along", () => {
  const segments = timed(300_000);
  const late = dragHandle(segments, longestTrim(segments), "endMs", 200_000);
  expect(longestTrim(segments)).toEqual({ startMs: 0, endMs: 60_000 });
  expect(late).toEqual({ startMs: 140_000, endMs: 200_000 });
  expect(dragHandle(segments, late, "startMs", 30_000)).toEqual({ startMs: 30_000, endMs: 90_000 });
});

it("never offers a cut that the server's rules refuse", () => {
  const length = fc.oneof(
    fc.integer({ min: 1000, max: 2500 }),
    fc.integer({ min: 1000, max: 70_000 }),
  );
  const move = fc.tuple(
    fc.constantFrom("startMs", "endMs"),
    fc.integer({ min: -10, max: 110 }),
    fc.constantFrom(-1, 0, 1),
  );
  fc.assert(
    fc.property(fc.array(length, { minLength: 1 }), fc.array(move), (lengths, moves) => {
      const segments = timed(...lengths);
      const trims = [longestTrim(segments)];
      for (const [handle, percent, steps] of moves) {
        trims.push(dragHandle(segments, trims.at(-1), handle, (totalMs(segments) * percent) / 100));
        trims.push(stepHandle(segments, trims.at(-1), handle, steps));
      }
      for (const trim of trims) expect(cutFault(keptPieces(segments, trim))).toBeUndefined();
    }),
    { seed: 60, numRuns: 500 },
  );
});
