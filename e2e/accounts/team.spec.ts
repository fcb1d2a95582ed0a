import {
  auditScreen,
  createClinician,
  createColleague,
  createDirectPatient,
  createLabMember,
  expect,
  placeOrder,
  test,
} from "../support";
import { getButton, getTextbox } from "../support/wizard";
import {
  answerDialog,
  disconnectNetwork,
  getHeading,
  submitProfile,
  verifyEmail,
} from "./actions";

const TEAM_PAGE = { path: "settings/team" };

async function sendInvitation(page, email) {
  await getButton(page, "Invite a colleague").click();
  await getTextbox(page, "Their e-mail").fill(email);
  await getButton(page, "Send invitation").click();
}

test("a colleague joins, sees the clinic's orders and is removed while their app is open", async ({
  backend,
  openApp,
}) => {
  const owner = await createClinician(backend);
  await placeOrder(owner, { patientName: "Maya Okafor" });
  const ownerPage = await openApp(owner, TEAM_PAGE);
  await sendInvitation(ownerPage, "liam@example.com");
  await expect(getHeading(ownerPage, "Invited")).toBeVisible();

  const colleaguePage = await openApp(null);
  await verifyEmail(colleaguePage, backend, "liam@example.com");
  await getButton(colleaguePage, /Join Harbour Physio/).click();
  await submitProfile(colleaguePage, "Liam Byrne");
  await expect(getButton(colleaguePage, /Maya Okafor/)).toBeVisible();

  await ownerPage.reload();
  await getButton(ownerPage, "Manage Liam Byrne").click();
  await getButton(ownerPage, "Remove from team").click();
  await answerDialog(ownerPage, "Remove Liam Byrne?", "Remove");

  await expect(colleaguePage.getByText("You've been signed out")).toBeVisible();
  await auditScreen(colleaguePage, "session-expired");
  await verifyEmail(colleaguePage, backend, "liam@example.com");
  await expect(getHeading(colleaguePage, "Set up your clinic")).toBeVisible();
});

test("an invitation can be withdrawn", async ({ backend, openApp }) => {
  const owner = await createClinician(backend);
  await createColleague(backend, owner, {
    displayName: "Александра Константинопольская-Римская",
    email: "alexandra.konstantinopolskaya@harbourphysio.example.com",
  });
  await owner.api.sendInvitation("liam@example.com");
  const page = await openApp(owner, TEAM_PAGE);
  await expect(getHeading(page, "Invited")).toBeVisible();
  await auditScreen(page, "team");

  await getButton(page, /^Withdraw the invitation/).click();
  await answerDialog(page, "Withdraw this invitation?", "Withdraw");

  await expect(getHeading(page, "Invited")).toBeHidden();
  expect((await owner.api.getTeam()).invitations).toEqual([]);
});

test("inviting a current member shows the server's refusal", async ({
  backend,
  openApp,
}) => {
  const member = await createLabMember(backend);
  const page = await openApp(member, TEAM_PAGE);

  await sendInvitation(page, member.email);

  await expect(page.getByRole("alert")).toHaveText(
    "That person is already in your team.",
  );
  await auditScreen(page, "team-invite");
});

test("only the owner can manage members", async ({ backend, openApp }) => {
  const owner = await createClinician(backend);
  await createColleague(backend, owner, { displayName: "Priya Raman" });

  const page = await openApp(await createColleague(backend, owner), TEAM_PAGE);

  await expect(page.getByText("Priya Raman")).toBeVisible();
  await expect(getButton(page, /^Manage/)).toHaveCount(0);
});

test("the owner can leave only after handing over", async ({
  backend,
  openApp,
}) => {
  const owner = await createClinician(backend);
  const colleague = await createColleague(backend, owner);
  const page = await openApp(owner, TEAM_PAGE);
  await expect(
    page.getByText("first make a colleague the owner"),
  ).toBeVisible();

  await getButton(page, "Manage Liam Byrne").click();
  await auditScreen(page, "team-member");
  await getButton(page, "Make team owner").click();
  await answerDialog(page, "Make Liam Byrne the owner?", "Make owner");
  await getButton(page, "Leave the team").click();
  await answerDialog(page, "Leave the team?", "Leave");

  await expect(getHeading(page, "Sign in or sign up")).toBeVisible();
  expect((await colleague.api.getTeam()).members).toMatchObject([
    { displayName: "Liam Byrne", isOwner: true },
  ]);
});

test("someone who signed up as a patient can join a clinic from Settings", async ({
  backend,
  openApp,
}) => {
  const owner = await createClinician(backend);
  const patient = await createDirectPatient(backend);
  await owner.api.sendInvitation(patient.email);
  const page = await openApp(patient, { path: "settings" });

  await getButton(page, "Join Harbour Physio").click();
  await answerDialog(page, "Join Harbour Physio?", "Join");

  await expect(getHeading(page, "Orders")).toBeVisible();
});

test("changing the team is blocked offline, with the reason", async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await createClinician(backend), TEAM_PAGE);
  await expect(getHeading(page, "Members")).toBeVisible();

  await disconnectNetwork(page);

  await expect(
    page.getByText("changing the team needs a connection"),
  ).toBeVisible();
  await expect(getButton(page, "Invite a colleague")).toBeDisabled();
});
