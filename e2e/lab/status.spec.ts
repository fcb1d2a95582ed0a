import { createLabMember } from "../support";
import {
  auditScreen,
  disconnectNetwork,
  expect,
  getButton,
  getDialog,
  getRegion,
  getRow,
  getTextbox,
  test,
} from "../orders/fixtures";

const STATUS_ACTIONS =
  /^(Start production|Mark as (shipped|delivered)|Cancel order)$/;

async function confirmMove(page, label) {
  await getButton(page, label).click();
  await getButton(page.getByRole("dialog"), label).click();
}

test("check 12: the clinician's timeline follows the lab live, and the clinician cannot move the order", async ({
  deskPage,
  orderPage,
  clinician,
  order,
}) => {
  await getButton(orderPage, "More actions").click();
  await expect(getButton(orderPage, STATUS_ACTIONS)).toHaveText([
    "Cancel order",
  ]);

  await confirmMove(deskPage, "Start production");

  await expect(getRegion(orderPage, "Timeline")).toContainText(
    "In production by Marta Keller",
  );
  await expect(getButton(orderPage, STATUS_ACTIONS)).toHaveCount(0);
  await expect(
    clinician.api.changeStatus(order.id, { to: "shipped" }),
  ).rejects.toMatchObject({ status: 403 });
});

test("each status offers only its legal moves", async ({ deskPage: page }) => {
  for (const labels of [
    ["Start production", "Cancel order"],
    ["Mark as shipped", "Cancel order"],
    ["Mark as delivered"],
  ]) {
    await expect(getButton(page, STATUS_ACTIONS)).toHaveText(labels);
    await confirmMove(page, labels[0]);
  }

  await expect(getRow(page, "Maya Okafor")).toContainText("Delivered");
  await expect(getButton(page, STATUS_ACTIONS)).toHaveCount(0);
});

test("the carrier and tracking number reach the clinician", async ({
  deskPage,
  orderPage,
  labMember,
  order,
}) => {
  await labMember.api.changeStatus(order.id, { to: "in_production" });
  await getButton(deskPage, "Mark as shipped").click();
  await getTextbox(deskPage, "Carrier (optional)").fill("An Post");
  await getTextbox(deskPage, "Tracking number (optional)").fill(
    "CE123456789IE",
  );
  await auditScreen(deskPage, "lab-shipment");

  await getTextbox(deskPage, "Tracking number (optional)").press("Enter");

  await expect(getRegion(orderPage, "Timeline")).toContainText(
    /Shipped by Marta Keller.*An Post.*CE123456789IE/,
  );
  await auditScreen(orderPage, "order-shipped");
});

test("two people starting one order produce one status event", async ({
  backend,
  deskPage: page,
  order,
}) => {
  const colleague = await createLabMember(backend, {
    displayName: "Omar Aziz",
  });
  await getButton(page, "Start production").click();
  await auditScreen(page, "lab-confirm-move");
  await colleague.api.changeStatus(order.id, { to: "in_production" });

  await getButton(
    getDialog(page, "Start production?"),
    "Start production",
  ).click();

  await expect(page.getByRole("alert")).toContainText(
    "Someone else has just changed this order's status.",
  );
  await expect(getRegion(page, "Timeline").getByRole("listitem")).toHaveText([
    /Submitted/,
    /In production by Omar Aziz/,
  ]);
});

test("a move that meets a server error can be retried", async ({
  deskPage: page,
}) => {
  await page.route("**/status", (route) => route.fulfill({ status: 503 }), {
    times: 1,
  });
  await confirmMove(page, "Start production");

  await getButton(page.getByRole("alert"), "Retry").click();

  await expect(getRegion(page, "Timeline")).toContainText(
    "In production by Marta Keller",
  );
});

test("a move says that it needs a connection", async ({ deskPage: page }) => {
  await disconnectNetwork(page);

  await getButton(page, "Start production").click();

  await expect(page.getByRole("alert")).toContainText("needs a connection");
  await auditScreen(page, "lab-offline");
});
