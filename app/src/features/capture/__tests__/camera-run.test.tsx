import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from "@testing-library/react-native";
import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import { I18nextProvider } from "react-i18next";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { CameraRun } from "..";
import { dismissFeedback, FeedbackHost } from "../../../components";
import { DeviceProvider } from "../../../core/device";
import { createEmitter } from "../../../core/emitter";
import { i18n } from "../../../core/i18n/i18n";

const Stack = createNativeStackNavigator();
const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders the camera with the results that only a phone's camera and pickers give. */
function renderPhoneCamera({ failure = null, pickStatus = "cancelled" } = {}) {
  const permissionGranted = createEmitter();
  const openSettings = jest.fn(async () => {});
  const capturePhoto = jest.fn(() => new Promise(() => {}));
  const pickFromGallery = jest.fn(async () => ({ status: pickStatus }));

  function Preview({ ref, onReady, onFailure }) {
    useImperativeHandle(ref, () => ({
      capturePhoto,
      samplePreview: async () => null,
    }));
    const reportStart = useEffectEvent(() =>
      failure ? onFailure(failure) : onReady({}),
    );
    useEffect(() => {
      reportStart();
    }, []);
    return null;
  }

  const device = {
    camera: {
      Preview,
      GravitySensor: () => null,
      openSettings,
      playSignal() {},
      onPermissionGranted: permissionGranted.subscribe,
    },
    pickers: { pickFromGallery },
  };

  render(
    <I18nextProvider i18n={i18n}>
      <DeviceProvider value={device}>
        <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
          <NavigationContainer>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Camera">
                {() => (
                  <CameraRun
                    slots={["foot_top_l", "foot_top_r"]}
                    photos={{}}
                    reservePhoto={() => ({ path: "photo.jpg" })}
                  />
                )}
              </Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
          <FeedbackHost />
        </SafeAreaProvider>
      </DeviceProvider>
    </I18nextProvider>,
  );

  function grantPermission() {
    failure = null;
    act(() => permissionGranted.emit());
  }
  return { openSettings, capturePhoto, pickFromGallery, grantPermission };
}

const getButton = (name) => screen.getByRole("button", { name });

jest.useFakeTimers();
beforeEach(dismissFeedback);

describe("with the camera permission denied", () => {
  it("opens the system settings", async () => {
    const { openSettings } = renderPhoneCamera({ failure: "denied" });
    await userEvent.press(getButton("Open settings"));
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it("does not offer the system camera, which needs the same permission", () => {
    renderPhoneCamera({ failure: "denied" });
    expect(screen.queryByText(/camera app/)).toBeNull();
  });

  it("starts the camera when the user returns with the permission", () => {
    renderPhoneCamera({ failure: "denied" }).grantPermission();
    expect(getButton("Take photo")).toBeEnabled();
  });
});

it("shows no torch or level on a device without them", () => {
  renderPhoneCamera();
  expect(screen.queryByLabelText(/^(Torch|Level|Hold flat)$/)).toBeNull();
});

describe("the timer", () => {
  const turnTimerOn = () =>
    fireEvent.press(screen.getByRole("switch", { name: "Timer" }));

  async function advanceSeconds(seconds) {
    for (let elapsed = 0; elapsed < seconds; elapsed++)
      await act(() => jest.advanceTimersByTimeAsync(1000));
  }

  it("takes no photo once it is stopped", async () => {
    const { capturePhoto } = renderPhoneCamera();
    turnTimerOn();
    fireEvent.press(getButton("Start the timer"));
    await advanceSeconds(9);
    fireEvent.press(getButton("Stop the timer"));
    await advanceSeconds(2);
    expect(capturePhoto).not.toHaveBeenCalled();
  });

  it("cannot start during a capture", () => {
    renderPhoneCamera();
    fireEvent.press(getButton("Take photo"));
    turnTimerOn();
    expect(getButton("Start the timer")).toBeDisabled();
  });
});

describe("the gallery button", () => {
  it("does nothing during a capture", () => {
    const { pickFromGallery } = renderPhoneCamera();
    fireEvent.press(getButton("Take photo"));
    fireEvent.press(getButton("Gallery"));
    expect(pickFromGallery).not.toHaveBeenCalled();
  });

  it("explains a denied photo library and leaves the camera working", async () => {
    renderPhoneCamera({ pickStatus: "denied" });
    await userEvent.press(getButton("Gallery"));
    expect(
      screen.getByText(/isn't allowed to see your photos/),
    ).toBeOnTheScreen();
    expect(getButton("Take photo")).toBeEnabled();
  });

  it("shows a message when the picker fails", async () => {
    renderPhoneCamera({ pickStatus: "failed" });
    await userEvent.press(getButton("Gallery"));
    expect(
      screen.getByText(/couldn't be loaded from the gallery/),
    ).toBeOnTheScreen();
  });
});
