import { randomUUID } from "node:crypto";
import AxeBuilder from "@axe-core/playwright";
import { choice, openCamera, recordSegment, test } from "../support/camera";
import { TOWNS } from "../support/footprints";
import { expect } from "../support/journey";
import { say, signUpModerator } from "../support/people";
import { KYOTO, LISBON } from "../support/photos";
import { button, fillSignIn, openTab, sheet, shown, signIn } from "../support/steps";
import { writeTravelogue } from "../support/travelogues";
import { makeVideo, publishVideo } from "../support/videos";

const PAGE_COLOURS = { light: "rgb(255, 255, 255)", dark: "rgb(19, 21, 24)" };

/** Waits for `sign`, a text or a locator, and runs axe on the whole page in both schemes. */
async function audit(page, sign) {
  await expect(typeof sign === "string" ? shown(page, sign) : sign).toBeVisible();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
  for (const [colorScheme, colour] of Object.entries(PAGE_COLOURS)) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator("main")).toHaveCSS("background-color", colour);
    // The app has no frames, so axe needs no second page to join their results.
    const { violations } = await new AxeBuilder({ page })
      .options({ resultTypes: ["violations"] })
      .setLegacyMode()
      .analyze();
    const faults = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
      );
    expect.soft(faults, `${sign}, in ${colorScheme}`).toEqual([]);
  }
}

async function auditPages(page, signsByPath) {
  for (const [path, sign] of Object.entries(signsByPath)) {
    await page.goto(path);
    await audit(page, sign);
  }
}

async function auditSheet(page, opener) {
  await button(page, opener).first().click();
  await audit(page, sheet(page));
  await page.keyboard.press("Escape");
}

test("axe finds nothing serious in what a guest sees", async ({ page, server, watchdog }) => {
  watchdog.allow(/401|404/);
  const author = await server.signUp();
  await author.publish({ caption: "First light", placeAt: KYOTO });
  const { id } = await writeTravelogue(author, [KYOTO, LISBON]);
  const { token } = (await author.post(`/travelogues/${id}/link`)).data;
  await auditPages(page, {
    [`/t/${token}`]: "A trip",
    "/rules": "Be kind",
    "/nowhere": "Nothing here",
    "/settings": "Sign in to see this",
    "/": "First light",
  });

  await button(page, "Sign in").click();
  await fillSignIn(page, { email: "new@example.com", password: "not the password" });
  await audit(page, "Wrong email or password");
  await button(page, "New here? Sign up").click();
  await audit(page, "Join Wayflag");
  await button(page, "Have an account? Sign in").click();
  await button(page, "Email me a code instead").click();
  await audit(page, "No password needed");
  await button(page, "Send code").click();
  await audit(page, "Check your email");
  await page.getByLabel("Code", { exact: true }).fill(server.codeFor("new@example.com"));
  await page.keyboard.press("Enter");
  await audit(page, "What should we call you?");
});

test("axe finds nothing serious on a new member's empty screens", async ({ page, member: _ }) => {
  await auditPages(page, {
    "/": "No posts yet",
    "/nearby": "Turn on location",
    "/camera": "Allow the camera",
    "/map": page.getByRole("img", { name: "Map with 0 flags" }),
    "/me": "Nothing posted yet",
    "/drafts": "No drafts",
    "/messages": "No messages yet",
    "/travelogues": "No travelogues yet",
    "/settings/email": "Wrong address?",
  });
});

test("axe finds nothing serious in settings and moderation", async ({ page, server }) => {
  const [moderator, other] = [await signUpModerator(server), await server.signUp("Ben Okafor")];
  for (const caption of ["Cheap flights", "Cheap hotels"]) {
    const { id } = await other.publish({ caption });
    await moderator.post("/reports", { kind: "post", targetId: id, reason: "spam" });
  }
  await moderator.put(`/users/${other.id}/block`);
  await signIn(page, moderator);
  await auditPages(page, {
    "/settings": "Contact us",
    "/settings/profile": "Add a photo",
    "/settings/password": "Save password",
    "/settings/blocked": "Ben Okafor",
    "/settings/permissions": "Microphone",
    "/settings/privacy": "What we store",
    "/settings/credits": "GeoNames",
    "/settings/delete": "Delete account",
    "/reports": "Cheap flights",
  });
  await button(page, "Dismiss").first().click();
  await expect(button(page, "Dismiss")).toHaveCount(1);
  await button(page, "Decisions").click();
  await audit(page, "Dismissed");
});

test.describe("with every permission", () => {
  test.use({
    permissions: ["camera", "microphone", "geolocation"],
    geolocation: { latitude: KYOTO.lat, longitude: KYOTO.lng },
  });

  test("axe finds nothing serious among posts and people", async ({ page, server, member }) => {
    const other = await server.signUp("Ben Okafor");
    const video = await publishVideo(other, [await makeVideo()]);
    const media = [await other.photoItem(), await other.photoItem()];
    const post = await other.publish({ caption: "First light", placeAt: KYOTO, media });
    await other.post(`/posts/${post.id}/comments`, { id: randomUUID(), text: "Go early" });
    await writeTravelogue(other, [KYOTO]);
    await say(member, other, "Hello");
    await say(other, member, "Look at this", { postId: post.id });

    await auditPages(page, {
      "/": "First light",
      "/messages": "Look at this",
      [`/messages/${other.id}`]: "By Ben Okafor",
      [`/members/${other.id}`]: "A trip",
      [`/posts/${video.id}`]: button(page, /^Play video/),
      [`/posts/${post.id}`]: button(page, "Next item"),
    });
    for (const opener of ["View photo 1 full screen", "Send this post", "Post options"])
      await auditSheet(page, opener);
  });

  test("axe finds nothing serious in Nearby and on the Map", async ({ page, member }) => {
    await member.publish({ placeAt: KYOTO });
    await member.publish({ placeAt: KYOTO, visibility: "private" });
    await auditPages(page, {
      "/me": button(page, /private/),
      "/nearby": "You're here",
      [`/places/${TOWNS.kyoto}`]: "Japan",
      "/flags": "Japan",
      [`/flags/posts?at=${TOWNS.kyoto}`]: "2 posts of yours",
      "/map": button(page, "Zoom in"),
    });
    await auditSheet(page, "Share");
  });

  test("axe finds nothing serious from Camera to an offline draft", async ({
    page,
    setOffline,
    member: _,
  }) => {
    await openCamera(page);
    await button(page, "Take photo").click();
    await expect(button(page, "Next (1)")).toBeEnabled();
    await audit(page, "Next (1)");
    await choice(page, "Video").click();
    await expect(button(page, "Hold to record")).toBeEnabled();
    await recordSegment(page, 2);
    await expect(button(page, "Next (2)")).toBeEnabled();
    await audit(page, "Next (2)");
    await button(page, "Next (2)").click();
    await audit(page, "Tap a filter");
    await choice(page, "Video 2").click();
    await audit(page, "Drag the handles");
    await button(page, "Next").click();
    await button(page, "Remove item 2").click();
    await audit(page, "from your photo");
    for (const opener of [/^Kyoto/, /^Public/]) await auditSheet(page, opener);

    await setOffline(true);
    await expect(shown(page, "You're offline")).toBeVisible();
    await button(page, "Publish").click();
    await audit(page, "1 draft waiting");
    await button(page, /^1 draft waiting/).click();
    await audit(page, "No caption");
  });
});

test("axe finds nothing serious in building and reading a travelogue", async ({ page, member }) => {
  for (const step of [0, 1, 2]) {
    const at = { lat: KYOTO.lat + step * 0.002, lng: KYOTO.lng };
    await member.publish({ placeId: TOWNS.kyoto, media: [await member.photoItem(at)] });
  }
  await openTab(page, "Me");
  await page.getByRole("link", { name: "Travelogues" }).click();
  await button(page, "New").click();
  await audit(page, "See all 3 photos");
  await auditSheet(page, "Choose dates");
  await button(page, "See all 3 photos").click();
  await button(page, "All").click();
  await audit(page, "3 of 3 ticked");
  await button(page, "Next").click();
  await button(page, "Add text").first().click();
  await page.getByLabel("Text", { exact: true }).fill("We set off early.");
  await audit(page, "Tag day");
  await button(page, "Publish").click();
  await audit(page, "Before you publish");
  await button(sheet(page), "Publish").click();
  await audit(page, button(page, "Secret link"));
  await auditSheet(page, "Secret link");
  await button(page, "Back").click();
  await audit(page, page.getByRole("link", { name: /2026/ }));
});
