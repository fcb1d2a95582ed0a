import { randomUUID } from "node:crypto";
import { GUIDED_SLOTS, LIMITS } from "@solewright/domain";
import { unzipSync } from "fflate";
import { uploadFile } from "../../../backends/accounts";
import {
  createDraft,
  describeContract,
  expectRefusal,
  JPEG,
  placeOrder,
} from "./contract-support";

const PDF = new Blob(["%PDF-1.7\n%%EOF"]);
const DOWNLOAD_PATH = "downloads/file";

async function readDownload({ device }) {
  const file = await device.files.readBlob(DOWNLOAD_PATH);
  return Buffer.from(await file.arrayBuffer());
}

describeContract("draft media", (context) => {
  let draft;
  beforeEach(async () => {
    draft = await createDraft(context.clinician);
  });

  function uploadToDraft(file, fields = {}) {
    return uploadFile(context.clinician, draft.id, file, {
      kind: "shoe",
      ...fields,
    });
  }

  function fetchDraft() {
    return context.clinician.api.getOrder(draft.id);
  }

  test("the bytes decide a photo's type and size", async () => {
    const takenAt = "2025-01-02T03:04:05.000Z";
    expect(
      await uploadToDraft(JPEG, { mime: "application/pdf", takenAt }),
    ).toEqual({
      id: expect.any(String),
      orderId: draft.id,
      kind: "shoe",
      storageKey: expect.any(String),
      mime: "image/jpeg",
      width: 30,
      height: 40,
      bytes: JPEG.size,
      uploadState: "done",
      followUpId: null,
      replacesSlot: null,
      takenAt,
    });
  });

  test("a resend returns the stored record", async () => {
    const media = await uploadToDraft(JPEG);
    expect(await uploadToDraft(JPEG, { id: media.id })).toEqual(media);
  });

  test("an id cannot be reused for another slot", async () => {
    const { id } = await uploadToDraft(JPEG);
    await expectRefusal(
      uploadToDraft(JPEG, { id, kind: "foot_scale" }),
      "id_conflict",
    );
  });

  test("an id cannot be reused for other bytes of the same length", async () => {
    const kind = "pressure_scan";
    const { id } = await uploadToDraft(PDF, { kind });
    await expectRefusal(
      uploadToDraft(new Blob(["%PDF-1.4\n%%EOF"]), { id, kind }),
      "id_conflict",
    );
  });

  test("a slot keeps the upload with the highest revision", async () => {
    await uploadToDraft(JPEG, { revision: 1 });
    const retake = await uploadToDraft(JPEG, { revision: 3 });
    await uploadToDraft(JPEG, { revision: 2 });
    expect((await fetchDraft()).media).toEqual([retake]);
  });

  test("a deleted file leaves the draft", async () => {
    const { id } = await uploadToDraft(JPEG);
    await context.clinician.api.deleteMedia(id);
    expect((await fetchDraft()).media).toEqual([]);
  });

  test("a scan sets pressureScanId", async () => {
    const { id } = await uploadToDraft(PDF, { kind: "pressure_scan" });
    expect((await fetchDraft()).pressureScanId).toBe(id);
  });

  test("a PDF downloads unchanged", async () => {
    const { id } = await uploadToDraft(PDF, { kind: "pressure_scan" });
    await context.clinician.api.downloadMedia(id, "full", DOWNLOAD_PATH);
    expect(String(await readDownload(context.clinician))).toBe(
      await PDF.text(),
    );
  });

  test.each([
    ["file_empty", new Blob([])],
    ["file_unsupported", new Blob(["plain text"])],
    ["file_damaged", JPEG.slice(0, JPEG.size - 20)],
    ["file_too_large", new Blob([JPEG, new Uint8Array(LIMITS.fileBytes)])],
    ["pdf_not_allowed", PDF],
  ])("an unusable photo is refused with %s", async (code, file) => {
    await expectRefusal(uploadToDraft(file), code);
  });
});

describeContract("placed order media", (context) => {
  let order;
  beforeEach(async () => {
    order = await placeOrder(context.clinician);
  });

  function uploadToOrder(kind) {
    return uploadFile(context.clinician, order.id, JPEG, { kind });
  }

  test("a slot cannot be filled after submit", async () => {
    await expectRefusal(uploadToOrder("shoe"), "order_submitted");
  });

  test("a photo cannot be deleted after submit", async () => {
    await expectRefusal(
      context.clinician.api.deleteMedia(order.media[0].id),
      "media_attached",
    );
  });

  test("an order holds a limited number of files", async () => {
    for (
      let fileCount = GUIDED_SLOTS.length;
      fileCount < LIMITS.filesPerOrder;
      fileCount++
    ) {
      await uploadToOrder("followup");
    }
    await expectRefusal(uploadToOrder("followup"), "file_limit");
  });

  test("the lab downloads a thumbnail as JPEG", async () => {
    const { api, device } = context.lab;
    await api.downloadMedia(order.media[0].id, "thumb", DOWNLOAD_PATH);
    expect((await device.files.readBlob(DOWNLOAD_PATH)).type).toBe(
      "image/jpeg",
    );
  });

  test("another user's photo is refused like an absent one", async () => {
    for (const mediaId of [order.media[0].id, randomUUID()]) {
      await expectRefusal(
        context.patient.api.downloadMedia(mediaId, "full", DOWNLOAD_PATH),
        "not_found",
      );
    }
  });

  test("only the uploader sees an unattached follow-up photo", async () => {
    const { id } = await uploadToOrder("followup");
    await expectRefusal(
      context.lab.api.downloadMedia(id, "full", DOWNLOAD_PATH),
      "not_found",
    );
  });

  test("the archive holds every file, named after the order", async () => {
    await context.lab.api.downloadOrderArchive(order.id, DOWNLOAD_PATH);
    const fileNames = Object.keys(unzipSync(await readDownload(context.lab)));
    expect(fileNames).toHaveLength(GUIDED_SLOTS.length);
    expect(fileNames).toContain(`${order.number}-left-top.jpg`);
  });

  test("the work ticket shows the prescription", async () => {
    await context.lab.api.downloadWorkTicket(order.id, DOWNLOAD_PATH);
    expect(String(await readDownload(context.lab))).toContain(
      order.prescription,
    );
  });
});
