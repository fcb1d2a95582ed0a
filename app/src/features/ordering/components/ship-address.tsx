import { useIsFocused } from "@react-navigation/native";
import {
  addressSchema,
  formatAddressLines,
  type Address,
  type ShipDestination,
} from "@solewright/domain";
import Pencil from "lucide-react-native/icons/pencil";
import Undo from "lucide-react-native/icons/undo-2";
import {
  useEffect,
  useState,
  type ComponentProps,
  type ReactElement,
} from "react";
import { useTranslation } from "react-i18next";
import { AppText, Row, TextButton } from "../../../components";
import { AddressFields, useAddressForm, useClinic } from "../../clinic";
import {
  getShipAddress,
  isSameAddress,
  setTypedAddress,
} from "../domain/shipping";
import { useStep } from "../hooks/use-step";

interface AddressEditorProps extends Omit<
  ComponentProps<typeof AddressFields>,
  "form"
> {
  readonly initialAddress: Address;
}

interface ShipAddressProps {
  readonly shipTo: ShipDestination;
  /** Called on Enter in the last field. */
  readonly onSubmit: () => void;
}

function AddressEditor({
  initialAddress,
  ...props
}: AddressEditorProps): ReactElement {
  const form = useAddressForm(initialAddress);
  const { handleSubmit } = form;
  const isFocused = useIsFocused();
  const showsErrors = useStep().draft.wizard.wasSubmitAttempted && isFocused;

  // A submitted form focuses its first invalid field and clears each error while typing.
  useEffect(() => {
    if (showsErrors) void handleSubmit(() => undefined)();
  }, [handleSubmit, showsErrors]);

  return <AddressFields form={form} {...props} />;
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
          initialAddress={address}
          isOwnAddress={channel === "direct" || shipTo === "clinic"}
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
