import {
  ServiceError,
  type Actor,
  type Page,
  type Patient,
  type PatientFields,
  type patientQuerySchema,
  type User,
} from "@solewright/domain";
import type { InferType } from "yup";
import type { Context } from "../context";
import { toPage } from "../db/paging";
import type { Queryable } from "../db/query";
import { runTransaction } from "../db/transaction";
import { deleteUserDraftsForPatient } from "../orders/draft-queries";
import { requireClinicId } from "../teams/team-key";
import { decodeCursor, encodeCursor } from "./cursor";
import {
  deletePatientRow,
  findBlockingOrder,
  findPatient,
  listPatientRows,
  lockPatient,
  upsertPatient,
} from "./queries";

export function requirePatient(patient: Patient | undefined): Patient {
  if (!patient) throw new ServiceError("patient_not_found");
  return patient;
}

export async function getPatient(
  db: Queryable,
  actor: Actor,
  patientId: string,
): Promise<Patient> {
  return requirePatient(await findPatient(db, actor, patientId));
}

export async function listPatients(
  { pool, appSecret }: Context,
  actor: Actor,
  {
    text,
    changedWithinMs,
    cursor,
    limit,
  }: InferType<typeof patientQuerySchema>,
): Promise<Page<Patient>> {
  const after = cursor ? decodeCursor(appSecret, cursor) : undefined;
  const rows = await listPatientRows(pool, actor, {
    text,
    changedWithinMs,
    after,
    rowCount: limit + 1,
  });
  return toPage(rows, limit, {
    toItem: ({ sortKey, ...patient }) => patient,
    toCursor: (row) => encodeCursor(appSecret, row),
  });
}

export async function saveClinicPatient(
  { pool }: Context,
  actor: Actor,
  patientId: string,
  fields: PatientFields,
): Promise<Patient> {
  requireClinicId(actor);
  return requirePatient(await upsertPatient(pool, actor, patientId, fields));
}

/** A patient account cannot create a second record, and its record's name follows the account's. */
export async function saveOwnPatient(
  { pool }: Context,
  user: User,
  patientId: string,
  fields: PatientFields,
): Promise<Patient> {
  const { id } = await getPatient(pool, user, patientId);
  return requirePatient(
    await upsertPatient(pool, user, id, {
      ...fields,
      fullName: user.displayName,
    }),
  );
}

/** The caller's own drafts go with the patient. A refusal rolls their deletion back. */
export function removePatient(
  { pool }: Context,
  actor: Actor,
  patientId: string,
): Promise<void> {
  return runTransaction(pool, async (db) => {
    await deleteUserDraftsForPatient(db, actor.id, patientId);
    const patient = requirePatient(await lockPatient(db, actor, patientId));
    if (patient.clinicId === null) throw new ServiceError("forbidden");

    const order = await findBlockingOrder(db, patientId);
    if (order?.isDraft)
      throw new ServiceError("patient_has_draft", {
        colleagueName: order.creatorName,
      });
    if (order) throw new ServiceError("patient_has_orders");
    await deletePatientRow(db, patientId);
  });
}
