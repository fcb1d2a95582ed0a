import { ServiceError } from "@solewright/domain";
import { startConnectivityMonitor } from "../connectivity-monitor";

jest.useFakeTimers();

async function startMonitor(
  checkHealth,
  { isNetworkConnected = true, onUnreachable = jest.fn() } = {},
) {
  const { store } = startConnectivityMonitor(
    { checkHealth, onUnreachable },
    { onChange: (listener) => listener(isNetworkConnected) },
  );
  await jest.advanceTimersByTimeAsync(0);
  return store;
}

it("stays online while the server answers, whatever the system reports", async () => {
  const store = await startMonitor(jest.fn().mockResolvedValue(), {
    isNetworkConnected: false,
  });

  expect(store.getState().isOnline).toBe(true);
});

it("stays online when the server answers with an error", async () => {
  const store = await startMonitor(
    jest.fn().mockRejectedValue(new ServiceError("unavailable")),
  );

  expect(store.getState().isOnline).toBe(true);
});

it("goes offline when the server does not answer", async () => {
  const store = await startMonitor(
    jest.fn().mockRejectedValue(new ServiceError("unreachable")),
  );

  expect(store.getState().isOnline).toBe(false);
});

it("goes offline when requests fail more often than a probe can time out", async () => {
  const checkHealth = () =>
    new Promise((_resolve, reject) =>
      setTimeout(reject, 8000, new ServiceError("unreachable")),
    );
  const store = await startMonitor(checkHealth, {
    onUnreachable: (listener) => setInterval(listener, 5000),
  });

  await jest.advanceTimersByTimeAsync(20_000);

  expect(store.getState().isOnline).toBe(false);
});

it("comes back online without a network event", async () => {
  const store = await startMonitor(
    jest
      .fn()
      .mockRejectedValueOnce(new ServiceError("unreachable"))
      .mockResolvedValue(),
  );

  await jest.advanceTimersByTimeAsync(1000);

  expect(store.getState().isOnline).toBe(true);
});
