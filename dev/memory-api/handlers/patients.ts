import {
  matchesSearchTerms,
  parseInput,
  patientQuerySchema,
  patientSchema,
  ServiceError,
  toSearchKey,
  toSearchTerms,
} from "@solewright/domain";
import type { PatientApi } from "../../../app/src/core/api/solewright-api";
import type {
  Handlers,
  PatientRow,
  Transaction,
  UserTransaction,
} from "../database";
import { deleteDrafts } from "./order-access";
import { selectPage } from "./rows";
import { requireClinicId } from "./users";

export function listVisiblePatients({
  database,
  user,
}: UserTransaction): PatientRow[] {
  return database.patients.filter(({ clinicId, ownerUserId }) =>
    clinicId === null
      ? user.role === "patient" && ownerUserId === user.id
      : clinicId === user.clinicId,
  );
}

export function getPatient(
  transaction: UserTransaction,
  patientId: string,
): PatientRow {
  const patient = listVisiblePatients(transaction).find(
    ({ id }) => id === patientId,
  );
  if (!patient) throw new ServiceError("patient_not_found");
  return patient;
}

export function insertPatientRow(
  { database, now }: Transaction,
  patient: PatientRow,
): PatientRow {
  database.updatedAtMsByPatientId[patient.id] = now.getTime();
  database.patients.push(patient);
  return patient;
}

export function updatePatientRow(
  transaction: UserTransaction,
  patientId: string,
  changes: Partial<PatientRow>,
): PatientRow {
  const patient = getPatient(transaction, patientId);
  transaction.database.updatedAtMsByPatientId[patientId] =
    transaction.now.getTime();
  return Object.assign(patient, changes);
}

function assertDeletable(
  { database, user }: UserTransaction,
  patientId: string,
): void {
  if (user.role !== "clinician") throw new ServiceError("forbidden");
  const orders = database.orders.filter(
    (order) => order.patientId === patientId,
  );
  if (orders.some(({ status }) => status !== "draft"))
    throw new ServiceError("patient_has_orders");
  const colleagueDraft = orders.find(({ createdBy }) => createdBy !== user.id);
  if (colleagueDraft) {
    throw new ServiceError("patient_has_draft", {
      colleagueName: colleagueDraft.createdByName,
    });
  }
}

export const patientHandlers: Handlers<PatientApi> = {
  getPatient,

  listPatients(transaction, query) {
    const { database, now } = transaction;
    const {
      text,
      changedWithinMs = Infinity,
      ...page
    } = parseInput(patientQuerySchema, query);
    const terms = toSearchTerms(text);
    const patients = listVisiblePatients(transaction).filter(
      ({ id, fullName }) =>
        now.getTime() - database.updatedAtMsByPatientId[id] < changedWithinMs &&
        matchesSearchTerms(toSearchKey(fullName), terms),
    );
    return selectPage(patients, {
      ...page,
      getSortKey: ({ fullName, id }) => `${toSearchKey(fullName)}\t${id}`,
    });
  },

  savePatient(transaction, patientId, input) {
    const { database, user } = transaction;
    const fields = parseInput(patientSchema, input);
    if (user.role === "patient") {
      return updatePatientRow(transaction, patientId, {
        ...fields,
        fullName: user.displayName,
      });
    }
    if (database.patients.some(({ id }) => id === patientId)) {
      return updatePatientRow(transaction, patientId, fields);
    }
    return insertPatientRow(transaction, {
      ...fields,
      id: patientId,
      clinicId: requireClinicId(user),
      ownerUserId: user.id,
    });
  },

  deletePatient(transaction, patientId) {
    const { database } = transaction;
    const patient = getPatient(transaction, patientId);
    assertDeletable(transaction, patientId);
    deleteDrafts(transaction, (draft) => draft.patientId === patientId);
    database.patients = database.patients.filter((row) => row !== patient);
  },
};
