import { addDays } from "date-fns";
import { signUpColleague } from "../../../backends/accounts";
import {
  createLogin,
  describeContract,
  expectRefusal,
  placeOrder,
  signUpClinician,
} from "./contract-support";

describeContract("teams", (context) => {
  function addColleague() {
    return signUpColleague(
      context.driver,
      createLogin("Colm"),
      context.clinician,
    );
  }

  function inviteToClinic({ user }) {
    return context.clinician.api.sendInvitation(user.email);
  }

  test("the team lists its members and open invitations", async () => {
    await addColleague();
    const invitation = await inviteToClinic(context.patient);
    expect(await context.clinician.api.getTeam()).toMatchObject({
      members: [
        { displayName: "Cleo", isOwner: true },
        { displayName: "Colm", isOwner: false },
      ],
      invitations: [invitation],
    });
  });

  test("a patient has no team", async () => {
    await expectRefusal(context.patient.api.getTeam(), "forbidden");
  });

  test("an invitation names the clinic", async () => {
    const { id } = await inviteToClinic(context.patient);
    expect(await context.patient.api.listReceivedInvitations()).toEqual([
      { id, role: "clinician", clinicName: "Quay Clinic" },
    ]);
  });

  test("accepting an invitation joins the clinic", async () => {
    const { patient, clinician } = context;
    const { id } = await inviteToClinic(patient);
    expect(await patient.api.acceptInvitation(id)).toMatchObject({
      role: "clinician",
      clinicId: clinician.user.clinicId,
    });
  });

  test("a withdrawn invitation cannot be accepted", async () => {
    const { id } = await inviteToClinic(context.patient);
    await context.clinician.api.withdrawInvitation(id);
    await expectRefusal(
      context.patient.api.acceptInvitation(id),
      "invitation_not_found",
    );
  });

  test("an invitation expires after a week", async () => {
    const { id } = await inviteToClinic(context.patient);
    context.clock.setTime(addDays(new Date(), 8));
    await expectRefusal(
      context.patient.api.acceptInvitation(id),
      "invitation_not_found",
    );
  });

  test("a patient with orders cannot join a team", async () => {
    await placeOrder(context.patient);
    const { id } = await inviteToClinic(context.patient);
    await expectRefusal(
      context.patient.api.acceptInvitation(id),
      "has_direct_orders",
    );
  });

  test("a member of one team cannot join another", async () => {
    const otherClinician = await signUpClinician(context.driver);
    const { id } = await inviteToClinic(otherClinician);
    await expectRefusal(
      otherClinician.api.acceptInvitation(id),
      "already_in_team",
    );
  });

  test("a member cannot be invited again", async () => {
    await expectRefusal(inviteToClinic(context.clinician), "already_member");
  });

  test("removing a member ends their session", async () => {
    const colleague = await addColleague();
    await context.clinician.api.removeMember(colleague.user.id);
    await expectRefusal(colleague.api.listOrders({}), "unauthenticated");
  });

  test("removing a member withdraws only their invitations", async () => {
    const { api } = context.clinician;
    const colleague = await addColleague();
    const ownerInvitation = await inviteToClinic(context.patient);
    await colleague.api.sendInvitation(createLogin("New").email);
    await api.removeMember(colleague.user.id);
    expect((await api.getTeam()).invitations).toEqual([ownerInvitation]);
  });

  test("a new owner is listed first", async () => {
    const { api } = context.clinician;
    await api.transferOwnership((await addColleague()).user.id);
    expect((await api.getTeam()).members).toMatchObject([
      { displayName: "Colm" },
      { displayName: "Cleo" },
    ]);
  });

  test("only the owner removes others", async () => {
    const colleague = await addColleague();
    await expectRefusal(
      colleague.api.removeMember(context.clinician.user.id),
      "owner_required",
    );
  });

  test("the owner cannot leave colleagues behind", async () => {
    const { api, user } = context.clinician;
    await addColleague();
    await expectRefusal(api.removeMember(user.id), "owner_must_transfer");
  });

  test("the owner can leave after transferring ownership", async () => {
    const { api, user } = context.clinician;
    const colleague = await addColleague();
    await api.transferOwnership(colleague.user.id);
    await api.removeMember(user.id);
    expect((await colleague.api.getTeam()).members).toMatchObject([
      { displayName: "Colm", isOwner: true },
    ]);
  });
});
