import { tmpdir } from "node:os";
import { fileURLToPath } from "node:url";
import { toClientConfig } from "../../db/pool";
import { toTransportUrl } from "../../mail/mailer";
import { RATE_LIMITS } from "../../rate-limits/rate-limits";
import { readSettings } from "../read-settings";

const VALID_ENVIRONMENT = {
  DATABASE_URL: "postgresql://solewright@db.example.test/solewright",
  SMTP_URL: "smtp://mail.example.test:587",
  MAIL_FROM: "The Lab <orders@example.test>",
  MEDIA_DIR: tmpdir(),
  PUBLIC_URL: " https://Orders.example.test/ ",
  APP_SECRET: "s".repeat(32),
  TRUST_PROXY: "1",
};
const NOT_A_PEM_FILE = fileURLToPath(import.meta.url);

test("behind a proxy, the server defaults to loopback and the production rate limits", () => {
  expect(readSettings({ ...VALID_ENVIRONMENT, PORT: "" }).server).toMatchObject(
    {
      host: "127.0.0.1",
      port: 8080,
      transport: { kind: "proxy", hopCount: 1 },
      publicUrl: "https://orders.example.test",
      rateLimits: RATE_LIMITS,
    },
  );
});

test.each(Object.keys(VALID_ENVIRONMENT))(
  "the one error for an empty environment names %s",
  (name) => {
    expect(() => readSettings({})).toThrow(name);
  },
);

test.each([
  ["DATABASE_URL", "mysql://user:hunter2@db/solewright"],
  ["SMTP_URL", "mail.example.test:587"],
  ["MAIL_FROM", "The Lab"],
  ["MAIL_FROM", "mailto:orders@example.test"],
  ["MAIL_FROM", "orders@example.test, desk@example.test"],
  ["MEDIA_DIR", "/no/such/directory"],
  ["PUBLIC_URL", "http://orders.example.test"],
  ["PUBLIC_URL", "https://example.test/orders"],
  ["APP_SECRET", "hunter2"],
  ["PORT", "70000"],
  ["TRUST_PROXY", "true"],
  ["TLS_CERT_FILE", NOT_A_PEM_FILE],
])("refuses %s=%s without quoting the value", (name, value) => {
  const readInvalidSettings = () =>
    readSettings({ ...VALID_ENVIRONMENT, [name]: value });

  expect(readInvalidSettings).toThrow(name);
  expect(readInvalidSettings).not.toThrow(value);
});

test("refuses TLS files that hold no certificate", () => {
  const tlsVariables = {
    TRUST_PROXY: "",
    TLS_CERT_FILE: NOT_A_PEM_FILE,
    TLS_KEY_FILE: NOT_A_PEM_FILE,
  };

  expect(() => readSettings({ ...VALID_ENVIRONMENT, ...tlsVariables })).toThrow(
    "must hold a certificate",
  );
});

test.each([
  ["postgresql://db.example.test/app", true],
  ["postgresql://127.example.test/app", true],
  ["postgresql://localhost/app?host=db.example.test", true],
  ["postgresql://db.example.test/app?sslmode=disable", false],
  ["postgresql://localhost/app", false],
  ["postgresql://[::1]/app", false],
  ["postgresql:///app?host=/var/run/postgresql", false],
])("%s requires TLS: %s", (databaseUrl, isRequired) => {
  expect(toClientConfig(databaseUrl).ssl).toBe(isRequired);
});

test.each([
  ["smtp://mail.example.test", true],
  ["smtp://mail.example.test?ignoreTLS=false", true],
  ["smtp://mail.example.test?ignoreTLS=true", false],
  ["smtp://127.0.0.1:25", false],
])("%s requires TLS: %s", (smtpUrl, isRequired) => {
  expect(toTransportUrl(smtpUrl).includes("requireTLS=true")).toBe(isRequired);
});
