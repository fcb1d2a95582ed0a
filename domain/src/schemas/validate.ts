import { ValidationError, type AnySchema, type InferType } from "yup";
import {
  toValidationKey,
  VALIDATION_MESSAGES,
  type ValidationKey,
} from "../english/validation-messages";
import { ServiceError } from "../errors";

export type FieldErrors = Readonly<Record<string, ValidationKey>>;

const OPTIONS = {
  abortEarly: false,
  stripUnknown: true,
  disableStackTrace: true,
};

function toFieldErrors(error: unknown): FieldErrors {
  // yup coerces values before it validates them, and throws on an object such as {"toString": 1}.
  if (error instanceof TypeError) return { body: "invalid" };
  if (!ValidationError.isError(error)) throw error;

  const errors: Record<string, ValidationKey> = {};
  for (const { path, message } of error.inner) {
    errors[path || "body"] ??= toValidationKey(message);
  }
  return errors;
}

export function collectFieldErrors(
  schema: AnySchema,
  value: unknown,
): FieldErrors {
  try {
    schema.validateSync(value, OPTIONS);
    return {};
  } catch (error) {
    return toFieldErrors(error);
  }
}

export function createValidationError(errors: FieldErrors): ServiceError {
  const fields = Object.fromEntries(
    Object.entries(errors).map(([field, key]) => [
      field,
      VALIDATION_MESSAGES[key],
    ]),
  );
  return new ServiceError("invalid", { fields });
}

/** Returns the normalized value without unknown keys, or throws a 422 `ServiceError`. */
export function parseInput<Schema extends AnySchema>(
  schema: Schema,
  value: unknown,
): InferType<Schema> {
  try {
    return schema.validateSync(value ?? {}, OPTIONS);
  } catch (error) {
    throw createValidationError(toFieldErrors(error));
  }
}
