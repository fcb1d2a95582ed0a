import { filterPatientsByName, hasSameIdentity } from "../patient-matching";

function buildIdentity(fullName, dateOfBirth = "1984-03-12") {
  return { fullName, dateOfBirth };
}

const PATIENTS = [
  "Chloé Marchand",
  "Seán O’Brien",
  "Jürgen Weiß",
  "山田 太郎",
].map((name) => buildIdentity(name));

test.each([
  ["CHLOE", ["Chloé Marchand"]],
  ["o'brien", ["Seán O’Brien"]],
  ["weiss jurgen", ["Jürgen Weiß"]],
  ["山田", ["山田 太郎"]],
  ["50%", []],
])("searching for %s finds %j", (text, expectedNames) => {
  const names = filterPatientsByName(PATIENTS, text).map(
    ({ fullName }) => fullName,
  );

  expect(names).toEqual(expectedNames);
});

test("a blank search keeps every patient", () => {
  expect(filterPatientsByName(PATIENTS, "  ")).toEqual(PATIENTS);
});

test.each([
  [" chloe  MARCHAND ", "1984-03-12", true],
  ["Marchand, Chloé", "1984-03-12", true],
  ["Chloé Marchand", "1984-12-03", false],
  ["Chloé March", "1984-03-12", false],
])("%j born %s is Chloé Marchand: %s", (fullName, dateOfBirth, expected) => {
  expect(
    hasSameIdentity(PATIENTS[0], buildIdentity(fullName, dateOfBirth)),
  ).toBe(expected);
});
