import { CONSENT_VERSION } from "@solewright/domain";
import {
  createClinician,
  createColleague,
  createLabMember,
  createPatientAccount,
  signIn,
} from "../../__tests__/support/accounts";
import { expectRefusal } from "../../__tests__/support/assertions";
import {
  createDraft,
  createPlacedOrder,
  getOrder,
  getOwnPatient,
} from "../../__tests__/support/orders";
import { setUpTestServer } from "../../__tests__/support/test-server";

const server = setUpTestServer();

test("a patient's record follows their display name", async () => {
  const patient = await createPatientAccount(server);

  await patient.api
    .patch("/me")
    .send({ displayName: " Giorgos  Pappas " })
    .expect(200);

  expect(await getOwnPatient(patient)).toMatchObject({
    fullName: "Giorgos Pappas",
  });
});

test("consent keeps its version and the time at which it was first given", async () => {
  const { api } = await createPatientAccount(server);
  const giveConsent = () =>
    api.put("/me/consent").send({ version: CONSENT_VERSION });
  const { body: user } = await giveConsent();

  server.clockOffset = { minutes: 5 };

  expect(user).toMatchObject({
    consentVersion: CONSENT_VERSION,
    consentedAt: expect.any(String),
  });
  await giveConsent().expect(200, user);
});

describe("deleting an account", () => {
  test("ends its sign-in", async () => {
    const { api, refreshToken } = await createClinician(server);

    await api.delete("/me").expect(204);

    await api.get("/me").expect(401);
    await server.api.post("/auth/refresh").send({ refreshToken }).expect(401);
  });

  test("leaves placed orders unchanged", async () => {
    const [patient, lab] = await Promise.all([
      createPatientAccount(server),
      createLabMember(server),
    ]);
    const order = await createPlacedOrder(patient);

    await patient.api.delete("/me").expect(204);

    expect(await getOrder(lab, order.id)).toEqual(order);
  });

  test("erases the drafts, name and address of someone who never ordered", async () => {
    const patient = await createPatientAccount(server);
    await createDraft(patient);

    await patient.api.delete("/me").expect(204);

    const { rows } = await server.pool.query(
      `SELECT u.email, u.display_name, p.full_name, o.id AS draft_id
       FROM users u JOIN patients p ON p.owner_user_id = u.id LEFT JOIN orders o ON o.created_by = u.id
       WHERE u.id = $1`,
      [patient.id],
    );
    expect(rows).toEqual([
      { email: null, display_name: "", full_name: "", draft_id: null },
    ]);
  });

  test("frees the address for a new account that sees none of the old orders", async () => {
    const patient = await createPatientAccount(server);
    const order = await createPlacedOrder(patient);
    await patient.api.delete("/me").expect(204);

    const successor = await signIn(server, {
      email: patient.email,
      role: "patient",
    });

    await expectRefusal(
      successor.api.get(`/orders/${order.id}`),
      "order_not_found",
    );
  });

  test("is refused to an owner who has colleagues", async () => {
    const owner = await createClinician(server);
    await createColleague(server, owner);

    await expectRefusal(owner.api.delete("/me"), "owner_must_transfer");
  });
});
