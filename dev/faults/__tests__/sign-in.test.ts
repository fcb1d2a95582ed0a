import { randomUUID } from "node:crypto";
import { GUIDED_SLOTS } from "@solewright/domain";
import { expireTokens } from "../harness/test-backend";
import { writePhoto } from "../harness/test-photos";
import {
  createCompleteDraft,
  downloadOrderLabels,
  getInitialLabels,
  readDraftLabels,
  recordPayment,
  setUpClinic,
} from "../harness/user-actions";
import { waitUntil } from "../harness/wait-until";
import {
  createDeferred,
  PAYMENT,
  placeOrder,
  startClinicApp,
  waitForUploads,
  waitUntilAllSent,
} from "./fixtures";

const REFRESH = /\/auth\/refresh$/;
const SIGN_OUT = /\/auth\/sign-out$/;

let app;

beforeEach(async () => {
  app = await startClinicApp();
});

function expireAccessToken() {
  return expireTokens(app.backend, app.session.userId, "access");
}

describe("an expired access token", () => {
  it("is refreshed once for six parallel uploads and a late seventh", async () => {
    const { api } = app.session;
    const draftId = await createCompleteDraft(app);
    await waitForUploads(app, draftId);
    async function uploadPhoto(kind) {
      await writePhoto(app, kind, `new ${kind}`);
      const upload = { id: randomUUID(), kind, mime: "image/jpeg", path: kind };
      await api.uploadMedia(draftId, upload);
    }
    const { promise, resolve } = createDeferred();
    app.interceptor = ({ body }) =>
      body.includes("new shoe") ? promise : undefined;
    await expireAccessToken();

    const lateUpload = uploadPhoto("shoe");
    await Promise.all(GUIDED_SLOTS.map(uploadPhoto));
    resolve();
    await lateUpload;

    const labels = await downloadOrderLabels(app, await api.getOrder(draftId));
    expect(labels).toEqual({ ...getInitialLabels("new"), shoe: "new shoe" });
    expect(app.countRequests(REFRESH)).toBe(1);
  });

  it.each(["drop_request", "drop_reply", { status: 502 }])(
    "keeps the user signed in when the refresh fails with %j",
    async (fault) => {
      app.injectFault(REFRESH, fault);
      await expireAccessToken();

      expect((await placeOrder(app)).status).toBe("submitted");
      expect(app.countRequests(REFRESH)).toBe(2);
    },
  );

  it("does not keep a draft from opening offline", async () => {
    const draftId = await createCompleteDraft(app);
    await app.setConnected(false);
    await expireAccessToken();

    await app.restart();

    expect(await readDraftLabels(app, draftId)).toEqual(
      getInitialLabels("Ann"),
    );
  });

  it("is refreshed for a thumbnail", async () => {
    const { id, media } = await placeOrder(app);
    await app.session.mediaCache.evictOrder(id);
    await expireAccessToken();

    const path = await app.session.mediaCache.fetchMedia(media[0], "thumb");

    expect(app.device.blobs.get(path).type).toBe("image/jpeg");
  });
});

describe("an expired sign-in", () => {
  let orderId;
  let draftId;

  beforeEach(async () => {
    orderId = (await placeOrder(app)).id;
    await app.setConnected(false);
    draftId = await createCompleteDraft(app);
    await recordPayment(app, orderId, 100);
    await expireTokens(app.backend, app.session.userId, "access_and_refresh");
  });

  async function reconnectUntilExpired() {
    await app.setConnected(true);
    await waitUntil(() => app.state.status === "expired");
  }

  it("keeps unsent work for the same user", async () => {
    await reconnectUntilExpired();

    await app.signIn();
    await app.session.drafts.submitDraft(draftId);
    await waitUntilAllSent(app);

    expect((await app.session.api.getOrder(orderId)).payments).toHaveLength(1);
  });

  it("lets another user neither see nor send that work", async () => {
    await reconnectUntilExpired();
    await app.signIn(`other-${app.email}`);
    app.requests.length = 0;

    await setUpClinic(app);
    await placeOrder(app, "Ben");

    expect(app.session.drafts.listDrafts()).toEqual([]);
    expect(app.session.outbox.store.getState().records).toEqual({});
    expect(app.countRequests(new RegExp(draftId))).toBe(0);
    expect(app.countRequests(PAYMENT)).toBe(0);
  });
});

it("ends a waiting submit when the session closes", async () => {
  const { drafts } = app.session;
  const draftId = await createCompleteDraft(app);
  drafts.reserveMedia(draftId, "shoe");
  const failure = drafts.submitDraft(draftId).catch((error) => error);

  await app.signOut();

  expect((await failure).message).toMatch(/aborted/);
});

it("leaves no file after a sign-out during uploads", async () => {
  await createCompleteDraft(app);

  await app.signOut();

  expect([...app.device.blobs.keys()]).toEqual([]);
});

it("leaves no file when the app is killed while a sign-out waits for the server", async () => {
  await createCompleteDraft(app);
  app.interceptor = ({ line }) =>
    SIGN_OUT.test(line) ? createDeferred().promise : undefined;
  void app.signOut();
  await waitUntil(() => app.countRequests(SIGN_OUT) > 0);

  await app.restart();

  expect([...app.device.blobs.keys()]).toEqual([]);
});

it("removes the cached records at a start without credentials", async () => {
  await placeOrder(app);
  await app.device.secrets.deleteSecret("credentials");

  await app.restart();

  const paths = [...app.device.blobs.keys()];
  expect(paths.filter((path) => path.includes("/cache/"))).toEqual([]);
});
