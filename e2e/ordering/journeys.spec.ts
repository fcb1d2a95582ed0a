import { GUIDED_SLOTS } from "@solewright/domain";
import { renderSamplePhoto } from "../../dev/sample-feet/render-sample-photo";
import { submitProfile, verifyEmail } from "../accounts/actions";
import { addPatient, auditScreen, createLabMember, expect } from "../support";
import {
  getShutter,
  installSampleCamera,
  pickSamplePhotos,
  setCameraFrame,
  takePhotos,
} from "../support/camera";
import {
  addNewPatient,
  advanceToStep,
  chooseCountry,
  expectStep,
  fillAddress,
  fillDetails,
  fillRequiredFields,
  getButton,
  getShownOrder,
  getTextbox,
  getVisibleText,
  PRESCRIPTION,
  submitOrder,
} from "../support/wizard";
import { test } from "./fixtures";

const LONG_NAME =
  "Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Concepción";
const MAX_TAB_COUNT = 40;

async function focusByTab(page, locator) {
  await expect(locator).toBeEnabled();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await locator.evaluate((element) => element === document.activeElement))
      break;
    await page.keyboard.press("Tab");
  }
  await expect(locator).toBeFocused();
}

async function activateByKeyboard(page, locator) {
  await focusByTab(page, locator);
  await page.keyboard.press("Space");
}

async function typeByKeyboard(page, label, text) {
  await focusByTab(page, getTextbox(page, label));
  await page.keyboard.type(text);
}

async function advanceByKeyboard(page, nextTitle) {
  await activateByKeyboard(page, getButton(page, /^(Next|Skip)$/));
  await expectStep(page, nextTitle);
}

test("a new clinic signs up, sets up and places an order that an open lab queue shows", async ({
  backend,
  openApp,
}) => {
  const labMember = await createLabMember(backend);
  const labPage = await openApp(labMember);
  const page = await openApp(null, { prepareContext: installSampleCamera });

  await verifyEmail(page, backend, "nora@example.com");
  await page.getByText("I work at a clinic").click();
  await submitProfile(page, "Nora Quinn");

  await getTextbox(page, "Clinic name").fill("Seaview Podiatry");
  await getButton(page, "Next").click();
  await fillAddress(page);
  await chooseCountry(page);
  await getButton(page, "Next").click();
  await getButton(page, "Finish setup").click();

  await getButton(page.getByRole("navigation"), "New order").click();
  await expect(
    page.getByRole("heading", { name: "Who is this order for?" }),
  ).toBeVisible();
  await auditScreen(page, "patient-empty");
  await addNewPatient(page, "Idris Bello");
  await getButton(page, "Take 6 photos").click();
  await takePhotos(page);
  await expectStep(page, "Pressure scan");
  await fillRequiredFields(page);
  const order = await submitOrder(page, labMember);

  await expect(
    labPage.getByRole("button", { name: "Idris Bello" }),
  ).toContainText("Seaview Podiatry");
  expect(order.shipAddress).toMatchObject({
    recipient: "Seaview Podiatry",
    line1: "7 Seaview Terrace",
  });
});

test("an order can be placed by keyboard alone", async ({
  page,
  clinician,
}) => {
  await activateByKeyboard(
    page,
    getButton(page.getByRole("navigation"), "New order"),
  );
  await activateByKeyboard(
    page,
    page.getByRole("button", { name: "Maya Okafor" }),
  );
  await activateByKeyboard(page, getButton(page, "Take 6 photos"));
  for (const [index, slot] of GUIDED_SLOTS.entries()) {
    await expect(getVisibleText(page, `${index + 1} of 6`)).toBeVisible();
    await expect(getShutter(page)).toBeEnabled();
    await setCameraFrame(page, await renderSamplePhoto(slot));
    await activateByKeyboard(page, getShutter(page));
  }
  await expectStep(page, "Pressure scan");
  await advanceByKeyboard(page, "Details");
  await typeByKeyboard(page, "Shoe size", "41");
  await activateByKeyboard(page, page.getByRole("radio", { name: "Casual" }));
  await expect(page.getByRole("radio", { name: "Casual" })).toBeFocused();
  await activateByKeyboard(
    page,
    page.getByRole("checkbox", { name: "Tired feet" }),
  );
  await advanceByKeyboard(page, "Prescription");
  await typeByKeyboard(page, "Prescription", PRESCRIPTION);
  await advanceByKeyboard(page, "Products");
  await activateByKeyboard(
    page,
    page.getByRole("checkbox", { name: "Custom shoes" }),
  );
  await advanceByKeyboard(page, "Shipping");
  await advanceByKeyboard(page, "Review");
  await activateByKeyboard(page, getButton(page, "Submit order"));

  expect(await getShownOrder(page, clinician)).toMatchObject({
    shoeSize: 41,
    shoeType: "casual",
    prescription: PRESCRIPTION,
  });
});

test("every step of a clinic's wizard passes the screen audit with a long name", async ({
  page,
  clinician,
}) => {
  await addPatient(clinician, { fullName: LONG_NAME });
  await page.goto("./new-order");
  await expect(page.getByRole("button", { name: LONG_NAME })).toBeVisible();
  await auditScreen(page, "patient");

  await page.getByRole("button", { name: LONG_NAME }).click();
  await auditScreen(page, "photos");
  await pickSamplePhotos(page);
  await advanceToStep(page, "Pressure scan");
  await auditScreen(page, "scan");

  await advanceToStep(page, "Details");
  await fillDetails(page);
  await auditScreen(page, "details");
  await page.getByRole("button", { name: "More for the lab" }).click();
  await getTextbox(page, "Your reference").fill("R".repeat(120));
  await auditScreen(page, "details-extras");

  await advanceToStep(page, "Prescription");
  await getTextbox(page, "Prescription").fill(PRESCRIPTION);
  await getButton(page, "Save this text").click();
  await expect(getButton(page, /^Take out/)).toBeVisible();
  await auditScreen(page, "prescription");

  await advanceToStep(page, "Products");
  await page.getByRole("checkbox", { name: "Insoles" }).click();
  await page.getByRole("checkbox", { name: "Sandals" }).click();
  await auditScreen(page, "products");
  await advanceToStep(page, "Shipping");
  await auditScreen(page, "shipping");
  await advanceToStep(page, "Review");
  await auditScreen(page, "review");
});
