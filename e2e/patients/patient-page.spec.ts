import { randomUUID } from "node:crypto";
import {
  answerDialog,
  createDraftFromPatientPage,
  disconnectNetwork,
  dropNextResponse,
  getHeading,
} from "../accounts/actions";
import {
  addPatient,
  auditScreen,
  CLINIC_ADDRESS,
  createClinician,
  createColleague,
  expect,
  placeOrder,
  test,
} from "../support";
import {
  expectStep,
  getButton,
  getTextbox,
  getVisibleText,
} from "../support/wizard";

async function openPatientPage({ backend, openApp }, fields = {}) {
  const clinician = await createClinician(backend);
  const patient = await addPatient(clinician, fields);
  const page = await openApp(clinician, { path: "patients" });
  await page.getByRole("button", { name: patient.fullName }).click();
  await expect(getHeading(page, patient.fullName)).toBeVisible();
  return { page, clinician, patient };
}

async function deletePatient(page) {
  await getButton(page, "Delete").click();
  await answerDialog(page, "Delete Maya Okafor?", "Delete patient");
}

test("the page lists only this patient's orders", async ({
  backend,
  openApp,
}) => {
  const { page, clinician, patient } = await openPatientPage(
    { backend, openApp },
    {
      fullName: "Maximiliana-Theodora Παπαδοπούλου",
      phone: "+353 87 555 0101",
      email: "maximiliana.papadopoulou@example.com",
      address: CLINIC_ADDRESS,
    },
  );

  await placeOrder(clinician, {
    patientName: "Idris Bello",
    products: [{ product: "sandal", quantity: 1 }],
  });
  await placeOrder(clinician, { patientId: patient.id });

  await expect(getButton(page, /Submitted/)).toHaveText([/Insoles/]);
  await auditScreen(page, "patient-page");
});

test("New order starts at the photos of this patient", async ({
  backend,
  openApp,
}) => {
  const { page } = await openPatientPage({ backend, openApp });
  await auditScreen(page, "patient-page-empty");

  await getButton(page, "New order").click();

  await expectStep(page, "Photos");
  await expect(getVisibleText(page, "Maya Okafor")).toBeVisible();
});

test("a corrected name reaches the patient's draft", async ({
  backend,
  openApp,
}) => {
  const { page } = await openPatientPage({ backend, openApp });
  await createDraftFromPatientPage(page);

  await getButton(page, "Edit details").click();
  await getTextbox(page, "Full name").fill("Maia Okafor");
  await getButton(page, "Save").click();
  await getButton(page, "Back").click();
  await getButton(page, "Orders").click();

  await expect(getButton(page, /^Continue Maia Okafor/)).toBeVisible();
});

test("a patient without orders can be deleted", async ({
  backend,
  openApp,
}) => {
  const { page } = await openPatientPage({ backend, openApp });

  await deletePatient(page);

  await expect(getHeading(page, "No patients yet")).toBeVisible();
});

test("cancelling the confirmation keeps the patient", async ({
  backend,
  openApp,
}) => {
  const { page, clinician, patient } = await openPatientPage({
    backend,
    openApp,
  });

  await getButton(page, "Delete").click();
  await answerDialog(page, "Delete Maya Okafor?", "Cancel");

  await expect(page.getByRole("dialog")).toBeHidden();
  expect(await clinician.api.getPatient(patient.id)).toEqual(patient);
});

test("one's own draft is deleted with the patient, after a warning", async ({
  backend,
  openApp,
}) => {
  const { page } = await openPatientPage({ backend, openApp });
  await createDraftFromPatientPage(page);

  await getButton(page, "Delete").click();
  await expect(page.getByRole("dialog")).toContainText(
    "along with your draft order",
  );
  await auditScreen(page, "patient-delete");
  await getButton(page, "Delete patient").click();
  await getButton(page, "Orders").click();

  await expect(getHeading(page, "No orders yet")).toBeVisible();
  await expect(getButton(page, /^Continue/)).toHaveCount(0);
});

test("even a cancelled order blocks deletion, with the reason", async ({
  backend,
  openApp,
}) => {
  const { page, clinician, patient } = await openPatientPage({
    backend,
    openApp,
  });
  const order = await placeOrder(clinician, { patientId: patient.id });
  await clinician.api.changeStatus(order.id, {
    to: "cancelled",
    reason: "Ordered twice",
  });
  await expect(getButton(page, /Cancelled/)).toBeVisible();

  await getButton(page, "Delete").click();

  await expect(page.getByRole("alert")).toHaveText(/has submitted orders/);
  await auditScreen(page, "patient-delete-blocked");
});

test("a colleague's draft blocks deletion, and the colleague is named", async ({
  backend,
  openApp,
}) => {
  const { page, clinician, patient } = await openPatientPage({
    backend,
    openApp,
  });
  const colleague = await createColleague(backend, clinician);
  await colleague.api.saveDraft(randomUUID(), { patientId: patient.id });

  await deletePatient(page);

  await expect(page.getByRole("alert")).toHaveText(/Liam Byrne has a draft/);
});

test("deleting again after a lost response succeeds", async ({
  backend,
  openApp,
}) => {
  const { page } = await openPatientPage({ backend, openApp });
  await dropNextResponse(page, "DELETE", `${backend.url}/patients/*`);
  await deletePatient(page);
  await expect(page.getByRole("alert")).toHaveText(/couldn't reach/);

  await deletePatient(page);

  await expect(getHeading(page, "No patients yet")).toBeVisible();
});

test("deleting offline says that it needs a connection", async ({
  backend,
  openApp,
}) => {
  const { page } = await openPatientPage({ backend, openApp });
  await disconnectNetwork(page);

  await getButton(page, "Delete").click();

  await expect(page.getByRole("alert")).toHaveText(
    "Deleting a patient needs a connection.",
  );
});

test("a link to a deleted patient says so", async ({ backend, openApp }) => {
  const page = await openApp(await createClinician(backend), {
    path: `patients/${randomUUID()}`,
  });

  await expect(
    page.getByText("That patient is no longer on your list."),
  ).toBeVisible();
  await expect(getButton(page, "New order")).toHaveCount(0);
  await auditScreen(page, "patient-missing");
});
