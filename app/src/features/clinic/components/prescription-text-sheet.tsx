import { yupResolver } from "@hookform/resolvers/yup";
import { LIMITS, prescriptionTextSchema } from "@solewright/domain";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  FormSheet,
  FormTextField,
  useFormSubmission,
} from "../../../components";
import { useAddPrescriptionText } from "../hooks/use-prescription-texts";

export function PrescriptionTextSheet({
  onClose,
}: {
  readonly onClose: () => void;
}): ReactElement {
  const { t } = useTranslation("clinic");
  const addition = useAddPrescriptionText();
  const form = useForm({
    resolver: yupResolver(prescriptionTextSchema),
    mode: "onTouched",
    defaultValues: { text: "" },
  });
  const submission = useFormSubmission(form, async ({ text }) => {
    await addition.mutateAsync(text);
    onClose();
  });

  return (
    <FormSheet
      title={t("texts.newTitle")}
      submission={submission}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="text"
        label={t("texts.label")}
        hint={t("texts.hint")}
        characterLimit={LIMITS.noteLength}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
