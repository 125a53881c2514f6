import { test as base, expect } from "@playwright/test";
import { WEB_APP_DIR } from "@wayflag/backend/folders";
import { startTestServer } from "./server";
import { signIn } from "./steps";

export { expect };

export const test = base.extend({
  /** What `startTestServer` takes. */
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, provide) => {
    const server = await startTestServer({ webAppDir: WEB_APP_DIR, ...serverOptions });
    await provide(server);
    await server.close();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  /**
   * Fails the journey on any console error and any request to another host. Chromium logs every
   * refused or cut request as an error, so a journey names those that it causes with `allow`.
   */
  watchdog: async ({ server }, provide) => {
    const [faults, allowed] = [[], []];
    await provide({
      allow: (...patterns) => allowed.push(...patterns),
      watch(context) {
        context.on("weberror", (error) => faults.push(`Uncaught: ${error.error().stack}`));
        context.on(
          "console",
          (message) =>
            message.type() === "error" &&
            faults.push(`${message.text()} at ${message.location().url}`),
        );
        context.on("request", (request) => {
          const { protocol, origin } = new URL(request.url());
          if (protocol !== "data:" && origin !== server.url) faults.push(`Another host: ${origin}`);
        });
      },
    });
    expect(faults.filter((fault) => !allowed.some((pattern) => pattern.test(fault)))).toEqual([]);
  },

  context: async ({ context, watchdog }, provide) => {
    watchdog.watch(context);
    await provide(context);
  },

  /** A new member, signed in on `page`. */
  member: async ({ server, page }, provide) => {
    const member = await server.signUp("Ana Lima");
    await signIn(page, member);
    await provide(member);
  },

  /** Opens a second browser, signed in as `member` if one is given. */
  anotherBrowser: async ({ browser, watchdog }, provide) => {
    const contexts = [];
    await provide(async (member) => {
      const context = await browser.newContext();
      contexts.push(context);
      watchdog.watch(context);
      const page = await context.newPage();
      if (member) await signIn(page, member);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** Airplane mode. It waits for the app's background fetches first, as a moment's use would. */
  setOffline: async ({ context, watchdog }, provide) => {
    const pending = new Set();
    let lastEnded = 0;
    const end = (request) => pending.delete(request) && (lastEnded = Date.now());
    context.on(
      "request",
      (request) => /\/(v1|socket\.io)\/|^blob:/.test(request.url()) || pending.add(request),
    );
    context.on("requestfinished", end).on("requestfailed", end);
    watchdog.allow(/ERR_INTERNET_DISCONNECTED/);
    await provide(async (offline) => {
      lastEnded = Date.now();
      if (offline)
        await expect
          .poll(() => pending.size === 0 && Date.now() - lastEnded > 1500, { timeout: 60_000 })
          .toBe(true);
      await context.setOffline(offline);
    });
  },
});
