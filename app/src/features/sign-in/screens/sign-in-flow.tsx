import { useState, type ReactElement } from "react";
import { EmailStep } from "../components/email-step";
import { VerificationSteps } from "../components/verification-steps";
import { useCodeRequest } from "../hooks/use-code-request";

interface SignInFlowProps {
  readonly hasSessionExpired: boolean;
  readonly onCodeRequested: () => void;
}

export function SignInFlow({
  hasSessionExpired,
  onCodeRequested,
}: SignInFlowProps): ReactElement | null {
  const { pendingEmail, requestCode, clearRequest } = useCodeRequest();
  const [previousEmail, setPreviousEmail] = useState("");

  if (pendingEmail === undefined) return null;
  if (pendingEmail === null) {
    return (
      <EmailStep
        initialEmail={previousEmail}
        hasSessionExpired={hasSessionExpired}
        onSubmit={(email) => requestCode(email).then(onCodeRequested)}
      />
    );
  }
  return (
    <VerificationSteps
      email={pendingEmail}
      onResend={() => requestCode(pendingEmail)}
      onSignedIn={clearRequest}
      onChangeEmail={() => {
        setPreviousEmail(pendingEmail);
        clearRequest();
      }}
    />
  );
}
