import { installSampleCamera, takePhotos } from "../support/camera";
import {
  addFollowUpByApi,
  auditScreen,
  expect,
  getButton,
  getRegion,
  getRow,
  getTextbox,
  getVisibleText,
  openOrder,
  placeOrder,
  test,
  waitForPhotos,
} from "./fixtures";

const WITH_CAMERA = { prepareContext: installSampleCamera };
const HEEL_REQUEST = {
  note: "Both heels are cut off.",
  retakeSlots: ["foot_posterior_l", "foot_posterior_r"],
};

test("a retake goes from the lab's request to new photos beside the originals", async ({
  openApp,
  clinician,
  labPage,
}) => {
  const page = await openApp(clinician, WITH_CAMERA);
  await getButton(labPage, "Ask for a retake").click();
  await labPage.getByRole("checkbox", { name: "Left, top" }).click();
  await labPage.getByRole("checkbox", { name: "Right, heel" }).click();
  await getTextbox(labPage, "Reason").fill("Too dark to see the outline.");
  await auditScreen(labPage, "retake-request");
  await getButton(labPage, "Send request").click();

  await getRow(page, "Retake asked").click();
  await expect(getButton(page, "Retake 2 photos")).toBeVisible();
  await auditScreen(page, "retake-notice");
  await getButton(page, "Retake 2 photos").click();
  await takePhotos(page, 2);
  await expect(getButton(page, /^Take again/)).toHaveCount(2);
  await auditScreen(page, "retake-review");
  await getButton(page, "Send to the lab").click();

  const photos = getRegion(labPage, "Photos");
  await expect(photos).toContainText(
    /Left, topReplacedLeft, top \(retake\).*Right, heelReplacedRight, heel \(retake\)/,
  );
  await expect(getRow(labPage, "Maya Okafor")).not.toContainText(
    "Retake asked",
  );
  await expect(getRegion(page, "Timeline")).toBeVisible();
  await expect(getButton(page, "Retake 2 photos")).toBeHidden();
  await waitForPhotos(photos, 8);
  await auditScreen(labPage, "retake-answered");
});

test("one tap on a patient's home opens the camera for the requested slots", async ({
  openApp,
  patient,
  labMember,
}) => {
  const order = await placeOrder(patient);
  const page = await openOrder(openApp, patient, order, WITH_CAMERA);
  await getButton(page, "Back").click();
  await addFollowUpByApi(labMember, order, HEEL_REQUEST);
  await expect(getRow(page, "The lab needs 2 new photos")).toContainText(
    HEEL_REQUEST.note,
  );
  await auditScreen(page, "patient-home-retake");

  await getRow(page, "The lab needs 2 new photos").click();

  await expect(getVisibleText(page, "1 of 2")).toBeVisible();
});

test("half a retake survives a reload and stays with its own order", async ({
  openApp,
  clinician,
  labMember,
  order,
}) => {
  const otherOrder = await placeOrder(clinician, {
    patientName: "Priya Raman",
  });
  for (const targetOrder of [order, otherOrder])
    await addFollowUpByApi(labMember, targetOrder, HEEL_REQUEST);
  const page = await openOrder(openApp, clinician, order, WITH_CAMERA);
  await getButton(page, "Retake 2 photos").click();
  await takePhotos(page, 1);
  await page.goBack();
  await expect(getButton(page, "Check and send")).toBeVisible();

  await page.goto(`./orders/${otherOrder.id}`);
  await expect(getButton(page, "Retake 2 photos")).toBeVisible();
  await page.goto(`./orders/${order.id}`);
  await getButton(page, "Check and send").click();
  await getButton(page, "Take 1 more photo").click();
  await takePhotos(page, 1);
  await getButton(page, "Send to the lab").click();

  await expect
    .poll(async () => (await labMember.api.getOrder(order.id)).retakeSlots)
    .toEqual([]);
  expect((await labMember.api.getOrder(otherOrder.id)).media).toHaveLength(6);
});

test("a retake that would pass 30 files says so before any photo is taken", async ({
  openApp,
  clinician,
  labMember,
  order,
}) => {
  for (const photoCount of [6, 6, 6, 5])
    await addFollowUpByApi(clinician, order, { photoCount });
  await addFollowUpByApi(labMember, order, HEEL_REQUEST);
  const page = await openOrder(openApp, clinician, order);

  await getButton(page, "Retake 2 photos").click();

  await expect(
    getVisibleText(page, "this one has room for 1 more"),
  ).toBeVisible();
  await auditScreen(page, "retake-file-limit");
});
