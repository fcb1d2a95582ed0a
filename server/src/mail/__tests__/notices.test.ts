import type { Order } from "@solewright/domain";
import {
  createClinician,
  createColleague,
  createLabMember,
  type Account,
} from "../../__tests__/support/accounts";
import {
  createPlacedOrder,
  moveOrder,
  sendFollowUp,
} from "../../__tests__/support/orders";
import { setUpTestServer } from "../../__tests__/support/test-server";
import { waitUntil } from "../../__tests__/support/wait-until";

const server = setUpTestServer({ publicUrl: "https://orders.example.test" });
let lab: Account;
let owner: Account;
let orderer: Account;
let order: Order;

beforeAll(async () => {
  [lab, owner] = await Promise.all([
    createLabMember(server),
    createClinician(server),
  ]);
});

beforeEach(async () => {
  orderer = await createColleague(server, owner);
  order = await createPlacedOrder(orderer);
});

async function getNotices() {
  await server.waitForJobs();
  return server.inbox.messages.filter(({ subject }) =>
    subject.includes(order.number!),
  );
}

test("of the lab's forward moves, only shipping sends a notice", async () => {
  for (const to of ["in_production", "shipped", "delivered"] as const) {
    await moveOrder(lab, order.id, to).expect(200);
  }

  expect(await getNotices()).toMatchObject([
    { to: orderer.email, subject: `Order ${order.number} has shipped` },
  ]);
});

test("a retake notice holds the link and no health details", async () => {
  await sendFollowUp(lab, order.id, {
    note: "The heel is blurred",
    retakeSlots: ["foot_posterior_l"],
  }).expect(201);

  const [{ subject, text }] = await getNotices();

  expect(text).toContain(`https://orders.example.test/app/orders/${order.id}`);
  expect(subject + text).not.toMatch(/Maya|heel/i);
});

test("a clinic's own cancellation sends no notice", async () => {
  await moveOrder(owner, order.id, "cancelled").expect(200);

  expect(await getNotices()).toEqual([]);
});

test("the clinic's owner is notified once the orderer has left", async () => {
  await owner.api.delete(`/team/members/${orderer.id}`).expect(204);

  await moveOrder(lab, order.id, "cancelled").expect(200);

  expect(await getNotices()).toMatchObject([{ to: owner.email }]);
});

test("a notice is delivered once after the mail server returns", async () => {
  await server.waitForJobs();
  await server.withMailOutage(async () => {
    await moveOrder(lab, order.id, "cancelled").expect(200);
    await waitUntil(() =>
      server.logLines.some((line) => line.includes("SMTP delivery failed")),
    );
  });

  expect(await getNotices()).toMatchObject([
    { subject: expect.stringContaining("cancelled") },
  ]);
});
