import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, TextButton, Touchable } from "../../../../components";
import { useSession } from "../../../../core/auth/use-session";
import { VIEWFINDER_ASPECT_RATIO } from "../../../../core/device";
import { useDraftSlot } from "../../../../core/drafts";
import { colors, radii } from "../../../../theme/tokens";
import type { TileProps } from "../../hooks/use-draft-photos";
import { SlotDrawing } from "../drawings/slot-drawing";
import { describeSlot, formatEarlierDate } from "./slot-text";
import { SlotThumbnail } from "./slot-thumbnail";

interface SlotTileProps extends TileProps {
  /** Too small for a date or a button of its own. */
  readonly isCompact?: boolean;
}

export const SlotTile = memo(function SlotTile({
  draftId,
  slot,
  highlightsMissing,
  hasDefect,
  onOpen,
  isCompact,
}: SlotTileProps): ReactElement {
  const { t } = useTranslation(["capture", "common", "labels"]);
  const { drafts } = useSession();
  const status = useDraftSlot(draftId, slot);
  const isEmpty = status.state === "empty";
  const isMissing = isEmpty && highlightsMissing;
  const date = formatEarlierDate(status.media);

  return (
    <View>
      <View>
        <Touchable
          aria-label={describeSlot(slot, isMissing ? "missing" : status.state)}
          onPress={() => onOpen(slot)}
          style={styles.tile}
        >
          {isEmpty ? (
            <View
              style={[
                StyleSheet.absoluteFill,
                styles.empty,
                isMissing && styles.missing,
              ]}
            >
              <SlotDrawing
                slot={slot}
                color={isMissing ? colors.danger : colors.action}
                strokeWidth={isCompact ? 8 : 5}
              />
            </View>
          ) : (
            <SlotThumbnail
              status={status}
              hasDefect={hasDefect}
              isCompact={isCompact}
            />
          )}
        </Touchable>
        {status.state === "failed" && !isCompact && (
          <TextButton
            label={t("common:retry")}
            aria-label={t("tile.retry", {
              label: t(`labels:mediaKind.${slot}`),
            })}
            color="onDark"
            onPress={() => drafts.retryUpload(draftId, slot)}
            style={styles.retry}
          />
        )}
      </View>
      {date !== undefined && !isCompact && (
        <AppText variant="secondary" color="muted" isCentered>
          {date}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    aspectRatio: VIEWFINDER_ASPECT_RATIO,
    borderRadius: radii.field,
    width: "100%",
  },
  empty: {
    borderColor: colors.controlOutline,
    borderRadius: radii.field,
    borderStyle: "dashed",
    borderWidth: 1,
  },
  missing: {
    backgroundColor: colors.dangerTint,
    borderColor: colors.danger,
    borderStyle: "solid",
    borderWidth: 2,
  },
  retry: {
    backgroundColor: colors.danger,
    bottom: 4,
    left: 4,
    position: "absolute",
    right: 4,
  },
});
