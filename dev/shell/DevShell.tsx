import { useEffect, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { colors } from "../../app/src/theme/tokens";
import { DevBar, type DevBarProps } from "./DevBar";

const POLL_INTERVAL_MS = 2000;

/** Lays the bar out above the app, so that it covers nothing. */
export function DevShell({ store, settingsPanel }: DevBarProps): ReactElement {
  const instance = useStore(store, (state) =>
    state.isSwitching ? null : state.instance,
  );
  const refreshStatus = useStore(store, (state) => state.refreshStatus);

  useEffect(() => {
    const timer = setInterval(() => void refreshStatus(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refreshStatus]);

  return (
    <SafeAreaProvider style={styles.page}>
      <SafeAreaView edges={["top", "left", "right"]}>
        <DevBar store={store} settingsPanel={settingsPanel} />
      </SafeAreaView>
      {instance && <instance.App />}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
});
