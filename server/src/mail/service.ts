import { formatOrderNumber } from "@solewright/domain";
import type { Context } from "../context";
import type { JobPayloads } from "../jobs/queue";
import { getLabProfile } from "../lab/queries";
import { findInvitee } from "../teams/invitation-queries";
import { getAppUrl, getOrderUrl } from "../web/links";
import { composeInvitationMail, composeOrderMail } from "./messages";
import { findNoticeRecipient } from "./queries";

/** Sends nothing when the invitation was accepted or withdrawn while the job waited. */
export async function sendInvitationMail(
  { pool, mailer, publicUrl }: Context,
  { invitationId }: JobPayloads["send_invitation"],
): Promise<void> {
  const invitee = await findInvitee(pool, invitationId);
  if (!invitee) return;

  const lab = await getLabProfile(pool);
  const teamName = invitee.clinicName ?? (lab.name || "the lab");
  const content = composeInvitationMail(
    teamName,
    invitee.expiresAt,
    getAppUrl(publicUrl),
  );
  await mailer.send({ to: invitee.email, ...content });
}

export async function sendOrderNotice(
  { pool, mailer, publicUrl }: Context,
  { orderId, notice }: JobPayloads["send_order_notice"],
): Promise<void> {
  const recipient = await findNoticeRecipient(pool, orderId);
  if (!recipient) return;

  const content = composeOrderMail(
    notice,
    formatOrderNumber(recipient.orderNumber),
    getOrderUrl(publicUrl, orderId),
  );
  await mailer.send({ to: recipient.email, ...content });
}
