import { GUIDED_SLOTS } from "@solewright/domain";
import PencilLine from "lucide-react-native/icons/pencil-line";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionCard, IconButton } from "../../../../components";
import { useCurrentUser } from "../../../../core/auth/use-session";
import type { Draft } from "../../../../core/drafts";
import { useRootNavigation } from "../../../../core/routes";
import { useDraftDeletion } from "./use-draft-deletion";

export function DraftCard({ draft }: { readonly draft: Draft }): ReactElement {
  const { t } = useTranslation("orders");
  const navigation = useRootNavigation();
  const deleteDraft = useDraftDeletion(draft.id);
  const isOwnScan = useCurrentUser().role === "patient";
  const name = isOwnScan ? undefined : draft.patient?.fullName;
  const progress = t(isOwnScan ? "draft.scanProgress" : "draft.progress", {
    photoCount: GUIDED_SLOTS.filter(
      (slot) => draft.media[slot] ?? draft.pendingCopies[slot],
    ).length,
    slotCount: GUIDED_SLOTS.length,
  });
  const unnamedTitle = t(
    isOwnScan ? "draft.continueScan" : "draft.continueUnnamed",
  );

  return (
    <ActionCard
      icon={PencilLine}
      title={name ? t("draft.continue", { name }) : unnamedTitle}
      description={draft.problem ? t("draft.needsAttention") : progress}
      onPress={() =>
        navigation.navigate("Wizard", {
          screen: "ResumeDraft",
          params: { draftId: draft.id },
        })
      }
      accessory={
        <IconButton
          variant="onDark"
          icon={Trash}
          label={name ? t("draft.deleteNamed", { name }) : t("draft.delete")}
          onPress={deleteDraft}
        />
      }
    />
  );
}
