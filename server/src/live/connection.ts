import { hasErrorCode } from "@solewright/domain";
import type { WebSocket } from "ws";
import type { Context } from "../context";
import { authenticateToken } from "../auth/session-service";
import { CLOSE_CODES } from "./close-codes";

/** Leaves time for the close frame to arrive within the protocol's 5 s. */
const AUTHENTICATION_TIMEOUT_MS = 4500;
const HEARTBEAT_INTERVAL_MS = 30_000;
const MAX_FRAMES_PER_HEARTBEAT = 120;

interface ClientFrame {
  readonly type?: unknown;
  readonly token?: unknown;
}

/** Returns false when the process cannot deliver events at present. */
type Subscribe = (sessionId: string) => boolean;

function parseFrame(data: Buffer): ClientFrame {
  try {
    return (JSON.parse(data.toString()) as ClientFrame | null) ?? {};
  } catch {
    return {};
  }
}

/** Drops a peer that has vanished or that floods the socket. */
function monitorSocket(socket: WebSocket): void {
  let frameCount = 1;
  function countFrame(): void {
    frameCount += 1;
    if (frameCount > MAX_FRAMES_PER_HEARTBEAT)
      socket.close(CLOSE_CODES.policyViolation);
  }
  socket
    .on("message", countFrame)
    .on("ping", countFrame)
    .on("pong", countFrame);

  const heartbeat = setInterval(() => {
    if (frameCount === 0) socket.terminate();
    else socket.ping();
    frameCount = 0;
  }, HEARTBEAT_INTERVAL_MS);
  socket.once("close", () => clearInterval(heartbeat));
}

function answerPings(socket: WebSocket): void {
  socket.on("message", (data: Buffer) => {
    if (parseFrame(data).type === "ping")
      socket.send(JSON.stringify({ type: "pong" }));
  });
}

async function authenticateSocket(
  context: Context,
  socket: WebSocket,
  { type, token }: ClientFrame,
  subscribe: Subscribe,
): Promise<void> {
  if (type !== "auth" || typeof token !== "string")
    return socket.close(CLOSE_CODES.unauthenticated);

  const { sessionId, user } = await authenticateToken(context, token);
  await context.rateLimiter.consume("socketsPerUser", user.id);
  if (socket.readyState !== socket.OPEN) return;
  if (!subscribe(sessionId)) return socket.close(CLOSE_CODES.tryAgainLater);

  answerPings(socket);
  socket.send(JSON.stringify({ type: "ready" }));
}

export function handleConnection(
  context: Context,
  socket: WebSocket,
  subscribe: Subscribe,
): void {
  // ws closes the socket itself after a protocol error, such as an oversized frame.
  socket.on("error", (error) =>
    context.logger.debug({ err: error }, "Socket protocol error"),
  );
  monitorSocket(socket);

  const timeout = setTimeout(
    () => socket.close(CLOSE_CODES.authenticationTimeout),
    AUTHENTICATION_TIMEOUT_MS,
  );
  socket.once("close", () => clearTimeout(timeout));
  socket.once("message", (data: Buffer) => {
    authenticateSocket(context, socket, parseFrame(data), subscribe)
      .catch((error: unknown) => {
        const isRefused = hasErrorCode(error, "unauthenticated");
        socket.close(
          isRefused ? CLOSE_CODES.unauthenticated : CLOSE_CODES.tryAgainLater,
        );
      })
      .finally(() => clearTimeout(timeout));
  });
}
