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
  createPhoneNetworkMonitor("https://lab.test").onChange(listener);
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

  it("probes the server's health route and no other host", async () => {
    await startMonitor(platform, connectedState);

    const urls = new Set(fetch.mock.calls.map(([url]) => url));
    expect(urls).toEqual(new Set(["https://lab.test/health"]));
  });

  it("counts an unanswered probe as connected", async () => {
    fetch.mockReturnValue(new Promise(() => {}));

    expect(
      await startMonitor(platform, connectedState),
    ).toHaveBeenLastCalledWith(true);
  });

  it("counts a server error as connected", async () => {
    fetch.mockResolvedValue({ status: 503 });

    expect(
      await startMonitor(platform, connectedState),
    ).toHaveBeenLastCalledWith(true);
  });

  it("counts a failed probe as disconnected", async () => {
    fetch.mockRejectedValue(new TypeError("Network request failed"));

    expect(
      await startMonitor(platform, connectedState),
    ).toHaveBeenLastCalledWith(false);
  });

  it("reports airplane mode as disconnected", async () => {
    const listener = await startMonitor(platform, {
      type: "none",
      isConnected: false,
    });

    expect(listener).toHaveBeenLastCalledWith(false);
  });
});
