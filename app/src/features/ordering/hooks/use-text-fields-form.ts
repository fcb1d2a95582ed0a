import { useEffect } from "react";
import { useForm, type FieldErrors, type UseFormReturn } from "react-hook-form";
import { useSession } from "../../../core/auth/use-session";
import { findDraftErrors } from "../domain/draft-errors";
import {
  createTextFieldEdit,
  getTextFieldValues,
  TEXT_FIELD_NAMES,
  type TextFieldName,
  type TextFieldValues,
} from "../domain/text-fields";
import { useStep } from "./use-step";

export type TextFieldsForm = UseFormReturn<TextFieldValues>;

/**
 * A form over the typed fields that autosaves every change. Values never flow back
 * from the draft, because rewriting an input interrupts dictation.
 */
export function useTextFieldsForm(): TextFieldsForm {
  const { drafts } = useSession();
  const { channel, draft, editDraft } = useStep();

  /** Reports wrong values only: an empty field is not an error before Submit. */
  function findFieldErrors(
    values: TextFieldValues,
  ): FieldErrors<TextFieldValues> {
    const errors = findDraftErrors(
      channel,
      drafts.getDraft(draft.id) ?? draft,
      [],
    );
    const invalidNames = TEXT_FIELD_NAMES.filter(
      (name) => errors[name] && values[name] !== "",
    );
    return Object.fromEntries(
      invalidNames.map((name) => [
        name,
        { type: "validate", message: errors[name] },
      ]),
    );
  }

  const form = useForm<TextFieldValues>({
    defaultValues: getTextFieldValues(draft),
    mode: "onTouched",
    resolver: (values) => ({ values: {}, errors: findFieldErrors(values) }),
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, values }) {
          const fieldName = name as TextFieldName | undefined;
          if (fieldName)
            editDraft(createTextFieldEdit(fieldName, values[fieldName]));
        },
      }),
    [editDraft, subscribe],
  );

  return form;
}
