import { randomUUID } from "node:crypto";
import {
  ADDRESS,
  createClinician,
  createColleague,
  createPatientAccount,
  type Account,
} from "../../__tests__/support/accounts";
import { expectRefusal, getOutcome } from "../../__tests__/support/assertions";
import {
  createCompleteDraft,
  createDraft,
  createPatientRecord,
  createPlacedOrder,
  getOwnPatient,
  moveOrder,
} from "../../__tests__/support/orders";
import { setUpTestServer } from "../../__tests__/support/test-server";

const server = setUpTestServer();
let clinician: Account;

beforeEach(async () => {
  clinician = await createClinician(server);
});

function createPatients(...names: string[]) {
  return Promise.all(
    names.map((fullName) => createPatientRecord(clinician, { fullName })),
  );
}

async function searchNames(query: object) {
  const { body } = await clinician.api
    .post("/patients/search")
    .send(query)
    .expect(200);
  return body.items.map(({ fullName }) => fullName);
}

function deletePatient(patientId: string) {
  return clinician.api.delete(`/patients/${patientId}`);
}

test("a resent patient is stored once", async () => {
  const patient = await createPatientRecord(clinician, {
    dateOfBirth: "1980-03-01",
    address: ADDRESS,
  });

  await clinician.api
    .put(`/patients/${patient.id}`)
    .send(patient)
    .expect(200, patient);

  await clinician.api
    .get("/patients")
    .expect(200, { items: [patient], nextCursor: null });
});

test.each([
  ["chloe", ["Chloé Martin"]],
  ["MARTIN, chl", ["Chloé Martin"]],
  ["o'brien", ["Seán O’Brien"]],
  ["花", ["山田 花子"]],
  ["50%", []],
  ["_", []],
  ["\\", []],
])("searching for %s finds %j", async (text, expectedNames) => {
  await createPatients("Chloé Martin", "Seán O’Brien", "山田 花子", "Room 501");

  expect(await searchNames({ text })).toEqual(expectedNames);
});

describe("paging", () => {
  test("continues in name order after the page's last patient is deleted", async () => {
    await createPatients("Zoe", "Émile", "adam", "Fay");
    const { body: firstPage } = await clinician.api.get("/patients?limit=2");

    await deletePatient(firstPage.items[1].id).expect(204);

    expect(await searchNames({ cursor: firstPage.nextCursor })).toEqual([
      "Fay",
      "Zoe",
    ]);
  });

  test("keeps names out of the cursor", async () => {
    await createPatients("achterberg", "Zoe");

    const { body } = await clinician.api.get("/patients?limit=1");

    const decoded = body.nextCursor
      .split(".")
      .map((part) => Buffer.from(part, "base64url").toString());
    expect([body.nextCursor, ...decoded].join()).not.toContain("achterberg");
  });

  test("refuses a cursor that the server did not make", async () => {
    await expectRefusal(clinician.api.get("/patients?cursor=abc"), "invalid");
  });
});

describe("deleting a patient", () => {
  test("deletes the caller's drafts too", async () => {
    const draft = await createCompleteDraft(clinician);

    await deletePatient(draft.patientId).expect(204);

    await clinician.api.get(`/orders/${draft.id}`).expect(404);
  });

  test("is refused after even a cancelled order, and then keeps the drafts", async () => {
    const { id, patientId } = await createPlacedOrder(clinician);
    await moveOrder(clinician, id, "cancelled").expect(200);
    const draft = await createDraft(clinician, { patientId });

    await expectRefusal(deletePatient(patientId), "patient_has_orders");

    await clinician.api.get(`/orders/${draft.id}`).expect(200);
  });

  test("names the colleague whose draft blocks it", async () => {
    const colleague = await createColleague(server, clinician);
    const { patientId } = await createDraft(colleague);

    const { message } = await expectRefusal(
      deletePatient(patientId),
      "patient_has_draft",
    );

    expect(message).toContain(colleague.displayName);
  });

  test("at the moment of a submit lets exactly one of the two succeed", async () => {
    for (let round = 0; round < 8; round += 1) {
      const { id, patientId } = await createCompleteDraft(clinician);
      const requests = [
        moveOrder(clinician, id, "submitted"),
        deletePatient(patientId),
      ];

      const responses = await Promise.all(
        round % 2 === 0 ? requests : requests.reverse(),
      );

      expect([
        ["ok", "patient_has_orders"],
        ["ok", "order_not_found"],
      ]).toContainEqual(responses.map(getOutcome).sort());
    }
  });
});

describe("a patient account", () => {
  test("saves its address but keeps its account's name", async () => {
    const account = await createPatientAccount(server);
    const patient = await getOwnPatient(account);

    await account.api
      .put(`/patients/${patient.id}`)
      .send({ fullName: "Someone Else", address: ADDRESS })
      .expect(200, { ...patient, address: ADDRESS });
  });

  test("cannot create a second record", async () => {
    const { api } = await createPatientAccount(server);

    await expectRefusal(
      api.put(`/patients/${randomUUID()}`).send({ fullName: "Second" }),
      "patient_not_found",
    );
  });
});

test("changedWithinMs lists an edited patient and omits an unchanged one", async () => {
  const [editedId, unchangedId] = [randomUUID(), randomUUID()];
  await server.pool.query(
    `INSERT INTO patients (id, clinic_id, owner_user_id, full_name, search_key, updated_at)
     SELECT unnest($1::uuid[]), $2, $3, 'Old Name', 'old name', now() - interval '1 day'`,
    [[editedId, unchangedId], clinician.clinicId, clinician.id],
  );

  await clinician.api
    .put(`/patients/${editedId}`)
    .send({ fullName: "New Name" })
    .expect(200);

  expect(await searchNames({ changedWithinMs: 3_600_000 })).toEqual([
    "New Name",
  ]);
});
