import { consentSchema, parseInput, profileSchema } from "@solewright/domain";
import { Router } from "express";
import type { Context } from "../context";
import { updateConsent } from "./queries";
import { deleteAccount, renameUser } from "./service";

export function createAccountRouter(context: Context): Router {
  const { pool, clock } = context;
  const router = Router();

  router.get("/me", ({ user }, response) => {
    response.json(user);
  });

  router.patch("/me", async ({ user, body }, response) => {
    const { displayName } = parseInput(profileSchema, body);
    response.json(await renameUser(context, user, displayName));
  });

  router.delete("/me", async ({ user }, response) => {
    await deleteAccount(context, user);
    response.sendStatus(204);
  });

  router.put("/me/consent", async ({ user, body }, response) => {
    const { version } = parseInput(consentSchema, body);
    response.json(await updateConsent(pool, user.id, version, clock.now()));
  });

  return router;
}
