import Mail from "lucide-react-native/icons/mail";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState, type ReactElement, type ReactNode } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useStore } from "zustand";
import { AppText } from "../../app/src/components";
import { colors, space } from "../../app/src/theme/tokens";
import { findSignInCode } from "../inbox";
import { BarButton } from "./BarButton";
import { InboxPanel } from "./InboxPanel";
import { ProfileButtons } from "./ProfileButtons";
import type { ShellStore } from "./shell-store";

const MIN_WIDTH_FOR_TITLE = 520;
const MIN_WIDTH_FOR_CODE_ICON = 360;

type PanelName = "inbox" | "settings";

export interface DevBarProps {
  readonly store: ShellStore;
  readonly settingsPanel?: ReactNode;
}

export function DevBar({ store, settingsPanel }: DevBarProps): ReactElement {
  const { messages, errorMessage } = useStore(store);
  const { width } = useWindowDimensions();
  const [openPanel, setOpenPanel] = useState<PanelName | null>(null);
  const togglePanel = (panel: PanelName): void =>
    setOpenPanel(panel === openPanel ? null : panel);
  const code = findSignInCode(messages);

  return (
    <View role="region" aria-label="Development tools" style={styles.root}>
      <View style={styles.bar}>
        {width >= MIN_WIDTH_FOR_TITLE && (
          <AppText variant="pill" color="guide" style={styles.title}>
            Test logins
          </AppText>
        )}
        <ProfileButtons store={store} />
        <View style={styles.spacer} />
        <BarButton
          icon={code && width < MIN_WIDTH_FOR_CODE_ICON ? undefined : Mail}
          label={code}
          aria-label={code ? `Inbox, latest: ${code}` : "Inbox"}
          aria-expanded={openPanel === "inbox"}
          isActive={openPanel === "inbox"}
          onPress={() => togglePanel("inbox")}
        />
        {settingsPanel && (
          <BarButton
            icon={SlidersHorizontal}
            aria-label="Demo faults"
            aria-expanded={openPanel === "settings"}
            isActive={openPanel === "settings"}
            onPress={() => togglePanel("settings")}
          />
        )}
      </View>
      {errorMessage && (
        <AppText
          role="alert"
          variant="secondary"
          color="dangerOnDark"
          style={styles.content}
        >
          {errorMessage}
        </AppText>
      )}
      {openPanel && (
        <ScrollView
          tabIndex={0}
          style={styles.panel}
          contentContainerStyle={styles.content}
        >
          {openPanel === "inbox" ? (
            <InboxPanel messages={messages} />
          ) : (
            settingsPanel
          )}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { backgroundColor: colors.darkPage },
  bar: {
    alignItems: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    paddingHorizontal: space.xs,
  },
  title: { marginHorizontal: space.md },
  spacer: { flex: 1 },
  panel: {
    borderTopColor: colors.fillOnDark,
    borderTopWidth: 1,
    flexGrow: 0,
    maxHeight: 200,
  },
  content: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
