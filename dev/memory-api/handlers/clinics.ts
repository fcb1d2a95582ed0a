import {
  clinicSchema,
  clinicUpdateSchema,
  labProfileSchema,
  LIMITS,
  parseInput,
  prescriptionTextSchema,
  ServiceError,
  type Clinic,
  type PrescriptionText,
} from "@solewright/domain";
import { v4 as createUuid } from "uuid";
import type { ClinicApi } from "../../../app/src/core/api/solewright-api";
import type { Database, Handlers, UserTransaction } from "../database";
import { listTeamMembers, requireClinicId } from "./users";

function getClinicRow(
  { database, user }: UserTransaction,
  clinicId: string,
): Database["clinics"][number] {
  const clinic = database.clinics.find(({ id }) => id === user.clinicId);
  if (clinic?.id !== clinicId) throw new ServiceError("not_found");
  return clinic;
}

function getClinic(transaction: UserTransaction, clinicId: string): Clinic {
  return {
    ...getClinicRow(transaction, clinicId),
    memberIds: listTeamMembers(transaction).map(({ id }) => id),
  };
}

function listPrescriptionTexts({
  database,
  user,
}: UserTransaction): PrescriptionText[] {
  const clinicId = requireClinicId(user);
  return database.prescriptionTexts
    .filter((row) => row.clinicId === clinicId)
    .map(({ id, text }) => ({ id, text }));
}

export const clinicHandlers: Handlers<ClinicApi> = {
  getClinic,
  listPrescriptionTexts,

  createClinic(transaction, input) {
    const { database, user } = transaction;
    const clinic = { id: createUuid(), ...parseInput(clinicSchema, input) };
    if (user.role !== "clinician") throw new ServiceError("forbidden");
    if (user.clinicId !== null) throw new ServiceError("already_in_team");
    database.clinics.push(clinic);
    user.clinicId = clinic.id;
    user.isOwner = true;
    return getClinic(transaction, clinic.id);
  },

  updateClinic(transaction, clinicId, input) {
    const clinic = getClinicRow(transaction, clinicId);
    const { name, defaultAddress } = parseInput(clinicUpdateSchema, input);
    clinic.name = name ?? clinic.name;
    clinic.defaultAddress = defaultAddress ?? clinic.defaultAddress;
    return getClinic(transaction, clinicId);
  },

  savePrescriptionText(transaction, input) {
    const { database, user } = transaction;
    const clinicId = requireClinicId(user);
    const { text } = parseInput(prescriptionTextSchema, input);
    const stored = database.prescriptionTexts.find(({ id }) => id === input.id);
    if (stored) {
      if (stored.clinicId !== clinicId) throw new ServiceError("not_found");
      stored.text = text;
    } else if (
      listPrescriptionTexts(transaction).length <
      LIMITS.prescriptionTextsPerClinic
    ) {
      database.prescriptionTexts.push({ id: input.id, text, clinicId });
    } else {
      throw new ServiceError("prescription_text_limit");
    }
    return { id: input.id, text };
  },

  deletePrescriptionText(transaction, textId) {
    const { database } = transaction;
    if (!listPrescriptionTexts(transaction).some(({ id }) => id === textId)) {
      throw new ServiceError("not_found");
    }
    database.prescriptionTexts = database.prescriptionTexts.filter(
      ({ id }) => id !== textId,
    );
  },

  getLabProfile: ({ database }) => database.labProfile,

  saveLabProfile({ database, user }, profile) {
    if (user.role !== "manufacturer") throw new ServiceError("forbidden");
    database.labProfile = parseInput(labProfileSchema, profile);
    return database.labProfile;
  },
};
