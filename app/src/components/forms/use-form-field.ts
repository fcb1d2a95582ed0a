import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type RefCallBack,
} from "react-hook-form";
import { describeValidationError } from "../../core/i18n/error-messages";

export interface FormBinding<Values extends FieldValues, Output = Values> {
  readonly control: Control<Values, unknown, Output>;
  readonly name: FieldPath<Values>;
}

interface BoundField {
  readonly ref: RefCallBack;
  readonly value: string;
  readonly error: string | undefined;
  readonly onChange: (value: string) => void;
  readonly onBlur: () => void;
}

/** Props that tie a string-valued control to react-hook-form. */
export function useFormField<Values extends FieldValues, Output>(
  binding: FormBinding<Values, Output>,
): BoundField {
  const { field, fieldState } = useController(binding);
  const value: string = field.value ?? "";
  return {
    ref: field.ref,
    value,
    error: describeValidationError(fieldState.error?.message),
    onChange: field.onChange,
    // Passing through an empty field is not an error until the form is submitted.
    onBlur() {
      if (value !== "") field.onBlur();
    },
  };
}
