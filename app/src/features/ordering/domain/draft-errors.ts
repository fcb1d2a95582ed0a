import {
  findSubmitErrors,
  GUIDED_SLOTS,
  isBlankText,
  toLocalIsoDate,
  type Channel,
  type MediaKind,
  type OrderFields,
  type SubmitErrors,
  type ValidationKey,
} from "@solewright/domain";
import type { Draft, DraftStep } from "../../../core/drafts";

const STEPS_BY_FIELD: Readonly<Record<keyof OrderFields, DraftStep>> = {
  shoeSizeSystem: "details",
  shoeSize: "details",
  shoeSizeScale: "details",
  shoeType: "details",
  concerns: "details",
  concernNotes: "details",
  weightKg: "details",
  neededBy: "details",
  reference: "details",
  prescription: "prescription",
  products: "products",
  shipTo: "shipping",
  shipAddress: "shipping",
};

/** The submit requirements, plus the rules for typed text that the server never receives. */
export function findDraftErrors(
  channel: Channel,
  { fields, wizard }: Draft,
  mediaKinds: readonly MediaKind[],
): SubmitErrors {
  const errors = findSubmitErrors({ channel, fields, mediaKinds });
  if (
    errors.shoeSize &&
    fields.shoeSizeSystem &&
    !isBlankText(wizard.shoeSizeText ?? "")
  ) {
    errors.shoeSize = `shoeSizeRange${fields.shoeSizeSystem}`;
  }
  if (fields.weightKg === null && !isBlankText(wizard.weightText ?? "")) {
    errors.weightKg = "weightRange";
  }
  if (fields.neededBy && fields.neededBy < toLocalIsoDate(new Date())) {
    errors.neededBy ??= "dateInPast";
  }
  return errors;
}

/** `path` is a photo slot or a field path such as `shipAddress.city`. */
export function getStepOfPath(path: string): DraftStep {
  if (GUIDED_SLOTS.some((slot) => slot === path)) return "photos";
  return STEPS_BY_FIELD[path.split(/[.[]/)[0] as keyof OrderFields];
}

export function listStepErrors(
  errors: SubmitErrors,
  step: DraftStep,
): ValidationKey[] {
  const keys = Object.entries(errors)
    .filter(([path]) => getStepOfPath(path) === step)
    .map(([, key]) => key);
  return [...new Set(keys)];
}
