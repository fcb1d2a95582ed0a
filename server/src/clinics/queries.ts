import type { Clinic, ClinicInput } from "@solewright/domain";
import { queryRow, toJsonValue, type Queryable } from "../db/query";

export function getClinic(db: Queryable, clinicId: string): Promise<Clinic> {
  return queryRow(
    db,
    `SELECT id, name, default_address AS "defaultAddress",
            ARRAY(SELECT u.id FROM users u WHERE u.clinic_id = $1 ORDER BY u.created_at) AS "memberIds"
     FROM clinics WHERE id = $1`,
    [clinicId],
  );
}

export function insertClinic(
  db: Queryable,
  { name, defaultAddress }: ClinicInput,
): Promise<{ id: string }> {
  return queryRow(
    db,
    "INSERT INTO clinics (name, default_address) VALUES ($1, $2) RETURNING id",
    [name, toJsonValue(defaultAddress)],
  );
}

export async function updateClinic(
  db: Queryable,
  clinicId: string,
  { name, defaultAddress }: Partial<ClinicInput>,
): Promise<void> {
  await db.query(
    `UPDATE clinics SET name = coalesce($2, name), default_address = coalesce($3, default_address)
     WHERE id = $1`,
    [clinicId, name, toJsonValue(defaultAddress)],
  );
}
