import {
  emailInputSchema,
  parseInput,
  teamOwnerSchema,
} from "@solewright/domain";
import { Router } from "express";
import type { Context } from "../context";
import { toSinglePage } from "../db/paging";
import { parseId } from "../http/parse-id";
import { listReceivedInvitations } from "./invitation-queries";
import {
  acceptInvitation,
  inviteColleague,
  withdrawInvitation,
} from "./invitation-service";
import { getTeam, removeMember, transferOwnership } from "./member-service";

export function createTeamRouter(context: Context): Router {
  const { pool, clock } = context;
  const router = Router();

  router.get("/team", async ({ user }, response) => {
    response.json(await getTeam(context, user));
  });

  router.delete("/team/members/:userId", async ({ user, params }, response) => {
    await removeMember(context, user, parseId(params.userId));
    response.sendStatus(204);
  });

  router.put("/team/owner", async ({ user, body }, response) => {
    const { userId } = parseInput(teamOwnerSchema, body);
    await transferOwnership(context, user, userId);
    response.sendStatus(204);
  });

  router.post("/invitations", async ({ user, body }, response) => {
    const { email } = parseInput(emailInputSchema, body);
    response.status(201).json(await inviteColleague(context, user, email));
  });

  router.delete(
    "/invitations/:invitationId",
    async ({ user, params }, response) => {
      const invitationId = parseId(params.invitationId, "invitation_not_found");
      await withdrawInvitation(context, user, invitationId);
      response.sendStatus(204);
    },
  );

  router.get("/me/invitations", async ({ user }, response) => {
    const invitations = await listReceivedInvitations(
      pool,
      user.email,
      clock.now(),
    );
    response.json(toSinglePage(invitations));
  });

  router.post(
    "/invitations/:invitationId/accept",
    async ({ user, params }, response) => {
      const invitationId = parseId(params.invitationId, "invitation_not_found");
      response.json(await acceptInvitation(context, user, invitationId));
    },
  );

  return router;
}
