import { ENUM_LABELS, type OrderDetail } from "@solewright/domain";
import escapeHtml from "escape-html";

const STYLE =
  "body{font:15px system-ui;margin:32px}th,td{padding:6px 16px 6px 0;text-align:left;vertical-align:top;white-space:pre-wrap}";

/** A text-only ticket. The real server's also has the photos and a QR code. */
export function renderWorkTicket(order: OrderDetail): string {
  const { recipient, line1, line2, city, region, postcode, country } =
    order.shipAddress ?? {};
  const linesByLabel = {
    Patient: [order.patientName],
    Clinic: [order.clinicName ?? "Direct order"],
    Products: order.products.map(
      ({ product, quantity }) =>
        `${ENUM_LABELS.product[product]} × ${quantity}`,
    ),
    Shoe: [
      `${order.shoeSizeSystem} ${order.shoeSize}`,
      order.shoeType && ENUM_LABELS.shoeType[order.shoeType],
    ],
    Concerns: [
      ...order.concerns.map((concern) => ENUM_LABELS.concern[concern]),
      order.concernNotes,
    ],
    Prescription: [order.prescription],
    "Ship to": [recipient, line1, line2, city, region, postcode, country],
  };
  const rows = Object.entries(linesByLabel).map(
    ([label, lines]) =>
      `<tr><th>${label}</th><td>${escapeHtml(lines.filter(Boolean).join("\n"))}</td></tr>`,
  );
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>${order.number}</title><style>${STYLE}</style><h1>${order.number}</h1><table>${rows.join("")}</table></html>`;
}
