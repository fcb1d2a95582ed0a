import { ERROR_CATALOG } from "@solewright/domain";
import { ENGLISH_STRINGS } from "../../../core/i18n/i18n";

const CLAIM_PATTERNS = [
  /diagnos/i,
  /\b(treat|cure|curing|therap|relie[fv]|rehabilitat)/i,
  /\bheal(s|ed|ing)?\b/i,
  /\b3-?D\b/i,
  /(medical|clinical)(ly)?[- ](grade|proven|approved)/i,
  /\b(corrects|corrective|realigns?|we recommend|you suffer)\b/i,
  /measur[^.]* from [^.]*(photo|picture|scan)/i,
  /\b(we|app|solewright) (will )?measures?\b/i,
  /(itis|algia)\b|pronation|supination|bunion|hallux|neuroma|neuropath|diabet|flat f(oo|ee)t|hammer ?toe/i,
];

function collectStrings(value) {
  if (typeof value === "string") return [value];
  if (typeof value === "function") return [value({})];
  return Object.values(value).flatMap(collectStrings);
}

function isClaim(text) {
  return CLAIM_PATTERNS.some((pattern) => pattern.test(text));
}

test.each(Object.entries({ ...ENGLISH_STRINGS, errors: ERROR_CATALOG }))(
  "the %s strings make no diagnosis or treatment claim",
  (_namespace, resources) => {
    const strings = collectStrings(resources);

    expect(strings).not.toHaveLength(0);
    expect(strings.filter(isClaim)).toEqual([]);
  },
);

test.each([
  "Get a diagnosis at home",
  "Insoles that treat heel pain",
  "A medical-grade shell",
  "Take a 3D scan",
  "Your arch is measured from the photos",
  "For plantar fasciitis",
])("%j counts as a claim", (text) => {
  expect(isClaim(text)).toBe(true);
});
