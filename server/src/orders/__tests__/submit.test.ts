import { randomUUID } from "node:crypto";
import {
  ADDRESS,
  createClinician,
  createPatientAccount,
  type Account,
} from "../../__tests__/support/accounts";
import { expectRefusal, getIds } from "../../__tests__/support/assertions";
import {
  createCompleteDraft,
  createPatientRecord,
  createPlacedOrder,
  getOrder,
  moveOrder,
  uploadFile,
} from "../../__tests__/support/orders";
import { setUpTestServer } from "../../__tests__/support/test-server";

const server = setUpTestServer();
let clinician: Account;

beforeAll(async () => {
  clinician = await createClinician(server);
});

test("names every unmet requirement", async () => {
  const draft = await createCompleteDraft(clinician, {
    shoeSize: 53,
    prescription: "\ufffc ",
    products: [],
  });
  const [photo] = draft.media;
  await clinician.api.delete(`/media/${photo.id}`).expect(204);

  const { details } = await expectRefusal(
    moveOrder(clinician, draft.id, "submitted"),
    "invalid",
  );

  expect(Object.keys(details.fields).sort()).toEqual([
    photo.kind,
    "prescription",
    "products",
    "shoeSize",
  ]);
});

test.each([
  ["a newer revision", () => ({ revision: 8 })],
  [
    "a photo that the server lacks",
    (mediaIds) => ({ mediaIds: [randomUUID(), ...mediaIds.slice(1)] }),
  ],
  [
    "fewer photos than the server has",
    (mediaIds) => ({ mediaIds: mediaIds.slice(1) }),
  ],
])("refuses a submit that shows %s", async (_name, getInput) => {
  const { id, media } = await createCompleteDraft(clinician, { revision: 7 });

  await expectRefusal(
    moveOrder(clinician, id, "submitted", getInput(getIds(media))),
    "draft_out_of_sync",
  );
});

test("a resent submit returns the same order and writes nothing", async () => {
  const { id, revision, media } = await createCompleteDraft(clinician);
  const input = { from: "draft", revision, mediaIds: getIds(media).reverse() };
  const { body: order } = await moveOrder(
    clinician,
    id,
    "submitted",
    input,
  ).expect(200);

  await moveOrder(clinician, id, "submitted", input).expect(200, order);
});

test("an attached pressure scan becomes pressureScanId", async () => {
  const { id } = await createCompleteDraft(clinician);
  const { body: scan } = await uploadFile(clinician, id, {
    kind: "pressure_scan",
  });

  const { body: order } = await moveOrder(clinician, id, "submitted").expect(
    200,
  );

  expect(order.pressureScanId).toBe(scan.id);
});

test("later edits to the patient and clinic change no placed order", async () => {
  const patient = await createPatientRecord(clinician, {
    dateOfBirth: "1980-03-01",
  });
  const order = await createPlacedOrder(clinician, { patientId: patient.id });

  await clinician.api
    .put(`/patients/${patient.id}`)
    .send({ fullName: "Renamed" })
    .expect(200);
  await clinician.api
    .patch(`/clinics/${clinician.clinicId}`)
    .send({ name: "Renamed" })
    .expect(200);

  expect(await getOrder(clinician, order.id)).toEqual({
    ...order,
    patientDateOfBirth: "1980-03-01",
  });
});

test.each([
  ["patient", ADDRESS],
  ["clinic", null],
] as const)(
  "after shipping to the %s, the patient's address is %j",
  async (shipTo, address) => {
    const { patientId } = await createPlacedOrder(clinician, { shipTo });

    const { body: patient } = await clinician.api.get(`/patients/${patientId}`);

    expect(patient.address).toEqual(address);
  },
);

test("order numbers grow past six digits", async () => {
  await server.pool.query("SELECT setval('order_numbers', 999999)");

  expect(await createPlacedOrder(clinician)).toMatchObject({
    number: "ORD-1000000",
  });
});

test("a patient's order is direct and needs no prescription", async () => {
  const order = await createPlacedOrder(await createPatientAccount(server), {
    prescription: "",
  });

  expect(order).toMatchObject({
    channel: "direct",
    clinicId: null,
    patientName: "George Pappas",
  });
});

test("a patient's order cannot ship to a clinic", async () => {
  const patient = await createPatientAccount(server);
  const { id } = await createCompleteDraft(patient, { shipTo: "clinic" });

  const { details } = await expectRefusal(
    moveOrder(patient, id, "submitted"),
    "invalid",
  );

  expect(Object.keys(details.fields)).toEqual(["shipTo"]);
});
