import { number, object, string, type InferType } from "yup";
import { PAYMENT_METHODS, PHOTO_SLOTS } from "../enums";
import { LIMITS } from "../limits";
import { CURRENCIES } from "../money";
import {
  allowBlank,
  createTextSchema,
  lineSchema,
  noteSchema,
  pastDateSchema,
  uuidSchema,
} from "./fields";
import { createSetSchema } from "./lists";

export const paymentSchema = object({
  id: uuidSchema.required("required"),
  amountMinor: number()
    .strict()
    .integer("amountTooPrecise")
    .positive("amountNotPositive")
    .max(LIMITS.amountMinor, "amountTooLarge")
    .required("amountRequired"),
  currency: createTextSchema((text) => text.trim().toUpperCase())
    .oneOf(
      CURRENCIES.map(({ code }) => code),
      "currencyRequired",
    )
    .required("currencyRequired"),
  method: string()
    .oneOf(PAYMENT_METHODS, "methodRequired")
    .required("methodRequired"),
  paidOn: pastDateSchema.required("dateRequired"),
  reference: allowBlank(lineSchema),
});
export type PaymentInput = InferType<typeof paymentSchema>;

export const reasonSchema = object({
  reason: lineSchema.required("reasonRequired"),
});

function hasItems(value: unknown): boolean {
  return Array.isArray(value) && value.length > 0;
}

const retakeSlotsSchema = createSetSchema(
  string().oneOf(PHOTO_SLOTS).required(),
).max(LIMITS.photosPerFollowUp, "tooManyPhotos");

export const retakeRequestSchema = object({
  retakeSlots: retakeSlotsSchema.min(1, "retakeSlotRequired"),
  note: noteSchema.required("reasonRequired"),
});

export const followUpSchema = object({
  id: uuidSchema.required("required"),
  mediaIds: createSetSchema(uuidSchema.required()).max(
    LIMITS.photosPerFollowUp,
    "tooManyPhotos",
  ),
  retakeSlots: retakeSlotsSchema,
  note: noteSchema.when(
    ["mediaIds", "retakeSlots"],
    ([mediaIds, retakeSlots]: unknown[], schema) => {
      if (hasItems(retakeSlots)) return schema.required("reasonRequired");
      return hasItems(mediaIds) ? schema : schema.required("followUpEmpty");
    },
  ),
});
export type FollowUpInput = InferType<typeof followUpSchema>;

export const readReceiptSchema = object({
  followUpIds: createSetSchema(uuidSchema.required()),
});
