import { parseInput, paymentSchema, reasonSchema } from "@solewright/domain";
import { Router } from "express";
import type { Context } from "../context";
import { toSinglePage } from "../db/paging";
import { parseId, parseOrderId } from "../http/parse-id";
import { getOrderDetail } from "../orders/detail-queries";
import { recordPayment, voidPayment } from "./service";

export function createPaymentRouter(context: Context): Router {
  const router = Router();

  router.get(
    "/orders/:orderId/payments",
    async ({ user, params }, response) => {
      const orderId = parseOrderId(params);
      const order = await getOrderDetail(context.pool, user, orderId);
      response.json(toSinglePage(order.payments));
    },
  );

  router.post(
    "/orders/:orderId/payments",
    async ({ user, params, body }, response) => {
      const orderId = parseOrderId(params);
      const input = parseInput(paymentSchema, body);
      const payment = await recordPayment(context, user, orderId, input);
      response.status(201).json(payment);
    },
  );

  router.post(
    "/orders/:orderId/payments/:paymentId/void",
    async ({ user, params, body }, response) => {
      const orderId = parseOrderId(params);
      const paymentId = parseId(params.paymentId);
      const { reason } = parseInput(reasonSchema, body);
      response.json(
        await voidPayment(context, user, orderId, { paymentId, reason }),
      );
    },
  );

  return router;
}
