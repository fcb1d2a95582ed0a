import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radii, space } from "../../theme/tokens";
import { cardStyles } from "../display/Card";
import { IconTile } from "../display/IconTile";
import { Row } from "../layout/Row";

export function SkeletonRows({
  rowCount = 4,
}: {
  readonly rowCount?: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("loading")}
      style={styles.rows}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" style={[cardStyles.surface, styles.row]}>
          <IconTile tone="neutral" />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 10 },
  row: { padding: 14 },
  lines: { flex: 1, gap: space.sm },
  line: {
    backgroundColor: colors.quietFill,
    borderRadius: radii.round,
    height: 12,
    width: "65%",
  },
  shortLine: { width: "40%" },
});
