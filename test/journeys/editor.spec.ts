import sharp from "sharp";
import { choice } from "../support/camera";
import { expect, test } from "../support/journey";
import { download, makePhoto, quarterPixels } from "../support/photos";
import {
  button,
  chooseFiles,
  composeWith,
  editWith,
  jpegFile,
  postsOf,
  publishedPosts,
  sheet,
  shown,
} from "../support/steps";
import {
  frameNumbers,
  makeVideo,
  numberedVideo,
  numbersFrom,
  undecodableVideo,
} from "../support/videos";

const videoFile = (buffer) => ({ name: "clip.mp4", mimeType: "video/mp4", buffer });
const handle = (page, name) => page.getByRole("slider", { name });

async function publishFromEdit(page, member) {
  await button(page, "Next").click();
  await button(page, "Publish").click();
  return (await publishedPosts(member))[0];
}

async function largestGap(...pictures) {
  const [a, b] = (await Promise.all(pictures.map(quarterPixels))).map((pixels) => pixels.flat());
  return Math.max(...a.map((level, index) => Math.abs(level - b[index])));
}

async function previewOn(page) {
  const screenshot = await button(page, "Hold to see the original").screenshot();
  return sharp(screenshot).resize(400, 300).toBuffer();
}

test("a filter is published as it was previewed, on every photo it was applied to", async ({
  page,
  member,
}) => {
  const original = await makePhoto();
  const preview = button(page, "Hold to see the original");
  const onScreen = () => previewOn(page);

  await editWith(page, [jpegFile(original), jpegFile(original)]);
  await expect(page.getByLabel("Filters").getByRole("radio")).toHaveCount(13);
  await choice(page, "Faded").click();
  await expect.poll(async () => largestGap(await onScreen(), original)).toBeGreaterThan(30);
  const previewed = await onScreen();

  await preview.hover();
  await page.mouse.down();
  await expect.poll(async () => largestGap(await onScreen(), original)).toBeLessThan(4);
  await page.mouse.up();
  await button(page, "Apply to all").click();
  await button(page, "Next").click();
  await expect
    .poll(async () => (await quarterPixels(await button(page, "Item 2 of 2").screenshot()))[2])
    .toEqual((await quarterPixels(previewed))[2].map((level) => expect.closeTo(level, -1)));

  await button(page, "Publish").click();
  const [{ media }] = await publishedPosts(member);
  expect(media).toHaveLength(2);
  for (const { url } of media)
    expect(await largestGap(await download(url), previewed)).toBeLessThan(4);
});

test("strong filters are published as they were previewed too", async ({ page, member }) => {
  const names = ["Vivid", "Golden", "Lagoon", "Noir"];
  const original = await makePhoto();
  await editWith(
    page,
    names.map(() => jpegFile(original)),
  );
  const previews = [];
  for (const [index, name] of names.entries()) {
    await choice(page, `Photo ${index + 1}`).click();
    await choice(page, name).click();
    await expect(async () => {
      previews[index] = await previewOn(page);
      expect(await largestGap(previews[index], original)).toBeGreaterThan(10);
      expect(await largestGap(previews[index], await previewOn(page))).toBe(0);
    }).toPass();
  }

  const { media } = await publishFromEdit(page, member);
  for (const [index, name] of names.entries())
    expect(await largestGap(await download(media[index].url), previews[index]), name).toBeLessThan(
      4,
    );
});

test("a filtered photo is published although Skia's first download failed", async ({
  page,
  member,
  watchdog,
}) => {
  watchdog.allow(/ERR_FAILED/);
  await page.waitForFunction(() => "CanvasKit" in window);
  await page.route("**/canvaskit.wasm", (route) => route.abort(), { times: 1 });
  await Promise.all([
    page.waitForEvent("requestfailed", (request) => request.url().endsWith(".wasm")),
    page.reload(),
  ]);

  const original = await makePhoto();
  await editWith(page, [jpegFile(original)]);
  await choice(page, "Mono").click();
  const { media } = await publishFromEdit(page, member);
  expect(await largestGap(await download(media[0].url), original)).toBeGreaterThan(30);
});

test("Acceptance 4, Trim: a 40 s clip cut to 10–25 s plays for 15 s", async ({ page, member }) => {
  await editWith(page, [videoFile(await numberedVideo({ seconds: 40 }))]);
  await expect(shown(page, "Length 0:40")).toBeVisible();
  const start = await handle(page, "Start").boundingBox();
  const end = await handle(page, "End").boundingBox();
  const pointsPerSecond = (end.x - start.x - start.width) / 40;
  for (const [{ x, y }, seconds] of [
    [start, 10.3],
    [end, -14.8],
  ]) {
    await page.mouse.move(x + 22, y + 22);
    await page.mouse.down();
    await page.mouse.move(x + 22 + seconds * pointsPerSecond, y + 22, { steps: 4 });
    await page.mouse.up();
  }
  for (const readout of [/^0:10$/, /^0:25$/, "Length 0:15"])
    await expect(shown(page, readout)).toBeVisible();

  const { media } = await publishFromEdit(page, member);
  expect(await frameNumbers(await download(media[0].url))).toEqual(numbersFrom(300, 450));

  await button(page, "Video by Ana Lima").click();
  await button(page, "Play video, 0:15").click();
  const player = page.locator("video");
  await expect.poll(() => player.evaluate(({ currentTime }) => currentTime)).toBeGreaterThan(0.2);
  expect(await player.evaluate(({ duration }) => duration)).toBeCloseTo(15, 1);
});

test("a clip that is too long, and that the browser can't play, is trimmed and published", async ({
  page,
  member,
}) => {
  const clip = await makeVideo({
    seconds: 70,
    width: 32,
    height: 18,
    tags: "-metadata location=+35.0116+135.7680/ -metadata creation_time=2026-04-03T01:00:00Z",
    as: "-r 10 -c:v mpeg2video -f mov",
  });
  await editWith(page, [videoFile(clip)]);
  await expect(shown(page, "You can still trim and publish it")).toBeVisible();
  await expect(shown(page, "Length 1:00")).toBeVisible();
  await handle(page, "End").press("ArrowRight");
  await expect(handle(page, "Start")).toHaveAttribute("aria-valuetext", "0:01");
  await button(page, "Start later").click();

  expect(await publishFromEdit(page, member)).toMatchObject({
    place: { name: "Kyoto" },
    media: [{ durationMs: 59_000, takenAt: "2026-04-03T10:00:00.000+09:00" }],
  });
});

/** ffmpeg runs at low priority, so on a busy machine it is the last to be served. */
const AFTER_THE_JOB = { timeout: 90_000 };

async function resendWithGoodClip(page, sendLabel) {
  await button(page, /not sent/).click(AFTER_THE_JOB);
  await button(page, /2 items.*can't be decoded/).click();
  await button(sheet(page), /^Edit/).click();
  await button(page, "Remove item 2").click();
  await chooseFiles(page, button(page, /^Add more/), [videoFile(await makeVideo())]);
  await button(page, "Item 2 of 2").click();
  await button(sheet(page), "Trim").click();
  await button(page, "End earlier").click();
  await button(page, "Next").click();
  await button(page, sendLabel).click();
}

const PHOTO_AND_CLIP = [{ status: "published", media: [{ type: "photo" }, { durationMs: 1000 }] }];

test("a clip that can't be decoded fails with the reason, and the draft keeps its files", async ({
  page,
  member,
  watchdog,
}) => {
  // The photo's first upload goes with the failed post, so the server asks for it again.
  watchdog.allow(/422/);
  await composeWith(page, [jpegFile(await makePhoto()), videoFile(await undecodableVideo())]);
  await button(page, "Publish").click();
  await expect.poll(() => postsOf(member), AFTER_THE_JOB).toMatchObject([{ status: "failed" }]);
  await resendWithGoodClip(page, "Publish");
  await expect.poll(() => postsOf(member), AFTER_THE_JOB).toMatchObject(PHOTO_AND_CLIP);
});

test("a video can be added to a published post, and a bad one leaves the post up", async ({
  page,
  server,
  member,
}) => {
  await member.publish();
  await button(page, "Refresh").click();
  await button(page, "Photo by Ana Lima").click();
  await button(page, "Post options").click();
  await button(sheet(page), "Edit").click();
  await chooseFiles(page, button(page, /^Add more/), [videoFile(await undecodableVideo())]);
  await button(page, "Save changes").click();
  await expect(button(page, "Post options")).toBeVisible();
  await button(page, "Back").click();
  await expect(button(page, /not sent/)).toBeVisible(AFTER_THE_JOB);
  expect((await server.guest.get("/feed")).data).toMatchObject([{ media: { length: 1 } }]);

  await resendWithGoodClip(page, "Save changes");
  await expect.poll(() => postsOf(member), AFTER_THE_JOB).toMatchObject(PHOTO_AND_CLIP);
});
