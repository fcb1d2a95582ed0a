import { yupResolver } from "@hookform/resolvers/yup";
import { LIMITS, retakeRequestSchema } from "@solewright/domain";
import { useState, type ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { v4 as createUuid } from "uuid";
import {
  AppText,
  FormSheet,
  FormTextField,
  showSuccess,
  useFormSubmission,
} from "../../../components";
import { useSession } from "../../../core/auth/use-session";
import { describeValidationError } from "../../../core/i18n/error-messages";
import { joinParts } from "../../../core/i18n/text-formats";
import { useRemainingFileCount } from "../../follow-ups";
import { type OrderOverlayProps } from "../../orders";
import { SlotPicker } from "./slot-picker";

export function RetakeRequestSheet({
  order,
  onClose,
}: OrderOverlayProps): ReactElement {
  const { t } = useTranslation(["lab", "followUps"]);
  const { outbox } = useSession();
  const remainingFileCount = useRemainingFileCount(order);
  const [id] = useState(() => createUuid());
  const form = useForm({
    resolver: yupResolver(retakeRequestSchema),
    defaultValues: { retakeSlots: [], note: "" },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: "retakeSlots",
  });
  const submission = useFormSubmission(form, async ({ note, retakeSlots }) => {
    await outbox.enqueueFollowUp(order.id, {
      id,
      note,
      retakeSlots,
      photos: [],
    });
    onClose();
    showSuccess(t("retake.saved"));
  });

  return (
    <FormSheet
      title={t("retake.action")}
      saveLabel={t("retake.send")}
      submission={submission}
      canSaveOffline
      onClose={onClose}
    >
      <AppText color="muted">
        {joinParts([order.number, order.patientName])}
      </AppText>
      <SlotPicker
        order={order}
        label={t("retake.slots", { limit: LIMITS.photosPerFollowUp })}
        hint={
          remainingFileCount < LIMITS.photosPerFollowUp
            ? t("followUps:form.filesLeft", { count: remainingFileCount })
            : undefined
        }
        maxCount={Math.min(LIMITS.photosPerFollowUp, remainingFileCount)}
        value={field.value ?? []}
        error={describeValidationError(fieldState.error?.message)}
        onChange={field.onChange}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t("retake.reason")}
        hint={t("retake.reasonHint")}
        multiline
      />
    </FormSheet>
  );
}
