import { yupResolver } from "@hookform/resolvers/yup";
import { toLocalIsoDate, type OrderDetail } from "@solewright/domain";
import { useState, type ReactElement } from "react";
import { useForm, type DefaultValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { v4 as createUuid } from "uuid";
import {
  AppText,
  FormSheet,
  showSuccess,
  useFormSubmission,
} from "../../../components";
import type { Preferences } from "../../../core/auth/preferences";
import { useSession } from "../../../core/auth/use-session";
import { joinParts } from "../../../core/i18n/text-formats";
import {
  paymentFormSchema,
  toPaymentInput,
  type PaymentFormValues,
} from "../domain/payment-form";
import { PaymentFields } from "./payment-fields";

interface RecordPaymentSheetProps {
  readonly order: OrderDetail;
  readonly onClose: () => void;
}

function createDefaultValues(
  order: OrderDetail,
  preferences: Preferences,
): DefaultValues<PaymentFormValues> {
  return {
    id: createUuid(),
    amount: "",
    currency: preferences.currency ?? order.payments.at(-1)?.currency ?? "",
    method: preferences.paymentMethod,
    paidOn: toLocalIsoDate(new Date()),
    reference: "",
  };
}

export function RecordPaymentSheet({
  order,
  onClose,
}: RecordPaymentSheetProps): ReactElement {
  const { t } = useTranslation("payments");
  const { outbox, preferencesStore } = useSession();
  const [defaultValues] = useState(() =>
    createDefaultValues(order, preferencesStore.getState()),
  );
  const form = useForm<PaymentFormValues>({
    resolver: yupResolver(paymentFormSchema),
    mode: "onTouched",
    defaultValues,
  });

  const submission = useFormSubmission(form, async (values) => {
    await outbox.enqueuePayment(order.id, toPaymentInput(values));
    preferencesStore.setState({
      currency: values.currency,
      paymentMethod: values.method,
    });
    onClose();
    showSuccess(t("form.saved"));
  });

  return (
    <FormSheet
      title={t("record")}
      saveLabel={t("form.save")}
      submission={submission}
      canSaveOffline
      onClose={onClose}
    >
      <AppText color="muted">
        {joinParts([order.number, order.patientName])}
      </AppText>
      <PaymentFields form={form} onSubmit={submission.submitForm} />
      <AppText variant="secondary" color="muted">
        {t("form.recordOnly")}
      </AppText>
    </FormSheet>
  );
}
