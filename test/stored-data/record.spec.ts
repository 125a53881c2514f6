import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { cp, readdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "../support/journey";
import { dataOf } from "../support/members";
import { say } from "../support/people";
import { KYOTO, LISBON, makePhoto } from "../support/photos";
import { button, composeWith, jpegFile, shown } from "../support/steps";
import { writeTravelogue } from "../support/travelogues";
import { makeVideo, publishVideo } from "../support/videos";
import { readBrowserStore } from "./browser-store";

// Not a check but a recorder: it keeps what this version stores as the next format-N folder.
test("record the stored data of this version", async ({
  page,
  context,
  server,
  member,
  watchdog,
}) => {
  watchdog.allow(/ERR_FAILED|WebSocket/);
  const [friend, blocked] = [await server.signUp("Friend"), await server.signUp("Blocked")];
  await member.patch("/me", {
    bio: "Slow trains",
    avatarKey: (await member.photoItem()).storageKey,
  });
  await publishVideo(member, [
    await makeVideo({ seconds: 1, width: 64, height: 48, sound: false }),
  ]);
  await member.publish({ visibility: "private", placeAt: { lat: -24.5, lng: 15.5 } });
  const post = await member.publish({
    caption: "Temples",
    placeAt: KYOTO,
    media: [await member.photoItem(KYOTO)],
  });
  await friend.post(`/posts/${post.id}/comments`, { id: randomUUID(), text: "Lovely" });
  await friend.put(`/posts/${post.id}/like`);
  await say(friend, member, "Where next?");
  await member.put(`/users/${blocked.id}/block`);
  const travelogue = await writeTravelogue(member, [KYOTO, LISBON], { visibility: "private" });
  const { token } = dataOf(await member.post(`/travelogues/${travelogue.id}/link`));

  const answers = {};
  for (const path of [
    "/me",
    "/me/blocks",
    "/me/footprints",
    `/users/${member.id}/posts`,
    `/posts/${post.id}/comments`,
    `/users/${friend.id}/messages`,
    `/links/${token}`,
  ]) {
    answers[path] = dataOf(await member.get(path));
  }

  // From here on nothing that the member does arrives, so it all stays on the device.
  await context.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await context.route("**/v1/**", (route) =>
    route.request().method() === "GET" ? route.continue() : undefined,
  );
  const photo = [jpegFile(await makePhoto({ width: 64, height: 48, at: LISBON }))];
  for (const [caption, ending] of [
    ["Only saved", "Save draft"],
    ["Waiting to go", "Publish"],
  ]) {
    await composeWith(page, photo);
    await page.getByLabel("Caption").fill(caption);
    await button(page, ending).click();
  }
  await expect(shown(page, /^Uploading/)).toBeVisible();

  for (const path of [`/posts/${post.id}`, `/messages/${friend.id}`]) {
    await page.goto(path);
    await page.getByRole("textbox").fill("Sent late");
    await page.keyboard.press("Enter");
    await expect(shown(page, /Sending|Pending/)).toBeVisible();
  }
  await page.goto(`/posts/${post.id}`);
  await button(page, /^Like/).click();
  await expect(button(page, /^Unlike/)).toBeVisible();
  await page.goto(`/travelogues/${travelogue.id}`);
  await button(page, "Travelogue options").click();
  await button(page, "Edit").click();
  await page.getByLabel("Title").fill("Half renamed");

  const device = await readBrowserStore(await context.newPage());
  const earlier = (await readdir(import.meta.dirname)).filter((name) => name.startsWith("format-"));
  const folder = join(import.meta.dirname, `format-${earlier.length + 1}`);
  await cp(server.mediaDir, join(folder, "media"), { recursive: true });

  const dump = execFileSync(
    "pg_dump",
    [
      "--inserts",
      "--no-owner",
      "--no-privileges",
      "--exclude-schema=graphile_worker",
      server.env.DATABASE_URL,
    ],
    { encoding: "utf8" },
  );
  const withoutUrls = (key, value) => (/url$/i.test(key) ? undefined : value);
  const ids = { post: post.id, travelogue: travelogue.id, friend: friend.id };
  await writeFile(join(folder, "database.sql"), dump.replace(/^(--.*|\\.*|)\n/gm, ""));
  await writeFile(join(folder, "device.json"), JSON.stringify(device, null, 1));
  await writeFile(
    join(folder, "expected.json"),
    JSON.stringify({ refreshToken: member.refreshToken, ids, answers }, withoutUrls, 1),
  );
});
