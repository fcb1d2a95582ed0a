const WIFI = { type: "wifi", isConnected: true, details: {} };

/** Starts the real NetInfo, which keeps module state, over a mocked native module. */
async function startMonitor(platform, nativeState) {
  jest.resetModules();
  const { NativeModules, Platform } = jest.requireActual("react-native");
  Platform.OS = platform;
  NativeModules.RNCNetInfo = {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async () => nativeState,
  };
  const { createPhoneNetworkMonitor } = jest.requireActual("../phone-network");
  const listener = jest.fn();
  createPhoneNetworkMonitor().onChange(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

describe.each([
  ["ios", WIFI],
  ["android", { ...WIFI, isInternetReachable: true }],
])("network monitor on %s", (platform, connectedState) => {
  beforeEach(() => {
    jest.useFakeTimers();
    jest.spyOn(globalThis, "fetch").mockResolvedValue({ status: 200 });
  });
  afterEach(() => {
    jest.clearAllTimers();
    jest.restoreAllMocks();
  });

  it("probes no host", async () => {
    await startMonitor(platform, connectedState);

    expect(fetch).not.toHaveBeenCalled();
  });

  it("reports Wi-Fi as connected", async () => {
    const listener = await startMonitor(platform, connectedState);

    expect(listener).toHaveBeenLastCalledWith(true);
  });

  it("reports airplane mode as disconnected", async () => {
    const listener = await startMonitor(platform, {
      type: "none",
      isConnected: false,
    });

    expect(listener).toHaveBeenLastCalledWith(false);
  });
});
