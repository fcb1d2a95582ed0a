import {
  addPatient,
  auditScreen,
  createClinician,
  createColleague,
  createDirectPatient,
  createLabMember,
  expect,
  placeOrder,
  signInByApi,
  test,
} from "../support";
import { getButton } from "../support/wizard";
import {
  answerDialog,
  createDraftFromPatientPage,
  getHeading,
  verifyEmail,
} from "./actions";

const SETTINGS_PAGE = { path: "settings" };

async function openSignOutWithDraft({ backend, openApp }) {
  const clinician = await createClinician(backend);
  const patient = await addPatient(clinician);
  const page = await openApp(clinician, { path: `patients/${patient.id}` });
  await createDraftFromPatientPage(page);
  await getButton(page, "Back").click();
  await getButton(page, "Settings").click();
  await getButton(page, "Sign out").click();
  return { page, clinician };
}

async function confirmDeletion(page) {
  await getButton(page, "Delete my account").click();
  await answerDialog(page, "Delete your account for good?", "Delete for good");
}

test("signing out warns of an unsent draft, and staying keeps it", async ({
  backend,
  openApp,
}) => {
  const { page } = await openSignOutWithDraft({ backend, openApp });
  await expect(page.getByRole("dialog")).toContainText(
    "You have 1 draft order",
  );
  await auditScreen(page, "sign-out-warning");

  await answerDialog(page, "Sign out?", "Stay signed in");
  await getButton(page, "Back").click();

  await expect(getButton(page, /^Continue Maya Okafor/)).toBeVisible();
});

test("signing out deletes the drafts that it warned of", async ({
  backend,
  openApp,
}) => {
  const { page, clinician } = await openSignOutWithDraft({ backend, openApp });

  await answerDialog(page, "Sign out?", "Delete and sign out");
  await expect(getHeading(page, "Sign in or sign up")).toBeVisible();
  await verifyEmail(page, backend, clinician.email);

  await expect(getHeading(page, "No orders yet")).toBeVisible();
  await expect(page.getByText("Maya Okafor")).toHaveCount(0);
});

test("deleting an account removes the login and keeps its placed order", async ({
  backend,
  openApp,
}) => {
  const patient = await createDirectPatient(backend);
  const order = await placeOrder(patient);
  const page = await openApp(patient, SETTINGS_PAGE);
  await getButton(page, "Delete account").click();
  await expect(page.getByRole("dialog")).toContainText(
    "Placed orders stay with the lab",
  );
  await auditScreen(page, "delete-account");

  await confirmDeletion(page);

  await expect(getHeading(page, "Sign in or sign up")).toBeVisible();
  await expect(signInByApi(backend, patient.email)).rejects.toMatchObject({
    code: "role_required",
  });
  const lab = await createLabMember(backend);
  expect((await lab.api.getOrder(order.id)).patientName).toBe("George Pappas");
});

test("an owner with colleagues is told to hand over before deleting the account", async ({
  backend,
  openApp,
}) => {
  const owner = await createClinician(backend);
  await createColleague(backend, owner);
  const page = await openApp(owner, SETTINGS_PAGE);
  await getButton(page, "Delete account").click();

  await confirmDeletion(page);

  await expect(page.getByRole("alert")).toHaveText(
    "Make a colleague the owner before you leave.",
  );
});
