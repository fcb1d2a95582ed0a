import type { SentInvitation } from "@solewright/domain";
import type { Inbox } from "../inbox";
import { createProcessStorage, type BackendStorage } from "./backend-storage";
import {
  createEmptyDatabase,
  type Database,
  type SocketMessage,
  type Transaction,
} from "./database";
import { createInvitation } from "./handlers/invitations";

/** The in-memory counterpart of the server. Any number of clients can share one. */
export interface MemoryBackend {
  readonly storage: BackendStorage;
  readonly inbox: Inbox;
  /** Commits the changes that `operation` makes, unless it throws. */
  readonly runTransaction: <Result>(
    operation: (transaction: Transaction) => Result,
  ) => Promise<Result>;
  /** The counterpart of `npm run invite`. */
  readonly inviteLabMember: (email: string) => Promise<SentInvitation>;
}

interface MemoryBackendOptions {
  readonly storage?: BackendStorage;
  readonly clock?: { now(): Date };
}

export function createMemoryBackend({
  storage = createProcessStorage(),
  clock = { now: () => new Date() },
}: MemoryBackendOptions = {}): MemoryBackend {
  async function runTransaction<Result>(
    operation: (transaction: Transaction) => Result,
  ): Promise<Result> {
    const socketMessages: SocketMessage[] = [];
    let result!: Result;
    // Each transaction parses its own copy, so callers never share objects with the backend.
    await storage.updateDatabase((json) => {
      const database = json
        ? (JSON.parse(json) as Database)
        : createEmptyDatabase();
      result = operation({ database, now: clock.now(), socketMessages });
      return JSON.stringify(database);
    });
    for (const message of socketMessages) storage.publishMessage(message);
    return result;
  }

  return {
    storage,
    runTransaction,
    inbox: {
      listMessages: () => runTransaction(({ database }) => database.inbox),
    },
    inviteLabMember: (email) =>
      runTransaction((transaction) =>
        createInvitation(transaction, {
          email,
          role: "manufacturer",
          clinicId: null,
          invitedBy: null,
        }),
      ),
  };
}
