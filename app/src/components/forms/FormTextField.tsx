import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { TextField, type TextFieldProps } from "./TextField";
import { useFormField, type FormBinding } from "./use-form-field";

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...props
}: FormBinding<Values, Output> & TextFieldProps): ReactElement {
  const {
    onChange,
    error: validationError,
    ...field
  } = useFormField({ control, name });
  return (
    <TextField
      onChangeText={onChange}
      error={validationError ?? error}
      {...field}
      {...props}
    />
  );
}
