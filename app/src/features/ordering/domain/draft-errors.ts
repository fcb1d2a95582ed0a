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
import { getTextFieldValues, TEXT_FIELD_NAMES } from "./text-fields";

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
  if (fields.shoeSize === null && !isBlankText(wizard.shoeSizeText ?? "")) {
    errors.shoeSize = "shoeSizeNotNumeric";
  }
  if (fields.weightKg === null && !isBlankText(wizard.weightText ?? "")) {
    errors.weightKg = "weightRange";
  }
  if (fields.neededBy && fields.neededBy < toLocalIsoDate(new Date())) {
    errors.neededBy ??= "dateInPast";
  }
  return errors;
}

/** The errors of typed values that are wrong, without those of fields that are still empty. */
export function findTypedValueErrors(
  channel: Channel,
  draft: Draft,
): SubmitErrors {
  const errors = findDraftErrors(channel, draft, []);
  const values = getTextFieldValues(draft);
  const invalidNames = TEXT_FIELD_NAMES.filter(
    (name) => errors[name] && !isBlankText(values[name]),
  );
  return Object.fromEntries(invalidNames.map((name) => [name, errors[name]]));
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
