import type { Role, User, VerifyCodeInput } from "@solewright/domain";
import type { AuthApi } from "../app/src/core/api/solewright-api";
import { findSignInCode, type Inbox } from "./inbox";

export interface Login {
  readonly email: string;
  readonly displayName: string;
}

export const TEST_LOGINS: Readonly<Record<Role, Login>> = {
  clinician: {
    email: "ana@harbourphysio.example",
    displayName: "Ana Ferreira",
  },
  patient: { email: "margaret@home.example", displayName: "Margaret Keane" },
  manufacturer: {
    email: "jonas@corriblab.example",
    displayName: "Jonas Weber",
  },
};

/** Requests a sign-in code for `email` and reads it from `inbox`. */
export async function fetchSignInCode(
  api: AuthApi,
  inbox: Inbox,
  email: string,
): Promise<string> {
  await api.requestCode(email);
  const messages = await inbox.listMessages();
  const code = findSignInCode(messages.filter(({ to }) => to === email));
  if (!code) throw new Error(`The inbox has no sign-in code for ${email}`);
  return code;
}

export async function signInByCode(
  api: AuthApi,
  inbox: Inbox,
  input: Omit<VerifyCodeInput, "code">,
): Promise<User> {
  const code = await fetchSignInCode(api, inbox, input.email);
  return api.verifyCode({ ...input, code });
}
