import { createTransport } from "nodemailer";
import { isLocalHost } from "../settings/local-host";

/** A sign-in request waits for the mail server, so it must fail before the app's request does. */
const SMTP_TIMEOUT_MS = 10_000;

export interface MailContent {
  readonly subject: string;
  readonly text: string;
}

export interface Mailer {
  send(mail: MailContent & { readonly to: string }): Promise<void>;
}

interface SmtpError extends Error {
  readonly code?: string;
  readonly responseCode?: number;
}

/** Errors end up in logs, and an SMTP server's reply can quote the recipient. */
function describeFailure({ code, responseCode, message }: SmtpError): string {
  const mayQuoteRecipient = responseCode !== undefined || code === "EENVELOPE";
  return `SMTP delivery failed (${code}): ${mayQuoteRecipient ? `reply code ${responseCode}` : message}`;
}

/** Requires verified TLS to another machine. Query parameters of `smtpUrl` override these defaults. */
export function toTransportUrl(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  const { searchParams } = url;
  if (
    !searchParams.has("requireTLS") &&
    searchParams.get("ignoreTLS") !== "true"
  ) {
    searchParams.set(
      isLocalHost(url.hostname) ? "ignoreTLS" : "requireTLS",
      "true",
    );
  }
  for (const name of [
    "dnsTimeout",
    "connectionTimeout",
    "greetingTimeout",
    "socketTimeout",
  ]) {
    if (!searchParams.has(name))
      searchParams.set(name, String(SMTP_TIMEOUT_MS));
  }
  return url.href;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(toTransportUrl(smtpUrl));
  return {
    async send({ to, subject, text }) {
      await transport
        .sendMail({ from, to: { name: "", address: to }, subject, text })
        .catch((error: SmtpError) => {
          throw new Error(describeFailure(error));
        });
    },
  };
}
