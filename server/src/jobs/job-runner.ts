import { setTimeout as sleep } from "node:timers/promises";
import { run, type RunnerOptions } from "graphile-worker";
import type { Context } from "../context";
import { sendInvitationMail, sendOrderNotice } from "../mail/service";
import { deleteExpiredData } from "./clean-up";
import type { JobPayloads } from "./queue";
import { toWorkerLogger } from "./worker-logger";

const RESTART_DELAY_MS = 1000;

/** A failed job is retried with exponential backoff. Each scheduled job runs in one process only. */
function createRunnerOptions(context: Context): RunnerOptions {
  return {
    pgPool: context.pool,
    logger: toWorkerLogger(context.logger),
    concurrency: 2,
    noHandleSignals: true,
    // Only batched results are retried. Otherwise a connection lost just as a
    // job finishes is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    crontab: "17 * * * * clean_up ?max=3",
    taskList: {
      send_invitation: (payload) =>
        sendInvitationMail(context, payload as JobPayloads["send_invitation"]),
      send_order_notice: (payload) =>
        sendOrderNotice(context, payload as JobPayloads["send_order_notice"]),
      clean_up: () => deleteExpiredData(context),
    },
  };
}

/** Runs jobs until `signal` aborts. The runner exits by itself in a long database outage, and is restarted. */
export async function runJobs(
  context: Context,
  signal: AbortSignal,
): Promise<void> {
  const aborted = new Promise((resolve) =>
    signal.addEventListener("abort", resolve),
  );
  while (!signal.aborted) {
    try {
      const runner = await run(createRunnerOptions(context));
      await Promise.race([runner.promise, aborted]);
      if (signal.aborted) return await runner.stop();
    } catch (error) {
      context.logger.error({ err: error }, "Job runner failed");
    }
    await sleep(RESTART_DELAY_MS);
  }
}
