import { disconnectNetwork, getHeading } from "../accounts/actions";
import {
  addPatient,
  auditScreen,
  createClinician,
  expect,
  test,
} from "../support";
import { getButton, getTextbox } from "../support/wizard";

const PATIENTS_PAGE = { path: "patients" };
const WIDE_SCREEN = { viewport: { width: 1280, height: 800 } };
const NAMES = [
  "Chloé Marchand",
  "Maya Okafor",
  "Seán O’Brien",
  "Wolfeschlegelsteinhausenbergerdorff Maximiliana-Theodora",
  "فاطمة الزهراء",
  "山田 太郎",
];
const LARGE_PATIENT_COUNT = 5000;

function getRows(page) {
  return getButton(page, /Born \d/);
}

async function openList({ backend, openApp }, options = {}) {
  const clinician = await createClinician(backend);
  await Promise.all(
    NAMES.map((fullName) => addPatient(clinician, { fullName })),
  );
  const page = await openApp(clinician, { ...PATIENTS_PAGE, ...options });
  await expect(getRows(page)).toHaveCount(NAMES.length);
  return { page, clinician };
}

async function createLargeClinic(backend) {
  const clinician = await createClinician(backend);
  await backend.pool.query(
    `INSERT INTO patients (id, owner_user_id, clinic_id, full_name, search_key, date_of_birth)
     SELECT gen_random_uuid(), $1, $2, 'Patient' || to_char(n, '0000'), 'patient' || to_char(n, '0000'), '1980-03-01'
     FROM generate_series(1, $3::int) n`,
    [clinician.user.id, clinician.clinic.id, LARGE_PATIENT_COUNT],
  );
  return clinician;
}

test("an empty list offers to add the first patient", async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await createClinician(backend), PATIENTS_PAGE);

  await expect(getHeading(page, "No patients yet")).toBeVisible();
  await expect(getButton(page, "Add patient")).toBeVisible();
  await auditScreen(page, "patients-empty");
});

test("patients are listed by name", async ({ backend, openApp }) => {
  const { page } = await openList({ backend, openApp });

  await expect(getRows(page)).toContainText(NAMES);
  await auditScreen(page, "patients");
});

for (const [text, expectedName] of [
  ["chloe", "Chloé Marchand"],
  ["o'brien", "Seán O’Brien"],
  ["山田", "山田 太郎"],
]) {
  test(`searching for ${text} finds only ${expectedName}`, async ({
    backend,
    openApp,
  }) => {
    const { page } = await openList({ backend, openApp });

    await page.getByRole("searchbox").fill(text);

    await expect(getRows(page)).toHaveText([new RegExp(expectedName)]);
  });
}

test("a percent sign is not a wildcard", async ({ backend, openApp }) => {
  const { page } = await openList({ backend, openApp });

  const response = page.waitForResponse((candidate) =>
    candidate.request().postData()?.includes("%"),
  );
  await page.getByRole("searchbox").fill("%");
  await response;

  await auditScreen(page, "patients-no-match");
  await expect(getHeading(page, "No matches")).toBeVisible();
});

test("a search finds a patient who was added after the list loaded", async ({
  backend,
  openApp,
}) => {
  const { page, clinician } = await openList({ backend, openApp });
  await addPatient(clinician, { fullName: "Idris Bello" });

  await page.getByRole("searchbox").fill("idris");

  await expect(getRows(page)).toHaveText([/Idris Bello/]);
});

test("the searched name is carried into a new patient", async ({
  backend,
  openApp,
}) => {
  const { page } = await openList({ backend, openApp });
  await page.getByRole("searchbox").fill("Idris Bello");

  await getButton(page, "Add patient").click();

  await expect(getTextbox(page, "Full name")).toHaveValue("Idris Bello");
});

test("a wide screen shows the patient beside the list, also after a reload", async ({
  backend,
  openApp,
}) => {
  const { page } = await openList({ backend, openApp }, WIDE_SCREEN);

  await getButton(page, /Maya Okafor/).click();
  await expect(page).toHaveURL(/patientId=/);
  await page.reload();

  await expect(getHeading(page, "Maya Okafor")).toBeVisible();
  await expect(getRows(page)).toHaveCount(NAMES.length);
  await auditScreen(page, "patients-split");
});

test("the arrow keys move the selection on a wide screen", async ({
  backend,
  openApp,
}) => {
  const { page } = await openList({ backend, openApp }, WIDE_SCREEN);
  await getButton(page, /Chloé Marchand/).click();
  await expect(getHeading(page, "Chloé Marchand")).toBeVisible();

  await page.keyboard.press("ArrowDown");

  await expect(getHeading(page, "Maya Okafor")).toBeVisible();
});

test("scrolling loads the next page", async ({ backend, openApp }) => {
  const page = await openApp(await createLargeClinic(backend), PATIENTS_PAGE);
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
  let lastPageResponse;
  const page = await openApp(await createLargeClinic(backend), {
    prepareContext(context) {
      lastPageResponse = context.waitForEvent("response", {
        predicate: async (response) =>
          response.url().endsWith("/patients/search") &&
          (await response.json()).nextCursor === null,
        timeout: 0,
      });
    },
  });
  await lastPageResponse;
  await disconnectNetwork(page);

  await getButton(page, "Patients").click();
  await page.getByRole("searchbox", { name: "Search by name" }).fill("5000");
  await getButton(page, /Patient 5000/).click();

  await expect(getHeading(page, "Patient 5000")).toBeVisible();
});
