import {
  ENUM_LABELS,
  type FollowUp,
  type Order,
  type OrderDetail,
  type PhotoSlot,
} from "@solewright/domain";
import QRCode from "qrcode";
import type { Context } from "../context";
import { formatUtcDate } from "../web/format-date";
import { html, type Html, type HtmlValue } from "../web/html";
import { getOrderUrl } from "../web/links";
import { BRAND_MARK, renderPage } from "../web/page";
import { renderTicketPhotos } from "./ticket-photos";
import { renderTicketStyles } from "./ticket-styles";
import { renderTicketSummary } from "./ticket-summary";

function formatSlots(slots: readonly PhotoSlot[]): string {
  return slots.map((slot) => ENUM_LABELS.mediaKind[slot]).join(" · ");
}

async function renderHeader(order: Order, orderUrl: string): Promise<Html> {
  const {
    number,
    status,
    patientName,
    patientDateOfBirth,
    clinicName,
    createdByName,
    submittedAt,
  } = order;
  const qrCode = await QRCode.toString(orderUrl, { type: "svg", margin: 2 });
  return html`<header>
    <div>
      <p class="brand">
        ${BRAND_MARK} Work ticket · ${ENUM_LABELS.status[status]}
      </p>
      <h1>${number}</h1>
      <p>
        <bdi class="patient">${patientName}</bdi>
        ${patientDateOfBirth && `· born ${formatUtcDate(patientDateOfBirth)}`}
      </p>
      <p class="muted">
        <bdi>${clinicName ?? "Direct order"}</bdi> · <bdi>${createdByName}</bdi>
        ${submittedAt && `· submitted ${formatUtcDate(submittedAt)}`}
      </p>
    </div>
    <img
      class="qr-code"
      alt="QR code for ${orderUrl}"
      src="data:image/svg+xml,${encodeURIComponent(qrCode)}"
    />
  </header>`;
}

function renderWarning({
  status,
  cancellationReason,
  retakeSlots,
}: Order): HtmlValue {
  if (status === "cancelled") {
    return html`<p class="card warning">
      Cancelled: do not make. <bdi>${cancellationReason}</bdi>
    </p>`;
  }
  return (
    retakeSlots.length > 0 &&
    html`<p class="card warning">
      Waiting for a retake: ${formatSlots(retakeSlots)}
    </p>`
  );
}

function renderCard(heading: string, content: HtmlValue): Html {
  return html`<section class="card">
    <h2>${heading}</h2>
    ${content}
  </section>`;
}

function renderTextCard(heading: string, text: string): HtmlValue {
  return text && renderCard(heading, html`<p class="text">${text}</p>`);
}

function renderFollowUp({
  authorName,
  authorRole,
  createdAt,
  note,
  mediaIds,
  retakeSlots,
}: FollowUp): Html {
  const details = [
    ENUM_LABELS.role[authorRole],
    formatUtcDate(createdAt),
    mediaIds.length > 0 && `Photos: ${mediaIds.length}`,
    retakeSlots.length > 0 && `Retake asked: ${formatSlots(retakeSlots)}`,
  ];
  return html`<article>
    <strong><bdi>${authorName}</bdi></strong>
    <span class="muted">· ${details.filter(Boolean).join(" · ")}</span>
    <p class="text">${note}</p>
  </article>`;
}

export async function renderTicket(
  context: Context,
  order: OrderDetail,
): Promise<string> {
  const { id, number, channel, prescription, concernNotes, followUps } = order;
  const header = await renderHeader(order, getOrderUrl(context.publicUrl, id));
  const sections = [
    renderWarning(order),
    renderTicketSummary(order),
    await renderTicketPhotos(context, order),
    renderTextCard(
      channel === "clinic" ? "Prescription" : "Notes for the lab",
      prescription,
    ),
    renderTextCard("Notes on the concerns", concernNotes),
    followUps.length > 0 &&
      renderCard("Follow-ups", followUps.map(renderFollowUp)),
  ];
  return renderPage({
    title: `${number} work ticket`,
    styles: renderTicketStyles(number),
    body: html`${header}
      <main>${sections}</main>`,
  });
}
