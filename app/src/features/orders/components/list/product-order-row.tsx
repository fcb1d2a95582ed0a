import { PRODUCTS } from "@solewright/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  cardStyles,
  IconTile,
  layoutStyles,
  ProductDrawing,
  Row,
  Touchable,
} from "../../../../components";
import { formatDayAndMonth } from "../../../../core/i18n/date-formats";
import { colors, space } from "../../../../theme/tokens";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { formatProducts } from "../../domain/order-formats";
import type { OrderRowProps } from "./order-row";
import { OrderStatusLine } from "./order-status-line";

/** A row for the orders of one person, where the products tell them apart. */
export function ProductOrderRow({
  ref,
  order,
  isSelected = false,
  onOpen,
}: OrderRowProps): ReactElement {
  const { t } = useTranslation("orders");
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
      <OrderStatusLine order={order} text={order.number ?? ""} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { gap: space.sm, padding: 14 } });
