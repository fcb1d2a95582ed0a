import {
  CONSENT_VERSION,
  hasErrorCode,
  type ReceivedInvitation,
} from "@solewright/domain";
import { useState, type ReactElement } from "react";
import { useHardwareBack } from "../../../components";
import { useAppServices } from "../../../core/app-services";
import { toSignUpFields, type AccountChoice } from "../domain/account-choice";
import { NO_CONSENT } from "../domain/consent-form";
import { CodeStep } from "./code-step";
import { ProfileStep, type SignUpValues } from "./profile-step";
import { RoleStep } from "./role-step";

/** A correct code for an address that has no account. The code stays usable. */
interface NewAddress {
  readonly code: string;
  readonly invitations: readonly ReceivedInvitation[];
}

interface VerificationStepsProps {
  readonly email: string;
  readonly onResend: () => Promise<void>;
  readonly onChangeEmail: () => void;
  readonly onSignedIn: () => void;
}

/** The code and, for a new address, the role and the profile. */
export function VerificationSteps({
  email,
  onResend,
  onChangeEmail,
  onSignedIn,
}: VerificationStepsProps): ReactElement {
  const { sessions } = useAppServices();
  const [newAddress, setNewAddress] = useState<NewAddress>();
  const [choice, setChoice] = useState<AccountChoice>();
  const [retainedValues, setRetainedValues] = useState<SignUpValues>();

  async function verifyCode(code: string): Promise<void> {
    try {
      await sessions.signIn({ email, code });
      onSignedIn();
    } catch (error) {
      if (!hasErrorCode(error, "role_required")) throw error;
      setNewAddress({ code, invitations: error.details?.invitations ?? [] });
    }
  }

  async function createAccount(
    code: string,
    account: AccountChoice,
    values: SignUpValues,
  ): Promise<void> {
    const { displayName } = values;
    try {
      await sessions.signIn(
        { email, code, displayName, ...toSignUpFields(account) },
        CONSENT_VERSION,
      );
      onSignedIn();
    } catch (error) {
      const needsNewCode =
        hasErrorCode(error, "code_expired") ||
        hasErrorCode(error, "code_invalid");
      if (!needsNewCode) throw error;
      setRetainedValues(values);
      setNewAddress(undefined);
    }
  }

  function clearChoice(): void {
    setChoice(undefined);
    // Each role consents to its own wording.
    setRetainedValues(retainedValues && { ...retainedValues, ...NO_CONSENT });
  }

  useHardwareBack(newAddress && choice ? clearChoice : onChangeEmail);

  if (!newAddress) {
    return (
      <CodeStep
        email={email}
        isResumingSignUp={retainedValues !== undefined}
        onSubmit={verifyCode}
        onResend={onResend}
        onChangeEmail={onChangeEmail}
      />
    );
  }
  if (!choice) {
    return (
      <RoleStep
        email={email}
        invitations={newAddress.invitations}
        onChoose={setChoice}
        onChangeEmail={onChangeEmail}
      />
    );
  }
  return (
    <ProfileStep
      role={choice.role}
      initialValues={retainedValues}
      onSubmit={(values) => createAccount(newAddress.code, choice, values)}
      onBack={clearChoice}
    />
  );
}
