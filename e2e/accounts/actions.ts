import { expect } from "../support";
import {
  advanceToStep,
  expectStep,
  getButton,
  getTextbox,
} from "../support/wizard";

export function getHeading(scope, name) {
  return scope.getByRole("heading", { name, exact: true });
}

export async function answerDialog(page, title, answer) {
  await getButton(page.getByRole("dialog", { name: title }), answer).click();
}

export async function typeAndPressEnter(page, focusedFieldName, text) {
  await expect(getTextbox(page, focusedFieldName)).toBeFocused();
  await page.keyboard.type(text);
  await page.keyboard.press("Enter");
}

export async function requestCode(page, email) {
  await getTextbox(page, "E-mail").fill(email);
  await getButton(page, "Send code").click();
  await expect(getHeading(page, "Check your e-mail")).toBeVisible();
}

export function enterLatestCode(page, backend) {
  return getTextbox(page, "Code").fill(backend.inbox.getLatestCode());
}

export async function verifyEmail(page, backend, email) {
  await requestCode(page, email);
  await enterLatestCode(page, backend);
}

export async function submitProfile(page, displayName) {
  await getTextbox(page, "Your full name").fill(displayName);
  for (const checkbox of await page.getByRole("checkbox").all())
    await checkbox.check();
  await getButton(page, "Create account").click();
}

export async function chooseCountry(page, name) {
  await getButton(page, /^Country/).click();
  const dialog = page.getByRole("dialog", { name: "Country" });
  await dialog.getByRole("searchbox").fill(name);
  await getButton(dialog, name).click();
}

/** The server handles the next matching request, but its response never arrives. */
export async function dropNextResponse(page, method, urlPattern) {
  let isDropped = false;
  await page.route(urlPattern, async (route) => {
    if (isDropped || route.request().method() !== method)
      return route.fallback();
    isDropped = true;
    await route.fetch();
    await route.abort();
  });
}

/** Leaves matching requests unanswered. Returns the array that collects their routes. */
export async function holdRequests(pageOrContext, urlPattern) {
  const routes = [];
  await pageOrContext.route(urlPattern, (route) => routes.push(route));
  return routes;
}

export async function disconnectNetwork(page) {
  await page.context().setOffline(true);
  await expect(
    page
      .getByText(/You're offline/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
}

/** Fills in one field, because the wizard discards an untouched draft, then returns to the patient's page. */
export async function createDraftFromPatientPage(page) {
  await getButton(page, "New order").click();
  await expectStep(page, "Photos");
  await advanceToStep(page, "Details");
  await page.getByRole("radio", { name: "Athletic" }).click();
  await getButton(page, "Close").click();
  await expect(getButton(page, "Edit details")).toBeVisible();
}
