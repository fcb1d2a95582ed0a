import { LIMITS, type Product } from "@solewright/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  AppText,
  IconTile,
  OptionCard,
  ProductDrawing,
  Row,
  Stepper,
} from "../../../components";
import { metrics } from "../../../theme/tokens";
import { getPairCount, setPairCount } from "../domain/order-lines";
import { useStep } from "../hooks/use-step";

export function ProductCard({
  product,
}: {
  readonly product: Product;
}): ReactElement {
  const { t } = useTranslation(["ordering", "labels"]);
  const { channel, draft, editDraft } = useStep();
  const pairCount = getPairCount(draft.fields.products, product);
  const productName = t(`labels:product.${product}`);

  function changePairCount(nextCount: number): void {
    editDraft({
      fields: {
        products: setPairCount(draft.fields.products, product, nextCount),
      },
    });
  }

  return (
    <OptionCard
      role="checkbox"
      title={productName}
      description={t(`products.descriptions.${channel}.${product}`)}
      leading={
        <IconTile size={84}>
          <ProductDrawing product={product} size={72} />
        </IconTile>
      }
      isSelected={pairCount > 0}
      onPress={() => changePairCount(pairCount > 0 ? 0 : 1)}
    >
      <Row isSpread wraps>
        <AppText variant="bodyStrong">{t("products.pairs")}</AppText>
        <Stepper
          label={t("products.pairsOf", { productName })}
          canDecrease={pairCount > 1}
          canIncrease={pairCount < LIMITS.pairsPerProduct}
          onStep={(direction) => changePairCount(pairCount + direction)}
        >
          <AppText
            variant="figure"
            isCentered
            aria-live="polite"
            style={styles.pairCount}
          >
            {pairCount}
          </AppText>
        </Stepper>
      </Row>
    </OptionCard>
  );
}

const styles = StyleSheet.create({
  pairCount: { minWidth: metrics.touchTarget },
});
