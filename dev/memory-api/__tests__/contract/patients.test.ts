import { signUpColleague } from "../../../backends/accounts";
import {
  ADDRESS,
  createDraft,
  createLogin,
  saveNewPatient,
  describeContract,
  expectRefusal,
  placeOrder,
  signUpClinician,
} from "./contract-support";

describeContract("patients", (context) => {
  test("a saved patient is normalized", async () => {
    const { clinician } = context;
    const { id } = await saveNewPatient(clinician, "  Maya   Okafor ");
    expect(await clinician.api.getPatient(id)).toEqual({
      id,
      clinicId: clinician.user.clinicId,
      ownerUserId: clinician.user.id,
      fullName: "Maya Okafor",
      dateOfBirth: "1980-03-01",
      phone: null,
      email: null,
      address: null,
    });
  });

  test("an invalid field is named", async () => {
    await expect(saveNewPatient(context.clinician, " ")).rejects.toMatchObject({
      status: 422,
      details: { fields: { fullName: expect.any(String) } },
    });
  });

  test("pages are sorted by name, ignoring case and accents", async () => {
    const { clinician } = context;
    for (const name of ["Zoe", "Émile", "adam"])
      await saveNewPatient(clinician, name);
    const firstPage = await clinician.api.listPatients({ limit: 2 });
    const secondPage = await clinician.api.listPatients({
      limit: 2,
      cursor: firstPage.nextCursor,
    });
    expect(firstPage.items).toMatchObject([
      { fullName: "adam" },
      { fullName: "Émile" },
    ]);
    expect(secondPage).toMatchObject({
      items: [{ fullName: "Zoe" }],
      nextCursor: null,
    });
  });

  test("search ignores case and accents", async () => {
    const { clinician } = context;
    const chloe = await saveNewPatient(clinician, "Chloé O’Brien");
    await saveNewPatient(clinician, "Idris Bello");
    expect(
      (await clinician.api.listPatients({ text: "o'brien chloe" })).items,
    ).toEqual([chloe]);
  });

  test("another clinic cannot overwrite a patient", async () => {
    const patient = await saveNewPatient(context.clinician);
    const { api } = await signUpClinician(context.driver);
    await expectRefusal(
      api.savePatient(patient.id, patient),
      "patient_not_found",
    );
  });

  test("the lab has no patients", async () => {
    await placeOrder(context.clinician);
    expect((await context.lab.api.listPatients({})).items).toEqual([]);
  });

  test.each([
    [3_600_000, 1],
    [0, 0],
  ])(
    "changedWithinMs %i lists %i patients after one is added",
    async (changedWithinMs, expectedCount) => {
      await saveNewPatient(context.clinician);
      const { items } = await context.clinician.api.listPatients({
        changedWithinMs,
      });
      expect(items).toHaveLength(expectedCount);
    },
  );

  test("shipping to a patient saves their address", async () => {
    const { patientId } = await placeOrder(context.patient);
    expect((await context.patient.api.getPatient(patientId)).address).toEqual(
      ADDRESS,
    );
  });

  test("deleting a patient deletes the caller's drafts for them", async () => {
    const { clinician } = context;
    const draft = await createDraft(clinician);
    await clinician.api.deletePatient(draft.patientId);
    await expectRefusal(clinician.api.getOrder(draft.id), "order_not_found");
  });

  test("a placed order blocks deletion", async () => {
    const { patientId } = await placeOrder(context.clinician);
    await expectRefusal(
      context.clinician.api.deletePatient(patientId),
      "patient_has_orders",
    );
  });

  test("a colleague's draft blocks deletion, and the message names them", async () => {
    const { driver, clinician } = context;
    const { patientId } = await createDraft(
      await signUpColleague(driver, createLogin("Colm"), clinician),
    );
    await expect(clinician.api.deletePatient(patientId)).rejects.toThrow(
      "Colm has a draft",
    );
  });
});
