import {
  fireEvent,
  fireEventAsync,
  getDefaultNormalizer,
  screen,
  userEvent,
  waitFor,
} from "@testing-library/react-native";
import {
  createDirectPatient,
  pressControl,
  renderApp,
  typeText,
} from "../../../__tests__/support/render-app";
import {
  findHeading,
  openClinicWizard,
  passSteps,
  pressNewOrder,
  startClinicOrder,
} from "./wizard-actions";

function findButton(name) {
  return screen.findByRole("button", { name });
}

async function expectText(text, options) {
  expect(await screen.findByText(text, options)).toBeOnTheScreen();
}

describe("Patient", () => {
  test("a search without a match fills in the new patient's name", async () => {
    await openClinicWizard();
    await typeText("Search patients", "Nora Quinn");
    await expectText("Nobody by that name");
    await pressControl("New patient");

    expect(screen.getByLabelText("Full name")).toHaveDisplayValue("Nora Quinn");
  });

  test("a tap on another row during the transition keeps the chosen patient", async () => {
    await openClinicWizard();
    const otherRow = await findButton(/Idris Bello/);
    await pressControl(/Maya Okafor/);
    fireEvent.press(otherRow);

    expect(screen.queryByText("Idris Bello")).toBeNull();
    await expectText("Maya Okafor");
  });
});

test("a patient can change who takes the photos", async () => {
  renderApp(await createDirectPatient());
  await pressControl(/Scan my feet/);
  await pressControl(/Yes, I have help/, "radio");
  await pressControl(/Someone is helping you/);
  await pressControl(/No, I'm on my own/, "radio");

  await expectText("You're on your own");
});

describe("Details", () => {
  test("the next order remembers the size system but not the size", async () => {
    await startClinicOrder("details");
    await pressControl("UK", "radio");
    await typeText("Shoe size", "8");
    await pressControl("Close");
    await pressNewOrder();
    await pressControl(/Idris Bello/);
    await passSteps(2);

    expect(await screen.findByRole("radio", { name: "UK" })).toBeChecked();
    expect(screen.getByLabelText("Shoe size")).toHaveDisplayValue("");
  });

  test("a size typed with a comma steps on in halves", async () => {
    await startClinicOrder("details");
    await typeText("Shoe size", "42,5");
    await pressControl("Increase size");

    expect(screen.getByLabelText("Shoe size")).toHaveDisplayValue("43");
  });

  test("leaving the size field shows the number that was read", async () => {
    await startClinicOrder("details");
    await typeText("Shoe size", "UK 8 1/2");
    await fireEventAsync(screen.getByLabelText("Shoe size"), "blur");

    expect(screen.getByLabelText("Shoe size")).toHaveDisplayValue("8.5");
  });

  test("a wrong size is named on Review and beside its field until it is corrected", async () => {
    const message = "UK sizes run from 0 to 16, in half steps.";
    await startClinicOrder("details");
    await typeText("Shoe size", "EU 42");
    await pressControl("UK", "radio");
    await passSteps(4);
    await findHeading("Review");
    await expectText(message);
    await pressControl("Edit Details");
    await expectText(message);

    await typeText("Shoe size", "8");
    await waitFor(() => expect(screen.queryByText(message)).toBeNull());
  });

  test("a weight in pounds shows the kilograms that the lab gets", async () => {
    await startClinicOrder("details");
    await pressControl(/More for the lab/);
    await typeText("Weight in kg", "140 lb");

    await expectText("63.5 kg is about 140 lb.");
  });
});

describe("Prescription", () => {
  async function saveText(text) {
    const clinician = await startClinicOrder("prescription");
    await typeText("Prescription", text);
    await pressControl("Save this text");
    return clinician;
  }

  test("Review shows a saved text on its own line after the typed text", async () => {
    await saveText("Deep heel cup.");
    await typeText("Prescription", "Left foot only.");
    await pressControl("Insert: Deep heel cup.");
    await passSteps(3);

    await expectText("Left foot only.\nDeep heel cup.", {
      normalizer: getDefaultNormalizer({ collapseWhitespace: false }),
    });
  });

  test("a saved text is removed for the clinic after a confirmation", async () => {
    const { api } = await saveText("Deep heel cup.");
    await pressControl(/^Remove saved text/);
    await pressControl("Remove");

    await waitFor(async () =>
      expect(await api.listPrescriptionTexts()).toEqual([]),
    );
  });
});

test("each product takes 1 to 10 pairs", async () => {
  await startClinicOrder("products");
  await pressControl(/Sandals/, "checkbox");
  await pressControl(/Insoles/, "checkbox");
  for (let pairCount = 1; pairCount < 10; pairCount++)
    await pressControl("Increase pairs of Insoles");

  expect(await findButton("Increase pairs of Insoles")).toBeDisabled();
  expect(await findButton("Decrease pairs of Sandals")).toBeDisabled();
  await passSteps(2);
  await expectText("Insoles ×10, Sandals ×1");
});

describe("Shipping", () => {
  test("Use saved address undoes a change", async () => {
    await startClinicOrder("shipping");
    await pressControl("Change address");
    await typeText("Street address", "2 Dock Road");
    await pressControl("Use saved address");
    await passSteps(1);

    await expectText(/^Harbour Physio, 18 Quay Street/);
  });

  test("Only this order is not asked again for the same address", async () => {
    await startClinicOrder("shipping");
    await pressControl("Change address");
    await typeText("Street address", "2 Dock Road");
    await passSteps(1);
    await pressControl("Only this order");
    await findHeading("Review");
    await pressControl("Back");
    await passSteps(1);

    await expectText(/^Harbour Physio, 2 Dock Road/);
  });

  test("a half-typed address survives a switch of destination", async () => {
    await startClinicOrder("shipping");
    await pressControl(/To the patient/, "radio");
    await typeText("Street address", "7 Seaview");
    await pressControl(/To the clinic/, "radio");
    await pressControl(/To the patient/, "radio");

    expect(screen.getByLabelText("Street address")).toHaveDisplayValue(
      "7 Seaview",
    );
  });

  test("changing the patient on Review drops the previous patient's address", async () => {
    await startClinicOrder("shipping");
    await pressControl(/To the patient/, "radio");
    await typeText("Street address", "7 Seaview");
    await passSteps(1);
    await pressControl("Edit Patient");
    await pressControl(/Idris Bello/);
    await pressControl("Edit Shipping");

    expect(screen.getByLabelText("Recipient")).toHaveDisplayValue(
      "Idris Bello",
    );
    expect(screen.getByLabelText("Street address")).toHaveDisplayValue("");
  });
});

test("the second tap of a double tap does not reach Submit", async () => {
  await startClinicOrder("review");
  await pressControl("Edit Products");
  fireEvent.press(await findButton("Done"));
  await userEvent.press(screen.getByRole("button", { name: "Submit order" }));

  expect(screen.queryByText("6 photos are missing")).toBeNull();
});
