import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { BrandMark, dismissFeedback, FailureMessage } from "../components";
import { useAppServices } from "../core/app-services";
import { SessionProvider } from "../core/auth/use-session";
import { SignInFlow } from "../features/sign-in";
import {
  loadRootNavigator,
  useRootNavigatorModule,
} from "./root-navigator-loader";

function LaunchView(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t("loading")} style={styles.launch}>
      <BrandMark size={96} />
    </View>
  );
}

/** The navigator mounts only after sign-in, so a link opened while signed out is still followed. */
export function SessionSwitch(): ReactElement {
  const { t } = useTranslation();
  const { sessions } = useAppServices();
  const state = useStore(sessions.store);
  const { RootNavigator, loadError } = useRootNavigatorModule();

  useEffect(() => {
    // The screens load while the user's stored records are read.
    if (state.status === "opening") loadRootNavigator();
    if (state.status !== "signed_in") return;
    loadRootNavigator();
    return dismissFeedback;
  }, [state]);

  switch (state.status) {
    case "loading":
    case "opening":
      return <LaunchView />;
    case "signed_out":
    case "expired":
      return (
        <SignInFlow
          hasSessionExpired={state.status === "expired"}
          onCodeRequested={loadRootNavigator}
        />
      );
    case "failed":
      return (
        <FailureMessage
          title={t("failure.startTitle")}
          error={state.error}
          onRetry={() => void sessions.restoreSession()}
        />
      );
    case "signed_in":
      if (loadError)
        return (
          <FailureMessage
            title={t("failure.startTitle")}
            error={loadError}
            onRetry={loadRootNavigator}
          />
        );
      if (!RootNavigator) return <LaunchView />;
      return (
        <SessionProvider key={state.session.userId} value={state.session}>
          <QueryClientProvider client={state.session.queryClient}>
            <RootNavigator followsLaunchLink={state.followsLaunchLink} />
          </QueryClientProvider>
        </SessionProvider>
      );
  }
}

const styles = StyleSheet.create({
  launch: { alignItems: "center", flex: 1, justifyContent: "center" },
});
