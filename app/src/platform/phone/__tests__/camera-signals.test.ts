/** Loads the real react-native-sound, which reads the platform at import, over a mocked native module. */
function loadSignals(platform, loadError = null) {
  jest.resetModules();
  const { NativeModules, Platform, Vibration } =
    jest.requireActual("react-native");
  Platform.OS = platform;
  const nativeSound = {
    addListener() {},
    removeListeners() {},
    getDirectories: () => ({ MainBundlePath: "/Solewright.app" }),
    setCategory: jest.fn(),
    prepare: jest.fn((_path, _key, _options, callback) =>
      setTimeout(callback, 0, loadError),
    ),
    play: jest.fn((_key, callback) => setTimeout(callback, 0, true)),
    release: jest.fn(),
  };
  NativeModules.RNSound = nativeSound;
  const vibrate = jest.spyOn(Vibration, "vibrate").mockReturnValue();
  return { nativeSound, vibrate, ...jest.requireActual("../camera-signals") };
}

jest.useFakeTimers();

describe.each([
  ["ios", "/Solewright.app/sounds/tick.wav"],
  ["android", "asset:/sounds/tick.wav"],
])("camera signals on %s", (platform, expectedPath) => {
  it("plays the bundled sound, then releases its player", () => {
    const { playSignal, nativeSound } = loadSignals(platform);

    playSignal("tick");
    jest.runAllTimers();

    expect(nativeSound.prepare.mock.lastCall[0]).toBe(expectedPath);
    expect(nativeSound.play).toHaveBeenCalledTimes(1);
    expect(nativeSound.release).toHaveBeenCalledTimes(1);
  });

  it("vibrates even when the sound cannot load", () => {
    const { playSignal, vibrate } = loadSignals(platform, { code: -1 });

    playSignal("shutter");
    jest.runAllTimers();

    expect(vibrate).toHaveBeenCalledTimes(1);
  });
});

it("sets the iOS playback category without options", () => {
  const { playSignal, nativeSound } = loadSignals("ios");

  playSignal("tick");

  expect(nativeSound.setCategory).toHaveBeenCalledWith("Playback", false);
});
