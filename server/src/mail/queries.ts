import { queryOptionalRow, type Queryable } from "../db/query";

/** The orderer, or the clinic's owner once the orderer has left the clinic. */
export function findNoticeRecipient(
  db: Queryable,
  orderId: string,
): Promise<{ email: string; orderNumber: number } | undefined> {
  return queryOptionalRow(
    db,
    `SELECT u.email, o.number AS "orderNumber"
     FROM orders o
     JOIN users u ON u.id = o.created_by OR (u.clinic_id = o.clinic_id AND u.is_owner)
     WHERE o.id = $1 AND can_see_order(o, u.id, u.role, u.clinic_id)
       AND u.role <> 'manufacturer' AND u.email IS NOT NULL
     ORDER BY u.id = o.created_by DESC
     LIMIT 1`,
    [orderId],
  );
}
