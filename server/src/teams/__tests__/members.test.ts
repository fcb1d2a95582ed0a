import {
  createClinician,
  createColleague,
  createLabMember,
  sendInvitation,
  signIn,
  type Account,
} from "../../__tests__/support/accounts";
import { expectRefusal } from "../../__tests__/support/assertions";
import {
  createDraft,
  createPlacedOrder,
  getOrder,
  sendFollowUp,
} from "../../__tests__/support/orders";
import { subscribeToEvents } from "../../__tests__/support/sockets";
import { setUpTestServer } from "../../__tests__/support/test-server";

const server = setUpTestServer();
let owner: Account;
let colleague: Account;

beforeEach(async () => {
  owner = await createClinician(server);
  colleague = await createColleague(server, owner);
});

function removeMember({ api }: Account, member: Account) {
  return api.delete(`/team/members/${member.id}`);
}

async function getOwnerIds({ api }: Account) {
  const { body } = await api.get("/team").expect(200);
  return body.members.filter(({ isOwner }) => isOwner).map(({ id }) => id);
}

test("the first member is the owner", async () => {
  expect(await getOwnerIds(colleague)).toEqual([owner.id]);
});

test("removal ends the member's tokens and their socket on another instance", async () => {
  const second = await server.startInstance();
  const socket = await subscribeToEvents(second.url, colleague);

  await removeMember(owner, colleague).expect(204);

  expect(await socket.closeCode).toBe(4401);
  await colleague.api.get("/me").expect(401);
});

test("a removed member cannot see the orders that they placed", async () => {
  const order = await createPlacedOrder(colleague);
  await removeMember(owner, colleague).expect(204);

  const { api } = await signIn(server, { email: colleague.email });

  await expectRefusal(api.get(`/orders/${order.id}`), "order_not_found");
  await api.get("/orders").expect(200, { items: [], nextCursor: null });
});

test("a removed member's draft no longer blocks deleting its patient", async () => {
  const { patientId } = await createDraft(colleague);

  await removeMember(owner, colleague).expect(204);

  await owner.api.delete(`/patients/${patientId}`).expect(204);
});

test("removal withdraws the invitations that the member sent", async () => {
  await sendInvitation(colleague);

  await removeMember(owner, colleague).expect(204);

  expect((await owner.api.get("/team")).body.invitations).toEqual([]);
});

test("removed lab staff become clinicians, but past work keeps their name and role", async () => {
  const labOwner = await createLabMember(server);
  const technician = await createColleague(server, labOwner);
  const order = await createPlacedOrder(owner);
  await sendFollowUp(technician, order.id).expect(201);

  await removeMember(labOwner, technician).expect(204);

  expect(await signIn(server, { email: technician.email })).toMatchObject({
    role: "clinician",
    clinicId: null,
  });
  expect((await getOrder(owner, order.id)).followUps).toMatchObject([
    { authorName: technician.displayName, authorRole: "manufacturer" },
  ]);
});

test("only the owner removes others", async () => {
  await expectRefusal(removeMember(colleague, owner), "owner_required");
});

test("the owner can leave only after handing over", async () => {
  await expectRefusal(removeMember(owner, owner), "owner_must_transfer");

  await owner.api.put("/team/owner").send({ userId: colleague.id }).expect(204);

  await removeMember(owner, owner).expect(204);
  expect(await getOwnerIds(colleague)).toEqual([colleague.id]);
});

test("a handover that races with the successor leaving still leaves one owner", async () => {
  await Promise.all([
    owner.api.put("/team/owner").send({ userId: colleague.id }),
    removeMember(colleague, colleague),
  ]);

  expect(await getOwnerIds(owner)).toHaveLength(1);
});
