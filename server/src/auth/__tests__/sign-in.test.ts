import { SIGN_IN_CODE_MAX_ATTEMPTS } from "@solewright/domain";
import {
  createPatientAccount,
  generateEmail,
  requestCode,
  signIn,
} from "../../__tests__/support/accounts";
import { expectRefusal, getOutcome } from "../../__tests__/support/assertions";
import { setUpTestServer } from "../../__tests__/support/test-server";

const server = setUpTestServer();
let email: string;
let code: string;

beforeEach(async () => {
  email = generateEmail();
  code = await requestCode(server, email);
});

function verifyCode(input = {}) {
  return server.api
    .post("/auth/verify")
    .send({ email, code, role: "clinic", ...input });
}

function verifyWrongCode() {
  return verifyCode({ code: code === "00000000" ? "11111111" : "00000000" });
}

test("a mailed code signs a new clinician in", async () => {
  const { body } = await verifyCode({ displayName: "Ann" }).expect(200);

  expect(body.user).toEqual({
    id: expect.any(String),
    role: "clinician",
    email,
    clinicId: null,
    displayName: "Ann",
    consentVersion: null,
    consentedAt: null,
    createdAt: new Date(body.user.createdAt).toISOString(),
  });
});

test("an address with capitals and spaces reaches the same account", async () => {
  const first = await signIn(server, {
    email: " Ann@Example.com ",
    role: "clinic",
  });
  const second = await signIn(server, { email: "ann@example.com" });

  expect(second.id).toBe(first.id);
});

test("accepts a code pasted with a space and a newline", async () => {
  await verifyCode({ code: `${code.slice(0, 4)} ${code.slice(4)}\n` }).expect(
    200,
  );
});

test("an existing account keeps its role", async () => {
  const patient = await createPatientAccount(server);

  expect(
    await signIn(server, { email: patient.email, role: "clinic" }),
  ).toMatchObject({ role: "patient" });
});

test("nobody can sign up as the lab", async () => {
  await expectRefusal(verifyCode({ role: "manufacturer" }), "invalid");
});

test("a new address without a role is shown its invitations and keeps its code", async () => {
  const { id } = await server.inviteLabMember(email);

  const { details } = await expectRefusal(
    verifyCode({ role: undefined }),
    "role_required",
  );

  expect(details.invitations).toEqual([{ id, role: "manufacturer" }]);
  await verifyCode().expect(200);
});

test("an invitation is not taken unless chosen", async () => {
  await server.inviteLabMember(email);

  const { body } = await verifyCode({ role: "patient" });

  expect(body.user.role).toBe("patient");
});

test("a code works once, even when sent twice at the same time", async () => {
  const responses = await Promise.all([verifyCode(), verifyCode()]);

  expect(responses.map(getOutcome).sort()).toEqual(["code_expired", "ok"]);
});

test("a code expires after 10 minutes", async () => {
  server.clockOffset = { minutes: 10 };

  await expectRefusal(verifyCode(), "code_expired");
});

test("a new code replaces the previous one", async () => {
  await requestCode(server, email);

  await expectRefusal(verifyCode(), "code_invalid");
});

test("the last permitted attempt can succeed", async () => {
  await Promise.all(
    Array.from({ length: SIGN_IN_CODE_MAX_ATTEMPTS - 1 }, verifyWrongCode),
  );

  await verifyCode().expect(200);
});

test("parallel guesses cannot exceed the attempt limit", async () => {
  const responses = await Promise.all(
    Array.from({ length: 12 }, verifyWrongCode),
  );

  const checkedGuesses = responses.filter(
    (response) => getOutcome(response) === "code_invalid",
  );
  expect(checkedGuesses).toHaveLength(SIGN_IN_CODE_MAX_ATTEMPTS);
  await expectRefusal(verifyCode(), "code_expired");
});

test("refuses an address that smuggles in a second recipient", async () => {
  const request = server.api
    .post("/auth/code")
    .send({ email: "a@example.test\r\nBcc: b@example.test" });

  await expectRefusal(request, "invalid");
});
