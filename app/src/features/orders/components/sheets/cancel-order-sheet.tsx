import { yupResolver } from "@hookform/resolvers/yup";
import { statusChangeSchema, type OrderStatus } from "@solewright/domain";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  AppText,
  FormSheet,
  FormTextField,
  useFormSubmission,
} from "../../../../components";
import { useSession } from "../../../../core/auth/use-session";
import { useOrderWrite } from "../../hooks/use-order-write";
import type { OrderOverlayProps } from "../order-overlay-host";

const cancellationSchema = statusChangeSchema.pick(["reason"]);

interface CancelOrderSheetProps extends OrderOverlayProps {
  /** The status that the user saw, so that the server refuses a cancellation decided on stale data. */
  readonly from: OrderStatus;
}

export function CancelOrderSheet({
  order,
  from,
  onClose,
}: CancelOrderSheetProps): ReactElement {
  const { t } = useTranslation("orders");
  const { api } = useSession();
  const completeWrite = useOrderWrite(order.id);
  const form = useForm({
    resolver: yupResolver(cancellationSchema),
    defaultValues: { reason: "" },
  });
  const submission = useFormSubmission(form, async ({ reason }) => {
    await completeWrite(
      api.changeStatus(order.id, { to: "cancelled", from, reason }),
    );
    onClose();
  });

  return (
    <FormSheet
      title={t("cancel.title", { number: order.number })}
      saveLabel={t("cancel.action")}
      submission={submission}
      isDestructive
      onClose={onClose}
    >
      <AppText color="muted">
        {t("cancel.message", { name: order.patientName })}
      </AppText>
      <FormTextField
        control={form.control}
        name="reason"
        label={t("cancel.reason")}
      />
    </FormSheet>
  );
}
