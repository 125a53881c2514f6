import { sql } from "drizzle-orm";
import { noInput } from "@wayflag/contract/endpoint";
import { getHealth } from "@wayflag/contract/health";
import type { Context } from "@/core/context";
import { startWorker } from "@/core/jobs";
import { Api } from "@/http/api";
import { closeApp, createApp } from "@/http/app";
import { describeApi } from "@/http/openapi";
import { SocketApi } from "@/http/socket-api";
import { JOBS, ROUTES } from "@/modules";
import { tokenCheck } from "@/modules/auth/sessions";
import { closeContext, openContext, type Parts } from "@/parts";

export interface Server {
  port: number;
  context: Context;
  /** Every way in but the web app's own files, as "GET /v1/feed" or "EVENT message:send". */
  entrances: string[];
  close(): Promise<void>;
}

export async function startServer(parts: Parts): Promise<Server> {
  const context = await openContext(parts);
  const { db, settings, sockets } = context;
  const app = await createApp(context, parts.webAppDir);
  const routes: string[] = [];
  app.addHook("onRoute", ({ method, url }) => void routes.push(`${String(method)} ${url}`));
  const checkToken = tokenCheck(context);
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

  const worker = settings.JOB_CONCURRENCY > 0 ? await startWorker(context, JOBS) : undefined;
  const address = await app.listen({ host: settings.HOST, port: settings.PORT });

  return {
    port: Number(new URL(address).port),
    context,
    entrances: routes.concat([...events.served.keys()].map((event) => `EVENT ${event}`)),
    close: () => closeContext(context, closeApp(app), worker?.stop()),
  };
}
