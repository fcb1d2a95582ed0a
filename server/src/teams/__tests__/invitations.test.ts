import {
  createClinician,
  createPatientAccount,
  sendInvitation,
  signIn,
  type Account,
} from "../../__tests__/support/accounts";
import { expectRefusal } from "../../__tests__/support/assertions";
import { createDraft, createPlacedOrder } from "../../__tests__/support/orders";
import { setUpTestServer } from "../../__tests__/support/test-server";

const server = setUpTestServer();
let owner: Account;
let invitee: Account;
let invitationId: string;

beforeEach(async () => {
  [owner, invitee] = await Promise.all([
    createClinician(server, "Fuß & <Co>"),
    createPatientAccount(server),
  ]);
  invitationId = (await sendInvitation(owner, invitee.email)).id;
});

function acceptInvitation({ api }: Account, id = invitationId) {
  return api.post(`/invitations/${id}/accept`);
}

test("the mail names the clinic and links to the app", async () => {
  const { text } = await server.inbox.waitForMessage(
    ({ to, subject }) => to === invitee.email && subject.includes("invited"),
  );

  expect(text).toContain("Fuß & <Co>");
  expect(text).toContain(`${server.url}/app/`);
});

test("an existing account sees its invitations", async () => {
  await invitee.api.get("/me/invitations").expect(200, {
    items: [{ id: invitationId, role: "clinician", clinicName: "Fuß & <Co>" }],
    nextCursor: null,
  });
});

test("someone who signed up as a patient by mistake can join with the same token", async () => {
  await createDraft(invitee);

  const { body: user } = await acceptInvitation(invitee).expect(200);

  expect(user).toMatchObject({ role: "clinician", clinicId: owner.clinicId });
  await invitee.api.get(`/clinics/${owner.clinicId}`).expect(200);
});

test("a patient with a placed order is refused and keeps their drafts", async () => {
  await createPlacedOrder(invitee);
  const draft = await createDraft(invitee);

  await expectRefusal(acceptInvitation(invitee), "has_direct_orders");

  await invitee.api.get(`/orders/${draft.id}`).expect(200);
});

test("a member of another team cannot accept", async () => {
  const outsider = await createClinician(server);
  const { id } = await sendInvitation(owner, outsider.email);

  await expectRefusal(acceptInvitation(outsider, id), "already_in_team");
});

test("a withdrawn invitation cannot be accepted", async () => {
  await owner.api.delete(`/invitations/${invitationId}`).expect(204);

  await expectRefusal(acceptInvitation(invitee), "invitation_not_found");
});

test("an invitation expires after 7 days", async () => {
  server.clockOffset = { days: 7 };

  await expectRefusal(
    acceptInvitation(await signIn(server, { email: invitee.email })),
    "invitation_not_found",
  );
});

test("inviting an address again renews its one invitation", async () => {
  const renewed = await sendInvitation(owner, invitee.email.toUpperCase());

  const { body: team } = await owner.api.get("/team");

  expect(team.invitations).toEqual([{ ...renewed, id: invitationId }]);
});

test("a member cannot be invited", async () => {
  await expectRefusal(
    owner.api.post("/invitations").send({ email: owner.email }),
    "already_member",
  );
});
