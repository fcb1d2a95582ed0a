import { date, number, object, string, type InferType } from "yup";
import {
  CONCERNS,
  MEDIA_KINDS,
  ORDER_STATUSES,
  PHOTO_SLOTS,
  PRODUCTS,
  SHIP_DESTINATIONS,
  SHOE_SIZE_SCALES,
  SHOE_SIZE_SYSTEMS,
  SHOE_TYPES,
} from "../enums";
import { LIMITS } from "../limits";
import type { OrderFields, OrderLine } from "../order-records";
import { partialAddressSchema } from "./address";
import {
  allowBlank,
  dateSchema,
  lineSchema,
  noteSchema,
  uuidSchema,
} from "./fields";
import { createListSchema, createSetSchema } from "./lists";

const MAX_INT32 = 2 ** 31 - 1;

const revisionSchema = number().integer().min(0).max(MAX_INT32);

const orderLineSchema = object({
  product: string().oneOf(PRODUCTS).required("required"),
  quantity: number()
    .strict()
    .integer("quantityRange")
    .min(1, "quantityRange")
    .max(LIMITS.pairsPerProduct, "quantityRange")
    .required("quantityRange"),
});

/** Array tests run before the elements are validated, so a line can be null here. */
function hasDistinctProducts(
  lines: readonly (OrderLine | null)[] = [],
): boolean {
  return new Set(lines.map((line) => line?.product)).size === lines.length;
}

/** Accepts unfinished drafts. `findSubmitErrors` adds the rules for a complete order. */
export const orderFieldsSchema = object({
  shoeSizeSystem: string().oneOf(SHOE_SIZE_SYSTEMS).nullable().default(null),
  shoeSize: number().min(-MAX_INT32).max(MAX_INT32).nullable().default(null),
  shoeSizeScale: string().oneOf(SHOE_SIZE_SCALES).nullable().default(null),
  shoeType: string().oneOf(SHOE_TYPES).nullable().default(null),
  concerns: createSetSchema(string().oneOf(CONCERNS).required()),
  concernNotes: noteSchema,
  weightKg: number()
    .typeError("weightRange")
    .min(LIMITS.minWeightKg, "weightRange")
    .max(LIMITS.maxWeightKg, "weightRange")
    .nullable()
    .default(null),
  neededBy: allowBlank(dateSchema),
  reference: allowBlank(lineSchema),
  prescription: noteSchema,
  products: createListSchema(orderLineSchema.required())
    .test("distinct", "productRepeated", hasDistinctProducts)
    .default([]),
  shipTo: string().oneOf(SHIP_DESTINATIONS).nullable().default(null),
  shipAddress: partialAddressSchema.nullable().default(null),
});

export const EMPTY_ORDER_FIELDS: OrderFields = orderFieldsSchema.cast({});

export const draftSchema = orderFieldsSchema.shape({
  patientId: uuidSchema.required("required"),
  revision: revisionSchema,
});

export interface DraftInput extends Partial<OrderFields> {
  readonly patientId: string;
  readonly revision?: number;
}

export const statusChangeSchema = object({
  to: string().oneOf(ORDER_STATUSES).required("required"),
  from: string().oneOf(ORDER_STATUSES),
  revision: revisionSchema,
  mediaIds: createListSchema(uuidSchema.required()).max(LIMITS.filesPerOrder),
  reason: lineSchema.nullable(),
  carrier: lineSchema.nullable(),
  trackingNumber: lineSchema.nullable(),
});
export type StatusChangeInput = InferType<typeof statusChangeSchema>;

/** The text parts of an upload. The `mime` part is ignored, because the bytes decide the type. */
export const mediaUploadSchema = object({
  id: uuidSchema.required("required"),
  kind: string().oneOf(MEDIA_KINDS).required("required"),
  revision: revisionSchema,
  replacesSlot: string().oneOf(PHOTO_SLOTS),
  takenAt: date().min(new Date(0)).max(new Date("9999-01-01")),
});
