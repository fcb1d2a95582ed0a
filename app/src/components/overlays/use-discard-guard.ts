import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";
import { i18n } from "../../core/i18n/i18n";
import { requestConfirmation } from "./feedback-state";

function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t("discardChanges.title"),
    message: i18n.t("discardChanges.message"),
    confirmLabel: i18n.t("discard"),
    cancelLabel: i18n.t("discardChanges.keep"),
    isDestructive: true,
  });
}

/**
 * Returns a close handler that first asks about unsaved changes. The same question
 * guards the screen underneath, which a browser's back button can remove.
 */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  onClose: () => void,
): () => void {
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (!hasUnsavedChanges) return;
    return navigation?.addListener("beforeRemove", (event) => {
      event.preventDefault();
      void confirmDiscard().then((isConfirmed) => {
        if (isConfirmed) navigation.dispatch(event.data.action);
      });
    });
  }, [hasUnsavedChanges, navigation]);

  async function closeIfConfirmed(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }
  return () => void closeIfConfirmed();
}
