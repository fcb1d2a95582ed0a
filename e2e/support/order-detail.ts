import { expect } from "@playwright/test";
import { renderSamplePhoto } from "../../dev/sample-feet/render-sample-photo";
import { getButton, getTextbox } from "./wizard";

export function getRegion(page, name) {
  return page.getByRole("region", { name, exact: true });
}

export function getDialog(page, name) {
  return page.getByRole("dialog", { name });
}

export async function waitForPhotos(region, photoCount) {
  await expect(region.locator("img")).toHaveCount(photoCount);
}

export async function chooseCurrency(page, code) {
  await page.getByRole("button", { name: /^Currency:/ }).click();
  const searchBox = getDialog(page, "Currency").getByRole("searchbox");
  await searchBox.fill(code);
  await searchBox.press("Enter");
}

export async function recordPayment(page, amount, currency = "EUR") {
  await getButton(page, "Record payment").click();
  await getTextbox(page, "Amount").fill(amount);
  await chooseCurrency(page, currency);
  await page.getByRole("radio", { name: "Card" }).click();
  await getButton(page, "Save payment").click();
}

export async function createPhotoFiles(fileCount) {
  const buffer = await renderSamplePhoto("shoe");
  return Array.from({ length: fileCount }, (_, index) => ({
    name: `photo-${index}.jpg`,
    mimeType: "image/jpeg",
    buffer,
  }));
}
