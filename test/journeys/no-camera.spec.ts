import { chromiumOptions } from "@wayflag/dev/chromium";
import { expect, test } from "../support/journey";
import { button, fillSignIn, openTab, shown } from "../support/steps";

/** A name for the test's own server that, unlike 127.0.0.1, a browser doesn't count as secure. */
const PLAIN_HOST = "wayflag.test";

test.use({
  permissions: ["camera"],
  launchOptions: chromiumOptions(
    "--use-fake-device-for-media-stream=device-count=0",
    `--host-resolver-rules=MAP ${PLAIN_HOST} 127.0.0.1`,
    "--no-proxy-server",
  ),
});

test("a device with no camera says so, and offers the library", async ({ page, member: _ }) => {
  await openTab(page, "Camera");
  await expect(shown(page, "No camera found")).toBeVisible();
  await expect(button(page, "Pick from library")).toBeVisible();
});

test("so does a page that isn't secure", async ({ page, server, watchdog }) => {
  watchdog.allow(new RegExp(`Another host: http://${PLAIN_HOST}`), /Cross-Origin-Opener-Policy/);
  await page.goto(server.url.replace("127.0.0.1", PLAIN_HOST));
  await openTab(page, "Camera");
  await fillSignIn(page, await server.signUp());
  await expect(shown(page, "The camera needs a secure page")).toBeVisible();
  await expect(button(page, "Pick from library")).toBeVisible();
});
