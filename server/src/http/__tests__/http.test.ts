import { randomUUID } from "node:crypto";
import fc from "fast-check";
import supertest from "supertest";
import { createLogger } from "../../logger";
import {
  ADDRESS,
  createClinician,
  type Account,
} from "../../__tests__/support/accounts";
import { expectRefusal } from "../../__tests__/support/assertions";
import {
  COMPLETE_FIELDS,
  createPlacedOrder,
} from "../../__tests__/support/orders";
import { openSocket } from "../../__tests__/support/sockets";
import { setUpTestServer } from "../../__tests__/support/test-server";

const server = setUpTestServer();
let clinician: Account;

beforeAll(async () => {
  clinician = await createClinician(server);
});

describe("behind a proxy", () => {
  let url: string;

  beforeEach(async () => {
    ({ url } = await server.startInstance({
      transport: { kind: "proxy", hopCount: 1 },
    }));
  });

  test("HTTPS is served with HSTS", async () => {
    await supertest(url)
      .get("/privacy")
      .set("X-Forwarded-Proto", "https")
      .expect(200)
      .expect("Strict-Transport-Security", /max-age=31536000/);
  });

  test.each([{}, { "X-Forwarded-Proto": "http" }])(
    "a request with the headers %j is refused",
    async (headers) => {
      await expectRefusal(
        supertest(url).post("/auth/code").set(headers),
        "https_required",
      );
    },
  );

  test("an unencrypted socket is refused", async () => {
    await expect(openSocket(url)).rejects.toThrow("403");
  });

  test("the health probe needs no TLS", async () => {
    await supertest(url).get("/health").expect(200);
  });
});

describe("bad input", () => {
  test("malformed JSON is a 400", async () => {
    await expectRefusal(
      clinician.api.patch("/me").type("json").send("{"),
      "malformed_request",
    );
  });

  test("an oversized body is a 413", async () => {
    await expectRefusal(
      clinician.api.patch("/me").send({ displayName: "x".repeat(300_000) }),
      "body_too_large",
    );
  });

  test.each([
    ["/nothing", "not_found"],
    ["/orders/1", "order_not_found"],
    ["/orders/%E0%A4", "malformed_request"],
  ] as const)("GET %s is %s", async (url, code) => {
    await expectRefusal(clinician.api.get(url), code);
  });

  test("no value in any field causes a server error", async () => {
    const { id, patientId } = await createPlacedOrder(clinician);
    const requests = [
      ["patch", "/me", { displayName: "Ana" }],
      [
        "patch",
        `/clinics/${clinician.clinicId}`,
        { name: "Clinic", defaultAddress: ADDRESS },
      ],
      [
        "put",
        `/patients/${patientId}`,
        {
          fullName: "Maya",
          dateOfBirth: null,
          phone: null,
          email: null,
          address: null,
        },
      ],
      ["post", "/patients/search", { text: "", cursor: null, limit: 5 }],
      [
        "post",
        "/orders/search",
        { text: "", status: [], unread: false, cursor: null, limit: 5 },
      ],
      [
        "put",
        `/orders/${randomUUID()}`,
        {
          ...COMPLETE_FIELDS,
          patientId,
          revision: undefined,
          neededBy: null,
          weightKg: null,
        },
      ],
      [
        "post",
        `/orders/${id}/follow-ups`,
        { note: "Note", mediaIds: [], retakeSlots: [] },
      ],
      [
        "post",
        `/orders/${id}/payments`,
        {
          amountMinor: 1,
          currency: "EUR",
          method: "cash",
          paidOn: "2025-01-01",
          reference: null,
        },
      ],
    ] as const;
    const awkwardText = `<b>"O'Brien"\u0000\ud83e \\u0000 足`;
    const awkwardValues = [
      awkwardText,
      [awkwardText],
      { ...ADDRESS, line1: awkwardText },
      "\ufdfa".repeat(200),
      null,
      [null],
      1e308,
      5e-324,
    ];

    for (const [method, url, validBody] of requests) {
      for (const [seed, field] of Object.keys(validBody).entries()) {
        for (const value of [
          ...awkwardValues,
          ...fc.sample(fc.jsonValue({ maxDepth: 2 }), { seed, numRuns: 5 }),
        ]) {
          const { status } = await clinician.api[method](url).send({
            id: randomUUID(),
            ...validBody,
            [field]: value,
          });
          expect({ url, field, value, isServerError: status >= 500 }).toEqual({
            url,
            field,
            value,
            isServerError: false,
          });
        }
      }
    }
  });
});

test("API replies are never cached", async () => {
  await clinician.api.get("/me").expect("Cache-Control", "no-store");
});

describe("logs", () => {
  test("hold no names, addresses, codes or tokens", async () => {
    const account = await createClinician(server);
    await createPlacedOrder(account);
    await account.api.get("/orders?text=Okafor").expect(200);
    await account.api.get("/patients/Okafor").expect(404);

    const log = server.logLines.join("");

    expect(log).toContain("/orders/:orderId/status");
    for (const secret of [
      "Okafor",
      account.displayName,
      account.email,
      account.accessToken,
      account.refreshToken,
      server.inbox.getLatestCode(account.email),
    ]) {
      expect(log).not.toContain(secret);
    }
  });

  test.each(["SELECT $1::uuid", "INSERT INTO clinics (name) VALUES ($1)"])(
    "hold no value from the failed statement %s",
    async (statement) => {
      const lines: string[] = [];
      const logger = createLogger("error", {
        write: (line) => lines.push(line),
      });

      await server.pool
        .query(statement, ["Okafor"])
        .catch((error) => logger.error({ err: error }, "Failed"));

      expect(lines).toEqual([expect.not.stringContaining("Okafor")]);
    },
  );
});
