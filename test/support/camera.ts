import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import sharp from "sharp";
import { expect, test as journey } from "./journey";
import { button, openTab } from "./steps";
import { ffmpeg } from "./videos";

/** The four greys that the camera sees, in reading order. Two stops either way lose one of them. */
export const SCENE = [200, 128, 70, 12];

export const SENSOR = { width: 640, height: 480 };

/** Journeys in a Chromium whose own fake camera shows `SCENE`. */
export const test = journey.extend({
  launchOptions: [
    async ({ launchOptions }, provide) => {
      const folder = await mkdtemp(join(tmpdir(), "wayflag-camera-"));
      const feed = join(folder, "scene.y4m");
      const scene = await sharp(Buffer.from(SCENE), { raw: { width: 2, height: 2, channels: 1 } })
        .resize({ ...SENSOR, fit: "fill", kernel: "nearest" })
        .toColourspace("srgb")
        .png()
        .toBuffer();
      await writeFile(feed, await ffmpeg("-r 15 -i in -pix_fmt yuv420p -f yuv4mpegpipe", scene));
      const args = [
        ...launchOptions.args,
        "--use-fake-device-for-media-stream",
        `--use-file-for-fake-video-capture=${feed}`,
      ];
      await provide({ ...launchOptions, args });
      await rm(folder, { recursive: true });
    },
    { scope: "worker" },
  ],
});

export const choice = (page, name) => page.getByRole("radio", { name, exact: true });

export const segments = (page) => page.getByRole("listitem", { name: /^Segment/ });

export async function openCamera(page, mode = "Photo") {
  await openTab(page, "Camera");
  await choice(page, mode).click();
  await expect(button(page, mode === "Photo" ? "Take photo" : "Hold to record")).toBeEnabled();
}

const recordedSeconds = async (page) => parseFloat(await page.getByRole("timer").textContent());

/** Presses the record button, and returns once the time bar has run on by `seconds`. */
export async function holdFor(page, seconds) {
  const before = await recordedSeconds(page);
  await button(page, "Hold to record").hover();
  await page.mouse.down();
  await expect
    .poll(() => recordedSeconds(page), { intervals: [100], timeout: (seconds + 20) * 1000 })
    .toBeGreaterThanOrEqual(Math.min(60, before + seconds));
}

export async function recordSegment(page, seconds) {
  const before = await segments(page).count();
  await holdFor(page, seconds);
  await page.mouse.up();
  await expect(segments(page)).toHaveCount(before + 1);
}

/** From Camera through Edit to Compose. */
export async function composeShots(page) {
  await button(page, /^Next \(/).click();
  await button(page, "Next").click();
}
