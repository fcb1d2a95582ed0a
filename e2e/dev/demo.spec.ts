import { test } from "@playwright/test";
import { auditScreen, expect } from "../support";
import { getShutter } from "../support/camera";
import { getButton, getVisibleText, startOrder } from "../support/wizard";
import {
  failCamera,
  getDevBar,
  registerEntryHooks,
  selectTestLogin,
  startDemo,
} from "./dev-entries";
import { defineSharedTests } from "./shared-tests";

registerEntryHooks(startDemo);
defineSharedTests();

test("a draft is still there after switching role and back", async ({
  page,
}) => {
  await selectTestLogin(page, "Clinic");
  await startOrder(page, "Maya Okafor");
  await getButton(page, "Close").click();
  await expect(getVisibleText(page, "Continue Maya Okafor")).toBeVisible();

  await selectTestLogin(page, "Patient");
  await selectTestLogin(page, "Clinic");

  await expect(getVisibleText(page, "Continue Maya Okafor")).toBeVisible();
});

test("a reload keeps the sign-in and the data", async ({ page }) => {
  await selectTestLogin(page, "Lab");
  await page.reload();
  await expect(getVisibleText(page, "Amara Diallo")).toBeVisible();
});

test("a denied camera shows the app's explanation instead of the sample camera", async ({
  page,
}) => {
  await failCamera(page, "NotAllowedError");
  await selectTestLogin(page, "Clinic");
  await startOrder(page, "Maya Okafor");

  await getButton(page, "Take 6 photos").click();

  await expect(getButton(page, "Open settings")).toBeVisible();
  await expect(getShutter(page)).toBeHidden();
});

test("the no-network setting takes the app offline", async ({ page }) => {
  await selectTestLogin(page, "Clinic");
  await getButton(page, "Demo faults").click();

  await page.getByRole("radio", { name: "No network" }).click();

  await expect(getVisibleText(page, "You're offline —")).toBeVisible();
});

test("at 320 px the bar is one row above the app", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await selectTestLogin(page, "Clinic");
  await expect(getDevBar(page)).toContainText(/\d{8}/);

  expect(await getDevBar(page).boundingBox()).toEqual({
    x: 0,
    y: 0,
    width: 320,
    height: 44,
  });
  expect(await page.getByRole("main").boundingBox()).toMatchObject({
    y: 44,
    height: 524,
  });
});

test("the bar and its settings pass the screen audit", async ({ page }) => {
  await getButton(page, "Demo faults").click();
  await auditScreen(page, "demo-settings");
});
