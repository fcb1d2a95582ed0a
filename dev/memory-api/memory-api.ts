import { hasErrorCode, ServiceError } from "@solewright/domain";
import type { SolewrightApi } from "../../app/src/core/api/solewright-api";
import type { Device } from "../../app/src/core/device";
import { createEmitter } from "../../app/src/core/emitter";
import type { Transaction, UserTransaction } from "./database";
import { createFaultStore, type FaultStore } from "./fault-settings";
import {
  checkSignInCode,
  completeSignIn,
  sendSignInCode,
} from "./handlers/auth";
import { toUser } from "./handlers/users";
import type { MemoryBackend } from "./memory-backend";
import { createMemoryUserApi } from "./memory-user-api";

const SECRET_KEY = "memory-api-credentials";

interface Credentials {
  readonly userId: string;
  readonly sessionVersion: number;
}

export interface MemoryApi extends SolewrightApi {
  /** This client's settings, for example `faults.setState({ delayMs: 500 })`. */
  readonly faults: FaultStore;
}

interface MemoryApiOptions {
  readonly backend: MemoryBackend;
  /** Its file store must keep files as Blobs. */
  readonly device: Pick<Device, "files" | "secrets">;
  readonly faults?: FaultStore;
}

export function createMemoryApi({
  backend,
  device: { files, secrets },
  faults = createFaultStore(),
}: MemoryApiOptions): MemoryApi {
  const sessionExpired = createEmitter();
  const unreachable = createEmitter();

  async function loadCredentials(): Promise<Credentials | null> {
    const secret = await secrets.getSecret(SECRET_KEY);
    return secret ? (JSON.parse(secret) as Credentials) : null;
  }

  async function simulateNetwork(): Promise<void> {
    const { delayMs } = faults.getState();
    if (delayMs > 0)
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    const { failure } = faults.getState();
    if (failure) throw new ServiceError(failure);
  }

  async function sendRequest<Result>(
    operation: (transaction: Transaction) => Result,
  ): Promise<Result> {
    try {
      await simulateNetwork();
      return await backend.runTransaction(operation);
    } catch (error) {
      if (hasErrorCode(error, "unreachable")) unreachable.emit();
      if (hasErrorCode(error, "unauthenticated")) {
        await secrets.deleteSecret(SECRET_KEY);
        sessionExpired.emit();
      }
      throw error;
    }
  }

  async function sendUserRequest<Result>(
    userId: string,
    operation: (transaction: UserTransaction) => Result,
  ): Promise<Result> {
    const credentials = await loadCredentials();
    if (credentials?.userId !== userId) {
      throw new ServiceError("unauthenticated");
    }
    return sendRequest((transaction) => {
      const user = transaction.database.users.find(({ id }) => id === userId);
      if (user?.sessionVersion !== credentials.sessionVersion) {
        throw new ServiceError("unauthenticated");
      }
      return operation({ ...transaction, user });
    });
  }

  return {
    faults,
    checkHealth: simulateNetwork,
    onUnreachable: unreachable.subscribe,
    onSessionExpired: sessionExpired.subscribe,
    getSignedInUserId: async () => (await loadCredentials())?.userId ?? null,
    signOut: () => secrets.deleteSecret(SECRET_KEY),

    requestCode: (email) =>
      sendRequest((transaction) => sendSignInCode(transaction, email)),

    async verifyCode(input) {
      const isCodeValid = await sendRequest((transaction) =>
        checkSignInCode(transaction, input),
      );
      if (!isCodeValid) throw new ServiceError("code_invalid");
      const user = await backend.runTransaction((transaction) =>
        completeSignIn(transaction, input),
      );
      const credentials: Credentials = {
        userId: user.id,
        sessionVersion: user.sessionVersion,
      };
      await secrets.setSecret(SECRET_KEY, JSON.stringify(credentials));
      return toUser(user);
    },

    createUserApi: (userId) =>
      createMemoryUserApi({
        userId,
        files,
        faults,
        storage: backend.storage,
        runQuery: (operation) => sendUserRequest(userId, operation),
        runMutation: (operation) =>
          sendUserRequest(userId, (transaction) => {
            if (faults.getState().refusesWrites)
              throw new ServiceError("forbidden");
            return operation(transaction);
          }),
      }),
  };
}
