import { parseInput, prescriptionTextSchema } from "@solewright/domain";
import { Router } from "express";
import type { Context } from "../context";
import { toSinglePage } from "../db/paging";
import { parseId } from "../http/parse-id";
import { listTexts } from "./queries";
import { removeText, saveText } from "./service";

export function createPrescriptionTextRouter(context: Context): Router {
  const router = Router();

  router.get("/prescription-texts", async ({ user }, response) => {
    response.json(toSinglePage(await listTexts(context.pool, user.clinicId)));
  });

  router.put(
    "/prescription-texts/:textId",
    async ({ user, params, body }, response) => {
      const id = parseId(params.textId);
      const { text } = parseInput(prescriptionTextSchema, body);
      response.json(await saveText(context, user, { id, text }));
    },
  );

  router.delete(
    "/prescription-texts/:textId",
    async ({ user, params }, response) => {
      await removeText(context, user, parseId(params.textId));
      response.sendStatus(204);
    },
  );

  return router;
}
