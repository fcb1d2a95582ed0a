import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusBar, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  layoutStyles,
  OfflineBanner,
  PageHeading,
  ScrollBody,
  useIsWide,
} from "../../../components";
import { useDevice } from "../../../core/device";
import { colors, metrics, space } from "../../../theme/tokens";
import { BrandBar, BrandHero, BrandPanel } from "./brand-hero";

interface SignInLayoutProps {
  readonly title: string;
  readonly description: ReactNode;
  /** On a narrow screen, shows the full hero in place of the brand bar. */
  readonly hasHero?: boolean;
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

export function SignInLayout({
  title,
  description,
  hasHero,
  footer,
  children,
}: SignInLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { AvoidingView } = useDevice().keyboard;
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar barStyle="light-content" />
      {isWide && (
        <View style={styles.heroPane}>
          <View style={styles.column}>
            <BrandPanel />
          </View>
        </View>
      )}
      <AvoidingView style={styles.formPane}>
        <OfflineBanner message={t("offline.needsConnection")} />
        <ScrollBody
          isFullWidth
          bounces={false}
          contentContainerStyle={[
            styles.body,
            { paddingBottom: insets.bottom },
          ]}
        >
          {!isWide && (
            <View style={styles.banner}>
              <View style={styles.column}>
                {hasHero ? <BrandHero /> : <BrandBar />}
              </View>
            </View>
          )}
          <View
            style={[
              styles.column,
              styles.form,
              layoutStyles.grow,
              isWide && styles.centered,
            ]}
          >
            <PageHeading
              headingLevel={1}
              title={title}
              description={description}
            />
            {children}
          </View>
          <View style={styles.column}>{footer}</View>
        </ScrollBody>
      </AvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.text, flex: 1, flexDirection: "row" },
  heroPane: { flex: 1, justifyContent: "center" },
  formPane: { backgroundColor: colors.page, flex: 1 },
  body: { gap: 0, padding: 0 },
  banner: { backgroundColor: colors.text },
  column: {
    alignSelf: "center",
    maxWidth: metrics.dialogWidth,
    paddingHorizontal: space.xl,
    width: "100%",
  },
  form: { gap: space.lg, paddingVertical: space.xl },
  centered: { justifyContent: "center" },
});
