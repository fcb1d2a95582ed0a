import {
  draftSchema,
  orderQuerySchema,
  parseInput,
  statusChangeSchema,
} from "@solewright/domain";
import { Router } from "express";
import type { Context } from "../context";
import { toSinglePage } from "../db/paging";
import { parseOrderId } from "../http/parse-id";
import { getOrderDetail } from "./detail-queries";
import { removeDraft, saveDraft } from "./draft-service";
import { countOrders, listOrders } from "./list-queries";
import { changeStatus } from "./status-service";

export function createOrderRouter(context: Context): Router {
  const { pool } = context;
  const router = Router();

  router.get("/orders", async ({ user, query }, response) => {
    const orderQuery = parseInput(orderQuerySchema, query);
    response.json(await listOrders(pool, user, orderQuery));
  });

  router.post("/orders/search", async ({ user, body }, response) => {
    const orderQuery = parseInput(orderQuerySchema, body);
    response.json(await listOrders(pool, user, orderQuery));
  });

  router.get("/orders/counts", async ({ user }, response) => {
    response.json(await countOrders(pool, user));
  });

  router.get("/orders/:orderId", async ({ user, params }, response) => {
    response.json(await getOrderDetail(pool, user, parseOrderId(params)));
  });

  router.put("/orders/:orderId", async ({ user, params, body }, response) => {
    const fields = parseInput(draftSchema, body);
    response.json(await saveDraft(context, user, parseOrderId(params), fields));
  });

  router.delete("/orders/:orderId", async ({ user, params }, response) => {
    await removeDraft(context, user, parseOrderId(params));
    response.sendStatus(204);
  });

  router.post(
    "/orders/:orderId/status",
    async ({ user, params, body }, response) => {
      const orderId = parseOrderId(params);
      const input = parseInput(statusChangeSchema, body);
      response.json(await changeStatus(context, user, orderId, input));
    },
  );

  router.get(
    "/orders/:orderId/status-events",
    async ({ user, params }, response) => {
      const order = await getOrderDetail(pool, user, parseOrderId(params));
      response.json(toSinglePage(order.statusEvents));
    },
  );

  return router;
}
