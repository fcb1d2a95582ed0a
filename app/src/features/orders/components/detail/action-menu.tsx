import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import {
  cardStyles,
  Entrance,
  MenuRow,
  useHardwareBack,
} from "../../../../components";
import { colors, space } from "../../../../theme/tokens";
import type { OrderActions } from "../../domain/order-action";
import { useShortcut } from "../../hooks/use-shortcut";

interface ActionMenuProps {
  readonly actions: OrderActions;
  readonly onClose: () => void;
}

/** Covers the page without a `Modal`, because iOS cannot open a sheet while another modal is closing. */
export function ActionMenu({
  actions: { secondary, cancellation },
  onClose,
}: ActionMenuProps): ReactElement {
  useHardwareBack(onClose);
  useShortcut("Escape", onClose);

  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <Entrance style={[cardStyles.surface, styles.menu]}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={cardStyles.content}
        >
          {[...secondary, ...(cancellation ? [cancellation] : [])].map(
            (action) => (
              <MenuRow
                key={action.label}
                icon={action.icon}
                title={action.label}
                isDestructive={action === cancellation}
                disabled={action.isBusy}
                onPress={() => {
                  onClose();
                  action.onPress();
                }}
              />
            ),
          )}
        </ScrollView>
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "flex-end",
    backgroundColor: colors.scrim,
    padding: space.sm,
    zIndex: 1,
  },
  menu: { flexShrink: 1, maxWidth: "100%", width: 320 },
});
