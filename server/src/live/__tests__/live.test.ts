import {
  createClinician,
  createLabMember,
  createPatientAccount,
  type Account,
} from "../../__tests__/support/accounts";
import {
  createCompleteDraft,
  createPlacedOrder,
  moveOrder,
  sendFollowUp,
  sendPayment,
} from "../../__tests__/support/orders";
import { openSocket, subscribeToEvents } from "../../__tests__/support/sockets";
import { setUpTestServer } from "../../__tests__/support/test-server";

// To show that an action sends nothing, a test causes a later event and expects only that one.

const server = setUpTestServer();
let clinician: Account;
let lab: Account;

beforeAll(async () => {
  clinician = await createClinician(server);
  lab = await createLabMember(server);
});

test("each kind of change reaches a socket on another instance", async () => {
  const second = await server.startInstance();
  const client = await subscribeToEvents(second.url, lab);

  const { id: orderId } = await createPlacedOrder(clinician);
  expect(await client.waitForFrames(1)).toEqual([{ type: "order", orderId }]);
  await sendFollowUp(clinician, orderId);
  expect(await client.waitForFrames(1)).toEqual([
    { type: "follow_up", orderId },
  ]);
  await sendPayment(clinician, orderId);
  expect(await client.waitForFrames(1)).toEqual([{ type: "payment", orderId }]);
  await moveOrder(clinician, orderId, "cancelled");
  expect(await client.waitForFrames(1)).toEqual([{ type: "status", orderId }]);
});

test("orderers receive events for their own orders only", async () => {
  const orderers = await Promise.all([
    createClinician(server),
    createClinician(server),
    createPatientAccount(server),
    createPatientAccount(server),
  ]);
  const clients = await Promise.all(
    orderers.map((orderer) => subscribeToEvents(server.url, orderer)),
  );
  const labClient = await subscribeToEvents(server.url, lab);

  const orders = await Promise.all(
    orderers.map((orderer) => createPlacedOrder(orderer)),
  );

  await labClient.waitForFrames(orders.length);
  for (const [index, client] of clients.entries()) {
    client.sendFrame({ type: "ping" });
    expect(await client.waitForFrames(2)).toEqual([
      { type: "order", orderId: orders[index].id },
      { type: "pong" },
    ]);
  }
});

test("drafts send nothing", async () => {
  const patient = await createPatientAccount(server);
  const client = await subscribeToEvents(server.url, patient);

  await createCompleteDraft(patient);

  const { id: orderId } = await createPlacedOrder(patient);
  expect(await client.waitForFrames(1)).toEqual([{ type: "order", orderId }]);
});

test("a read receipt sends an event only when it changes something", async () => {
  const patient = await createPatientAccount(server);
  const client = await subscribeToEvents(server.url, patient);
  const { id: orderId } = await createPlacedOrder(patient);
  const { body: followUp } = await sendFollowUp(lab, orderId);
  const markRead = () =>
    patient.api
      .post(`/orders/${orderId}/read`)
      .send({ followUpIds: [followUp.id] });
  await client.waitForFrames(2);

  await markRead();
  expect(await client.waitForFrames(1)).toEqual([{ type: "order", orderId }]);
  await markRead();

  await sendPayment(patient, orderId);
  expect(await client.waitForFrames(1)).toEqual([{ type: "payment", orderId }]);
});

test.each([
  [{ type: "auth", token: "wrong" }],
  [{ type: "auth", token: 1 }],
  [{ type: "ping" }],
  [null],
])("a first frame of %j closes the socket with 4401", async (frame) => {
  const client = await openSocket(server.url);

  client.sendFrame(frame);

  expect(await client.closeCode).toBe(4401);
  expect(client.frames).toEqual([]);
});

test("a socket that never authenticates is closed", async () => {
  expect(await (await openSocket(server.url)).closeCode).toBe(4408);
});

test("signing out closes the session's socket", async () => {
  const patient = await createPatientAccount(server);
  const client = await subscribeToEvents(server.url, patient);

  await server.api
    .post("/auth/sign-out")
    .send({ refreshToken: patient.refreshToken });

  expect(await client.closeCode).toBe(4401);
});

test("an oversized frame closes the socket", async () => {
  const client = await subscribeToEvents(server.url, lab);

  client.sendFrame("x".repeat(2000));

  expect(await client.closeCode).toBe(1009);
});

test("too many frames close the socket", async () => {
  const client = await subscribeToEvents(server.url, lab);

  for (let index = 0; index < 200; index += 1)
    client.sendFrame({ type: "ping" });

  expect(await client.closeCode).toBe(1008);
});
