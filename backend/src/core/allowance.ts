import { createHash } from "node:crypto";
import { lt } from "drizzle-orm";
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from "rate-limiter-flexible";
import { Refusal } from "@wayflag/contract/errors";
import type { Database } from "./database";
import { rateLimits } from "./models";

export class OverLimit extends Refusal {
  constructor(
    limit: string,
    readonly retryAfterSeconds: number,
  ) {
    const minutes = Math.max(1, Math.ceil(retryAfterSeconds / 60));
    const wait = minutes > 90 ? `${Math.ceil(minutes / 60)} h` : `${minutes} min`;
    super("rate_limited", `The limit is ${limit}. Try again in ${wait}.`);
  }
}

interface Rule {
  points: number;
  seconds: number;
  /** Follows the number in the refusal, as in "codes an hour". It also keys the counter. */
  unit: string;
}

export interface Allowance {
  spend(key: string): Promise<void>;
  refund(key: string): Promise<void>;
}

function allowanceOn(
  limiter: RateLimiterAbstract,
  rule: Rule,
  storedKey: (key: string) => string,
): Allowance {
  return {
    async spend(key) {
      await limiter.consume(storedKey(key)).catch((outcome: unknown) => {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        throw new OverLimit(`${rule.points} ${rule.unit}`, Math.ceil(outcome.msBeforeNext / 1000));
      });
    },
    async refund(key) {
      await limiter.reward(storedKey(key));
    },
  };
}

/** Counted in PostgreSQL, so across all server processes. Keys are hashed: some are addresses. */
export function sharedAllowance(db: Database, rule: Rule): Allowance {
  const limiter = new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: rule.unit,
    points: rule.points,
    duration: rule.seconds,
  });
  return allowanceOn(limiter, rule, (key) => createHash("sha256").update(key).digest("base64url"));
}

/** Counted in this process alone, which costs no query. */
export function localAllowance(rule: Rule): Allowance {
  return allowanceOn(
    new RateLimiterMemory({ points: rule.points, duration: rule.seconds }),
    rule,
    (key) => key,
  );
}

export async function forgetLapsedAllowances(db: Database): Promise<void> {
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
