import {
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from "react";
import { I18nextProvider } from "react-i18next";
import { StatusBar, StyleSheet, View } from "react-native";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { CrashBoundary, FeedbackHost } from "./components";
import {
  AppServicesProvider,
  startAppServices,
  type AppDependencies,
} from "./core/app-services";
import { DeviceProvider } from "./core/device";
import { i18n } from "./core/i18n/i18n";
import { SessionSwitch } from "./navigation/session-switch";
import { colors } from "./theme/tokens";

/** Builds the root component from the API client and device that an entry point hands in. */
export function createSolewrightApp(
  dependencies: AppDependencies,
): ComponentType {
  const { device } = dependencies;

  return function SolewrightApp(): ReactElement {
    const [services] = useState(() => startAppServices(dependencies));
    useEffect(() => () => void services.close(), [services]);

    return (
      <I18nextProvider i18n={i18n}>
        <DeviceProvider value={device}>
          <AppServicesProvider value={services}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <device.keyboard.Provider>
                <StatusBar barStyle="dark-content" />
                <View role="main" style={styles.root}>
                  <CrashBoundary>
                    <SessionSwitch />
                  </CrashBoundary>
                  <FeedbackHost />
                </View>
              </device.keyboard.Provider>
            </SafeAreaProvider>
          </AppServicesProvider>
        </DeviceProvider>
      </I18nextProvider>
    );
  };
}

const styles = StyleSheet.create({
  root: { backgroundColor: colors.page, flex: 1 },
});
