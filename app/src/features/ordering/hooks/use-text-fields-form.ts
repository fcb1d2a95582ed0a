import { useEffect, useEffectEvent } from "react";
import { useForm, type FieldErrors, type UseFormReturn } from "react-hook-form";
import { useSession } from "../../../core/auth/use-session";
import {
  findDraftErrors,
  findTypedValueErrors,
  getStepOfPath,
} from "../domain/draft-errors";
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

  function findFieldErrors(): FieldErrors<TextFieldValues> {
    const currentDraft = drafts.getDraft(draft.id) ?? draft;
    return Object.fromEntries(
      Object.entries(findTypedValueErrors(channel, currentDraft)).map(
        ([name, message]) => [name, { type: "validate", message }],
      ),
    );
  }

  const form = useForm<TextFieldValues>({
    defaultValues: getTextFieldValues(draft),
    mode: "onTouched",
    resolver: () => ({ values: {}, errors: findFieldErrors() }),
  });

  useDraftBinding(form);

  const showInitialErrors = useEffectEvent(() => {
    const errors = draft.wizard.wasSubmitAttempted
      ? findDraftErrors(channel, draft, [])
      : findTypedValueErrors(channel, draft);
    const invalidNames = TEXT_FIELD_NAMES.filter(
      (name) => errors[name] && getStepOfPath(name) === step,
    );
    // A touched field clears its error while typing.
    for (const name of invalidNames)
      form.setValue(name, form.getValues(name), {
        shouldTouch: true,
        shouldValidate: true,
      });
    if (isEditing && invalidNames.length > 0) form.setFocus(invalidNames[0]);
  });
  useEffect(() => showInitialErrors(), []);

  return form;
}
