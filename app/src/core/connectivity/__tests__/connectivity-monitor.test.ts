import { ServiceError } from "@solewright/domain";
import { startConnectivityMonitor } from "../connectivity-monitor";

jest.useFakeTimers();

async function startMonitor(checkHealth, { isNetworkConnected = true } = {}) {
  const { store } = startConnectivityMonitor(
    { checkHealth, onUnreachable: jest.fn() },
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
