import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { v4 as createUuid } from "uuid";
import {
  createClinician,
  pressControl,
  renderApp,
  typeText,
} from "../../../__tests__/support/render-app";

const CAMERA_TITLES = ["top", "inner side", "heel"].flatMap((view) => [
  `Left foot, ${view}`,
  `Right foot, ${view}`,
]);

export function findHeading(name) {
  return screen.findByRole("heading", { name });
}

export async function startClinicOrder() {
  const clinician = await createClinician();
  await clinician.api.savePatient(createUuid(), {
    fullName: "Maya Okafor",
    dateOfBirth: "1984-03-12",
  });
  renderApp(clinician);
  fireEvent.press(
    (await screen.findAllByRole("button", { name: "New order" }))[0],
  );
  await pressControl(/Maya Okafor/);
  await findHeading("Photos");
  return clinician;
}

export async function passSteps(stepCount) {
  for (let index = 0; index < stepCount; index++)
    await pressControl(/^(Next|Skip)$/);
}

export async function takeSixPhotos() {
  await pressControl("Take 6 photos");
  for (const title of CAMERA_TITLES) {
    await findHeading(title);
    await pressControl("Take photo");
  }
}

export async function fillDetails() {
  await typeText("Shoe size", "42,5");
  await pressControl("Athletic", "radio");
  await pressControl("Heel pain", "checkbox");
}

export async function waitForStoredText({ device }, text) {
  await waitFor(async () => {
    const contents = await Promise.all(
      [...device.blobs.values()].map((blob) => blob.text()),
    );
    expect(contents.join()).toContain(text);
  });
}
