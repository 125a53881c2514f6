import { expect, it } from "vitest";
import { handClock } from "../../__tests__/stand-ins";
import { guardAgainstStalls } from "../stall-guard";

/** Sends 5 MB in steps of 50 kB, and tells whether the guard cut it. */
function upload(msBeforeStep) {
  const clock = handClock();
  async function sendFile({ signal, onProgress }) {
    for (let step = 1; step <= 100; step++) {
      for (const ms of [msBeforeStep(step)].flat()) clock.advance(ms);
      if (signal.aborted) return "cut";
      onProgress(step * 50_000, 5_000_000);
    }
    return "sent";
  }
  return guardAgainstStalls(
    sendFile,
    clock,
  )({ signal: new AbortController().signal, onProgress() {} });
}

it("lets 5 MB go up at 50 kB/s", async () => {
  expect(await upload(() => 1000)).toBe("sent");
});

it.each([
  [29_999, "sent"],
  [30_000, "cut"],
])("after a pause of %i ms the file is %s", async (pause, outcome) => {
  expect(await upload((step) => (step === 50 ? pause : 1000))).toBe(outcome);
});

it.each([
  [1000, "sent"],
  [30_000, "cut"],
])("after the app was suspended and %i ms more, the file is %s", async (pause, outcome) => {
  expect(await upload((step) => (step === 50 ? [600_000, pause] : 1000))).toBe(outcome);
});
