import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components";
import { useDevice, type DropZoneProps } from "../../../core/device";
import { colors, radii } from "../../../theme/tokens";

/** Accepts dropped files where the device has drag and drop. */
export function DropTarget({
  onDrop,
  children,
}: Omit<DropZoneProps, "onDragActiveChange">): ReactNode {
  const { t } = useTranslation("capture");
  const { DropZone } = useDevice().pickers;
  const [isDragActive, setIsDragActive] = useState(false);
  if (!DropZone) return children;

  return (
    <DropZone onDrop={onDrop} onDragActiveChange={setIsDragActive}>
      <View>
        {children}
        {isDragActive && (
          <View style={[StyleSheet.absoluteFill, styles.highlight]}>
            <AppText variant="figure" color="action" isCentered>
              {t("dropHere")}
            </AppText>
          </View>
        )}
      </View>
    </DropZone>
  );
}

const styles = StyleSheet.create({
  highlight: {
    backgroundColor: colors.actionTint,
    borderColor: colors.action,
    borderRadius: radii.card,
    borderStyle: "dashed",
    borderWidth: 2,
    justifyContent: "center",
    pointerEvents: "none",
  },
});
