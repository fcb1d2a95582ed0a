import { number, object, string, type InferType } from "yup";
import { SIGN_UP_ROLES } from "../enums";
import { CONSENT_VERSION, LIMITS, SIGN_IN_CODE_LENGTH } from "../limits";
import { normalizeSignInCode } from "../text";
import {
  createTextSchema,
  emailSchema,
  lineSchema,
  uuidSchema,
} from "./fields";

/** The body of a code request and of an invitation. */
export const emailInputSchema = object({
  email: emailSchema.required("emailInvalid"),
});

export const verifyCodeSchema = emailInputSchema.shape({
  code: createTextSchema(normalizeSignInCode)
    .length(SIGN_IN_CODE_LENGTH, "codeIncomplete")
    .required("codeIncomplete"),
  role: string().oneOf(SIGN_UP_ROLES),
  invitationId: uuidSchema,
  displayName: lineSchema,
});
export type VerifyCodeInput = InferType<typeof verifyCodeSchema>;

export const refreshTokenSchema = object({
  refreshToken: string().max(LIMITS.lineLength).required("required"),
});

export const profileSchema = object({
  displayName: lineSchema.required("nameRequired"),
});
export type ProfileInput = InferType<typeof profileSchema>;

export const consentSchema = object({
  version: number().strict().oneOf([CONSENT_VERSION]).required("required"),
});
