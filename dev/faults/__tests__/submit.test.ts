import { ServiceError } from "@solewright/domain";
import { expireUnsentWork } from "../harness/test-backend";
import { readPhotoLabel } from "../harness/test-photos";
import {
  createCompleteDraft,
  downloadOrderLabels,
  getInitialLabels,
  listUnsentFiles,
  readDraftLabels,
  takePhoto,
} from "../harness/user-actions";
import { waitUntil } from "../harness/wait-until";
import {
  startClinicApp,
  SUBMIT,
  UPLOAD,
  waitForUploads,
  waitUntilAllSent,
} from "./fixtures";

const LABELS = getInitialLabels("Ann");

let app;
let draftId;

beforeEach(async () => {
  app = await startClinicApp();
  draftId = await createCompleteDraft(app);
  await waitForUploads(app, draftId);
});

function submitDraft(signal?) {
  return app.session.drafts.submitDraft(draftId, signal);
}

async function countPlacedOrders() {
  return (await app.session.api.listOrders({})).items.length;
}

/** The server places the order, and the app is restarted offline without learning of it. */
async function loseSubmitReply() {
  app.interceptor = ({ line }) => {
    if (!SUBMIT.test(line)) return undefined;
    app.isConnected = false;
    return "drop_reply";
  };
  await expect(submitDraft()).rejects.toMatchObject({ code: "unreachable" });
  app.clearFaults();
  await app.restart();
}

it("deletes the local files once the order is placed", async () => {
  const order = await submitDraft();

  expect(order).toMatchObject({ status: "submitted", patientName: "Ann" });
  expect(listUnsentFiles(app)).toEqual([]);
});

it("waits for a photo that is still being prepared", async () => {
  const reservation = app.session.drafts.reserveMedia(draftId, "shoe");
  const submission = submitDraft();

  await takePhoto(app, draftId, "shoe", "late", reservation);

  expect((await downloadOrderLabels(app, await submission)).shoe).toBe("late");
});

it("keeps waiting through a failed upload that retries by itself", async () => {
  app.injectFault(UPLOAD, "drop_request", 2);
  await takePhoto(app, draftId, "shoe");

  expect((await submitDraft()).media).toHaveLength(7);
});

it("rejects with the reason of a refused upload", async () => {
  app.injectFault(UPLOAD, new ServiceError("file_too_large"), Infinity);
  await takePhoto(app, draftId, "shoe");

  await expect(submitDraft()).rejects.toMatchObject({ code: "file_too_large" });
});

it("stops waiting for uploads when the device goes offline", async () => {
  app.injectFault(UPLOAD, "drop_request", Infinity);
  await takePhoto(app, draftId, "shoe");
  const failure = submitDraft().catch((error) => error);

  await app.setConnected(false);

  expect((await failure).code).toBe("unreachable");
});

it("places nothing when it is cancelled while waiting", async () => {
  app.session.drafts.reserveMedia(draftId, "shoe");
  const controller = new AbortController();
  const submission = submitDraft(controller.signal);

  controller.abort();

  await expect(submission).rejects.toThrow("aborted");
  expect(await countPlacedOrders()).toBe(0);
});

it("refuses an invalid optional field instead of leaving it out", async () => {
  app.session.drafts.updateDraft(draftId, { fields: { weightKg: 900 } });

  await expect(submitDraft()).rejects.toMatchObject({
    details: { fields: { weightKg: expect.any(String) } },
  });
});

it("leaves out a photo that was removed after its upload", async () => {
  await takePhoto(app, draftId, "shoe");
  await waitForUploads(app, draftId);
  app.session.drafts.removeMedia(draftId, "shoe");

  expect(await downloadOrderLabels(app, await submitDraft())).toEqual(LABELS);
});

it("rebuilds a server draft that has expired", async () => {
  await expireUnsentWork(app.backend, app.session.userId);

  expect(await downloadOrderLabels(app, await submitDraft())).toEqual(LABELS);
});

it("keeps the draft when the request never arrives", async () => {
  app.injectFault(SUBMIT, "drop_request");

  await expect(submitDraft()).rejects.toMatchObject({ code: "unreachable" });
  await app.restart();

  expect(await readDraftLabels(app, draftId)).toEqual(LABELS);
  expect(await countPlacedOrders()).toBe(0);
});

describe("after a lost reply", () => {
  it("resolves a second submit to the same order", async () => {
    app.injectFault(SUBMIT, "drop_reply");
    await expect(submitDraft()).rejects.toMatchObject({ code: "unreachable" });

    expect((await submitDraft()).id).toBe(draftId);
    expect(await countPlacedOrders()).toBe(1);
  });

  it("removes the draft at the next start, unasked", async () => {
    await loseSubmitReply();

    await app.setConnected(true);
    await waitUntilAllSent(app);

    expect(app.session.drafts.placedStore.getState()).toContain(draftId);
    expect(await countPlacedOrders()).toBe(1);
  });

  it("keeps and reports an edit that the order does not contain", async () => {
    await loseSubmitReply();
    const { drafts } = app.session;
    drafts.updateDraft(draftId, { fields: { prescription: "Edited" } });

    await app.setConnected(true);
    await waitUntil(() => drafts.getDraft(draftId).problem);

    expect(drafts.getDraft(draftId)).toMatchObject({
      fields: { prescription: "Edited" },
      problem: { type: "already_placed", orderNumber: expect.any(String) },
    });
  });

  it("rejects a second submit that holds a newer photo", async () => {
    await loseSubmitReply();
    await takePhoto(app, draftId, "shoe");

    await app.setConnected(true);

    await expect(submitDraft()).rejects.toMatchObject({
      code: "order_submitted",
    });
    expect((await readDraftLabels(app, draftId)).shoe).toBe("shoe");
  });

  it("does not count a change of step as an edit", async () => {
    await loseSubmitReply();
    app.session.drafts.updateDraft(draftId, { step: "photos" });

    await app.setConnected(true);

    expect((await submitDraft()).status).toBe("submitted");
  });
});

it("shows a placed order's thumbnails without a connection", async () => {
  const [photo] = (await submitDraft()).media;
  await app.setConnected(false);

  const path = await app.session.mediaCache.fetchMedia(photo, "thumb");

  expect(await readPhotoLabel(app, path)).toBe(LABELS[photo.kind]);
});

it("places the order when the disk has no room to cache its photos", async () => {
  app.files.copy = () => Promise.reject(new Error("No space left on device"));

  expect((await submitDraft()).status).toBe("submitted");
});
