import { expireTokens } from "../harness/test-backend";
import { createCompleteDraft, recordPayment } from "../harness/user-actions";
import { waitUntil } from "../harness/wait-until";
import {
  openSecondTab,
  PAYMENT,
  placeOrder,
  startClinicApp,
  SUBMIT,
  UPLOAD,
  waitForUploads,
  waitUntilAllSent,
} from "./fixtures";

let firstTab;
let secondTab;

beforeEach(async () => {
  firstTab = await startClinicApp();
  secondTab = await openSecondTab(firstTab);
});

function runInBothTabs(action) {
  return Promise.all([firstTab, secondTab].map(action));
}

function countRequests(pattern) {
  return firstTab.countRequests(pattern) + secondTab.countRequests(pattern);
}

async function createSharedDraft() {
  const draftId = await createCompleteDraft(firstTab);
  await waitUntil(
    () => secondTab.session.drafts.getDraft(draftId)?.media.foot_posterior_r,
  );
  return draftId;
}

it("keeps simultaneous edits to one draft from both tabs", async () => {
  const draftId = await createSharedDraft();

  firstTab.session.drafts.updateDraft(draftId, { fields: { shoeSize: 38 } });
  secondTab.session.drafts.updateDraft(draftId, { fields: { weightKg: 70 } });
  await runInBothTabs((tab) => tab.session.drafts.retrySave());

  expect(await firstTab.session.drafts.submitDraft(draftId)).toMatchObject({
    shoeSize: 38,
    weightKg: 70,
  });
});

it("does not bring back a draft that the other tab deleted", async () => {
  const draftId = await createSharedDraft();

  const deletion = firstTab.session.drafts.deleteDraft(draftId);
  secondTab.session.drafts.updateDraft(draftId, { step: "photos" });
  await deletion;
  await secondTab.session.drafts.retrySave();

  expect(secondTab.session.drafts.listDrafts()).toEqual([]);
});

it("uploads each photo once", async () => {
  const draftId = await createSharedDraft();

  await runInBothTabs((tab) => waitForUploads(tab, draftId));

  expect(countRequests(UPLOAD)).toBe(6);
});

it("places one order when both tabs submit", async () => {
  const draftId = await createSharedDraft();

  const orders = await runInBothTabs((tab) =>
    tab.session.drafts.submitDraft(draftId),
  );

  expect(orders[0].number).toBe(orders[1].number);
  expect(countRequests(SUBMIT)).toBe(1);
});

it("sends each queued payment once, in the order of entry", async () => {
  const { id } = await placeOrder(firstTab);
  await runInBothTabs((tab) => tab.setConnected(false));
  await recordPayment(firstTab, id, 100);
  await recordPayment(secondTab, id, 200);
  await recordPayment(firstTab, id, 300);

  await runInBothTabs((tab) => tab.setConnected(true));
  await waitUntilAllSent(firstTab);

  const { payments } = await firstTab.session.api.getOrder(id);
  expect(payments.map(({ amountMinor }) => amountMinor)).toEqual([
    100, 200, 300,
  ]);
  expect(countRequests(PAYMENT)).toBe(3);
});

it("shares one token refresh", async () => {
  await expireTokens(firstTab.backend, firstTab.session.userId, "access");

  await runInBothTabs((tab) => tab.session.api.getCurrentUser());

  expect(countRequests(/\/auth\/refresh$/)).toBe(1);
});
