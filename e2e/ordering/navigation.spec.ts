import { waitUntilStored } from "../support/stored-files";
import { expect } from "../support";
import {
  advanceToStep,
  expectStep,
  getButton,
  getDraftId,
  getTextbox,
  getVisibleText,
  prepareOrder,
  startOrder,
  submitOrder,
} from "../support/wizard";
import { test } from "./fixtures";

function getDraftCards(page) {
  return page.getByRole("button", { name: /^Continue/ });
}

async function closeWizard(page) {
  await getButton(page, "Close").click();
  await expectStep(page, "Orders");
}

/** Closes the page without closing the wizard, and opens the app at its start URL. */
async function restartApp(page) {
  const nextPage = await page.context().newPage();
  await page.close();
  await nextPage.goto("./");
  return nextPage;
}

const BACK_ACTIONS = {
  "the header's": (page) => getButton(page, "Back").click(),
  "the browser's": (page) => page.goBack(),
};

for (const [source, goBack] of Object.entries(BACK_ACTIONS)) {
  test(`${source} Back walks through the earlier steps of a resumed draft`, async ({
    page,
  }) => {
    await startOrder(page);
    await advanceToStep(page, "Prescription");
    await closeWizard(page);
    await getDraftCards(page).click();
    await expectStep(page, "Prescription");

    for (const title of ["Details", "Pressure scan", "Photos", "Patient"]) {
      await goBack(page);
      await expectStep(page, title);
    }
  });

  test(`${source} Back walks through the earlier steps after a reload`, async ({
    page,
  }) => {
    await startOrder(page);
    await advanceToStep(page, "Details");
    await page.reload();
    await expectStep(page, "Details");

    for (const title of ["Pressure scan", "Photos", "Patient"]) {
      await goBack(page);
      await expectStep(page, title);
    }
  });

  test(`${source} Back goes home from a placed order`, async ({
    page,
    clinician,
  }) => {
    await prepareOrder(page);
    await submitOrder(page, clinician);
    await goBack(page);

    await expectStep(page, "Orders");
    await expect(getDraftCards(page)).toHaveCount(0);
  });
}

test("reload, Back and Forward keep to one draft", async ({ page }) => {
  await startOrder(page);
  const draftId = getDraftId(page);
  await page.reload();
  await expectStep(page, "Photos");
  await page.goBack();
  await expectStep(page, "Patient");
  await page.goForward();
  await expectStep(page, "Photos");

  expect(getDraftId(page)).toBe(draftId);
  await closeWizard(page);
  await expect(getDraftCards(page)).toHaveCount(1);
});

test("closing an untouched wizard leaves no draft", async ({ page }) => {
  await getButton(page.getByRole("navigation"), "New order").click();
  await closeWizard(page);

  await expect(getVisibleText(page, "No orders yet")).toBeVisible();
  await expect(getDraftCards(page)).toHaveCount(0);
});

test("an untouched draft for a linked patient is removed from the server too", async ({
  page,
  clinician,
}) => {
  const countServerDrafts = async () =>
    (await clinician.api.listOrders({ status: ["draft"] })).items.length;
  await page.goto(`./new-order?patientId=${clinician.patient.id}`);
  await expectStep(page, "Photos");
  await expect.poll(countServerDrafts).toBe(1);
  await closeWizard(page);

  await expect.poll(countServerDrafts).toBe(0);
  await expect(getDraftCards(page)).toHaveCount(0);
});

test("a draft that was open when the app died reopens at its step", async ({
  page,
}) => {
  await startOrder(page);
  await advanceToStep(page, "Details");
  await getTextbox(page, "Shoe size").fill("42,5");
  await waitUntilStored(page, "drafts", "42,5");

  const nextPage = await restartApp(page);
  await expect(getTextbox(nextPage, "Shoe size")).toHaveValue("42,5");
});

test("a draft that the user closed stays closed after a restart", async ({
  page,
}) => {
  await startOrder(page);
  await closeWizard(page);

  const nextPage = await restartApp(page);
  await expect(getDraftCards(nextPage)).toHaveCount(1);
  await expect(nextPage).toHaveURL(/\/orders$/);
});

test("Edit on Review returns straight to Review", async ({ page }) => {
  await startOrder(page);
  await advanceToStep(page, "Review");
  await getButton(page, "Edit Details").click();
  await getTextbox(page, "Shoe size").fill("44");
  await getButton(page, "Done").click();

  await expectStep(page, "Review");
  await expect(getVisibleText(page, "EU 44")).toBeVisible();
});

test("a double click on the last Next does not submit", async ({ page }) => {
  await startOrder(page);
  await advanceToStep(page, "Shipping");
  await getButton(page, "Next").dblclick({ delay: 80 });

  await expectStep(page, "Review");
  await expect(page.getByRole("alert")).toHaveCount(0);
});

test("a draft that another tab submits closes with an explanation", async ({
  page,
  clinician,
}) => {
  await prepareOrder(page);
  const otherPage = await page.context().newPage();
  await otherPage.goto(page.url());
  await submitOrder(otherPage, clinician);

  await expect(page).not.toHaveURL(/drafts/);
  await expect(
    getVisibleText(page, /in another window|sent to the lab/),
  ).toBeVisible();
});
