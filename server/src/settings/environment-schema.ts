import { accessSync, constants, statSync } from "node:fs";
import { emailSchema } from "@solewright/domain";
import parseAddresses from "nodemailer/lib/addressparser";
import {
  number,
  object,
  string,
  type NumberSchema,
  type StringSchema,
} from "yup";
import { toClientConfig } from "../db/pool";

const MIN_SECRET_LENGTH = 32;
const MAX_PROXY_HOPS = 10;
const DEFAULT_PORT = 8080;

/** `check` may throw instead of returning false. Messages never quote the value, which can be a secret. */
function defineText(
  requirement: string,
  check: (value: string) => boolean,
): StringSchema {
  return string().test("valid", `\${path} must be ${requirement}`, (value) => {
    try {
      return value === undefined || check(value);
    } catch {
      return false;
    }
  });
}

function defineRequiredText(
  requirement: string,
  check: (value: string) => boolean,
): StringSchema<string> {
  return defineText(requirement, check).required(
    `\${path} is missing: set it to ${requirement}`,
  );
}

function defineInteger(
  meaning: string,
  min: number,
  max: number,
): NumberSchema {
  const message = `\${path} must be ${meaning}, from ${min} to ${max}`;
  return number()
    .typeError(message)
    .test(
      "range",
      message,
      (value = min) => Number.isInteger(value) && value >= min && value <= max,
    );
}

function isDatabaseUrl(value: string): boolean {
  return (
    /^postgres(ql)?:\/\//.test(value) && Boolean(toClientConfig(value).database)
  );
}

/** Parses `value` as the mailer does, without the normalization that typed addresses get. */
function isSender(value: string): boolean {
  const senders = parseAddresses(value);
  return (
    senders.length === 1 &&
    emailSchema.required().isValidSync(senders[0].address, { strict: true })
  );
}

function isSmtpUrl(value: string): boolean {
  const { protocol, hostname } = new URL(value);
  return ["smtp:", "smtps:"].includes(protocol) && hostname !== "";
}

function isHttpsOrigin(value: string): boolean {
  const { protocol, origin, href } = new URL(value);
  return protocol === "https:" && href === `${origin}/`;
}

/** A missing directory is not created: it more likely means a volume that is not mounted. */
function isWritableDirectory(path: string): boolean {
  accessSync(path, constants.W_OK);
  return statSync(path).isDirectory();
}

function isReadableFile(path: string): boolean {
  accessSync(path, constants.R_OK);
  return statSync(path).isFile();
}

export const environmentSchema = object({
  DATABASE_URL: defineRequiredText(
    "a URL like postgresql://user:password@host/database",
    isDatabaseUrl,
  ),
  SMTP_URL: defineRequiredText(
    "a URL like smtp://user:password@host:587",
    isSmtpUrl,
  ),
  MAIL_FROM: defineRequiredText(
    'a sender like "Lab <orders@example.com>"',
    isSender,
  ),
  MEDIA_DIR: defineRequiredText(
    "an existing directory that this user can write to",
    isWritableDirectory,
  ),
  PUBLIC_URL: defineRequiredText(
    "an HTTPS origin like https://orders.example.com",
    isHttpsOrigin,
  ),
  APP_SECRET: defineRequiredText(
    `at least ${MIN_SECRET_LENGTH} random characters (openssl rand -hex 32)`,
    (value) => value.length >= MIN_SECRET_LENGTH,
  ),
  HOST: string(),
  PORT: defineInteger("a port number", 0, 65_535).default(DEFAULT_PORT),
  TLS_CERT_FILE: defineText("a readable PEM file", isReadableFile),
  TLS_KEY_FILE: defineText("a readable PEM file", isReadableFile),
  TRUST_PROXY: defineInteger(
    "the number of proxies in front of the server",
    1,
    MAX_PROXY_HOPS,
  ),
});
