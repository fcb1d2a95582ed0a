import {
  toSearchTerms,
  type Clinic,
  type VerifyCodeInput,
} from "@solewright/domain";
import {
  signUpClinicOwner,
  signUpColleague,
  signUpLabMember,
  signUpUser,
  type Account,
} from "../../dev/backends/accounts";
import type { BackendDriver } from "../../dev/backends/backend-driver";
import { createMemoryDevice } from "../../dev/memory-device";
import { signInByCode, type Login } from "../../dev/test-logins";

type TestAccount = Account & Pick<Login, "email">;

export const CLINIC_ADDRESS = {
  recipient: "Harbour Physio",
  line1: "18 Quay Street",
  city: "Galway",
  postcode: "H91 X2P4",
  country: "IE",
};

/** Signs in through the app's own HTTP client, without recording consent. */
export async function signInByApi(
  backend: BackendDriver,
  email: string,
  signUpFields: Partial<VerifyCodeInput> = {},
): Promise<Omit<TestAccount, "client">> {
  const device = createMemoryDevice();
  const client = backend.createClient(device);
  const user = await signInByCode(client, backend.inbox, {
    email,
    ...signUpFields,
  });
  return { email, user, device, api: client.createUserApi(user.id) };
}

async function createAccount(
  defaultName: string,
  profile: Partial<Login>,
  signUp: (login: Login) => Promise<Account>,
): Promise<TestAccount> {
  const {
    displayName = defaultName,
    email = `${toSearchTerms(displayName).join(".")}@example.com`,
  } = profile;
  return { email, ...(await signUp({ email, displayName })) };
}

export function createClinicianWithoutClinic(
  backend: BackendDriver,
  profile: Partial<Login> = {},
): Promise<TestAccount> {
  return createAccount("Ana Ferreira", profile, (login) =>
    signUpUser(backend, { ...login, role: "clinic" }),
  );
}

export async function createClinician(
  backend: BackendDriver,
  {
    clinicName: name = "Harbour Physio",
    ...profile
  }: Partial<Login & { clinicName: string }> = {},
): Promise<TestAccount & { readonly clinic: Clinic }> {
  const defaultAddress = { ...CLINIC_ADDRESS, recipient: name };
  const account = await createAccount("Ana Ferreira", profile, (login) =>
    signUpClinicOwner(backend, login, { name, defaultAddress }),
  );
  return {
    ...account,
    clinic: await account.api.getClinic(account.user.clinicId!),
  };
}

export function createColleague(
  backend: BackendDriver,
  inviter: Account,
  profile: Partial<Login> = {},
): Promise<TestAccount> {
  return createAccount("Liam Byrne", profile, (login) =>
    signUpColleague(backend, login, inviter),
  );
}

export function createDirectPatient(
  backend: BackendDriver,
  profile: Partial<Login> = {},
): Promise<TestAccount> {
  return createAccount("George Pappas", profile, (login) =>
    signUpUser(backend, { ...login, role: "patient" }),
  );
}

export function createLabMember(
  backend: BackendDriver,
  profile: Partial<Login> = {},
): Promise<TestAccount> {
  return createAccount("Marta Keller", profile, (login) =>
    signUpLabMember(backend, login),
  );
}
