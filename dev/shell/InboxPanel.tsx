import { lightFormat } from "date-fns/lightFormat";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../app/src/components";
import { space } from "../../app/src/theme/tokens";
import type { InboxMessage } from "../inbox";

interface InboxPanelProps {
  readonly messages: readonly InboxMessage[];
}

export function InboxPanel({ messages }: InboxPanelProps): ReactElement {
  return (
    <View style={styles.list}>
      {messages.length === 0 && (
        <AppText variant="secondary" color="mutedOnDark">
          No mail yet. Sign in with any address, and its code arrives here.
        </AppText>
      )}
      {messages.map(({ to, subject, text, receivedAt }, index) => (
        <View key={messages.length - index}>
          <AppText variant="pill" color="guide">
            {lightFormat(receivedAt, "HH:mm")} · {to}
          </AppText>
          <AppText selectable variant="label" color="onDark">
            {subject}
          </AppText>
          <AppText selectable variant="secondary" color="mutedOnDark">
            {text.trim().replace(/\n+/g, " ")}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md, paddingVertical: space.sm },
});
