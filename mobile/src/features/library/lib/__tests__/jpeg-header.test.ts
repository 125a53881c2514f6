import { expect, it } from "vitest";
import { KYOTO, makePhoto, quarters } from "@wayflag/test/photos";
import { readJpegHeader } from "../jpeg-header";
import { readPhotoCapture } from "../photo-tags";

const headerOf = (bytes) =>
  readJpegHeader({ size: bytes.length, read: async (start, end) => bytes.subarray(start, end) });
const photo = await makePhoto({ at: KYOTO });
const afterStart = (...parts) => Buffer.concat([photo.subarray(0, 2), ...parts, photo.subarray(2)]);

it("reaches tags that follow a megabyte of a maker's own segments", async () => {
  const segment = Buffer.concat([Buffer.from([0xff, 0xe2, 0xff, 0xff]), Buffer.alloc(0xfffd)]);
  const file = afterStart(...Array(16).fill(segment));
  const { tagBytes } = await headerOf(file);
  expect(tagBytes).toBeLessThan(file.length);
  expect(readPhotoCapture(file.subarray(0, tagBytes), 0).position.lat).toBeCloseTo(KYOTO.lat, 4);
});

it("takes the whole file where stray bytes hide the next segment", async () => {
  const file = afterStart(Buffer.alloc(3));
  expect((await headerOf(file)).tagBytes).toBe(file.length);
});

it("gives the number of pixels, which decides how many photos are decoded together", async () => {
  expect((await headerOf(await makePhoto({ width: 700, height: 300 }))).pixels).toBe(210_000);
});

it.each([
  ["cmyk", true],
  ["srgb", false],
  ["b-w", false],
])("tells whether a %s picture is made for print", async (space, isCmyk) => {
  const file = await quarters().toColourspace(space).jpeg().toBuffer();
  expect(await headerOf(file)).toMatchObject({ isCmyk });
});
