import { toSearchKey, type User } from "@solewright/domain";
import { queryRow, type Queryable } from "../db/query";

/** Selects the one Patient record of the patient account $1. */
const IS_OWN_PATIENT = "p.owner_user_id = $1 AND p.clinic_id IS NULL";

export async function insertOwnPatient(
  db: Queryable,
  { id, displayName }: User,
): Promise<void> {
  await db.query(
    `INSERT INTO patients (id, owner_user_id, full_name, search_key)
     VALUES (gen_random_uuid(), $1, $2, $3)`,
    [id, displayName, toSearchKey(displayName)],
  );
}

export async function renameOwnPatient(
  db: Queryable,
  { id, displayName }: User,
): Promise<void> {
  await db.query(
    `UPDATE patients p SET full_name = $2, search_key = $3 WHERE ${IS_OWN_PATIENT}`,
    [id, displayName, toSearchKey(displayName)],
  );
}

/** Empties the record. The row stays for placed orders, which hold their own copy of its details. */
export async function eraseOwnPatient(
  db: Queryable,
  userId: string,
): Promise<void> {
  await db.query(
    `UPDATE patients p
     SET full_name = '', search_key = '', date_of_birth = NULL, phone = NULL, email = NULL, address = NULL
     WHERE ${IS_OWN_PATIENT}`,
    [userId],
  );
}

export async function hasDirectOrders(
  db: Queryable,
  userId: string,
): Promise<boolean> {
  const { exists } = await queryRow<{ exists: boolean }>(
    db,
    `SELECT EXISTS (SELECT FROM orders o JOIN patients p ON p.id = o.patient_id WHERE ${IS_OWN_PATIENT})`,
    [userId],
  );
  return exists;
}
