import { CONSENT_VERSION, toSearchTerms } from "@solewright/domain";
import { createHttpApi } from "../../app/src/core/api/http-api";
import { createMemoryDevice } from "../../dev/memory-device";

export const CLINIC_ADDRESS = {
  recipient: "Harbour Physio",
  line1: "18 Quay Street",
  city: "Galway",
  postcode: "H91 X2P4",
  country: "IE",
};

/** Signs in through the app's own HTTP client, with the code from the inbox. */
export async function signInByApi(backend, email, signUpFields = {}) {
  const device = createMemoryDevice();
  const client = createHttpApi({ serverUrl: backend.url, device });
  await client.requestCode(email);
  const user = await client.verifyCode({
    email,
    code: backend.inbox.getLatestCode(email),
    ...signUpFields,
  });
  return { email, user, device, api: client.createUserApi(user.id) };
}

function toEmail(displayName) {
  return `${toSearchTerms(displayName).join(".")}@example.com`;
}

async function signUp(backend, email, signUpFields) {
  const account = await signInByApi(backend, email, signUpFields);
  return { ...account, user: await account.api.recordConsent(CONSENT_VERSION) };
}

export function createClinicianWithoutClinic(
  backend,
  { displayName = "Ana Ferreira", email = toEmail(displayName) } = {},
) {
  return signUp(backend, email, { role: "clinic", displayName });
}

export async function createClinician(
  backend,
  { clinicName = "Harbour Physio", ...profile } = {},
) {
  const account = await createClinicianWithoutClinic(backend, profile);
  const clinic = await account.api.createClinic({
    name: clinicName,
    defaultAddress: { ...CLINIC_ADDRESS, recipient: clinicName },
  });
  return { ...account, clinic, user: await account.api.getCurrentUser() };
}

export async function createColleague(
  backend,
  inviter,
  { displayName = "Liam Byrne", email = toEmail(displayName) } = {},
) {
  const invitation = await inviter.api.sendInvitation(email);
  return signUp(backend, email, { invitationId: invitation.id, displayName });
}

export function createDirectPatient(
  backend,
  { displayName = "George Pappas", email = toEmail(displayName) } = {},
) {
  return signUp(backend, email, { role: "patient", displayName });
}

export async function createLabMember(
  backend,
  { displayName = "Marta Keller", email = toEmail(displayName) } = {},
) {
  const invitation = await backend.inviteLabMember(email);
  return signUp(backend, email, { invitationId: invitation.id, displayName });
}
