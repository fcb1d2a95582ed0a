import { randomUUID } from "node:crypto";
import { addMinutes } from "date-fns";
import { uploadFile } from "../../../backends/accounts";
import {
  describeContract,
  expectRefusal,
  JPEG,
  placeOrder,
} from "./contract-support";

describeContract("follow-ups", (context) => {
  let order;
  beforeEach(async () => {
    order = await placeOrder(context.clinician);
  });

  function addFollowUp({ api }, fields = {}) {
    return api.addFollowUp(order.id, {
      id: randomUUID(),
      note: "A note",
      ...fields,
    });
  }

  function uploadPhoto(replacesSlot) {
    return uploadFile(context.clinician, order.id, JPEG, {
      kind: "followup",
      replacesSlot,
    });
  }

  test("a follow-up attaches its photo", async () => {
    const photo = await uploadPhoto();
    const { id } = await addFollowUp(context.clinician, {
      mediaIds: [photo.id],
    });
    expect((await context.lab.api.getOrder(order.id)).media).toContainEqual({
      ...photo,
      followUpId: id,
    });
  });

  test("a follow-up leaves the order's updatedAt unchanged", async () => {
    context.clock.setTime(addMinutes(new Date(), 1));
    await addFollowUp(context.clinician);
    expect((await context.lab.api.getOrder(order.id)).updatedAt).toBe(
      order.updatedAt,
    );
  });

  test("a resend adds nothing", async () => {
    const followUp = await addFollowUp(context.clinician);
    await addFollowUp(context.clinician, { id: followUp.id });
    expect((await context.lab.api.getOrder(order.id)).followUps).toEqual([
      followUp,
    ]);
  });

  test.each([
    ["no note or photo", { note: " " }, "invalid"],
    [
      "a photo that was not uploaded",
      { mediaIds: [randomUUID()] },
      "media_missing",
    ],
    ["a retake request", { retakeSlots: ["shoe"] }, "forbidden"],
  ])(
    "a clinician's follow-up with %s is refused",
    async (_description, fields, code) => {
      await expectRefusal(addFollowUp(context.clinician, fields), code);
    },
  );

  test("a follow-up is unread for the other side only", async () => {
    const { clinician, lab } = context;
    await addFollowUp(lab);
    expect((await clinician.api.getOrder(order.id)).hasUnreadFollowUp).toBe(
      true,
    );
    expect((await lab.api.getOrder(order.id)).hasUnreadFollowUp).toBe(false);
  });

  test("a read follow-up leaves the unread filter", async () => {
    const { api } = context.clinician;
    const { id } = await addFollowUp(context.lab);
    expect((await api.listOrders({ unread: true })).items).toHaveLength(1);
    await api.markFollowUpsRead(order.id, [id]);
    expect((await api.listOrders({ unread: true })).items).toEqual([]);
  });

  test("a retake closes only the slot that it replaces", async () => {
    await addFollowUp(context.lab, { retakeSlots: ["foot_top_l", "shoe"] });
    const photo = await uploadPhoto("foot_top_l");
    await addFollowUp(context.clinician, { mediaIds: [photo.id] });
    expect((await context.lab.api.getOrder(order.id)).retakeSlots).toEqual([
      "shoe",
    ]);
  });

  test("deleting a follow-up deletes its photo", async () => {
    const { clinician } = context;
    const photo = await uploadPhoto();
    const { id } = await addFollowUp(clinician, { mediaIds: [photo.id] });
    await clinician.api.deleteFollowUp(order.id, id);
    expect(await clinician.api.getOrder(order.id)).toMatchObject({
      followUps: [],
      media: order.media,
    });
  });

  test("a late resend does not restore a deleted follow-up", async () => {
    const { id } = await addFollowUp(context.clinician);
    await context.clinician.api.deleteFollowUp(order.id, id);
    await expectRefusal(
      addFollowUp(context.clinician, { id }),
      "follow_up_deleted",
    );
  });

  test("only the author deletes a follow-up", async () => {
    const { id } = await addFollowUp(context.clinician);
    await expectRefusal(
      context.lab.api.deleteFollowUp(order.id, id),
      "not_author",
    );
  });

  test("a follow-up cannot be deleted after ten minutes", async () => {
    const { id } = await addFollowUp(context.clinician);
    context.clock.setTime(addMinutes(new Date(), 11));
    await expectRefusal(
      context.clinician.api.deleteFollowUp(order.id, id),
      "delete_window_closed",
    );
  });
});
