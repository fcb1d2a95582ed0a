import { SHIP_DESTINATIONS } from "@solewright/domain";
import Building from "lucide-react-native/icons/building";
import House from "lucide-react-native/icons/house";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, IconTile, OptionCard } from "../../../components";
import { space } from "../../../theme/tokens";
import { useClinic } from "../../clinic";
import { NextButton } from "../components/next-button";
import { ShipAddress } from "../components/ship-address";
import { StepBody } from "../components/step-body";
import { StepLayout } from "../components/step-layout";
import { getShipAddress } from "../domain/shipping";
import { useDefaultAddressPrompt } from "../hooks/use-default-address-prompt";
import { useStep } from "../hooks/use-step";
import { useStepNavigation } from "../hooks/use-step-navigation";

const ICONS = { clinic: Building, patient: House };

function DestinationOptions({
  onSubmit,
}: {
  readonly onSubmit: () => void;
}): ReactElement {
  const { t } = useTranslation("ordering");
  const { draft, editDraft } = useStep();
  const clinic = useClinic().data;
  const recipients = { clinic: clinic?.name, patient: draft.patient?.fullName };

  return (
    <View
      role="radiogroup"
      aria-label={t("shipping.question.clinic")}
      style={styles.options}
    >
      {SHIP_DESTINATIONS.map((shipTo) => (
        <OptionCard
          key={shipTo}
          role="radio"
          title={t(`shipping.destinations.${shipTo}`)}
          description={recipients[shipTo]}
          leading={<IconTile icon={ICONS[shipTo]} />}
          isSelected={shipTo === draft.fields.shipTo}
          onPress={() =>
            editDraft({
              fields: {
                shipTo,
                shipAddress: getShipAddress(
                  draft,
                  shipTo,
                  clinic?.defaultAddress,
                ),
              },
            })
          }
        >
          <ShipAddress shipTo={shipTo} onSubmit={onSubmit} />
        </OptionCard>
      ))}
    </View>
  );
}

export function ShippingStep(): ReactElement {
  const { t } = useTranslation("ordering");
  const { channel } = useStep();
  const { openNextStep } = useStepNavigation();
  const promptForDefaultAddress = useDefaultAddressPrompt();
  const finishStep = (): void =>
    void promptForDefaultAddress().then(openNextStep);

  return (
    <StepLayout footer={<NextButton onPress={finishStep} />}>
      <StepBody
        question={t(`shipping.question.${channel}`)}
        explanation={
          channel === "direct" ? t("shipping.directExplanation") : undefined
        }
      >
        {channel === "clinic" ? (
          <DestinationOptions onSubmit={finishStep} />
        ) : (
          <Card>
            <ShipAddress shipTo="patient" onSubmit={finishStep} />
          </Card>
        )}
      </StepBody>
    </StepLayout>
  );
}

const styles = StyleSheet.create({ options: { gap: space.md } });
