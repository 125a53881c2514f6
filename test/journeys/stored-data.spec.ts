import { readdirSync, readFileSync } from "node:fs";
import { cp } from "node:fs/promises";
import { join } from "node:path";
import pg from "pg";
import { WEB_APP_DIR } from "@wayflag/backend/folders";
import { writeBrowserStore } from "../stored-data/browser-store";
import { expect, test } from "../support/journey";
import { apiClient, dataOf } from "../support/members";
import { startTestServer } from "../support/server";
import { prepareSite } from "../support/site";
import { button, publishedPosts } from "../support/steps";

const STORED_DATA = join(import.meta.dirname, "../stored-data");

for (const format of readdirSync(STORED_DATA).filter((name) => name.startsWith("format-"))) {
  const read = (name) => readFileSync(join(STORED_DATA, format, name), "utf8");

  const onRestoredServer = test.extend({
    server: async ({ serverOptions }, provide) => {
      const site = await prepareSite();
      await cp(join(STORED_DATA, format, "media"), site.mediaDir, { recursive: true });
      const database = new pg.Pool({ connectionString: site.env.DATABASE_URL });
      // Sign-ins end after 90 days without use, and the fixture is older than that in time.
      await database.query(
        `${read("database.sql")} update public.sessions set last_used_at = now()`,
      );
      await database.end();
      const server = await startTestServer({ ...serverOptions, site, webAppDir: WEB_APP_DIR });
      await provide(server);
      await server.close();
    },
  });

  onRestoredServer(
    `a database, a media folder and a device store of ${format} open whole`,
    async ({ page, server, watchdog }) => {
      // The device's access token and its private pictures' passes ended long ago.
      watchdog.allow(/401/, /404.*pass=/);
      const { refreshToken, ids, answers } = JSON.parse(read("expected.json"));
      const { accessToken } = dataOf(await server.guest.post("/auth/refresh", { refreshToken }));
      const member = { ...apiClient(server.url, accessToken), id: answers["/me"].id };

      const fileUrls = [];
      for (const [path, recorded] of Object.entries(answers)) {
        const answer = dataOf(await member.get(path));
        expect(answer, path).toMatchObject(recorded);
        fileUrls.push(...(JSON.stringify(answer).match(/http:\/\/127[^"]+/g) ?? []));
      }
      expect(
        new Set(await Promise.all(fileUrls.map(async (url) => (await fetch(url)).status))),
      ).toEqual(new Set([200]));

      await writeBrowserStore(
        page,
        JSON.parse(read("device.json").replace(/http:\/\/[\d.:]+/g, server.url)),
      );
      await page.goto(`/travelogues/${ids.travelogue}/edit`);
      await expect(page.getByLabel("Title")).toHaveValue("Half renamed");
      await expect(page.locator('img[src*="thumbnail"]').last()).toHaveJSProperty(
        "naturalWidth",
        120,
      );
      expect((await publishedPosts(member, 4))[0]).toMatchObject({
        caption: "Waiting to go",
        place: { name: "Lisbon" },
      });
      await expect
        .poll(async () => (await member.get(`/posts/${ids.post}`)).data)
        .toMatchObject({ likeCount: 2, commentCount: 2 });
      await expect.poll(() => member.getAll(`/users/${ids.friend}/messages`)).toHaveLength(2);

      await page.goto("/drafts");
      await button(page, /Only saved/).click();
      await button(page, "Publish").click();
      expect((await publishedPosts(member, 5))[0].caption).toBe("Only saved");
    },
  );
}
