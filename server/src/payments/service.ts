import {
  canVoidPayment,
  ServiceError,
  type Actor,
  type Payment,
  type PaymentInput,
} from "@solewright/domain";
import type { Context } from "../context";
import { runTransaction } from "../db/transaction";
import { publishEvent } from "../live/queries";
import { assertPlaced } from "../orders/access";
import { lockOrderDetail } from "../orders/detail-queries";
import { assertSameContent } from "../orders/resend";
import { insertPayment, markVoided } from "./queries";

interface VoidRequest {
  readonly paymentId: string;
  readonly reason: string;
}

export function recordPayment(
  { pool, clock }: Context,
  actor: Actor,
  orderId: string,
  input: PaymentInput,
): Promise<Payment> {
  return runTransaction(pool, async (db) => {
    const order = await lockOrderDetail(db, actor, orderId);
    const stored = order.payments.find(({ id }) => id === input.id);
    if (stored) {
      assertSameContent(stored, { ...input, recordedBy: actor.id });
      return stored;
    }
    assertPlaced(order);

    const payment = await insertPayment(db, actor, orderId, input, clock.now());
    await publishEvent(db, { type: "payment", orderId });
    return payment;
  });
}

/** Voiding again changes nothing: the first reason stands. */
export function voidPayment(
  { pool, clock }: Context,
  actor: Actor,
  orderId: string,
  { paymentId, reason }: VoidRequest,
): Promise<Payment> {
  return runTransaction(pool, async (db) => {
    const order = await lockOrderDetail(db, actor, orderId);
    const stored = order.payments.find(({ id }) => id === paymentId);
    if (!stored) throw new ServiceError("not_found");
    if (!canVoidPayment(actor, stored)) throw new ServiceError("forbidden");
    if (stored.voidedAt !== null) return stored;

    const payment = await markVoided(db, actor, paymentId, reason, clock.now());
    await publishEvent(db, { type: "payment", orderId });
    return payment;
  });
}
