import { pipeline } from "node:stream/promises";
import type { Actor, OrderDetail } from "@solewright/domain";
import { Router } from "express";
import type { Context } from "../context";
import { parseOrderId } from "../http/parse-id";
import { assertPlaced } from "../orders/access";
import { getOrderDetail } from "../orders/detail-queries";
import { createArchiveStream } from "./archive";
import { renderTicket } from "./ticket";

async function getOrderForExport(
  { pool, rateLimiter }: Context,
  actor: Actor,
  orderId: string,
): Promise<OrderDetail> {
  await rateLimiter.consume("exportsPerUser", actor.id);
  const order = await getOrderDetail(pool, actor, orderId);
  assertPlaced(order);
  return order;
}

export function createExportRouter(context: Context): Router {
  const router = Router();

  router.get(
    "/orders/:orderId/files.zip",
    async ({ user, params }, response) => {
      const order = await getOrderForExport(
        context,
        user,
        parseOrderId(params),
      );
      response.attachment(`${order.number}.zip`);
      await pipeline(createArchiveStream(context.mediaStore, order), response);
    },
  );

  router.get(
    "/orders/:orderId/ticket.html",
    async ({ user, params }, response) => {
      const order = await getOrderForExport(
        context,
        user,
        parseOrderId(params),
      );
      response.send(await renderTicket(context, order));
    },
  );

  return router;
}
