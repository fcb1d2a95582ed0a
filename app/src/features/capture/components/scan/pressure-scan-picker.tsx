import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Notice, requestConfirmation } from "../../../../components";
import { useSession } from "../../../../core/auth/use-session";
import type { PickedFile } from "../../../../core/device";
import { useDraftSlot } from "../../../../core/drafts";
import { space } from "../../../../theme/tokens";
import type { PdfWarning } from "../../domain/file-import";
import { storeScan } from "../../domain/scan-import";
import { useFilePicker } from "../../hooks/use-file-picker";
import { importFiles } from "../../hooks/use-photo-import";
import { DropTarget } from "../drop-target";
import { UploadFailureNotice } from "../upload-failure-notice";
import { ScanCard } from "./scan-card";
import { ScanSources } from "./scan-sources";

const KIND = "pressure_scan";

/** The body of the Pressure scan step. */
export function PressureScanPicker({
  draftId,
}: {
  readonly draftId: string;
}): ReactElement {
  const { t } = useTranslation(["capture", "common"]);
  const { drafts } = useSession();
  const pickFiles = useFilePicker();
  const status = useDraftSlot(draftId, KIND);
  const [pdfWarning, setPdfWarning] = useState<PdfWarning | null>(null);
  const hasScan = status.state !== "empty";

  function importScan(files: readonly PickedFile[]): Promise<void> {
    return importFiles(files, 1, (file) =>
      storeScan(file, drafts.reserveMedia(draftId, KIND)).then(setPdfWarning),
    );
  }

  async function removeScan(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("removeScan.title"),
      message: t("removeScan.message"),
      confirmLabel: t("removeScan.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    drafts.removeMedia(draftId, KIND);
    setPdfWarning(null);
  }

  return (
    <DropTarget onDrop={(files) => void importScan(files)}>
      <View style={styles.content}>
        <UploadFailureNotice draftId={draftId} kinds={[KIND]} />
        {pdfWarning && (
          <Notice tone="warning" message={t(`scan.warning.${pdfWarning}`)} />
        )}
        {hasScan && (
          <ScanCard status={status} onRemove={() => void removeScan()} />
        )}
        <ScanSources
          hasScan={hasScan}
          onSelect={(source) => void pickFiles(source).then(importScan)}
        />
      </View>
    </DropTarget>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md } });
