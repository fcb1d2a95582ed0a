/** @jest-environment node */
import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { createMemoryDevice } from "../../../../../dev/memory-device";
import { createHttpApi } from "../http-api";

const UNAUTHENTICATED = [401, { code: "unauthenticated", message: "Sign in." }];
const NEW_TOKENS = [200, { accessToken: "new", refreshToken: "new" }];
const DROP_CONNECTION = [];

let server;
afterEach(() => {
  server.closeAllConnections();
  server.close();
});

/** Signs in to a scripted server. `getReply` returns a status and a body for each later request. */
async function signInTo(getReply) {
  const requests = [];
  server = createServer(async (message, response) => {
    const request = {
      url: message.url,
      token: message.headers.authorization,
      body: await text(message),
    };
    requests.push(request);
    const [status, body] =
      request.url === "/auth/verify"
        ? [
            200,
            {
              accessToken: "old",
              refreshToken: "old",
              user: { id: JSON.parse(request.body).email },
            },
          ]
        : await getReply(request);
    if (!status) return response.destroy();
    response
      .writeHead(status)
      .end(typeof body === "string" ? body : JSON.stringify(body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const device = createMemoryDevice();
  const client = createHttpApi({
    serverUrl: `http://127.0.0.1:${server.address().port}`,
    device,
  });
  await client.verifyCode({ email: "ana" });
  return { client, device, requests, api: client.createUserApi("ana") };
}

function replyAfterTokenExpiry(refreshReply) {
  return ({ url, token, body }) => {
    if (url === "/auth/refresh") return refreshReply;
    return token === "Bearer new" ? [200, { body }] : UNAUTHENTICATED;
  };
}

describe("token refresh", () => {
  it("shares one refresh between parallel 401s and a late one", async () => {
    const getReply = replyAfterTokenExpiry(NEW_TOKENS);
    const { api, requests } = await signInTo(async (request) => {
      if (request.url === "/team") await parallelRequests;
      return getReply(request);
    });

    const parallelRequests = Promise.all(
      Array.from({ length: 6 }, () => api.getCurrentUser()),
    );
    await api.getTeam();

    expect(requests.filter(({ url }) => url === "/auth/refresh")).toHaveLength(
      1,
    );
  });

  it("resends a multipart body intact", async () => {
    const { api, device } = await signInTo(replyAfterTokenExpiry(NEW_TOKENS));
    await device.files.writeText("photo.jpg", "photo bytes");

    const reply = await api.uploadMedia("order", {
      id: "media",
      kind: "shoe",
      mime: "image/jpeg",
      path: "photo.jpg",
    });

    expect(reply.body).toContain("photo bytes");
  });

  it("downloads a thumbnail with an expired token", async () => {
    const { api, device } = await signInTo(replyAfterTokenExpiry(NEW_TOKENS));

    await api.downloadMedia("media", "thumb", "thumb.jpg");

    expect(await device.files.exists("thumb.jpg")).toBe(true);
  });

  it.each([
    ["a lost reply", DROP_CONNECTION],
    ["a server error", [500, { code: "internal", message: "Failed." }]],
    ["a proxy's own 401", [401, "<h1>Proxy login</h1>"]],
  ])(
    "stays signed in when the refresh meets %s",
    async (_name, refreshReply) => {
      const { api, client } = await signInTo(
        replyAfterTokenExpiry(refreshReply),
      );

      await expect(api.getCurrentUser()).rejects.toThrow();

      expect(await client.getSignedInUserId()).toBe("ana");
    },
  );

  it("ends the session when the server refuses the refresh", async () => {
    const { api, client } = await signInTo(() => UNAUTHENTICATED);
    const onExpired = jest.fn();
    client.onSessionExpired(onExpired);

    await expect(api.getCurrentUser()).rejects.toThrow();

    expect(onExpired).toHaveBeenCalledTimes(1);
  });
});

it("never sends one user's call with the next user's token", async () => {
  const { api, client } = await signInTo(() => [200, {}]);

  await client.verifyCode({ email: "liam" });

  await expect(api.getCurrentUser()).rejects.toMatchObject({
    code: "unauthenticated",
  });
});

it.each([
  ["a proxy's 413", [413, "<h1>Too large</h1>"], "body_too_large"],
  ["a proxy's 502", [502, "<h1>Bad gateway</h1>"], "unavailable"],
  ["a captive portal's 200", [200, "<h1>Hotel Wi-Fi</h1>"], "unreachable"],
  ["a dropped connection", DROP_CONNECTION, "unreachable"],
])("reports %s as a known error", async (_name, reply, code) => {
  const { api } = await signInTo(() => reply);

  await expect(api.getCurrentUser()).rejects.toMatchObject({ code });
});

it("keeps the message of an error code that it does not know", async () => {
  const { api } = await signInTo(() => [
    409,
    { code: "on_hold", message: "This order is on hold." },
  ]);

  await expect(api.getOrder("order")).rejects.toMatchObject({
    status: 409,
    message: "This order is on hold.",
  });
});
