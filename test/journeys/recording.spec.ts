import {
  choice,
  composeShots,
  holdFor,
  openCamera,
  recordSegment,
  segments,
  SENSOR,
  test,
} from "../support/camera";
import { expect } from "../support/journey";
import { download } from "../support/photos";
import { button, openTab, publishedPosts, shown } from "../support/steps";
import { describeVideo } from "../support/videos";

test.use({ permissions: ["camera", "microphone"] });

async function publishRecording(page, member) {
  await composeShots(page);
  await button(page, "Publish").click();
  const [{ media }] = await publishedPosts(member);
  return describeVideo(await download(media[0].url));
}

test("Acceptance 3, Segmented video: three segments reach the limit, and deleting one makes room", async ({
  page,
  member,
}) => {
  test.setTimeout(300_000);
  async function holdPastTheLimit() {
    await holdFor(page, 25);
    await expect(segments(page)).toHaveCount(3);
    await page.mouse.up();
  }

  await openCamera(page, "Video");
  await recordSegment(page, 20.4);
  await recordSegment(page, 20.3);
  await holdPastTheLimit();
  await button(page, "Hold to record").click();
  await expect(page.getByRole("status")).toHaveText("60 s limit reached");
  await expect(segments(page)).toHaveCount(3);

  await button(page, "Delete last segment").click();
  await button(page, "Delete segment").click();
  await expect(segments(page)).toHaveCount(2);
  await holdPastTheLimit();

  const video = await publishRecording(page, member);
  expect(video).toMatchObject({ ...SENSOR, streams: { length: 2 } });
  expect(video.seconds).toBeGreaterThan(59);
  expect(video.seconds).toBeLessThanOrEqual(60);
});

test("leaving the app during a segment loses nothing, and the button works again", async ({
  page,
  member: _,
}) => {
  const setVisibility = (value) =>
    page.evaluate((state) => {
      Object.defineProperty(document, "visibilityState", { value: state, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }, value);

  await openCamera(page, "Video");
  await recordSegment(page, 2);
  await holdFor(page, 2);
  await setVisibility("hidden");
  await expect(segments(page)).toHaveCount(2);
  await page.mouse.up();
  await setVisibility("visible");
  await expect(button(page, "Hold to record")).toBeEnabled();

  await holdFor(page, 0.2);
  await page.reload();
  await page.mouse.up();
  await expect(segments(page)).toHaveCount(2);
  await expect(button(page, "Hold to record")).toBeEnabled();
  await recordSegment(page, 2);
});

test.describe("without the microphone", () => {
  test.use({ permissions: ["camera"] });

  test("segments record silently, a tap is dropped, and the preview plays them in order", async ({
    page,
    member,
  }) => {
    await openCamera(page, "Video");
    await expect(shown(page, "No microphone: video will be silent")).toBeVisible();
    await button(page, "Hold to record").click();
    await expect(page.getByRole("status")).toContainText("Keep holding for at least 1 s");
    await expect(segments(page)).toHaveCount(0);
    await recordSegment(page, 2);
    await recordSegment(page, 2);

    await button(page, "Next (1)").click();
    await expect(page.locator("video")).toHaveCount(2);
    const sources = await page.locator("video").evaluateAll((all) => all.map(({ src }) => src));
    const played = await page.evaluateHandle(() => {
      const order = [];
      document.addEventListener("play", ({ target }) => order.push(target.src), true);
      return order;
    });
    await button(page, "Play preview").click();
    await expect.poll(() => played.jsonValue()).toEqual(sources);
    await expect(button(page, "Play preview")).toBeVisible();

    await button(page, "Back").click();
    const video = await publishRecording(page, member);
    expect(video.streams).toHaveLength(1);
    expect(video.seconds).toBeGreaterThan(3);
  });
});

test.describe("on a server without ffmpeg", () => {
  test.use({ serverOptions: { env: { FFMPEG_PATH: "no-such-ffmpeg" } } });

  test("Video mode says so before anyone records", async ({ page, member: _ }) => {
    await openTab(page, "Camera");
    await choice(page, "Video").click();
    await expect(shown(page, "Video is unavailable")).toBeVisible();
    await expect(button(page, "Hold to record")).toBeDisabled();
    await choice(page, "Photo").click();
    await expect(button(page, "Take photo")).toBeEnabled();
  });
});
