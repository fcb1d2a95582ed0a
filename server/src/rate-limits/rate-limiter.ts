import { createHmac } from "node:crypto";
import { ServiceError } from "@solewright/domain";
import type { Pool } from "pg";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { batchReservations } from "./batch-reservations";
import type { RateLimitName, RateLimits } from "./rate-limits";

/** Counts in PostgreSQL, so that all processes share one limit. Call it outside transactions. */
export interface RateLimiter {
  /** Counts one use by `subject`, or throws `rate_limited`. */
  consume(name: RateLimitName, subject: string): Promise<void>;
  refund(name: RateLimitName, subject: string): Promise<void>;
}

function throwRefusal(rejection: unknown): never {
  if (!(rejection instanceof RateLimiterRes)) throw rejection;
  const retryAfterSeconds = Math.max(
    1,
    Math.ceil(rejection.msBeforeNext / 1000),
  );
  throw new ServiceError("rate_limited", { retryAfterSeconds });
}

export function createRateLimiter(
  pool: Pool,
  limits: RateLimits,
  appSecret: string,
): RateLimiter {
  /** Keeps e-mail and IP addresses out of the table. */
  function hashSubject(subject: string): string {
    return createHmac("sha256", appSecret).update(subject).digest("base64url");
  }

  const limiters = Object.fromEntries(
    Object.entries(limits).map(([name, limit]) => {
      const { maxCount, windowSeconds, batchSize = 1 } = limit;
      const counter = new RateLimiterPostgres({
        storeClient: pool,
        storeType: "pool",
        tableName: "rate_limits",
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: maxCount,
        duration: windowSeconds,
      });
      const consumeUse = batchReservations(batchSize, async (subject) => {
        await counter
          .consume(hashSubject(subject), batchSize)
          .catch(throwRefusal);
      });
      return [name, { counter, consumeUse }];
    }),
  );

  return {
    consume: (name, subject) => limiters[name].consumeUse(subject),
    async refund(name, subject) {
      await limiters[name].counter.reward(hashSubject(subject));
    },
  };
}
