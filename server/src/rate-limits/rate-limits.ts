const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;

interface RateLimit {
  readonly maxCount: number;
  readonly windowSeconds: number;
  /** How many uses a process reserves with one statement. Defaults to 1. */
  readonly batchSize?: number;
}

export const RATE_LIMITS = {
  codesPerIp: { maxCount: 100, windowSeconds: HOUR_SECONDS },
  codesPerEmailAndIp: { maxCount: 5, windowSeconds: HOUR_SECONDS },
  codesPerEmail: { maxCount: 20, windowSeconds: HOUR_SECONDS },
  authRequestsPerIp: { maxCount: 600, windowSeconds: MINUTE_SECONDS },
  invitationsPerTeam: { maxCount: 30, windowSeconds: HOUR_SECONDS },
  invitationsPerEmail: { maxCount: 5, windowSeconds: HOUR_SECONDS },
  writesPerUser: {
    maxCount: 3000,
    windowSeconds: MINUTE_SECONDS,
    batchSize: 20,
  },
  exportsPerUser: { maxCount: 120, windowSeconds: MINUTE_SECONDS },
  socketsPerUser: { maxCount: 600, windowSeconds: MINUTE_SECONDS },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof RATE_LIMITS;
export type RateLimits = Readonly<Record<RateLimitName, RateLimit>>;
