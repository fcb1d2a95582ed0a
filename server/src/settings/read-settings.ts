import { readFileSync } from "node:fs";
import { createSecureContext } from "node:tls";
import { ValidationError, type InferType } from "yup";
import { WEB_BUILD_DIRECTORY } from "../paths";
import { RATE_LIMITS } from "../rate-limits/rate-limits";
import { environmentSchema } from "./environment-schema";
import type { ServerSettings, Transport } from "./server-settings";

type Variables = Readonly<Record<string, string | undefined>>;

interface ProductionSettings {
  readonly databaseUrl: string;
  readonly smtpUrl: string;
  readonly mailFrom: string;
  readonly mediaDirectory: string;
  readonly server: ServerSettings;
}

/** An empty variable counts as unset. */
function pickVariables(environment: Variables): Variables {
  return Object.fromEntries(
    Object.keys(environmentSchema.fields).map((name) => [
      name,
      environment[name]?.trim() || undefined,
    ]),
  );
}

function findValueFaults(variables: Variables): string[] {
  try {
    environmentSchema.validateSync(variables, { abortEarly: false });
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.errors;
  }
}

function findTransportFaults({
  TLS_CERT_FILE,
  TLS_KEY_FILE,
  TRUST_PROXY,
}: Variables): string[] {
  if (TRUST_PROXY && !TLS_CERT_FILE && !TLS_KEY_FILE) return [];
  if (TRUST_PROXY || !TLS_CERT_FILE || !TLS_KEY_FILE) {
    return [
      "Set either TLS_CERT_FILE with TLS_KEY_FILE, or TRUST_PROXY behind a proxy that ends TLS",
    ];
  }
  try {
    createSecureContext({
      cert: readFileSync(TLS_CERT_FILE),
      key: readFileSync(TLS_KEY_FILE),
    });
    return [];
  } catch {
    return [
      "TLS_CERT_FILE and TLS_KEY_FILE must hold a certificate and its unencrypted key",
    ];
  }
}

function toTransport({
  TLS_CERT_FILE = "",
  TLS_KEY_FILE = "",
  TRUST_PROXY,
}: InferType<typeof environmentSchema>): Transport {
  return TRUST_PROXY
    ? { kind: "proxy", hopCount: TRUST_PROXY }
    : {
        kind: "tls",
        cert: readFileSync(TLS_CERT_FILE),
        key: readFileSync(TLS_KEY_FILE),
      };
}

/** Throws one error that names every missing or invalid variable. */
export function readSettings(environment: Variables): ProductionSettings {
  const variables = pickVariables(environment);
  const faults = [
    ...findValueFaults(variables),
    ...findTransportFaults(variables),
  ];
  if (faults.length > 0)
    throw new Error(["Invalid settings", ...faults].join("\n  - "));

  const values = environmentSchema.cast(variables);
  return {
    databaseUrl: values.DATABASE_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    mediaDirectory: values.MEDIA_DIR,
    server: {
      // Behind a proxy the port is unencrypted, so it is not exposed by default.
      host: values.HOST ?? (values.TRUST_PROXY ? "127.0.0.1" : "0.0.0.0"),
      port: values.PORT,
      transport: toTransport(values),
      publicUrl: new URL(values.PUBLIC_URL).origin,
      appSecret: values.APP_SECRET,
      rateLimits: RATE_LIMITS,
      webDirectory: WEB_BUILD_DIRECTORY,
    },
  };
}
