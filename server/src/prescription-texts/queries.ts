import type { PrescriptionText } from "@solewright/domain";
import { queryOptionalRow, queryRows, type Queryable } from "../db/query";

export function listTexts(
  db: Queryable,
  clinicId: string | null,
): Promise<PrescriptionText[]> {
  return queryRows(
    db,
    "SELECT id, text FROM prescription_texts WHERE clinic_id = $1 ORDER BY position",
    [clinicId],
  );
}

export async function lockTexts(
  db: Queryable,
  clinicId: string,
): Promise<void> {
  await db.query("SELECT FROM clinics WHERE id = $1 FOR NO KEY UPDATE", [
    clinicId,
  ]);
}

/** Returns undefined when the id belongs to another clinic. */
export function upsertText(
  db: Queryable,
  clinicId: string,
  { id, text }: PrescriptionText,
): Promise<PrescriptionText | undefined> {
  return queryOptionalRow(
    db,
    `INSERT INTO prescription_texts AS t (clinic_id, id, text) VALUES ($1, $2, $3)
     ON CONFLICT (id) DO UPDATE SET text = $3 WHERE t.clinic_id = $1
     RETURNING id, text`,
    [clinicId, id, text],
  );
}

/** Returns whether the clinic had that text. */
export async function deleteText(
  db: Queryable,
  clinicId: string,
  textId: string,
): Promise<boolean> {
  const { rowCount } = await db.query(
    "DELETE FROM prescription_texts WHERE clinic_id = $1 AND id = $2",
    [clinicId, textId],
  );
  return rowCount === 1;
}
