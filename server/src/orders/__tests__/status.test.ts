import { ORDER_STATUSES, type OrderStatus } from "@solewright/domain";
import {
  createClinician,
  createColleague,
  createLabMember,
  createPatientAccount,
  type Account,
} from "../../__tests__/support/accounts";
import { getOutcome } from "../../__tests__/support/assertions";
import {
  createCompleteDraft,
  getOrder,
  moveOrder,
} from "../../__tests__/support/orders";
import { setUpTestServer } from "../../__tests__/support/test-server";

const PATHS: Record<OrderStatus, OrderStatus[]> = {
  draft: [],
  submitted: ["submitted"],
  in_production: ["submitted", "in_production"],
  shipped: ["submitted", "in_production", "shipped"],
  delivered: ["submitted", "in_production", "shipped", "delivered"],
  cancelled: ["submitted", "cancelled"],
};

const server = setUpTestServer();
let accounts: Record<string, Account>;

beforeAll(async () => {
  const creator = await createClinician(server);
  accounts = {
    creator,
    colleague: await createColleague(server, creator),
    patient: await createPatientAccount(server),
    lab: await createLabMember(server),
    otherLabMember: await createLabMember(server),
  };
});

async function createOrderIn(status: OrderStatus, creator = accounts.creator) {
  const { id } = await createCompleteDraft(creator);
  for (const to of PATHS[status]) {
    await moveOrder(
      to === "submitted" ? creator : accounts.otherLabMember,
      id,
      to,
    ).expect(200);
  }
  return id;
}

// Columns: to draft, submitted, in_production, shipped, delivered, cancelled.
// A 200 is the creator repeating their submit, which changes nothing.
test.each([
  ["creator", "draft", [409, "moves", 409, 409, 409, 409]],
  ["creator", "submitted", [403, 200, 403, 403, 403, "moves"]],
  ["creator", "in_production", [403, 200, 403, 403, 403, 403]],
  ["creator", "shipped", [403, 200, 403, 403, 403, 403]],
  ["creator", "delivered", [403, 200, 403, 403, 403, 403]],
  ["creator", "cancelled", [403, 200, 403, 403, 403, 403]],
  ["colleague", "draft", [404, 404, 404, 404, 404, 404]],
  ["colleague", "submitted", [403, 403, 403, 403, 403, "moves"]],
  ["colleague", "in_production", [403, 403, 403, 403, 403, 403]],
  ["colleague", "shipped", [403, 403, 403, 403, 403, 403]],
  ["colleague", "delivered", [403, 403, 403, 403, 403, 403]],
  ["colleague", "cancelled", [403, 403, 403, 403, 403, 403]],
  ["patient", "draft", [409, "moves", 409, 409, 409, 409]],
  ["patient", "submitted", [403, 200, 403, 403, 403, 403]],
  ["patient", "in_production", [403, 200, 403, 403, 403, 403]],
  ["patient", "shipped", [403, 200, 403, 403, 403, 403]],
  ["patient", "delivered", [403, 200, 403, 403, 403, 403]],
  ["patient", "cancelled", [403, 200, 403, 403, 403, 403]],
  ["lab", "draft", [404, 404, 404, 404, 404, 404]],
  ["lab", "submitted", [409, 409, "moves", 409, 409, "moves"]],
  ["lab", "in_production", [409, 409, 409, "moves", 409, "moves"]],
  ["lab", "shipped", [409, 409, 409, 409, "moves", 409]],
  ["lab", "delivered", [409, 409, 409, 409, 409, 409]],
  ["lab", "cancelled", [409, 409, 409, 409, 409, 409]],
] as const)(
  "every move by the %s from %s",
  async (name, from, expectedResults) => {
    const creator = name === "patient" ? accounts.patient : accounts.creator;
    const results = [];
    let orderId = await createOrderIn(from, creator);

    for (const to of ORDER_STATUSES) {
      const response = await moveOrder(accounts[name], orderId, to);
      const { status, statusEvents } = await getOrder(creator, orderId);
      const hasMoved = status !== from;
      results.push(hasMoved ? "moves" : response.status);

      const newEvents = statusEvents.slice(PATHS[from].length);
      expect(newEvents).toMatchObject(
        hasMoved ? [{ from, to, byUserId: accounts[name].id }] : [],
      );
      if (hasMoved) orderId = await createOrderIn(from, creator);
    }

    expect(results).toEqual(expectedResults);
  },
);

test.each([
  ["otherLabMember", "in_production"],
  ["creator", "cancelled"],
] as const)(
  "starting production while %s moves the order to %s writes one event",
  async (rival, to) => {
    const orderId = await createOrderIn("submitted");

    const responses = await Promise.all([
      moveOrder(accounts.lab, orderId, "in_production", { from: "submitted" }),
      moveOrder(accounts[rival], orderId, to, { from: "submitted" }),
    ]);

    expect(responses.map(getOutcome).sort()).toEqual(["ok", "status_changed"]);
    expect((await getOrder(accounts.lab, orderId)).statusEvents).toHaveLength(
      2,
    );
  },
);

test("the tracking details stay after delivery", async () => {
  const orderId = await createOrderIn("in_production");
  const shipment = { carrier: "DHL", trackingNumber: "00340434" };
  await moveOrder(accounts.lab, orderId, "shipped", shipment).expect(200);

  const { body: order } = await moveOrder(accounts.lab, orderId, "delivered");

  expect(order).toMatchObject(shipment);
});

test("a cancellation stores its reason", async () => {
  const orderId = await createOrderIn("submitted");

  const { body: order } = await moveOrder(
    accounts.creator,
    orderId,
    "cancelled",
    { reason: "Ordered twice" },
  );

  expect(order.cancellationReason).toBe("Ordered twice");
});
