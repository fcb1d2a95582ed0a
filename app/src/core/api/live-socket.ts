import { ServiceError, type LiveEvent } from "@solewright/domain";
import type { LiveHandlers } from "./solewright-api";

const PING_INTERVAL_MS = 15_000;
const REPLY_TIMEOUT_MS = 8000;
const CLOSE_CODE_UNAUTHORIZED = 4401;

type ServerFrame = LiveEvent | { readonly type: "ready" | "pong" };

interface SocketOptions extends Omit<LiveHandlers, "onClose"> {
  readonly url: string;
  readonly accessToken: string;
  readonly signal: AbortSignal;
}

/**
 * Runs one socket until it closes, misses a heartbeat or `signal` aborts.
 * Rejects with `unauthenticated` when the server refuses `accessToken`.
 */
export function runLiveSocket({
  url,
  accessToken,
  signal,
  onReady,
  onEvent,
}: SocketOptions): Promise<void> {
  if (signal.aborted) return Promise.resolve();

  return new Promise((resolve, reject) => {
    const socket = new WebSocket(url);
    let timer = setTimeout(closeSocket, REPLY_TIMEOUT_MS);

    function closeSocket(): void {
      clearTimeout(timer);
      signal.removeEventListener("abort", closeSocket);
      // A dead socket can take minutes to report its close event.
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      resolve();
    }

    function sendPing(): void {
      socket.send(JSON.stringify({ type: "ping" }));
      timer = setTimeout(closeSocket, REPLY_TIMEOUT_MS);
    }

    signal.addEventListener("abort", closeSocket);
    socket.onopen = () =>
      socket.send(JSON.stringify({ type: "auth", token: accessToken }));
    socket.onmessage = ({ data }: MessageEvent<string>) => {
      clearTimeout(timer);
      timer = setTimeout(sendPing, PING_INTERVAL_MS);
      const frame = JSON.parse(data) as ServerFrame;
      if (frame.type === "ready") onReady();
      if ("orderId" in frame) onEvent(frame);
    };
    socket.onclose = ({ code }) => {
      if (code === CLOSE_CODE_UNAUTHORIZED)
        reject(new ServiceError("unauthenticated"));
      closeSocket();
    };
  });
}
