import { addressSchema, formatAddressLines } from "@solewright/domain";
import { useTranslation } from "react-i18next";
import {
  requestConfirmation,
  showFailure,
  showSuccess,
} from "../../../components";
import { useIsOnline } from "../../../core/connectivity/use-is-online";
import { useClinic, useUpdateClinic } from "../../clinic";
import { isSameAddress } from "../domain/shipping";
import { useStep } from "./use-step";

/**
 * Returns a function that asks "Save as default?" once for each changed, complete clinic
 * address. Submit calls it too, for a Shipping step that was left offline or by Back.
 */
export function useDefaultAddressPrompt(): () => Promise<void> {
  const { t } = useTranslation("ordering");
  const { draft, editDraft } = useStep();
  const isOnline = useIsOnline();
  const clinic = useClinic().data;
  const { mutateAsync: updateClinic } = useUpdateClinic();

  return async () => {
    const { shipTo, shipAddress } = draft.fields;
    if (
      !isOnline ||
      shipTo !== "clinic" ||
      !clinic ||
      !addressSchema.isValidSync(shipAddress)
    )
      return;
    const address = addressSchema.cast(shipAddress);
    const knownAddresses = [
      clinic.defaultAddress,
      draft.wizard.promptedAddress ?? null,
    ];
    if (
      knownAddresses.some((knownAddress) =>
        isSameAddress(knownAddress, address),
      )
    )
      return;

    function saveDefault(): void {
      updateClinic({ defaultAddress: address }).then(
        () => showSuccess(t("shipping.saveDefault.success")),
        (error) => showFailure(error, saveDefault),
      );
    }

    const isConfirmed = await requestConfirmation({
      title: t("shipping.saveDefault.title"),
      message: t("shipping.saveDefault.message", {
        address: formatAddressLines(address).join(", "),
      }),
      confirmLabel: t("shipping.saveDefault.confirm"),
      cancelLabel: t("shipping.saveDefault.decline"),
    });
    editDraft({ wizard: { promptedAddress: address } });
    if (isConfirmed) saveDefault();
  };
}
