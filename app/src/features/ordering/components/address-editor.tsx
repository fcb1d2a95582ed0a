import { useIsFocused } from "@react-navigation/native";
import type { Address } from "@solewright/domain";
import { useEffect, useLayoutEffect, useRef, type ReactElement } from "react";
import { AddressFields, useAddressForm } from "../../clinic";
import { isSameAddress } from "../domain/shipping";
import { useStep } from "../hooks/use-step";

interface AddressEditorProps {
  readonly address: Address;
  readonly isOwnAddress: boolean;
  readonly autoFocus: boolean;
  readonly onChange: (address: Address) => void;
  readonly onSubmit: () => void;
}

/** An address form that also follows changes to `address` from elsewhere, such as another tab. */
export function AddressEditor({
  address,
  onChange,
  ...props
}: AddressEditorProps): ReactElement {
  const form = useAddressForm(address);
  const { getValues, handleSubmit, reset } = form;
  const isResettingRef = useRef(false);
  const isFocused = useIsFocused();
  const showsErrors = useStep().draft.wizard.wasSubmitAttempted && isFocused;

  useLayoutEffect(() => {
    if (isSameAddress(getValues(), address)) return;
    isResettingRef.current = true;
    reset({ line2: "", region: "", ...address });
    isResettingRef.current = false;
  }, [address, getValues, reset]);

  // A submitted form focuses its first invalid field and clears each error while typing.
  useEffect(() => {
    if (showsErrors) void handleSubmit(() => undefined)();
  }, [handleSubmit, showsErrors]);

  function handleChange(typedAddress: Address): void {
    if (!isResettingRef.current) onChange(typedAddress);
  }

  return <AddressFields form={form} onChange={handleChange} {...props} />;
}
