import type { SignInResult } from "@solewright/domain";
import type { Device } from "../device";
import { createEmitter } from "../emitter";
import { createCredentialManager } from "./credential-manager";
import { createHttpTransport } from "./http-transport";
import { createHttpUserApi } from "./http-user-api";
import type { SolewrightApi } from "./solewright-api";

const SIGN_OUT_TIMEOUT_MS = 3000;

interface HttpApiOptions {
  /** The origin, without a trailing slash. */
  readonly serverUrl: string;
  readonly device: Pick<Device, "files" | "secrets" | "instances">;
}

export function createHttpApi({
  serverUrl,
  device: { files, secrets, instances },
}: HttpApiOptions): SolewrightApi {
  const sessionExpired = createEmitter();
  const unreachable = createEmitter();
  const transport = createHttpTransport({
    serverUrl,
    files,
    onUnreachable: unreachable.emit,
  });

  function postJson<Reply>(
    url: string,
    data: unknown,
    timeout?: number,
  ): Promise<Reply> {
    return transport.sendRequest<Reply>({ method: "POST", url, data, timeout });
  }

  const credentials = createCredentialManager({
    secrets,
    instances,
    requestRefresh: (refreshToken) =>
      postJson("/auth/refresh", { refreshToken }),
    onExpired: sessionExpired.emit,
  });

  return {
    checkHealth: transport.checkHealth,
    onUnreachable: unreachable.subscribe,
    onSessionExpired: sessionExpired.subscribe,

    requestCode: (email) => postJson("/auth/code", { email }),

    async verifyCode(input) {
      const { user, accessToken, refreshToken } = await postJson<SignInResult>(
        "/auth/verify",
        input,
      );
      await credentials.replaceCredentials({
        userId: user.id,
        accessToken,
        refreshToken,
      });
      return user;
    },

    async getSignedInUserId() {
      return (await credentials.loadCredentials())?.userId ?? null;
    },

    async signOut() {
      const stored = await credentials.loadCredentials();
      if (!stored) return;
      await credentials.replaceCredentials(null);
      await postJson(
        "/auth/sign-out",
        { refreshToken: stored.refreshToken },
        SIGN_OUT_TIMEOUT_MS,
      ).catch(() => {
        // The only copy of the tokens is gone, and the server expires them when idle.
      });
    },

    createUserApi: (userId) =>
      createHttpUserApi({
        serverUrl,
        files,
        transport,
        runAuthorized: (call) => credentials.runAuthorized(userId, call),
      }),
  };
}
