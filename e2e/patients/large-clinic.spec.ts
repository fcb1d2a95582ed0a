import {
  answerDialog,
  disconnectNetwork,
  getHeading,
} from "../accounts/actions";
import { addPatient, createClinician, expect, test } from "../support";
import { waitUntilStored } from "../support/stored-files";
import { getButton } from "../support/wizard";

const PATIENT_COUNT = 5000;
const DIRECTORY_PATH = "/queries/patient-list/";

async function openLargeClinic({ backend, openApp }, options = {}) {
  const clinician = await createClinician(backend);
  await backend.pool.query(
    `INSERT INTO patients (id, owner_user_id, clinic_id, full_name, search_key, date_of_birth, updated_at)
     SELECT gen_random_uuid(), $1, $2, 'Patient' || to_char(n, '0000'), 'patient' || to_char(n, '0000'),
            '1980-03-01', now() - interval '1 day'
     FROM generate_series(1, $3::int) n`,
    [clinician.user.id, clinician.clinic.id, PATIENT_COUNT],
  );
  const page = await openApp(clinician, options);
  await expect(page.getByRole("navigation")).toBeVisible();
  await waitUntilStored(page, DIRECTORY_PATH, "Patient 5000");
  return { page, clinician };
}

async function searchOffline(page, text) {
  await disconnectNetwork(page);
  await getButton(page, "Patients").click();
  await page.getByRole("searchbox", { name: "Search by name" }).fill(text);
}

test("scrolling loads the next page", async ({ backend, openApp }) => {
  const { page } = await openLargeClinic(
    { backend, openApp },
    { path: "patients" },
  );
  await getButton(page, /Patient 0001/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    expect(await getButton(page, /Patient 0075/).count()).toBe(1);
  }).toPass({ intervals: [100] });
});

test("the last of 5,000 patients is found offline without having opened the tab", async ({
  backend,
  openApp,
}) => {
  const { page } = await openLargeClinic({ backend, openApp });

  await searchOffline(page, "5000");
  await getButton(page, /Patient 5000/).click();

  await expect(getHeading(page, "Patient 5000")).toBeVisible();
});

test("a patient added elsewhere reaches the device without a second full download", async ({
  backend,
  openApp,
}) => {
  const { page, clinician } = await openLargeClinic({ backend, openApp });
  await addPatient(clinician, { fullName: "Zara Bello" });
  const cursors = new Set();
  page.on("request", (request) => {
    if (request.url().endsWith("/patients/search"))
      cursors.add(request.postDataJSON().cursor);
  });

  await page.reload();
  await waitUntilStored(page, DIRECTORY_PATH, "Zara Bello");

  await expect.poll(() => [...cursors]).toEqual([null]);
});

test("a deleted patient is no longer found offline", async ({
  backend,
  openApp,
}) => {
  const { page } = await openLargeClinic(
    { backend, openApp },
    { path: "patients" },
  );
  await getButton(page, /Patient 0001/).click();
  await getButton(page, "Delete").click();
  await answerDialog(page, "Delete Patient 0001?", "Delete patient");
  await expect(getHeading(page, "Patients")).toBeVisible();

  await searchOffline(page, "0001");

  await expect(getHeading(page, "No matches")).toBeVisible();
});
