import {
  toSearchKey,
  type Actor,
  type Address,
  type Patient,
  type PatientFields,
} from "@solewright/domain";
import { buildSearchCondition, toLikePatterns } from "../db/text-search";
import {
  queryOptionalRow,
  queryRows,
  toActorValues,
  toJsonValue,
  type Queryable,
} from "../db/query";
import type { PatientPosition } from "./cursor";

interface PatientRange {
  readonly text: string;
  readonly changedWithinMs?: number;
  readonly after?: PatientPosition;
  readonly rowCount: number;
}

interface BlockingOrder {
  readonly isDraft: boolean;
  readonly creatorName: string;
}

const PATIENT_COLUMNS = `
  p.id, p.phone, p.email, p.address,
  p.clinic_id AS "clinicId",
  p.owner_user_id AS "ownerUserId",
  p.full_name AS "fullName",
  p.date_of_birth AS "dateOfBirth"`;

/** The lab sees no Patient record, only the details copied onto an order. */
const CAN_SEE_PATIENT = `(
  p.clinic_id = $3 OR ($2 = 'patient' AND p.clinic_id IS NULL AND p.owner_user_id = $1)
)`;

const SELECT_PATIENT = `SELECT ${PATIENT_COLUMNS} FROM patients p WHERE ${CAN_SEE_PATIENT} AND p.id = $4`;

export function listPatientRows(
  db: Queryable,
  actor: Actor,
  { text, changedWithinMs, after, rowCount }: PatientRange,
): Promise<(Patient & PatientPosition)[]> {
  return queryRows(
    db,
    `SELECT ${PATIENT_COLUMNS}, p.sort_key AS "sortKey"
     FROM patients p
     WHERE ${CAN_SEE_PATIENT}
       AND ${buildSearchCondition("p.search_key", "$4")}
       AND ($5::text IS NULL OR (p.sort_key, p.id) > ($5, $6))
       AND ($8::integer IS NULL OR p.updated_at > now() - $8 * interval '1 millisecond')
     ORDER BY p.sort_key, p.id
     LIMIT $7`,
    [
      ...toActorValues(actor),
      toLikePatterns(text),
      after?.sortKey,
      after?.id,
      rowCount,
      changedWithinMs,
    ],
  );
}

export function findPatient(
  db: Queryable,
  actor: Actor,
  patientId: string,
): Promise<Patient | undefined> {
  return queryOptionalRow(db, SELECT_PATIENT, [
    ...toActorValues(actor),
    patientId,
  ]);
}

/** To avoid deadlocks, a transaction locks orders before their patient. */
export function lockPatient(
  db: Queryable,
  actor: Actor,
  patientId: string,
): Promise<Patient | undefined> {
  return queryOptionalRow(
    db,
    { name: "lock-patient", text: `${SELECT_PATIENT} FOR NO KEY UPDATE` },
    [...toActorValues(actor), patientId],
  );
}

/** Returns undefined when the id belongs to a patient whom `actor` cannot see. */
export function upsertPatient(
  db: Queryable,
  actor: Actor,
  patientId: string,
  fields: PatientFields,
): Promise<Patient | undefined> {
  return queryOptionalRow(
    db,
    `INSERT INTO patients AS p
       (owner_user_id, clinic_id, id, full_name, search_key, date_of_birth, phone, email, address)
     VALUES ($1, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (id) DO UPDATE
       SET full_name = $5, search_key = $6, date_of_birth = $7, phone = $8, email = $9, address = $10
       WHERE ${CAN_SEE_PATIENT}
     RETURNING ${PATIENT_COLUMNS}`,
    [
      ...toActorValues(actor),
      patientId,
      fields.fullName,
      toSearchKey(fields.fullName),
      fields.dateOfBirth,
      fields.phone,
      fields.email,
      toJsonValue(fields.address),
    ],
  );
}

export async function updatePatientAddress(
  db: Queryable,
  patientId: string,
  address: Address | null,
): Promise<void> {
  await db.query("UPDATE patients SET address = $2 WHERE id = $1", [
    patientId,
    toJsonValue(address),
  ]);
}

/** Any order of the patient, a placed one before a draft. */
export function findBlockingOrder(
  db: Queryable,
  patientId: string,
): Promise<BlockingOrder | undefined> {
  return queryOptionalRow(
    db,
    `SELECT o.status = 'draft' AS "isDraft", u.display_name AS "creatorName"
     FROM orders o JOIN users u ON u.id = o.created_by
     WHERE o.patient_id = $1 ORDER BY o.list_position LIMIT 1`,
    [patientId],
  );
}

export async function deletePatientRow(
  db: Queryable,
  patientId: string,
): Promise<void> {
  await db.query("DELETE FROM patients WHERE id = $1", [patientId]);
}
