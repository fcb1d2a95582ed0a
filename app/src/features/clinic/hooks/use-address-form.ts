import { yupResolver } from "@hookform/resolvers/yup";
import { addressSchema, type Address } from "@solewright/domain";
import { useForm, type UseFormReturn } from "react-hook-form";

export type AddressForm = UseFormReturn<Address>;

/** The state of `AddressFields`. `initialAddress` is read on the first render only. */
export function useAddressForm(initialAddress: Partial<Address>): AddressForm {
  return useForm<Address>({
    resolver: yupResolver(addressSchema),
    mode: "onTouched",
    defaultValues: {
      recipient: initialAddress.recipient ?? "",
      line1: initialAddress.line1 ?? "",
      line2: initialAddress.line2 ?? "",
      city: initialAddress.city ?? "",
      region: initialAddress.region ?? "",
      country: initialAddress.country ?? "",
      postcode: initialAddress.postcode ?? "",
    },
  });
}
