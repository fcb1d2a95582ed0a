import type { LabProfile } from "@solewright/domain";
import { RETENTION_DAYS } from "../jobs/clean-up";
import { css, html, type Html } from "./html";
import { BRAND_MARK, renderPage } from "./page";

const SECTIONS: Readonly<Record<string, readonly string[]>> = {
  "What is stored": [
    "Your account: e-mail address, name, role, team, and when you gave your consent.",
    "A clinic's name, address and saved prescription texts, and the addresses it has invited.",
    "Patients: name and, where given, date of birth, phone, e-mail and address.",
    "Orders and drafts: foot photos, pressure scans, shoe details, concerns, weight, prescription or notes, products and shipping address.",
    "Each order's status history, follow-ups and payment records. No card or bank details are asked for, and no money moves through the app.",
    "Photos are stored without their location. A PDF is stored exactly as you attach it.",
    "The server's log holds account ids and the kind of each request, never names or order details. Your IP address and the e-mail address that you type are kept for about two hours, in scrambled form, to limit sign-in attempts.",
    "Your device keeps drafts, photos, recently seen orders and, in a clinic, the patient list, so that the app works offline. Signing out removes them. If your sign-in ends in another way, work that you have not sent stays on the device.",
  ],
  "Who sees it": [
    "In the app, only you see your drafts.",
    "A clinic's members see that clinic's patients and placed orders.",
    "An order that you place for yourself is seen by you and the lab, never by a clinic.",
    "The lab's staff see every placed order. Whoever runs this server for the lab can reach everything stored on it.",
    "E-mails pass through the lab's mail provider. They hold a sign-in code, an invitation or an order number, never health details.",
    "Dictation is done by your device's keyboard, whose maker may process what you say.",
    "There is no advertising, analytics or tracking. Data is encrypted in transit.",
  ],
  "How long it is kept": [
    "Placed orders, with their files, payments and follow-ups, stay as the lab's business records. The app never deletes them, except a follow-up that its author takes back within 10 minutes.",
    `A draft that is untouched for ${RETENTION_DAYS.untouchedDraft} days is removed from the server.`,
    `A file that you replace or delete is erased within ${RETENTION_DAYS.garbageFile + 1} days. The lab's backups may hold it for longer.`,
  ],
  "Deleting your account": [
    "Sign in, open Settings and choose Delete account. A team's owner first makes a colleague the owner.",
    "Your login, your drafts and the details that you saved about yourself are deleted at once. Your drafts' photos are erased like any deleted file.",
    "Placed orders stay with everything on them, including names, addresses and photos. A clinic's patient list stays with the clinic.",
    "For a copy of your data, a correction or anything else, contact the lab.",
  ],
};

const STYLES = css`
  body {
    max-width: 44rem;
    margin: auto;
    padding: 1.5rem 1rem 3rem;
    background: var(--page);
    font-size: 1.0625rem;
  }
  main {
    display: grid;
    gap: 1rem;
    margin-top: 1.5rem;
  }
  h2 {
    font-size: 1.125rem;
  }
  ul {
    padding-left: 1.25rem;
  }
  li {
    margin-top: 0.5rem;
  }
  .brand {
    min-height: 44px;
    color: inherit;
    text-decoration: none;
  }
`;

function renderSection([heading, statements]: [
  string,
  readonly string[],
]): Html {
  return html`<section class="card">
    <h2>${heading}</h2>
    <ul>
      ${statements.map((statement) => html`<li>${statement}</li>`)}
    </ul>
  </section>`;
}

export function renderPrivacyPage({ name, contact }: LabProfile): string {
  return renderPage({
    title: "Privacy · Solewright",
    styles: STYLES,
    body: html`<header>
        <a class="brand" href="/app/">${BRAND_MARK} Solewright</a>
      </header>
      <main>
        <h1>Privacy</h1>
        <p>
          Solewright is an ordering tool for custom insoles, sandals and shoes.
          It gives no medical advice. Your data is held by
          <bdi>${name || "the lab that makes your order"}</bdi>.
        </p>
        ${contact && html`<p>Contact: <bdi>${contact}</bdi></p>`}
        ${Object.entries(SECTIONS).map(renderSection)}
      </main>`,
  });
}
