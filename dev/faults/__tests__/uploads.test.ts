import { ServiceError } from "@solewright/domain";
import { expireUnsentWork } from "../harness/test-backend";
import {
  createCompleteDraft,
  createNewPatient,
  downloadOrderLabels,
  getInitialLabels,
  takePhoto,
} from "../harness/user-actions";
import { waitUntil } from "../harness/wait-until";
import {
  createDeferred,
  startClinicApp,
  UPLOAD,
  waitForUploads,
} from "./fixtures";

let app;
let draftId;

beforeEach(async () => {
  app = await startClinicApp();
  draftId = createDraftFor("Ann");
});

function createDraftFor(patientName) {
  return app.session.drafts.createDraft({
    patient: createNewPatient(patientName),
  });
}

function getShoeStatus() {
  return app.session.drafts.getSlotStatus(draftId, "shoe");
}

async function getUploadedLabels(id) {
  await waitForUploads(app, id);
  return downloadOrderLabels(app, await app.session.api.getOrder(id));
}

/** Delays the uploads whose body contains `text` until `resolve` is called. */
function holdUploads(text = "") {
  const { promise, resolve } = createDeferred();
  app.interceptor = ({ line, body }) =>
    UPLOAD.test(line) && body.includes(text) ? promise : undefined;
  return resolve;
}

it("uploads two files at a time", async () => {
  holdUploads();
  const { drafts } = app.session;
  const id = await createCompleteDraft(app);

  const states = Object.keys(drafts.getDraft(id).media).map(
    (kind) => drafts.getSlotStatus(id, kind).state,
  );

  expect(states).toEqual([
    "uploading",
    "uploading",
    ...Array(4).fill("pending"),
  ]);
});

it("resumes the uploads of two drafts after a restart", async () => {
  holdUploads();
  const otherDraftId = createDraftFor("Ben");
  await takePhoto(app, draftId, "shoe", "Ann's");
  await takePhoto(app, otherDraftId, "shoe", "Ben's");
  await waitUntil(() => app.countRequests(UPLOAD) === 2);

  app.clearFaults();
  await app.restart();

  expect(await getUploadedLabels(draftId)).toEqual({ shoe: "Ann's" });
  expect(await getUploadedLabels(otherDraftId)).toEqual({ shoe: "Ben's" });
});

it("puts a slow upload in its own draft while another is being edited", async () => {
  const releaseUpload = holdUploads("Ann's");
  await takePhoto(app, draftId, "shoe", "Ann's");
  const otherDraftId = createDraftFor("Ben");
  await takePhoto(app, otherDraftId, "shoe", "Ben's");
  await waitForUploads(app, otherDraftId);

  releaseUpload();

  expect(await getUploadedLabels(draftId)).toEqual({ shoe: "Ann's" });
  expect(await getUploadedLabels(otherDraftId)).toEqual({ shoe: "Ben's" });
});

it("keeps a retake when the older upload reaches the server after it", async () => {
  await takePhoto(app, draftId, "shoe", "original");
  const { id, kind, mime, path, revision } = getShoeStatus().media;
  await app.files.copy(path, "original.jpg");
  await takePhoto(app, draftId, "shoe", "retake");
  await waitForUploads(app, draftId);

  const lateUpload = { id, kind, mime, revision, path: "original.jpg" };
  await app.session.api.uploadMedia(draftId, lateUpload);

  expect(await getUploadedLabels(draftId)).toEqual({ shoe: "retake" });
});

it("does not make a retake wait for the upload that it replaces", async () => {
  holdUploads("original");
  await takePhoto(app, draftId, "foot_scale", "original");
  await takePhoto(app, draftId, "shoe", "original");
  await waitUntil(() => app.countRequests(UPLOAD) === 2);

  await takePhoto(app, draftId, "shoe", "retake");
  await waitUntil(() => getShoeStatus().state === "done");

  const order = await app.session.api.getOrder(draftId);
  expect(await downloadOrderLabels(app, order)).toEqual({ shoe: "retake" });
});

it.each([
  ["a body cut halfway", "cut_body"],
  ["a lost reply", "drop_reply"],
  ["a proxy's 502", { status: 502 }],
  ["a full server disk", new ServiceError("storage_full")],
])("sends the same id again after %s", async (_name, fault) => {
  app.injectFault(UPLOAD, fault);

  await takePhoto(app, draftId, "shoe");
  await waitForUploads(app, draftId);

  const { media } = await app.session.api.getOrder(draftId);
  expect(media.map(({ id }) => id)).toEqual([getShoeStatus().media.id]);
  expect(app.countRequests(UPLOAD)).toBe(2);
});

it("gives a readable reason for a proxy's 413, and uploads on Retry", async () => {
  app.injectFault(UPLOAD, { status: 413 });
  await takePhoto(app, draftId, "shoe");
  await waitUntil(() => getShoeStatus().state === "failed");
  expect(getShoeStatus().error.message).toMatch(/more than the server accepts/);

  app.session.drafts.retryUpload(draftId, "shoe");

  expect(await getUploadedLabels(draftId)).toEqual({ shoe: "shoe" });
});

it("holds uploads while offline and resumes them on reconnect", async () => {
  await app.setConnected(false);
  await takePhoto(app, draftId, "shoe");
  expect(getShoeStatus().state).toBe("pending");

  await app.setConnected(true);

  expect(await getUploadedLabels(draftId)).toEqual({ shoe: "shoe" });
});

it("uploads photos while fields hold invalid values", async () => {
  const id = app.session.drafts.createDraft({
    patient: createNewPatient("Ben"),
    fields: {
      prescription: "x".repeat(4001),
      products: [{ product: "insole", quantity: 11 }],
      shipAddress: { line1: "x".repeat(201) },
    },
  });

  await takePhoto(app, id, "shoe");

  expect(await getUploadedLabels(id)).toEqual({ shoe: "shoe" });
});

it("uploads every file again when the server's draft has expired", async () => {
  const id = await createCompleteDraft(app);
  await waitForUploads(app, id);
  await expireUnsentWork(app.backend, app.session.userId);

  await takePhoto(app, id, "shoe");

  expect(await getUploadedLabels(id)).toEqual({
    ...getInitialLabels("Ann"),
    shoe: "shoe",
  });
});

it("fails the slot whose file has gone from the device", async () => {
  await app.setConnected(false);
  await takePhoto(app, draftId, "shoe");
  await app.files.remove(getShoeStatus().media.path);

  await app.setConnected(true);
  await waitUntil(() => getShoeStatus().state === "failed");

  expect(getShoeStatus().error.code).toBe("file_damaged");
});
