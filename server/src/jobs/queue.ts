import type { Queryable } from "../db/query";
import type { OrderNotice } from "../mail/messages";

/** Payloads hold ids only. A job looks the recipient up when it runs. */
export interface JobPayloads {
  readonly send_invitation: { readonly invitationId: string };
  readonly send_order_notice: {
    readonly orderId: string;
    readonly notice: OrderNotice;
  };
}

/** The job exists if and only if the transaction of `db` commits. */
export async function enqueueJob<Name extends keyof JobPayloads>(
  db: Queryable,
  name: Name,
  payload: JobPayloads[Name],
): Promise<void> {
  await db.query("SELECT graphile_worker.add_job($1, $2)", [
    name,
    JSON.stringify(payload),
  ]);
}
