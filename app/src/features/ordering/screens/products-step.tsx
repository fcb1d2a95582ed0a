import { PRODUCTS } from "@solewright/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, InlineError } from "../../../components";
import { describeValidationError } from "../../../core/i18n/error-messages";
import { NextButton } from "../components/next-button";
import { ProductCard } from "../components/product-card";
import { StepBody } from "../components/step-body";
import { StepLayout } from "../components/step-layout";
import { useStep, useVisibleErrors } from "../hooks/use-step";

export function ProductsStep(): ReactElement {
  const { t } = useTranslation("ordering");
  const { channel, draft } = useStep();
  const errors = useVisibleErrors();
  const lines = draft.fields.products;
  const pairCount = lines.reduce((sum, { quantity }) => sum + quantity, 0);

  return (
    <StepLayout
      footer={
        <>
          {lines.length > 0 && (
            <View style={styles.total}>
              <AppText variant="bodyBold">
                {t("products.pairCount", { count: pairCount })}
              </AppText>
              <AppText variant="secondary" color="muted">
                {t("products.productCount", { count: lines.length })}
              </AppText>
            </View>
          )}
          <NextButton />
        </>
      }
    >
      <StepBody question={t(`products.question.${channel}`)}>
        <InlineError message={describeValidationError(errors.products)} />
        {PRODUCTS.map((product) => (
          <ProductCard key={product} product={product} />
        ))}
      </StepBody>
    </StepLayout>
  );
}

const styles = StyleSheet.create({ total: { minWidth: "34%" } });
