import { expect, placeOrder } from "../support";
import { getRegion, recordPayment } from "../support/order-detail";
import { advanceToStep, getTextbox, startOrder } from "../support/wizard";
import { test } from "./fixtures";

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

test("two tabs on one draft keep each other's changes", async ({
  page,
  device,
}) => {
  await startOrder(page);
  await advanceToStep(page, "Details");
  const secondTab = await device.openTab(page.url().split("/app/")[1]);

  await getTextbox(secondTab, "Shoe size").fill("41");
  await page.getByRole("radio", { name: "Athletic" }).click();

  for (const tab of [page, secondTab]) {
    await expect(getTextbox(tab, "Shoe size")).toHaveValue("41");
    await expect(tab.getByRole("radio", { name: "Athletic" })).toBeChecked();
  }
});

test("two tabs with an expired token send a queued payment once and stay signed in", async ({
  page,
  device,
  backend,
  clinician,
}) => {
  const order = await placeOrder(clinician);
  await page.goto(`./orders/${order.id}`);
  const tabs = [page, await device.openTab(`orders/${order.id}`)];
  for (const tab of tabs) await expect(getRegion(tab, "Paid")).toBeVisible();
  await device.setOffline(true);
  await recordPayment(page, "120");
  await expect(getRegion(tabs[1], "Paid")).toContainText("Waiting to send");
  backend.advanceClock(ACCESS_TOKEN_LIFETIME_MS);
  let acceptedRequestCount = 0;
  page.context().on("response", (response) => {
    if (response.url().endsWith("/payments") && response.ok())
      acceptedRequestCount++;
  });

  await device.setOffline(false);

  for (const tab of tabs)
    await expect(getRegion(tab, "Paid")).toContainText("1 payment recorded");
  expect(acceptedRequestCount).toBe(1);
});
