import { once } from "node:events";
import { WebSocket } from "ws";
import { waitUntil } from "./wait-until";

export async function openSocket(serverUrl: string) {
  const socket = new WebSocket(`${serverUrl.replace("http", "ws")}/live`);
  const frames: { type: string; orderId?: string }[] = [];
  socket.on("message", (data) => frames.push(JSON.parse(String(data))));
  const closeCode = new Promise<number>((resolve) =>
    socket.once("close", resolve),
  );
  await once(socket, "open");

  return {
    socket,
    frames,
    closeCode,
    sendFrame: (frame: unknown) => socket.send(JSON.stringify(frame)),
    async waitForFrames(count: number) {
      await waitUntil(
        () => frames.length >= count || socket.readyState === WebSocket.CLOSED,
      );
      return frames.splice(0);
    },
  };
}

/** Reconnects, as the app does, until the server answers `ready`. */
export async function subscribeToEvents(
  serverUrl: string,
  { accessToken }: { accessToken: string },
) {
  let client!: Awaited<ReturnType<typeof openSocket>>;
  await waitUntil(async () => {
    client = await openSocket(serverUrl);
    client.sendFrame({ type: "auth", token: accessToken });
    const [frame] = await client.waitForFrames(1);
    return frame?.type === "ready";
  });
  return client;
}
