import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Plus from "lucide-react-native/icons/plus";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, BrandMark, Touchable, useIsWide } from "../components";
import { useRootNavigation } from "../core/routes";
import { colors, radii, space } from "../theme/tokens";

/** Android drops touches outside a parent's bounds, so the bar includes the button's overhang. */
const BUTTON_OVERHANG = 20;

interface TabButtonProps {
  readonly label: string;
  readonly icon: LucideIcon;
  readonly isActive: boolean;
  readonly onPress: () => void;
}

function TabButton({
  label,
  icon: Icon,
  isActive,
  onPress,
}: TabButtonProps): ReactElement {
  const color = isActive ? "action" : "muted";
  return (
    <Touchable
      aria-current={isActive && "page"}
      accessibilityState={{ selected: isActive }}
      onPress={onPress}
      style={styles.item}
    >
      <View style={[styles.tabIcon, isActive && styles.activeTabIcon]}>
        <Icon size={22} color={colors[color]} />
      </View>
      <AppText variant="pill" color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

function NewOrderButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate("Wizard", { screen: "NewOrder" })}
      style={styles.item}
    >
      <View style={styles.newOrderIcon}>
        <Plus size={28} color={colors.onDark} />
      </View>
      <AppText variant="pill" color="action" isCentered>
        {t("tabs.newOrder")}
      </AppText>
    </Touchable>
  );
}

/** A bottom bar on phones and a rail on wide screens. */
export function ClinicTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const activeRoute = state.routes[state.index].name;
  const ordersTab = (
    <TabButton
      label={t("tabs.orders")}
      icon={ClipboardList}
      isActive={activeRoute === "Orders"}
      onPress={() => navigation.navigate("Orders")}
    />
  );
  const patientsTab = (
    <TabButton
      label={t("tabs.patients")}
      icon={Users}
      isActive={activeRoute === "Patients"}
      onPress={() => navigation.navigate("Patients")}
    />
  );

  if (isWide) {
    return (
      <View
        role="navigation"
        style={[
          styles.rail,
          { paddingLeft: insets.left, paddingTop: insets.top + space.md },
        ]}
      >
        <BrandMark size={44} />
        <NewOrderButton />
        {ordersTab}
        {patientsTab}
      </View>
    );
  }
  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.barSurface]} />
      {ordersTab}
      <NewOrderButton />
      {patientsTab}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: "flex-end",
    flexDirection: "row",
    justifyContent: "space-around",
    marginTop: -BUTTON_OVERHANG,
    pointerEvents: "box-none",
  },
  barSurface: {
    backgroundColor: colors.card,
    borderColor: colors.cardOutline,
    borderTopWidth: 1,
    top: BUTTON_OVERHANG,
  },
  rail: {
    alignItems: "center",
    backgroundColor: colors.card,
    borderColor: colors.cardOutline,
    borderRightWidth: 1,
    gap: space.xl,
  },
  item: {
    alignItems: "center",
    borderRadius: radii.field,
    flexShrink: 1,
    minWidth: 88,
  },
  tabIcon: {
    borderRadius: radii.card,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  activeTabIcon: { backgroundColor: colors.actionTint },
  newOrderIcon: {
    backgroundColor: colors.action,
    borderColor: colors.card,
    borderRadius: radii.round,
    borderWidth: 3,
    padding: space.md,
  },
});
