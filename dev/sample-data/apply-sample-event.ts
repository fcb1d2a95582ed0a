import { toLocalIsoDate } from "@solewright/domain";
import { v4 as createUuid } from "uuid";
import { uploadFile, type Account } from "../backends/accounts";
import type {
  SampleEvent,
  SampleFollowUp,
  SamplePayment,
} from "./sample-order";
import type { SeedContext } from "./seed-context";

async function recordPayment(
  { clock, orderId }: SeedContext,
  { api }: Account,
  { voidReason, ...fields }: SamplePayment,
): Promise<void> {
  const id = createUuid();
  await api.recordPayment(orderId, {
    ...fields,
    id,
    currency: "EUR",
    paidOn: toLocalIsoDate(clock.now()),
  });
  if (voidReason) await api.voidPayment(orderId, id, voidReason);
}

async function addFollowUp(
  { accounts, loadPhoto, order, orderId }: SeedContext,
  author: Account,
  { note, retakeSlots = [], replacesSlot, isUnread }: SampleFollowUp,
): Promise<void> {
  const mediaIds: string[] = [];
  if (replacesSlot) {
    const photo = await loadPhoto(replacesSlot, {
      variant: order.photoVariant,
    });
    const media = await uploadFile(author, orderId, photo, {
      kind: "followup",
      replacesSlot,
    });
    mediaIds.push(media.id);
  }
  const id = createUuid();
  await author.api.addFollowUp(orderId, { id, note, retakeSlots, mediaIds });

  const reader =
    author === accounts.lab ? accounts[order.orderer] : accounts.lab;
  if (!isUnread) await reader.api.markFollowUpsRead(orderId, [id]);
}

export async function applySampleEvent(
  context: SeedContext,
  { at, by, ...action }: SampleEvent,
): Promise<void> {
  const account = context.accounts[by];
  if ("to" in action) await account.api.changeStatus(context.orderId, action);
  else if ("note" in action) await addFollowUp(context, account, action);
  else await recordPayment(context, account, action);
}
