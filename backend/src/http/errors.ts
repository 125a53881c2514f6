import { DrizzleQueryError } from "drizzle-orm";
import type { FastifyReply, FastifyRequest } from "fastify";
import { Refusal, type Failure } from "@wayflag/contract/errors";
import { OverLimit } from "@/core/allowance";

export const BODY_MEGABYTES = 8;

/** Socket errors, and PostgreSQL's classes for lost connections, spent resources and shutdown. */
const DATABASE_DOWN = /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|08|53|57P)/;
const CONNECTION_LOST =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;
/** A deadlock, or a row that came or went during the request. The next try gets a true answer. */
const LOST_RACE = /^(40P01|23503|23505)$/;
const DISK_FAULT = /^(ENOSPC|EDQUOT|EROFS|EACCES|EPERM|ENOTDIR|EEXIST|EIO|ESTALE)$/;

/** What to tell the caller about anything that was thrown. */
export function refusalFor(thrown: unknown): Refusal {
  const error = thrown instanceof DrizzleQueryError ? thrown.cause : thrown;
  if (error instanceof Refusal) return error;
  if (error instanceof Error) {
    const code = "code" in error ? String(error.code) : "";
    const status = "statusCode" in error ? Number(error.statusCode) : 500;
    if (code === "FST_ERR_CTP_BODY_TOO_LARGE") {
      return new Refusal("too_large", `A request can hold at most ${BODY_MEGABYTES} MB.`);
    }
    if (status < 500) return new Refusal("invalid_input", error.message);
    if (DISK_FAULT.test(code)) {
      return new Refusal(
        "storage_unavailable",
        "Wayflag can't store files right now. Try again soon.",
      );
    }
    if (DATABASE_DOWN.test(code) || LOST_RACE.test(code) || CONNECTION_LOST.test(error.message)) {
      return new Refusal("unavailable", "Wayflag is unavailable for a moment. Try again soon.");
    }
  }
  return new Refusal("internal", "Something went wrong on our side. Try again.");
}

export function sendFailure(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, fields } = refusalFor(error);
  if (status >= 500) request.log.error({ err: error }, "request failed");
  if (error instanceof OverLimit) reply.header("retry-after", error.retryAfterSeconds);
  // Many clients read the answer only after sending their whole body, so the rest is discarded.
  request.raw.unpipe().resume();
  const body: Failure = { error: { code, message, fields }, meta: { requestId: request.id } };
  reply.status(status).header("cache-control", "no-store").type("application/json").send(body);
}
