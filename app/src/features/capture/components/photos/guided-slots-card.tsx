import { GUIDED_SLOTS } from "@solewright/domain";
import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Card, layoutStyles, Pill } from "../../../../components";
import { useCurrentUser } from "../../../../core/auth/use-session";
import { space } from "../../../../theme/tokens";
import type { DraftPhotos } from "../../hooks/use-draft-photos";
import { SlotTile } from "./slot-tile";

const VIEWS = ["top", "medial", "posterior"] as const;

interface GridRowProps {
  readonly left: ReactNode;
  readonly right: ReactNode;
  /** The row's label. With large text it wraps onto a line above the cells. */
  readonly children: ReactNode;
}

function GridRow({ left, right, children }: GridRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.label}>{children}</View>
      <View style={styles.cells}>
        <View style={layoutStyles.fill}>{left}</View>
        <View style={layoutStyles.fill}>{right}</View>
      </View>
    </View>
  );
}

export const GuidedSlotsCard = memo(function GuidedSlotsCard({
  photos,
}: {
  readonly photos: DraftPhotos;
}): ReactElement {
  const { t } = useTranslation("capture");
  const captionKey =
    useCurrentUser().role === "patient" ? "everydayCaption" : "clinicalCaption";
  const total = GUIDED_SLOTS.length;
  const photoCount = GUIDED_SLOTS.filter((slot) => photos.media[slot]).length;

  const renderHeading = (side: "left" | "right"): ReactElement => (
    <AppText variant="heading" isCentered>
      {t(`grid.${side}`)}
    </AppText>
  );

  return (
    <Card style={styles.card}>
      <GridRow left={renderHeading("left")} right={renderHeading("right")}>
        <Pill
          tone={photoCount === total ? "success" : "action"}
          label={t("position", { number: photoCount, total })}
        />
      </GridRow>
      {VIEWS.map((view) => (
        <GridRow
          key={view}
          left={<SlotTile {...photos.getTileProps(`foot_${view}_l`)} />}
          right={<SlotTile {...photos.getTileProps(`foot_${view}_r`)} />}
        >
          <AppText variant="bodyBold">{t(`grid.${view}.title`)}</AppText>
          <AppText variant="secondary" color="muted">
            {t(`grid.${view}.${captionKey}`)}
          </AppText>
        </GridRow>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, paddingTop: space.md },
  row: {
    alignItems: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    gap: space.xs,
    justifyContent: "flex-end",
  },
  label: { alignItems: "flex-start", flexGrow: 1 },
  cells: { flexDirection: "row", gap: 10, maxWidth: 300, width: "68%" },
});
