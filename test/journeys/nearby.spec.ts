import { TOWNS } from "../support/footprints";
import { expect, test } from "../support/journey";
import { KYOTO, LISBON, makePhoto } from "../support/photos";
import {
  button,
  composeWith,
  jpegFile,
  openTab,
  publishedPosts,
  sheet,
  shown,
} from "../support/steps";

const TOWER = { id: "sight:belem-tower", lat: 38.6917, lng: -9.2158 };

const heading = (page, name) => page.getByRole("heading", { name, exact: true });
const radius = (page, name) => page.getByRole("radio", { name, exact: true });
const placeRow = (page, name) => page.getByRole("link", { name });
const tiles = (page) => page.getByRole("button", { name: /Ben Traveller/ });

async function standAt(context, { lat, lng }) {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: lat, longitude: lng });
}

test.beforeEach(async ({ server }) => {
  const ben = await server.signUp("Ben Traveller");
  for (const placeId of [TOWNS.lisbon, TOWER.id, TOWNS.porto]) await ben.publish({ placeId });
});

test("Acceptance 10, Nearby with permission denied: the search fallback shows, and a searched city lists its posts", async ({
  page,
  context,
  member: _,
}) => {
  await context.grantPermissions([]);
  await openTab(page, "Nearby");
  await expect(heading(page, "Turn on location to see nearby")).toBeVisible();

  await page.getByLabel("Search for a place").fill("lisobn");
  await button(page, /^Lisbon Portugal/).click();
  await expect(heading(page, "Near Lisbon")).toBeVisible();
  // The tower is 8 km from the centre, outside the radius.
  await expect(tiles(page)).toHaveText(["Lisbon", "7.7 km"]);
  await expect(placeRow(page, "Lisbon")).toContainText("2 posts");

  await button(page, "Use my location").click();
  await standAt(context, KYOTO);
  await button(page, "Allow location").click();
  await expect(heading(page, "Near Kyoto")).toBeVisible();
});

test("Nearby follows the radius, sends a rounded position, and leads to a place and its town", async ({
  page,
  context,
  member: _,
}) => {
  await standAt(context, LISBON);
  const asked = page.waitForRequest(/\/v1\/nearby/);
  await openTab(page, "Nearby");
  expect((await asked).url()).toContain("lat=38.722&lng=-9.139&radiusKm=5");
  await expect(radius(page, "5 km")).toBeChecked();
  await expect(placeRow(page, "Lisbon")).toContainText("You're here");
  await expect(tiles(page)).toHaveCount(1);

  await radius(page, "25 km").click();
  await expect(tiles(page)).toHaveCount(2);
  await placeRow(page, "Belém Tower").click();
  await expect(heading(page, "Belém Tower")).toBeVisible();
  await expect(shown(page, "Lisbon, Portugal")).toBeVisible();
  await expect(page.getByRole("img", { name: "Map of Belém Tower" })).toBeVisible();
  await expect(tiles(page)).toHaveCount(1);

  await placeRow(page, "All of Lisbon").click();
  await expect(heading(page, "2 posts")).toBeVisible();
  await tiles(page).nth(1).click();
  await expect(page).toHaveURL(/\/posts\//);
});

test("an empty Nearby offers a wider radius, and search is there with location on", async ({
  page,
  context,
  member: _,
}) => {
  await standAt(context, { lat: 41.3, lng: -8.6 });
  await openTab(page, "Nearby");
  await expect(heading(page, "No posts within 5 km")).toBeVisible();
  await button(page, "Widen to 25 km").click();
  await expect(tiles(page)).toHaveText(["17 km"]);

  await button(page, "Search").click();
  await page.getByLabel("Search for a place").fill("Portugal");
  await button(page, "Portugal").click();
  await expect(tiles(page)).toHaveCount(3);
});

test("offline, Nearby reopens on its last results though the device has moved", async ({
  page,
  context,
  watchdog,
  member,
}) => {
  await standAt(context, LISBON);
  await openTab(page, "Nearby");
  await radius(page, "25 km").click();
  await expect(tiles(page)).toHaveCount(2);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('radiusKm\\":25'));

  watchdog.allow(/ERR_INTERNET_DISCONNECTED/);
  await context.route("**/v1/**", (route) => route.abort("internetdisconnected"));
  await standAt(context, KYOTO);
  await page.reload();
  await expect(shown(page, "You're offline. Showing your last results.")).toBeVisible();
  await expect(heading(page, "Near Lisbon")).toBeVisible();
  await expect(radius(page, "25 km")).toBeChecked();
  await expect(tiles(page)).toHaveCount(2);

  await member.publish({ placeId: TOWNS.kyoto });
  await context.unroute("**/v1/**");
  await expect(placeRow(page, "Kyoto")).toContainText("1 post");
});

test("a place opened from a link has a way back, and an unknown one says so", async ({
  page,
  watchdog,
  member: _,
}) => {
  await page.goto("/places/at:63.12:105.68");
  await expect(heading(page, "Unnamed place")).toBeVisible();
  await expect(heading(page, "No posts here yet")).toBeVisible();

  watchdog.allow(/404/);
  await page.goto("/places/town:0");
  await expect(heading(page, "Not available")).toBeVisible();
  await button(page, "Back").click();
  await expect(heading(page, "Turn on location to see nearby")).toBeVisible();
});

async function composeFromTwoTowns(page) {
  const shots = [KYOTO, LISBON, undefined, TOWER].map(async (at, hour) =>
    jpegFile(
      await makePhoto({ at, taken: `2026:04:03 1${hour}:00:00`, offset: "+00:00" }),
      `${hour}.jpg`,
    ),
  );
  await composeWith(page, await Promise.all(shots));
  await page.getByLabel("Caption").fill("Spring");
  await button(page, /^One post per place/).click();
}

test("photos from several towns can go out as one post per place", async ({ page, member }) => {
  await composeFromTwoTowns(page);
  await button(sheet(page), "Publish 2 posts").click();
  const posts = await publishedPosts(member, 2);
  expect(
    posts.map(({ place, media, caption }) => [place.name, media.length, caption]).sort(),
  ).toEqual([
    ["Kyoto", 1, "Spring"],
    ["Lisbon", 3, "Spring"],
  ]);
});

test("one post per place can be kept as drafts, to write each its own caption", async ({
  page,
  member: _,
}) => {
  await composeFromTwoTowns(page);
  await button(sheet(page), "Edit each as a draft").click();
  await expect(heading(page, "Drafts")).toBeVisible();
  await page.reload();
  await expect(page.getByText("Spring")).toHaveCount(2);
});
