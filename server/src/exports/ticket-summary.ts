import {
  ENUM_LABELS,
  formatAddressLines,
  type Order,
  type OrderLine,
} from "@solewright/domain";
import { formatUtcDate } from "../web/format-date";
import { html, type Html, type HtmlValue } from "../web/html";

/** Renders nothing for a fact that the orderer left out. */
function renderFact(label: string, ...lines: (string | null)[]): HtmlValue {
  const values = lines.map((line) => html`<dd><bdi>${line}</bdi></dd>`);
  return (
    lines.some(Boolean) &&
    html`<div>
      <dt>${label}</dt>
      ${values}
    </div>`
  );
}

function formatOrderLine({ product, quantity }: OrderLine): string {
  return `${ENUM_LABELS.product[product]}, ${quantity} ${quantity === 1 ? "pair" : "pairs"}`;
}

function formatShoeSize({
  shoeSizeSystem,
  shoeSize,
  shoeSizeScale,
}: Order): string {
  const size = `${shoeSizeSystem} ${shoeSize}`;
  return shoeSizeScale && shoeSizeSystem !== "EU"
    ? `${size} · ${ENUM_LABELS.shoeSizeScale[shoeSizeScale]}`
    : size;
}

export function renderTicketSummary(order: Order): Html {
  const {
    products,
    shoeType,
    concerns,
    weightKg,
    neededBy,
    reference,
    shipTo,
    shipAddress,
  } = order;
  const addressLines = shipAddress ? formatAddressLines(shipAddress) : [];
  const facts = [
    renderFact("Make", ...products.map(formatOrderLine)),
    renderFact(
      "Shoe",
      formatShoeSize(order),
      shoeType && ENUM_LABELS.shoeType[shoeType],
    ),
    renderFact(
      "Concerns",
      concerns.map((concern) => ENUM_LABELS.concern[concern]).join(" · "),
    ),
    renderFact("Weight", weightKg === null ? null : `${weightKg} kg`),
    renderFact("Needed by", neededBy && formatUtcDate(neededBy)),
    renderFact("Their reference", reference),
  ];
  return html`<div class="summary">
    <dl class="card facts">${facts}</dl>
    <dl class="card">
      ${renderFact(`Ships to the ${shipTo}`, ...addressLines)}
    </dl>
  </div>`;
}
