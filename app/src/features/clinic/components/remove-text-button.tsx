import type { PrescriptionText } from "@solewright/domain";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, useServerAction } from "../../../components";
import { useRemovePrescriptionText } from "../hooks/use-prescription-texts";

export function RemoveTextButton({ id, text }: PrescriptionText): ReactElement {
  const { t } = useTranslation(["clinic", "common"]);
  const removal = useRemovePrescriptionText();
  const { isBusy, runTask } = useServerAction();

  function removeText(): void {
    runTask(() => removal.mutateAsync(id), {
      title: t("texts.removeTitle"),
      message: t("texts.removeMessage"),
      confirmLabel: t("common:remove"),
      isDestructive: true,
    });
  }

  return (
    <IconButton
      icon={Trash}
      label={t("texts.remove", { text })}
      disabled={isBusy}
      onPress={removeText}
    />
  );
}
