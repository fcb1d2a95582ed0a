import { FOLLOW_UP_DELETE_WINDOW_MS } from "@solewright/domain";
import { pickFiles } from "../support/camera";
import {
  addFollowUpByApi,
  auditScreen,
  createPhotoFiles,
  DESKTOP,
  expect,
  getButton,
  getDialog,
  getRegion,
  getRow,
  getTextbox,
  openOrder,
  test,
  waitForPhotos,
  writeFollowUp,
} from "./fixtures";

async function deleteFollowUp(page) {
  await getButton(page, "Delete follow-up").click();
  await getButton(getDialog(page, "Delete this follow-up?"), "Delete").click();
}

test("photos alone make a follow-up, less the ones removed", async ({
  orderPage: page,
  clinician,
  order,
}) => {
  await getButton(page, "Add follow-up").click();
  await pickFiles(page, getButton(page, "Gallery"), await createPhotoFiles(5));
  await pickFiles(
    page,
    getButton(page, "Take photo"),
    await createPhotoFiles(1),
  );
  await waitForPhotos(getDialog(page, "Add follow-up"), 6);
  await expect(getButton(page, "Gallery")).toBeDisabled();
  await auditScreen(page, "follow-up-sheet");

  await getButton(page, "Remove photo 2").click();
  await getButton(page, "Send follow-up").click();

  await expect(getButton(page, /^Follow-up photo/)).toHaveCount(5);
  expect((await clinician.api.getOrder(order.id)).media).toHaveLength(11);
});

test("markup, NUL and half an emoji in a note stay text", async ({
  orderPage,
  labPage,
}) => {
  await writeFollowUp(
    orderPage,
    `<img src=x onerror="alert(1)"> '足'\u0000 \ud83d`,
  );

  await expect(getRegion(labPage, "Follow-ups")).toContainText(
    `<img src=x onerror="alert(1)"> '足' \ufffd`,
  );
});

test("only the author can delete a follow-up, and it goes for everyone", async ({
  orderPage,
  labPage,
}) => {
  await writeFollowUp(orderPage, "Wrong order");
  await expect(getRegion(labPage, "Follow-ups")).toContainText("Wrong order");
  await expect(getButton(labPage, "Delete follow-up")).toBeHidden();

  await deleteFollowUp(orderPage);

  await expect(getRegion(orderPage, "Follow-ups")).not.toContainText(
    "Wrong order",
  );
  await expect(getRegion(labPage, "Follow-ups")).not.toContainText(
    "Wrong order",
  );
});

test('"Delete" disappears after 10 minutes', async ({
  openApp,
  clinician,
  order,
}) => {
  await addFollowUpByApi(clinician, order, { note: "Black top cover" });
  const page = await openOrder(openApp, clinician, order, {
    prepareContext: (context) => context.clock.install(),
  });
  await expect(getButton(page, "Delete follow-up")).toBeVisible();

  await page.clock.fastForward(FOLLOW_UP_DELETE_WINDOW_MS);

  await expect(getButton(page, "Delete follow-up")).toBeHidden();
});

test("the server's clock decides whether a follow-up can still be deleted", async ({
  backend,
  orderPage: page,
}) => {
  await writeFollowUp(page, "Black top cover");
  await expect(getButton(page, "Delete follow-up")).toBeVisible();
  backend.advanceClock(FOLLOW_UP_DELETE_WINDOW_MS);

  await deleteFollowUp(page);

  await expect(page.getByRole("alert")).toContainText(
    "can only be deleted in its first 10 minutes",
  );
});

for (const [exitName, leaveSheet] of [
  ["Escape", (page) => page.keyboard.press("Escape")],
  ["the browser's Back", (page) => page.goBack()],
]) {
  test(`${exitName} asks before it discards a typed note`, async ({
    openApp,
    clinician,
    order,
  }) => {
    const page = await openApp(clinician);
    await getRow(page, order.patientName).click();
    await getButton(page, "Add follow-up").click();
    await getTextbox(page, "Note").fill("Half a thought");

    await leaveSheet(page);
    await getButton(page, "Keep editing").click();
    await expect(getTextbox(page, "Note")).toHaveValue("Half a thought");

    await leaveSheet(page);
    await getButton(page, "Discard").click();
    await expect(getTextbox(page, "Note")).toBeHidden();
  });
}

test("a typed note survives rotating a tablet", async ({
  openApp,
  clinician,
  order,
}) => {
  const page = await openApp(clinician, DESKTOP);
  await getRow(page, order.patientName).click();
  await getButton(page, "Add follow-up").click();
  await getTextbox(page, "Note").fill("Half a thought");

  await page.setViewportSize({ width: 800, height: 1280 });
  await expect(page.getByRole("heading", { name: order.number })).toBeVisible();
  await getButton(page, "Send follow-up").click();

  await expect(getRegion(page, "Follow-ups")).toContainText("Half a thought");
});
