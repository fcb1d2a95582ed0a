import {
  ENUM_LABELS,
  getSlotHistory,
  PHOTO_SLOTS,
  type Media,
  type OrderDetail,
} from "@solewright/domain";
import type { Context } from "../context";
import { getThumbnail } from "../media/thumbnails";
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

async function renderPreview(context: Context, media: Media): Promise<Html> {
  if (media.mime === "application/pdf")
    return html`<div class="document">PDF</div>`;
  try {
    const thumbnail = await getThumbnail(context, media.storageKey);
    const source = `data:image/jpeg;base64,${thumbnail.toString("base64")}`;
    return html`<img alt="" src="${source}" />`;
  } catch (error) {
    // One unreadable photo must not prevent the ticket from printing.
    context.logger.error(
      { err: error, mediaId: media.id },
      "Ticket photo unreadable",
    );
    return html`<div class="document">Unreadable</div>`;
  }
}

async function renderFigure(context: Context, media: Media): Promise<Html> {
  const { kind, replacesSlot } = media;
  return html`<figure>
    ${await renderPreview(context, media)}
    <figcaption>
      ${ENUM_LABELS.mediaKind[replacesSlot ?? kind]}
      ${replacesSlot && html`<strong>(retake)</strong>`}
    </figcaption>
  </figure>`;
}

export async function renderTicketPhotos(
  context: Context,
  order: OrderDetail,
): Promise<Html> {
  const figures = await Promise.all(
    selectTicketMedia(order).map((media) => renderFigure(context, media)),
  );
  return html`<section class="card photos">${figures}</section>`;
}
