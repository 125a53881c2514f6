import { DrizzleQueryError } from "drizzle-orm";
import { pino, type Logger } from "pino";
import type { Settings } from "./settings";

/** A failed query's own message lists its parameters, so only its cause is logged. */
function describeError(thrown: unknown): object {
  const error = thrown instanceof DrizzleQueryError ? thrown.cause : thrown;
  if (!(error instanceof Error)) return { message: String(error) };
  return { type: error.name, message: error.message, stack: error.stack };
}

export function createLog(settings: Settings): Logger {
  return pino({ level: settings.LOG_LEVEL, serializers: { err: describeError } });
}
