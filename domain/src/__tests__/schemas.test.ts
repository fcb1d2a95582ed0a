import fc from "fast-check";
import {
  clinicSchema,
  draftSchema,
  emailSchema,
  followUpSchema,
  LIMITS,
  orderQuerySchema,
  parseInput,
  patientSchema,
  paymentSchema,
  statusChangeSchema,
  verifyCodeSchema,
} from "..";

const schemas = {
  clinicSchema,
  draftSchema,
  followUpSchema,
  orderQuerySchema,
  patientSchema,
  paymentSchema,
  statusChangeSchema,
  verifyCodeSchema,
};

function getParseStatus(schema, body) {
  try {
    parseInput(schema, body);
    return 200;
  } catch (error) {
    return error.status;
  }
}

it.each(Object.entries(schemas))(
  "%s accepts arbitrary JSON or refuses it with 422",
  (_name, schema) => {
    const bodyArbitrary = fc.dictionary(
      fc.constantFrom(...Object.keys(schema.fields)),
      fc.jsonValue({ maxDepth: 2 }),
    );
    fc.assert(
      fc.property(fc.oneof(bodyArbitrary, fc.jsonValue()), (body) => {
        expect([200, 422]).toContain(getParseStatus(schema, body));
      }),
      { seed: 1, numRuns: 300 },
    );
  },
);

it("drops fields that the server sets", () => {
  const draft = parseInput(draftSchema, {
    patientId: crypto.randomUUID(),
    status: "shipped",
  });
  expect(draft).not.toHaveProperty("status");
});

it("reports a readable message for each invalid field", () => {
  expect(() =>
    parseInput(patientSchema, { fullName: " ", email: "ann@" }),
  ).toThrow(
    expect.objectContaining({
      details: {
        fields: {
          fullName: "Enter a name.",
          email: "Enter an e-mail address like name@example.com.",
        },
      },
    }),
  );
});

it("stores blank optional fields as null", () => {
  expect(
    parseInput(patientSchema, {
      fullName: " Ann  Lee ",
      dateOfBirth: "",
      phone: " ",
      email: "",
    }),
  ).toEqual({
    fullName: "Ann Lee",
    dateOfBirth: null,
    phone: null,
    email: null,
    address: null,
  });
});

it("reads a query string's status list", () => {
  expect(
    parseInput(orderQuerySchema, { status: "submitted,shipped" }).status,
  ).toEqual(["submitted", "shipped"]);
});

describe("oversized input", () => {
  test("an e-mail address of 256,000 at signs is refused", () => {
    expect(
      emailSchema.isValidSync("@".repeat(256_000), { abortEarly: false }),
    ).toBe(false);
  });

  test("a name far beyond the limit is refused without being normalized", () => {
    const fullName = "e\u0301".repeat(50_000);

    expect(patientSchema.cast({ fullName }).fullName).toHaveLength(100_000);
    expect(getParseStatus(patientSchema, { fullName })).toBe(422);
  });

  test.each([
    [LIMITS.listLength, 200],
    [LIMITS.listLength + 1, 422],
    [100_000, 422],
  ])("a list of %i items gets status %i", (itemCount, expectedStatus) => {
    const status = "shipped,".repeat(itemCount);

    expect(getParseStatus(orderQuerySchema, { status })).toBe(expectedStatus);
  });
});
