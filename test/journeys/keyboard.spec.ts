import { expect, test } from "../support/journey";
import { settledMap } from "../support/map";
import { KYOTO, makePhoto } from "../support/photos";
import { button, chooseFiles, jpegFile, sheet, shown } from "../support/steps";

const MOST_TABS = 60;

const tab = (page, name) => page.getByRole("tab", { name, exact: true });
const radio = (page, name) => page.getByRole("radio", { name });

async function tabTo(control) {
  await expect(control).toBeEnabled();
  for (let presses = 0; presses < MOST_TABS; presses++) {
    if (await control.evaluate((element) => element.matches(":focus"))) break;
    await control.page().keyboard.press("Tab");
  }
  await expect(control).toBeFocused();
}

/** Reaches a control with Tab, sees that it shows the focus, and presses a key on it. */
async function press(control, key = "Enter") {
  await tabTo(control);
  await expect(control).toBeInViewport();
  await expect(control).toHaveCSS("outline-style", "auto");
  await control.page().keyboard.press(key);
}

async function typeInto(field, text) {
  await tabTo(field);
  await field.page().keyboard.type(text);
}

test("a guest signs up, publishes, likes, comments and moves about by keyboard alone", async ({
  page,
  server,
}) => {
  await page.goto("/");
  await press(button(page, "Sign in"));
  await expect(sheet(page)).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(button(page, "Sign in")).toBeFocused();

  await press(tab(page, "Camera"), "Space");
  await press(button(page, "New here? Sign up"));
  await typeInto(sheet(page).getByLabel("Name"), "Ana Lima");
  await typeInto(sheet(page).getByLabel("Email"), "ana@example.com");
  await typeInto(sheet(page).getByLabel("Password"), "a long enough password\n");

  const photo = jpegFile(await makePhoto({ at: KYOTO }));
  await chooseFiles(page, { click: () => press(button(page, "Library")) }, photo);
  await press(radio(page, "Warm"), "Space");
  await expect(radio(page, "Warm")).toBeChecked();
  await press(button(page, "Next"));
  await typeInto(page.getByLabel("Caption"), "No mouse needed");
  await press(button(page, /^Kyoto/));
  await typeInto(page.getByLabel("Search for a place"), "porto");
  await press(button(sheet(page), /^Porto/));
  await expect(button(page, /^Porto/)).toBeFocused();
  await press(button(page, "Publish"));

  await press(button(page, "Like, 0 likes"), "Space");
  await press(button(page, "Comment, 0 comments"));
  await typeInto(page.getByLabel("Add a comment"), "Nor here\n");
  await expect
    .poll(() => server.guest.getAll("/feed"))
    .toMatchObject([
      { caption: "No mouse needed", place: { name: "Porto" }, likeCount: 1, commentCount: 1 },
    ]);

  const place = page.getByRole("link", { name: /^Porto/ });
  await press(place);
  await expect(page).toHaveTitle("Porto · Wayflag");
  await press(button(page, "Back"));
  await expect(place).toBeFocused();
  await press(button(page, "Back"));
  await expect(button(page, "Comment, 1 comment")).toBeFocused();
  await expect(page).toHaveTitle("Wayflag");
});

test("the tabs come before the feed, and Space ticks photos and picks a visibility", async ({
  page,
  member,
}) => {
  await member.publish({ placeAt: KYOTO });
  await page.reload();
  await expect(shown(page, "Kyoto")).toBeVisible();
  await page.keyboard.press("Tab");
  await expect(tab(page, "Feed")).toBeFocused();

  await press(tab(page, "Me"));
  await press(page.getByRole("link", { name: "Travelogues" }));
  await press(button(page, "New"));
  await press(button(page, "See all 1 photo"));
  const tick = page.getByRole("checkbox");
  await press(tick, "Space");
  await expect(tick).toBeChecked();
  await page.keyboard.press("Space");
  await expect(tick).not.toBeChecked();
  await page.keyboard.press("Space");
  await press(button(page, "Next"));

  await press(button(page, /^Public/));
  await press(radio(page, /^Private/), "Space");
  await expect(sheet(page)).toBeHidden();
  await expect(button(page, /^Private/)).toBeFocused();
});

test("Tab goes down a long feed in order, and arrow keys turn a post's photos", async ({
  page,
  member,
}) => {
  const captions = Array.from({ length: 12 }, (_, number) => `Stop ${number}.`);
  for (const caption of captions.toReversed())
    await member.publish({ caption, media: [await member.photoItem(), await member.photoItem()] });
  await page.reload();

  const card = (caption) => page.getByRole("article").filter({ hasText: caption });
  await tabTo(card(captions[0]).getByRole("link"));
  for (const [index, next] of captions.slice(1).entries()) {
    await tabTo(button(card(captions[index]), "Send this post"));
    await expect(card(next)).toBeAttached();
    await page.keyboard.press("Tab");
    await expect(card(next).getByRole("link")).toBeFocused();
  }

  await press(button(card(captions.at(-1)), /^Comment/));
  await expect(button(page, "Next item")).toBeVisible();
  await press(button(page, "View photo 1 full screen"));
  await expect(sheet(page).locator(":focus")).toContainText("1 / 2");
  await page.keyboard.press("ArrowRight");
  await expect(sheet(page)).toContainText("2 / 2");
  await page.keyboard.press("Escape");
  await expect(button(page, "View photo 1 full screen")).toBeFocused();
});

test("arrow keys pan the Map", async ({ page, member }) => {
  await member.publish({ placeAt: KYOTO });
  await press(tab(page, "Map"));
  const [before] = (await settledMap(page, { flags: 1 })).flags;

  await press(page.getByRole("img", { name: "Map with 1 flag" }), "ArrowLeft");
  await page.keyboard.press("ArrowDown");
  await expect(async () => {
    const [after] = (await settledMap(page, { flags: 1 })).flags;
    expect(after.x - before.x).toBeCloseTo(80, -1);
    expect(after.y - before.y).toBeCloseTo(-80, -1);
  }).toPass({ timeout: 20_000 });
});
