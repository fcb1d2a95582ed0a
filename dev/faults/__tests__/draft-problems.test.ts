import {
  COMPLETE_FIELDS,
  createCompleteDraft,
  createNewPatient,
  downloadOrderLabels,
  getInitialLabels,
  listUnsentFiles,
  readDraftLabels,
  takePhoto,
} from "../harness/user-actions";
import { waitUntil } from "../harness/wait-until";
import {
  damageRecords,
  fillDisk,
  startClinicApp,
  waitForUploads,
} from "./fixtures";

let app;
let draftId;

beforeEach(async () => {
  app = await startClinicApp();
});

async function createUploadedDraft() {
  draftId = await createCompleteDraft(app);
  await waitForUploads(app, draftId);
  await app.session.drafts.retrySave();
}

describe("a full disk", () => {
  let freeDisk;

  beforeEach(async () => {
    await createUploadedDraft();
    freeDisk = fillDisk(app);
    const { drafts } = app.session;
    drafts.updateDraft(draftId, { fields: { prescription: "Unsaved" } });
    await waitUntil(() => drafts.store.getState().hasSaveFailure);
  });

  it("keeps the change in memory and stores it on Retry", async () => {
    freeDisk();

    await app.session.drafts.retrySave();

    expect(app.session.drafts.store.getState().hasSaveFailure).toBe(false);
    await app.restart();
    const { fields } = app.session.drafts.getDraft(draftId);
    expect(fields.prescription).toBe("Unsaved");
  });

  it("still lets the user delete a draft's photos", async () => {
    await app.session.drafts.deleteDraft(draftId);

    expect(listUnsentFiles(app)).toEqual([expect.stringMatching(/\.json$/)]);
  });
});

describe("a damaged draft", () => {
  beforeEach(createUploadedDraft);

  async function restartWithDamage() {
    app.kill();
    damageRecords(app, draftId);
    await app.start();
    return app.session.drafts;
  }

  it("is reported, and leaves the other drafts untouched", async () => {
    const otherId = await createCompleteDraft(app, createNewPatient("Ben"));

    const drafts = await restartWithDamage();

    expect(drafts.store.getState().damagedIds).toEqual([draftId]);
    expect(await readDraftLabels(app, otherId)).toEqual(
      getInitialLabels("Ben"),
    );
  });

  it("is recovered with each photo in the slot where the user left it", async () => {
    await app.session.drafts.swapMedia(draftId, "foot_top_l", "foot_top_r");
    const expectedLabels = await readDraftLabels(app, draftId);
    const drafts = await restartWithDamage();

    await drafts.recoverDraft(draftId);

    expect(await readDraftLabels(app, draftId)).toEqual(expectedLabels);
    expect(drafts.store.getState().damagedIds).toEqual([]);
  });

  it("overrides a server copy with a higher revision after recovery", async () => {
    for (let shoeSize = 20; shoeSize < 50; shoeSize++)
      app.session.drafts.updateDraft(draftId, { fields: { shoeSize } });
    app.session.drafts.updateDraft(draftId, {
      patient: createNewPatient("Ben"),
    });
    await takePhoto(app, draftId, "shoe", "before");
    await waitForUploads(app, draftId);
    const drafts = await restartWithDamage();
    await drafts.recoverDraft(draftId);

    await takePhoto(app, draftId, "shoe", "after");
    const patient = createNewPatient("Cleo");
    drafts.updateDraft(draftId, { patient, fields: COMPLETE_FIELDS });
    const order = await drafts.submitDraft(draftId);

    expect(order).toMatchObject({ patientName: "Cleo", shoeSize: 42 });
    expect((await downloadOrderLabels(app, order)).shoe).toBe("after");
  });

  it("can be deleted, with its server copy", async () => {
    const drafts = await restartWithDamage();

    await drafts.deleteDraft(draftId);
    await waitUntil(() => listUnsentFiles(app).length === 0);

    await expect(app.session.api.getOrder(draftId)).rejects.toMatchObject({
      code: "order_not_found",
    });
  });
});

describe("a patient who was deleted before the draft reached the server", () => {
  beforeEach(async () => {
    const { api, drafts } = app.session;
    const { id, ...fields } = createNewPatient("Ann");
    const patient = await api.savePatient(id, fields);
    await api.deletePatient(id);
    draftId = await createCompleteDraft(app, patient);
    await waitUntil(() => drafts.getDraft(draftId).problem);
  });

  it("blocks the submit and is not added again unasked", async () => {
    await expect(app.session.drafts.submitDraft(draftId)).rejects.toMatchObject(
      {
        code: "patient_not_found",
      },
    );
    expect((await app.session.api.listPatients({})).items).toEqual([]);
  });

  it("can be added again", async () => {
    app.session.drafts.restorePatient(draftId);

    expect(await app.session.drafts.submitDraft(draftId)).toMatchObject({
      patientName: "Ann",
      patientDateOfBirth: "1980-03-01",
    });
  });

  it("can be replaced by another patient", async () => {
    const { drafts } = app.session;

    drafts.updateDraft(draftId, { patient: createNewPatient("Ben") });

    expect((await drafts.submitDraft(draftId)).patientName).toBe("Ben");
  });
});
