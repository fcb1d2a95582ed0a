import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StateMessage } from "../../../components";
import { useIsDraftPlaced } from "../../../core/drafts";

/** Fills the wizard during its transition to the placed order. */
export function PlacedMessage({
  draftId,
}: {
  readonly draftId: string;
}): ReactElement | null {
  const { t } = useTranslation("ordering");
  if (!useIsDraftPlaced(draftId)) return null;
  return (
    <StateMessage
      icon={CircleCheck}
      tone="success"
      title={t("submit.placedTitle")}
      message={t("submit.placedMessage")}
    />
  );
}
