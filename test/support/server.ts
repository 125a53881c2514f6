import { randomBytes } from "node:crypto";
import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { readSettings } from "@wayflag/backend/core/settings";
import { smtpMailer } from "@wayflag/backend/core/smtp";
import { startServer } from "@wayflag/backend/server";
import { dropDatabase, ensureDatabase } from "@wayflag/dev/databases";
import { startInbox } from "@wayflag/dev/inbox";
import { apiClient, signUpMember } from "./members";

/** The stand-in for the worldwide dataset. */
export async function fewPlaces() {
  const records = JSON.parse(await readFile(new URL("places.json", import.meta.url), "utf8"));
  return { version: "few", records: () => records };
}

/** The real server on loopback, with a database, a media folder and a mail inbox of its own. */
export async function startTestServer({ env = {}, places, webAppDir } = {}) {
  const database = `wayflag_test_${randomBytes(6).toString("hex")}`;
  const mediaDir = await mkdtemp(join(tmpdir(), "wayflag-media-"));
  const mails = [];
  const inbox = await startInbox((mail) => mails.push(mail));
  const settings = readSettings({
    DATABASE_URL: await ensureDatabase(database),
    HOST: "127.0.0.1",
    PORT: "0",
    MEDIA_DIR: mediaDir,
    PUBLIC_URL: "https://wayflag.example",
    SECRET_KEY: randomBytes(32).toString("hex"),
    SMTP_URL: inbox.url,
    MAIL_FROM: "Wayflag <hello@wayflag.example>",
    LOG_LEVEL: "error",
    ...env,
  });
  const server = await startServer({
    settings,
    mailer: smtpMailer(settings),
    places: places ?? (await fewPlaces()),
    webAppDir,
  });
  const url = `http://127.0.0.1:${server.port}`;

  return {
    url,
    context: server.context,
    entrances: server.entrances,
    mediaDir,
    mails,
    guest: apiClient(url),
    signUp: (displayName) => signUpMember(url, displayName),
    codeFor: (email) => /\d{6}/.exec(mails.findLast(({ to }) => to === email).text)[0],
    sql: async (text, ...values) => (await server.context.db.$client.query(text, values)).rows,
    async storedFiles() {
      const entries = await readdir(mediaDir, { recursive: true, withFileTypes: true });
      return entries
        .filter((entry) => entry.isFile())
        .map((entry) => join(entry.parentPath, entry.name))
        .sort();
    },
    async close() {
      await Promise.all([server.close(), inbox.close()]);
      await Promise.all([dropDatabase(database), rm(mediaDir, { recursive: true, force: true })]);
    },
  };
}
