import { EMPTY_ORDER_FIELDS, findSubmitErrors, GUIDED_SLOTS } from "..";

const address = {
  recipient: "Harbour Physio",
  line1: "18 Quay Street",
  city: "Dresden",
  postcode: "01067",
  country: "DE",
};
const completeFields = {
  ...EMPTY_ORDER_FIELDS,
  shoeSizeSystem: "EU",
  shoeSize: 39.5,
  shoeType: "athletic",
  concerns: ["heel_pain"],
  prescription: "Semi-rigid shell",
  products: [{ product: "insole", quantity: 2 }],
  shipTo: "clinic",
  shipAddress: address,
};

function findErrors(
  fields,
  { channel = "clinic", mediaKinds = GUIDED_SLOTS } = {},
) {
  return findSubmitErrors({
    channel,
    mediaKinds,
    fields: { ...completeFields, ...fields },
  });
}

it.each([
  ["a complete order", {}],
  ["UK size 0", { shoeSizeSystem: "UK", shoeSize: 0 }],
  [
    "concern notes without a concern",
    { concerns: [], concernNotes: "Left heel" },
  ],
  ["4,000 emoji in the prescription", { prescription: "🦶".repeat(4000) }],
])("accepts %s", (_name, fields) => {
  expect(findErrors(fields)).toEqual({});
});

it.each([
  [{ shoeSize: "shoeSizeRequired" }, { shoeSize: null }],
  [{ shoeSize: "shoeSizeRangeEU" }, { shoeSize: 52.5 }],
  [{ shoeSize: "shoeSizeRangeEU" }, { shoeSize: 42.3 }],
  [{ shoeSize: "shoeSizeRangeUS" }, { shoeSizeSystem: "US", shoeSize: 0.5 }],
  [{ shoeType: "shoeTypeRequired" }, { shoeType: null }],
  [{ concerns: "concernRequired" }, { concerns: [], concernNotes: " " }],
  [{ prescription: "prescriptionRequired" }, { prescription: "\ufffc " }],
  [{ prescription: "noteTooLong" }, { prescription: "x".repeat(4001) }],
  [{ products: "productRequired" }, { products: [] }],
  [
    { "products[0].quantity": "quantityRange" },
    { products: [{ product: "insole", quantity: 11 }] },
  ],
  [{ weightKg: "weightRange" }, { weightKg: 640 }],
  [
    { "shipAddress.postcode": "postcodeRequired" },
    { shipAddress: { ...address, postcode: " " } },
  ],
])("reports %j", (expected, fields) => {
  expect(findErrors(fields)).toEqual(expected);
});

it("names the missing photo slot", () => {
  expect(findErrors({}, { mediaKinds: GUIDED_SLOTS.slice(0, 5) })).toEqual({
    foot_posterior_r: "photoRequired",
  });
});

it("needs no prescription in a direct order", () => {
  expect(
    findErrors({ prescription: "", shipTo: "patient" }, { channel: "direct" }),
  ).toEqual({});
});

it("refuses to ship a direct order to a clinic", () => {
  expect(findErrors({}, { channel: "direct" })).toEqual({
    shipTo: "shipToPatientOnly",
  });
});
