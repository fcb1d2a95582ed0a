import type { LiveEvent } from "@solewright/domain";
import type { Notification } from "pg";
import type { WebSocket } from "ws";
import type { Context } from "../context";
import { CLOSE_CODES } from "./close-codes";
import { listAudienceSessions, SESSION_ENDED_CHANNEL } from "./queries";

/** The authenticated sockets of this process. */
export class Subscribers {
  private readonly socketsBySession = new Map<string, Set<WebSocket>>();

  constructor(private readonly context: Context) {}

  add(sessionId: string, socket: WebSocket): void {
    const sockets = this.socketsBySession.get(sessionId) ?? new Set();
    this.socketsBySession.set(sessionId, sockets.add(socket));
    socket.once("close", () => {
      sockets.delete(socket);
      if (sockets.size === 0) this.socketsBySession.delete(sessionId);
    });
  }

  handleNotification({ channel, payload = "" }: Notification): void {
    if (channel === SESSION_ENDED_CHANNEL) {
      this.closeSession(payload, CLOSE_CODES.unauthenticated);
      return;
    }
    this.broadcastEvent(payload).catch((error: unknown) => {
      this.context.logger.warn({ err: error }, "Live event not delivered");
      this.forceReconnect();
    });
  }

  /** For when an event may have been missed: clients refetch after they reconnect. */
  forceReconnect(): void {
    for (const sessionId of this.socketsBySession.keys()) {
      this.closeSession(sessionId, CLOSE_CODES.tryAgainLater);
    }
  }

  private async broadcastEvent(eventJson: string): Promise<void> {
    if (this.socketsBySession.size === 0) return;
    const { orderId } = JSON.parse(eventJson) as LiveEvent;
    for (const session of await listAudienceSessions(
      this.context.pool,
      orderId,
    )) {
      this.socketsBySession
        .get(session.id)
        ?.forEach((socket) => socket.send(eventJson));
    }
  }

  private closeSession(sessionId: string, closeCode: number): void {
    this.socketsBySession
      .get(sessionId)
      ?.forEach((socket) => socket.close(closeCode));
  }
}
