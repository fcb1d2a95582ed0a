import type { Pool } from "pg";
import type { Logger } from "pino";
import type { Mailer } from "./mail/mailer";
import type { MediaStore } from "./media/media-store";
import type { RateLimiter } from "./rate-limits/rate-limiter";

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** What an entry point hands to the server. */
export interface Dependencies {
  readonly pool: Pool;
  readonly mailer: Mailer;
  readonly mediaStore: MediaStore;
  /** Resolves to the image at `path` as a clean JPEG, or to undefined if it is damaged. */
  readonly convertPhoto: (path: string) => Promise<Buffer | undefined>;
  readonly clock: Clock;
  readonly logger: Logger;
}

/** What routes, services and jobs work with. */
export interface Context extends Dependencies {
  readonly rateLimiter: RateLimiter;
  readonly appSecret: string;
  /** An origin, without a trailing slash. */
  readonly publicUrl: string;
}
