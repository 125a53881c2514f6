import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { ratio } from "@wayflag/contract/media";
import { handClock } from "../../../../lib/__tests__/stand-ins";
import { readExposure, sampleLuma } from "../exposure";
import { cropOf, layOut } from "../framing";
import { Locator } from "../locator";
import { recordedSegments, roomMs, withoutLastSegment, withTake } from "../segments";

const KYOTO = { lat: 35, lng: 135.8 };

describe("the frame", () => {
  it.each([
    [4032, 3024, false, { x: 0, y: 168, width: 4032, height: 2688 }],
    [3024, 4032, false, { x: 168, y: 0, width: 2688, height: 4032 }],
    [3024, 4032, true, { x: 0, y: 1008, width: 3024, height: 2016 }],
  ])("at 3:2 follows a %i×%i camera (turned: %s)", (width, height, turned, crop) => {
    expect(cropOf({ width, height }, { ratio: "3:2", turned })).toEqual(crop);
  });

  it("shows on any stage just the pixels that are saved", () => {
    const size = (min, max) =>
      fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });
    const framings = fc.record({ ratio: fc.constantFrom(...ratio.options), turned: fc.boolean() });
    fc.assert(
      fc.property(size(200, 900), size(240, 8000), framings, (stage, sensor, framing) => {
        const { frame, picture } = layOut(stage, sensor, framing);
        const shown = [frame.x - picture.x, frame.y - picture.y, frame.width, frame.height];
        const { x, y, width, height } = cropOf(sensor, framing);
        for (const [index, saved] of [x, y, width, height].entries())
          expect(Math.abs((shown[index] * sensor.width) / picture.width - saved)).toBeLessThan(1);
        expect(Math.min(frame.x, frame.y)).toBeCloseTo(0);
      }),
      { seed: 4 },
    );
  });
});

describe("the zebra", () => {
  const read = (levelAt, chosen = "4:3") =>
    readExposure(sampleLuma({ width: 640, height: 480 }, levelAt), {
      ratio: chosen,
      turned: false,
    });

  it("marks a blown sky where it is, and nothing else", () => {
    const { marks, hint } = read((x, y) => (x >= 320 && y < 120 ? 255 : 128));
    expect(marks.blown).toHaveLength(18);
    expect(marks.blown[0]).toMatchObject({ x: 0.5, y: 0, width: expect.closeTo(0.5) });
    expect(marks.crushed).toEqual([]);
    expect(hint).toContain("slide down");
  });

  it("speaks of the larger loss, and not of a glint", () => {
    expect(read((_, y) => (y < 40 ? 255 : 0)).hint).toContain("slide up");
    expect(read((x, y) => (x < 30 && y < 30 ? 255 : 128)).hint).toBeUndefined();
  });

  it("ignores what the mask hides", () => {
    const brightEdge = (x) => (x < 75 ? 255 : 128);
    expect(read(brightEdge).hint).toBeDefined();
    expect(read(brightEdge, "1:1")).toEqual({ marks: { blown: [], crushed: [] } });
  });
});

describe("segments", () => {
  const take = (lengthMs, position = null) => ({
    type: "video",
    recorded: true,
    position,
    segments: [{ lengthMs }],
  });
  const room = (items) => roomMs(recordedSegments(items));

  it("fill one minute, with the overshoot trimmed, and deleting the last makes room", () => {
    const full = [take(20_400), take(20_300), take(19_500)].reduce(withTake, []);
    expect(full).toMatchObject([{ trim: { startMs: 0, endMs: 60_000 } }]);
    expect([room(full), room(withoutLastSegment(full))]).toEqual([0, 19_300]);
    expect([room([take(59_000)]), room([take(59_001)])]).toEqual([1000, 0]);
  });

  it("never lengthen or shorten a clip from the library", () => {
    const clip = { ...take(5000), recorded: false };
    expect(withoutLastSegment(withTake([clip], take(2000)))).toEqual([clip]);
  });

  it("keep the first position that any of them had", () => {
    const takes = [take(2000), take(2000, KYOTO), take(2000, { lat: 1, lng: 1 })];
    expect(takes.reduce(withTake, [])[0].position).toEqual(KYOTO);
  });
});

describe("the locator", () => {
  function openCamera() {
    const [gps, clock] = [{}, handClock()];
    const locator = new Locator((fix, deny) => {
      Object.assign(gps, { fix, deny, on: true });
      return () => (gps.on = false);
    }, clock);
    return { gps, clock, locator, close: locator.hold() };
  }

  it("watches on after the camera closes only until a waiting shot has its fix", async () => {
    const { gps, locator, close } = openCamera();
    const shots = [locator.locate(), locator.locate()];
    close();
    expect(gps.on).toBe(true);
    gps.fix(KYOTO);
    expect(await Promise.all(shots.map(({ late }) => late))).toEqual([KYOTO, KYOTO]);
    expect(gps.on).toBe(false);
  });

  it.each([
    ["after 30 s", ({ clock }) => clock.advance(30_000)],
    ["on a denial", ({ gps }) => gps.deny()],
  ])("gives up %s", async (_, happen) => {
    const camera = openCamera();
    const { late } = camera.locator.locate();
    camera.close();
    happen(camera);
    expect([await late, camera.gps.on]).toEqual([null, false]);
  });

  it("doesn't trust a fix from before the app was left", () => {
    const { gps, locator } = openCamera();
    gps.fix(KYOTO);
    expect(locator.locate()).toEqual({ position: KYOTO });
    locator.renewFix();
    expect(locator.locate()).toEqual({ position: null, late: expect.any(Promise) });
  });
});
