import {
  clinicSchema,
  clinicUpdateSchema,
  parseInput,
  ServiceError,
  type Actor,
} from "@solewright/domain";
import { Router } from "express";
import type { Context } from "../context";
import { parseId } from "../http/parse-id";
import { getClinic, updateClinic } from "./queries";
import { createClinic } from "./service";

function parseOwnClinicId(actor: Actor, parameter: string): string {
  const clinicId = parseId(parameter);
  if (clinicId !== actor.clinicId) throw new ServiceError("not_found");
  return clinicId;
}

export function createClinicRouter(context: Context): Router {
  const { pool } = context;
  const router = Router();

  router.post("/clinics", async ({ user, body }, response) => {
    const input = parseInput(clinicSchema, body);
    response.status(201).json(await createClinic(context, user, input));
  });

  router.get("/clinics/:clinicId", async ({ user, params }, response) => {
    const clinicId = parseOwnClinicId(user, params.clinicId);
    response.json(await getClinic(pool, clinicId));
  });

  router.patch(
    "/clinics/:clinicId",
    async ({ user, params, body }, response) => {
      const clinicId = parseOwnClinicId(user, params.clinicId);
      await updateClinic(pool, clinicId, parseInput(clinicUpdateSchema, body));
      response.json(await getClinic(pool, clinicId));
    },
  );

  return router;
}
