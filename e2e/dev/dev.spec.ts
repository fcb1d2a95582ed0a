import { test } from "@playwright/test";
import { expect } from "../support";
import { getButton, getTextbox, getVisibleText } from "../support/wizard";
import {
  getDevBar,
  registerEntryHooks,
  selectTestLogin,
  startDev,
} from "./dev-entries";
import { defineSharedTests } from "./shared-tests";

registerEntryHooks(startDev);
defineSharedTests();

async function signInToSecondClinic(page) {
  await getTextbox(page, "E-mail").fill("ruth@leesidefoot.example");
  await getButton(page, "Send code").click();
  await expect(getVisibleText(page, "Check your e-mail")).toBeVisible();
  const code = await getDevBar(page)
    .getByText(/^\d{8}$/)
    .textContent();
  await page.getByRole("textbox", { name: "Code" }).fill(code);
  await expect(getVisibleText(page, "Declan Murphy")).toBeVisible();
}

test("a sign-in made with the bar's code survives a visit to a test login", async ({
  page,
}) => {
  await signInToSecondClinic(page);

  await selectTestLogin(page, "Patient");
  await selectTestLogin(page, "Other");

  await expect(getVisibleText(page, "Declan Murphy")).toBeVisible();
});

test("mail links use the printed address", async ({ page }) => {
  await selectTestLogin(page, "Lab");
  await getVisibleText(page, "Declan Murphy").click();
  await getButton(page, /shipped$/).click();
  await getButton(page.getByRole("dialog"), /shipped$/).click();

  await getButton(page, /^Inbox/).click();

  await expect(getDevBar(page)).toContainText(
    `${new URL(page.url()).origin}/app/orders/`,
  );
});
