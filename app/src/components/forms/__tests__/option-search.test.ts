import { searchOptions } from "../option-search";

const OPTIONS = [
  { value: "DZ", label: "Algeria" },
  { value: "DE", label: "Germany" },
  { value: "UA", label: "Ukraine" },
  { value: "GB", label: "United Kingdom", aliases: ["UK"] },
];

function searchLabels(text) {
  return searchOptions(OPTIONS, text).map(({ label }) => label);
}

it("ranks a label that starts with the text above one that contains it", () => {
  expect(searchLabels("ger")).toEqual(["Germany", "Algeria"]);
});

it("ranks an exact alias first", () => {
  expect(searchLabels("uk")).toEqual(["United Kingdom", "Ukraine"]);
});

it("keeps every option in order for blank text", () => {
  expect(searchOptions(OPTIONS, " ")).toEqual(OPTIONS);
});
