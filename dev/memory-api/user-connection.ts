import type { FileStore } from "../../app/src/core/device";
import type { BackendStorage } from "./backend-storage";
import type { UserTransaction } from "./database";
import type { FaultStore } from "./fault-settings";

type RunOperation = <Result>(
  operation: (transaction: UserTransaction) => Result,
) => Promise<Result>;

/** One signed-in client's access to the backend. */
export interface UserConnection {
  readonly userId: string;
  readonly files: FileStore;
  readonly faults: FaultStore;
  readonly storage: BackendStorage;
  readonly runQuery: RunOperation;
  /** Unlike `runQuery`, subject to the `refusesWrites` setting. */
  readonly runMutation: RunOperation;
}
