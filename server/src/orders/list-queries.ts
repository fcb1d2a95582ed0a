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
import { buildSearchCondition, toLikePatterns } from "../db/text-search";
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

type ListView = typeof LAB_VIEW;

/** PostgreSQL plans with the parameter values, so it drops each filter that is not set. */
function buildFilters({ searchKey, follows }: ListView): string {
  return `${CAN_SEE_ORDER}
    AND ($5::uuid IS NULL OR o.patient_id = $5)
    AND (NOT $6 OR ${IS_UNREAD})
    AND ($7::bigint IS NULL OR o.list_position = $7)
    AND (${buildSearchCondition(searchKey, "$8")}
      OR ('draft' = ANY ($4) AND o.status = 'draft'
        AND (SELECT search_key FROM patients WHERE id = o.patient_id) LIKE ALL ($8)))
    AND ($9::bigint IS NULL OR o.list_position ${follows} $9)`;
}

function buildPlacedOrderScan(view: ListView): string {
  return `orders o WHERE o.status = ANY ($4::order_status[]) AND ${buildFilters(view)}`;
}

/**
 * Reads one page per status. Statuses cluster by age, which the planner does not
 * know: with a plain `status =` it may walk past every old order to reach the
 * open ones. With `= ANY`, only an index on status can provide this sort order.
 */
function buildScanPerStatus(view: ListView): string {
  return `unnest($4::order_status[]) AS listed_status, LATERAL (
    SELECT * FROM orders o
    WHERE o.status = ANY (ARRAY[listed_status]) AND ${buildFilters(view)}
    ORDER BY o.status ${view.direction}, o.list_position ${view.direction}
    LIMIT $10
  ) o`;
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
  const view = actor.role === "manufacturer" ? LAB_VIEW : ORDERER_VIEW;
  const buildScan =
    status.length > 0 ? buildScanPerStatus : buildPlacedOrderScan;

  const rows = await queryRows<OrderRow & { listPosition: number }>(
    db,
    `SELECT ${ORDER_COLUMNS}, o.list_position AS "listPosition"
     FROM ${buildScan(view)}
     ORDER BY o.list_position ${view.direction}
     LIMIT $10`,
    [
      ...toActorValues(actor),
      status.length > 0 ? [...new Set(status)] : PLACED_STATUSES,
      patientId,
      unread,
      orderNumber,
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
