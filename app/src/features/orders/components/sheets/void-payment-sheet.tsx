import { yupResolver } from "@hookform/resolvers/yup";
import { formatMoney, reasonSchema, type Payment } from "@solewright/domain";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  AppText,
  bindEnterKey,
  FormSheet,
  FormTextField,
  useFormSubmission,
} from "../../../../components";
import { useSession } from "../../../../core/auth/use-session";
import { useOrderWrite } from "../../hooks/use-order-write";
import type { OrderOverlayProps } from "../order-overlay-host";

export function VoidPaymentSheet({
  order,
  payment,
  onClose,
}: OrderOverlayProps & { readonly payment: Payment }): ReactElement {
  const { t } = useTranslation("payments");
  const { api } = useSession();
  const completeWrite = useOrderWrite(order.id);
  const form = useForm({
    resolver: yupResolver(reasonSchema),
    defaultValues: { reason: "" },
  });
  const submission = useFormSubmission(form, async ({ reason }) => {
    await completeWrite(api.voidPayment(order.id, payment.id, reason));
    onClose();
  });

  return (
    <FormSheet
      title={t("void.title", { amount: formatMoney(payment) })}
      saveLabel={t("void.confirm")}
      submission={submission}
      isDestructive
      onClose={onClose}
    >
      <AppText color="muted">{t("void.message")}</AppText>
      <FormTextField
        control={form.control}
        name="reason"
        label={t("void.reason")}
        autoFocus
        {...bindEnterKey("done", submission.submitForm)}
      />
    </FormSheet>
  );
}
