import { randomUUID } from "node:crypto";
import {
  createClinician,
  createLabMember,
  type Account,
} from "../../__tests__/support/accounts";
import { expectRefusal, getIds } from "../../__tests__/support/assertions";
import {
  createDraft,
  createPlacedOrder,
  createStagedPhoto,
  getOrder,
  moveOrder,
  sendFollowUp,
} from "../../__tests__/support/orders";
import { setUpTestServer } from "../../__tests__/support/test-server";

const server = setUpTestServer();
let lab: Account;
let clinician: Account;
let orderId: string;

beforeAll(async () => {
  lab = await createLabMember(server);
  clinician = await createClinician(server);
});

beforeEach(async () => {
  orderId = (await createPlacedOrder(clinician)).id;
});

async function createFollowUp(author: Account, input = {}) {
  return (await sendFollowUp(author, orderId, input).expect(201)).body;
}

function deleteFollowUp({ api }: Account, followUpId: string) {
  return api.delete(`/orders/${orderId}/follow-ups/${followUpId}`);
}

describe("adding", () => {
  test("attaches staged photos in the order given", async () => {
    const photos = [
      await createStagedPhoto(clinician, orderId),
      await createStagedPhoto(clinician, orderId),
    ];
    const mediaIds = getIds(photos).reverse();

    await createFollowUp(clinician, { note: "", mediaIds });

    expect((await getOrder(lab, orderId)).followUps).toMatchObject([
      { mediaIds },
    ]);
    await lab.api.get(`/media/${mediaIds[0]}`).expect(200);
  });

  test("a resend returns the stored follow-up", async () => {
    const photo = await createStagedPhoto(clinician, orderId);
    const followUp = await createFollowUp(clinician, { mediaIds: [photo.id] });

    expect(await createFollowUp(clinician, followUp)).toEqual(followUp);
    expect((await getOrder(lab, orderId)).followUps).toEqual([followUp]);
  });

  test("refuses the same id with another note", async () => {
    const { id } = await createFollowUp(clinician);

    await expectRefusal(
      sendFollowUp(clinician, orderId, { id, note: "Other" }),
      "id_conflict",
    );
  });

  test("stores nothing when a photo is missing", async () => {
    await expectRefusal(
      sendFollowUp(clinician, orderId, { mediaIds: [randomUUID()] }),
      "media_missing",
    );

    expect((await getOrder(lab, orderId)).followUps).toEqual([]);
  });

  test("cannot attach someone else's staged photo", async () => {
    const photo = await createStagedPhoto(clinician, orderId);

    await expectRefusal(
      sendFollowUp(lab, orderId, { mediaIds: [photo.id] }),
      "media_missing",
    );
  });

  test("needs a note or a photo", async () => {
    await expectRefusal(
      sendFollowUp(clinician, orderId, { note: " " }),
      "invalid",
    );
  });

  test("is refused on a draft", async () => {
    const draft = await createDraft(clinician);

    await expectRefusal(
      sendFollowUp(clinician, draft.id),
      "order_not_submitted",
    );
  });
});

describe("deleting", () => {
  test("removes the photos too", async () => {
    const photo = await createStagedPhoto(clinician, orderId);
    const { id } = await createFollowUp(clinician, { mediaIds: [photo.id] });
    server.clockOffset = { minutes: 9 };

    await deleteFollowUp(clinician, id).expect(204);

    await clinician.api.get(`/media/${photo.id}`).expect(404);
  });

  test("is not undone by a late resend", async () => {
    const { id } = await createFollowUp(clinician);
    await deleteFollowUp(clinician, id).expect(204);

    await expectRefusal(
      sendFollowUp(clinician, orderId, { id }),
      "follow_up_deleted",
    );
  });

  test("is refused after 10 minutes on the server's clock", async () => {
    const { id } = await createFollowUp(clinician);
    server.clockOffset = { minutes: 10 };

    await expectRefusal(deleteFollowUp(clinician, id), "delete_window_closed");
  });
});

describe("the unread mark", () => {
  const isUnreadFor = async (account: Account) =>
    (await getOrder(account, orderId)).hasUnreadFollowUp;
  const markRead = ({ api }: Account, followUpId: string) =>
    api
      .post(`/orders/${orderId}/read`)
      .send({ followUpIds: [followUpId] })
      .expect(204);

  test("is shown to the other side until that side reads it", async () => {
    const { id } = await createFollowUp(clinician);
    await markRead(clinician, id);
    expect([await isUnreadFor(clinician), await isUnreadFor(lab)]).toEqual([
      false,
      true,
    ]);

    await markRead(lab, id);

    expect(await isUnreadFor(lab)).toBe(false);
  });

  test("stays for a follow-up that arrived while another was being read", async () => {
    const { id } = await createFollowUp(lab);
    await createFollowUp(lab);

    await markRead(clinician, id);

    expect(await isUnreadFor(clinician)).toBe(true);
  });

  test("goes when the follow-up is deleted", async () => {
    await deleteFollowUp(
      clinician,
      (await createFollowUp(clinician)).id,
    ).expect(204);

    expect(await isUnreadFor(lab)).toBe(false);
  });
});

describe("a retake request", () => {
  const retakeSlots = ["foot_top_l", "foot_top_r"];
  const getOpenSlots = async () =>
    (await getOrder(clinician, orderId)).retakeSlots;

  async function answerRetake(replacesSlot: string) {
    const photo = await createStagedPhoto(clinician, orderId, { replacesSlot });
    return createFollowUp(clinician, { mediaIds: [photo.id] });
  }

  beforeEach(() => createFollowUp(lab, { retakeSlots }));

  test("is answered slot by slot", async () => {
    await answerRetake("foot_top_l");

    expect(await getOpenSlots()).toEqual(["foot_top_r"]);
  });

  test("reopens when its answer is deleted", async () => {
    await deleteFollowUp(
      clinician,
      (await answerRetake("foot_top_l")).id,
    ).expect(204);

    expect(await getOpenSlots()).toEqual(retakeSlots);
  });

  test("ends when the order is cancelled", async () => {
    await moveOrder(lab, orderId, "cancelled").expect(200);

    expect(await getOpenSlots()).toEqual([]);
  });

  test("can come only from the lab", async () => {
    await expectRefusal(
      sendFollowUp(clinician, orderId, { retakeSlots }),
      "forbidden",
    );
  });
});
