import { readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import sharp from "sharp";
import { expect, test } from "../support/journey";
import { download, metadataIn } from "../support/photos";
import { button, chooseFiles, composeWith, openTab, publishedPosts, sheet } from "../support/steps";
import { describeVideo, frameAt } from "../support/videos";

const folder = process.env.CAMERA_FILES_DIR;
const samples = folder ? JSON.parse(readFileSync(join(folder, "expected.json"), "utf8")) : [];
const FILES_PER_JOURNEY = 6;

function expectCapture(item, sample) {
  const check = (value) => expect.soft(value, sample.file);
  const near = (degrees) => (degrees === null ? null : expect.closeTo(degrees, 4));
  check(item).toMatchObject({ lat: near(sample.lat), lng: near(sample.lng) });
  if (sample.utcOffset) check(item.takenAt.slice(-6)).toBe(sample.utcOffset);
  if (sample.takenAtLocal) check(item.takenAt.slice(0, 19)).toBe(sample.takenAtLocal);
  else
    check(Date.parse(item.takenAt)).toBeCloseTo(
      sample.takenAtUtc
        ? Date.parse(sample.takenAtUtc)
        : statSync(join(folder, sample.file)).mtimeMs,
      -3,
    );
}

/** The mean difference, from 0 to 255, between two pictures seen upright, small and in sRGB. */
async function difference(...pictures) {
  const [a, b] = await Promise.all(
    pictures.map((picture) =>
      sharp(picture, { autoOrient: true, failOn: "error" })
        .flatten({ background: "white" })
        .resize(12, 12, { fit: "fill" })
        .toColourspace("srgb")
        .raw()
        .toBuffer(),
    ),
  );
  return a.reduce((sum, value, index) => sum + Math.abs(value - b[index]), 0) / a.length;
}

async function expectPhoto(item, sample) {
  const check = (value) => expect.soft(value, sample.file);
  const copies = await Promise.all([item.url, item.previewUrl, item.thumbnailUrl].map(download));
  const { width, height } = await sharp(copies[0]).metadata();
  const scale = Math.min(1, 2048 / Math.max(sample.width, sample.height));
  check([width, height]).toEqual([
    Math.round(sample.width * scale),
    Math.round(sample.height * scale),
  ]);
  for (const copy of copies) check(await metadataIn(copy)).toEqual([]);
  // sharp can't decode HEIC, so there the shape alone shows that it is upright.
  if (!/\.hei[cf]$/i.test(sample.file))
    check(await difference(copies[0], join(folder, sample.file))).toBeLessThan(10);
}

async function expectVideo(item, sample) {
  const check = (value) => expect.soft(value, sample.file);
  const bytes = await download(item.url);
  const { width, height, seconds, ...rest } = await describeVideo(bytes);
  const scale = Math.min(1, 1080 / Math.min(sample.width, sample.height));
  check([width, height]).toEqual([sample.width * scale, sample.height * scale]);
  check(seconds * 1000).toBeCloseTo(sample.durationMs, -2);
  check(item.durationMs).toBeCloseTo(sample.durationMs, -2);
  check(JSON.stringify(rest)).not.toMatch(/\blocation|creation_time|quicktime|android|rotation/);
  const firstFrame = await frameAt(readFileSync(join(folder, sample.file)), 0);
  for (const picture of [await frameAt(bytes, 0), await download(item.previewUrl)])
    check(await difference(picture, firstFrame)).toBeLessThan(10);
}

const isTooShort = ({ durationMs }) => durationMs > 0 && durationMs < 1000;

for (const { file } of samples.filter(isTooShort)) {
  test(`${file} is refused as too short`, async ({ page, member: _ }) => {
    await openTab(page, "Camera");
    await chooseFiles(page, button(page, "Library"), [join(folder, file)]);
    await expect(sheet(page)).toContainText("is too short");
  });
}

const fit = samples.filter((sample) => !isTooShort(sample));
for (let start = 0; start < fit.length; start += FILES_PER_JOURNEY) {
  const batch = fit.slice(start, start + FILES_PER_JOURNEY);
  test(`${batch[0].file} and the ${batch.length - 1} after it`, async ({ page, member }) => {
    for (const [index, sample] of batch.entries()) {
      await composeWith(page, [join(folder, sample.file)]);
      await button(page, "Publish").click();
      const [{ media, place }] = await publishedPosts(member, index + 1);
      expect.soft(place !== null, sample.file).toBe(sample.lat !== null);
      expectCapture(media[0], sample);
      await (sample.durationMs ? expectVideo : expectPhoto)(media[0], sample);
    }
  });
}
