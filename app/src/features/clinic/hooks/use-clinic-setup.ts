import {
  clinicSchema,
  type Address,
  type ClinicInput,
} from "@solewright/domain";
import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { useSession } from "../../../core/auth/use-session";
import { useAddressForm, type AddressForm } from "./use-address-form";
import { useCreateClinic } from "./use-clinic";
import { useClinicNameForm, type ClinicNameForm } from "./use-clinic-name-form";

export const SETUP_STEPS = ["name", "address", "confirm"] as const;
type SetupStep = (typeof SETUP_STEPS)[number];

interface ClinicSetup {
  readonly step: SetupStep;
  readonly nameForm: ClinicNameForm;
  readonly addressForm: AddressForm;
  /** The normalized values. They are valid at the last step. */
  readonly clinic: ClinicInput;
  readonly isCreating: boolean;
  readonly creationError: Error | null;
  readonly openStep: (step: SetupStep) => void;
  readonly submitStep: () => void;
}

/** Keeps the step and the typed values on the device until the user has a clinic. */
function useSetupAutosave(
  step: SetupStep,
  { name, defaultAddress }: ClinicInput,
): void {
  const { preferencesStore, userStore } = useSession();

  useEffect(() => {
    preferencesStore.setState({
      clinicSetup: {
        stepIndex: SETUP_STEPS.indexOf(step),
        clinic: { name, defaultAddress },
      },
    });
  }, [preferencesStore, step, name, defaultAddress]);

  useEffect(
    () =>
      userStore.subscribe(({ clinicId }) => {
        if (clinicId) preferencesStore.setState({ clinicSetup: undefined });
      }),
    [preferencesStore, userStore],
  );
}

export function useClinicSetup(): ClinicSetup {
  const { preferencesStore } = useSession();
  const [saved] = useState(() => preferencesStore.getState().clinicSetup);
  const [step, setStep] = useState(SETUP_STEPS[saved?.stepIndex ?? 0]);
  const nameForm = useClinicNameForm(saved?.clinic.name ?? "");
  const addressForm = useAddressForm(saved?.clinic.defaultAddress ?? {});
  const name = useWatch({ control: nameForm.control, name: "name" });
  const defaultAddress = useWatch({ control: addressForm.control }) as Address;
  const clinic = clinicSchema.cast({ name, defaultAddress });
  const creation = useCreateClinic();
  useSetupAutosave(step, { name, defaultAddress });

  function openStep(nextStep: SetupStep): void {
    // The recipient follows the name, unless the user has typed another one.
    if (nextStep === "name" && defaultAddress.recipient === name)
      addressForm.setValue("recipient", "");
    if (step === "name" && defaultAddress.recipient === "")
      addressForm.setValue("recipient", name);
    creation.reset();
    setStep(nextStep);
  }

  const submitName = nameForm.handleSubmit(() => openStep("address"));
  const submitAddress = addressForm.handleSubmit(() => openStep("confirm"));

  return {
    step,
    nameForm,
    addressForm,
    clinic,
    isCreating: creation.isPending,
    creationError: creation.error,
    openStep,
    submitStep() {
      if (step === "name") void submitName();
      else if (step === "address") void submitAddress();
      else creation.mutate(clinic);
    },
  };
}
