import { string, type StringSchema } from "yup";
import { isFutureDate, isIsoDate } from "../dates";
import type { ValidationKey } from "../english/validation-messages";
import { LIMITS } from "../limits";
import {
  countCharacters,
  isBlankText,
  normalizeEmail,
  normalizeLine,
  sanitizeText,
} from "../text";

type NullableString = StringSchema<
  string | null | undefined,
  object,
  null,
  "d"
>;
type DefaultedString = StringSchema<string | undefined, object, "", "d">;

const MAX_LINE_INPUT_LENGTH = 10 * LIMITS.lineLength;
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export function isUuid(text: string): boolean {
  return UUID_PATTERN.test(text);
}

/**
 * Text beyond `maxInputLength` reaches the schema's tests unchanged, and fails
 * them. Unicode normalization takes quadratic time on a run of combining marks.
 */
export function createTextSchema(
  normalize: (text: string) => string | null,
  maxInputLength = MAX_LINE_INPUT_LENGTH,
): StringSchema {
  return string().transform((value: unknown) =>
    typeof value === "string" && value.length <= maxInputLength
      ? normalize(value)
      : value,
  );
}

function limitLength(
  schema: StringSchema,
  maxLength: number,
  message: ValidationKey,
): StringSchema {
  return schema.test(
    "length",
    message,
    (value) => !value || countCharacters(value) <= maxLength,
  );
}

/** A blank or missing value becomes null. */
export function allowBlank(schema: StringSchema): NullableString {
  return schema
    .transform((value: unknown) => (value === "" ? null : value))
    .nullable()
    .default(null);
}

export const uuidSchema = createTextSchema((text) =>
  text.toLowerCase(),
).matches(UUID_PATTERN, "invalid");

export const lineSchema = limitLength(
  createTextSchema(normalizeLine),
  LIMITS.lineLength,
  "lineTooLong",
);

export const noteSchema: DefaultedString = limitLength(
  createTextSchema(
    (text) => (isBlankText(text) ? "" : sanitizeText(text)),
    Infinity,
  ),
  LIMITS.noteLength,
  "noteTooLong",
).default("");

export const emailSchema = createTextSchema(normalizeEmail)
  .max(LIMITS.emailLength, "emailInvalid")
  .email("emailInvalid")
  .matches(/@[^@]+\./, { message: "emailInvalid", excludeEmptyString: true });

export const dateSchema = createTextSchema(normalizeLine).test(
  "date",
  "dateInvalid",
  (value) => !value || isIsoDate(value),
);

export const pastDateSchema = dateSchema.test(
  "past",
  "dateInFuture",
  (value) => !value || !isIsoDate(value) || !isFutureDate(value, new Date()),
);
