import { PRODUCTS } from "@solewright/domain";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  cardStyles,
  IconTile,
  layoutStyles,
  Pill,
  ProductDrawing,
  Row,
  Touchable,
} from "../../../../components";
import { formatDayAndMonth } from "../../../../core/i18n/date-formats";
import { colors, space } from "../../../../theme/tokens";
import { formatProducts } from "../../domain/order-formats";
import { useOrderMarks } from "../../hooks/use-order-marks";
import { OrderStatusPill } from "../status-pill";
import type { OrderRowProps } from "./order-row";

/** A row for the orders of one person, where the products tell them apart. */
export function ProductOrderRow({
  ref,
  order,
  isSelected = false,
  onOpen,
}: OrderRowProps): ReactElement {
  const { t } = useTranslation("orders");
  const marks = useOrderMarks(order);
  const drawnProduct = PRODUCTS.find((product) =>
    order.products.some((line) => line.product === product),
  );
  return (
    <Touchable
      ref={ref}
      aria-current={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onOpen(order.id)}
      style={[
        cardStyles.surface,
        styles.row,
        isSelected && cardStyles.selected,
      ]}
    >
      <Row gap="md">
        <IconTile size={56}>
          <ProductDrawing product={drawnProduct ?? "insole"} size={48} />
        </IconTile>
        <View style={layoutStyles.fill}>
          <AppText variant="heading">
            {formatProducts(order.products, { omitsSinglePairCount: true })}
          </AppText>
          <AppText color="muted">
            {t("orderedOn", {
              date: formatDayAndMonth(order.submittedAt ?? order.createdAt),
            })}
          </AppText>
        </View>
        <ChevronRight size={20} color={colors.muted} />
      </Row>
      <Row wraps isSpread>
        <OrderStatusPill status={order.status} />
        <AppText variant="secondary" color="muted">
          {order.number}
        </AppText>
      </Row>
      {marks.length > 0 && (
        <Row wraps>
          {marks.map(({ name, ...mark }) => (
            <Pill key={name} {...mark} />
          ))}
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { gap: space.sm, padding: 14 } });
