import { LIMITS, ServiceError } from "@solewright/domain";
import { selectItems } from "../../../app/src/core/outbox/outbox-item";
import { expireUnsentWork } from "../harness/test-backend";
import { downloadPhotoLabel } from "../harness/test-photos";
import {
  addFollowUp,
  listUnsentFiles,
  stagePhoto,
} from "../harness/user-actions";
import { waitUntil } from "../harness/wait-until";
import {
  createDeferred,
  FOLLOW_UP,
  placeOrder,
  startClinicApp,
  UPLOAD,
  waitUntilAllSent,
} from "./fixtures";

let app;
let orderId;

beforeEach(async () => {
  app = await startClinicApp();
  orderId = (await placeOrder(app)).id;
});

async function fetchOrderWhenSent() {
  await waitUntilAllSent(app);
  return app.session.api.getOrder(orderId);
}

async function fetchFollowUpLabels() {
  const { followUps } = await fetchOrderWhenSent();
  return Promise.all(
    followUps.map(({ mediaIds }) =>
      Promise.all(mediaIds.map((id) => downloadPhotoLabel(app, id))),
    ),
  );
}

it("sends a follow-up that was queued offline, after a restart", async () => {
  await app.setConnected(false);
  await addFollowUp(app, orderId, "Rubs", ["heel", "toe"]);
  await app.restart();

  await app.setConnected(true);

  expect(await fetchFollowUpLabels()).toEqual([["heel", "toe"]]);
});

it("adds a follow-up once when its reply is lost", async () => {
  app.injectFault(FOLLOW_UP, "drop_reply");

  await addFollowUp(app, orderId, "Rubs", ["heel"]);

  expect(await fetchFollowUpLabels()).toEqual([["heel"]]);
});

it("accepts the 30th file when its reply is lost", async () => {
  for (const photoCount of [6, 6, 6, 5])
    await addFollowUp(app, orderId, "", Array(photoCount).fill("photo"));
  await waitUntilAllSent(app);
  app.injectFault(UPLOAD, "drop_reply");

  await addFollowUp(app, orderId, "", ["last"]);

  expect((await fetchOrderWhenSent()).media).toHaveLength(LIMITS.filesPerOrder);
});

it("uploads photos again that the server removed before the note arrived", async () => {
  app.interceptor = async ({ line }) => {
    if (!FOLLOW_UP.test(line)) return;
    app.clearFaults();
    await expireUnsentWork(app.backend, app.session.userId);
  };

  await addFollowUp(app, orderId, "Rubs", ["heel"]);

  expect(await fetchFollowUpLabels()).toEqual([["heel"]]);
});

it("deletes the uploaded photos of a discarded follow-up from the server", async () => {
  const { outbox } = app.session;
  const getItem = () => selectItems(outbox.store.getState())[0];
  app.injectFault(FOLLOW_UP, new ServiceError("forbidden"));
  await addFollowUp(app, orderId, "Rubs", ["heel"]);
  await waitUntil(() => getItem().status === "parked");
  const [photoId] = getItem().uploadedPhotoIds;
  expect(await downloadPhotoLabel(app, photoId)).toBe("heel");

  outbox.discardItem(getItem().key);
  await waitUntilAllSent(app);

  await expect(downloadPhotoLabel(app, photoId)).rejects.toMatchObject({
    code: "not_found",
  });
});

it("leaves no photo behind after a kill during the removal of a sent item", async () => {
  const { remove } = app.files;
  const killed = createDeferred();
  app.files.remove = (path) => {
    if (!path.includes("/outbox/photos/")) return remove(path);
    app.files.remove = remove;
    killed.resolve(app.restart());
    return new Promise(() => {});
  };

  await addFollowUp(app, orderId, "Rubs", ["heel"]);
  await killed.promise;

  expect(await fetchFollowUpLabels()).toEqual([["heel"]]);
  expect(listUnsentFiles(app)).toEqual([]);
});

it("deletes a staged photo that is released without being queued", async () => {
  const photo = await stagePhoto(app, "unused");

  await app.session.outbox.releasePhotos([photo]);

  expect(listUnsentFiles(app)).toEqual([]);
});

it("deletes old abandoned photos at start-up, and keeps recent ones", async () => {
  const { path } = await stagePhoto(app, "recent");
  await app.files.copy(path, path.replace(/\/\d+\./, "/1000."));

  await app.restart();

  expect(listUnsentFiles(app)).toEqual([path]);
});

it("keeps the newest retake photo of a slot across a restart", async () => {
  for (const label of ["blurred", "sharp"]) {
    const photo = await stagePhoto(app, label);
    await app.session.outbox.setRetakePhoto(orderId, "foot_top_l", photo);
  }
  await app.restart();

  await app.session.outbox.enqueueRetake(orderId, "");

  expect(await fetchFollowUpLabels()).toEqual([["sharp"]]);
  const { media } = await fetchOrderWhenSent();
  expect(media.at(-1).replacesSlot).toBe("foot_top_l");
});
