import { useRef, type ReactElement } from "react";
import { StyleSheet, type View } from "react-native";
import { Button, layoutStyles, Row } from "../../../../components";
import type { OrderAction, OrderActions } from "../../domain/order-action";
import { useShortcut } from "../../hooks/use-shortcut";

export function FooterButtons({
  actions,
}: {
  readonly actions: readonly OrderAction[];
}): ReactElement[] {
  return actions.map(({ icon, ...action }, index) => (
    <Button
      {...action}
      key={index}
      icon={actions.length === 1 ? icon : undefined}
      variant={index === actions.length - 1 ? "filled" : "outlined"}
      style={styles.footerButton}
    />
  ));
}

export function ActionToolbar({
  actions: { main, secondary },
}: {
  readonly actions: OrderActions;
}): ReactElement {
  const actions = [...secondary, ...main];
  const lastButtonRef = useRef<View>(null);
  useShortcut("ArrowRight", () => lastButtonRef.current?.focus());

  return (
    <Row wraps style={styles.toolbar}>
      {/* Index keys keep the keyboard focus on a button whose label follows the status. */}
      {actions.map((action, index) => (
        <Button
          {...action}
          key={index}
          ref={action === actions.at(-1) ? lastButtonRef : undefined}
          isCompact
          style={layoutStyles.grow}
          variant={action === main.at(-1) ? "filled" : "outlined"}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Narrow padding keeps two buttons on one line at 320 px.
  footerButton: { flexGrow: 1, paddingHorizontal: 6 },
  toolbar: { flexGrow: 1, maxWidth: "100%" },
});
