import {
  test as baseTest,
  createClinician,
  createDirectPatient,
  createLabMember,
  expect,
  placeOrder,
} from "../support";
import { getRegion } from "../support/order-detail";
import { getButton, getTextbox } from "../support/wizard";

export { auditScreen, expect, placeOrder } from "../support";
export * from "../support/order-detail";
export { damageStoredRecords } from "../support/stored-files";
export { getButton, getTextbox, getVisibleText } from "../support/wizard";
export { addFollowUpByApi, recordPaymentByApi } from "./order-activity";

export const DESKTOP = { viewport: { width: 1280, height: 800 } };
export const LONG_NAME =
  "Maria-Alexandra Wolfeschlegelsteinhausen-Bergerdorff de la Cruz";
export const NON_LATIN_NAME = "محمد عبد الرحمن 山田太郎";
export const PDF_BYTES = Buffer.from(
  "%PDF-1.4\n1 0 obj<<>>endobj\ntrailer<<>>\n%%EOF\n",
);

export const test = baseTest.extend({
  clinician: async ({ backend }, provide) =>
    provide(await createClinician(backend)),
  labMember: async ({ backend }, provide) =>
    provide(await createLabMember(backend)),
  patient: async ({ backend }, provide) =>
    provide(await createDirectPatient(backend)),
  /** The clinician's submitted order for Maya Okafor. */
  order: async ({ clinician }, provide) => provide(await placeOrder(clinician)),
  /** The clinician's phone, showing `order`. */
  orderPage: async ({ openApp, clinician, order }, provide) =>
    provide(await openOrder(openApp, clinician, order)),
  /** The lab's desktop, showing `order` beside a live queue. */
  async labPage({ openApp, labMember, order }, provide) {
    const page = await openOrder(openApp, labMember, order, DESKTOP);
    await waitUntilLive(page);
    await provide(page);
  },
});

export async function openOrder(openApp, account, order, options = {}) {
  const page = await openApp(account, {
    path: `orders/${order.id}`,
    ...options,
  });
  await expect(getRegion(page, "Timeline")).toBeVisible();
  return page;
}

export async function waitUntilLive(page) {
  await expect(
    page.getByText("Live", { exact: true }).filter({ visible: true }),
  ).toBeVisible();
}

export async function disconnectNetwork(page) {
  await page.context().setOffline(true);
  await expect(
    page.getByRole("status").filter({ hasText: "You're offline" }).first(),
  ).toBeVisible();
}

export function getRow(page, text) {
  return page.getByRole("button", { name: text });
}

export function getFilter(page, name) {
  return page.getByRole("radio", { name });
}

export async function chooseMenuAction(page, name) {
  await getButton(page, "More actions").click();
  await getButton(page, name).click();
}

export async function writeFollowUp(page, note) {
  await getButton(page, "Add follow-up").click();
  await getTextbox(page, "Note").fill(note);
  await getButton(page, "Send follow-up").click();
}

/** Inserts submitted orders without files, named "Patient 1" onwards, and returns their ids. */
export async function insertOrderCopies(backend, order, orderCount) {
  const { rows } = await backend.pool.query(
    `INSERT INTO orders (id, status, number, clinic_id, clinic_name, patient_id, patient_name, created_by, products, created_at, submitted_at, updated_at)
     SELECT gen_random_uuid(), status, nextval('order_numbers'), clinic_id, clinic_name, patient_id, 'Patient ' || copy_number, created_by, products, created_at, submitted_at, updated_at
     FROM orders, generate_series(1, $2::integer) AS copy_number WHERE id = $1
     RETURNING id`,
    [order.id, orderCount],
  );
  return rows.map(({ id }) => id);
}
