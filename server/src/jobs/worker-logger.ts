import { Logger as WorkerLogger } from "graphile-worker";
import type { Level, Logger } from "pino";

const LEVELS: Readonly<Record<string, Level>> = {
  error: "error",
  warning: "warn",
  info: "debug",
  debug: "trace",
};

export function toWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(
    () => (level, message) => logger[LEVELS[level]](message),
  );
}
