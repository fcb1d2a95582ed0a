import { run, type Runner } from "graphile-worker";
import type { Context } from "../context";
import { sendInvitationMail, sendOrderNotice } from "../mail/service";
import { deleteExpiredData } from "./clean-up";
import type { JobPayloads } from "./queue";
import { toWorkerLogger } from "./worker-logger";

/** A failed job is retried with exponential backoff. Each scheduled job runs in one process only. */
export function startJobRunner(context: Context): Promise<Runner> {
  return run({
    pgPool: context.pool,
    logger: toWorkerLogger(context.logger),
    concurrency: 2,
    noHandleSignals: true,
    crontab: "17 * * * * clean_up ?max=3",
    taskList: {
      send_invitation: (payload) =>
        sendInvitationMail(context, payload as JobPayloads["send_invitation"]),
      send_order_notice: (payload) =>
        sendOrderNotice(context, payload as JobPayloads["send_order_notice"]),
      clean_up: () => deleteExpiredData(context),
    },
  });
}
