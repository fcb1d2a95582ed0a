import { GUIDED_SLOTS } from "@solewright/domain";
import { auditScreen, createLabMember, expect } from "../support";
import { pickSamplePhotos, takePhotos } from "../support/camera";
import {
  advanceToStep,
  countTaps,
  expectStep,
  fillRequiredFields,
  getButton,
  getShownOrder,
  getTextbox,
  getVisibleText,
  placeCameraOrder,
  prepareOrder,
  PRESCRIPTION,
  startOrder,
  submitOrder,
} from "../support/wizard";
import { test } from "./fixtures";

const MEDIA_URL = "**/orders/*/media";
const STATUS_URL = "**/orders/*/status";

/** Returns the function that resumes the requests to `url`. */
async function pauseRequests(page, url) {
  let resumeRequests;
  const resumed = new Promise((resolve) => (resumeRequests = resolve));
  await page.route(url, (route) => resumed.then(() => route.continue()));
  return resumeRequests;
}

async function countOrders({ api }) {
  return (await api.listOrders({})).items.length;
}

test("check 2: Submit with five photos is blocked and highlights the missing slot", async ({
  page,
  clinician,
}) => {
  await startOrder(page);
  await pickSamplePhotos(page, GUIDED_SLOTS.slice(0, 5));
  await fillRequiredFields(page);
  await getButton(page, "Submit order").click();

  await expect(page.getByRole("alert")).toContainText(
    "The right heel photo is missing",
  );
  await expect(getButton(page, /: missing$/)).toHaveAccessibleName(
    "Right, heel: missing",
  );
  expect(await countOrders(clinician)).toBe(0);
  await auditScreen(page, "review-missing-photo");

  await getButton(page, "Right, heel: missing").click();
  await takePhotos(page, 1);
  expect((await submitOrder(page, clinician)).media).toHaveLength(6);
});

test("check 4: foot scale and shoe photos appear on Order detail and in the lab queue", async ({
  page,
  clinician,
  backend,
  openApp,
}) => {
  await startOrder(page);
  await getButton(page, "Take 6 photos").click();
  await takePhotos(page);
  await page
    .getByRole("button", { name: "Add a foot scale or shoe photo" })
    .click();
  for (const name of [/^Foot scale/, /^Shoe/]) {
    await getButton(page, name).click();
    await takePhotos(page, 1);
    await expectStep(page, "Photos");
  }
  await fillRequiredFields(page);
  await submitOrder(page, clinician);

  const labPage = await openApp(await createLabMember(backend));
  await labPage.getByRole("button", { name: "Maya Okafor" }).click();
  for (const viewer of [page, labPage]) {
    for (const name of [/^Foot scale/, /^Shoe/])
      await expect(getButton(viewer, name).locator("img")).toBeAttached();
  }
});

test("check 5: an order submits with the pressure scan skipped", async ({
  page,
  clinician,
}) => {
  await prepareOrder(page);
  await expect(getVisibleText(page, "Skipped")).toBeVisible();
  const order = await submitOrder(page, clinician);

  expect(order).toMatchObject({
    status: "submitted",
    pressureScanId: null,
    patientName: "Maya Okafor",
    shoeSizeSystem: "EU",
    shoeSize: 39.5,
    shoeType: "athletic",
    concerns: ["heel_pain"],
    prescription: PRESCRIPTION,
    products: [{ product: "insole", quantity: 1 }],
  });
});

test("a camera order takes at most 21 taps and ends in a confirmation with its number", async ({
  page,
}) => {
  const tapCount = await countTaps(page, () => placeCameraOrder(page));

  await expect(
    getVisibleText(page, "Order ORD-000001 sent to the lab"),
  ).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(21);
});

test("Submit names each unmet requirement on Review and beside its field", async ({
  page,
}) => {
  const messagesByStep = {
    Details: [
      "Enter the shoe size.",
      "Choose the shoe type.",
      "Choose a concern or describe one.",
    ],
    Prescription: ["Write or dictate the prescription."],
    Products: ["Choose at least one product."],
    Shipping: [
      "Enter the street address.",
      "Enter the town or city.",
      "Enter the postcode.",
    ],
  };
  await startOrder(page);
  await advanceToStep(page, "Shipping");
  await page.getByRole("radio", { name: "To the patient" }).click();
  await advanceToStep(page, "Review");
  await getButton(page, "Submit order").click();
  await expect(page.getByRole("alert")).toContainText([
    "6 photos are missing",
    "Still to finish: Details, Prescription, Products, Shipping",
    ...Object.values(messagesByStep).flat(),
  ]);
  await auditScreen(page, "review-errors");

  for (const [title, messages] of Object.entries(messagesByStep)) {
    await getButton(page, `Edit ${title}`).click();
    await expect(page.getByRole("alert")).toHaveText(messages);
    await auditScreen(page, `${title.toLowerCase()}-errors`);
    await getButton(page, "Done").click();
  }
});

test("Fix opens the first unfinished step with its first field focused", async ({
  page,
}) => {
  await startOrder(page);
  await advanceToStep(page, "Review");
  await getButton(page, "Submit order").click();
  await getButton(page, "Fix").click();

  await expect(getTextbox(page, "Shoe size")).toBeFocused();
});

test("Fix scrolls to an unanswered question that is below the viewport", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await startOrder(page);
  await advanceToStep(page, "Details");
  await getTextbox(page, "Shoe size").fill("41");
  await page.getByRole("radio", { name: "Casual" }).click();
  await advanceToStep(page, "Review");
  await getButton(page, "Submit order").click();
  await getButton(page, "Fix").click();

  await expectStep(page, "Details");
  await expect(page.getByRole("alert")).toBeInViewport();
});

test("Submit waits for the uploads and then places the order by itself", async ({
  page,
  clinician,
}) => {
  const resumeUploads = await pauseRequests(page, MEDIA_URL);
  await prepareOrder(page);
  await getButton(page, "Submit order").click();
  await expect(
    page.getByRole("progressbar", { name: "0 of 6 photos sent" }),
  ).toBeVisible();
  await auditScreen(page, "review-waiting");
  resumeUploads();

  expect((await getShownOrder(page, clinician)).media).toHaveLength(6);
});

for (const buttonName of ["Cancel", "Edit Products"]) {
  test(`${buttonName} stops a submit that is waiting for uploads`, async ({
    page,
    clinician,
  }) => {
    const resumeUploads = await pauseRequests(page, MEDIA_URL);
    await prepareOrder(page);
    await getButton(page, "Submit order").click();
    await getButton(page, buttonName).click();
    await expect(getVisibleText(page, "Not submitted")).toBeVisible();
    if (buttonName !== "Cancel") await getButton(page, "Done").click();
    resumeUploads();

    await expect(getVisibleText(page, "6 of 6 uploaded")).toBeVisible();
    await expect(getButton(page, "Submit order")).toBeEnabled();
    expect(await countOrders(clinician)).toBe(0);
  });
}

test("an order that arrives after the wizard was closed is still confirmed", async ({
  page,
}) => {
  await prepareOrder(page);
  const resumeSubmit = await pauseRequests(page, STATUS_URL);
  const submitRequest = page.waitForRequest(STATUS_URL);
  await getButton(page, "Submit order").click();
  await submitRequest;
  await getButton(page, "Close").click();
  await expectStep(page, "Orders");
  resumeSubmit();

  await expect(
    getVisibleText(page, "Order ORD-000001 sent to the lab"),
  ).toBeVisible();
});

test("a failed submit keeps the draft and offers Retry", async ({
  page,
  clinician,
}) => {
  await prepareOrder(page);
  await page.route(
    STATUS_URL,
    (route) => route.fulfill({ status: 502, body: "<h1>Bad gateway</h1>" }),
    { times: 1 },
  );
  await getButton(page, "Submit order").click();
  await getButton(page.getByRole("alert"), "Retry").click();

  await getShownOrder(page, clinician);
  expect(await countOrders(clinician)).toBe(1);
});

test("a submit whose reply is lost still ends on its one order", async ({
  page,
  clinician,
}) => {
  await prepareOrder(page);
  await page.route(STATUS_URL, (route) =>
    route.fetch().then(() => route.abort()),
  );
  await submitOrder(page, clinician);

  expect(await countOrders(clinician)).toBe(1);
});
