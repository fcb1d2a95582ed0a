import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { showSnackbar, showSuccess } from "../../../components";
import { useSession } from "../../../core/auth/use-session";
import { useDraft, useIsDraftPlaced } from "../../../core/drafts";
import { useRootNavigation } from "../../../core/routes";
import { getOrderQueryOptions } from "../../orders";

/** Leaves the wizard when its draft is gone: to the order if it was just placed, otherwise home. */
export function useDraftExit(draftId: string): void {
  const { t } = useTranslation("ordering");
  const navigation = useRootNavigation();
  const { api, queryClient } = useSession();
  const hasDraft = useDraft(draftId) !== undefined;
  const isPlaced = useIsDraftPlaced(draftId);
  // False when the browser's history leads back into a finished wizard.
  const [hadDraftOnMount] = useState(hasDraft);

  const leaveWizard = useEffectEvent(() => {
    if (!hadDraftOnMount || !isPlaced) {
      if (hadDraftOnMount)
        showSnackbar({ text: t("draft.gone"), tone: "danger" });
      navigation.popToTop();
      return;
    }
    const order = queryClient.getQueryData(
      getOrderQueryOptions(api, draftId).queryKey,
    );
    showSuccess(t("submit.confirmation", { orderNumber: order?.number }));
    navigation.popToTop();
    navigation.navigate("OrderDetail", { orderId: draftId });
  });

  useEffect(() => {
    if (!hasDraft) leaveWizard();
  }, [hasDraft]);
}
