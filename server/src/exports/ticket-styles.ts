import { css, type Html } from "../web/html";

/** Fits both A4 and Letter. Every sheet carries the order number, in case they are separated. */
export function renderTicketStyles(orderNumber: string | null): Html {
  return css`
    @page {
      margin: 12mm 12mm 16mm;
      @bottom-right {
        content: "${orderNumber} · page " counter(page) " of " counter(pages);
        color: #46707f;
        font:
          9pt "Source Sans 3",
          sans-serif;
      }
    }
    body {
      max-width: 210mm;
      margin: auto;
      font-size: 10.5pt;
      print-color-adjust: exact;
    }
    header {
      display: flex;
      justify-content: space-between;
      gap: 1em;
    }
    h1 {
      margin-top: 0.2em;
      font-size: 2.2em;
      line-height: 1.2;
    }
    h2 {
      margin-bottom: 0.3em;
      font-size: 1.05em;
      break-after: avoid;
    }
    dt,
    figcaption,
    .muted {
      color: var(--muted);
    }
    dd {
      font-weight: 600;
    }
    figure,
    dl > div {
      break-inside: avoid;
    }
    figure img,
    .document {
      display: block;
      width: 100%;
      aspect-ratio: 3 / 4;
      border-radius: 0.6em;
      background: var(--fill);
      object-fit: contain;
    }
    figcaption {
      margin-top: 0.2em;
      font-size: 0.92em;
      line-height: 1.2;
    }
    article + article {
      margin-top: 0.6em;
    }
    .card {
      margin-top: 0.7em;
      padding: 0.8em 1em;
      box-decoration-break: clone;
    }
    .patient {
      font-size: 1.5em;
      font-weight: 600;
    }
    .qr-code {
      flex: none;
      width: 32mm;
      height: 32mm;
    }
    .warning {
      border: 2px solid;
      color: var(--danger);
      font-weight: 600;
    }
    .summary {
      display: grid;
      grid-template-columns: 3fr 1.2fr;
      column-gap: 0.7em;
    }
    .facts {
      display: grid;
      grid-template-columns: repeat(3, 1fr);
      gap: 0.6em 1em;
      align-content: start;
    }
    .photos {
      display: grid;
      grid-template-columns: repeat(6, 1fr);
      gap: 0.6em;
    }
    .document {
      display: grid;
      place-content: center;
      font-weight: 600;
    }
    .text {
      white-space: pre-wrap;
      unicode-bidi: plaintext;
    }
    @media screen {
      body {
        padding: 1em;
      }
    }
    @media screen and (max-width: 600px) {
      .summary {
        display: block;
      }
      .facts {
        grid-template-columns: repeat(2, 1fr);
      }
      .photos {
        grid-template-columns: repeat(3, 1fr);
      }
    }
  `;
}
