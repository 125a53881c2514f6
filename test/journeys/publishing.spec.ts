import { truncate, writeFile } from "node:fs/promises";
import sharp from "sharp";
import { expect, test } from "../support/journey";
import { settledMap } from "../support/map";
import {
  download,
  KYOTO,
  LISBON,
  makePhoto,
  noisyPhoto,
  quarterColours,
  UPRIGHT,
} from "../support/photos";
import {
  button,
  chooseFiles,
  composeWith,
  jpegFile,
  openTab,
  publishedPosts,
  sheet,
  shown,
} from "../support/steps";

// The device is in Berlin throughout: a library photo must never be tagged with that.
test.use({
  geolocation: { latitude: 52.52, longitude: 13.405 },
  permissions: ["geolocation"],
  timezoneId: "Europe/Berlin",
});

test("a new member's geotagged photo becomes a post in the feed and a flag on the map", async ({
  page,
}) => {
  await page.goto("/");
  await button(page, "Sign in").click();
  await button(page, "New here? Sign up").click();
  await sheet(page).getByLabel("Name").fill("Noor");
  await sheet(page).getByLabel("Email").fill("noor@example.com");
  await sheet(page).getByLabel("Password").fill("a long enough password");
  await button(page, "Create account").click();

  await composeWith(page, [jpegFile(await makePhoto({ at: KYOTO, taken: "2026:04:03 10:00:00" }))]);
  await expect(button(page, /^Kyoto.*from your photo/)).toBeVisible();
  await page.getByLabel("Caption").fill("Temples before breakfast");
  await button(page, "Publish").click();

  await expect(page.getByRole("article")).toContainText("Temples before breakfast");
  await expect(button(page, "Photo by Noor at Kyoto")).toBeVisible();
  await openTab(page, "Me");
  await expect(button(page, "Photo by Noor at Kyoto")).toBeVisible();

  await openTab(page, "Map");
  const [flag] = (await settledMap(page, { flags: 1 })).flags;
  await page.mouse.click(flag.x, flag.y);
  await expect(shown(page, "Temples before breakfast")).toBeVisible();
});

test("Acceptance 6, Missing location: the place is empty, and a search result can be chosen", async ({
  page,
  member,
}) => {
  await composeWith(page, [jpegFile(await makePhoto())]);
  await button(page, /^Choose a place.*no location/).click();
  await page.getByLabel("Search for a place").fill("lisb");
  await button(sheet(page), /^Lisbon/).click();
  await button(page, "Publish").click();

  const [post] = await publishedPosts(member);
  expect(post).toMatchObject({ place: { name: "Lisbon" }, media: [{ lat: null, lng: null }] });
});

test("items can be added, reordered and removed, and the member's own choices stand", async ({
  page,
  member,
}) => {
  const sideways = await makePhoto({
    width: 4032,
    height: 3024,
    orientation: 6,
    at: KYOTO,
    taken: "2026:04:03 10:00:00",
  });
  const clear = await sharp({ create: { width: 60, height: 40, channels: 4, background: "#0000" } })
    .png()
    .toBuffer();
  await composeWith(page, [jpegFile(sideways), jpegFile(await makePhoto({ at: LISBON }))]);
  await button(page, "No place").click();
  await chooseFiles(page, button(page, /^Add more/), [jpegFile(clear, "misnamed.jpg")]);
  await button(page, "Item 3 of 3").click();
  await button(page, "Make it the cover").click();
  await button(page, "Remove item 3").click();
  await button(page, /^Public/).click();
  await page.getByRole("radio", { name: /^Private/ }).click();
  await button(page, "Publish").click();

  const [post] = await publishedPosts(member);
  expect(post).toMatchObject({
    place: null,
    visibility: "private",
    media: [{ width: 60 }, { width: 1536, height: 2048, takenAt: "2026-04-03T10:00:00.000+09:00" }],
  });
  expect(await quarterColours(await download(post.media[0].url))).toEqual(Array(4).fill("white"));
  expect(await quarterColours(await download(post.media[1].url))).toEqual(UPRIGHT);
});

test("bad files are named with their cause, and the rest and the caption stay", async ({
  page,
  member,
  server,
}, testInfo) => {
  const files = {
    "notes.txt": "Dear diary",
    "half.jpg": (await noisyPhoto(800, 600)).subarray(0, 90_000),
    "empty.jpg": "",
    "huge.jpg": "",
    "good.jpg": await makePhoto(),
  };
  for (const [name, bytes] of Object.entries(files))
    await writeFile(testInfo.outputPath(name), bytes);
  await truncate(testInfo.outputPath("huge.jpg"), 201 * 1024 * 1024);

  await composeWith(page, [jpegFile(await makePhoto())]);
  await page.getByLabel("Caption").fill("Still here");
  await chooseFiles(
    page,
    button(page, /^Add more/),
    Object.keys(files).map((name) => testInfo.outputPath(name)),
  );
  for (const cause of [
    "notes.txt isn't a picture",
    "half.jpg is damaged or cut short",
    "empty.jpg is empty",
    "huge.jpg is larger than 200 MB",
  ]) {
    await expect(sheet(page)).toContainText(cause);
  }
  await button(page, "OK").click();
  await button(page, "Publish").click();

  expect((await publishedPosts(member))[0]).toMatchObject({
    caption: "Still here",
    media: { length: 2 },
  });
  expect(await server.storedFiles()).toHaveLength(6);
});

test("a tenth photo and a caption that is too long are refused in place", async ({
  page,
  member: _,
}) => {
  const photo = await makePhoto({ width: 80, height: 60 });
  await composeWith(page, [jpegFile(photo)]);
  await chooseFiles(
    page,
    button(page, /^Add more/),
    [2, 3, 4, 5, 6, 7, 8, "half", 9, 10].map((name) =>
      jpegFile(name === "half" ? photo.subarray(0, photo.length / 2) : photo, `${name}.jpg`),
    ),
  );
  for (const words of ["2 files were left out", "half.jpg is damaged", "10.jpg didn't fit"])
    await expect(sheet(page)).toContainText(words);
  await button(page, "OK").click();

  await page.getByLabel("Caption").fill("a".repeat(501));
  await expect(shown(page, "Use at most 500 characters.")).toBeVisible();
  await expect(button(page, "Publish")).toBeDisabled();
  await page.getByLabel("Caption").fill(`${"a".repeat(499)}👨‍👩‍👧‍👦`);
  await expect(button(page, "Publish")).toBeEnabled();
});

test("the feed loads more as it scrolls, and refreshes from the top", async ({ page, server }) => {
  const author = await server.signUp();
  for (let number = 1; number <= 24; number++) await author.publish({ caption: `Stop ${number}.` });
  await page.goto("/");
  await shown(page, "Stop 24.").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(shown(page, "Stop 1.")).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });

  await author.publish({ caption: "Just in" });
  await button(page, "Refresh").click();
  await expect(shown(page, "Just in")).toBeInViewport();
});

test("a feed behind another screen loads no further pages", async ({ page, member }) => {
  for (let number = 1; number <= 21; number++) await member.publish();
  const laterPages = [];
  page.on(
    "request",
    (request) => request.url().includes("feed?cursor") && laterPages.push(request.url()),
  );
  await button(page, "Refresh").click();
  await button(page, /^Comment/)
    .first()
    .click();
  await page.getByLabel("Add a comment").fill("Taking my time");
  await button(page, "Send").click();
  await expect
    .poll(async () => (await member.get("/feed")).data.some(({ commentCount }) => commentCount))
    .toBe(true);
  expect(laterPages).toEqual([]);
});
