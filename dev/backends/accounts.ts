import {
  CONSENT_VERSION,
  type ClinicInput,
  type Media,
  type User,
  type VerifyCodeInput,
} from "@solewright/domain";
import { v4 as createUuid } from "uuid";
import type {
  MediaUpload,
  SolewrightApi,
  UserApi,
} from "../../app/src/core/api/solewright-api";
import { createMemoryDevice, type MemoryDevice } from "../memory-device";
import { signInByCode, type Login } from "../test-logins";
import type { BackendDriver } from "./backend-driver";

/** A user who has consented and is signed in on a device of their own. */
export interface Account<Client extends SolewrightApi = SolewrightApi> {
  readonly user: User;
  readonly api: UserApi;
  readonly client: Client;
  readonly device: MemoryDevice;
}

export async function signUpUser<Client extends SolewrightApi>(
  driver: BackendDriver<Client>,
  input: Omit<VerifyCodeInput, "code">,
): Promise<Account<Client>> {
  const device = createMemoryDevice();
  const client = driver.createClient(device);
  const { id } = await signInByCode(client, driver.inbox, input);
  const api = client.createUserApi(id);
  return {
    user: await api.recordConsent(CONSENT_VERSION),
    api,
    client,
    device,
  };
}

export async function signUpClinicOwner<Client extends SolewrightApi>(
  driver: BackendDriver<Client>,
  login: Login,
  clinic: ClinicInput,
): Promise<Account<Client>> {
  const account = await signUpUser(driver, { ...login, role: "clinic" });
  await account.api.createClinic(clinic);
  return { ...account, user: await account.api.getCurrentUser() };
}

export async function signUpColleague<Client extends SolewrightApi>(
  driver: BackendDriver<Client>,
  login: Login,
  inviter: Account,
): Promise<Account<Client>> {
  const { id } = await inviter.api.sendInvitation(login.email);
  return signUpUser(driver, { ...login, invitationId: id });
}

export async function signUpLabMember<Client extends SolewrightApi>(
  driver: BackendDriver<Client>,
  login: Login,
): Promise<Account<Client>> {
  const { id } = await driver.inviteLabMember(login.email);
  return signUpUser(driver, { ...login, invitationId: id });
}

export async function uploadFile(
  { api, device }: Account,
  orderId: string,
  file: Blob,
  fields: Pick<MediaUpload, "kind"> & Partial<MediaUpload>,
): Promise<Media> {
  const id = createUuid();
  const path = `uploads/${id}`;
  await device.files.writeBlob(path, file);
  return api.uploadMedia(orderId, { id, path, mime: "image/jpeg", ...fields });
}
