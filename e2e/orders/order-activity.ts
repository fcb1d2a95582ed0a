import { randomUUID } from "node:crypto";
import { renderSamplePhoto } from "../../dev/sample-feet/render-sample-photo";
import { uploadFile } from "../support/orders";

export function recordPaymentByApi({ api }, order, amountMinor, fields = {}) {
  return api.recordPayment(order.id, {
    id: randomUUID(),
    amountMinor,
    currency: "EUR",
    method: "card",
    paidOn: "2026-01-05",
    ...fields,
  });
}

export async function addFollowUpByApi(
  account,
  order,
  { photoCount = 0, replacesSlot = undefined, ...fields },
) {
  const uploadPhoto = async () =>
    uploadFile(
      account,
      order.id,
      await renderSamplePhoto(replacesSlot ?? "shoe"),
      { kind: "followup", replacesSlot },
    );
  const media = await Promise.all(
    Array.from({ length: photoCount }, uploadPhoto),
  );
  return account.api.addFollowUp(order.id, {
    id: randomUUID(),
    mediaIds: media.map(({ id }) => id),
    ...fields,
  });
}
