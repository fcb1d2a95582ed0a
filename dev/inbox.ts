import { SIGN_IN_CODE_LENGTH, type Timestamp } from "@solewright/domain";

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

export interface InboxMessage {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
  readonly receivedAt: Timestamp;
}

/** Read access to the mail that a backend has sent. */
export interface Inbox {
  /** Newest first. */
  listMessages(): Promise<readonly InboxMessage[]>;
}

/** The code in the first of `messages` that has one. */
export function findSignInCode(
  messages: readonly Pick<InboxMessage, "subject">[],
): string | undefined {
  return messages.flatMap(({ subject }) => CODE_PATTERN.exec(subject) ?? [])[0];
}
