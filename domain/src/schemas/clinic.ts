import { object } from "yup";
import type { Clinic } from "../account-records";
import { addressSchema } from "./address";
import {
  allowBlank,
  emailSchema,
  lineSchema,
  noteSchema,
  pastDateSchema,
  uuidSchema,
} from "./fields";

export const clinicSchema = object({
  name: lineSchema.required("nameRequired"),
  defaultAddress: addressSchema.required("required"),
});
export type ClinicInput = Pick<Clinic, "name" | "defaultAddress">;

export const clinicUpdateSchema = object({
  name: lineSchema.min(1, "nameRequired"),
  defaultAddress: addressSchema.default(undefined).optional(),
});

export const patientSchema = object({
  fullName: lineSchema.required("nameRequired"),
  dateOfBirth: allowBlank(pastDateSchema),
  phone: allowBlank(lineSchema),
  email: allowBlank(emailSchema),
  address: addressSchema.nullable().default(null),
});

export const prescriptionTextSchema = object({
  text: noteSchema.required("required"),
});

export const labProfileSchema = object({
  name: lineSchema.required("nameRequired"),
  contact: lineSchema.default(""),
  note: noteSchema,
});

export const teamOwnerSchema = object({
  userId: uuidSchema.required("required"),
});
