import { randomUUID } from "node:crypto";
import { jest } from "@jest/globals";
import { CONSENT_VERSION, SIGN_IN_CODE_MAX_ATTEMPTS } from "@solewright/domain";
import { addMinutes } from "date-fns";
import { createMemoryDevice } from "../../../memory-device";
import { fetchSignInCode } from "../../../test-logins";
import {
  createLogin,
  describeContract,
  expectRefusal,
  placeOrder,
} from "./contract-support";

describeContract("accounts", (context) => {
  async function requestCode(email = context.patient.user.email) {
    const client = context.driver.createClient(createMemoryDevice());
    const code = await fetchSignInCode(client, context.driver.inbox, email);
    const wrongCode = code === "00000000" ? "11111111" : "00000000";
    return { client, email, code, wrongCode };
  }

  test("the health check needs no sign-in", async () => {
    const client = context.driver.createClient(createMemoryDevice());
    await expect(client.checkHealth()).resolves.toBeUndefined();
  });

  test("sign-up stores the role, name and consent", async () => {
    expect(await context.patient.api.getCurrentUser()).toEqual({
      id: expect.any(String),
      role: "patient",
      email: context.patient.user.email,
      clinicId: null,
      displayName: "Pat",
      consentVersion: CONSENT_VERSION,
      consentedAt: expect.any(String),
      createdAt: expect.any(String),
    });
  });

  test("an unknown consent version is invalid", async () => {
    await expectRefusal(context.patient.api.recordConsent(99), "invalid");
  });

  test("a malformed address gets no code", async () => {
    await expectRefusal(context.patient.client.requestCode("ann@"), "invalid");
  });

  test("a pasted address and code sign in to the same account", async () => {
    const { client, email, code } = await requestCode();
    await client.verifyCode({
      email: ` ${email.toUpperCase()} `,
      code: `${code.slice(0, 4)} ${code.slice(4)}\n`,
    });
    expect(await client.getSignedInUserId()).toBe(context.patient.user.id);
  });

  test("a new address must choose a role and can then reuse its code", async () => {
    const { client, email, code } = await requestCode(createLogin("New").email);
    await expectRefusal(client.verifyCode({ email, code }), "role_required");
    expect(
      await client.verifyCode({ email, code, role: "clinic" }),
    ).toMatchObject({ role: "clinician", clinicId: null });
  });

  test("a code works once", async () => {
    const { client, email, code } = await requestCode();
    await client.verifyCode({ email, code });
    await expectRefusal(client.verifyCode({ email, code }), "code_expired");
  });

  test("a code expires", async () => {
    const { client, email, code } = await requestCode();
    context.clock.setTime(addMinutes(new Date(), 11));
    await expectRefusal(client.verifyCode({ email, code }), "code_expired");
  });

  test("wrong attempts use up a code", async () => {
    const { client, email, code, wrongCode } = await requestCode();
    for (let attempt = 0; attempt < SIGN_IN_CODE_MAX_ATTEMPTS; attempt++) {
      await expectRefusal(
        client.verifyCode({ email, code: wrongCode }),
        "code_invalid",
      );
    }
    await expectRefusal(client.verifyCode({ email, code }), "code_expired");
  });

  test("calls are refused after sign-out", async () => {
    const { client, api } = context.patient;
    await client.signOut();
    await expectRefusal(api.getCurrentUser(), "unauthenticated");
  });

  test("renaming a patient account renames its patient record", async () => {
    const { api } = context.patient;
    await api.updateProfile({ displayName: " Patricia  Lee " });
    expect((await api.listPatients({})).items).toMatchObject([
      { fullName: "Patricia Lee" },
    ]);
  });

  test("a new patient account's record has no e-mail address", async () => {
    expect((await context.patient.api.listPatients({})).items).toMatchObject([
      { email: null },
    ]);
  });

  test("an earlier order shows a renamed user's new name", async () => {
    const { api } = context.clinician;
    const { id } = await placeOrder(context.clinician);
    await api.addFollowUp(id, { id: randomUUID(), note: "A note" });
    const payment = await api.recordPayment(id, {
      id: randomUUID(),
      amountMinor: 1,
      currency: "EUR",
      method: "cash",
      paidOn: "2025-03-01",
    });
    await api.voidPayment(id, payment.id, "Typo");

    await api.updateProfile({ displayName: "Clea" });

    expect(await context.lab.api.getOrder(id)).toMatchObject({
      createdByName: "Clea",
      statusEvents: [{ byName: "Clea" }],
      followUps: [{ authorName: "Clea" }],
      payments: [{ recordedByName: "Clea", voidedByName: "Clea" }],
    });
  });

  test("the session of a deleted account expires", async () => {
    const { client, api } = context.patient;
    const onExpired = jest.fn();
    client.onSessionExpired(onExpired);
    await api.deleteAccount();
    await expectRefusal(api.getCurrentUser(), "unauthenticated");
    expect(onExpired).toHaveBeenCalledTimes(1);
  });

  test("placed orders outlive their account", async () => {
    const { patient, lab } = context;
    const { id } = await placeOrder(patient);
    await patient.api.deleteAccount();
    expect(await lab.api.getOrder(id)).toMatchObject({
      patientName: "Pat",
      status: "submitted",
    });
  });
});
