import type { Server } from "node:http";
import { WebSocketServer } from "ws";
import type { Context } from "../context";
import { isUnencryptedAtProxy } from "../http/security";
import type { Transport } from "../settings/server-settings";
import { CLOSE_CODES } from "./close-codes";
import { handleConnection } from "./connection";
import { DatabaseListener } from "./database-listener";
import { Subscribers } from "./subscribers";

const SOCKET_OPTIONS = { path: "/live", maxPayload: 1024, closeTimeout: 2000 };

export async function startLiveServer(
  context: Context,
  httpServer: Server,
  transport: Transport,
): Promise<{ close(): void }> {
  const subscribers = new Subscribers(context);
  const listener = new DatabaseListener(context, {
    onNotification: (notification) =>
      subscribers.handleNotification(notification),
    onDisconnect: () => subscribers.forceReconnect(),
  });

  const socketServer = new WebSocketServer({
    ...SOCKET_OPTIONS,
    server: httpServer,
    verifyClient: ({ req }, callback) =>
      callback(!isUnencryptedAtProxy(req, transport), 403),
  });
  socketServer.on("connection", (socket) => {
    handleConnection(context, socket, (sessionId) => {
      if (listener.isListening) subscribers.add(sessionId, socket);
      return listener.isListening;
    });
  });
  await listener.listen();

  return {
    close() {
      listener.stop();
      socketServer.close();
      for (const socket of socketServer.clients)
        socket.close(CLOSE_CODES.goingAway);
    },
  };
}
