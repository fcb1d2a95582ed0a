import { useEffect, useEffectEvent } from "react";
import { useForm, type FieldErrors, type UseFormReturn } from "react-hook-form";
import { useSession } from "../../../core/auth/use-session";
import { findDraftErrors, getStepOfPath } from "../domain/draft-errors";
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
 * Saves each change to the draft and shows changes from another browser tab. Only a
 * differing value is copied either way, because rewriting an input interrupts dictation.
 */
function useDraftBinding({
  subscribe,
  getValues,
  setValue,
}: TextFieldsForm): void {
  const { drafts } = useSession();
  const { draft, editDraft } = useStep();
  const draftId = draft.id;

  useEffect(() => {
    function listDifferences(): [TextFieldName, string][] {
      const currentDraft = drafts.getDraft(draftId);
      if (!currentDraft) return [];
      const draftValues = getTextFieldValues(currentDraft);
      return TEXT_FIELD_NAMES.filter(
        (name) => draftValues[name] !== getValues(name),
      ).map((name) => [name, draftValues[name]]);
    }

    const unsubscribeFromForm = subscribe({
      formState: { values: true },
      callback({ name: changedName }) {
        for (const [name] of listDifferences()) {
          if (name === changedName)
            editDraft(createTextFieldEdit(name, getValues(name)));
        }
      },
    });
    const unsubscribeFromDraft = drafts.store.subscribe(() => {
      for (const [name, draftValue] of listDifferences())
        setValue(name, draftValue);
    });
    return () => {
      unsubscribeFromForm();
      unsubscribeFromDraft();
    };
  }, [draftId, drafts, editDraft, getValues, setValue, subscribe]);
}

/** An autosaving form over the draft's typed fields. */
export function useTextFieldsForm(): TextFieldsForm {
  const { drafts } = useSession();
  const { channel, draft, step, isEditing } = useStep();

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

  useDraftBinding(form);

  const focusFirstInvalidField = useEffectEvent(() => {
    if (!isEditing || !draft.wizard.wasSubmitAttempted) return;
    const errors = findDraftErrors(channel, draft, []);
    const invalidName = TEXT_FIELD_NAMES.find(
      (name) => errors[name] && getStepOfPath(name) === step,
    );
    if (invalidName) form.setFocus(invalidName);
  });
  useEffect(() => focusFirstInvalidField(), []);

  return form;
}
