import {
  dropNextResponse,
  getHeading,
  typeAndPressEnter,
} from "../accounts/actions";
import {
  addPatient,
  auditScreen,
  CLINIC_ADDRESS,
  createClinician,
  expect,
  test,
} from "../support";
import { getButton, getTextbox } from "../support/wizard";

async function openNewPatientForm(openApp, clinician, options = {}) {
  const page = await openApp(clinician, { path: "patients", ...options });
  await getButton(page, "Add patient").click();
  return page;
}

async function fillPatient(page, fullName, dateOfBirth = "1984-03-12") {
  const [year, month, day] = dateOfBirth.split("-");
  await getTextbox(page, "Full name").fill(fullName);
  await getTextbox(page, "Date of birth: Day").fill(day);
  await getTextbox(page, "Date of birth: Month").fill(month);
  await getTextbox(page, "Date of birth: Year").fill(year);
}

async function listPatients({ api }) {
  return (await api.listPatients({})).items;
}

test("a patient added by keyboard alone appears in the list", async ({
  backend,
  openApp,
}) => {
  const clinician = await createClinician(backend);
  const page = await openNewPatientForm(openApp, clinician);
  await auditScreen(page, "patient-form");

  await typeAndPressEnter(page, "Full name", "Maya Okafor");
  await typeAndPressEnter(page, "Date of birth: Day", "12031984");
  await typeAndPressEnter(page, "Phone (optional)", "087 555 0101");
  await typeAndPressEnter(page, "E-mail (optional)", "Maya@Example.com");
  await expect(getHeading(page, "Maya Okafor")).toBeVisible();
  await getButton(page, "Back").click();

  await expect(getButton(page, /Maya Okafor Born 12 Mar 1984/)).toBeVisible();
  expect(await listPatients(clinician)).toMatchObject([
    { phone: "087 555 0101", email: "maya@example.com" },
  ]);
});

test("the name and the date of birth are required", async ({
  backend,
  openApp,
}) => {
  const page = await openNewPatientForm(
    openApp,
    await createClinician(backend),
  );

  await getButton(page, "Save").click();

  await expect(page.getByRole("alert")).toHaveText([
    "Enter a name.",
    "Enter the day, month and year.",
  ]);
  await expect(getTextbox(page, "Full name")).toBeFocused();
});

test("a date that does not exist is refused", async ({ backend, openApp }) => {
  const page = await openNewPatientForm(
    openApp,
    await createClinician(backend),
  );

  await fillPatient(page, "Maya Okafor", "1984-02-30");
  await getButton(page, "Save").click();

  await expect(page.getByRole("alert")).toHaveText(/Enter a real date/);
});

test("a date of birth keeps its day west of UTC", async ({
  backend,
  openApp,
}) => {
  const clinician = await createClinician(backend);
  const page = await openNewPatientForm(openApp, clinician, {
    timezoneId: "America/Los_Angeles",
  });

  await fillPatient(page, "Maya Okafor", "1980-3-1");
  await getButton(page, "Save").click();

  await expect(getHeading(page, "Maya Okafor")).toBeVisible();
  await expect(
    page.getByText("Born 1 Mar 1980").filter({ visible: true }),
  ).toBeVisible();
  expect(await listPatients(clinician)).toMatchObject([
    { dateOfBirth: "1980-03-01" },
  ]);
});

test("markup, quotes and NUL in a name stay text", async ({
  backend,
  openApp,
}) => {
  const page = await openNewPatientForm(
    openApp,
    await createClinician(backend),
  );

  await fillPatient(page, `<b>"李"</b> {{name}} $t(back) O'Neil\u0000`);
  await getButton(page, "Save").click();
  await getButton(page, "Delete").click();

  await expect(
    getHeading(page, `Delete <b>"李"</b> {{name}} $t(back) O'Neil?`),
  ).toBeVisible();
});

test("a matching name and date of birth offers the existing patient", async ({
  backend,
  openApp,
}) => {
  const clinician = await createClinician(backend);
  const existingPatient = await addPatient(clinician, {
    fullName: "Chloé Marchand",
  });
  const page = await openNewPatientForm(openApp, clinician);

  await fillPatient(page, "chloe marchand");
  await expect(
    page.getByText("Chloé Marchand is already on your list"),
  ).toBeVisible();
  await auditScreen(page, "patient-duplicate");
  await getButton(page, "Use the existing patient").click();

  await expect(page).toHaveURL(new RegExp(existingPatient.id));
});

test("the duplicate warning does not block saving", async ({
  backend,
  openApp,
}) => {
  const clinician = await createClinician(backend);
  await addPatient(clinician);
  const page = await openNewPatientForm(openApp, clinician);

  await fillPatient(page, "Maya Okafor");
  await getButton(page, "Save anyway").click();

  await expect(getHeading(page, "Maya Okafor")).toBeVisible();
  expect(await listPatients(clinician)).toHaveLength(2);
});

test("saving again after a lost response adds one patient", async ({
  backend,
  openApp,
}) => {
  const clinician = await createClinician(backend);
  const page = await openNewPatientForm(openApp, clinician);
  await dropNextResponse(page, "PUT", `${backend.url}/patients/*`);
  await fillPatient(page, "Maya Okafor");
  await getButton(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText(/couldn't reach/);

  await getButton(page, /^Save/).click();

  await expect(getHeading(page, "Maya Okafor")).toBeVisible();
  expect(await listPatients(clinician)).toHaveLength(1);
});

test("editing a patient keeps their shipping address", async ({
  backend,
  openApp,
}) => {
  const clinician = await createClinician(backend);
  const patient = await addPatient(clinician, { address: CLINIC_ADDRESS });
  const page = await openApp(clinician, { path: `patients/${patient.id}` });

  await getButton(page, "Edit details").click();
  await getTextbox(page, "Full name").fill("Maya Okafor-Byrne");
  await getButton(page, "Save").click();

  await expect(getHeading(page, "Maya Okafor-Byrne")).toBeVisible();
  expect(await listPatients(clinician)).toMatchObject([
    { fullName: "Maya Okafor-Byrne", address: CLINIC_ADDRESS },
  ]);
});

test("the focused field and Save stay visible above the keyboard", async ({
  backend,
  openApp,
}) => {
  const page = await openNewPatientForm(
    openApp,
    await createClinician(backend),
    { viewport: { width: 360, height: 640 } },
  );

  await getTextbox(page, "E-mail (optional)").click();
  await page.setViewportSize({ width: 360, height: 340 });

  await expect(getTextbox(page, "E-mail (optional)")).toBeInViewport({
    ratio: 1,
  });
  await expect(getButton(page, "Save")).toBeInViewport({ ratio: 1 });
});
