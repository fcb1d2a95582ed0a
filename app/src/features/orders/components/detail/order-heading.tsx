import type { OrderDetail } from "@solewright/domain";
import House from "lucide-react-native/icons/house";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Pill, Row } from "../../../../components";
import { useCurrentUser } from "../../../../core/auth/use-session";
import { joinParts } from "../../../../core/i18n/text-formats";
import { formatProducts, formatShoeSize } from "../../domain/order-formats";
import { OrderStatusPill } from "../status-pill";

interface OrderHeadingProps {
  readonly order: OrderDetail;
  /** False where a top bar already shows it. */
  readonly showsNumber: boolean;
  readonly toolbar?: ReactElement;
}

export function OrderHeading({
  order,
  showsNumber,
  toolbar,
}: OrderHeadingProps): ReactElement {
  const { t } = useTranslation("orders");
  const isLab = useCurrentUser().role === "manufacturer";
  const isDirect = order.channel === "direct";
  const origin = isDirect ? [] : [order.clinicName, order.createdByName];
  const summary = [formatProducts(order.products), formatShoeSize(order)];
  const caption = joinParts([
    showsNumber && order.number,
    ...(isLab ? origin : summary),
  ]);

  return (
    <Row wraps isSpread gap="md">
      <View style={styles.titles}>
        <AppText variant="title" headingLevel={2} selectable>
          {order.patientName}
        </AppText>
        <Row wraps>
          {caption !== "" && (
            <AppText
              variant="secondary"
              color="muted"
              selectable
              style={styles.caption}
            >
              {caption}
            </AppText>
          )}
          {isLab && toolbar && <OrderStatusPill status={order.status} />}
          {isLab && isDirect && (
            <Pill tone="neutral" icon={House} label={t("format.directOrder")} />
          )}
        </Row>
      </View>
      {toolbar ?? <OrderStatusPill status={order.status} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Takes the spare width of a shared line, so that only a wrapped toolbar stretches.
  titles: { flexGrow: 1000, gap: 2, maxWidth: "100%" },
  caption: { maxWidth: "100%" },
});
