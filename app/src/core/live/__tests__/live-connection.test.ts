import { createStore } from "zustand/vanilla";
import { startLiveConnection } from "../live-connection";

jest.useFakeTimers();

function connectToFailingServer() {
  const openLiveSocket = jest.fn(({ onClose }) => {
    const timer = setTimeout(onClose, 0);
    return { close: () => clearTimeout(timer) };
  });
  const connectivity = {
    store: createStore(() => ({ isOnline: true })),
    probeServer: jest.fn(),
  };
  return {
    openLiveSocket,
    connection: startLiveConnection({ api: { openLiveSocket }, connectivity }),
  };
}

it("backs off between reconnection attempts", () => {
  const { openLiveSocket } = connectToFailingServer();

  jest.advanceTimersByTime(60_000);

  expect(openLiveSocket.mock.calls.length).toBeGreaterThanOrEqual(8);
  expect(openLiveSocket.mock.calls.length).toBeLessThanOrEqual(13);
});

it("stops reconnecting once closed", () => {
  const { openLiveSocket, connection } = connectToFailingServer();

  connection.close();
  jest.advanceTimersByTime(60_000);

  expect(openLiveSocket).toHaveBeenCalledTimes(1);
});
