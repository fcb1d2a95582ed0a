import type { SentInvitation } from "@solewright/domain";
import { systemClock, type Dependencies } from "../server/src/context";
import { createPool } from "../server/src/db/pool";
import { createLogger } from "../server/src/logger";
import { createSmtpMailer } from "../server/src/mail/mailer";
import { convertPhoto } from "../server/src/media/images";
import { openMediaStore } from "../server/src/media/media-store";
import {
  RATE_LIMITS,
  type RateLimits,
} from "../server/src/rate-limits/rate-limits";
import type { ServerSettings } from "../server/src/settings/server-settings";
import { startServer, type RunningServer } from "../server/src/start-server";
import { inviteLabMember } from "../server/src/teams/invitation-service";

const MAIL_FROM = "Solewright <no-reply@solewright.test>";

const WIDE_RATE_LIMITS = Object.fromEntries(
  Object.keys(RATE_LIMITS).map((name) => [
    name,
    { maxCount: 1_000_000, windowSeconds: 60 },
  ]),
) as RateLimits;

export interface LocalServerOptions
  extends
    Partial<Omit<Dependencies, "pool" | "convertPhoto">>,
    Partial<Omit<ServerSettings, "host">> {
  /** A migrated database. */
  readonly databaseUrl: string;
  readonly smtpUrl: string;
  readonly mediaDirectory: string;
}

export interface LocalServer extends RunningServer, Pick<Dependencies, "pool"> {
  /** Pass the invitation's id to `POST /auth/verify` as `invitationId`. */
  inviteLabMember(email: string): Promise<SentInvitation>;
}

/** The real server over plain HTTP on loopback, with rate limits that development never reaches. */
export async function startLocalServer({
  databaseUrl,
  smtpUrl,
  mediaDirectory,
  clock = systemClock,
  logger = createLogger("error"),
  mailer = createSmtpMailer(smtpUrl, MAIL_FROM),
  mediaStore,
  ...settings
}: LocalServerOptions): Promise<LocalServer> {
  const pool = createPool(databaseUrl, logger);
  const server = await startServer({
    pool,
    mailer,
    mediaStore: mediaStore ?? (await openMediaStore(mediaDirectory)),
    convertPhoto,
    clock,
    logger,
    settings: {
      transport: { kind: "plain" },
      appSecret: "a secret for local development only",
      rateLimits: WIDE_RATE_LIMITS,
      ...settings,
      host: "127.0.0.1",
      port: settings.port ?? 0,
    },
  });

  return {
    url: server.url,
    pool,
    inviteLabMember: (email) => inviteLabMember({ pool, clock }, email),
    async close() {
      await server.close();
      await pool.end();
    },
  };
}
