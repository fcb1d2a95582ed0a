import type { Clinic } from "@solewright/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  AppText,
  bindEnterKey,
  FormSheet,
  useFormSubmission,
} from "../../../components";
import { useAddressForm } from "../hooks/use-address-form";
import { useUpdateClinic } from "../hooks/use-clinic";
import { useClinicNameForm } from "../hooks/use-clinic-name-form";
import { AddressFields } from "./address-fields";
import { ClinicNameField } from "./clinic-name-field";

interface ClinicSheetProps {
  readonly clinic: Clinic;
  readonly onClose: () => void;
}

export function ClinicNameSheet({
  clinic,
  onClose,
}: ClinicSheetProps): ReactElement {
  const { t } = useTranslation("clinic");
  const update = useUpdateClinic();
  const form = useClinicNameForm(clinic.name);
  const submission = useFormSubmission(form, async ({ name }) => {
    const isClinicRecipient = clinic.defaultAddress.recipient === clinic.name;
    await update.mutateAsync(
      isClinicRecipient
        ? {
            name,
            defaultAddress: { ...clinic.defaultAddress, recipient: name },
          }
        : { name },
    );
    onClose();
  });

  return (
    <FormSheet title={t("rename")} submission={submission} onClose={onClose}>
      <ClinicNameField
        form={form}
        autoFocus
        {...bindEnterKey("done", submission.submitForm)}
      />
    </FormSheet>
  );
}

export function ClinicAddressSheet({
  clinic,
  onClose,
}: ClinicSheetProps): ReactElement {
  const { t } = useTranslation("clinic");
  const update = useUpdateClinic();
  const form = useAddressForm(clinic.defaultAddress);
  const submission = useFormSubmission(form, async (defaultAddress) => {
    await update.mutateAsync({ defaultAddress });
    onClose();
  });

  return (
    <FormSheet
      title={t("shippingAddress")}
      submission={submission}
      onClose={onClose}
    >
      <AppText color="muted">{t("addressChangeNote")}</AppText>
      <AddressFields form={form} onSubmit={submission.submitForm} />
    </FormSheet>
  );
}
