import type { ClinicInput } from "@solewright/domain";
import { useState } from "react";
import {
  useClinicNameForm,
  type ClinicNameForm,
} from "../components/clinic-name-field";
import { useAddressForm, type AddressForm } from "./use-address-form";
import { useCreateClinic } from "./use-create-clinic";

export const SETUP_STEPS = ["name", "address", "confirm"] as const;
type SetupStep = (typeof SETUP_STEPS)[number];

interface ClinicSetup {
  readonly step: SetupStep;
  readonly nameForm: ClinicNameForm;
  readonly addressForm: AddressForm;
  /** The validated values of the steps submitted so far. */
  readonly clinic: ClinicInput;
  readonly isCreating: boolean;
  readonly creationError: Error | null;
  readonly openStep: (step: SetupStep) => void;
  readonly submitStep: () => void;
}

export function useClinicSetup(): ClinicSetup {
  const nameForm = useClinicNameForm("");
  const addressForm = useAddressForm({});
  const creation = useCreateClinic();
  const [step, setStep] = useState<SetupStep>("name");
  const [clinic, setClinic] = useState<ClinicInput>(() => ({
    name: "",
    defaultAddress: addressForm.getValues(),
  }));

  const submitName = nameForm.handleSubmit(({ name }) => {
    const hasCustomRecipient =
      addressForm.getValues("recipient") !== clinic.name;
    if (!hasCustomRecipient) addressForm.setValue("recipient", name);
    setClinic({ ...clinic, name });
    setStep("address");
  });

  const submitAddress = addressForm.handleSubmit((defaultAddress) => {
    setClinic({ ...clinic, defaultAddress });
    setStep("confirm");
  });

  return {
    step,
    nameForm,
    addressForm,
    clinic,
    isCreating: creation.isPending,
    creationError: creation.error,
    openStep(nextStep) {
      creation.reset();
      setStep(nextStep);
    },
    submitStep() {
      if (step === "name") void submitName();
      else if (step === "address") void submitAddress();
      else creation.mutate(clinic);
    },
  };
}
