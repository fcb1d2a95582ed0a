import { posix } from "node:path";
import { jest } from "@jest/globals";
import { GUIDED_SLOTS } from "@solewright/domain";
import { createMemoryDevice } from "../../memory-device";
import * as nativeFs from "../../phone/fake-native-fs";
import {
  createNewPatient,
  readDraftLabels,
  recordPayment,
  takePhoto,
} from "../harness/user-actions";
import { waitUntil } from "../harness/wait-until";
import { startClinicApp, waitForUploads } from "./fixtures";

jest.unstable_mockModule("@dr.pogodin/react-native-fs", () => nativeFs);

const { fakeDisk, resetNativeFs } = nativeFs;
const TAKEN_SLOTS = GUIDED_SLOTS.slice(0, 3);
const LABELS = Object.fromEntries(TAKEN_SLOTS.map((slot) => [slot, slot]));
const ORDER_ID = "00000000-0000-4000-8000-000000000000";

/** Imports afresh, because the native module reports the app's directories once per launch. */
async function loadPhoneFiles() {
  jest.resetModules();
  const { phoneFileStore } =
    await import("../../../app/src/platform/phone/phone-file-store");
  const { convertUriToPath, prepareStorePath } =
    await import("../../../app/src/platform/phone/file-paths");

  return {
    ...phoneFileStore,
    // On a phone, the image library writes the photo and the network layer reads its URI.
    async writeBlob(path, blob) {
      const absolutePath = await prepareStorePath(path);
      const bytes = Buffer.from(await blob.arrayBuffer());
      await fakeDisk.runOperation(() => fakeDisk.putFile(absolutePath, bytes));
    },
    async getUploadPart(path, mime) {
      const { uri, type } = await phoneFileStore.getUploadPart(path, mime);
      return new Blob([fakeDisk.getFile(convertUriToPath(uri))], { type });
    },
  };
}

/** Returns a function that puts the disk's current files back. */
function snapshotDisk() {
  const files = fakeDisk
    .listFiles()
    .map((path) => [path, fakeDisk.getFile(path)]);
  return () => {
    resetNativeFs(fakeDisk.platform);
    for (const [path, bytes] of files) {
      fakeDisk.createDirectory(posix.dirname(path));
      fakeDisk.putFile(path, bytes);
    }
  };
}

describe.each(["ios", "android"])("with the file rules of %s", (platform) => {
  let app;
  let draftId;

  beforeEach(async () => {
    // A stopped or full disk also fails the writes that are only logged.
    jest.spyOn(console, "warn").mockImplementation(() => undefined);
    resetNativeFs(platform);
    app = await startClinicApp(createMemoryDevice(), await loadPhoneFiles());
    await app.setConnected(false);
    const patient = createNewPatient("Ann");
    draftId = app.session.drafts.createDraft({ patient, step: "photos" });
    for (const slot of TAKEN_SLOTS) await takePhoto(app, draftId, slot);
  });

  /** Kills the app at each file operation of `action` in turn. Returns the distinct results of `readState`. */
  async function listStatesAfterKills(action, readState) {
    const restoreDisk = snapshotDisk();
    const states = new Set();
    for (let ordinal = 1, wasKilled = true; wasKilled; ordinal++) {
      app.kill();
      restoreDisk();
      await app.start();

      fakeDisk.stopAtOperation(ordinal);
      await Promise.allSettled([action()]);
      wasKilled = fakeDisk.isStopped;
      app.kill();
      fakeDisk.restart();
      await app.start();
      states.add(JSON.stringify(await readState()));
    }
    return [...states].map((state) => JSON.parse(state));
  }

  function countRecords({ store }) {
    const { records, damagedIds } = store.getState();
    return { whole: Object.keys(records).length, damaged: damagedIds.length };
  }

  it("check 9: resumes offline at the same step after a kill in the fourth slot", async () => {
    app.session.drafts.reserveMedia(draftId, GUIDED_SLOTS[3]);

    await app.restart();
    await waitUntil(() => !app.isOnline);

    const { drafts } = app.session;
    expect(drafts.getDraft(draftId).step).toBe("photos");
    expect(
      GUIDED_SLOTS.map((slot) => drafts.getSlotStatus(draftId, slot).state),
    ).toEqual(["pending", "pending", "pending", "empty", "empty", "empty"]);
  });

  it("uploads every photo after the cache is emptied and the app is moved", async () => {
    app.kill();
    fakeDisk.removeTree(nativeFs.CachesDirectoryPath);
    nativeFs.moveAppContainer();
    Object.assign(app.files, await loadPhoneFiles());
    await app.start();

    await app.setConnected(true);
    await waitForUploads(app, draftId);

    expect((await app.session.api.getOrder(draftId)).media).toHaveLength(3);
  });

  it("keeps the draft when the network returns before storage has loaded", async () => {
    const expectedLabels = await readDraftLabels(app, draftId);

    await Promise.all([app.restart(), app.setConnected(true)]);

    expect(await readDraftLabels(app, draftId)).toEqual(expectedLabels);
  });

  it("keeps the whole old or new draft at each operation of a save", async () => {
    const states = await listStatesAfterKills(
      () => {
        const edit = { step: "details", fields: { shoeSize: 42 } };
        app.session.drafts.updateDraft(draftId, edit);
        return app.session.drafts.retrySave();
      },
      () => {
        const { step, fields } = app.session.drafts.getDraft(draftId);
        return [step, fields.shoeSize];
      },
    );

    expect(states).toEqual([
      ["photos", null],
      ["details", 42],
    ]);
  });

  it("keeps the whole old or new photo at each operation of a retake", async () => {
    const states = await listStatesAfterKills(
      () => takePhoto(app, draftId, "foot_top_l", "retake"),
      () => readDraftLabels(app, draftId),
    );

    expect(states).toEqual([LABELS, { ...LABELS, foot_top_l: "retake" }]);
  });

  it("moves both photos or neither at each operation of a swap", async () => {
    const states = await listStatesAfterKills(
      () => app.session.drafts.swapMedia(draftId, "foot_top_l", "foot_top_r"),
      () => readDraftLabels(app, draftId),
    );

    expect(states).toEqual([
      LABELS,
      { ...LABELS, foot_top_l: "foot_top_r", foot_top_r: "foot_top_l" },
    ]);
  });

  it("keeps the whole draft or none at each operation of a deletion", async () => {
    const states = await listStatesAfterKills(
      () => app.session.drafts.deleteDraft(draftId),
      () => readDraftLabels(app, draftId),
    );

    expect(states).toEqual([LABELS, {}]);
  });

  it("queues the whole payment or nothing at each operation of an enqueue", async () => {
    const states = await listStatesAfterKills(
      () => recordPayment(app, ORDER_ID, 100),
      () => countRecords(app.session.outbox),
    );

    expect(states).toEqual([
      { whole: 0, damaged: 0 },
      { whole: 1, damaged: 0 },
    ]);
  });

  it("reports a full disk and keeps the stored draft", async () => {
    const { drafts } = app.session;
    fakeDisk.isFull = true;

    drafts.updateDraft(draftId, { step: "details" });
    await drafts.retrySave();

    expect(drafts.store.getState().hasSaveFailure).toBe(true);
    await app.restart();
    expect(app.session.drafts.getDraft(draftId).step).toBe("photos");
  });
});
