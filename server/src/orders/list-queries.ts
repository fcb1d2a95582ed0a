import {
  createValidationError,
  parseOrderNumber,
  PLACED_STATUSES,
  type Actor,
  type Order,
  type OrderCounts,
  type orderQuerySchema,
  type Page,
} from "@solewright/domain";
import type { InferType } from "yup";
import { toLikePatterns } from "../db/like-patterns";
import { toPage } from "../db/paging";
import {
  queryRow,
  queryRows,
  toActorValues,
  type Queryable,
} from "../db/query";
import { CAN_SEE_ORDER } from "./access";
import {
  IS_UNREAD,
  ORDER_COLUMNS,
  toOrderNumber,
  type OrderRow,
} from "./order-row";

const LAB_VIEW = {
  searchKey: "o.lab_search_key",
  direction: "ASC",
  follows: ">",
};
const ORDERER_VIEW = {
  searchKey: "o.orderer_search_key",
  direction: "DESC",
  follows: "<",
};

/** PostgreSQL plans with the parameter values, so it drops each filter that is not set. */
function buildListStatement({
  searchKey,
  direction,
  follows,
}: typeof LAB_VIEW): string {
  return `
    SELECT ${ORDER_COLUMNS}, o.list_position AS "listPosition"
    FROM orders o
    WHERE ${CAN_SEE_ORDER}
      -- An index on status returns rows in list order for =, but not for = ANY.
      AND CASE WHEN cardinality($4::order_status[]) = 1 THEN o.status = $4[1]
               ELSE o.status = ANY ($4) END
      AND ($5::uuid IS NULL OR o.patient_id = $5)
      AND (NOT $6 OR ${IS_UNREAD})
      AND ($7::bigint IS NULL OR o.list_position = $7)
      AND ($8::text IS NULL
        OR (${searchKey} LIKE $8 AND ${searchKey} LIKE ALL ($9))
        OR ('draft' = ANY ($4) AND o.status = 'draft'
          AND (SELECT search_key FROM patients WHERE id = o.patient_id) LIKE ALL ($9)))
      AND ($10::bigint IS NULL OR o.list_position ${follows} $10)
    ORDER BY o.list_position ${direction}
    LIMIT $11`;
}

/** The SQL form of `matchesOrderFilter`. Oldest first for the lab, newest first for others. */
export async function listOrders(
  db: Queryable,
  actor: Actor,
  {
    status,
    patientId,
    unread,
    text,
    cursor,
    limit,
  }: InferType<typeof orderQuerySchema>,
): Promise<Page<Order>> {
  if (cursor && !/^\d{1,16}$/.test(cursor))
    throw createValidationError({ cursor: "invalid" });
  const orderNumber = parseOrderNumber(text);
  const patterns = orderNumber === null ? toLikePatterns(text) : [];

  const rows = await queryRows<OrderRow & { listPosition: number }>(
    db,
    buildListStatement(actor.role === "manufacturer" ? LAB_VIEW : ORDERER_VIEW),
    [
      ...toActorValues(actor),
      status.length > 0 ? status : PLACED_STATUSES,
      patientId,
      unread,
      orderNumber,
      patterns.at(0),
      patterns,
      cursor,
      limit + 1,
    ],
  );
  return toPage(rows, limit, {
    toItem: ({ listPosition, ...row }) => ({
      ...row,
      number: toOrderNumber(row.number),
    }),
    toCursor: ({ listPosition }) => String(listPosition),
  });
}

/** Each count reads its own index range, so finished orders add no cost. */
export function countOrders(db: Queryable, actor: Actor): Promise<OrderCounts> {
  const countVisible = `SELECT count(*) FROM orders o WHERE ${CAN_SEE_ORDER}`;
  return queryRow(
    db,
    `SELECT (${countVisible} AND o.status = 'submitted') AS submitted,
            (${countVisible} AND o.status = 'in_production') AS "inProduction",
            (${countVisible} AND ${IS_UNREAD}) AS unread`,
    toActorValues(actor),
  );
}
