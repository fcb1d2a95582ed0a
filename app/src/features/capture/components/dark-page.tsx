import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { StatusBar, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  AppText,
  IconButton,
  layoutStyles,
  Row,
  useAnnouncement,
} from "../../../components";
import { joinParts } from "../../../core/i18n/text-formats";
import { colors, metrics, space } from "../../../theme/tokens";

interface DarkPageProps {
  readonly title: string;
  /** Joined into one line. Empty parts are left out. */
  readonly subtitleParts: readonly (string | false | undefined)[];
  readonly closeLabel: string;
  readonly onClose: () => void;
  readonly headerAction?: ReactNode;
  readonly children: ReactNode;
}

/** The frame of the camera and the viewer. Its content clears the gesture area. */
export function DarkPage({
  title,
  subtitleParts,
  closeLabel,
  onClose,
  headerAction,
  children,
}: DarkPageProps): ReactElement {
  const insets = useSafeAreaInsets();
  const subtitle = joinParts(subtitleParts);
  useAnnouncement(title);

  return (
    <View
      style={[
        styles.page,
        {
          paddingTop: insets.top + space.xs,
          paddingBottom: insets.bottom + space.lg,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <StatusBar barStyle="light-content" />
      <Row style={styles.header}>
        <IconButton
          variant="onDark"
          icon={X}
          label={closeLabel}
          onPress={onClose}
        />
        <View aria-live="polite" style={layoutStyles.fill}>
          <AppText variant="heading" color="onDark" headingLevel={1} isCentered>
            {title}
          </AppText>
          {subtitle !== "" && (
            <AppText
              variant="secondary"
              color="mutedOnDark"
              isCentered
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {subtitle}
            </AppText>
          )}
        </View>
        <View style={styles.headerAction}>{headerAction}</View>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.darkPage, flex: 1 },
  header: { paddingHorizontal: space.lg, paddingVertical: 10 },
  headerAction: { width: metrics.touchTarget },
});
