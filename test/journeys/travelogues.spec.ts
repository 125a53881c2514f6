import { expect, test } from "../support/journey";
import { KYOTO, LISBON, makePhoto } from "../support/photos";
import {
  button,
  chooseFiles,
  jpegFile,
  openTab,
  publishedPosts,
  sheet,
  shown,
} from "../support/steps";
import { writeTravelogue } from "../support/travelogues";

test.use({ timezoneId: "Pacific/Auckland" });

const OSAKA = { lat: 34.6937, lng: 135.5023 };
const TOKYO = { lat: 35.6895, lng: 139.6917 };

/** A photo's width tells its place in the list, so that the order can be read from the result. */
const filesOf = (shots) =>
  Promise.all(
    shots.map(async (shot, index) =>
      jpegFile(await makePhoto({ width: 600 + index, height: 200, ...shot }), `${index}.jpg`),
    ),
  );

async function openTravelogues(page) {
  await openTab(page, "Me");
  await page.getByRole("link", { name: /^Travelogues/ }).click();
}

async function startWith(page, files) {
  await openTravelogues(page);
  await button(page, "New").click();
  if (files) await chooseFiles(page, button(page, "Choose photos"), files);
}

async function chooseDates(page, first, last) {
  await button(page, "Choose dates").click();
  await sheet(page).getByLabel("First day").fill(first);
  await sheet(page).getByLabel("Last day").fill(last);
  await button(page, "Show photos").click();
}

async function takeAllPhotos(page, count) {
  await button(page, new RegExp(`^See all ${count} photo`)).click();
  await button(page, "All").click();
  await button(page, "Next").click();
}

async function published(page, member) {
  await expect(button(page, "Travelogue options")).toBeVisible({ timeout: 90_000 });
  const [{ id }] = await member.getAll(`/users/${member.id}/travelogues`);
  return (await member.get(`/travelogues/${id}`)).data;
}

const outline = ({ blocks }) => blocks.map((block) => block.text ?? block.media.width - 600);

for (const [where, spots, routeKind, stops] of [
  ["across towns", [TOKYO, TOKYO, TOKYO, KYOTO, KYOTO, KYOTO, OSAKA, OSAKA], "places", 3],
  [
    "within one town",
    Array.from({ length: 8 }, (_, step) => ({ lat: 43.4631 + step * 0.001, lng: 11.8781 })),
    "walk",
    5,
  ],
]) {
  test(`Acceptance 7, Travelogue ${where}: five of eight photos and two texts, in order, with a route`, async ({
    page,
    member,
    server,
  }) => {
    await page.setViewportSize({ width: 390, height: 1800 });
    await startWith(
      page,
      (
        await filesOf(
          spots.map((at, index) => ({ at, taken: `2026:04:0${3 + (index >> 2)} 1${index}:00:00` })),
        )
      ).reverse(),
    );
    await expect(button(page, /3–4 April 2026 · 8 photos/)).toBeVisible();
    await chooseDates(page, "03/04/2026", "04/04/2026");
    for (const hour of [17, 10, 14, 12, 16])
      await page.getByRole("checkbox", { name: `Photo at ${hour}:00` }).click();
    await button(page, "Next").click();

    await button(page, "Add text").first().click();
    await page.getByLabel("Text", { exact: true }).fill("We set off early.");
    await button(page, "Add text").last().click();
    await page.getByLabel("Text", { exact: true }).nth(1).fill("And home again.");
    await button(page, "Publish").click();
    if (routeKind === "walk") {
      await expect(sheet(page).getByLabel("Route with 5 stops")).toBeVisible();
      await button(sheet(page), "Publish").click();
    }

    const travelogue = await published(page, member);
    expect(outline(travelogue)).toEqual(["We set off early.", 0, 2, 4, 6, 7, "And home again."]);
    expect(travelogue.route).toMatchObject({ kind: routeKind, stops: { length: stops } });
    await expect(page.getByLabel(`Route with ${stops} stops`)).toBeVisible();
    for (const [index, { mediaId }] of travelogue.blocks.slice(1, 6).entries()) {
      await expect(
        button(page, `Photo ${index + 1} of 5`).locator(`img[src*="${mediaId}"]`),
      ).toBeVisible();
    }
    await expect(shown(page, "Day 2 · Saturday 4 April")).toBeVisible();
    expect(await server.storedFiles()).toHaveLength(5 * 3);
  });
}

test("a trip is proposed without any position leaving the device, and its places join the map", async ({
  page,
  member,
}) => {
  const shots = [KYOTO, KYOTO, OSAKA, OSAKA].map((at, index) => ({
    at,
    taken: `2026:04:0${3 + index * 2} 10:00:00`,
  }));
  await member.publish({
    visibility: "private",
    placeAt: KYOTO,
    media: [await member.photoItem(KYOTO)],
  });
  const sent = [];
  page.on("request", (request) => sent.push(request.url() + request.postData()));

  await startWith(page, [
    ...(await filesOf(shots)),
    jpegFile(Buffer.from("not a photo"), "broken.jpg"),
  ]);
  await expect(sheet(page)).toContainText("broken.jpg isn't a picture");
  await button(page, "OK").click();
  await button(page, /^Ky[oō]to and [OŌ]saka · 3–9 April 2026 · 4 photos$/).click();
  expect(sent.join()).not.toMatch(/135\.\d/);

  await button(page, "Next").click();
  await expect(page.getByLabel("Title")).toHaveValue(/^Ky[oō]to and [OŌ]saka$/);
  await expect(shown(page, "From a private post")).toBeVisible();
  await expect(button(page, "Place: Osaka").first()).toBeVisible();
  await button(page, "Publish").click();
  await expect(sheet(page)).toContainText("1 photo is from a private post");
  await button(sheet(page), "Publish").click();
  await published(page, member);

  await button(page, /^Add 1 place to your map/).click();
  expect((await publishedPosts(member, 2))[0]).toMatchObject({
    visibility: "private",
    place: { name: "Osaka" },
  });
});

test("a range of one day holds a photo from late that evening, in any viewer's zone", async ({
  page,
  member: _,
}) => {
  await startWith(
    page,
    await filesOf(
      ["24 23:55", "25 23:50", "26 00:05"].map((time) => ({
        taken: `2025:12:${time}:00`,
        offset: "-08:00",
      })),
    ),
  );
  await expect(button(page, "See all 3 photos")).toBeVisible();
  await button(page, "Choose dates").click();
  await page.getByLabel("First day").fill("31/11/2025");
  await expect(sheet(page).getByRole("alert")).toHaveText("Use day/month/year.");
  await page.getByLabel("First day").fill("26/12/2025");
  await sheet(page).getByTestId("react-native-paper-dates-day-2025-11-25").click();
  await expect(page.getByLabel("First day")).toHaveValue("25/12/2025");
  await button(page, "Show photos").click();
  await expect(page.getByRole("checkbox")).toHaveAccessibleName("Photo at 23:50");
});

test("the builder keeps what was typed, refuses long text in place, and asks for a place", async ({
  page,
  member,
}) => {
  await startWith(page, await filesOf([{}, {}]));
  await takeAllPhotos(page, 2);
  await page.getByLabel("Title").fill("t".repeat(81));
  await expect(shown(page, "Use at most 80 characters.")).toBeVisible();
  await expect(button(page, "Publish")).toBeDisabled();
  await page.reload();
  await expect(page.getByLabel("Title")).toHaveValue("t".repeat(81));

  await page.getByLabel("Title").fill("Somewhere");
  await button(page, "Publish").click();
  await expect(sheet(page)).toContainText("Where was this trip?");
  await page.getByLabel("Search for a place").fill("porto");
  await button(sheet(page), /^Porto/).click();
  await button(page, "Publish").click();
  expect((await published(page, member)).blocks).toMatchObject(
    Array(2).fill({ place: { name: "Porto" } }),
  );
});

test("a travelogue built offline goes out by itself, with its places named", async ({
  page,
  setOffline,
  member,
}) => {
  await setOffline(true);
  await startWith(
    page,
    await filesOf([
      { at: LISBON, taken: "2026:05:01 10:00:00" },
      { at: KYOTO, taken: "2026:05:03 10:00:00" },
    ]),
  );
  await takeAllPhotos(page, 2);
  await button(page, "Publish").click();
  await expect(shown(page, "Waiting for a connection")).toBeVisible();
  await setOffline(false);
  expect((await published(page, member)).blocks.map(({ place }) => place.name)).toEqual([
    "Lisbon",
    "Kyoto",
  ]);
});

test("an edit on a stale copy doesn't overwrite the newer one, and the member keeps their text", async ({
  page,
  member,
  watchdog,
}) => {
  watchdog.allow(/409/);
  const { id } = await writeTravelogue(member, [KYOTO, OSAKA]);
  await page.goto(`/travelogues/${id}`);
  await button(page, "Travelogue options").click();
  await button(page, "Edit").click();
  await page.getByLabel("Title").fill("Written here");
  await member.patch(`/travelogues/${id}`, { title: "Written elsewhere" });
  await button(page, "Save changes").click();

  await button(page, "Review and use my version").click();
  await expect(page.getByLabel("Title")).toHaveValue("Written here");
  expect((await member.get(`/travelogues/${id}`)).data.title).toBe("Written elsewhere");
  await button(page, "Save changes").click();
  expect((await published(page, member)).title).toBe("Written here");

  await button(page, "Travelogue options").click();
  await button(page, "Delete").click();
  await button(page, "Delete travelogue").click();
  await expect(shown(page, "No travelogues yet")).toBeVisible();
});

test("a secret link opens for someone with no account, until it is revoked", async ({
  page,
  member,
  anotherBrowser,
  watchdog,
}) => {
  watchdog.allow(/404/);
  await writeTravelogue(member, [KYOTO], { title: '<script> and "quotes"', visibility: "private" });
  await openTravelogues(page);
  await page.getByRole("link", { name: /quotes/ }).click();
  await button(page, "Secret link").click();
  await button(page, "Make a link").click();
  const { pathname } = new URL(await sheet(page).getByLabel("Link", { exact: true }).inputValue());

  const relative = await anotherBrowser();
  await relative.goto(pathname);
  await expect(relative.getByRole("heading", { name: '<script> and "quotes"' })).toBeVisible();
  await expect(button(relative, "Photo 1 of 1").locator('img[src*="/links/"]')).toHaveJSProperty(
    "naturalWidth",
    120,
  );

  await button(page, "Revoke link").click();
  await expect(button(page, "Make a link")).toBeVisible();
  await relative.reload();
  await expect(shown(relative, "This link no longer works")).toBeVisible();
});

test("hiding or deleting a post names the travelogue that shows its photo", async ({
  page,
  member,
}) => {
  const post = await member.publish();
  await writeTravelogue(member, [], {
    title: "Spring in Japan",
    blocks: [{ kind: "photo", mediaId: post.media[0].id }],
  });
  await page.goto(`/posts/${post.id}`);
  await button(page, "Post options").click();
  await button(page, "Edit").click();
  await button(page, /^Public/).click();
  await page.getByRole("radio", { name: /^Private/ }).click();
  await button(page, "Save changes").click();
  await expect(sheet(page)).toContainText("still show in your shared travelogue “Spring in Japan”");
  await button(sheet(page), "Save changes").click();

  await button(page, "Post options").click();
  await button(page, "Delete").click();
  await expect(sheet(page)).toContainText("“Spring in Japan”");
});

test("a travelogue of 500 blocks mounts only what is near the screen, and shows on its author's profile", async ({
  page,
  server,
  member: _,
}) => {
  const author = await server.signUp();
  const { media } = await author.publish();
  const blocks = Array.from({ length: 250 }, (_, index) => [
    { kind: "photo", mediaId: media[0].id },
    { kind: "text", text: `Mile ${index}` },
  ]).flat();
  await writeTravelogue(author, [], { title: "The long way", blocks });
  await page.goto(`/members/${author.id}`);
  await page.getByRole("link", { name: /The long way/ }).click();
  await expect(button(page, "Photo 1 of 250")).toBeVisible();
  expect(await button(page, /^Photo \d+ of 250/).count()).toBeLessThan(20);
});
