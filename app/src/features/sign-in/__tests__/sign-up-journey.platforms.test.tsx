import { act, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { findSignInCode } from "../../../../../dev/inbox";
import { createMemoryDevice } from "../../../../../dev/memory-device";
import {
  createTestDriver,
  pressControl,
  renderApp,
  typeText,
} from "../../../__tests__/support/render-app";

const EMAIL = "ana@example.com";

function createSignedOutPhone() {
  const driver = createTestDriver();
  const device = createMemoryDevice();
  return { inbox: driver.inbox, device, client: driver.createClient(device) };
}

async function requestCode(phone) {
  renderApp(phone);
  await typeText("E-mail", EMAIL);
  await pressControl("Send code");
  await screen.findByText("Check your e-mail");
}

async function enterLatestCode({ inbox }) {
  await typeText("Code", findSignInCode(await inbox.listMessages()));
}

async function signUpAsClinic(phone) {
  await requestCode(phone);
  await enterLatestCode(phone);
  await pressControl(/I work at a clinic/);
  await typeText("Your full name", "Ana Ferreira");
  await pressControl(/I agree/, "checkbox");
  await pressControl(/may share/, "checkbox");
  await pressControl("Create account");
}

/** Returns a function that presses the back button. As on Android, the newest listener runs first. */
function mockAndroidBackButton() {
  const listeners = new Set();
  jest.replaceProperty(Platform, "OS", "android");
  jest
    .spyOn(BackHandler, "addEventListener")
    .mockImplementation((_event, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  return () =>
    act(async () => [...listeners].reverse().some((listener) => listener()));
}

afterEach(() => jest.restoreAllMocks());

test("a new clinic signs up, completes setup and reaches its empty Orders", async () => {
  await signUpAsClinic(createSignedOutPhone());

  await typeText("Clinic name", "Harbour Physio");
  await pressControl("Next");
  await typeText("Street address", "18 Quay Street");
  await typeText("Town or city", "Galway");
  await pressControl(/^Country/);
  await typeText("Search", "ireland");
  await pressControl("Ireland");
  await typeText("Postcode", "H91 X2P4");
  await pressControl("Next");
  await pressControl("Finish setup");

  expect(await screen.findByText("No orders yet")).toBeOnTheScreen();
  expect(screen.getByText("Harbour Physio")).toBeOnTheScreen();
});

test("the code step survives the app being killed", async () => {
  const phone = createSignedOutPhone();
  await requestCode(phone);

  screen.unmount();
  renderApp(phone);
  await enterLatestCode(phone);

  expect(
    await screen.findByText("How will you use Solewright?"),
  ).toBeOnTheScreen();
});

test("changing the address starts from the one that was typed", async () => {
  await requestCode(createSignedOutPhone());

  await pressControl("Use a different e-mail");

  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(EMAIL);
});

test("Android's back button returns from the code to the typed address", async () => {
  const pressBackButton = mockAndroidBackButton();
  await requestCode(createSignedOutPhone());

  await pressBackButton();

  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(EMAIL);
});

test("Android's back button returns to the previous setup step", async () => {
  const pressBackButton = mockAndroidBackButton();
  await signUpAsClinic(createSignedOutPhone());
  await typeText("Clinic name", "Harbour Physio");
  await pressControl("Next");
  await screen.findByLabelText("Street address");

  await pressBackButton();

  expect(screen.getByLabelText("Clinic name")).toHaveDisplayValue(
    "Harbour Physio",
  );
});
