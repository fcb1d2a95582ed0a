import { test } from "@playwright/test";
import { GUIDED_SLOTS } from "@solewright/domain";
import { expect } from "../support";
import { getShutter } from "../support/camera";
import {
  expectStep,
  fillRequiredFields,
  getButton,
  getVisibleText,
  startOrder,
} from "../support/wizard";
import { failCamera, selectTestLogin } from "./dev-entries";

const HOME_TEXT_BY_LOGIN = {
  Clinic: "Priya Raman",
  Patient: "Hello, Margaret Keane",
  Lab: "Amara Diallo",
};

async function photographSampleFeet(page) {
  await failCamera(page, "NotFoundError");
  await getButton(page, "Take 6 photos").click();
  for (let photoNumber = 1; photoNumber <= GUIDED_SLOTS.length; photoNumber++) {
    await expect(getVisibleText(page, `· ${photoNumber} of 6`)).toBeVisible();
    await getShutter(page).click();
  }
  await expectStep(page, "Pressure scan");
}

/** Tests that hold for both browser entries. */
export function defineSharedTests() {
  test("each test login opens its own sample data in one tap", async ({
    page,
  }) => {
    for (const [login, homeText] of Object.entries(HOME_TEXT_BY_LOGIN)) {
      await selectTestLogin(page, login);
      await expect(getVisibleText(page, homeText)).toBeVisible();
    }
  });

  test("an order from the sample camera reaches the lab in another tab", async ({
    context,
    page,
  }) => {
    const labPage = await context.newPage();
    await labPage.goto(page.url());
    await selectTestLogin(labPage, "Lab");
    await selectTestLogin(page, "Clinic");

    await startOrder(page, "Maya Okafor");
    await photographSampleFeet(page);
    await fillRequiredFields(page);
    await getButton(page, "Submit order").click();

    await expect(getVisibleText(labPage, "Maya Okafor")).toBeVisible();
  });
}
