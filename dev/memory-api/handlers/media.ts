import {
  LIMITS,
  mediaUploadSchema,
  parseInput,
  ServiceError,
  type Media,
} from "@solewright/domain";
import type {
  MediaApi,
  MediaUpload,
} from "../../../app/src/core/api/solewright-api";
import type {
  Handlers,
  MediaRow,
  OrderRow,
  UserTransaction,
} from "../database";
import type { FileMetadata } from "../inspect-file";
import {
  getVisibleOrder,
  isUnattached,
  listVisibleOrders,
  toMedia,
} from "./order-access";
import { assertSameContent } from "./rows";

export function getVisibleMedia(
  transaction: UserTransaction,
  mediaId: string,
): MediaRow {
  const { database, user } = transaction;
  const media = database.media.find(({ id }) => id === mediaId);
  const isVisible =
    media &&
    listVisibleOrders(transaction).some(({ id }) => id === media.orderId) &&
    (!isUnattached(media) || media.uploadedBy === user.id);
  if (!isVisible) throw new ServiceError("not_found");
  return media;
}

function assertKindAllowed({ status }: OrderRow, { kind, mime }: Media): void {
  if (status === "draft" && kind === "followup")
    throw new ServiceError("order_not_submitted");
  if (status !== "draft" && kind !== "followup")
    throw new ServiceError("order_submitted");
  if (mime === "application/pdf" && kind !== "pressure_scan")
    throw new ServiceError("pdf_not_allowed");
}

function insertFollowUpPhoto(
  { database }: UserTransaction,
  media: MediaRow,
): MediaRow {
  const orderMedia = database.media.filter(
    ({ orderId }) => orderId === media.orderId,
  );
  if (orderMedia.length >= LIMITS.filesPerOrder)
    throw new ServiceError("file_limit");
  database.media.push(media);
  return media;
}

/** Returns the file that the slot holds afterwards, which is the one with the higher revision. */
function replaceDraftFile(
  { database }: UserTransaction,
  media: MediaRow,
): MediaRow {
  const current = database.media.find(
    ({ orderId, kind }) => orderId === media.orderId && kind === media.kind,
  );
  if (current && (current.revision ?? 0) > (media.revision ?? Infinity))
    return current;
  database.media = [...database.media.filter((row) => row !== current), media];
  return media;
}

export function addMedia(
  transaction: UserTransaction,
  orderId: string,
  upload: MediaUpload,
  file: FileMetadata & Pick<Media, "storageKey">,
): Media {
  const { database, user, now } = transaction;
  const order = getVisibleOrder(transaction, orderId);
  const {
    id,
    kind,
    revision,
    replacesSlot = null,
    takenAt = now,
  } = parseInput(mediaUploadSchema, upload);
  const stored = database.media.find((row) => row.id === id);
  if (stored) {
    assertSameContent(stored, {
      orderId,
      kind,
      replacesSlot,
      uploadedBy: user.id,
    });
    return toMedia(stored);
  }

  const media: MediaRow = {
    ...file,
    id,
    orderId,
    kind,
    revision,
    replacesSlot,
    takenAt: takenAt.toISOString(),
    uploadState: "done",
    followUpId: null,
    uploadedBy: user.id,
  };
  assertKindAllowed(order, media);
  const insertMedia =
    kind === "followup" ? insertFollowUpPhoto : replaceDraftFile;
  return toMedia(insertMedia(transaction, media));
}

export const mediaHandlers: Handlers<Pick<MediaApi, "deleteMedia">> = {
  deleteMedia(transaction, mediaId) {
    const { database } = transaction;
    const media = getVisibleMedia(transaction, mediaId);
    const { status } = getVisibleOrder(transaction, media.orderId);
    if (status !== "draft" && !isUnattached(media))
      throw new ServiceError("media_attached");
    database.media = database.media.filter((row) => row !== media);
  },
};
