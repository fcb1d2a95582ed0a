import { ServiceError, type TokenPair } from "@solewright/domain";
import type { InstanceCoordinator, SecretStore } from "../device";

const SECRET_KEY = "credentials";
const LOCK_NAME = "credentials";

interface Credentials extends TokenPair {
  readonly userId: string;
}

export interface CredentialManager {
  readonly loadCredentials: () => Promise<Credentials | null>;
  readonly replaceCredentials: (
    credentials: Credentials | null,
  ) => Promise<void>;
  /** Runs `call` with the access token of `userId`, and once more after a refresh if it fails with 401. */
  readonly runAuthorized: <T>(
    userId: string,
    call: (accessToken: string) => Promise<T>,
  ) => Promise<T>;
}

interface CredentialManagerOptions {
  readonly secrets: SecretStore;
  readonly instances: InstanceCoordinator;
  readonly requestRefresh: (refreshToken: string) => Promise<TokenPair>;
  readonly onExpired: () => void;
}

function isUnauthorized(error: unknown): boolean {
  return error instanceof ServiceError && error.status === 401;
}

export function createCredentialManager({
  secrets,
  instances,
  requestRefresh,
  onExpired,
}: CredentialManagerOptions): CredentialManager {
  let cachedCredentials: Credentials | null = null;

  async function readSecret(): Promise<Credentials | null> {
    const secret = await secrets.getSecret(SECRET_KEY);
    cachedCredentials = secret ? (JSON.parse(secret) as Credentials) : null;
    return cachedCredentials;
  }

  async function writeSecret(credentials: Credentials | null): Promise<void> {
    if (credentials) {
      await secrets.setSecret(SECRET_KEY, JSON.stringify(credentials));
    } else {
      await secrets.deleteSecret(SECRET_KEY);
    }
    cachedCredentials = credentials;
  }

  function loadCredentials(): Promise<Credentials | null> {
    return instances.runExclusive(LOCK_NAME, readSecret);
  }

  /** Runs under the lock, so parallel requests and other tabs reuse the first caller's new pair. */
  async function refreshAccessToken(
    userId: string,
    rejectedToken: string,
  ): Promise<string> {
    const stored = await readSecret();
    if (stored?.userId !== userId) throw new ServiceError("unauthenticated");
    if (stored.accessToken !== rejectedToken) return stored.accessToken;

    try {
      const { accessToken, refreshToken } = await requestRefresh(
        stored.refreshToken,
      );
      await writeSecret({ userId, accessToken, refreshToken });
      return accessToken;
    } catch (error) {
      if (isUnauthorized(error)) {
        await writeSecret(null);
        onExpired();
      }
      throw error;
    }
  }

  return {
    loadCredentials,

    replaceCredentials: (credentials) =>
      instances.runExclusive(LOCK_NAME, () => writeSecret(credentials)),

    async runAuthorized(userId, call) {
      const credentials = cachedCredentials ?? (await loadCredentials());
      if (credentials?.userId !== userId)
        throw new ServiceError("unauthenticated");
      try {
        return await call(credentials.accessToken);
      } catch (error) {
        if (!isUnauthorized(error)) throw error;
        const accessToken = await instances.runExclusive(LOCK_NAME, () =>
          refreshAccessToken(userId, credentials.accessToken),
        );
        return call(accessToken);
      }
    },
  };
}
