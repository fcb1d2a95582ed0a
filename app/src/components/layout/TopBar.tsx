import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { metrics, space } from "../../theme/tokens";
import { IconButton } from "../controls/IconButton";
import { AppText } from "../display/AppText";
import { layoutStyles } from "./layout-styles";
import { Row } from "./Row";

interface TopBarProps {
  readonly title: string;
  readonly subtitle?: string;
  /** Follows `subtitle` and is never truncated. */
  readonly subtitleSuffix?: string;
  readonly onBack?: () => void;
  /** One `IconButton`. */
  readonly action?: ReactNode;
}

/** The header of a pushed screen. */
export function TopBar({
  title,
  subtitle,
  subtitleSuffix,
  onBack,
  action,
}: TopBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.bar}>
      <View style={styles.side}>
        {onBack && (
          <IconButton icon={ChevronLeft} label={t("back")} onPress={onBack} />
        )}
      </View>
      <View style={layoutStyles.fill}>
        <AppText
          variant="heading"
          headingLevel={1}
          isCentered
          numberOfLines={2}
        >
          {title}
        </AppText>
        <Row gap="xs" style={styles.subtitleLine}>
          {subtitle !== undefined && (
            <AppText
              variant="secondary"
              color="muted"
              numberOfLines={1}
              style={styles.subtitle}
            >
              {subtitle}
            </AppText>
          )}
          {subtitleSuffix !== undefined && (
            <AppText variant="secondary" color="muted" style={styles.suffix}>
              {subtitle === undefined ? subtitleSuffix : `· ${subtitleSuffix}`}
            </AppText>
          )}
        </Row>
      </View>
      <View style={styles.side}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -space.sm, minHeight: metrics.touchTarget },
  subtitleLine: { justifyContent: "center" },
  subtitle: { flexShrink: 1 },
  suffix: { flexShrink: 0 },
  side: { width: metrics.touchTarget },
});
