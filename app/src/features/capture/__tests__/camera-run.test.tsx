import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render, screen, userEvent } from "@testing-library/react-native";
import { useEffect, useEffectEvent } from "react";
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

  function Preview({ onReady, onFailure }) {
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
      onPermissionGranted: permissionGranted.subscribe,
    },
    pickers: { pickFromGallery: async () => ({ status: pickStatus }) },
  };

  render(
    <I18nextProvider i18n={i18n}>
      <DeviceProvider value={device}>
        <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
          <NavigationContainer>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Camera">
                {() => (
                  <CameraRun slots={["foot_top_l", "foot_top_r"]} photos={{}} />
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
  return { openSettings, grantPermission };
}

const getButton = (name) => screen.getByRole("button", { name });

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

describe("the gallery button", () => {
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
    expect(screen.getByText(/didn't hand over a photo/)).toBeOnTheScreen();
  });
});
