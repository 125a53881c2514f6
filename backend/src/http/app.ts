import { randomUUID } from "node:crypto";
import compress from "@fastify/compress";
import cors from "@fastify/cors";
import multipart from "@fastify/multipart";
import files from "@fastify/static";
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from "fastify";
import helmet from "helmet";
import { FILE_BYTES_LIMIT } from "@wayflag/contract/limits";
import type { Context } from "@/core/context";
import { BODY_MEGABYTES, sendFailure } from "./errors";
import { addWebApp } from "./web-app";

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  // CanvasKit is WebAssembly.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // react-native-web writes its style sheet at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", "blob:", "data:"],
  mediaSrc: ["'self'", "blob:"],
  connectSrc: ["'self'", "blob:", "data:"],
  // The HEIC decoder runs in a worker made from a blob.
  workerSrc: ["'self'", "blob:"],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

export async function createApp(
  { settings, log }: Context,
  webAppDir?: string,
): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = log;
  const app = fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    bodyLimit: BODY_MEGABYTES * 1024 * 1024,
    // Idle time, not total time: a slow upload that keeps moving is never cut.
    connectionTimeout: 120_000,
    frameworkErrors: sendFailure,
  });

  // Access rests on bearer tokens, never on cookies, so any origin may call.
  await app.register(cors, {
    methods: ["GET", "HEAD", "POST", "PUT", "PATCH", "DELETE"],
    maxAge: 7200,
  });
  // Built once. @fastify/helmet would build it again for every request.
  const addSafetyHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
    crossOriginResourcePolicy: { policy: "cross-origin" },
  });
  app.addHook("onRequest", (request, reply, done) =>
    addSafetyHeaders(request.raw, reply.raw, () => done()),
  );
  await app.register(compress, { global: false });
  await app.register(multipart, { limits: { fileSize: FILE_BYTES_LIMIT, files: 1, fields: 10 } });
  await app.register(files, { serve: false });

  // The route's pattern stands in for the URL, which can hold a position or a secret.
  app.addHook("onResponse", (request, reply, done) => {
    const { method, routeOptions } = request;
    request.log.info(
      {
        method,
        route: routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
      },
      "request",
    );
    done();
  });

  // Nothing here is meant for search engines, least of all what a secret link opens.
  app.addHook("onRequest", (_, reply, done) => {
    reply.header("x-robots-tag", "noindex, nofollow");
    done();
  });

  // Many clients name a content type on every call, and Fastify refuses one that has no body.
  app.addHook("onRequest", ({ raw: { headers } }, _, done) => {
    const hasBody = headers["transfer-encoding"] || Number(headers["content-length"]) > 0;
    if (!hasBody) delete headers["content-type"];
    done();
  });

  app.setErrorHandler(sendFailure);
  await addWebApp(app, webAppDir);
  return app;
}

/** Lets the requests that are under way finish, for ten seconds at most. */
export async function closeApp(app: FastifyInstance): Promise<void> {
  const reaper = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), 10_000);
  await app.close();
  clearInterval(reaper);
  clearTimeout(deadline);
}
