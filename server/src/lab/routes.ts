import { labProfileSchema, parseInput, ServiceError } from "@solewright/domain";
import { Router } from "express";
import type { Context } from "../context";
import { getLabProfile, updateLabProfile } from "./queries";

export function createLabRouter({ pool }: Context): Router {
  const router = Router();

  router.get("/lab", async (_request, response) => {
    response.json(await getLabProfile(pool));
  });

  router.put("/lab", async ({ user, body }, response) => {
    if (user.role !== "manufacturer") throw new ServiceError("forbidden");
    response.json(
      await updateLabProfile(pool, parseInput(labProfileSchema, body)),
    );
  });

  return router;
}
