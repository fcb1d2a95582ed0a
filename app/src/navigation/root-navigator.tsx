import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useAppServices } from "../core/app-services";
import { useCurrentUser } from "../core/auth/use-session";
import type { RootRoutes } from "../core/routes";
import { ClinicSetupScreen, PrescriptionTextsScreen } from "../features/clinic";
import { LabOrderScreen, LabQueueScreen } from "../features/lab";
import { useInterruptedDraft } from "../features/ordering";
import {
  OrderDetailScreen,
  PatientHomeScreen,
  RetakeScreen,
} from "../features/orders";
import { PatientPageScreen, useOfflinePrefetch } from "../features/patients";
import { SettingsScreen, TeamScreen } from "../features/settings";
import { ConsentScreen } from "../features/sign-in";
import { colors } from "../theme/tokens";
import { ClinicTabs } from "./clinic-tabs";
import { getHomeRoute } from "./home-route";
import { createLinkOptions } from "./links";
import { WizardNavigator } from "./wizard-navigator";

const Stack = createNativeStackNavigator<RootRoutes>();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: colors.page,
    primary: colors.action,
  },
};

const orderingScreens = (
  <>
    <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
    <Stack.Group
      screenOptions={{ animation: "slide_from_bottom", gestureEnabled: false }}
    >
      <Stack.Screen name="Wizard" component={WizardNavigator} />
      <Stack.Screen name="Retake" component={RetakeScreen} />
    </Stack.Group>
  </>
);

const SCREENS_BY_HOME_ROUTE = {
  Consent: <Stack.Screen name="Consent" component={ConsentScreen} />,
  ClinicSetup: (
    <Stack.Screen name="ClinicSetup" component={ClinicSetupScreen} />
  ),
  ClinicTabs: (
    <>
      <Stack.Screen name="ClinicTabs" component={ClinicTabs} />
      <Stack.Screen name="PatientPage" component={PatientPageScreen} />
      <Stack.Screen
        name="PrescriptionTexts"
        component={PrescriptionTextsScreen}
      />
      <Stack.Screen name="Team" component={TeamScreen} />
      {orderingScreens}
    </>
  ),
  PatientHome: (
    <>
      <Stack.Screen name="PatientHome" component={PatientHomeScreen} />
      {orderingScreens}
    </>
  ),
  LabQueue: (
    <>
      <Stack.Screen name="LabQueue" component={LabQueueScreen} />
      <Stack.Screen name="OrderDetail" component={LabOrderScreen} />
      <Stack.Screen name="Team" component={TeamScreen} />
    </>
  ),
};

/** A component of its own, because the hook renders once per loaded page. */
function OfflinePrefetcher(): null {
  useOfflinePrefetch();
  return null;
}

export interface RootNavigatorProps {
  readonly followsLaunchLink: boolean;
}

export function RootNavigator({
  followsLaunchLink,
}: RootNavigatorProps): ReactElement {
  const { serverUrl } = useAppServices();
  const homeRoute = getHomeRoute(useCurrentUser());
  const navigationRef = useNavigationContainerRef<RootRoutes>();
  const reopenInterruptedDraft = useInterruptedDraft(navigationRef);

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={reopenInterruptedDraft}
      theme={NAVIGATION_THEME}
      linking={createLinkOptions(serverUrl, homeRoute)}
      initialState={
        followsLaunchLink ? undefined : { routes: [{ name: homeRoute }] }
      }
      documentTitle={{ enabled: false }}
    >
      <OfflinePrefetcher />
      <Stack.Navigator
        initialRouteName={homeRoute}
        screenOptions={{ headerShown: false }}
      >
        {/* A new home route, after joining a team for example, discards the whole stack. */}
        <Stack.Group navigationKey={homeRoute}>
          {SCREENS_BY_HOME_ROUTE[homeRoute]}
          <Stack.Screen name="Settings" component={SettingsScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
