import { screen, waitFor } from "@testing-library/react-native";
import { ScrollView, View } from "react-native";
import { signUpUser } from "../../../../../dev/backends/accounts";
import {
  createTestDriver,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from "../../../__tests__/support/render-app";

async function submitClinicName(name) {
  await typeText("Clinic name", name);
  await pressControl("Next");
  await screen.findByLabelText("Recipient");
}

async function openAddressStep() {
  const driver = createTestDriver();
  const account = await signUpUser(driver, {
    email: "ana@example.com",
    role: "clinic",
  });
  renderApp(account);
  await submitClinicName("Harbour Physio");
  return { ...account, driver };
}

async function chooseCountry(name) {
  await pressControl(/^Country/);
  await typeText("Search", name);
  await pressControl(name);
}

function waitUntilStored({ device }, text) {
  return waitFor(async () => {
    const blobs = [...device.blobs.values()];
    const contents = await Promise.all(blobs.map((blob) => blob.text()));
    expect(contents.join()).toContain(text);
  });
}

test("setup resumes at the same step with the typed text after the app is killed", async () => {
  const account = await openAddressStep();
  await typeText("Street address", "18 Quay Street");
  await waitUntilStored(account, "18 Quay Street");

  await restartApp(account);

  expect(await screen.findByLabelText("Street address")).toHaveDisplayValue(
    "18 Quay Street",
  );
  await pressControl("Back");
  expect(screen.getByLabelText("Clinic name")).toHaveDisplayValue(
    "Harbour Physio",
  );
});

test("correcting the name updates the recipient", async () => {
  await openAddressStep();

  await pressControl("Back");
  await submitClinicName("Quay Podiatry");

  expect(screen.getByLabelText("Recipient")).toHaveDisplayValue(
    "Quay Podiatry",
  );
});

test("correcting the name keeps a recipient that was typed", async () => {
  await openAddressStep();
  await typeText("Recipient", "Reception");

  await pressControl("Back");
  await submitClinicName("Quay Podiatry");

  expect(screen.getByLabelText("Recipient")).toHaveDisplayValue("Reception");
});

test("a country without postcodes gets 00000 and the reason", async () => {
  await openAddressStep();

  await chooseCountry("Hong Kong");

  expect(screen.getByLabelText("Postcode")).toHaveDisplayValue("00000");
  expect(screen.getByText(/Hong Kong has no postcodes/)).toBeOnTheScreen();
});

test("00000 is cleared for a country that has postcodes", async () => {
  await openAddressStep();
  await chooseCountry("Qatar");

  await chooseCountry("Ireland");

  expect(screen.getByLabelText("Postcode")).toHaveDisplayValue("");
});

test("a missing country is scrolled into view", async () => {
  await openAddressStep();
  await typeText("Street address", "18 Quay Street");
  await typeText("Town or city", "Galway");
  ScrollView.prototype.getNativeScrollRef.mockReturnValue({});
  View.prototype.measureLayout.mockImplementation((_ancestor, onMeasured) =>
    onMeasured(16, 556),
  );

  await pressControl("Next");

  await waitFor(() =>
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 500 }),
  );
});
