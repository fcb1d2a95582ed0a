import { SIGN_IN_CODE_LIFETIME_MS } from "@solewright/domain";
import { useEffect, useState } from "react";
import { useAppServices } from "../../../core/app-services";
import type { SecretStore } from "../../../core/device";

const STORAGE_KEY = "code-request";

interface StoredRequest {
  readonly email: string;
  readonly expiresAtMs: number;
}

interface CodeRequest {
  /** The address that awaits a code: null when there is none, undefined until storage has been read. */
  readonly pendingEmail: string | null | undefined;
  readonly requestCode: (email: string) => Promise<void>;
  readonly clearRequest: () => void;
}

async function loadPendingEmail(secrets: SecretStore): Promise<string | null> {
  const json = await secrets.getSecret(STORAGE_KEY);
  if (json === null) return null;
  const { email, expiresAtMs } = JSON.parse(json) as StoredRequest;
  if (Date.now() < expiresAtMs) return email;
  await secrets.deleteSecret(STORAGE_KEY);
  return null;
}

/** Signing in works without the stored request, so a storage failure is only logged. */
function logStorageFailure(error: unknown): null {
  console.warn(`Could not access the secret "${STORAGE_KEY}"`, error);
  return null;
}

/** Stores the request, because the system may kill the app while the user reads their mail. */
export function useCodeRequest(): CodeRequest {
  const { api, device } = useAppServices();
  const { secrets } = device;
  const [pendingEmail, setPendingEmail] = useState<string | null>();

  useEffect(() => {
    void loadPendingEmail(secrets)
      .catch(logStorageFailure)
      .then(setPendingEmail);
  }, [secrets]);

  return {
    pendingEmail,
    async requestCode(email) {
      await api.requestCode(email);
      const request: StoredRequest = {
        email,
        expiresAtMs: Date.now() + SIGN_IN_CODE_LIFETIME_MS,
      };
      await secrets
        .setSecret(STORAGE_KEY, JSON.stringify(request))
        .catch(logStorageFailure);
      setPendingEmail(email);
    },
    clearRequest() {
      setPendingEmail(null);
      secrets.deleteSecret(STORAGE_KEY).catch(logStorageFailure);
    },
  };
}
