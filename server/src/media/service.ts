import {
  getMediaFileName,
  ServiceError,
  type Actor,
  type Media,
} from "@solewright/domain";
import type { Context } from "../context";
import type { Queryable } from "../db/query";
import { runTransaction } from "../db/transaction";
import { lockOrderState, requireOrder } from "../orders/access";
import { toOrderNumber } from "../orders/order-row";
import { deleteMediaRow, listMediaOfSameKind } from "./queries";

interface NamedMedia extends Media {
  readonly fileName: string;
}

export async function getMedia(
  db: Queryable,
  actor: Actor,
  mediaId: string,
): Promise<NamedMedia> {
  const rows = await listMediaOfSameKind(db, actor, mediaId);
  const media = rows.find(({ id }) => id === mediaId);
  if (!media) throw new ServiceError("not_found");

  const order = { number: toOrderNumber(media.orderNumber), media: rows };
  return { ...media, fileName: getMediaFileName(order, media) };
}

export function removeMedia(
  { pool }: Context,
  actor: Actor,
  mediaId: string,
): Promise<void> {
  return runTransaction(pool, async (db) => {
    const { orderId } = await getMedia(db, actor, mediaId);
    const order = requireOrder(await lockOrderState(db, actor, orderId));
    // Read again: a follow-up may have attached the photo before the lock was granted.
    const { kind, followUpId } = await getMedia(db, actor, mediaId);

    const isStaged = kind === "followup" && followUpId === null;
    if (order.status !== "draft" && !isStaged)
      throw new ServiceError("media_attached");
    await deleteMediaRow(db, mediaId);
  });
}
