import type { DraftMediaKind } from "@solewright/domain";
import { useSyncExternalStore, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components";
import { useSession } from "../../../core/auth/use-session";
import { describeError } from "../../../core/i18n/error-messages";

interface UploadFailureNoticeProps {
  readonly draftId: string;
  readonly kinds: readonly DraftMediaKind[];
}

/** Absent unless an upload of one of `kinds` has failed. */
export function UploadFailureNotice({
  draftId,
  kinds,
}: UploadFailureNoticeProps): ReactElement | null {
  const { t } = useTranslation(["capture", "common"]);
  const { drafts } = useSession();
  const error = useSyncExternalStore(drafts.subscribeToSlots, () =>
    kinds
      .map((kind) => drafts.getSlotStatus(draftId, kind).error)
      .find(Boolean),
  );
  if (error === undefined) return null;

  return (
    <Notice
      tone="danger"
      message={t("uploadFailed", { reason: describeError(error) })}
      action={{
        label: t("common:retry"),
        onPress: () => drafts.retryUpload(draftId),
      }}
    />
  );
}
