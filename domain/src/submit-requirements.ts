import type { Address } from "./account-records";
import type { ValidationKey } from "./english/validation-messages";
import {
  GUIDED_SLOTS,
  type Channel,
  type GuidedSlot,
  type MediaKind,
} from "./enums";
import type { OrderFields } from "./order-records";
import { addressSchema } from "./schemas/address";
import { orderFieldsSchema } from "./schemas/order";
import { collectFieldErrors } from "./schemas/validate";
import { isValidShoeSize } from "./shoe-size";
import { isBlankText } from "./text";

export type SubmitField =
  GuidedSlot | keyof OrderFields | `shipAddress.${keyof Address}`;
export type SubmitErrors = Partial<Record<SubmitField, ValidationKey>>;

export interface SubmitCandidate {
  readonly channel: Channel;
  readonly fields: OrderFields;
  readonly mediaKinds: readonly MediaKind[];
}

/** Every reason that the order cannot be submitted, by field or photo slot. Empty when it can. */
export function findSubmitErrors({
  channel,
  fields,
  mediaKinds,
}: SubmitCandidate): SubmitErrors {
  const errors: SubmitErrors = collectFieldErrors(orderFieldsSchema, fields);

  for (const slot of GUIDED_SLOTS) {
    if (!mediaKinds.includes(slot)) errors[slot] = "photoRequired";
  }

  if (fields.shoeSizeSystem === null || fields.shoeSize === null) {
    errors.shoeSize = "shoeSizeRequired";
  } else if (!isValidShoeSize(fields.shoeSizeSystem, fields.shoeSize)) {
    errors.shoeSize = `shoeSizeRange${fields.shoeSizeSystem}`;
  }
  if (fields.shoeType === null) errors.shoeType = "shoeTypeRequired";
  if (fields.concerns.length === 0 && isBlankText(fields.concernNotes)) {
    errors.concerns = "concernRequired";
  }
  if (channel === "clinic" && isBlankText(fields.prescription)) {
    errors.prescription = "prescriptionRequired";
  }
  if (fields.products.length === 0) errors.products = "productRequired";

  if (fields.shipTo === null) {
    errors.shipTo = "shipToRequired";
  } else if (channel === "direct" && fields.shipTo !== "patient") {
    errors.shipTo = "shipToPatientOnly";
  }
  const addressErrors = collectFieldErrors(
    addressSchema,
    fields.shipAddress ?? {},
  );
  for (const [field, key] of Object.entries(addressErrors)) {
    errors[`shipAddress.${field as keyof Address}`] = key;
  }

  return errors;
}
