import { yupResolver } from "@hookform/resolvers/yup";
import {
  pastDateSchema,
  patientSchema,
  type PatientFields,
} from "@solewright/domain";
import type { ReactElement } from "react";
import { useForm, useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { InferType } from "yup";
import {
  bindEnterKey,
  Button,
  DateField,
  FormSheet,
  FormTextField,
  Notice,
  useFormField,
  useFormSubmission,
} from "../../../components";
import type { DraftPatient } from "../../../core/drafts";
import { useDuplicatePatient } from "../hooks/use-duplicate-patient";

/** A clinic needs the date of birth to tell patients with the same name apart. */
const formSchema = patientSchema
  .omit(["address"])
  .shape({ dateOfBirth: pastDateSchema.required("dateRequired") });

interface PatientFormSheetProps {
  /** The patient to edit. Omitted for a new one. */
  readonly patient?: DraftPatient;
  readonly initialName?: string;
  readonly saveLabel?: string;
  readonly canSaveOffline?: boolean;
  /** A rejection is shown in the sheet. The caller closes the sheet after a success. */
  readonly onSave: (fields: PatientFields) => void | Promise<void>;
  /** Offered with the duplicate warning. */
  readonly onUseExisting?: (patient: DraftPatient) => void;
  readonly onClose: () => void;
}

/** A component of its own, so that the fields register, and get error focus, in visual order. */
function BirthDateField({
  form,
}: {
  readonly form: UseFormReturn<InferType<typeof formSchema>>;
}): ReactElement {
  const { t } = useTranslation("patients");
  const field = useFormField({ control: form.control, name: "dateOfBirth" });
  return (
    <DateField
      label={t("fields.dateOfBirth")}
      onSubmitEditing={() => form.setFocus("phone")}
      {...field}
    />
  );
}

export function PatientFormSheet({
  patient,
  initialName = "",
  saveLabel,
  onSave,
  onUseExisting,
  ...sheetProps
}: PatientFormSheetProps): ReactElement {
  const { t } = useTranslation(["patients", "common"]);
  const form = useForm({
    resolver: yupResolver(formSchema),
    mode: "onTouched",
    defaultValues: {
      fullName: patient?.fullName ?? initialName,
      dateOfBirth: patient?.dateOfBirth ?? "",
      phone: patient?.phone ?? "",
      email: patient?.email ?? "",
    },
  });
  const { control } = form;
  const [fullName, dateOfBirth] = useWatch({
    control,
    name: ["fullName", "dateOfBirth"],
  });
  const duplicate = useDuplicatePatient({ fullName, dateOfBirth }, patient?.id);
  const submission = useFormSubmission(form, (values) =>
    onSave({ ...values, address: patient?.address ?? null }),
  );

  return (
    <FormSheet
      title={patient ? t("form.editTitle") : t("form.newTitle")}
      saveLabel={duplicate ? t("form.saveAnyway") : saveLabel}
      submission={submission}
      {...sheetProps}
    >
      <FormTextField
        control={control}
        name="fullName"
        label={t("fields.fullName")}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={!patient}
        {...bindEnterKey("next", () => form.setFocus("dateOfBirth"))}
      />
      <BirthDateField form={form} />
      {duplicate && (
        <Notice
          tone="warning"
          message={t("form.duplicate", { name: duplicate.fullName })}
        />
      )}
      {duplicate && onUseExisting && (
        <Button
          variant="outlined"
          isCompact
          label={t("form.useExisting")}
          onPress={() => onUseExisting(duplicate)}
        />
      )}
      <FormTextField
        control={control}
        name="phone"
        label={t("common:optionalLabel", { label: t("fields.phone") })}
        inputMode="tel"
        autoComplete="off"
        {...bindEnterKey("next", () => form.setFocus("email"))}
      />
      <FormTextField
        control={control}
        name="email"
        label={t("common:optionalLabel", { label: t("fields.email") })}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        {...bindEnterKey("done", submission.submitForm)}
      />
    </FormSheet>
  );
}
