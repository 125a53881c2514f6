import sharp from "sharp";
import { choice, composeShots, openCamera, SCENE, test } from "../support/camera";
import { expect } from "../support/journey";
import { settledMap } from "../support/map";
import { download, KYOTO, makePhoto, quarterPixels } from "../support/photos";
import {
  button,
  chooseFiles,
  jpegFile,
  openTab,
  publishedPosts,
  sheet,
  shown,
} from "../support/steps";

const IN_KYOTO = { latitude: KYOTO.lat, longitude: KYOTO.lng };

test.use({ permissions: ["camera"], timezoneId: "Asia/Tokyo" });

const takePhoto = (page) => button(page, "Take photo").click();

async function publishShots(page, member) {
  await composeShots(page);
  await button(page, "Publish").click();
  return (await publishedPosts(member))[0];
}

test("Acceptance 2, Photo capture: 3:2, a 10 s timer and Warm give a warm 3:2 photo", async ({
  page,
  member,
}) => {
  await openCamera(page);
  await choice(page, "3:2").click();
  await button(page, "Timer: Off").click();
  await button(page, "Timer: 3 s").click();
  await takePhoto(page);
  await button(page, "Cancel timer").click();
  const pressedAt = Date.now();
  await takePhoto(page);
  await expect(page.getByRole("timer")).toHaveText(/^[1-9]$/);
  await button(page, "Next (1)").click();
  await choice(page, "Warm").click();
  await button(page, "Next").click();
  await button(page, "Publish").click();

  const [{ media }] = await publishedPosts(member);
  const photo = await download(media[0].url);
  expect(await sharp(photo).metadata()).toMatchObject({ width: 640, height: 427 });
  expect(media).toMatchObject([{ ratio: "3:2" }]);
  expect(Date.parse(media[0].takenAt)).toBeGreaterThanOrEqual(pressedAt + 10_000);
  const [red, green, blue] = (await quarterPixels(photo))[1];
  expect(red).toBeGreaterThan(green + 6);
  expect(blue).toBeLessThan(green - 12);
});

test("each photo has the frame's shape and the slider's exposure", async ({ page, member }) => {
  await openCamera(page);
  const frames = [];
  async function shoot(ratio) {
    await choice(page, ratio).click();
    await takePhoto(page);
    frames.push(await page.getByTestId("frame").boundingBox());
  }
  for (const ratio of ["1:1", "4:3", "16:9"]) await shoot(ratio);
  await button(page, "Turn the frame").click();
  for (let step = 0; step < 3; step++) await page.getByRole("slider").press("ArrowUp");
  await expect(shown(page, "+1.0 EV")).toBeVisible();
  await shoot("3:2");

  const { media } = await publishShots(page, member);
  expect(media.map(({ width, height }) => `${width}×${height}`)).toEqual([
    "480×480",
    "640×480",
    "640×360",
    "320×480",
  ]);
  for (const [index, { width, height }] of media.entries())
    expect(frames[index].width / frames[index].height).toBeCloseTo(width / height, 2);
  const midGrey = async ({ url }) => (await quarterPixels(await download(url)))[1][1];
  expect(await midGrey(media[0])).toBeCloseTo(SCENE[1], -1);
  // Twice the light of sRGB's 128.
  expect(await midGrey(media[3])).toBeCloseTo(176, -1);
});

test("the zebra marks blown and crushed areas differently, and says which way to slide", async ({
  page,
  member: _,
}) => {
  /** The colour of the stripes in the scene's brightest and darkest quarters. */
  async function stripes() {
    const frame = await page.getByTestId("frame").boundingBox();
    const screen = await page.screenshot();
    const colourAt = async (share) => {
      const left = Math.round(frame.x + frame.width * share);
      const top = Math.round(frame.y + frame.height * share);
      const patch = sharp(screen).extract({ left, top, width: 28, height: 28 }).resize(1, 1);
      const [red, , blue] = await patch.raw().toBuffer();
      return Math.abs(red - blue) < 20 ? "none" : red > blue ? "red" : "blue";
    };
    return [await colourAt(0.2), await colourAt(0.55)];
  }
  async function slide(points) {
    const thumb = await page.getByRole("slider", { name: "Exposure" }).boundingBox();
    await page.mouse.move(thumb.x + 22, thumb.y + 22);
    await page.mouse.down();
    await page.mouse.move(thumb.x + 22, thumb.y + 22 + points, { steps: 3 });
    await page.mouse.up();
  }

  await openCamera(page);
  await slide(-150);
  await expect(shown(page, "+2.0 EV")).toBeVisible();
  await expect(shown(page, "Highlights too bright: slide down")).toBeVisible();
  await expect.poll(stripes).toEqual(["red", "none"]);
  await slide(250);
  await expect(shown(page, "Shadows too dark: slide up")).toBeVisible();
  await expect.poll(stripes).toEqual(["none", "blue"]);
  await slide(-90);
  await expect.poll(stripes).toEqual(["none", "none"]);
  await expect(shown(page, /slide (up|down)/)).toBeHidden();
});

test("shots and settings survive a restart, and only a shot makes a draft", async ({
  page,
  member: _,
}) => {
  await openCamera(page);
  await choice(page, "16:9").click();
  await takePhoto(page);
  await takePhoto(page);
  await expect(button(page, "Next (2)")).toBeEnabled();
  await page.reload();
  await expect(button(page, "Next (2)")).toBeVisible();
  await expect(choice(page, "16:9")).toBeChecked();
  await button(page, "Close camera").click();
  await button(sheet(page), "Discard").click();

  await openCamera(page);
  const stream = await page.getByLabel("Viewfinder").evaluateHandle((video) => video.srcObject);
  await button(page, "Close camera").click();
  await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false);
  await page.goto("/drafts");
  await expect(shown(page, "No drafts")).toBeVisible();
});

test("with location denied, the camera says so and Compose asks for a place", async ({
  page,
  member: _,
}) => {
  await openCamera(page);
  await expect(shown(page, "Location is off")).toBeVisible();
  await takePhoto(page);
  await composeShots(page);
  await expect(button(page, /^Choose a place/)).toBeVisible();
});

test.describe("with location allowed", () => {
  test.use({ permissions: ["camera", "geolocation"], geolocation: IN_KYOTO });

  test("Acceptance 5, Location tag: Compose names the place, and the map gets its flag", async ({
    page,
    member,
  }) => {
    await openCamera(page);
    await takePhoto(page);
    await composeShots(page);
    await expect(button(page, /^Kyoto.*from your photo/)).toBeVisible();
    await button(page, "Publish").click();

    expect((await publishedPosts(member))[0]).toMatchObject({
      place: { name: "Kyoto" },
      media: [{ ...KYOTO, takenAt: expect.stringMatching(/\+09:00$/) }],
    });
    await openTab(page, "Map");
    const [flag] = (await settledMap(page, { flags: 1 })).flags;
    await page.mouse.click(flag.x, flag.y);
    await expect(page.getByRole("link", { name: /^Kyoto/ })).toBeVisible();
  });

  async function composeWithoutFix(page) {
    await page.context().setGeolocation(null);
    await openCamera(page);
    await takePhoto(page);
    await composeShots(page);
    await expect(button(page, /^Finding the place.*Waiting/)).toBeVisible();
  }

  test("a late fix fills in the place in Compose", async ({ page, context, member: _ }) => {
    await composeWithoutFix(page);
    await context.setGeolocation(IN_KYOTO);
    await expect(button(page, /^Kyoto.*from your photo/)).toBeVisible();
  });

  test("a late fix still reaches a shot that was published at once", async ({
    page,
    context,
    member,
  }) => {
    await composeWithoutFix(page);
    await button(page, "Publish").click();
    await expect(button(page, "Finding the place…")).toBeVisible();
    await context.setGeolocation(IN_KYOTO);
    expect((await publishedPosts(member))[0].place.name).toBe("Kyoto");
  });

  test("after 30 s with no fix, Compose asks for a place", async ({ page, member: _ }) => {
    await page.clock.install();
    await composeWithoutFix(page);
    await page.clock.fastForward(31_000);
    await expect(button(page, /^Choose a place/)).toBeVisible();
  });
});

test.describe("with the camera denied", () => {
  test.use({ permissions: [] });

  test("the library still works, and so does the camera once it is allowed", async ({
    page,
    context,
    member: _,
  }) => {
    await openTab(page, "Camera");
    await expect(shown(page, "set Camera to Allow")).toBeVisible();
    await chooseFiles(page, button(page, "Pick from library"), [jpegFile(await makePhoto())]);
    await button(page, "Back").click();
    await expect(shown(page, "Allow the camera")).toBeVisible();

    await context.grantPermissions(["camera"]);
    await button(page, "Try again").click();
    await takePhoto(page);
    await button(page, "Next (2)").click();
    for (const title of ["Edit 1 of 2", "Edit"]) {
      await expect(page.getByRole("heading", { name: title, exact: true })).toBeVisible();
      await button(page, "Remove this photo").click();
      await button(sheet(page), "Remove").click();
    }
    await expect(button(page, "Take photo")).toBeEnabled();
    await expect(button(page, /^Next/)).toBeHidden();
  });
});

test("a camera that another app takes away is reported as busy", async ({ page, member: _ }) => {
  await openCamera(page);
  await page
    .getByLabel("Viewfinder")
    .evaluate(({ srcObject }) => srcObject.getVideoTracks()[0].dispatchEvent(new Event("ended")));
  await expect(shown(page, "The camera is busy")).toBeVisible();
  await expect(button(page, "Pick from library")).toBeVisible();
});
