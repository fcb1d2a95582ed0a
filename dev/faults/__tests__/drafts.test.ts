import { jest } from "@jest/globals";
import {
  createCompleteDraft,
  createNewPatient,
  downloadOrderLabels,
  getInitialLabels,
  listPatientNames,
  listUnsentFiles,
  readDraftLabels,
  stagePhoto,
  takePhoto,
  COMPLETE_FIELDS,
} from "../harness/user-actions";
import { waitUntil } from "../harness/wait-until";
import {
  placeOrder,
  startClinicApp,
  waitForUploads,
  waitUntilAllSent,
} from "./fixtures";

let app;
let drafts;

beforeEach(async () => {
  app = await startClinicApp();
  drafts = app.session.drafts;
});

function listPhotoFiles() {
  return listUnsentFiles(app).filter((path) => path.endsWith(".jpg"));
}

it("stores 40 quick changes with one write", async () => {
  const draftId = drafts.createDraft();
  await drafts.retrySave();
  const writeText = jest.spyOn(app.files, "writeText");

  for (let length = 1; length <= 40; length++) {
    const prescription = "a".repeat(length);
    drafts.updateDraft(draftId, { fields: { prescription } });
    expect(drafts.getDraft(draftId).fields.prescription).toBe(prescription);
  }
  await drafts.retrySave();

  const writes = writeText.mock.calls.filter(([path]) =>
    path.includes(draftId),
  );
  expect(writes).toEqual([
    [expect.any(String), expect.stringContaining("a".repeat(40))],
  ]);
});

describe("slots", () => {
  it("keeps the later pick when the earlier one finishes last", async () => {
    const draftId = drafts.createDraft();
    const earlierPick = drafts.reserveMedia(draftId, "shoe");
    await takePhoto(app, draftId, "shoe", "later");

    await takePhoto(app, draftId, "shoe", "earlier", earlierPick);

    expect(await readDraftLabels(app, draftId)).toEqual({ shoe: "later" });
    expect(listPhotoFiles()).toHaveLength(1);
  });

  it("shows a slot as preparing until its reservation is released", async () => {
    const draftId = drafts.createDraft();
    const reservation = drafts.reserveMedia(draftId, "shoe");
    expect(drafts.getSlotStatus(draftId, "shoe").state).toBe("preparing");

    await reservation.release();

    expect(drafts.getSlotStatus(draftId, "shoe").state).toBe("empty");
  });

  it("deletes the file that a retake replaces", async () => {
    const draftId = drafts.createDraft();

    await takePhoto(app, draftId, "shoe", "original");
    await takePhoto(app, draftId, "shoe", "retake");

    expect(listPhotoFiles()).toEqual([
      drafts.getDraft(draftId).media.shoe.path,
    ]);
  });

  it("sends swapped photos in their new slots", async () => {
    const draftId = await createCompleteDraft(app);
    await waitForUploads(app, draftId);

    await drafts.swapMedia(draftId, "foot_top_l", "foot_top_r");

    const order = await drafts.submitDraft(draftId);
    expect(await downloadOrderLabels(app, order)).toMatchObject({
      foot_top_l: "Ann foot_top_r",
      foot_top_r: "Ann foot_top_l",
    });
  });

  it("moves a photo that is swapped with an empty slot", async () => {
    const draftId = drafts.createDraft();
    await takePhoto(app, draftId, "shoe");

    await drafts.swapMedia(draftId, "shoe", "foot_scale");

    expect(await readDraftLabels(app, draftId)).toEqual({ foot_scale: "shoe" });
  });
});

describe("a new patient", () => {
  it("is sent with an order that was prepared offline", async () => {
    await app.setConnected(false);
    const draftId = await createCompleteDraft(app);
    await app.restart();

    await app.setConnected(true);

    const order = await app.session.drafts.submitDraft(draftId);
    expect(order.patientName).toBe("Ann");
  });

  it("is sent although their only draft was deleted offline", async () => {
    await app.setConnected(false);
    await drafts.deleteDraft(await createCompleteDraft(app));
    await app.restart();

    await app.setConnected(true);
    await waitUntilAllSent(app);

    expect(await listPatientNames(app)).toEqual(["Ann"]);
  });

  it("is sent although their draft changed its patient offline", async () => {
    await app.setConnected(false);
    const draftId = await createCompleteDraft(app);
    drafts.updateDraft(draftId, { patient: createNewPatient("Ben") });

    await app.setConnected(true);
    await drafts.submitDraft(draftId);

    expect(await listPatientNames(app)).toEqual(["Ann", "Ben"]);
  });

  it("is created once when the reply is lost", async () => {
    app.injectFault(/^PUT \/patients/, "drop_reply");

    await placeOrder(app);

    expect(await listPatientNames(app)).toEqual(["Ann"]);
  });
});

describe("the server's copy", () => {
  it("is deleted after a draft was deleted offline", async () => {
    const draftId = await createCompleteDraft(app);
    await waitForUploads(app, draftId);
    await app.setConnected(false);
    await drafts.deleteDraft(draftId);
    await app.restart();
    expect(app.session.drafts.listDrafts()).toEqual([]);

    await app.setConnected(true);
    await waitUntilAllSent(app);

    const page = await app.session.api.listOrders({ status: ["draft"] });
    expect(page.items).toEqual([]);
  });

  it("is deleted at sign-out", async () => {
    await waitForUploads(app, await createCompleteDraft(app));

    await app.signOut();

    await app.signIn();
    const page = await app.session.api.listOrders({ status: ["draft"] });
    expect(page.items).toEqual([]);
  });

  it("follows a change of patient", async () => {
    const draftId = await createCompleteDraft(app);
    await waitForUploads(app, draftId);
    const patient = createNewPatient("Ben");

    drafts.updateDraft(draftId, { patient });
    await waitUntil(
      () => drafts.getDraft(draftId).serverPatientId === patient.id,
    );

    expect((await app.session.api.getOrder(draftId)).patientName).toBe("Ben");
  });
});

describe("Order again", () => {
  let sourceOrder;

  beforeEach(async () => {
    sourceOrder = await placeOrder(app);
  });

  async function orderAgainOffline() {
    const { api } = app.session;
    const patient = await api.getPatient(sourceOrder.patientId);
    const order = await api.getOrder(sourceOrder.id);
    await app.setConnected(false);
    return drafts.createDraft({ patient, fields: COMPLETE_FIELDS }, order);
  }

  async function submitOnline(draftId) {
    await app.setConnected(true);
    return app.session.drafts.submitDraft(draftId);
  }

  it("copies each slot's newest photo", async () => {
    const { outbox } = app.session;
    const photo = await stagePhoto(app, "retake");
    await outbox.setRetakePhoto(sourceOrder.id, "foot_top_l", photo);
    await outbox.enqueueRetake(sourceOrder.id, "");
    await waitUntilAllSent(app);

    const order = await submitOnline(await orderAgainOffline());

    expect(await downloadOrderLabels(app, order)).toEqual({
      ...getInitialLabels("Ann"),
      foot_top_l: "retake",
    });
  });

  it("keeps the dates of the photos", async () => {
    const getDates = ({ media }) =>
      Object.fromEntries(media.map(({ kind, takenAt }) => [kind, takenAt]));

    const order = await submitOnline(await orderAgainOffline());

    expect(getDates(order)).toEqual(getDates(sourceOrder));
  });

  it("finishes copying after a restart", async () => {
    const draftId = await orderAgainOffline();
    await drafts.retrySave();

    await app.restart();

    const status = app.session.drafts.getSlotStatus(draftId, "foot_top_l");
    expect(status.state).toBe("preparing");
    expect((await submitOnline(draftId)).media).toHaveLength(6);
  });

  it("keeps a new photo that was taken before the copy arrived", async () => {
    const draftId = await orderAgainOffline();
    await takePhoto(app, draftId, "foot_top_l", "new");

    const labels = await downloadOrderLabels(app, await submitOnline(draftId));

    expect(labels.foot_top_l).toBe("new");
  });
});
