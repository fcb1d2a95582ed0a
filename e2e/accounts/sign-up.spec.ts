import { CONSENT_VERSION, SIGN_IN_CODE_LIFETIME_MS } from "@solewright/domain";
import {
  auditScreen,
  createClinician,
  expect,
  signInByApi,
  test,
} from "../support";
import { getButton, getTextbox } from "../support/wizard";
import {
  enterLatestCode,
  getHeading,
  submitProfile,
  verifyEmail,
} from "./actions";

const EMAIL = "george@example.com";

async function openRoleStep({ backend, openApp }) {
  const page = await openApp(null);
  await verifyEmail(page, backend, EMAIL);
  await expect(getHeading(page, "How will you use Solewright?")).toBeVisible();
  return page;
}

test("a patient signs up with their name and consent", async ({
  backend,
  openApp,
}) => {
  const page = await openRoleStep({ backend, openApp });
  await auditScreen(page, "role");

  await getButton(page, /ordering for myself/).click();
  await auditScreen(page, "sign-up-patient");
  await submitProfile(page, "Γιώργος Παππάς");

  await expect(getButton(page, /Scan my feet/)).toBeVisible();
  const { user, api } = await signInByApi(backend, EMAIL);
  expect(user).toMatchObject({
    role: "patient",
    consentVersion: CONSENT_VERSION,
  });
  expect((await api.listPatients({})).items).toMatchObject([
    { fullName: "Γιώργος Παππάς" },
  ]);
});

test("consent starts unticked and is required", async ({
  backend,
  openApp,
}) => {
  const page = await openRoleStep({ backend, openApp });
  await getButton(page, /ordering for myself/).click();

  await getTextbox(page, "Your full name").fill("George Pappas");
  await getButton(page, "Create account").click();

  await expect(page.getByRole("alert")).toHaveText("Tick the box to continue.");
  await expect(page.getByRole("checkbox", { checked: false })).toBeFocused();
});

test("a clinic must also confirm that it may share patients' data", async ({
  backend,
  openApp,
}) => {
  const page = await openRoleStep({ backend, openApp });
  await getButton(page, /I work at a clinic/).click();

  await getTextbox(page, "Your full name").fill("George Pappas");
  await page.getByRole("checkbox", { name: "I agree" }).check();
  await getButton(page, "Create account").click();

  await expect(page.getByRole("alert")).toHaveText("Tick the box to continue.");
  await expect(page.getByRole("checkbox", { name: "may share" })).toBeFocused();
  await auditScreen(page, "sign-up-clinic");
});

test("the consent form links to the privacy page", async ({
  backend,
  openApp,
}) => {
  const page = await openRoleStep({ backend, openApp });
  await getButton(page, /ordering for myself/).click();

  const privacyPage = page.context().waitForEvent("page");
  await page.getByRole("link", { name: "privacy notice" }).click();

  await expect(await privacyPage).toHaveURL(`${backend.url}/privacy`);
});

test("the answers are kept when the code expires during sign-up", async ({
  backend,
  openApp,
}) => {
  const page = await openRoleStep({ backend, openApp });
  await getButton(page, /ordering for myself/).click();
  backend.advanceClock(SIGN_IN_CODE_LIFETIME_MS);
  await submitProfile(page, "George Pappas");
  await expect(page.getByText("your answers are kept")).toBeVisible();
  await auditScreen(page, "code-expired");

  await getButton(page, "Send a new code").click();
  await expect(page.getByText("We've sent a new code")).toBeVisible();
  await enterLatestCode(page, backend);
  await getButton(page, "Create account").click();

  await expect(getButton(page, /Scan my feet/)).toBeVisible();
});

test("an invitation is taken only by choice", async ({ backend, openApp }) => {
  const owner = await createClinician(backend);
  await owner.api.sendInvitation(EMAIL);
  const page = await openRoleStep({ backend, openApp });
  await auditScreen(page, "role-invited");

  await getButton(page, /Set up a new clinic/).click();
  await submitProfile(page, "George Pappas");

  await expect(getHeading(page, "Set up your clinic")).toBeVisible();
  expect((await owner.api.getTeam()).members).toHaveLength(1);
});

test("a lab invitation leads to the queue", async ({ backend, openApp }) => {
  await backend.inviteLabMember(EMAIL);
  const page = await openRoleStep({ backend, openApp });

  await getButton(page, /Join the lab/).click();
  await submitProfile(page, "George Pappas");

  await expect(page).toHaveURL(/\/app\/queue/);
});

test("an account without consent is asked for it first", async ({
  backend,
  openApp,
}) => {
  const page = await openApp(
    await signInByApi(backend, EMAIL, { role: "patient" }),
  );
  await expect(getHeading(page, "Before you start")).toBeVisible();
  await auditScreen(page, "consent");

  await page.getByRole("checkbox").check();
  await getButton(page, "Continue").click();

  await expect(getButton(page, /Scan my feet/)).toBeVisible();
});
