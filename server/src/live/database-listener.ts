import type { Notification, PoolClient } from "pg";
import type { Context } from "../context";
import { ORDER_EVENT_CHANNEL, SESSION_ENDED_CHANNEL } from "./queries";

const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 10_000;

interface ListenerHandlers {
  readonly onNotification: (notification: Notification) => void;
  /** Notifications sent from now until the reconnection are lost. */
  readonly onDisconnect: () => void;
}

/** Holds the process's LISTEN connection, and replaces it when it fails. */
export class DatabaseListener {
  isListening = false;
  private isStopped = false;
  private client?: PoolClient;
  private timer?: NodeJS.Timeout | number;

  constructor(
    private readonly context: Context,
    private readonly handlers: ListenerHandlers,
  ) {}

  /** Repeating LISTEN changes nothing, so it also serves to detect a silently dead connection. */
  async listen(): Promise<void> {
    try {
      this.client ??= await this.connect();
      await this.client.query(
        `LISTEN ${ORDER_EVENT_CHANNEL}; LISTEN ${SESSION_ENDED_CHANNEL}`,
      );
      this.isListening = true;
      this.scheduleListen(PROBE_INTERVAL_MS);
    } catch (error) {
      this.handleFailure(error);
    }
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
    this.disconnect();
  }

  private async connect(): Promise<PoolClient> {
    const client = await this.context.pool.connect();
    client.on("notification", this.handlers.onNotification);
    client.once("error", (error) => {
      if (client === this.client) this.handleFailure(error);
    });
    return client;
  }

  private disconnect(): void {
    this.isListening = false;
    this.client?.release(true);
    this.client = undefined;
  }

  private handleFailure(error: unknown): void {
    if (this.isListening)
      this.context.logger.warn({ err: error }, "Live updates interrupted");
    this.disconnect();
    this.handlers.onDisconnect();
    this.scheduleListen(RECONNECT_DELAY_MS);
  }

  private scheduleListen(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.isStopped) this.disconnect();
    else this.timer = setTimeout(() => void this.listen(), delayMs);
  }
}
