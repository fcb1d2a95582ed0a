import type { TokenPair } from "@solewright/domain";
import {
  createClient,
  createPatientAccount,
  signIn,
  type Account,
} from "../../__tests__/support/accounts";
import { expectRefusal } from "../../__tests__/support/assertions";
import { setUpTestServer } from "../../__tests__/support/test-server";

const server = setUpTestServer();
let first: Account;

beforeEach(async () => {
  first = await createPatientAccount(server);
});

function sendRefresh({ refreshToken }: TokenPair) {
  return server.api.post("/auth/refresh").send({ refreshToken });
}

async function rotateTokens(tokens: TokenPair): Promise<TokenPair> {
  return (await sendRefresh(tokens).expect(200)).body;
}

function requestProfile({ accessToken }: TokenPair) {
  return createClient(server.url, accessToken).get("/me");
}

test("an access token expires after 15 minutes and a refresh replaces it", async () => {
  server.clockOffset = { minutes: 15 };

  await expectRefusal(requestProfile(first), "unauthenticated");
  await requestProfile(await rotateTokens(first)).expect(200);
});

test("a refresh whose reply was lost can be repeated", async () => {
  await rotateTokens(first);

  const second = await rotateTokens(first);

  await requestProfile(second).expect(200);
  await sendRefresh(second).expect(200);
});

test("requests in flight with the previous access token still succeed", async () => {
  await requestProfile(await rotateTokens(first)).expect(200);

  await requestProfile(first).expect(200);
});

test.each([
  ["a request", requestProfile],
  ["a refresh", sendRefresh],
])(
  "reusing a refresh token after its successor made %s ends the session",
  async (_name, useTokens) => {
    const second = await rotateTokens(first);
    await useTokens(second).expect(200);

    await expectRefusal(sendRefresh(first), "unauthenticated");

    await expectRefusal(requestProfile(second), "unauthenticated");
  },
);

test("a session ends after 30 idle days", async () => {
  server.clockOffset = { days: 30 };

  await expectRefusal(sendRefresh(first), "unauthenticated");
});

test("each refresh restarts the idle period", async () => {
  server.clockOffset = { days: 29 };
  const second = await rotateTokens(first);

  server.clockOffset = { days: 58 };

  await sendRefresh(second).expect(200);
});

test("signing out ends that session and no other", async () => {
  const otherDevice = await signIn(server, { email: first.email });

  await server.api
    .post("/auth/sign-out")
    .send({ refreshToken: first.refreshToken })
    .expect(204);

  await requestProfile(first).expect(401);
  await sendRefresh(first).expect(401);
  await requestProfile(otherDevice).expect(200);
});

test("a refresh token is not accepted as an access token", async () => {
  await requestProfile({ ...first, accessToken: first.refreshToken }).expect(
    401,
  );
});
