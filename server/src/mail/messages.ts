import { SIGN_IN_CODE_LIFETIME_MS } from "@solewright/domain";
import { millisecondsToMinutes } from "date-fns/millisecondsToMinutes";
import { formatUtcDate } from "../web/format-date";
import type { MailContent } from "./mailer";

// Mail is plain text, and says nothing about a patient or their feet.

const ORDER_NOTICES = {
  retake: {
    headline: "needs new photos",
    action: "See which photos the lab needs, and take them",
  },
  shipped: { headline: "has shipped", action: "See the delivery details" },
  cancelled: {
    headline: "was cancelled by the lab",
    action: "See the details",
  },
};

export type OrderNotice = keyof typeof ORDER_NOTICES;

function joinParagraphs(...paragraphs: string[]): string {
  return `${paragraphs.join("\n\n")}\n`;
}

export function composeCodeMail(code: string): MailContent {
  return {
    subject: `${code} is your Solewright code`,
    text: joinParagraphs(
      "Enter this code in Solewright to sign in:",
      code,
      `It works once, for ${millisecondsToMinutes(SIGN_IN_CODE_LIFETIME_MS)} minutes. If you didn't ask for it, you can ignore this e-mail.`,
    ),
  };
}

export function composeInvitationMail(
  teamName: string,
  expiresAt: Date,
  appUrl: string,
): MailContent {
  return {
    subject: "You're invited to join a team on Solewright",
    text: joinParagraphs(
      `You're invited to join ${teamName} on Solewright, the app for ordering custom insoles, sandals and shoes.`,
      `Sign in with this e-mail address and choose the invitation:\n${appUrl}`,
      `It expires on ${formatUtcDate(expiresAt)}. If you weren't expecting it, you can ignore this e-mail.`,
    ),
  };
}

export function composeOrderMail(
  notice: OrderNotice,
  orderNumber: string,
  orderUrl: string,
): MailContent {
  const { headline, action } = ORDER_NOTICES[notice];
  return {
    subject: `Order ${orderNumber} ${headline}`,
    text: joinParagraphs(
      `Your Solewright order ${orderNumber} ${headline}.`,
      `${action}:\n${orderUrl}`,
    ),
  };
}
