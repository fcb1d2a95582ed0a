import { yupResolver } from "@hookform/resolvers/yup";
import { statusChangeSchema } from "@solewright/domain";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  AppText,
  bindEnterKey,
  FormSheet,
  FormTextField,
  useFormSubmission,
} from "../../../components";
import { useSession } from "../../../core/auth/use-session";
import { useOrderWrite, type OrderOverlayProps } from "../../orders";

const shipmentSchema = statusChangeSchema.pick(["carrier", "trackingNumber"]);

export function ShipmentSheet({
  order,
  onClose,
}: OrderOverlayProps): ReactElement {
  const { t } = useTranslation("lab");
  const { api } = useSession();
  const completeWrite = useOrderWrite(order.id);
  const form = useForm({
    resolver: yupResolver(shipmentSchema),
    defaultValues: { carrier: "", trackingNumber: "" },
  });
  const submission = useFormSubmission(form, async (shipment) => {
    await completeWrite(
      api.changeStatus(order.id, {
        ...shipment,
        from: "in_production",
        to: "shipped",
      }),
    );
    onClose();
  });

  return (
    <FormSheet
      title={t("transition.shipped")}
      saveLabel={t("transition.shipped")}
      submission={submission}
      onClose={onClose}
    >
      <AppText color="muted">
        {t("transition.confirmMessage", {
          number: order.number,
          name: order.patientName,
        })}
      </AppText>
      <FormTextField
        control={form.control}
        name="carrier"
        label={t("transition.carrier")}
        autoCorrect={false}
        autoFocus
        {...bindEnterKey("next", () => form.setFocus("trackingNumber"))}
      />
      <FormTextField
        control={form.control}
        name="trackingNumber"
        label={t("transition.trackingNumber")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        {...bindEnterKey("done", submission.submitForm)}
      />
    </FormSheet>
  );
}
