import { yupResolver } from "@hookform/resolvers/yup";
import { clinicSchema, type Clinic } from "@solewright/domain";
import { useForm, type UseFormReturn } from "react-hook-form";

export type ClinicNameForm = UseFormReturn<Pick<Clinic, "name">>;

const nameSchema = clinicSchema.pick(["name"]);

/** The state of `ClinicNameField`. `initialName` is read on the first render only. */
export function useClinicNameForm(initialName: string): ClinicNameForm {
  return useForm<Pick<Clinic, "name">>({
    resolver: yupResolver(nameSchema),
    mode: "onTouched",
    defaultValues: { name: initialName },
  });
}
