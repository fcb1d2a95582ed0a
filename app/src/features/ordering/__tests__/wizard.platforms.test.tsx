import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
} from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import {
  createDirectPatient,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from "../../../__tests__/support/render-app";
import {
  fillDetails,
  findHeading,
  passSteps,
  startClinicOrder,
  takeSixPhotos,
  waitForStoredText,
} from "./wizard-actions";

/** Sends the native event of Android's back button, or of an iOS back swipe on the screen that holds `element`. */
const sendSystemBack = Platform.select({
  android: () => act(() => DeviceEventEmitter.emit("hardwareBackPress")),
  ios: (element) =>
    fireEvent(element, "dismissed", { nativeEvent: { dismissCount: 1 } }),
});

test("a clinician places a camera order", async () => {
  const { api } = await startClinicOrder();
  await takeSixPhotos();
  await pressControl("Skip");
  await fillDetails();
  await passSteps(1);
  await typeText("Prescription", "Full length, soft top cover.");
  await passSteps(1);
  await pressControl(/Insoles/, "checkbox");
  await passSteps(2);
  await pressControl("Submit order");

  await findHeading("ORD-000001");
  expect((await api.listOrders({})).items).toMatchObject([
    {
      patientName: "Maya Okafor",
      shoeSize: 42.5,
      prescription: "Full length, soft top cover.",
      shipAddress: { line1: "18 Quay Street" },
    },
  ]);
});

test("a patient places a direct order", async () => {
  const patient = await createDirectPatient();
  renderApp(patient);
  await pressControl(/Scan my feet/);
  await pressControl(/Yes, I have help/, "radio");
  await takeSixPhotos();
  await passSteps(2);
  await fillDetails();
  await passSteps(2);
  await pressControl(/Sandals/, "checkbox");
  await passSteps(1);
  await typeText("Street address", "7 Seaview Terrace");
  await typeText("Town or city", "Howth");
  await typeText("Postcode", "D13 K2F5");
  await pressControl(/^Country/);
  await typeText("Search", "Ireland");
  await pressControl("Ireland");
  await passSteps(1);
  await pressControl("Submit order");

  await findHeading("ORD-000001");
  expect((await patient.api.listOrders({})).items).toMatchObject([
    { channel: "direct", shipAddress: { city: "Howth", country: "IE" } },
  ]);
});

test("a killed app reopens offline at Review with Submit disabled", async () => {
  const clinician = await startClinicOrder("review");
  await waitForStoredText(clinician, '"step":"review"');
  await restartApp(clinician, { isConnected: false });

  expect(
    await screen.findByRole("button", { name: "Submit order" }),
  ).toBeDisabled();
  expect(
    screen.getByText("You're offline — your draft is saved"),
  ).toBeOnTheScreen();
});

test("dictation never rewrites or remounts the prescription field", async () => {
  const clinician = await startClinicOrder("prescription");
  const input = await screen.findByLabelText("Prescription");

  for (let wordCount = 1; wordCount <= 40; wordCount++) {
    const text = `${"word ".repeat(wordCount)}\ufffc`;
    await fireEventAsync.changeText(input, text);
    expect(input).toBeOnTheScreen();
    expect(input.props.value).toBe(text);
  }
  await waitForStoredText(clinician, "word ".repeat(40));
});

test("the system's Back walks through the earlier steps of a resumed draft", async () => {
  const clinician = await startClinicOrder("details");
  await waitForStoredText(clinician, '"step":"details"');
  await restartApp(clinician);

  for (const title of ["Details", "Pressure scan", "Photos"])
    sendSystemBack(await findHeading(title));
  expect(await findHeading("Patient")).toBeOnTheScreen();
});

test("a draft that the user closed stays closed after a restart", async () => {
  const clinician = await startClinicOrder();
  await pressControl("Close");
  await waitForStoredText(clinician, '"isOpen":false');
  await restartApp(clinician);
  await pressControl(/Continue Maya Okafor/);

  expect(await findHeading("Photos")).toBeOnTheScreen();
});
