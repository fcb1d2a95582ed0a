import Camera from "lucide-react-native/icons/camera";
import FolderOpen from "lucide-react-native/icons/folder-open";
import Images from "lucide-react-native/icons/images";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Card,
  Divider,
  MenuRow,
  useIsWide,
} from "../../../../components";
import { useDevice } from "../../../../core/device";
import { colors, radii, space } from "../../../../theme/tokens";
import type { FileSource } from "../../hooks/use-file-picker";
import { PressureDrawing } from "./pressure-drawing";

const SOURCES = [
  { source: "files", icon: FolderOpen },
  { source: "gallery", icon: Images },
  { source: "camera", icon: Camera },
] as const;

interface ScanSourcesProps {
  readonly hasScan: boolean;
  readonly onSelect: (source: FileSource) => void;
}

export function ScanSources({
  hasScan,
  onSelect,
}: ScanSourcesProps): ReactElement {
  const { t } = useTranslation("capture");
  const { DropZone } = useDevice().pickers;
  const invitesDrop = useIsWide() && DropZone !== null;

  return (
    <Card title={hasScan ? t("scan.replace") : undefined}>
      {!hasScan && (
        <View style={[styles.illustration, invitesDrop && styles.dropArea]}>
          <PressureDrawing />
          {invitesDrop && (
            <AppText variant="bodyStrong" color="action" isCentered>
              {t("scan.dropHint")}
            </AppText>
          )}
        </View>
      )}
      {SOURCES.map(({ source, icon }, index) => (
        <Fragment key={source}>
          {index > 0 && <Divider />}
          <MenuRow
            icon={icon}
            title={t(`scan.${source}.title`)}
            description={hasScan ? undefined : t(`scan.${source}.description`)}
            onPress={() => onSelect(source)}
          />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  illustration: {
    alignItems: "center",
    backgroundColor: colors.actionTint,
    borderRadius: radii.field,
    gap: space.xs,
    padding: space.md,
  },
  dropArea: {
    borderColor: colors.action,
    borderStyle: "dashed",
    borderWidth: 1,
  },
});
