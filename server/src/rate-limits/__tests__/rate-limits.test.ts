import supertest from "supertest";
import {
  createClient,
  createClinician,
  createPatientAccount,
  generateEmail,
  sendInvitation,
} from "../../__tests__/support/accounts";
import { expectRefusal } from "../../__tests__/support/assertions";
import { setUpTestServer } from "../../__tests__/support/test-server";
import { RATE_LIMITS, type RateLimitName } from "../rate-limits";

const server = setUpTestServer({ rateLimits: RATE_LIMITS });

function requestCodeFrom(url: string, email: string, ipAddress = "192.0.2.1") {
  return supertest(url)
    .post("/auth/code")
    .set({ "X-Forwarded-Proto": "https", "X-Forwarded-For": ipAddress })
    .send({ email });
}

function exhaustLimit(
  name: RateLimitName,
  sendRequest: (index: number) => PromiseLike<unknown>,
) {
  return Promise.all(
    Array.from({ length: RATE_LIMITS[name].maxCount }, (_, index) =>
      sendRequest(index),
    ),
  );
}

function startBehindProxy(rateLimits = RATE_LIMITS) {
  return server.startInstance({
    rateLimits,
    transport: { kind: "proxy", hopCount: 1 },
  });
}

function allowOnce(name: RateLimitName) {
  return { ...RATE_LIMITS, [name]: { maxCount: 1, windowSeconds: 3600 } };
}

test("all instances share the code limit and say when to retry", async () => {
  const second = await server.startInstance({ rateLimits: RATE_LIMITS });
  const email = generateEmail();
  await exhaustLimit("codesPerEmailAndIp", () =>
    requestCodeFrom(server.url, email).expect(204),
  );

  const { body, headers } = await requestCodeFrom(second.url, email).expect(
    429,
  );

  expect(headers["retry-after"]).toBe(String(body.details.retryAfterSeconds));
});

test("one IP address cannot lock an e-mail address out for others", async () => {
  const { url } = await startBehindProxy();
  const email = generateEmail();
  await exhaustLimit("codesPerEmail", () => requestCodeFrom(url, email));

  await requestCodeFrom(url, email, "192.0.2.2").expect(204);
});

test("limits codes for one e-mail address across IP addresses", async () => {
  const { url } = await startBehindProxy();
  const email = generateEmail();
  await exhaustLimit("codesPerEmail", (index) =>
    requestCodeFrom(url, email, `198.51.100.${index}`).expect(204),
  );

  await expectRefusal(requestCodeFrom(url, email), "rate_limited");
});

test("limits codes by the IP address that the proxy reports, not one that the client claims", async () => {
  const { url } = await startBehindProxy(allowOnce("codesPerIp"));
  await requestCodeFrom(url, generateEmail(), "203.0.113.7").expect(204);

  await expectRefusal(
    requestCodeFrom(url, generateEmail(), "203.0.113.8, 203.0.113.7"),
    "rate_limited",
  );
});

test.each([
  ["2001:db8:0:1::1", "2001:DB8:0:1:ffff::2", 429],
  ["2001:db8:0:2::1", "2001:db8:0:3::1", 204],
  ["203.0.113.20", "::ffff:203.0.113.20", 429],
  ["::ffff:203.0.113.21", "::ffff:203.0.113.22", 204],
])(
  "after %s has used its limit, %s gets %i",
  async (firstAddress, secondAddress, expectedStatus) => {
    const { url } = await startBehindProxy(allowOnce("codesPerIp"));
    await requestCodeFrom(url, generateEmail(), firstAddress).expect(204);

    await requestCodeFrom(url, generateEmail(), secondAddress).expect(
      expectedStatus,
    );
  },
);

test("instances that reserve writes in batches share one limit", async () => {
  const rateLimits = {
    ...RATE_LIMITS,
    writesPerUser: { maxCount: 10, windowSeconds: 3600, batchSize: 5 },
  };
  const instances = [
    await server.startInstance({ rateLimits }),
    await server.startInstance({ rateLimits }),
  ];
  const { accessToken } = await createPatientAccount(server);

  const responses = await Promise.all(
    Array.from({ length: 30 }, (_, index) =>
      createClient(instances[index % 2].url, accessToken)
        .patch("/me")
        .send({ displayName: "One" }),
    ),
  );

  expect(responses.filter(({ ok }) => ok)).toHaveLength(10);
});

test("requests that fail in a mail outage do not use up the limit", async () => {
  const email = generateEmail();
  await server.withMailOutage(() =>
    exhaustLimit("codesPerEmailAndIp", () =>
      expectRefusal(requestCodeFrom(server.url, email), "mail_unavailable"),
    ),
  );

  await requestCodeFrom(server.url, email).expect(204);
});

test("limits invitations to one address", async () => {
  const clinician = await createClinician(server);
  const email = generateEmail();
  await exhaustLimit("invitationsPerEmail", () =>
    sendInvitation(clinician, email),
  );

  await expectRefusal(
    clinician.api.post("/invitations").send({ email }),
    "rate_limited",
  );
});

test("a user over the write limit can still read", async () => {
  const { url } = await server.startInstance({
    rateLimits: allowOnce("writesPerUser"),
  });
  const api = createClient(
    url,
    (await createPatientAccount(server)).accessToken,
  );
  await api.patch("/me").send({ displayName: "One" }).expect(200);

  await expectRefusal(
    api.patch("/me").send({ displayName: "Two" }),
    "rate_limited",
  );
  await api.get("/me").expect(200);
});
