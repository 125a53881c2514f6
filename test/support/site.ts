import { randomBytes } from "node:crypto";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { dropDatabase, ensureDatabase } from "@wayflag/dev/databases";
import { startInbox } from "@wayflag/dev/inbox";

/** What a server stands on: an empty database, a media folder and a mail inbox. */
export async function prepareSite() {
  const database = `wayflag_test_${randomBytes(6).toString("hex")}`;
  const mediaDir = await mkdtemp(join(tmpdir(), "wayflag-media-"));
  const mails = [];
  const inbox = await startInbox((mail) => mails.push(mail));

  async function storedFiles() {
    try {
      const entries = await readdir(mediaDir, { recursive: true, withFileTypes: true });
      return entries
        .filter((entry) => entry.isFile())
        .map((entry) => join(entry.parentPath, entry.name))
        .sort();
    } catch (error) {
      // The server can remove a folder while it is being listed.
      if (error.code === "ENOENT" && error.path !== mediaDir) return storedFiles();
      throw error;
    }
  }

  return {
    env: {
      DATABASE_URL: await ensureDatabase(database),
      HOST: "127.0.0.1",
      PORT: "0",
      MEDIA_DIR: mediaDir,
      PUBLIC_URL: "https://wayflag.example",
      SECRET_KEY: randomBytes(32).toString("hex"),
      SMTP_URL: inbox.url,
      MAIL_FROM: "Wayflag <hello@wayflag.example>",
      LOG_LEVEL: "error",
    },
    mediaDir,
    mails,
    storedFiles,
    codeFor: (email) => /\d{6}/.exec(mails.findLast(({ to }) => to === email).text)[0],
    close: () =>
      Promise.all([
        inbox.close(),
        dropDatabase(database),
        rm(mediaDir, { recursive: true, force: true }),
      ]),
  };
}
