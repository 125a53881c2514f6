import { readSettings } from "@/core/settings";
import { smtpMailer } from "@/core/smtp";
import { DARKROOM_PROGRAM, PLACES_DIR, WEB_APP_DIR } from "@/folders";
import { inDarkrooms } from "@/modules/media/darkrooms";
import { atlasPlaces } from "@/modules/places/atlas-source";
import type { Parts } from "@/parts";

/** What the production entries hand in. */
export async function realParts(): Promise<Parts> {
  const settings = readSettings(process.env);
  return {
    settings,
    mailer: smtpMailer(settings),
    places: await atlasPlaces(PLACES_DIR),
    renderPhoto: inDarkrooms(DARKROOM_PROGRAM),
    webAppDir: WEB_APP_DIR,
  };
}
