import pg from "pg";
import { pino, type DestinationStream, type Logger } from "pino";

const DATA_EXCEPTION_CLASS = "22";

/**
 * Keeps only fields that hold no personal data. A PostgreSQL error carries the
 * row in `detail`, and a data exception quotes the value in its message.
 */
function serializeError(error: unknown): object {
  const { name, code, message, stack } = Object(error) as NodeJS.ErrnoException;
  const quotesInput =
    error instanceof pg.DatabaseError && code?.startsWith(DATA_EXCEPTION_CLASS);
  return quotesInput ? { name, code } : { name, code, message, stack };
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino(
    {
      level,
      serializers: { err: serializeError },
      timestamp: pino.stdTimeFunctions.isoTime,
    },
    destination,
  );
}
