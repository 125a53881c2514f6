import { readdir } from "node:fs/promises";
import { WEB_APP_DIR } from "@wayflag/backend/folders";
import { expect, test } from "../support/journey";
import { KYOTO, makePhoto, noisyPhoto } from "../support/photos";
import {
  button,
  composeWith,
  fillSignIn,
  jpegFile,
  openTab,
  postsOf,
  publishedPosts,
  sheet,
  shown,
  signOut,
} from "../support/steps";

async function openDrafts(page) {
  await openTab(page, "Me");
  await page.getByRole("link", { name: /^Drafts/ }).click();
}

test("Acceptance 9, Offline draft: Publish saves a draft that goes out when the network returns", async ({
  page,
  setOffline,
  member,
}) => {
  await setOffline(true);
  await composeWith(page, [jpegFile(await makePhoto({ at: KYOTO }))]);
  await expect(shown(page, "The place will be named later")).toBeVisible();
  await expect(button(page, "No place")).toBeVisible();
  await button(page, "Publish").click();
  await openDrafts(page);
  await expect(button(page, /No caption.*Waiting for a connection/)).toBeVisible();
  expect(await postsOf(member)).toEqual([]);

  // With the page's timers stopped, only the returning connection itself can start the upload.
  await page.clock.pauseAt(Date.now() + 1000);
  await Promise.all([page.waitForRequest("**/media/upload"), setOffline(false)]);
  await page.clock.resume();

  expect((await publishedPosts(member))[0].place.name).toBe("Kyoto");
  await expect(shown(page, "No drafts")).toBeVisible();
});

test("a caption and three photos survive the app being killed, and don't go out by themselves", async ({
  page,
  context,
  member,
}) => {
  await composeWith(page, Array(3).fill(jpegFile(await makePhoto())));
  await page.getByLabel("Caption").pressSequentially("Half a thought", { delay: 20 });
  const reopened = await context.newPage();
  await page.close();

  await reopened.goto("/");
  await openDrafts(reopened);
  await button(reopened, /Half a thought.*3 items.*Saved on this device/).click();
  await expect(reopened.getByLabel("Caption")).toHaveValue("Half a thought");
  expect(await postsOf(member)).toEqual([]);
  await button(reopened, "Publish").click();
  expect((await publishedPosts(member))[0].media).toHaveLength(3);
});

test("the chip shows the upload's bytes on every tab", async ({ page, context, member }) => {
  await composeWith(page, [jpegFile(await noisyPhoto(2000, 1500))]);
  const network = await context.newCDPSession(page);
  const limitUpload = (uploadThroughput) =>
    network.send("Network.emulateNetworkConditions", {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });
  await network.send("Network.enable");
  await limitUpload(30_000);
  await button(page, "Publish").click();
  for (const tab of ["Feed", "Me", "Camera"]) {
    await openTab(page, tab);
    await expect(button(page, /^Uploading 1 of 1 · [1-9]\d?%/)).toBeVisible();
  }
  await limitUpload(-1);
  await publishedPosts(member);
  await expect(button(page, /^Uploading/)).toBeHidden();
});

test("offline, saved posts still read, and likes and comments wait their turn", async ({
  page,
  server,
  setOffline,
  member,
  watchdog,
}) => {
  watchdog.allow(/404/);
  const author = await server.signUp();
  const doomed = await author.publish({ caption: "Soon gone" });
  const kept = await author.publish({ caption: "Here to stay" });
  await button(page, "Refresh").click();
  await expect(shown(page, "Here to stay")).toBeVisible();
  await setOffline(true);
  await expect(shown(page, "You're offline")).toBeVisible();

  const card = (caption) => page.getByRole("article").filter({ hasText: caption });
  for (const label of [/^Like/, /^Unlike/, /^Like/])
    await button(card("Here to stay"), label).click();
  for (const caption of ["Here to stay", "Soon gone"]) {
    await button(card(caption), /^Comment/).click();
    await page.getByLabel("Add a comment").fill("From the ferry");
    await button(page, "Send").click();
    await expect(shown(page, "Sending…")).toBeVisible();
    await button(page, "Back").click();
  }
  await author.delete(`/posts/${doomed.id}`);
  await setOffline(false);

  await expect(shown(page, "That post was deleted, so your comment wasn't sent.")).toBeVisible();
  await expect(card("Soon gone")).toBeHidden();
  await expect
    .poll(async () => (await member.get(`/posts/${kept.id}`)).data)
    .toMatchObject({ likeCount: 1, commentCount: 1 });
  await expect(button(page, "Unlike, 1 like")).toBeVisible();
  await expect(button(page, "Comment, 1 comment")).toBeVisible();
});

test("a hotel's sign-in page counts as offline, also across a restart", async ({
  page,
  context,
  member,
}) => {
  const { id } = await member.publish({ caption: "Before the hotel" });
  const likes = async () => (await member.get(`/posts/${id}`)).data.likeCount;
  await button(page, "Refresh").click();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain("Before the hotel");

  await context.route("**/v1/**", (route) =>
    route.fulfill({ contentType: "text/html", body: "<h1>Welcome, guest</h1>" }),
  );
  await button(page, /^Like/).click();
  await expect(shown(page, "You're offline")).toBeVisible();
  await page.reload();
  await expect(shown(page, "You're offline")).toBeVisible();
  await expect(button(page, "Unlike, 1 like")).toBeVisible();
  expect(await likes()).toBe(0);

  await context.unrouteAll();
  await expect.poll(likes).toBe(1);
});

test("one member's unsent draft is neither shown nor sent for the next, and waits for its owner", async ({
  page,
  server,
  setOffline,
  member,
}) => {
  const next = await server.signUp();
  await setOffline(true);
  await composeWith(page, [jpegFile(await makePhoto())]);
  await button(page, "Publish").click();
  await signOut(page);
  await setOffline(false);

  await button(page, "Sign in").click();
  await fillSignIn(page, next);
  await openDrafts(page);
  await expect(shown(page, "No drafts")).toBeVisible();
  await button(page, "Back").click();
  await signOut(page);
  expect(await server.storedFiles()).toEqual([]);

  await button(page, "Sign in").click();
  await fillSignIn(page, member);
  await publishedPosts(member);
  expect(await postsOf(next)).toEqual([]);
});

test("with two tabs open, one sends and both show the post", async ({
  page,
  context,
  server,
  member,
}) => {
  const second = await context.newPage();
  await second.goto("/");
  await composeWith(second, [jpegFile(await makePhoto())]);
  await second.getByLabel("Caption").fill("From the second tab");
  await button(second, "Publish").click();

  await publishedPosts(member);
  for (const tab of [page, second])
    await expect(tab.getByRole("article")).toContainText("From the second tab");
  expect(await server.storedFiles()).toHaveLength(3);
});

test("a draft can be saved and discarded", async ({ page, member }) => {
  await composeWith(page, [jpegFile(await makePhoto())]);
  await button(page, "Save draft").click();
  await openDrafts(page);
  await button(page, "Draft options").click();
  await button(sheet(page), "Discard").click();
  await expect(sheet(page)).toContainText("Discard this draft?");
  await button(sheet(page), "Discard").click();
  await expect(shown(page, "No drafts")).toBeVisible();
  expect(await postsOf(member)).toEqual([]);
});

test("once a member's feed has shown, the browser fetches all the rest of the app", async ({
  page,
  member: _,
}) => {
  const code = (await readdir(WEB_APP_DIR, { recursive: true })).filter((file) =>
    /\.(js|wasm)$/.test(file),
  );
  const fetched = () =>
    page.evaluate(() =>
      performance.getEntriesByType("resource").map(({ name }) => new URL(name).pathname.slice(1)),
    );
  await expect.poll(fetched).toEqual(expect.arrayContaining(code));
});
