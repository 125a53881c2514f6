import { randomUUID } from "node:crypto";
import { expect, test } from "../support/journey";
import { KYOTO, makePhoto } from "../support/photos";
import {
  button,
  chooseFiles,
  jpegFile,
  openTab,
  sheet,
  shown,
  signIn,
  signOut,
} from "../support/steps";

async function openNewestPost(page) {
  await button(page, "Refresh").click();
  await button(page, /^Photo by/)
    .first()
    .click();
  await expect(page.getByRole("heading", { name: "Comments" })).toBeVisible();
}

async function startEditing(page) {
  await openNewestPost(page);
  await button(page, "Post options").click();
  await button(page, "Edit").click();
}

test("Acceptance 8, Editing a published post: a new place and photo show, marked edited", async ({
  page,
  member,
}) => {
  const { id } = await member.publish({ placeAt: KYOTO });
  await startEditing(page);
  await button(page, /^Kyoto/).click();
  await page.getByLabel("Search for a place").fill("osaka");
  await button(sheet(page), /^Osaka/).click();
  await chooseFiles(page, button(page, /^Add more/), [jpegFile(await makePhoto())]);
  await expect(button(page, "Item 2 of 2")).toBeVisible();
  await button(page, "Save changes").click();

  await expect(shown(page, "1 / 2")).toBeVisible();
  await expect(shown(page, "edited")).toBeVisible();
  await expect(page.getByRole("link", { name: /^Osaka/ })).toBeVisible();
  expect((await member.get(`/posts/${id}`)).data).toMatchObject({
    place: { name: "Osaka" },
    media: { length: 2 },
  });
  await button(page, "Back").click();
  await expect(page.getByRole("article")).toContainText(/edited.*Osaka/);
});

test("an edit on a stale copy is refused, and the member keeps what they wrote", async ({
  page,
  member,
  watchdog,
}) => {
  watchdog.allow(/409/);
  const { id } = await member.publish({ caption: "First" });
  const caption = async () => (await member.get(`/posts/${id}`)).data.caption;
  await startEditing(page);
  await page.getByLabel("Caption").fill("Written here");
  await member.patch(`/posts/${id}`, { caption: "Written elsewhere" });
  await button(page, "Save changes").click();
  await button(page, "Back").click();

  await button(page, /not sent/).click();
  await button(page, /Written here.*changed elsewhere/).click();
  expect(await caption()).toBe("Written elsewhere");
  await button(page, /^Review and use my version/).click();
  await button(page, "Save changes").click();
  await expect.poll(caption).toBe("Written here");
});

test("a saved edit of a private post shows its photo after the photo's URL has ended", async ({
  page,
  member,
  watchdog,
}) => {
  watchdog.allow(/404/);
  const { id } = await member.publish({ visibility: "private" });
  await page.goto(`/posts/${id}`);
  await button(page, "Post options").click();
  await button(page, "Edit").click();
  await page.getByLabel("Caption").fill("For later");
  const draftUrl = page.url();
  await page.goto("/");
  await signOut(page);
  await signIn(page, member);

  const loaded = page.waitForResponse(
    (answer) => answer.url().includes("thumbnail") && answer.ok(),
  );
  await page.goto(draftUrl);
  await loaded;
  await expect(page.getByLabel("Caption")).toBeVisible();
});

test("deleting a post empties every list and removes its files", async ({
  page,
  member,
  server,
}) => {
  await member.publish();
  await openTab(page, "Me");
  await expect(button(page, /^Photo by/)).toBeVisible();
  await openTab(page, "Feed");
  await openNewestPost(page);
  await button(page, "Post options").click();
  await button(page, "Delete").click();
  await button(page, "Delete post").click();

  await expect(shown(page, "No posts yet – be the first")).toBeVisible();
  await openTab(page, "Me");
  await expect(shown(page, "Nothing posted yet")).toBeVisible();
  await expect.poll(server.storedFiles).toEqual([]);
});

test("comments are written, counted, and deleted by the post's author", async ({
  page,
  member,
  server,
}) => {
  const { id } = await member.publish();
  await (
    await server.signUp()
  ).post(`/posts/${id}/comments`, { id: randomUUID(), text: "Buy my course" });
  await openNewestPost(page);
  await button(page, "Comment options").click();
  await button(page, "Delete comment").click();
  await page.getByLabel("Add a comment").fill("Thanks for looking");
  await page.keyboard.press("Enter");

  await expect
    .poll(() => member.getAll(`/posts/${id}/comments`))
    .toMatchObject([{ text: "Thanks for looking" }]);
  await expect(shown(page, "Thanks for looking")).toBeVisible();
  await expect(shown(page, "Buy my course")).toBeHidden();
  await expect(button(page, "Comment, 1 comment")).toBeVisible();
});

test.describe("by touch", () => {
  test.use({ hasTouch: true });

  test("a hard flick, a short one and a drag that ends at rest each turn the carousel by one photo", async ({
    page,
    context,
    member,
  }) => {
    const touches = await context.newCDPSession(page);
    /** The events carry their own times, so the speed is the same on a busy machine. */
    async function swipe(from, to, pixelsPerSecond) {
      const start = Date.now() / 1000;
      const send = (type, x, rest = 0) =>
        touches.send("Input.dispatchTouchEvent", {
          type,
          touchPoints: type === "touchEnd" ? [] : [{ x, y: 180 }],
          timestamp: start + Math.abs(x - from) / (pixelsPerSecond || 500) + rest,
        });
      await send("touchStart", from);
      for (let step = 1; step <= 8; step++)
        await send("touchMove", from + ((to - from) * step) / 8);
      // A finger at rest slips back a little.
      const rests = pixelsPerSecond ? [0] : [0.3, 0.32, 0.34];
      for (const [slip, rest] of rests.entries())
        await send("touchMove", to + slip * Math.sign(from - to), rest);
      await send("touchEnd", to, rests.at(-1));
    }
    await member.publish({ media: await Promise.all([1, 2, 3].map(() => member.photoItem())) });
    await openNewestPost(page);
    await expect(button(page, "Next item")).toBeVisible();

    for (const [from, to, speed, number] of [
      [320, 40, 4000, 2],
      [320, 40, 4000, 3],
      [100, 180, 900, 2],
      [40, 330, 0, 1],
      [40, 330, 0, 1],
      [320, 40, 0, 2],
    ]) {
      await swipe(from, to, speed);
      await expect(shown(page, `${number} / 3`)).toBeVisible();
      await expect(button(page, `View photo ${number} full screen`)).toBeInViewport({ ratio: 1 });
    }
  });

  test("a double tap likes, the carousel swipes, and the viewer zooms by pinch", async ({
    page,
    context,
    member,
  }) => {
    const touches = await context.newCDPSession(page);
    async function glide(...fingers) {
      const at = (share) =>
        fingers.map(([from, to, y], id) => ({ id, x: from + (to - from) * share, y }));
      await touches.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: at(0) });
      for (let step = 1; step <= 12; step++)
        await touches.send("Input.dispatchTouchEvent", {
          type: "touchMove",
          touchPoints: at(step / 12),
        });
      await touches.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
    }
    await member.publish({ media: [await member.photoItem(), await member.photoItem()] });
    await openNewestPost(page);
    // The first photo stands in for the carousel until its code has loaded.
    await expect(button(page, "Next item")).toBeVisible();
    await button(page, "View photo 1 full screen").dblclick();
    await expect(button(page, "Unlike, 1 like")).toBeVisible();

    await glide([320, 40, 180]);
    await expect(shown(page, "2 / 2")).toBeVisible();
    await button(page, "View photo 2 full screen").click();
    const photo = sheet(page).getByRole("img", { name: "Photo 2 of 2" }).last();
    await expect(photo).toBeInViewport();
    await glide([170, 60, 300], [220, 330, 300]);
    await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(390 * 2);
  });
});
