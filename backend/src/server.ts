import { sql } from "drizzle-orm";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { API_BASE } from "@wayflag/contract/endpoint";
import { getHealth } from "@wayflag/contract/health";
import type { Context } from "@/core/context";
import { openDatabase, withStartupLock } from "@/core/database";
import { migrateJobs, startWorker } from "@/core/jobs";
import { createLog } from "@/core/log";
import type { Mailer } from "@/core/mail";
import type { Settings } from "@/core/settings";
import { Storage } from "@/core/storage";
import { MIGRATIONS_DIR } from "@/folders";
import { Api } from "@/http/api";
import { closeApp, createApp } from "@/http/app";
import { describeApi } from "@/http/openapi";
import { JOBS, ROUTES } from "@/modules";
import { authenticate } from "@/modules/auth/sessions";
import { loadPlaces, type PlaceSource } from "@/modules/places/loading";

export interface Parts {
  settings: Settings;
  mailer: Mailer;
  places: PlaceSource;
  /** The exported web app. Without it the server is the API alone. */
  webAppDir?: string;
}

export interface Server {
  port: number;
  context: Context;
  close(): Promise<void>;
}

export async function startServer({ settings, mailer, places, webAppDir }: Parts): Promise<Server> {
  const log = createLog(settings);
  const db = openDatabase(settings, log);
  const context: Context = { settings, log, db, mailer, storage: new Storage(settings.MEDIA_DIR) };

  await withStartupLock(db, async () => {
    await migrate(db, { migrationsFolder: MIGRATIONS_DIR });
    await migrateJobs(context);
    await loadPlaces(context, places);
  });

  const app = await createApp(context, webAppDir);
  const api = new Api(app, context, (accessToken) => authenticate(context, accessToken));
  for (const addRoutes of ROUTES) addRoutes(api, context);
  api.serveOpen(getHealth, async () => {
    await db.execute(sql`select 1`);
    return { service: "wayflag" as const };
  });
  app.get(`${API_BASE}/openapi.json`, () => describeApi(api.served));

  const address = await app.listen({ host: settings.HOST, port: settings.PORT });
  const worker = await startWorker(context, JOBS);

  return {
    port: Number(new URL(address).port),
    context,
    async close() {
      await Promise.all([closeApp(app), worker.stop()]);
      await db.$client.end();
    },
  };
}
