import { rm } from "node:fs/promises";
import path from "node:path";
import { getMediaFileName } from "@solewright/domain";
import {
  createClinician,
  type Account,
} from "../../__tests__/support/accounts";
import { expectRefusal } from "../../__tests__/support/assertions";
import { createPdf } from "../../__tests__/support/files";
import {
  createCompleteDraft,
  createDraft,
  createPatientRecord,
  createPlacedOrder,
  createStagedPhoto,
  moveOrder,
  sendFollowUp,
  uploadFile,
} from "../../__tests__/support/orders";
import { setUpTestServer } from "../../__tests__/support/test-server";

const MARKUP = `<script>alert("足")</script>`;

const server = setUpTestServer();
let clinician: Account;

beforeAll(async () => {
  clinician = await createClinician(server, MARKUP);
});

async function getTicket(orderId: string) {
  return (await clinician.api.get(`/orders/${orderId}/ticket.html`).expect(200))
    .text;
}

async function createOrderWithLostFile() {
  const order = await createPlacedOrder(clinician);
  await rm(path.join(server.mediaDirectory, order.media[3].storageKey));
  return order;
}

describe("the ZIP", () => {
  test("holds every file under its download name", async () => {
    const { id } = await createCompleteDraft(clinician);
    await uploadFile(
      clinician,
      id,
      { kind: "pressure_scan" },
      createPdf(),
    ).expect(201);
    const { body: order } = await moveOrder(clinician, id, "submitted");

    const { body: archive } = await clinician.api
      .get(`/orders/${id}/files.zip`)
      .responseType("blob")
      .expect(
        "Content-Disposition",
        `attachment; filename=${order.number}.zip`,
      );

    const names = new Set(
      archive.toString("latin1").match(/ORD-[\w-]+\.(jpg|pdf)/g),
    );
    expect([...names]).toEqual(
      order.media.map((media) => getMediaFileName(order, media)),
    );
    expect(archive.includes(createPdf())).toBe(true);
  });

  test("fails instead of leaving out a lost file", async () => {
    const { id } = await createOrderWithLostFile();

    await expect(
      clinician.api.get(`/orders/${id}/files.zip`).responseType("blob"),
    ).rejects.toMatchObject({ code: "ECONNRESET" });
  });
});

describe("the work ticket", () => {
  test("shows what to make and links to the order", async () => {
    const { id, number, prescription } = await createPlacedOrder(clinician, {
      prescription: "Heel cup. ".repeat(400),
    });

    const ticket = await getTicket(id);

    for (const text of [
      number,
      "Maya Okafor",
      "Insoles, 2 pairs",
      "EU 39.5",
      "01067",
      prescription,
      `${server.url}/app/orders/${id}`,
    ]) {
      expect(ticket).toContain(text);
    }
  });

  test("loads nothing from elsewhere", async () => {
    const ticket = await getTicket((await createPlacedOrder(clinician)).id);

    expect(ticket.match(/src="data:image\/jpeg/g)).toHaveLength(6);
    expect(ticket).not.toMatch(/(src="|href="|url\()(?!data:)/);
  });

  test("keeps users' text as text", async () => {
    const patient = await createPatientRecord(clinician, { fullName: MARKUP });
    const { id } = await createPlacedOrder(clinician, {
      patientId: patient.id,
      prescription: MARKUP,
      concernNotes: MARKUP,
      reference: MARKUP,
    });
    await sendFollowUp(clinician, id, { note: MARKUP }).expect(201);
    await moveOrder(clinician, id, "cancelled", { reason: MARKUP }).expect(200);

    const ticket = await getTicket(id);

    expect(ticket).not.toContain("<script");
    expect(ticket.match(/&lt;script&gt;alert\(&quot;足/g)).toHaveLength(7);
  });

  test("shows a retake in place of the original", async () => {
    const { id } = await createPlacedOrder(clinician);
    const photo = await createStagedPhoto(clinician, id, {
      replacesSlot: "foot_top_l",
    });
    await sendFollowUp(clinician, id, { mediaIds: [photo.id] }).expect(201);

    const captions = (await getTicket(id)).match(
      /Left, top.*?<\/figcaption>/gs,
    );

    expect(captions).toEqual([expect.stringContaining("(retake)")]);
  });

  test("still prints when a photo is unreadable", async () => {
    expect(await getTicket((await createOrderWithLostFile()).id)).toContain(
      "Unreadable",
    );
  });

  test("is refused for a draft", async () => {
    const { id } = await createDraft(clinician);

    await expectRefusal(
      clinician.api.get(`/orders/${id}/ticket.html`),
      "order_not_submitted",
    );
  });
});
