import { userInfo } from "node:os";
import pg from "pg";
import { parseIntoClientConfig } from "pg-connection-string";
import type { Logger } from "pino";
import { isLocalHost } from "../settings/local-host";

/** Two connections stay checked out: the live listener's and the job runner's. */
const POOL_SIZE = 12;
const CONNECTION_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 15_000;
/** Enforced by the client, for a database that has stopped answering. */
const QUERY_TIMEOUT_MS = 20_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

const types = new pg.TypeOverrides();
// The default parser would shift a calendar date into the process's time zone.
types.setTypeParser(pg.types.builtins.DATE, String);
// Amounts, counts and order numbers are all below 2^53.
types.setTypeParser(pg.types.builtins.INT8, Number);

/** Requires verified TLS to another machine, unless `databaseUrl` sets `sslmode`. */
export function toClientConfig(databaseUrl: string): pg.ClientConfig {
  const config = parseIntoClientConfig(databaseUrl);
  const host = config.host || process.env.PGHOST || "localhost";
  return {
    ...config,
    host,
    user: config.user || process.env.PGUSER || userInfo().username,
    ssl: config.ssl ?? !isLocalHost(host),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  };
}

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    application_name: "solewright",
    // JIT compilation takes longer than any of our queries.
    options: "-c jit=off -c DateStyle=ISO",
    ...toClientConfig(databaseUrl),
    types,
    max: POOL_SIZE,
    keepAlive: true,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });

  // An unhandled `error` event ends the process. A checked-out client emits it
  // on itself only; an idle one also emits it on the pool.
  pool.on("connect", (client) => {
    client.on("error", (error) =>
      logger.warn({ err: error }, "Database connection lost"),
    );
  });
  pool.on("error", () => logger.debug("Idle database connection removed"));
  return pool;
}
