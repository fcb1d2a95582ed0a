import {
  LIMITS,
  ServiceError,
  type Actor,
  type Order,
} from "@solewright/domain";
import { lockUser } from "../accounts/queries";
import type { Context } from "../context";
import type { Queryable } from "../db/query";
import { runTransaction } from "../db/transaction";
import { lockPatient } from "../patients/queries";
import { requirePatient } from "../patients/service";
import { requireClinicId } from "../teams/team-key";
import { assertDraft, lockOrderState, requireOrder } from "./access";
import {
  countUserDrafts,
  deleteDraft,
  getDraft,
  insertEmptyDraft,
  updateDraft,
  type DraftFields,
} from "./draft-queries";

async function createDraft(
  db: Queryable,
  actor: Actor,
  orderId: string,
  patientId: string,
  now: Date,
): Promise<void> {
  if ((await countUserDrafts(db, actor.id)) >= LIMITS.draftsPerUser) {
    throw new ServiceError("draft_limit");
  }
  const wasInserted = await insertEmptyDraft(
    db,
    actor,
    orderId,
    patientId,
    now,
  );
  if (!wasInserted) throw new ServiceError("order_not_found");
}

export function saveDraft(
  { pool, clock }: Context,
  actor: Actor,
  orderId: string,
  fields: DraftFields,
): Promise<Order> {
  return runTransaction(pool, async (db) => {
    // A new draft has no row to lock, so its creator's row serializes the saves.
    const user = await lockUser(db, actor.id);
    if (user.role !== "patient") requireClinicId(user);

    const stored = await lockOrderState(db, user, orderId);
    if (stored) {
      assertDraft(stored);
      const isOutdated =
        fields.revision !== undefined && fields.revision < stored.revision;
      if (isOutdated) return getDraft(db, user, orderId);
    }

    const now = clock.now();
    const patient = requirePatient(
      await lockPatient(db, user, fields.patientId),
    );
    if (!stored) await createDraft(db, user, orderId, patient.id, now);
    return updateDraft(db, user, orderId, fields, now);
  });
}

export function removeDraft(
  { pool }: Context,
  actor: Actor,
  orderId: string,
): Promise<void> {
  return runTransaction(pool, async (db) => {
    assertDraft(requireOrder(await lockOrderState(db, actor, orderId)));
    await deleteDraft(db, orderId);
  });
}
