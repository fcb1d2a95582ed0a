import { randomUUID } from "node:crypto";
import type { SignInResult, VerifyCodeInput } from "@solewright/domain";
import supertest from "supertest";
import type { TestServer } from "./test-server";

export const ADDRESS = {
  recipient: "Harbour Physio",
  line1: "Altmarkt 18",
  city: "Dresden",
  postcode: "01067",
  country: "DE",
};

export type Account = Awaited<ReturnType<typeof signIn>>;

export function generateEmail() {
  return `${randomUUID()}@example.test`;
}

export function createClient(url: string, accessToken: string) {
  return supertest.agent(url).auth(accessToken, { type: "bearer" });
}

export async function requestCode(server: TestServer, email: string) {
  await server.api.post("/auth/code").send({ email }).expect(204);
  return server.inbox.getLatestCode(email)!;
}

export async function signIn(
  server: TestServer,
  { email = generateEmail(), ...input }: Partial<VerifyCodeInput>,
) {
  const code = await requestCode(server, email);
  const response = await server.api
    .post("/auth/verify")
    .send({ email, code, ...input })
    .expect(200);
  const { user, ...tokens }: SignInResult = response.body;
  return {
    ...user,
    ...tokens,
    api: createClient(server.url, tokens.accessToken),
  };
}

export function createPatientAccount(server: TestServer) {
  return signIn(server, { role: "patient", displayName: "George Pappas" });
}

/** The owner of a new clinic. */
export async function createClinician(
  server: TestServer,
  clinicName = "Harbour Physio",
): Promise<Account> {
  const account = await signIn(server, {
    role: "clinic",
    displayName: "Ana Ferreira",
  });
  const { body: clinic } = await account.api
    .post("/clinics")
    .send({ name: clinicName, defaultAddress: ADDRESS })
    .expect(201);
  return { ...account, clinicId: clinic.id };
}

export async function sendInvitation(
  inviter: Account,
  email = generateEmail(),
) {
  const { body } = await inviter.api
    .post("/invitations")
    .send({ email })
    .expect(201);
  return body;
}

export async function createColleague(server: TestServer, inviter: Account) {
  const { id, email } = await sendInvitation(inviter);
  return signIn(server, { email, invitationId: id, displayName: "Ben Adler" });
}

export async function createLabMember(server: TestServer) {
  const { id, email } = await server.inviteLabMember(generateEmail());
  return signIn(server, { email, invitationId: id, displayName: "Lena Vogt" });
}
