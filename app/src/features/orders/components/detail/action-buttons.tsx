import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button, layoutStyles, Row } from "../../../../components";
import type { OrderAction, OrderActions } from "../../domain/order-action";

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
      style={layoutStyles.grow}
    />
  ));
}

export function ActionToolbar({
  actions: { main, secondary },
}: {
  readonly actions: OrderActions;
}): ReactElement {
  return (
    <Row wraps style={styles.toolbar}>
      {/* Index keys keep the keyboard focus on a button whose label follows the status. */}
      {[...secondary, ...main].map((action, index) => (
        <Button
          {...action}
          key={index}
          isCompact
          variant={action === main.at(-1) ? "filled" : "outlined"}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ toolbar: { maxWidth: "100%" } });
