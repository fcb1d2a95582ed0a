import { queryServer } from "../../../../dev/database/database-server";
import {
  createClinician,
  createLabMember,
} from "../../__tests__/support/accounts";
import { expectRefusal } from "../../__tests__/support/assertions";
import {
  createPlacedOrder,
  getOrder,
  moveOrder,
  sendPayment,
} from "../../__tests__/support/orders";
import { subscribeToEvents } from "../../__tests__/support/sockets";
import { setUpTestServer } from "../../__tests__/support/test-server";
import { waitUntil } from "../../__tests__/support/wait-until";

const server = setUpTestServer();

function terminateConnections(condition = "true") {
  return queryServer(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = $1 AND usename = current_user AND ${condition}`,
    [server.database.name],
  );
}

/** To the server, this looks like a PostgreSQL restart that lasts as long as `action`. */
async function withDatabaseOutage(action: () => Promise<unknown>) {
  await queryServer(
    `ALTER DATABASE ${server.database.name} ALLOW_CONNECTIONS false`,
  );
  try {
    await waitUntil(async () => (await terminateConnections()).rowCount === 0);
    await action();
  } finally {
    await queryServer(
      `ALTER DATABASE ${server.database.name} ALLOW_CONNECTIONS true`,
    );
  }
  await waitUntil(async () => (await server.api.get("/health")).ok);
}

test("an outage is reported as temporary and signs nobody out", async () => {
  const { api, refreshToken } = await createClinician(server);

  await withDatabaseOutage(async () => {
    await expectRefusal(server.api.get("/health"), "unavailable");
    await expectRefusal(api.get("/me"), "unavailable");
    await expectRefusal(
      server.api.post("/auth/refresh").send({ refreshToken }),
      "unavailable",
    );
  });

  await api.get("/me").expect(200);
});

test("sockets close in an outage, and live updates resume after it", async () => {
  const clinician = await createClinician(server);
  const firstClient = await subscribeToEvents(server.url, clinician);

  await withDatabaseOutage(async () =>
    expect(await firstClient.closeCode).toBe(1013),
  );

  const secondClient = await subscribeToEvents(server.url, clinician);
  const { id: orderId } = await createPlacedOrder(clinician);
  expect(await secondClient.waitForFrames(1)).toEqual([
    { type: "order", orderId },
  ]);
});

test("jobs resume after an outage", async () => {
  const lab = await createLabMember(server);
  const order = await createPlacedOrder(await createClinician(server));
  await withDatabaseOutage(() => server.api.get("/health").expect(503));

  await moveOrder(lab, order.id, "cancelled").expect(200);

  const notice = await server.inbox.waitForMessage(({ subject }) =>
    subject.includes("cancelled"),
  );
  expect(notice.subject).toContain(order.number);
});

test("a connection lost inside a transaction fails that request and writes nothing", async () => {
  const clinician = await createClinician(server);
  const { id } = await createPlacedOrder(clinician);
  const lockHolder = await server.pool.connect();
  await lockHolder.query("BEGIN; SELECT FROM orders FOR UPDATE");

  await Promise.all([
    expectRefusal(sendPayment(clinician, id), "unavailable"),
    waitUntil(
      async () =>
        (await terminateConnections("wait_event_type = 'Lock'")).rowCount,
    ),
  ]).finally(() => lockHolder.release(true));

  expect((await getOrder(clinician, id)).payments).toEqual([]);
});
