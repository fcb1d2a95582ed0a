import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { v4 as createUuid } from "uuid";
import {
  createClinician,
  pressControl,
  renderApp,
  typeText,
} from "../../../__tests__/support/render-app";
import { STEPS_BY_CHANNEL } from "../domain/steps";

const CAMERA_TITLES = ["top", "inner side", "heel"].flatMap((view) => [
  `Left foot, ${view}`,
  `Right foot, ${view}`,
]);

export function findHeading(name) {
  return screen.findByRole("heading", { name });
}

export async function pressNewOrder() {
  const buttons = await screen.findAllByRole("button", { name: "New order" });
  fireEvent.press(buttons[0]);
}

/** Ends on the Patient step of a clinic with two patients. */
export async function openClinicWizard() {
  const clinician = await createClinician();
  for (const fullName of ["Idris Bello", "Maya Okafor"])
    await clinician.api.savePatient(createUuid(), {
      fullName,
      dateOfBirth: "1984-03-12",
    });
  renderApp(clinician);
  await pressNewOrder();
  return clinician;
}

/** Starts an order for Maya Okafor and passes every step before `step` unfilled. */
export async function startClinicOrder(step = "photos") {
  const clinician = await openClinicWizard();
  await pressControl(/Maya Okafor/);
  await findHeading("Photos");
  await passSteps(STEPS_BY_CHANNEL.clinic.indexOf(step) - 1);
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
