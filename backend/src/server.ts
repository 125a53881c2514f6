import { sql } from "drizzle-orm";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { noInput } from "@wayflag/contract/endpoint";
import { getHealth } from "@wayflag/contract/health";
import type { Context } from "@/core/context";
import { explainUnreachable, openDatabase, withStartupLock } from "@/core/database";
import { migrateJobs, startWorker } from "@/core/jobs";
import { createLog } from "@/core/log";
import type { Mailer } from "@/core/mail";
import type { Settings } from "@/core/settings";
import { Sockets } from "@/core/sockets";
import { Storage } from "@/core/storage";
import { MIGRATIONS_DIR } from "@/folders";
import { Api } from "@/http/api";
import { closeApp, createApp } from "@/http/app";
import { describeApi } from "@/http/openapi";
import { SocketApi } from "@/http/socket-api";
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
  /** Every way in but the web app's own files, as "GET /v1/feed" or "EVENT message:send". */
  entrances: string[];
  close(): Promise<void>;
}

export async function startServer({ settings, mailer, places, webAppDir }: Parts): Promise<Server> {
  const log = createLog(settings);
  const db = openDatabase(settings, log);
  await db.$client.query("select 1").catch(explainUnreachable);
  const sockets = new Sockets(settings, log);
  const storage = new Storage(settings.MEDIA_DIR);
  const context: Context = { settings, log, db, mailer, sockets, storage };

  await withStartupLock(db, async () => {
    await migrate(db, { migrationsFolder: MIGRATIONS_DIR });
    await migrateJobs(context);
    await loadPlaces(context, places);
  });

  const app = await createApp(context, webAppDir);
  const routes: string[] = [];
  app.addHook("onRoute", ({ method, url }) => void routes.push(`${String(method)} ${url}`));
  const checkToken = authenticate.bind(null, context);
  const api = new Api(app, context, checkToken);
  const events = new SocketApi(context, checkToken);
  for (const addRoutes of ROUTES) addRoutes(api, context, events);
  api.serveOpen(getHealth, async () => {
    await db.execute(sql`select 1`);
    return { service: "wayflag" as const };
  });
  api.serveDocument(
    { path: "/openapi.json", summary: "This description", input: noInput, open: false },
    async () => ({ body: describeApi(api.served) }),
  );
  sockets.io.attach(app.server);

  const address = await app.listen({ host: settings.HOST, port: settings.PORT });
  const worker = await startWorker(context, JOBS);

  return {
    port: Number(new URL(address).port),
    context,
    entrances: routes.concat([...events.served.keys()].map((event) => `EVENT ${event}`)),
    async close() {
      await Promise.all([closeApp(app), sockets.close(), worker.stop()]);
      await db.$client.end();
    },
  };
}
