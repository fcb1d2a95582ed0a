import { yupResolver } from "@hookform/resolvers/yup";
import {
  followUpSchema,
  LIMITS,
  type FollowUpInput,
  type OrderDetail,
} from "@solewright/domain";
import { useEffect, useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { v4 as createUuid } from "uuid";
import {
  AppText,
  FormSheet,
  FormTextField,
  showSuccess,
  useFormSubmission,
  useIsWide,
} from "../../../components";
import { useSession } from "../../../core/auth/use-session";
import { joinParts } from "../../../core/i18n/text-formats";
import { useRemainingFileCount } from "../hooks/use-remaining-file-count";
import { useStagedPhotos } from "../hooks/use-staged-photos";
import { StagedPhotosField } from "./staged-photos-field";

interface AddFollowUpSheetProps {
  readonly order: OrderDetail;
  /** False while `order.media` has not loaded. */
  readonly isFileCountKnown: boolean;
  readonly onClose: () => void;
}

export function AddFollowUpSheet({
  order,
  isFileCountKnown,
  onClose,
}: AddFollowUpSheetProps): ReactElement {
  const { t } = useTranslation("followUps");
  const { outbox } = useSession();
  const isWide = useIsWide();
  const remainingFileCount = useRemainingFileCount(order);
  const staging = useStagedPhotos();
  const { photos } = staging;
  const isPreparing = staging.preparingIds.length > 0;
  const [id] = useState(() => createUuid());
  const form = useForm<FollowUpInput>({
    resolver: yupResolver(followUpSchema),
    defaultValues: { id, note: "", mediaIds: [], retakeSlots: [] },
  });

  const { setValue, clearErrors } = form;
  useEffect(() => {
    setValue(
      "mediaIds",
      photos.map((photo) => photo.id),
      { shouldDirty: true },
    );
    clearErrors("note");
  }, [photos, setValue, clearErrors]);

  const submission = useFormSubmission(form, async ({ note }) => {
    if (isPreparing) return;
    await outbox.enqueueFollowUp(order.id, {
      id,
      note,
      photos,
      retakeSlots: [],
    });
    onClose();
    showSuccess(t("form.saved"));
  });

  return (
    <FormSheet
      title={t("add")}
      saveLabel={isPreparing ? t("form.preparing") : t("form.send")}
      submission={submission}
      canSaveOffline
      onClose={onClose}
    >
      <AppText color="muted">
        {joinParts([order.number, order.patientName])}
      </AppText>
      <FormTextField
        control={form.control}
        name="note"
        label={t("form.note")}
        characterLimit={LIMITS.noteLength}
        multiline
        // A phone's keyboard would cover the photo buttons.
        autoFocus={isWide}
      />
      <StagedPhotosField
        staging={staging}
        remainingFileCount={remainingFileCount}
        showsRemainingCount={isFileCountKnown}
      />
    </FormSheet>
  );
}
