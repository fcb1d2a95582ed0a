import { EventEmitter, once } from "node:events";
import type { AddressInfo } from "node:net";
import { normalizeEmail } from "@solewright/domain";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { findSignInCode, type Inbox } from "../inbox";

const WAIT_TIMEOUT_MS = 30_000;

export interface InboxMessage {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
  readonly receivedAt: Date;
}

export interface SmtpInbox extends Inbox {
  readonly url: string;
  /** Oldest first. */
  readonly messages: readonly InboxMessage[];
  /** Resolves to the newest match, which may have arrived before the call. */
  waitForMessage(
    predicate: (message: InboxMessage) => boolean,
  ): Promise<InboxMessage>;
  /** The code is here by the time that `POST /auth/code` has answered. */
  getLatestCode(email?: string): string | undefined;
  close(): Promise<void>;
}

/** An SMTP server on loopback that keeps what it receives in memory. */
export async function startSmtpInbox(port = 0): Promise<SmtpInbox> {
  const messages: InboxMessage[] = [];
  const events = new EventEmitter().setMaxListeners(0);

  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        messages.push({
          to: envelope.rcptTo[0].address,
          subject,
          text,
          receivedAt: new Date(),
        });
        events.emit("message");
        callback();
      }, callback);
    },
  });
  // A sender that is killed resets its connection, which must not end this process.
  smtpServer.on("error", () => undefined);
  await once(smtpServer.listen(port, "127.0.0.1"), "listening");

  return {
    url: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    messages,
    listMessages: () =>
      Promise.resolve(
        messages.toReversed().map((message) => ({
          ...message,
          receivedAt: message.receivedAt.toISOString(),
        })),
      ),
    async waitForMessage(predicate) {
      const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
      for (;;) {
        const message = messages.findLast(predicate);
        if (message) return message;
        await once(events, "message", { signal });
      }
    },
    getLatestCode: (email) =>
      findSignInCode(
        messages
          .filter(
            ({ to }) => email === undefined || to === normalizeEmail(email),
          )
          .reverse(),
      ),
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
