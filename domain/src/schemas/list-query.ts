import { boolean, number, object, string } from "yup";
import { ORDER_STATUSES } from "../enums";
import { LIMITS } from "../limits";
import { lineSchema, uuidSchema } from "./fields";
import { createListSchema } from "./lists";

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

function omitEmptyString(value: unknown): unknown {
  return value === "" ? undefined : value;
}

function splitCommaList(value: unknown): unknown {
  return typeof value === "string" ? value.split(",").filter(Boolean) : value;
}

const pageQuerySchema = object({
  cursor: string().transform(omitEmptyString).nullable(),
  limit: number()
    .integer()
    .min(1)
    .transform((limit: number) => Math.min(limit, LIMITS.maxPageSize))
    .default(LIMITS.defaultPageSize),
});

const searchQuerySchema = pageQuerySchema.shape({
  text: lineSchema.default(""),
});

export const patientQuerySchema = searchQuerySchema.shape({
  changedWithinMs: number().integer().min(0).max(WEEK_MS),
});

export const orderQuerySchema = searchQuerySchema.shape({
  status: createListSchema(
    string().oneOf(ORDER_STATUSES).required(),
    splitCommaList,
  ).default([]),
  patientId: uuidSchema.transform(omitEmptyString),
  unread: boolean().default(false),
});
