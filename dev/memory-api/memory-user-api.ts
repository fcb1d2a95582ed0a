import type { UserApi } from "../../app/src/core/api/solewright-api";
import type { Handlers, UserTransaction } from "./database";
import { createFileTransfers, type FileTransfers } from "./file-transfers";
import { accountHandlers } from "./handlers/accounts";
import { clinicHandlers } from "./handlers/clinics";
import { draftHandlers } from "./handlers/drafts";
import { followUpHandlers } from "./handlers/follow-ups";
import { invitationHandlers } from "./handlers/invitations";
import { mediaHandlers } from "./handlers/media";
import { orderHandlers } from "./handlers/orders";
import { patientHandlers } from "./handlers/patients";
import { paymentHandlers } from "./handlers/payments";
import { teamHandlers } from "./handlers/teams";
import { openMemorySocket } from "./memory-socket";
import type { UserConnection } from "./user-connection";

type RecordApi = Omit<UserApi, keyof FileTransfers | "openLiveSocket">;
type Handler = (
  transaction: UserTransaction,
  ...parameters: never[]
) => unknown;

const QUERY_NAME_PATTERN = /^(get|list)/;

const HANDLERS: Handlers<RecordApi> = {
  ...accountHandlers,
  ...teamHandlers,
  ...invitationHandlers,
  ...clinicHandlers,
  ...patientHandlers,
  ...draftHandlers,
  ...orderHandlers,
  ...mediaHandlers,
  ...paymentHandlers,
  ...followUpHandlers,
};

function bindHandlers({ runQuery, runMutation }: UserConnection): RecordApi {
  const entries = Object.entries<Handler>(HANDLERS).map(([name, handler]) => {
    const runOperation = QUERY_NAME_PATTERN.test(name) ? runQuery : runMutation;
    return [
      name,
      (...parameters: never[]) =>
        runOperation((transaction) => handler(transaction, ...parameters)),
    ];
  });
  return Object.fromEntries(entries) as RecordApi;
}

export function createMemoryUserApi(connection: UserConnection): UserApi {
  return {
    ...bindHandlers(connection),
    ...createFileTransfers(connection),
    openLiveSocket: (handlers) => openMemorySocket(connection, handlers),
  };
}
