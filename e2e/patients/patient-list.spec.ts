import { getHeading } from "../accounts/actions";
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

test("a search ignores case and accents", async ({ backend, openApp }) => {
  const { page } = await openList({ backend, openApp });

  await page.getByRole("searchbox").fill("chloe");

  await expect(getRows(page)).toHaveText([/Chloé Marchand/]);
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
  await expect(getHeading(page, "No matches")).toBeVisible();
  await auditScreen(page, "patients-no-match");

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
