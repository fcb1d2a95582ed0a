import {
  matchesOrderFilter,
  ORDER_STATUSES,
  type Order,
} from "@solewright/domain";
import fc from "fast-check";
import {
  createClinician,
  createLabMember,
  createPatientAccount,
  type Account,
} from "../../__tests__/support/accounts";
import { expectRefusal, getIds } from "../../__tests__/support/assertions";
import {
  createDraft,
  createPatientRecord,
  createPlacedOrder,
  moveOrder,
  sendFollowUp,
} from "../../__tests__/support/orders";
import { setUpTestServer } from "../../__tests__/support/test-server";

const PATIENT_NAMES = ["Chloé Martin", "Seán O’Brien", "Room 501", "山田 花子"];
const SEARCH_TEXTS = [
  "chloe",
  "martin chl",
  "o'brien",
  "50%",
  "_",
  "花",
  "123",
  "ord-000124",
  "harbour",
  "harbour sean",
  "pappas",
];

const server = setUpTestServer();
let clinician: Account;
let patient: Account;
let lab: Account;
let draft: Order;
let directOrder: Order;
const clinicOrders: Order[] = [];

beforeAll(async () => {
  [clinician, patient, lab] = await Promise.all([
    createClinician(server),
    createPatientAccount(server),
    createLabMember(server),
  ]);
  await server.pool.query("SELECT setval('order_numbers', 122)");
  for (const fullName of PATIENT_NAMES) {
    const { id: patientId } = await createPatientRecord(clinician, {
      fullName,
    });
    clinicOrders.push(await createPlacedOrder(clinician, { patientId }));
  }
  directOrder = await createPlacedOrder(patient);
  draft = await createDraft(clinician, {
    patientId: clinicOrders[0].patientId,
  });

  await moveOrder(lab, clinicOrders[1].id, "in_production").expect(200);
  await moveOrder(lab, clinicOrders[2].id, "cancelled").expect(200);
  await sendFollowUp(clinician, clinicOrders[2].id).expect(201);
  await sendFollowUp(lab, directOrder.id).expect(201);
});

async function searchAllPages({ api }: Account, query: object) {
  const orders: Order[] = [];
  let cursor = null;
  do {
    const { body } = await api
      .post("/orders/search")
      .send({ ...query, cursor })
      .expect(200);
    orders.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return orders;
}

async function listIds({ api }: Account, queryString = "") {
  const { body } = await api.get(`/orders?${queryString}`).expect(200);
  return getIds(body.items);
}

test("the lab sees every placed order, oldest first", async () => {
  expect(await listIds(lab)).toEqual(getIds([...clinicOrders, directOrder]));
});

test("a clinic sees its own placed orders, newest first", async () => {
  expect(await listIds(clinician)).toEqual(getIds(clinicOrders).reverse());
});

test("drafts are listed on request, before placed orders", async () => {
  expect(await listIds(clinician, "status=draft,cancelled")).toEqual([
    draft.id,
    clinicOrders[2].id,
  ]);
});

test("a status named twice lists its orders once", async () => {
  expect(await listIds(lab, "status=cancelled,cancelled")).toEqual([
    clinicOrders[2].id,
  ]);
});

test("a bare number finds that order", async () => {
  expect(await searchAllPages(lab, { text: "123" })).toMatchObject([
    { number: "ORD-000123" },
  ]);
});

test("any filter at any page size agrees with matchesOrderFilter", async () => {
  const filters = fc.record(
    {
      status: fc.subarray([...ORDER_STATUSES]),
      patientId: fc.constantFrom(
        draft.patientId,
        directOrder.patientId,
        undefined,
      ),
      unread: fc.boolean(),
      text: fc.constantFrom(...SEARCH_TEXTS),
      limit: fc.integer({ min: 1, max: 3 }),
    },
    { requiredKeys: ["limit"] },
  );

  for (const account of [clinician, patient, lab]) {
    const visibleOrders = await searchAllPages(account, {
      status: ORDER_STATUSES,
    });
    const options = { searchesClinicName: account === lab };
    await fc.assert(
      fc.asyncProperty(filters, async (filter) => {
        const expectedOrders = visibleOrders.filter((order) =>
          matchesOrderFilter(order, filter, options),
        );
        expect(await searchAllPages(account, filter)).toEqual(expectedOrders);
      }),
      {
        seed: 1,
        numRuns: 80,
        examples: SEARCH_TEXTS.map((text) => [{ text, limit: 2 }]),
      },
    );
  }
});

test("counts cover only what the caller can see", async () => {
  await lab.api
    .get("/orders/counts")
    .expect(200, { submitted: 3, inProduction: 1, unread: 1 });
  await clinician.api
    .get("/orders/counts")
    .expect(200, { submitted: 2, inProduction: 1, unread: 0 });
  await patient.api
    .get("/orders/counts")
    .expect(200, { submitted: 1, inProduction: 0, unread: 1 });
});

test.each([
  "cursor=abc",
  "cursor=99999999999999999999",
  "limit=0",
  "status=lost",
  "patientId=1",
])("refuses %s", async (queryString) => {
  await expectRefusal(lab.api.get(`/orders?${queryString}`), "invalid");
});
