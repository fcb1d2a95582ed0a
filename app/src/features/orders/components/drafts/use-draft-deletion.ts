import { useTranslation } from "react-i18next";
import { requestConfirmation, showFailure } from "../../../../components";
import { useSession } from "../../../../core/auth/use-session";

/** Returns a function that deletes the draft after a confirmation. */
export function useDraftDeletion(draftId: string): () => void {
  const { t } = useTranslation(["orders", "common"]);
  const { drafts } = useSession();

  async function deleteIfConfirmed(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("draft.deleteTitle"),
      message: t("draft.deleteMessage"),
      confirmLabel: t("common:delete"),
      isDestructive: true,
    });
    if (isConfirmed) await drafts.deleteDraft(draftId);
  }

  return () => void deleteIfConfirmed().catch(showFailure);
}
