import { runUntilSignal } from "@/core/lifetime";
import { readSettings } from "@/core/settings";
import { smtpMailer } from "@/core/smtp";
import { PLACES_DIR, WEB_APP_DIR } from "@/folders";
import { atlasPlaces } from "@/modules/places/atlas-source";
import { startServer } from "@/server";

await runUntilSignal(async () => {
  const settings = readSettings(process.env);
  return startServer({
    settings,
    mailer: smtpMailer(settings),
    places: await atlasPlaces(PLACES_DIR),
    webAppDir: WEB_APP_DIR,
  });
});
