import { randomBytes } from "node:crypto";
import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";
import { createCanvas, loadImage } from "@napi-rs/canvas";
import sharp from "sharp";
import { readSettings } from "@wayflag/backend/core/settings";
import { smtpMailer } from "@wayflag/backend/core/smtp";
import { PLACES_DIR, WEB_APP_DIR } from "@wayflag/backend/folders";
import { renderPhoto } from "@wayflag/backend/modules/media/photos";
import { atlasPlaces } from "@wayflag/backend/modules/places/atlas-source";
import { startServer } from "@wayflag/backend/server";
import { dropDatabase, ensureDatabase } from "./databases";
import { seedDemoContent } from "./demo/seed";
import { PHONE, photographScreens } from "./demo/tour";
import { startInbox } from "./inbox";

const PICTURE = fileURLToPath(new URL("../docs/screenshots.webp", import.meta.url));
const GAP = 24;
const CORNER = 22;
const SCALE = 1.5;

/** Serves the built app with the painted demo content, and leaves nothing behind. */
async function withDemoServer<Result>(work: (url: string) => Promise<Result>): Promise<Result> {
  const database = `wayflag_screenshots_${process.pid}`;
  const inbox = await startInbox(() => undefined);
  const settings = readSettings({
    DATABASE_URL: await ensureDatabase(database),
    MEDIA_DIR: await mkdtemp(join(tmpdir(), "wayflag-screenshots-")),
    SECRET_KEY: randomBytes(32).toString("hex"),
    HOST: "127.0.0.1",
    PORT: "0",
    PUBLIC_URL: "https://wayflag.example",
    MAIL_FROM: "hello@wayflag.example",
    SMTP_URL: inbox.url,
    LOG_LEVEL: "warn",
  });
  const server = await startServer({
    settings,
    mailer: smtpMailer(settings),
    places: await atlasPlaces(PLACES_DIR),
    renderPhoto,
    webAppDir: WEB_APP_DIR,
  });
  try {
    await seedDemoContent(server, undefined);
    return await work(`http://127.0.0.1:${server.port}`);
  } finally {
    await Promise.all([server.close(), inbox.close()]);
    await Promise.all([dropDatabase(database), rm(settings.MEDIA_DIR, { recursive: true })]);
  }
}

/** The edges are grey and the ground clear, so that the strip suits a light page and a dark one. */
async function sideBySide(screens: Buffer[]): Promise<Buffer> {
  const step = PHONE.width + GAP;
  const strip = createCanvas((screens.length * step - GAP + 2) * SCALE, (PHONE.height + 2) * SCALE);
  const pen = strip.getContext("2d");
  pen.scale(SCALE, SCALE);
  pen.translate(1, 1);
  pen.imageSmoothingQuality = "high";
  pen.strokeStyle = "rgba(140, 144, 150, 0.6)";
  pen.lineWidth = 2;
  for (const screen of screens) {
    pen.save();
    pen.beginPath();
    pen.roundRect(0, 0, PHONE.width, PHONE.height, CORNER);
    pen.stroke();
    pen.clip();
    pen.drawImage(await loadImage(screen), 0, 0, PHONE.width, PHONE.height);
    pen.restore();
    pen.translate(step, 0);
  }
  return strip.encode("png");
}

const strip = await sideBySide(await withDemoServer(photographScreens));
await mkdir(dirname(PICTURE), { recursive: true });
const { size } = await sharp(strip).webp({ quality: 92, smartSubsample: true }).toFile(PICTURE);
console.log(`Wrote ${PICTURE} (${Math.round(size / 1000)} kB).`);
