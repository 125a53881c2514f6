import { migrate } from "drizzle-orm/node-postgres/migrator";
import type { Context, RenderPhoto } from "@/core/context";
import { explainUnreachable, openDatabase, withStartupLock } from "@/core/database";
import { migrateJobs } from "@/core/jobs";
import { createLog } from "@/core/log";
import type { Mailer } from "@/core/mail";
import type { Settings } from "@/core/settings";
import { Sockets } from "@/core/sockets";
import { Storage } from "@/core/storage";
import { MIGRATIONS_DIR } from "@/folders";
import { loadPlaces, type PlaceSource } from "@/modules/places/loading";

export interface Parts {
  settings: Settings;
  mailer: Mailer;
  places: PlaceSource;
  renderPhoto: RenderPhoto;
  /** The exported web app. Without it the server is the API alone. */
  webAppDir?: string;
}

/** Connects to the database, and brings its tables and places up to date. */
export async function openContext({
  settings,
  mailer,
  places,
  renderPhoto,
}: Parts): Promise<Context> {
  const log = createLog(settings);
  const db = openDatabase(settings, log);
  await db.$client.query("select 1").catch(explainUnreachable);
  const sockets = new Sockets(settings, log);
  const storage = new Storage(settings.MEDIA_DIR);
  const context: Context = { settings, log, db, mailer, sockets, storage, renderPhoto };

  await withStartupLock(db, async () => {
    await migrate(db, { migrationsFolder: MIGRATIONS_DIR });
    await migrateJobs(context);
    await loadPlaces(context, places);
  });
  return context;
}

/** The database stays open until all that is `ending` has ended. */
export async function closeContext(
  { sockets, db }: Context,
  ...ending: (Promise<void> | undefined)[]
): Promise<void> {
  await Promise.all([...ending, sockets.close()]);
  await db.$client.end();
}
