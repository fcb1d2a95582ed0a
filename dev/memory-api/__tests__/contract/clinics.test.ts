import { randomUUID } from "node:crypto";
import {
  ADDRESS,
  describeContract,
  expectRefusal,
  signUpClinician,
} from "./contract-support";

const LAB_PROFILE = {
  name: "North Lab",
  contact: "lab@example.com",
  note: "Ten days",
};

describeContract("clinics", (context) => {
  test("an update keeps the fields that it omits", async () => {
    const { api, user } = context.clinician;
    await api.updateClinic(user.clinicId, { name: "Pier Clinic" });
    expect(await api.getClinic(user.clinicId)).toEqual({
      id: user.clinicId,
      name: "Pier Clinic",
      defaultAddress: ADDRESS,
      memberIds: [user.id],
    });
  });

  test.each([
    ["clinician", "already_in_team"],
    ["patient", "forbidden"],
  ])("creating a clinic as the %s is refused with %s", async (role, code) => {
    await expectRefusal(
      context[role].api.createClinic({
        name: "Second",
        defaultAddress: ADDRESS,
      }),
      code,
    );
  });

  test("another clinic is not found", async () => {
    const { api } = await signUpClinician(context.driver);
    await expectRefusal(
      api.getClinic(context.clinician.user.clinicId),
      "not_found",
    );
  });

  test("saving a prescription text again replaces it", async () => {
    const { api } = context.clinician;
    const id = randomUUID();
    await api.savePrescriptionText({ id, text: "First" });
    await api.savePrescriptionText({ id, text: "Second" });
    expect(await api.listPrescriptionTexts()).toEqual([{ id, text: "Second" }]);
  });

  test("a deleted prescription text is no longer listed", async () => {
    const { api } = context.clinician;
    const { id } = await api.savePrescriptionText({
      id: randomUUID(),
      text: "First",
    });
    await api.deletePrescriptionText(id);
    expect(await api.listPrescriptionTexts()).toEqual([]);
  });

  test("orderers read the profile that the lab saved", async () => {
    await context.lab.api.saveLabProfile(LAB_PROFILE);
    expect(await context.patient.api.getLabProfile()).toEqual(LAB_PROFILE);
  });

  test("only the lab saves its profile", async () => {
    await expectRefusal(
      context.clinician.api.saveLabProfile(LAB_PROFILE),
      "forbidden",
    );
  });
});
