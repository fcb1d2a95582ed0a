import fc from "fast-check";
import {
  clinicSchema,
  draftSchema,
  followUpSchema,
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
