import {
  canVoidPayment,
  parseInput,
  paymentSchema,
  reasonSchema,
  ServiceError,
} from "@solewright/domain";
import type { OrderApi } from "../../../app/src/core/api/solewright-api";
import type { Handlers } from "../database";
import { getPlacedOrder, publishOrderChange, toPayment } from "./order-access";
import { assertSameContent } from "./rows";

export const paymentHandlers: Handlers<
  Pick<OrderApi, "recordPayment" | "voidPayment">
> = {
  recordPayment(transaction, orderId, input) {
    const { database, user, now } = transaction;
    const content = {
      ...parseInput(paymentSchema, input),
      orderId,
      recordedBy: user.id,
    };
    const order = getPlacedOrder(transaction, orderId);
    const stored = database.payments.find(({ id }) => id === content.id);
    if (stored) {
      assertSameContent(stored, content);
      return toPayment(stored);
    }

    const payment = {
      ...content,
      recordedByName: user.displayName,
      recordedByRole: user.role,
      createdAt: now.toISOString(),
      voidedAt: null,
      voidedByName: null,
      voidReason: null,
    };
    database.payments.push(payment);
    publishOrderChange(transaction, order, "payment");
    return payment;
  },

  voidPayment(transaction, orderId, paymentId, typedReason) {
    const { database, user, now } = transaction;
    const { reason } = parseInput(reasonSchema, { reason: typedReason });
    const order = getPlacedOrder(transaction, orderId);
    const payment = database.payments.find(({ id }) => id === paymentId);
    if (payment?.orderId !== orderId) throw new ServiceError("not_found");
    if (!canVoidPayment(user, payment)) throw new ServiceError("forbidden");

    if (payment.voidedAt === null) {
      payment.voidedAt = now.toISOString();
      payment.voidedBy = user.id;
      payment.voidedByName = user.displayName;
      payment.voidReason = reason;
      publishOrderChange(transaction, order, "payment");
    }
    return toPayment(payment);
  },
};
