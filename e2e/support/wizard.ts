import { expect, type Locator, type Page } from "@playwright/test";
import type { OrderDetail } from "@solewright/domain";
import type { Account } from "../../dev/backends/accounts";
import { pickSamplePhotos, takePhotos } from "./camera";

export const PRESCRIPTION = "Semi-rigid shell, 14 mm heel cup, full length.";

export function getButton(
  page: Page | Locator,
  name: string | RegExp,
): Locator {
  return page.getByRole("button", { name, exact: true });
}

export function getTextbox(
  page: Page | Locator,
  name: string | RegExp,
): Locator {
  return page.getByRole("textbox", { name, exact: true });
}

/** Screens beneath the current one stay in the document, so text has to be filtered by visibility. */
export function getVisibleText(
  page: Page | Locator,
  text: string | RegExp,
): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function getDraftId(page: Page): string {
  return /drafts\/([^/]+)/.exec(page.url())![1];
}

export async function expectStep(page: Page, title: string): Promise<void> {
  await expect(
    page.getByRole("heading", { level: 1, name: title, exact: true }),
  ).toBeVisible();
}

/** Passes steps without filling them in until the step named `title` shows. */
export async function advanceToStep(page: Page, title: string): Promise<void> {
  const heading = page.getByRole("heading", { level: 1 });
  let currentTitle = await heading.textContent();
  while (currentTitle !== title) {
    await getButton(page, /^(Next|Skip)$/).click();
    await expect(heading).not.toHaveText(currentTitle!);
    currentTitle = await heading.textContent();
  }
}

/** From a clinician's Orders tab to the Photos step. */
export async function startOrder(
  page: Page,
  patientName = "Maya Okafor",
): Promise<void> {
  await getButton(page.getByRole("navigation"), "New order").click();
  await expectStep(page, "Patient");
  await page.getByRole("button", { name: patientName }).click();
  await expectStep(page, "Photos");
}

/** On the Patient step. Ends on Photos. */
export async function addNewPatient(
  page: Page,
  fullName: string,
): Promise<void> {
  await getButton(page, "New patient").click();
  await getTextbox(page, "Full name").fill(fullName);
  await getTextbox(page, "Date of birth: Day").fill("12");
  await getTextbox(page, "Date of birth: Month").fill("3");
  await getTextbox(page, "Date of birth: Year").fill("1984");
  await getButton(page, "Save and continue").click();
  await expectStep(page, "Photos");
}

export async function fillDetails(page: Page): Promise<void> {
  await getTextbox(page, "Shoe size").fill("39.5");
  await page.getByRole("radio", { name: "Athletic" }).click();
  await page.getByRole("checkbox", { name: "Heel pain" }).click();
}

/** Leaves the recipient and country as they are. */
export async function fillAddress(page: Page): Promise<void> {
  await getTextbox(page, "Street address").fill("7 Seaview Terrace");
  await getTextbox(page, "Town or city").fill("Howth");
  await getTextbox(page, "Postcode").fill("D13 K2F5");
}

export async function chooseCountry(page: Page): Promise<void> {
  await getButton(page, /^Country/).click();
  await page.getByRole("searchbox").fill("Ireland");
  await getButton(page, "Ireland").click();
}

/** From a clinician's Photos or Pressure scan step to Review, filling in every required field. */
export async function fillRequiredFields(page: Page): Promise<void> {
  await advanceToStep(page, "Details");
  await fillDetails(page);
  await advanceToStep(page, "Prescription");
  await getTextbox(page, "Prescription").fill(PRESCRIPTION);
  await advanceToStep(page, "Products");
  await page.getByRole("checkbox", { name: "Insoles" }).click();
  await advanceToStep(page, "Review");
}

/** From a clinician's Orders tab to the Review of a complete draft, with gallery photos. */
export async function prepareOrder(
  page: Page,
  patientName?: string,
): Promise<void> {
  await startOrder(page, patientName);
  await pickSamplePhotos(page);
  await fillRequiredFields(page);
}

/** Waits for Order detail and returns the server's record of that order. */
export async function getShownOrder(
  page: Page,
  { api }: Account,
): Promise<OrderDetail> {
  await page.waitForURL(/\/orders\/[\w-]+$/);
  const order = await api.getOrder(page.url().split("/").at(-1)!);
  await expect(
    page.getByRole("heading", { name: order.number! }),
  ).toBeVisible();
  return order;
}

export async function submitOrder(
  page: Page,
  account: Account,
): Promise<OrderDetail> {
  await getButton(page, "Submit order").click();
  return getShownOrder(page, account);
}

/** The fewest taps from a clinician's Orders tab to a submitted camera order. A text field costs one tap. */
export async function placeCameraOrder(
  page: Page,
  patientName?: string,
): Promise<void> {
  await startOrder(page, patientName);
  await getButton(page, "Take 6 photos").click();
  await takePhotos(page);
  await getButton(page, "Skip").click();
  await getTextbox(page, "Shoe size").click();
  await fillDetails(page);
  await advanceToStep(page, "Prescription");
  await getTextbox(page, "Prescription").click();
  await getTextbox(page, "Prescription").fill(PRESCRIPTION);
  await advanceToStep(page, "Products");
  await page.getByRole("checkbox", { name: "Insoles" }).click();
  await advanceToStep(page, "Review");
  await getButton(page, "Submit order").click();
}

/** From Order detail to the Review of its copy. */
export async function startReorder(page: Page): Promise<void> {
  await getButton(page, "More actions").click();
  await page.getByRole("button", { name: "Order again" }).click();
  await expectStep(page, "Review");
}

/** Resolves to the number of pointer presses that `action` makes. */
export async function countTaps(
  page: Page,
  action: () => Promise<void>,
): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener("pointerdown", () => state.tapCount++, {
      capture: true,
    });
    return state;
  });
  await action();
  return counter.evaluate(({ tapCount }) => tapCount);
}
