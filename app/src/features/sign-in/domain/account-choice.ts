import type {
  ReceivedInvitation,
  Role,
  VerifyCodeInput,
} from "@solewright/domain";

/** What a new user signs up as. A lab account always has an invitation. */
export interface AccountChoice {
  readonly role: Role;
  readonly invitation?: ReceivedInvitation;
}

export function toSignUpFields({
  role,
  invitation,
}: AccountChoice): Pick<VerifyCodeInput, "role" | "invitationId"> {
  if (invitation) return { invitationId: invitation.id };
  return { role: role === "patient" ? "patient" : "clinic" };
}
