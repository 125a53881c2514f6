import { readFile } from "node:fs/promises";
import { strFromU8, unzipSync } from "fflate";
import { expect, test } from "../support/journey";
import { download, KYOTO, LISBON, makePhoto, quarterColours, UPRIGHT } from "../support/photos";
import { button, chooseFiles, jpegFile, openTab, sheet, shown } from "../support/steps";

const link = (page, name) => page.getByRole("link", { name });

async function openSettings(page) {
  await openTab(page, "Me");
  await button(page, "Settings").click();
}

async function enterMailedCode(page, server, email) {
  await expect(shown(page, `We sent six digits to ${email}`)).toBeVisible();
  await page.getByLabel("Code", { exact: true }).fill(server.codeFor(email));
}

test("an edited profile opens from its shared link, and shows and counts nothing private", async ({
  page,
  context,
  server,
  member,
  anotherBrowser,
}) => {
  const name = '<script>"Ana"';
  await member.publish({ placeAt: KYOTO });
  await member.publish({ placeAt: LISBON, visibility: "private" });
  await openTab(page, "Me");
  await button(page, /^Edit profile/).click();
  await chooseFiles(page, button(page, "Add a photo"), [
    jpegFile(await makePhoto({ orientation: 6 })),
  ]);
  await expect(button(page, "Remove photo")).toBeVisible();
  await page.getByLabel("Name").fill(name);
  await page.getByLabel("Bio").fill("Slow trains.");
  await button(page, "Back").click();
  await button(sheet(page), "Cancel").click();
  await button(page, "Save").click();
  await expect(page.getByRole("group", { name: "2 Countries" })).toBeVisible();
  expect(await quarterColours(await download((await member.get("/me")).data.avatarUrl))).toEqual(
    UPRIGHT,
  );

  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.evaluate(() => delete Navigator.prototype.share);
  await button(page, "Share profile").click();
  await expect(shown(page, "Link copied.")).toBeVisible();
  const url = new URL(await page.evaluate(() => navigator.clipboard.readText()));
  expect(url.origin).toBe("https://wayflag.example");

  const visitors = await anotherBrowser(await server.signUp());
  await visitors.goto(url.pathname);
  await expect(shown(visitors, name)).toBeVisible();
  await expect(shown(visitors, "Slow trains.")).toBeVisible();
  await expect(visitors.getByRole("group")).toHaveText(["1Country", "1City", "1Post"]);
  await expect(button(visitors, /^Photo by/)).toHaveCount(1);
});

test("a mistyped address is corrected, then confirmed", async ({ page, server, member }) => {
  await openSettings(page);
  await link(page, /^Confirm your email/).click();
  await button(page, "Wrong address? Correct it").click();
  await sheet(page).getByLabel("Email").fill("ana@example.com");
  await sheet(page).getByLabel("Password").fill(member.password);
  await button(page, "Save address").click();
  await expect(sheet(page)).toBeHidden();
  await button(page, "Email me a code").click();
  await enterMailedCode(page, server, "ana@example.com");
  await button(page, "Confirm").click();
  await expect(shown(page, "Your email is confirmed")).toBeVisible();
});

test("a forgotten password is replaced by code, which signs another browser out at once", async ({
  page,
  server,
  member,
  anotherBrowser,
  watchdog,
}) => {
  watchdog.allow(/401/);
  const other = await anotherBrowser(member);
  await openSettings(page);
  await link(page, "Change password").click();
  await page.getByLabel("Current password").fill("a guess");
  await page.getByLabel("New password").fill("something quite new");
  await button(page, "Save password").click();
  await expect(page.getByRole("alert")).toHaveText("Wrong password.");
  await button(page, "Forgot it? Use a code").click();
  await button(page, "Email me a code").click();
  await enterMailedCode(page, server, member.email);
  await button(page, "Save password").click();
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
  await expect(button(other, "Sign in")).toBeVisible();
});

test("someone who joins by code can read the rules, is asked again for a name, and sets a password", async ({
  page,
  server,
}) => {
  const [email, password] = ["noor@example.com", "my first password"];
  await page.goto("/");
  await button(page, "Sign in").click();
  await button(page, "Email me a code instead").click();
  await sheet(page).getByLabel("Email").fill(email);
  await button(page, /community rules/).click();
  await expect(sheet(page)).toContainText(/Be kind.*write to hello@wayflag\.example\./);
  await button(page, "Send code").click();
  await enterMailedCode(page, server, email);
  await page.keyboard.press("Enter");
  await expect(shown(page, "What should we call you?")).toBeVisible();
  await button(page, "Close").click();

  await page.reload();
  await sheet(page).getByLabel("Name").fill("Noor");
  await button(page, "Continue").click();
  await openSettings(page);
  await link(page, "Set a password").click();
  await button(page, "Email me a code").click();
  await enterMailedCode(page, server, email);
  await page.getByLabel("New password").fill(password);
  await button(page, "Save password").click();
  await expect(link(page, "Change password")).toBeVisible();
  expect((await server.guest.post("/auth/login", { email, password })).data.user.displayName).toBe(
    "Noor",
  );
});

test.describe("with the operator's address set", () => {
  test.use({
    serverOptions: { env: { CONTACT_EMAIL: "desk@example.org" } },
    permissions: ["geolocation"],
  });

  test("Settings shows it, signs out other devices, keeps a theme and lists permissions", async ({
    page,
    member,
  }) => {
    await openSettings(page);
    await expect(link(page, /^Contact us.*desk@example\.org/)).toBeVisible();
    await button(page, "Sign out of other devices").click();
    await button(page, "Sign them out").click();
    await expect.poll(async () => (await member.get("/me")).status).toBe(401);

    await button(page, /^Theme/).click();
    await page.getByRole("radio", { name: "Dark" }).click();
    await page.reload();
    await link(page, "Device permissions").click();
    await expect(page.getByRole("main")).toHaveCSS("background-color", "rgb(19, 21, 24)");
    await expect(page.getByRole("main")).toContainText(
      /photos and videosNot allowed.*NearbyAllowed/,
    );
  });
});

test("a member exports their data and deletes the account, which also empties the device", async ({
  page,
  server,
  member,
  watchdog,
}) => {
  watchdog.allow(/401.*auth\/refresh/);
  const recordsOnDevice = () =>
    page.evaluate(async () => {
      const resultOf = (request) =>
        new Promise((done) => (request.onsuccess = () => done(request.result)));
      let count = 0;
      for (const { name } of await indexedDB.databases()) {
        const database = await resultOf(indexedDB.open(name));
        for (const store of database.objectStoreNames)
          count += await resultOf(database.transaction(store).objectStore(store).count());
      }
      return count;
    });
  const post = await member.publish({ caption: "Mine to take" });
  await page.goto(`/posts/${post.id}`);
  await page.getByLabel("Add a comment").fill("Left unsent");
  expect(await recordsOnDevice()).toBeGreaterThan(0);

  await page.goto("/settings");
  await link(page, "Delete account").click();
  await button(page, "Export your data").click();
  const [zip] = await Promise.all([
    page.waitForEvent("download"),
    button(page, "Download").click(),
  ]);
  expect(strFromU8(unzipSync(await readFile(await zip.path()))["posts.json"])).toContain(
    "Mine to take",
  );

  await page.getByLabel("Current password").fill(member.password);
  await button(page, "Delete my account").click();
  await expect(shown(page, "Your account is deleted.")).toBeVisible();
  await expect(shown(page, "No posts yet – be the first")).toBeVisible();
  expect([await recordsOnDevice(), await server.storedFiles()]).toEqual([0, []]);
});
