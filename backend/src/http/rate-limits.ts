import type { FastifyRequest } from "fastify";
import { localAllowance, sharedAllowance } from "@/core/allowance";
import type { Context, Viewer } from "@/core/context";

export type RequestLimits = (
  request: Pick<FastifyRequest, "method" | "ip">,
  viewer: Viewer | null,
) => Promise<void>;

export function createRequestLimits({ db, settings }: Context): RequestLimits {
  const seconds = 60;
  const reads = localAllowance({
    points: settings.READS_PER_MINUTE,
    seconds,
    unit: "reads a minute",
  });
  const writes = sharedAllowance(db, {
    points: settings.WRITES_PER_MINUTE,
    seconds,
    unit: "changes a minute",
  });
  const signIns = sharedAllowance(db, {
    points: settings.SIGN_INS_PER_MINUTE,
    seconds,
    unit: "sign-in calls a minute",
  });

  return (request, viewer) => {
    if (request.method === "GET" || request.method === "HEAD")
      return reads.spend(viewer?.memberId ?? request.ip);
    return viewer ? writes.spend(viewer.memberId) : signIns.spend(request.ip);
  };
}
