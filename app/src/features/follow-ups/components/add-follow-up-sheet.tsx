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
import { useRemainingFileCount } from "../hooks/use-remaining-file-count";
import { useStagedPhotos } from "../hooks/use-staged-photos";
import { StagedPhotosField } from "./staged-photos-field";

interface AddFollowUpSheetProps {
  readonly order: OrderDetail;
  readonly onClose: () => void;
}

export function AddFollowUpSheet({
  order,
  onClose,
}: AddFollowUpSheetProps): ReactElement {
  const { t } = useTranslation("followUps");
  const { outbox } = useSession();
  const isWide = useIsWide();
  const remainingFileCount = useRemainingFileCount(order);
  const staging = useStagedPhotos();
  const { photos } = staging;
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
    await outbox.enqueueFollowUp(order.id, {
      id,
      note,
      photos,
      retakeSlots: [],
    });
    onClose();
    showSuccess(t("form.saved"));
  });
  const isPreparing = staging.preparingIds.length > 0;

  return (
    <FormSheet
      title={t("add")}
      saveLabel={isPreparing ? t("form.preparing") : t("form.send")}
      submission={{
        ...submission,
        isSubmitting: submission.isSubmitting || isPreparing,
      }}
      canSaveOffline
      onClose={onClose}
    >
      <AppText color="muted">{`${order.number} · ${order.patientName}`}</AppText>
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
      />
    </FormSheet>
  );
}
