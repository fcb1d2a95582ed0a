import { addPatient, createClinician, test as baseTest } from "../support";
import { installSampleCamera } from "../support/camera";

export const test = baseTest.extend({
  /** A clinician whose clinic has one patient, Maya Okafor. */
  async clinician({ backend }, provide) {
    const clinician = await createClinician(backend);
    await provide({ ...clinician, patient: await addPatient(clinician) });
  },

  /** The app on `clinician`'s Orders tab, with a camera. */
  async page({ clinician, openApp }, provide) {
    await provide(
      await openApp(clinician, { prepareContext: installSampleCamera }),
    );
  },
});
