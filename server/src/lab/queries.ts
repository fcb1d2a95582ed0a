import type { LabProfile } from "@solewright/domain";
import { queryRow, type Queryable } from "../db/query";

export function getLabProfile(db: Queryable): Promise<LabProfile> {
  return queryRow(db, "SELECT name, contact, note FROM lab_profile");
}

export function updateLabProfile(
  db: Queryable,
  { name, contact, note }: LabProfile,
): Promise<LabProfile> {
  return queryRow(
    db,
    "UPDATE lab_profile SET name = $1, contact = $2, note = $3 RETURNING name, contact, note",
    [name, contact, note],
  );
}
