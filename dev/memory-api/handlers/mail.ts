import type { Transaction } from "../database";

export function sendMail(
  { database, now }: Transaction,
  to: string,
  subject: string,
): void {
  database.inbox.unshift({
    to,
    subject,
    text: "",
    receivedAt: now.toISOString(),
  });
}
