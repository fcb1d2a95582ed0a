import { renderSamplePhoto } from "../../dev/sample-feet/render-sample-photo";
import {
  test as baseTest,
  createClinician,
  createDirectPatient,
  createLabMember,
  expect,
  placeOrder,
} from "../support";
import { getButton, getTextbox } from "../support/wizard";

export { auditScreen, expect, placeOrder } from "../support";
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

export async function waitForPhotos(region, photoCount) {
  await expect(region.locator("img")).toHaveCount(photoCount);
}

export async function disconnectNetwork(page) {
  await page.context().setOffline(true);
  await expect(
    page.getByRole("status").filter({ hasText: "You're offline" }).first(),
  ).toBeVisible();
}

export function getRegion(page, name) {
  return page.getByRole("region", { name, exact: true });
}

export function getDialog(page, name) {
  return page.getByRole("dialog", { name });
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

export async function chooseCurrency(page, code) {
  await page.getByRole("button", { name: /^Currency:/ }).click();
  const searchBox = getDialog(page, "Currency").getByRole("searchbox");
  await searchBox.fill(code);
  await searchBox.press("Enter");
}

export async function recordPayment(page, amount, currency = "EUR") {
  await getButton(page, "Record payment").click();
  await getTextbox(page, "Amount").fill(amount);
  await chooseCurrency(page, currency);
  await page.getByRole("radio", { name: "Card" }).click();
  await getButton(page, "Save payment").click();
}

export async function writeFollowUp(page, note) {
  await getButton(page, "Add follow-up").click();
  await getTextbox(page, "Note").fill(note);
  await getButton(page, "Send follow-up").click();
}

export async function createPhotoFiles(fileCount) {
  const buffer = await renderSamplePhoto("shoe");
  return Array.from({ length: fileCount }, (_, index) => ({
    name: `photo-${index}.jpg`,
    mimeType: "image/jpeg",
    buffer,
  }));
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

/** Overwrites the browser's stored JSON files whose path contains `pathPart`. */
export function damageStoredRecords(page, pathPart) {
  return page.evaluate(
    (part) =>
      new Promise((resolve) => {
        const request = indexedDB.open("solewright-files");
        request.onsuccess = () => {
          const transaction = request.result.transaction("files", "readwrite");
          const files = transaction.objectStore("files");
          files.getAllKeys().onsuccess = ({ target }) => {
            const paths = target.result.filter(
              (path) => path.includes(part) && path.endsWith(".json"),
            );
            for (const path of paths) files.put(new Blob(["{"]), path);
          };
          transaction.oncomplete = () => resolve(request.result.close());
        };
      }),
    pathPart,
  );
}
