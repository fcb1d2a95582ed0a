import { randomUUID } from "node:crypto";
import { EMPTY_ORDER_FIELDS, LIMITS } from "@solewright/domain";
import {
  createClinician,
  type Account,
} from "../../__tests__/support/accounts";
import { expectRefusal, getOutcome } from "../../__tests__/support/assertions";
import {
  COMPLETE_FIELDS,
  createPatientRecord,
  createPlacedOrder,
  getOrder,
} from "../../__tests__/support/orders";
import { setUpTestServer } from "../../__tests__/support/test-server";

const server = setUpTestServer();
let clinician: Account;
let patientId: string;
let orderId: string;

beforeEach(async () => {
  clinician = await createClinician(server);
  patientId = (await createPatientRecord(clinician)).id;
  orderId = randomUUID();
});

function saveDraft(fields = {}, id = orderId) {
  return clinician.api.put(`/orders/${id}`).send({ patientId, ...fields });
}

test("a draft needs only a patient, and the server sets its own fields", async () => {
  const { body } = await saveDraft({
    status: "shipped",
    number: "ORD-1",
    clinicId: randomUUID(),
  });

  expect(body).toEqual({
    ...EMPTY_ORDER_FIELDS,
    id: orderId,
    number: null,
    status: "draft",
    channel: "clinic",
    revision: 0,
    clinicId: clinician.clinicId,
    clinicName: "Harbour Physio",
    patientId,
    patientName: "Maya Okafor",
    patientDateOfBirth: null,
    createdBy: clinician.id,
    createdByName: clinician.displayName,
    pressureScanId: null,
    carrier: null,
    trackingNumber: null,
    cancellationReason: null,
    hasUnreadFollowUp: false,
    retakeSlots: [],
    createdAt: body.updatedAt,
    submittedAt: null,
    updatedAt: expect.stringMatching(/Z$/),
  });
});

test("every field is stored as sent", async () => {
  const fields = {
    ...COMPLETE_FIELDS,
    shoeSizeScale: "women",
    concernNotes: "After long shifts\n🦶",
    weightKg: 64.3,
    neededBy: "2031-01-21",
    reference: "PO 4471",
  };

  await saveDraft(fields).expect(200);

  expect(await getOrder(clinician, orderId)).toMatchObject(fields);
});

test("a lower revision changes nothing", async () => {
  const { body: stored } = await saveDraft({
    revision: 5,
    prescription: "Newer",
  });

  await saveDraft({ revision: 4, prescription: "Older" }).expect(200, stored);
});

test("parallel first saves leave the highest revision", async () => {
  await Promise.all(
    [3, 6, 1, 5].map((revision) => saveDraft({ revision }).expect(200)),
  );

  expect(await getOrder(clinician, orderId)).toMatchObject({ revision: 6 });
});

test("refuses another clinic's patient", async () => {
  const patient = await createPatientRecord(await createClinician(server));

  await expectRefusal(
    saveDraft({ patientId: patient.id }),
    "patient_not_found",
  );
});

test("a prescription over the limit is refused instead of cut", async () => {
  const prescription = "🦶".repeat(LIMITS.noteLength);
  await saveDraft({ prescription }).expect(200);

  await expectRefusal(
    saveDraft({ prescription: `x${prescription}` }),
    "invalid",
  );

  expect(await getOrder(clinician, orderId)).toMatchObject({ prescription });
});

test("the draft limit holds under parallel saves", async () => {
  const length = LIMITS.draftsPerUser - 2;
  for (let index = 0; index < length; index += 1)
    await saveDraft({}, randomUUID()).expect(200);

  const responses = await Promise.all(
    [1, 2, 3].map(() => saveDraft({}, randomUUID())),
  );

  expect(responses.map(getOutcome).sort()).toEqual(["draft_limit", "ok", "ok"]);
});

test("a placed order can be neither edited nor deleted", async () => {
  const { id } = await createPlacedOrder(clinician);

  await expectRefusal(saveDraft({}, id), "order_submitted");
  await expectRefusal(clinician.api.delete(`/orders/${id}`), "order_submitted");
});
