import {
  addressSchema,
  formatAddressLines,
  type Address,
  type ShipDestination,
} from "@solewright/domain";
import Pencil from "lucide-react-native/icons/pencil";
import Undo from "lucide-react-native/icons/undo-2";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Row, TextButton } from "../../../components";
import { useClinic } from "../../clinic";
import {
  getShipAddress,
  isSameAddress,
  setTypedAddress,
} from "../domain/shipping";
import { useStep } from "../hooks/use-step";
import { AddressEditor } from "./address-editor";

interface ShipAddressProps {
  readonly shipTo: ShipDestination;
  /** Called on Enter in the last field. */
  readonly onSubmit: () => void;
}

/** Shows a complete address as text that can be changed, and an incomplete one as a form. */
export function ShipAddress({
  shipTo,
  onSubmit,
}: ShipAddressProps): ReactElement {
  const { t } = useTranslation("ordering");
  const { channel, draft, editDraft } = useStep();
  const clinicAddress = useClinic().data?.defaultAddress;
  const [isChanging, setIsChanging] = useState(false);

  const address =
    draft.fields.shipAddress ?? getShipAddress(draft, shipTo, clinicAddress);
  const savedAddress =
    shipTo === "clinic" ? clinicAddress : draft.patient?.address;
  const showsForm = isChanging || !addressSchema.isValidSync(address);

  function changeAddress(typedAddress: Address | undefined): void {
    setIsChanging(typedAddress !== undefined);
    editDraft({
      fields: { shipAddress: typedAddress ?? savedAddress },
      wizard: setTypedAddress(draft, shipTo, typedAddress),
    });
  }

  return (
    <>
      {showsForm ? (
        <AddressEditor
          address={address}
          isOwnAddress={channel === "direct" || shipTo === "clinic"}
          autoFocus={isChanging}
          onChange={changeAddress}
          onSubmit={onSubmit}
        />
      ) : (
        <AppText>{formatAddressLines(address).join("\n")}</AppText>
      )}
      <Row wraps isSpread>
        {!showsForm && (
          <TextButton
            icon={Pencil}
            label={t("shipping.changeAddress")}
            onPress={() => setIsChanging(true)}
          />
        )}
        {savedAddress && !isSameAddress(savedAddress, address) && (
          <TextButton
            icon={Undo}
            label={t("shipping.useSavedAddress")}
            onPress={() => changeAddress(undefined)}
          />
        )}
      </Row>
    </>
  );
}
