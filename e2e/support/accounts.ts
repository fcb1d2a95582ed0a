import { toSearchTerms } from "@solewright/domain";
import {
  signUpClinicOwner,
  signUpColleague,
  signUpLabMember,
  signUpUser,
} from "../../dev/backends/accounts";
import { createMemoryDevice } from "../../dev/memory-device";
import { signInByCode } from "../../dev/test-logins";

export const CLINIC_ADDRESS = {
  recipient: "Harbour Physio",
  line1: "18 Quay Street",
  city: "Galway",
  postcode: "H91 X2P4",
  country: "IE",
};

/** Signs in through the app's own HTTP client, without recording consent. */
export async function signInByApi(backend, email, signUpFields = {}) {
  const device = createMemoryDevice();
  const client = backend.createClient(device);
  const user = await signInByCode(client, backend.inbox, {
    email,
    ...signUpFields,
  });
  return { email, user, device, api: client.createUserApi(user.id) };
}

async function createAccount(defaultName, profile, signUp) {
  const {
    displayName = defaultName,
    email = `${toSearchTerms(displayName).join(".")}@example.com`,
  } = profile;
  return { email, ...(await signUp({ email, displayName })) };
}

export function createClinicianWithoutClinic(backend, profile = {}) {
  return createAccount("Ana Ferreira", profile, (login) =>
    signUpUser(backend, { ...login, role: "clinic" }),
  );
}

export async function createClinician(
  backend,
  { clinicName: name = "Harbour Physio", ...profile } = {},
) {
  const defaultAddress = { ...CLINIC_ADDRESS, recipient: name };
  const account = await createAccount("Ana Ferreira", profile, (login) =>
    signUpClinicOwner(backend, login, { name, defaultAddress }),
  );
  return {
    ...account,
    clinic: await account.api.getClinic(account.user.clinicId),
  };
}

export function createColleague(backend, inviter, profile = {}) {
  return createAccount("Liam Byrne", profile, (login) =>
    signUpColleague(backend, login, inviter),
  );
}

export function createDirectPatient(backend, profile = {}) {
  return createAccount("George Pappas", profile, (login) =>
    signUpUser(backend, { ...login, role: "patient" }),
  );
}

export function createLabMember(backend, profile = {}) {
  return createAccount("Marta Keller", profile, (login) =>
    signUpLabMember(backend, login),
  );
}
