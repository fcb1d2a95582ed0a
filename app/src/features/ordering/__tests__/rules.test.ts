import {
  EMPTY_ORDER_FIELDS,
  GUIDED_SLOTS,
  isValidShoeSize,
  orderFieldsSchema,
  PRODUCTS,
  SHOE_SIZE_RANGES,
  SHOE_SIZE_SYSTEMS,
  toLocalIsoDate,
} from "@solewright/domain";
import fc from "fast-check";
import {
  applyEdit,
  createEmptyDraft,
} from "../../../core/drafts/draft-changes";
import { findDraftErrors, listStepErrors } from "../domain/draft-errors";
import { getPairCount, setPairCount } from "../domain/order-lines";
import {
  createPatientEdit,
  getShipAddress,
  isSameAddress,
} from "../domain/shipping";
import { stepShoeSize } from "../domain/shoe-size-input";
import { resolveStep, STEPS_BY_CHANNEL } from "../domain/steps";
import {
  createTextFieldEdit,
  getTextFieldValues,
  TEXT_FIELD_NAMES,
} from "../domain/text-fields";

fc.configureGlobal({ seed: 21, numRuns: 200 });

const ADDRESS = {
  recipient: "Maya Okafor",
  line1: "7 Seaview Terrace",
  city: "Howth",
  postcode: "D13 K2F5",
  country: "IE",
};
const PATIENT = { id: "maya", fullName: "Maya Okafor", address: null };

const channelArbitrary = fc.constantFrom("clinic", "direct");
const systemArbitrary = fc.constantFrom(...SHOE_SIZE_SYSTEMS);
const directionArbitrary = fc.constantFrom(1, -1);
const validSizeArbitrary = systemArbitrary.chain((system) => {
  const { min, max } = SHOE_SIZE_RANGES[system];
  return fc
    .integer({ min: 2 * min, max: 2 * max })
    .map((halves) => ({ system, size: halves / 2 }));
});

function createDraft(...edits) {
  return edits.reduce(
    (draft, edit) => applyEdit(draft, edit, draft.updatedAt),
    createEmptyDraft("draft"),
  );
}

function findTextError(name, text) {
  const draft = createDraft(
    { fields: { shoeSizeSystem: "EU" } },
    createTextFieldEdit(name, text),
  );
  return findDraftErrors("clinic", draft, [])[name];
}

describe("shoe size stepping", () => {
  test("gives a valid size from any text", () => {
    const textArbitrary = fc.oneof(
      fc.string(),
      fc.double({ min: -5, max: 60 }).map((size) => size.toFixed(2)),
    );
    fc.assert(
      fc.property(
        systemArbitrary,
        textArbitrary,
        directionArbitrary,
        (system, text, direction) =>
          isValidShoeSize(system, stepShoeSize(system, text, direction)),
      ),
    );
  });

  test("moves a valid size by a half, stopping at the ends of the range", () => {
    fc.assert(
      fc.property(
        validSizeArbitrary,
        directionArbitrary,
        ({ system, size }, direction) => {
          const adjacentSize = size + direction / 2;
          expect(stepShoeSize(system, String(size), direction)).toBe(
            isValidShoeSize(system, adjacentSize) ? adjacentSize : size,
          );
        },
      ),
    );
  });
});

describe("typed fields", () => {
  test("a reopened form shows exactly what was typed", () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...TEXT_FIELD_NAMES),
        fc.string({ unit: "binary" }),
        (name, text) => {
          expect(
            getTextFieldValues(createDraft(createTextFieldEdit(name, text)))[
              name
            ],
          ).toBe(text);
        },
      ),
    );
  });

  test("a typed weight is either sent or reported", () => {
    const textArbitrary = fc.string({
      unit: fc.constantFrom(..."0123456789.,-kglb"),
      minLength: 1,
      maxLength: 5,
    });
    fc.assert(
      fc.property(
        textArbitrary,
        (text) =>
          createTextFieldEdit("weightKg", text).fields.weightKg !== null ||
          findTextError("weightKg", text) === "weightRange",
      ),
    );
  });

  test.each([
    ["shoeSize", "large", "shoeSizeNotNumeric"],
    ["shoeSize", "42.3", "shoeSizeRangeEU"],
    ["weightKg", "heavy", "weightRange"],
    ["weightKg", "1000 lb", "weightRange"],
    ["neededBy", "2099-02-30", "dateInvalid"],
    ["neededBy", "2020-01-15", "dateInPast"],
    ["prescription", "\ufffc \ufffc", "prescriptionRequired"],
  ])("%s %j is reported as %s", (name, text, expected) => {
    expect(findTextError(name, text)).toBe(expected);
  });

  test("a size typed with its system's name selects that system", () => {
    fc.assert(
      fc.property(validSizeArbitrary, ({ system, size }) => {
        for (const text of [
          `${system} ${size}`,
          `${size}${system.toLowerCase()}`,
        ]) {
          expect(createTextFieldEdit("shoeSize", text).fields).toMatchObject({
            shoeSizeSystem: system,
            shoeSize: size,
          });
        }
      }),
    );
  });

  test("today is a valid needed-by date", () => {
    expect(
      findTextError("neededBy", toLocalIsoDate(new Date())),
    ).toBeUndefined();
  });
});

describe("steps", () => {
  test("every error appears on a step of that channel's wizard", () => {
    const editArbitrary = fc.tuple(
      fc.constantFrom(...TEXT_FIELD_NAMES),
      fc.string({ maxLength: 300, size: "max" }),
    );
    fc.assert(
      fc.property(
        channelArbitrary,
        fc.array(editArbitrary),
        fc.subarray([...GUIDED_SLOTS]),
        (channel, edits, mediaKinds) => {
          const draft = createDraft(
            ...edits.map((edit) => createTextFieldEdit(...edit)),
          );
          const errors = findDraftErrors(channel, draft, mediaKinds);
          const shownKeys = STEPS_BY_CHANNEL[channel].flatMap((step) =>
            listStepErrors(errors, step),
          );
          expect(new Set(shownKeys)).toEqual(new Set(Object.values(errors)));
        },
      ),
    );
  });

  test("any linked step resolves to one that the channel has", () => {
    const stepArbitrary = fc.oneof(
      fc.string(),
      fc.constantFrom(...STEPS_BY_CHANNEL.clinic),
    );
    fc.assert(
      fc.property(channelArbitrary, stepArbitrary, (channel, step) =>
        STEPS_BY_CHANNEL[channel].includes(
          resolveStep(channel, createDraft({ patient: PATIENT }), step),
        ),
      ),
    );
  });

  test("a clinic's draft without a patient opens at Patient", () => {
    expect(resolveStep("clinic", createDraft(), "review")).toBe("patient");
  });
});

test("any series of pair counts leaves valid lines with each product's last count", () => {
  const changeArbitrary = fc.tuple(
    fc.constantFrom(...PRODUCTS),
    fc.integer({ min: 0, max: 10 }),
  );
  fc.assert(
    fc.property(fc.array(changeArbitrary), (changes) => {
      const products = changes.reduce(
        (lines, change) => setPairCount(lines, ...change),
        [],
      );
      expect(
        orderFieldsSchema.isValidSync({ ...EMPTY_ORDER_FIELDS, products }),
      ).toBe(true);
      for (const [product, pairCount] of new Map(changes))
        expect(getPairCount(products, product)).toBe(pairCount);
    }),
  );
});

describe("shipping", () => {
  test("padding and absent optional lines do not make an address different", () => {
    expect(
      isSameAddress(ADDRESS, {
        ...ADDRESS,
        city: " Howth ",
        line2: "",
        region: null,
      }),
    ).toBe(true);
  });

  test("another patient never inherits a typed address", () => {
    const addressEdit = {
      patient: PATIENT,
      fields: { shipTo: "patient", shipAddress: ADDRESS },
      wizard: { typedAddresses: { patient: ADDRESS } },
    };
    const patientEdit = createPatientEdit(createDraft(addressEdit), {
      id: "idris",
      fullName: "Idris Bello",
      address: null,
    });
    const draft = createDraft(addressEdit, patientEdit);

    expect(draft.fields.shipAddress).toBeNull();
    expect(getShipAddress(draft, "patient", undefined)).toMatchObject({
      recipient: "Idris Bello",
      line1: "",
    });
  });
});
