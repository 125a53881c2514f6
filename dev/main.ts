import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { join, resolve } from "node:path";
import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";
import { buildPlaces } from "@wayflag/atlas/places/build";
import { buildTiles } from "@wayflag/atlas/tiles/build";
import { runUntilSignal } from "@wayflag/backend/core/lifetime";
import { DEFAULT_PORT, readSettings } from "@wayflag/backend/core/settings";
import { smtpMailer } from "@wayflag/backend/core/smtp";
import { PLACES_DIR } from "@wayflag/backend/folders";
import { renderPhoto } from "@wayflag/backend/modules/media/photos";
import { atlasPlaces } from "@wayflag/backend/modules/places/atlas-source";
import { startServer } from "@wayflag/backend/server";
import { ensureDatabase, NAMED_DATABASE } from "./databases";
import { DEMO_MEMBERS, DEMO_PASSWORD } from "./demo/members";
import { EXPO_PORT, lanAddress, startExpo } from "./expo";
import { startInbox } from "./inbox";

const { values: flags } = parseArgs({
  options: {
    empty: { type: "boolean" },
    "api-only": { type: "boolean" },
    photos: { type: "string" },
  },
});

/** Random, since the dev API listens on the whole network; kept, so that a restart signs no one out. */
async function keptSecret(folder: string): Promise<string> {
  const file = join(folder, "secret-key");
  await mkdir(folder, { recursive: true });
  if (!existsSync(file)) await writeFile(file, randomBytes(32).toString("hex"), { mode: 0o600 });
  return readFile(file, "utf8");
}

function welcome(apiPort: number): string {
  const app = [
    `  Browser   http://localhost:${EXPO_PORT}`,
    `  Phone     http://${lanAddress()}:${EXPO_PORT} in the development build`,
  ];
  const logins = [
    `  Test logins, all with the password ${DEMO_PASSWORD}:`,
    ...DEMO_MEMBERS.map(({ email, displayName }) => `    ${email.padEnd(28)}${displayName}`),
    "",
    "  For a start with no demo content: npm run dev -- --empty",
  ];
  return [
    "\nWayflag is running.\n",
    ...(flags["api-only"] ? [] : app),
    `  API       http://localhost:${apiPort}/v1`,
    "  Mail      sign-in codes are printed here\n",
    ...(flags.empty ? ["  Started with --empty: no demo content and no test logins."] : logins),
    "",
  ].join("\n");
}

await runUntilSignal(async () => {
  const database =
    NAMED_DATABASE ??
    (flags.empty ? "wayflag_empty" : flags.photos ? "wayflag_photos" : "wayflag_dev");
  const folder = fileURLToPath(new URL(`../.data/${database}`, import.meta.url));
  const DATABASE_URL = await ensureDatabase(database);
  const inbox = await startInbox(({ to, subject }) => console.log(`Mail to ${to}: ${subject}`));
  const settings = readSettings({
    MEDIA_DIR: join(folder, "media"),
    PUBLIC_URL: `http://localhost:${flags["api-only"] ? process.env.PORT || DEFAULT_PORT : EXPO_PORT}`,
    SECRET_KEY: await keptSecret(folder),
    SMTP_URL: inbox.url,
    MAIL_FROM: "Wayflag <hello@wayflag.example>",
    LOG_LEVEL: "warn",
    ...process.env,
    DATABASE_URL,
  });

  console.log(`Preparing the database ${database}…`);
  await buildPlaces();
  if (!flags["api-only"]) await buildTiles();
  const server = await startServer({
    settings,
    mailer: smtpMailer(settings),
    places: await atlasPlaces(PLACES_DIR),
    renderPhoto,
  });
  if (!flags.empty) {
    const { seedDemoContent } = await import("./demo/seed");
    await seedDemoContent(
      server,
      flags.photos && resolve(process.env.INIT_CWD ?? ".", flags.photos),
    );
  }
  const expo = flags["api-only"] ? null : startExpo(server.port);
  console.log(welcome(server.port));

  return {
    async close() {
      await Promise.all([expo?.close(), server.close(), inbox.close()]);
    },
  };
});
