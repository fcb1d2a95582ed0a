import { createLabMember } from "../support";
import {
  auditScreen,
  disconnectNetwork,
  expect,
  getButton,
  getDialog,
  getRegion,
  getTextbox,
  test,
} from "../orders/fixtures";

const STATUS_ACTIONS =
  /^(Start production|Mark as (shipped|delivered)|Cancel order)$/;

async function confirmTransition(page, label) {
  await getButton(page, label).click();
  await getButton(page.getByRole("dialog"), label).click();
}

test("check 12: the clinician's timeline follows the lab live, and the clinician cannot move the order", async ({
  labPage,
  orderPage,
  clinician,
  order,
}) => {
  await getButton(orderPage, "More actions").click();
  await expect(getButton(orderPage, STATUS_ACTIONS)).toHaveText([
    "Cancel order",
  ]);

  await confirmTransition(labPage, "Start production");

  await expect(getRegion(orderPage, "Timeline")).toContainText(
    "In production by Marta Keller",
  );
  await expect(getButton(orderPage, STATUS_ACTIONS)).toHaveCount(0);
  await expect(
    clinician.api.changeStatus(order.id, { to: "shipped" }),
  ).rejects.toMatchObject({ status: 403 });
});

test("the carrier and tracking number reach the clinician", async ({
  labPage,
  orderPage,
  labMember,
  order,
}) => {
  await labMember.api.changeStatus(order.id, { to: "in_production" });
  await getButton(labPage, "Mark as shipped").click();
  await getTextbox(labPage, "Carrier (optional)").fill("An Post");
  await getTextbox(labPage, "Tracking number (optional)").fill("CE123456789IE");
  await auditScreen(labPage, "lab-shipment");

  await getTextbox(labPage, "Tracking number (optional)").press("Enter");

  await expect(getRegion(orderPage, "Timeline")).toContainText(
    /Shipped by Marta Keller.*An Post.*CE123456789IE/,
  );
  await auditScreen(orderPage, "order-shipped");
});

test("two people starting one order produce one status event", async ({
  backend,
  labPage: page,
  order,
}) => {
  const colleague = await createLabMember(backend, {
    displayName: "Omar Aziz",
  });
  await getButton(page, "Start production").click();
  await auditScreen(page, "lab-confirm-transition");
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

test("a transition that fails with a server error can be retried", async ({
  labPage: page,
}) => {
  await page.route("**/status", (route) => route.fulfill({ status: 503 }), {
    times: 1,
  });
  await confirmTransition(page, "Start production");

  await getButton(page.getByRole("alert"), "Retry").click();

  await expect(getRegion(page, "Timeline")).toContainText(
    "In production by Marta Keller",
  );
});

test("a transition says that it needs a connection", async ({
  labPage: page,
}) => {
  await disconnectNetwork(page);

  await getButton(page, "Start production").click();

  await expect(page.getByRole("alert")).toContainText("needs a connection");
  await auditScreen(page, "lab-offline");
});
