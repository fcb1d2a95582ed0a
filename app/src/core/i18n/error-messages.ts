import { ServiceError, toValidationKey } from "@solewright/domain";
import { i18n } from "./i18n";

export function describeError(error: unknown): string {
  return error instanceof ServiceError
    ? error.message
    : i18n.t("failure.unexpected");
}

/** Translates the key that a domain schema reports. */
export function describeValidationError(
  key: string | undefined,
): string | undefined {
  return key && i18n.t(toValidationKey(key), { ns: "validation" });
}
