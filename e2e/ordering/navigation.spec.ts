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
  header: (page) => getButton(page, "Back").click(),
  browser: (page) => page.goBack(),
};

async function expectBackSequence(page, sequence) {
  for (const [source, title] of sequence) {
    await BACK_ACTIONS[source](page);
    await expectStep(page, title);
  }
}

test("Back walks through the earlier steps of a resumed draft", async ({
  page,
}) => {
  await startOrder(page);
  await advanceToStep(page, "Prescription");
  await closeWizard(page);
  await getDraftCards(page).click();
  await expectStep(page, "Prescription");

  await expectBackSequence(page, [
    ["browser", "Details"],
    ["browser", "Pressure scan"],
    ["header", "Photos"],
    ["header", "Patient"],
  ]);
});

test("after a reload, the header's and the browser's Back show each earlier step once", async ({
  page,
}) => {
  await startOrder(page);
  await advanceToStep(page, "Details");
  await waitUntilStored(page, "drafts", "Maya Okafor");
  await page.reload();
  await expectStep(page, "Details");

  await expectBackSequence(page, [
    ["header", "Pressure scan"],
    ["browser", "Photos"],
    ["header", "Patient"],
    ["browser", "Orders"],
  ]);
});

test("Back works on a step that a link opened", async ({ page }) => {
  await startOrder(page);
  await waitUntilStored(page, "drafts", "Maya Okafor");
  await page.goto(`./drafts/${getDraftId(page)}/details`);

  await expectBackSequence(page, [
    ["header", "Pressure scan"],
    ["header", "Photos"],
  ]);
});

test("the browser's Back goes home from a placed order", async ({
  page,
  clinician,
}) => {
  await prepareOrder(page);
  await submitOrder(page, clinician);
  await page.goBack();

  await expectStep(page, "Orders");
  await expect(getDraftCards(page)).toHaveCount(0);
});

test("reload, Back and Forward keep to one draft", async ({ page }) => {
  await startOrder(page);
  const draftId = getDraftId(page);
  await waitUntilStored(page, "drafts", "Maya Okafor");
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
