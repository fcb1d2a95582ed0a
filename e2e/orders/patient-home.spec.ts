import { pickSamplePhotos } from "../support/camera";
import {
  auditScreen,
  expect,
  getButton,
  getRegion,
  getRow,
  getVisibleText,
  openOrder,
  placeOrder,
  test,
  waitForPhotos,
} from "./fixtures";

test("a new patient sees what to have ready and starts a scan", async ({
  openApp,
  patient,
}) => {
  const page = await openApp(patient);
  await expect(getVisibleText(page, "Made for your feet")).toBeVisible();
  await expect(
    getVisibleText(page, "A hard floor and good light"),
  ).toBeVisible();
  await auditScreen(page, "patient-home-new");

  await getButton(page, "Scan my feet").click();

  await expect(
    page.getByRole("progressbar", { name: "Step 1 of 7" }),
  ).toBeVisible();
});

test("an unfinished scan continues at its step", async ({
  openApp,
  patient,
}) => {
  const page = await openApp(patient);
  await getButton(page, "Scan my feet").click();
  await page.getByRole("radio").first().click();
  await pickSamplePhotos(page);
  await getButton(page, "Next").click();
  await page.getByRole("button", { name: /close/i }).click();
  const draftCard = getRow(page, "Continue your scan 6 of 6 photos taken");
  await expect(draftCard).toBeVisible();
  await auditScreen(page, "patient-home-draft");

  await draftCard.click();

  await expect(
    page.getByRole("progressbar", { name: "Step 2 of 7" }),
  ).toBeVisible();
});

test("a patient's order changes status live", async ({
  openApp,
  patient,
  labMember,
}) => {
  const order = await placeOrder(patient);
  const page = await openApp(patient);
  await expect(getRow(page, order.number)).toContainText("Submitted");

  await labMember.api.changeStatus(order.id, { to: "in_production" });

  await expect(getRow(page, order.number)).toContainText("In production");
  await auditScreen(page, "patient-home");
});

test('"Ask the lab to cancel" writes a follow-up and leaves the status alone', async ({
  openApp,
  patient,
  labMember,
}) => {
  const order = await placeOrder(patient);
  const page = await openOrder(openApp, patient, order);
  await waitForPhotos(getRegion(page, "Photos"), 6);
  await auditScreen(page, "patient-order");

  await getButton(page, "Ask the lab to cancel").click();
  await auditScreen(page, "patient-ask-to-cancel");
  await getButton(page, "Send request").click();

  await expect
    .poll(() => labMember.api.getOrder(order.id))
    .toMatchObject({
      status: "submitted",
      hasUnreadFollowUp: true,
      followUps: [{ note: "Please cancel this order." }],
    });
});
