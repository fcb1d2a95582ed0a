import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  randomBytes,
} from "node:crypto";
import { createValidationError } from "@solewright/domain";

const CIPHER = "aes-256-gcm";
const IV_BYTES = 12;
const CIPHER_OPTIONS = { authTagLength: 16 };

export interface PatientPosition {
  readonly sortKey: string;
  readonly id: string;
}

function deriveKey(appSecret: string): Buffer {
  return createHmac("sha256", appSecret).update("patient cursor").digest();
}

/** Encrypted, because the sort key is a patient's name and cursors appear in URLs. */
export function encodeCursor(
  appSecret: string,
  { sortKey, id }: PatientPosition,
): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(
    CIPHER,
    deriveKey(appSecret),
    iv,
    CIPHER_OPTIONS,
  );
  const ciphertext = Buffer.concat([
    cipher.update(JSON.stringify({ sortKey, id })),
    cipher.final(),
  ]);
  return [iv, ciphertext, cipher.getAuthTag()]
    .map((part) => part.toString("base64url"))
    .join(".");
}

export function decodeCursor(
  appSecret: string,
  cursor: string,
): PatientPosition {
  const [iv, ciphertext, authTag] = cursor
    .split(".")
    .map((part) => Buffer.from(part, "base64url"));
  try {
    const decipher = createDecipheriv(
      CIPHER,
      deriveKey(appSecret),
      iv,
      CIPHER_OPTIONS,
    );
    decipher.setAuthTag(authTag);
    const plaintext = Buffer.concat([
      decipher.update(ciphertext),
      decipher.final(),
    ]);
    return JSON.parse(plaintext.toString()) as PatientPosition;
  } catch {
    throw createValidationError({ cursor: "invalid" });
  }
}
