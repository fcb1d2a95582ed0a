import { randomUUID } from "node:crypto";
import { EMPTY_ORDER_FIELDS, GUIDED_SLOTS } from "@solewright/domain";
import {
  COMPLETE_FIELDS,
  createCompleteDraft,
  createDraft,
  describeContract,
  expectRefusal,
  placeOrder,
} from "./contract-support";

describeContract("drafts", (context) => {
  test("a draft needs only a patient", async () => {
    const { user } = context.clinician;
    expect(await createDraft(context.clinician)).toEqual({
      ...EMPTY_ORDER_FIELDS,
      id: expect.any(String),
      number: null,
      status: "draft",
      channel: "clinic",
      revision: 0,
      clinicId: user.clinicId,
      clinicName: "Quay Clinic",
      patientId: expect.any(String),
      patientName: "Maya Okafor",
      patientDateOfBirth: "1980-03-01",
      createdBy: user.id,
      createdByName: "Cleo",
      pressureScanId: null,
      carrier: null,
      trackingNumber: null,
      cancellationReason: null,
      hasUnreadFollowUp: false,
      retakeSlots: [],
      createdAt: expect.any(String),
      submittedAt: null,
      updatedAt: expect.any(String),
    });
  });

  test("a lower revision changes nothing", async () => {
    const { clinician } = context;
    const { id, patientId } = await createDraft(clinician, {
      revision: 5,
      shoeSize: 40,
    });
    expect(
      await clinician.api.saveDraft(id, {
        patientId,
        revision: 4,
        shoeSize: 41,
      }),
    ).toMatchObject({ revision: 5, shoeSize: 40 });
  });

  test("a draft shows its patient's current name", async () => {
    const { api } = context.clinician;
    const { id, patientId } = await createDraft(context.clinician);
    await api.savePatient(patientId, { fullName: "Maya Lee" });
    expect((await api.getOrder(id)).patientName).toBe("Maya Lee");
  });

  test("a draft for an unknown patient is refused", async () => {
    await expectRefusal(
      createDraft(context.clinician, { patientId: randomUUID() }),
      "patient_not_found",
    );
  });

  test("the lab cannot see a draft", async () => {
    const { id } = await createDraft(context.clinician);
    await expectRefusal(context.lab.api.getOrder(id), "order_not_found");
  });

  test("drafts are listed only on request", async () => {
    const { api } = context.clinician;
    const draft = await createDraft(context.clinician);
    expect((await api.listOrders({})).items).toEqual([]);
    expect((await api.listOrders({ status: ["draft"] })).items).toEqual([
      draft,
    ]);
  });

  test("a deleted draft is not found", async () => {
    const { id } = await createDraft(context.clinician);
    await context.clinician.api.deleteDraft(id);
    await expectRefusal(context.clinician.api.getOrder(id), "order_not_found");
  });

  test("submit names each missing photo", async () => {
    const { id } = await createDraft(context.clinician, COMPLETE_FIELDS);
    const refusal = await context.clinician.api
      .changeStatus(id, { to: "submitted" })
      .catch((error) => error);
    expect(Object.keys(refusal.details.fields)).toEqual(GUIDED_SLOTS);
  });

  test.each([{ revision: 2 }, { mediaIds: [] }])(
    "submit with %j is out of sync",
    async (shownState) => {
      const { id } = await createCompleteDraft(context.clinician);
      await expectRefusal(
        context.clinician.api.changeStatus(id, {
          to: "submitted",
          ...shownState,
        }),
        "draft_out_of_sync",
      );
    },
  );

  test("a submitted order cannot be edited", async () => {
    const { id, patientId } = await placeOrder(context.clinician);
    await expectRefusal(
      context.clinician.api.saveDraft(id, { patientId }),
      "order_submitted",
    );
  });

  test("a submitted order cannot be deleted", async () => {
    const { id } = await placeOrder(context.clinician);
    await expectRefusal(
      context.clinician.api.deleteDraft(id),
      "order_submitted",
    );
  });
});
