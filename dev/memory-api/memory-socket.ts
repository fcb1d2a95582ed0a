import type {
  LiveHandlers,
  LiveSocket,
} from "../../app/src/core/api/solewright-api";
import type { UserConnection } from "./user-connection";

export function openMemorySocket(
  { userId, storage, faults, runQuery }: UserConnection,
  { onReady, onEvent, onClose }: LiveHandlers,
): LiveSocket {
  const subscriptions: (() => void)[] = [];
  let isClosed = false;

  function closeSocket(): void {
    isClosed = true;
    for (const unsubscribe of subscriptions) unsubscribe();
  }

  function dropSocket(): void {
    if (isClosed) return;
    closeSocket();
    onClose();
  }

  function handleAuthenticated(): void {
    if (isClosed) return;
    subscriptions.push(
      storage.onMessage((message) => {
        if (message.userId !== userId) return;
        if (message.payload === "close") dropSocket();
        else onEvent(message.payload);
      }),
      faults.subscribe(({ failure }) => {
        if (failure) dropSocket();
      }),
    );
    onReady();
  }

  runQuery(({ user }) => user).then(handleAuthenticated, dropSocket);
  return { close: closeSocket };
}
