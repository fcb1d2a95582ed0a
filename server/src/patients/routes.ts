import {
  parseInput,
  patientQuerySchema,
  patientSchema,
} from "@solewright/domain";
import { Router } from "express";
import type { Context } from "../context";
import { parseId } from "../http/parse-id";
import {
  getPatient,
  listPatients,
  removePatient,
  saveClinicPatient,
  saveOwnPatient,
} from "./service";

export function createPatientRouter(context: Context): Router {
  const router = Router();

  router.get("/patients", async ({ user, query }, response) => {
    const patientQuery = parseInput(patientQuerySchema, query);
    response.json(await listPatients(context, user, patientQuery));
  });

  router.post("/patients/search", async ({ user, body }, response) => {
    const patientQuery = parseInput(patientQuerySchema, body);
    response.json(await listPatients(context, user, patientQuery));
  });

  router.get("/patients/:patientId", async ({ user, params }, response) => {
    const patientId = parseId(params.patientId, "patient_not_found");
    response.json(await getPatient(context.pool, user, patientId));
  });

  router.put(
    "/patients/:patientId",
    async ({ user, params, body }, response) => {
      const patientId = parseId(params.patientId, "patient_not_found");
      const fields = parseInput(patientSchema, body);
      const savePatient =
        user.role === "patient" ? saveOwnPatient : saveClinicPatient;
      response.json(await savePatient(context, user, patientId, fields));
    },
  );

  router.delete("/patients/:patientId", async ({ user, params }, response) => {
    const patientId = parseId(params.patientId, "patient_not_found");
    await removePatient(context, user, patientId);
    response.sendStatus(204);
  });

  return router;
}
