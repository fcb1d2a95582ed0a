const MINUTE_MS = 60_000;

/** Text lengths count Unicode code points. */
export const LIMITS = {
  lineLength: 200,
  emailLength: 254,
  noteLength: 4000,
  listLength: 1000,
  prescriptionTextsPerClinic: 100,
  pairsPerProduct: 10,
  minWeightKg: 5,
  maxWeightKg: 400,
  amountMinor: 999_999_999_999,
  fileBytes: 15 * 1024 * 1024,
  filesPerOrder: 30,
  imagePixels: 210_000_000,
  photosPerFollowUp: 6,
  draftsPerUser: 200,
  defaultPageSize: 50,
  maxPageSize: 200,
} as const;

export const PHOTO_LONG_EDGE_PX = 2048;
export const PHOTO_JPEG_QUALITY = 0.8;
export const SIGN_IN_CODE_LENGTH = 8;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const SIGN_IN_CODE_MAX_ATTEMPTS = 5;
export const FOLLOW_UP_DELETE_WINDOW_MS = 10 * MINUTE_MS;
export const CONSENT_VERSION = 1;
