import type { ShoeSizeSystem } from "../enums";
import { LIMITS, SIGN_IN_CODE_LENGTH } from "../limits";
import { SHOE_SIZE_RANGES } from "../shoe-size";

function describeSizeRange(system: ShoeSizeSystem): string {
  const { min, max } = SHOE_SIZE_RANGES[system];
  return `${system} sizes run from ${min} to ${max}, in half steps.`;
}

/** Schemas report these keys. The app translates them; the server replies in English. */
export const VALIDATION_MESSAGES = {
  invalid: "This value isn't valid.",
  required: "Fill this in.",
  lineTooLong: `Use at most ${LIMITS.lineLength} characters.`,
  noteTooLong: `Use at most ${LIMITS.noteLength.toLocaleString("en")} characters.`,
  nameRequired: "Enter a name.",
  emailInvalid: "Enter an e-mail address like name@example.com.",
  codeIncomplete: `Enter the ${SIGN_IN_CODE_LENGTH} digits from the e-mail.`,
  dateRequired: "Enter the day, month and year.",
  dateInvalid: "Enter a real date, with a four-digit year.",
  dateInFuture: "This date is in the future.",
  dateInPast: "This date has already passed.",
  line1Required: "Enter the street address.",
  cityRequired: "Enter the town or city.",
  postcodeRequired: "Enter the postcode.",
  countryRequired: "Choose the country.",
  photoRequired: "This photo is missing.",
  shoeSizeRequired: "Enter the shoe size.",
  shoeSizeNotNumeric: "Enter the size as a number, like 42 or 8.5.",
  shoeSizeRangeEU: describeSizeRange("EU"),
  shoeSizeRangeUK: describeSizeRange("UK"),
  shoeSizeRangeUS: describeSizeRange("US"),
  shoeTypeRequired: "Choose the shoe type.",
  concernRequired: "Choose a concern or describe one.",
  weightRange: `Enter a weight from ${LIMITS.minWeightKg} to ${LIMITS.maxWeightKg} kg.`,
  prescriptionRequired: "Write or dictate the prescription.",
  productRequired: "Choose at least one product.",
  productRepeated: "List each product once.",
  quantityRange: `Order 1 to ${LIMITS.pairsPerProduct} pairs.`,
  shipToRequired: "Choose where the order ships.",
  shipToPatientOnly: "Your order can only ship to your own address.",
  amountRequired: "Enter the amount.",
  amountInvalid: "Enter the amount as a number, like 120.50.",
  amountAmbiguous:
    "That separator could mean thousands or decimals. Write it like 1200 or 1.20.",
  amountHasDecimals: "This currency has no decimals.",
  amountTooPrecise: "That is more decimals than this currency has.",
  amountNotPositive: "The amount must be more than zero.",
  amountTooLarge: "That amount is too large.",
  amountCurrencyMismatch:
    "The amount names a different currency from the one chosen.",
  currencyRequired: "Choose the currency.",
  methodRequired: "Choose how it was paid.",
  reasonRequired: "Give a reason.",
  followUpEmpty: "Write a note or add a photo.",
  tooManyPhotos: `Choose at most ${LIMITS.photosPerFollowUp} photos.`,
  retakeSlotRequired: "Choose the photos to retake.",
  consentRequired: "Tick the box to continue.",
};

export type ValidationKey = keyof typeof VALIDATION_MESSAGES;

/** Maps yup's built-in messages, which can quote the input, to the generic key. */
export function toValidationKey(message: string): ValidationKey {
  return Object.hasOwn(VALIDATION_MESSAGES, message)
    ? (message as ValidationKey)
    : "invalid";
}
