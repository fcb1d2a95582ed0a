import type { Draft, DraftEdit } from "../../../core/drafts";
import { parseShoeSize } from "./shoe-size-input";
import { parseWeightKg } from "./weight-input";

export const TEXT_FIELD_NAMES = [
  "shoeSize",
  "concernNotes",
  "weightKg",
  "neededBy",
  "reference",
  "prescription",
] as const;
export type TextFieldName = (typeof TEXT_FIELD_NAMES)[number];

/** The order's typed fields, exactly as typed. */
export type TextFieldValues = Record<TextFieldName, string>;

export function getTextFieldValues({ fields, wizard }: Draft): TextFieldValues {
  return {
    shoeSize: wizard.shoeSizeText ?? String(fields.shoeSize ?? ""),
    concernNotes: fields.concernNotes,
    weightKg: wizard.weightText ?? String(fields.weightKg ?? ""),
    neededBy: fields.neededBy ?? "",
    reference: fields.reference ?? "",
    prescription: fields.prescription,
  };
}

/** A number keeps its `text` beside the parsed value, so that an unreadable one is reported, not dropped. */
export function createTextFieldEdit(
  name: TextFieldName,
  text: string,
): DraftEdit {
  switch (name) {
    case "shoeSize":
      return {
        fields: parseShoeSize(text),
        wizard: { shoeSizeText: text },
      };
    case "weightKg":
      return {
        fields: { weightKg: parseWeightKg(text) },
        wizard: { weightText: text },
      };
    case "neededBy":
    case "reference":
      return { fields: { [name]: text || null } };
    case "concernNotes":
    case "prescription":
      return { fields: { [name]: text } };
  }
}
