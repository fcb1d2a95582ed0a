import { readFile } from "node:fs/promises";
import {
  ENUM_LABELS,
  getSlotHistory,
  PHOTO_SLOTS,
  type Media,
  type OrderDetail,
} from "@solewright/domain";
import type { MediaStore } from "../media/media-store";
import { ensureThumbnail } from "../media/thumbnails";
import { html, type Html } from "../web/html";

/** The newest photo of each slot, then the pressure scan, then other follow-up photos. */
function selectTicketMedia(order: OrderDetail): Media[] {
  return [
    ...PHOTO_SLOTS.flatMap((slot) => getSlotHistory(order, slot).slice(-1)),
    ...order.media.filter(({ kind }) => kind === "pressure_scan"),
    ...order.media.filter(
      ({ kind, replacesSlot }) => kind === "followup" && !replacesSlot,
    ),
  ];
}

async function renderPreview(
  mediaStore: MediaStore,
  media: Media,
): Promise<Html> {
  if (media.mime === "application/pdf")
    return html`<div class="document">PDF</div>`;
  const thumbnail = await readFile(
    await ensureThumbnail(mediaStore, media.storageKey),
    "base64",
  );
  return html`<img alt="" src="data:image/jpeg;base64,${thumbnail}" />`;
}

async function renderFigure(
  mediaStore: MediaStore,
  media: Media,
): Promise<Html> {
  const { kind, replacesSlot } = media;
  return html`<figure>
    ${await renderPreview(mediaStore, media)}
    <figcaption>
      ${ENUM_LABELS.mediaKind[replacesSlot ?? kind]}
      ${replacesSlot && html`<strong>(retake)</strong>`}
    </figcaption>
  </figure>`;
}

export async function renderTicketPhotos(
  mediaStore: MediaStore,
  order: OrderDetail,
): Promise<Html> {
  const figures = await Promise.all(
    selectTicketMedia(order).map((media) => renderFigure(mediaStore, media)),
  );
  return html`<section class="card photos">${figures}</section>`;
}
