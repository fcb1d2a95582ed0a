import {
  followUpSchema,
  parseInput,
  readReceiptSchema,
} from "@solewright/domain";
import { Router } from "express";
import type { Context } from "../context";
import { toSinglePage } from "../db/paging";
import { parseId, parseOrderId } from "../http/parse-id";
import { getOrderDetail } from "../orders/detail-queries";
import { addFollowUp, markFollowUpsRead, removeFollowUp } from "./service";

export function createFollowUpRouter(context: Context): Router {
  const router = Router();

  router.get(
    "/orders/:orderId/follow-ups",
    async ({ user, params }, response) => {
      const orderId = parseOrderId(params);
      const order = await getOrderDetail(context.pool, user, orderId);
      response.json(toSinglePage(order.followUps));
    },
  );

  router.post(
    "/orders/:orderId/follow-ups",
    async ({ user, params, body }, response) => {
      const orderId = parseOrderId(params);
      const input = parseInput(followUpSchema, body);
      const followUp = await addFollowUp(context, user, orderId, input);
      response.status(201).json(followUp);
    },
  );

  router.delete(
    "/orders/:orderId/follow-ups/:followUpId",
    async ({ user, params }, response) => {
      const orderId = parseOrderId(params);
      await removeFollowUp(context, user, orderId, parseId(params.followUpId));
      response.sendStatus(204);
    },
  );

  router.post(
    "/orders/:orderId/read",
    async ({ user, params, body }, response) => {
      const { followUpIds } = parseInput(readReceiptSchema, body);
      await markFollowUpsRead(context, user, parseOrderId(params), followUpIds);
      response.sendStatus(204);
    },
  );

  return router;
}
