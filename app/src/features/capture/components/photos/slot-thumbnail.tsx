import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { StoredImage } from "../../../../components";
import type { SlotStatus } from "../../../../core/drafts";
import { colors, radii } from "../../../../theme/tokens";
import { UploadBadge } from "./upload-badge";

interface SlotThumbnailProps {
  readonly status: SlotStatus;
  readonly hasDefect: boolean;
  readonly isCompact?: boolean;
}

/** The photo of a slot that is not empty, with its upload state. Fills its parent. */
export function SlotThumbnail({
  status,
  hasDefect,
  isCompact,
}: SlotThumbnailProps): ReactElement {
  if (status.state === "preparing" || !status.media) {
    return (
      <ActivityIndicator
        aria-hidden
        color={colors.action}
        style={[StyleSheet.absoluteFill, styles.preparing]}
      />
    );
  }
  return (
    <>
      <StoredImage
        image={{ path: status.media.path }}
        style={StyleSheet.absoluteFill}
      />
      <View style={isCompact ? styles.compactBadge : styles.badge}>
        <UploadBadge
          status={status}
          hasDefect={hasDefect}
          size={isCompact ? 18 : 24}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  preparing: { backgroundColor: colors.actionTint, borderRadius: radii.field },
  badge: { position: "absolute", right: 6, top: 6 },
  compactBadge: { position: "absolute", right: -3, top: -3 },
});
