import { runLiveSocket } from "../live-socket";

jest.useFakeTimers();

function openSocket() {
  const socket = { send: jest.fn(), close: jest.fn() };
  globalThis.WebSocket = jest.fn(() => socket);
  const onEvent = jest.fn();
  const completion = runLiveSocket({
    url: "ws://server/live",
    accessToken: "token",
    signal: new AbortController().signal,
    onReady: jest.fn(),
    onEvent,
  });
  const receiveFrame = (frame) =>
    socket.onmessage({ data: JSON.stringify(frame) });
  socket.onopen();
  receiveFrame({ type: "ready" });
  return { socket, completion, onEvent, receiveFrame };
}

it("closes a socket that misses a ping", () => {
  const { socket } = openSocket();

  jest.advanceTimersByTime(30_000);

  expect(socket.close).toHaveBeenCalled();
});

it("keeps a socket that answers its pings", async () => {
  const { socket, receiveFrame } = openSocket();
  socket.send.mockImplementation(() =>
    setTimeout(() => receiveFrame({ type: "pong" }), 100),
  );

  await jest.advanceTimersByTimeAsync(120_000);

  expect(socket.close).not.toHaveBeenCalled();
});

it("passes on an event type that it does not know", () => {
  const { onEvent, receiveFrame } = openSocket();

  receiveFrame({ type: "invoice", orderId: "order" });

  expect(onEvent).toHaveBeenCalledWith({ type: "invoice", orderId: "order" });
});

it("reports a refused token, so that the caller refreshes it", async () => {
  const { socket, completion } = openSocket();

  socket.onclose({ code: 4401 });

  await expect(completion).rejects.toMatchObject({ status: 401 });
});
