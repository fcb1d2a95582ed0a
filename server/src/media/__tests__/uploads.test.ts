import { randomUUID } from "node:crypto";
import { Writable } from "node:stream";
import { GUIDED_SLOTS, LIMITS } from "@solewright/domain";
import sharp from "sharp";
import {
  createClient,
  createClinician,
  type Account,
} from "../../__tests__/support/accounts";
import { expectRefusal, getOutcome } from "../../__tests__/support/assertions";
import { createImage } from "../../__tests__/support/files";
import {
  createDraft,
  createPlacedOrder,
  createStagedPhoto,
  getOrder,
  sendFollowUp,
  uploadFile,
} from "../../__tests__/support/orders";
import { startPartialUpload } from "../../__tests__/support/partial-upload";
import { setUpTestServer } from "../../__tests__/support/test-server";
import {
  waitForBlockedStatement,
  waitUntil,
} from "../../__tests__/support/wait-until";
import { runTransaction } from "../../db/transaction";
import { markSubmitted } from "../../orders/status-queries";
import { openMediaStore } from "../media-store";
import { toThumbnailKey } from "../storage-keys";

const server = setUpTestServer();
let clinician: Account;
let orderId: string;

beforeAll(async () => {
  clinician = await createClinician(server);
});

describe("on a draft", () => {
  beforeEach(async () => {
    orderId = (await createDraft(clinician)).id;
  });

  test("a retake replaces the slot's photo", async () => {
    await uploadFile(clinician, orderId, { revision: 1 }).expect(201);

    const { body: retake } = await uploadFile(clinician, orderId, {
      revision: 2,
    });

    expect((await getOrder(clinician, orderId)).media).toEqual([retake]);
  });

  test("a retake wins over an older upload that arrives later", async () => {
    const { body: retake } = await uploadFile(clinician, orderId, {
      revision: 2,
    });

    await uploadFile(clinician, orderId, { revision: 1 }).expect(201, retake);
  });

  test("a resend returns the stored record and adds no file", async () => {
    const { body: media } = await uploadFile(clinician, orderId);
    const filesBefore = await server.listFiles();

    await uploadFile(clinician, orderId, { id: media.id }).expect(201, media);

    expect(await server.listFiles()).toEqual(filesBefore);
  });

  test("the same id with other bytes is refused", async () => {
    const { body: media } = await uploadFile(clinician, orderId);
    const otherPhoto = await createImage(80, 60).jpeg().toBuffer();

    await expectRefusal(
      uploadFile(clinician, orderId, { id: media.id }, otherPhoto),
      "id_conflict",
    );
  });

  test("takenAt is kept", async () => {
    const takenAt = "2024-05-06T07:08:09.123Z";

    expect(
      (await uploadFile(clinician, orderId, { takenAt })).body,
    ).toMatchObject({ takenAt });
  });

  test("an upload cut halfway leaves nothing, and its id works afterwards", async () => {
    const filesBefore = await server.listFiles();
    const upload = await startPartialUpload(server, clinician, orderId);

    upload.abort();

    await waitUntil(
      async () => (await server.listFiles()).length === filesBefore.length,
    );
    expect((await getOrder(clinician, orderId)).media).toEqual([]);
    await uploadFile(clinician, orderId, upload.fields).expect(201);
  });

  test("an upload that outlives its draft leaves no file", async () => {
    const filesBefore = await server.listFiles();
    const upload = await startPartialUpload(server, clinician, orderId);

    await clinician.api.delete(`/orders/${orderId}`).expect(204);

    expect(await upload.finish()).toBe(404);
    expect(await server.listFiles()).toEqual(filesBefore);
  });

  test("a second upload is refused once the draft has been deleted", async () => {
    await uploadFile(clinician, orderId).expect(201);

    await clinician.api.delete(`/orders/${orderId}`).expect(204);

    await expectRefusal(uploadFile(clinician, orderId), "order_not_found");
  });

  test("the creator's upload does not authorize another user's", async () => {
    await uploadFile(clinician, orderId).expect(201);
    const otherClinician = await createClinician(server);

    // Reading this body would give file_unsupported.
    const upload = uploadFile(otherClinician, orderId, {}, Buffer.from("text"));

    await expectRefusal(upload, "order_not_found");
  });

  test("an upload that waits for a submit's lock is refused", async () => {
    const draft = await getOrder(clinician, orderId);

    const { outcome } = await runTransaction(server.pool, async (db) => {
      await markSubmitted(db, draft, new Date());
      const outcome = uploadFile(clinician, orderId).then(getOutcome);
      await waitForBlockedStatement(server.pool);
      return { outcome };
    });

    expect(await outcome).toBe("order_submitted");
  });

  test("parallel uploads to an empty slot leave the highest revision", async () => {
    const responses = await Promise.all(
      [6, 5, 4, 3, 2, 1].map((revision) =>
        uploadFile(clinician, orderId, { revision }).expect(201),
      ),
    );

    expect((await getOrder(clinician, orderId)).media).toEqual([
      responses[0].body,
    ]);
  });

  test("the id of another order's file is refused", async () => {
    const { body: media } = await uploadFile(clinician, orderId);
    const otherDraft = await createDraft(clinician);

    await expectRefusal(
      uploadFile(clinician, otherDraft.id, { id: media.id }),
      "id_conflict",
    );
  });

  test("a request without a file names the missing part", async () => {
    const request = clinician.api
      .post(`/orders/${orderId}/media`)
      .field({ id: randomUUID(), kind: "shoe" });

    expect(
      (await expectRefusal(request, "invalid")).details.fields,
    ).toHaveProperty("file");
  });

  test("a thumbnail is made on its first request and kept", async () => {
    const { body: media } = await uploadFile(
      clinician,
      orderId,
      {},
      await createImage(1500, 2000).jpeg().toBuffer(),
    );
    expect(await server.listFiles()).not.toContain(
      toThumbnailKey(media.storageKey),
    );

    const { body: thumbnail } = await clinician.api.get(
      `/media/${media.id}?size=thumb`,
    );

    expect(await sharp(thumbnail).metadata()).toMatchObject({
      width: 360,
      height: 480,
    });
    expect(await server.listFiles()).toContain(
      toThumbnailKey(media.storageKey),
    );
  });
});

describe("on a placed order", () => {
  const freeCount = LIMITS.filesPerOrder - GUIDED_SLOTS.length;

  beforeEach(async () => {
    orderId = (await createPlacedOrder(clinician)).id;
  });

  function stagePhotos(length: number) {
    return Promise.all(
      Array.from({ length }, () =>
        uploadFile(clinician, orderId, { kind: "followup" }),
      ),
    );
  }

  test("its photos can be neither replaced nor deleted", async () => {
    const [photo] = (await getOrder(clinician, orderId)).media;

    await expectRefusal(
      uploadFile(clinician, orderId, { kind: photo.kind }),
      "order_submitted",
    );
    await expectRefusal(
      clinician.api.delete(`/media/${photo.id}`),
      "media_attached",
    );
  });

  test("a staged photo is not listed", async () => {
    await createStagedPhoto(clinician, orderId);

    expect((await getOrder(clinician, orderId)).media).toHaveLength(
      GUIDED_SLOTS.length,
    );
  });

  test("the 30-file limit holds under parallel uploads", async () => {
    const responses = await stagePhotos(freeCount + 10);

    expect(responses.filter(({ ok }) => !ok).map(getOutcome)).toEqual(
      Array(10).fill("file_limit"),
    );
  });

  test("the 30th file can be resent", async () => {
    await stagePhotos(freeCount - 1);
    const lastPhoto = await createStagedPhoto(clinician, orderId);

    expect(
      await createStagedPhoto(clinician, orderId, { id: lastPhoto.id }),
    ).toEqual(lastPhoto);
  });

  test("a note still works at 30 files", async () => {
    await stagePhotos(freeCount);

    await sendFollowUp(clinician, orderId).expect(201);
  });
});

describe("on a full disk", () => {
  let api: Account["api"];

  beforeEach(async () => {
    orderId = (await createDraft(clinician)).id;
    const store = await openMediaStore(server.mediaDirectory);
    const error = Object.assign(new Error("no space left on device"), {
      code: "ENOSPC",
      syscall: "write",
    });
    const createWriteStream = () =>
      new Writable({ write: (_chunk, _encoding, callback) => callback(error) });
    const { url } = await server.startInstance({
      mediaStore: {
        ...store,
        writeFile: () => Promise.reject(error),
        createTemporaryFile: () => ({
          ...store.createTemporaryFile(),
          createWriteStream,
        }),
      },
    });
    api = createClient(url, clinician.accessToken);
  });

  test("an upload is refused with the reason and leaves no row", async () => {
    await expectRefusal(uploadFile({ api }, orderId), "storage_full");

    expect((await getOrder(clinician, orderId)).media).toEqual([]);
  });

  test("thumbnails are still served", async () => {
    const { body: media } = await uploadFile(clinician, orderId);

    await api
      .get(`/media/${media.id}?size=thumb`)
      .expect(200)
      .expect("Content-Type", "image/jpeg");
  });
});
