import {
  configure,
  fireEventAsync,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import {
  signUpClinicOwner,
  signUpUser,
} from "../../../../dev/backends/accounts";
import { createMemoryDriver } from "../../../../dev/backends/memory-driver";
import { createMemoryBackend } from "../../../../dev/memory-api/memory-backend";
import { createMemoryDevice } from "../../../../dev/memory-device";
// The app imports this lazily. Transpiling it then would count against the first test's timeout.
import "../../navigation/root-navigator";
import { createSolewrightApp } from "../../solewright-app";
import { createTestDevice } from "./test-device";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

jest.setTimeout(180_000);
configure({ asyncUtilTimeout: 40_000 });

// Uploads, storage and the socket update the app at any time, so tests wait for results instead of using `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

export const CLINIC = {
  name: "Harbour Physio",
  defaultAddress: {
    recipient: "Harbour Physio",
    line1: "18 Quay Street",
    city: "Galway",
    postcode: "H91 X2P4",
    country: "IE",
  },
};

/** A driver for an empty in-memory backend. Accounts made with the same driver share its data. */
export function createTestDriver() {
  return createMemoryDriver(createMemoryBackend());
}

export async function createClinician(driver = createTestDriver()) {
  const login = { email: "ana@example.com", displayName: "Ana Ferreira" };
  return { ...(await signUpClinicOwner(driver, login, CLINIC)), driver };
}

export async function createDirectPatient(driver = createTestDriver()) {
  const login = { email: "george@example.com", displayName: "George Pappas" };
  return {
    ...(await signUpUser(driver, { ...login, role: "patient" })),
    driver,
  };
}

/** Renders the whole app, signed in as `account`, and returns the device that it runs on. */
export function renderApp(account) {
  const device = createTestDevice(account.device);
  const App = createSolewrightApp({
    api: account.client,
    device,
    serverUrl: "https://solewright.example",
  });
  render(<App />);
  return device;
}

/** Simulates a kill and a new launch: the files are copied first, so no unmount handler can change them. */
export async function restartApp(account, { isConnected = true } = {}) {
  const device = { ...createMemoryDevice(), secrets: account.device.secrets };
  for (const [path, blob] of account.device.blobs) device.blobs.set(path, blob);
  screen.unmount();

  const client = account.driver.createClient(device);
  device.setConnected(isConnected);
  client.faults.setState({ failure: isConnected ? null : "unreachable" });
  return renderApp({ client, device });
}

/** Waits until the control is shown and accepts touches, then presses it. */
export async function pressControl(name, role = "button") {
  const control = await waitFor(() => {
    const element = screen.getByRole(role, { name, disabled: false });
    expect(element).not.toHaveStyle({ pointerEvents: "none" });
    return element;
  });
  await fireEventAsync.press(control);
}

export async function typeText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
