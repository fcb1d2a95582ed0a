import { createHmac } from "node:crypto";
import { ServiceError } from "@solewright/domain";
import type { Pool } from "pg";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import type { RateLimitName, RateLimits } from "./rate-limits";

/** Counts in PostgreSQL, so that all processes share one limit. Call it outside transactions. */
export interface RateLimiter {
  /** Counts one use by `subject`, or throws `rate_limited`. */
  consume(name: RateLimitName, subject: string): Promise<void>;
  refund(name: RateLimitName, subject: string): Promise<void>;
}

export function createRateLimiter(
  pool: Pool,
  limits: RateLimits,
  appSecret: string,
): RateLimiter {
  const limiters = Object.fromEntries(
    Object.entries(limits).map(([name, { maxCount, windowSeconds }]) => [
      name,
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: "pool",
        tableName: "rate_limits",
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: maxCount,
        duration: windowSeconds,
      }),
    ]),
  );

  /** Keeps e-mail and IP addresses out of the table. */
  function hashSubject(subject: string): string {
    return createHmac("sha256", appSecret).update(subject).digest("base64url");
  }

  return {
    async consume(name, subject) {
      try {
        await limiters[name].consume(hashSubject(subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const retryAfterSeconds = Math.max(
          1,
          Math.ceil(rejection.msBeforeNext / 1000),
        );
        throw new ServiceError("rate_limited", { retryAfterSeconds });
      }
    },
    async refund(name, subject) {
      await limiters[name].reward(hashSubject(subject));
    },
  };
}
