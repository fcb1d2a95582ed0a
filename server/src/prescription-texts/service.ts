import {
  LIMITS,
  ServiceError,
  type Actor,
  type PrescriptionText,
} from "@solewright/domain";
import type { Context } from "../context";
import { runTransaction } from "../db/transaction";
import { requireClinicId } from "../teams/team-key";
import { deleteText, listTexts, lockTexts, upsertText } from "./queries";

export function saveText(
  { pool }: Context,
  actor: Actor,
  input: PrescriptionText,
): Promise<PrescriptionText> {
  const clinicId = requireClinicId(actor);
  return runTransaction(pool, async (db) => {
    await lockTexts(db, clinicId);
    const otherTexts = (await listTexts(db, clinicId)).filter(
      ({ id }) => id !== input.id,
    );
    if (otherTexts.length >= LIMITS.prescriptionTextsPerClinic) {
      throw new ServiceError("prescription_text_limit");
    }
    const saved = await upsertText(db, clinicId, input);
    if (!saved) throw new ServiceError("not_found");
    return saved;
  });
}

export async function removeText(
  { pool }: Context,
  actor: Actor,
  textId: string,
): Promise<void> {
  const wasDeleted = await deleteText(pool, requireClinicId(actor), textId);
  if (!wasDeleted) throw new ServiceError("not_found");
}
