import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import { describeError } from "../../core/i18n/error-messages";

export interface FormSubmission {
  /** Does nothing while a submission is in progress. */
  readonly submitForm: () => void;
  readonly isSubmitting: boolean;
  readonly isDirty: boolean;
  readonly failureMessage: string | undefined;
}

/** Validates `form`, passes its normalized values to `saveValues` and keeps the message of a rejection. */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  saveValues: (values: Output) => unknown,
): FormSubmission {
  const { isSubmitting, isDirty, errors } = useFormState({
    control: form.control,
  });

  async function saveOrReportFailure(values: Output): Promise<void> {
    try {
      await saveValues(values);
    } catch (error) {
      form.setError("root", { message: describeError(error) });
    }
  }

  return {
    submitForm() {
      if (!isSubmitting) void form.handleSubmit(saveOrReportFailure)();
    },
    isSubmitting,
    isDirty,
    failureMessage: errors.root?.message,
  };
}
