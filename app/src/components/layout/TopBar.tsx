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
  readonly onBack?: () => void;
  /** One `IconButton`. */
  readonly action?: ReactNode;
}

/** The header of a pushed screen. */
export function TopBar({
  title,
  subtitle,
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
        {subtitle !== undefined && (
          <AppText
            variant="secondary"
            color="muted"
            isCentered
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.side}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -space.sm, minHeight: metrics.touchTarget },
  side: { width: metrics.touchTarget },
});
