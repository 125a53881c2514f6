import { readFile } from "node:fs/promises";
import { readSettings } from "@wayflag/backend/core/settings";
import { smtpMailer } from "@wayflag/backend/core/smtp";
import { renderPhoto } from "@wayflag/backend/modules/media/photos";
import { startServer } from "@wayflag/backend/server";
import { apiClient, signUpMember } from "./members";
import { prepareSite } from "./site";

/** The stand-in for the worldwide dataset. */
export async function fewPlaces() {
  const records = JSON.parse(await readFile(new URL("places.json", import.meta.url), "utf8"));
  return { version: "few", records: () => records };
}

/** The real server in this process, on loopback, with a site of its own. */
export async function startTestServer({ env = {}, places, webAppDir, site: prepared } = {}) {
  const site = prepared ?? (await prepareSite());
  const settings = readSettings({ ...site.env, ...env });
  const server = await startServer({
    settings,
    mailer: smtpMailer(settings),
    places: places ?? (await fewPlaces()),
    renderPhoto,
    webAppDir,
  });
  const url = `http://127.0.0.1:${server.port}`;

  return {
    ...site,
    url,
    context: server.context,
    entrances: server.entrances,
    guest: apiClient(url),
    signUp: (displayName) => signUpMember(url, displayName),
    sql: async (text, ...values) => (await server.context.db.$client.query(text, values)).rows,
    close: () => server.close().then(site.close),
  };
}
