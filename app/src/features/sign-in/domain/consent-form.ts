import type { Role } from "@solewright/domain";
import { boolean, object, type ObjectSchema } from "yup";

export interface ConsentValues {
  hasAgreed: boolean;
  maySharePatientData: boolean;
}

export const NO_CONSENT: ConsentValues = {
  hasAgreed: false,
  maySharePatientData: false,
};

const checkboxSchema = boolean().defined();
const checkedSchema = checkboxSchema.oneOf([true], "consentRequired");

export function createConsentSchema(role: Role): ObjectSchema<ConsentValues> {
  return object({
    hasAgreed: checkedSchema,
    maySharePatientData: role === "clinician" ? checkedSchema : checkboxSchema,
  });
}
