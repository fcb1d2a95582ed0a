import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement, ReactNode } from "react";
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from "react-native-safe-area-context";
import { useIsWide } from "../components";
import type { ClinicTabRoutes } from "../core/routes";
import { OrdersScreen } from "../features/orders";
import { PatientListScreen } from "../features/patients";
import { ClinicTabBar } from "./clinic-tab-bar";

const Tabs = createBottomTabNavigator<ClinicTabRoutes>();

/** The tab bar already clears the inset on its own edge. */
function TabSceneInsets({
  children,
}: {
  readonly children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarEdge = useIsWide() ? "left" : "bottom";
  return (
    <SafeAreaInsetsContext value={{ ...insets, [tabBarEdge]: 0 }}>
      {children}
    </SafeAreaInsetsContext>
  );
}

export function ClinicTabs(): ReactElement {
  const isWide = useIsWide();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarPosition: isWide ? "left" : "bottom",
      }}
      screenLayout={({ children }) => (
        <TabSceneInsets>{children}</TabSceneInsets>
      )}
      tabBar={(props) => <ClinicTabBar {...props} />}
    >
      <Tabs.Screen name="Orders" component={OrdersScreen} />
      <Tabs.Screen name="Patients" component={PatientListScreen} />
    </Tabs.Navigator>
  );
}
