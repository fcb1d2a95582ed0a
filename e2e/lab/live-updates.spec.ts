import { pickFiles } from "../support/camera";
import {
  addFollowUpByApi,
  createPhotoFiles,
  DESKTOP,
  disconnectNetwork,
  expect,
  getButton,
  getFilter,
  getRegion,
  getRow,
  getTextbox,
  getVisibleText,
  insertOrderCopies,
  placeOrder,
  test,
  waitForPhotos,
  waitUntilLive,
} from "../orders/fixtures";

test("check 7: a follow-up with a photo reaches the lab's open queue without a refresh", async ({
  openApp,
  labMember,
  orderPage,
}) => {
  const labPage = await openApp(labMember, DESKTOP);
  await waitUntilLive(labPage);
  await expect(getRow(labPage, "Maya Okafor")).toBeVisible();

  await getButton(orderPage, "Add follow-up").click();
  await getTextbox(orderPage, "Note").fill("Please use a black top cover.");
  await pickFiles(
    orderPage,
    getButton(orderPage, "Gallery"),
    await createPhotoFiles(1),
  );
  await expect(getButton(orderPage, "Remove photo 1")).toBeVisible();
  await getButton(orderPage, "Send follow-up").click();

  await getRow(labPage, "New follow-up").click();
  await expect(getRegion(labPage, "Follow-ups")).toContainText(
    "Please use a black top cover.",
  );
  await waitForPhotos(getRegion(labPage, "Follow-ups"), 1);
});

test('a follow-up on a delivered order counts under "Unread" until it is opened', async ({
  openApp,
  labMember,
  clinician,
  order,
}) => {
  for (const to of ["in_production", "shipped", "delivered"])
    await labMember.api.changeStatus(order.id, { to });
  const page = await openApp(labMember, DESKTOP);
  await addFollowUpByApi(clinician, order, { note: "The left one rubs." });

  await getFilter(page, "Unread 1").click();
  await getRow(page, "New follow-up").click();

  await expect(getFilter(page, "Unread")).toHaveAccessibleName("Unread 0");
  await expect(getRow(page, "Maya Okafor")).not.toContainText("New follow-up");
  await expect(getRow(page, "Maya Okafor")).toHaveAttribute(
    "aria-current",
    "true",
  );
});

test("a follow-up on the order that an unattended desk shows stays unread", async ({
  labPage: page,
  clinician,
  order,
}) => {
  await addFollowUpByApi(clinician, order, { note: "Please hold this order." });
  await expect(getFilter(page, "Unread")).toHaveAccessibleName("Unread 1");

  await getButton(page, "Mark as read").click();

  await expect(getFilter(page, "Unread")).toHaveAccessibleName("Unread 0");
});

test("rows that leave or join the queue move neither the view nor the selection", async ({
  backend,
  openApp,
  labMember,
  clinician,
  order,
}) => {
  const copyIds = await insertOrderCopies(backend, order, 120);
  const page = await openApp(labMember, DESKTOP);
  await waitUntilLive(page);
  await getRow(page, order.number).hover();
  const row = getRow(page, /Patient 70 /);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    expect(await row.isVisible()).toBe(true);
  }).toPass({ intervals: [50] });
  await row.click();
  await expect(getRegion(page, "Timeline")).toBeVisible();
  const initialBox = await row.boundingBox();

  for (const index of [0, 20, 60])
    await labMember.api.changeStatus(copyIds[index], { to: "cancelled" });
  await placeOrder(clinician);

  await expect(getFilter(page, "Open")).toHaveAccessibleName("Open 119");
  await expect(getRow(page, /Patient 61 /)).toBeHidden();
  await expect(row).toHaveAttribute("aria-current", "true");
  expect(Math.abs((await row.boundingBox()).y - initialBox.y)).toBeLessThan(2);
});

test("a silently dead socket is replaced, and the queue catches up", async ({
  openApp,
  labMember,
  clinician,
}) => {
  const connections = [];
  const page = await openApp(labMember, {
    ...DESKTOP,
    async prepareContext(context) {
      await context.clock.install();
      await context.routeWebSocket("**/live", (socket) =>
        connections.push(socket.connectToServer()),
      );
    },
  });
  await waitUntilLive(page);
  await expect(getVisibleText(page, "No open orders")).toBeVisible();
  connections[0].onMessage(() => {});
  await placeOrder(clinician);

  await page.clock.runFor(30_000);

  await expect.poll(() => connections.length).toBeGreaterThan(1);
  await expect(getRow(page, "Maya Okafor")).toBeVisible();
});

test("the queue says when it is not live and catches up on reconnect", async ({
  labPage: page,
  clinician,
}) => {
  await disconnectNetwork(page);
  await expect(getVisibleText(page, /^Offline$/)).toBeVisible();
  await placeOrder(clinician, { patientName: "Priya Raman" });

  await page.context().setOffline(false);

  await waitUntilLive(page);
  await expect(getRow(page, "Priya Raman")).toBeVisible();
});
