import {
  ServiceError,
  type Actor,
  type Clinic,
  type ClinicInput,
} from "@solewright/domain";
import type { Context } from "../context";
import { runTransaction } from "../db/transaction";
import { setMembership } from "../teams/member-queries";
import { lockMembership } from "../teams/member-service";
import { getClinic, insertClinic } from "./queries";

export function createClinic(
  { pool }: Context,
  actor: Actor,
  input: ClinicInput,
): Promise<Clinic> {
  return runTransaction(pool, async (db) => {
    const user = await lockMembership(db, actor.id);
    if (user.role !== "clinician") throw new ServiceError("forbidden");
    if (user.clinicId !== null) throw new ServiceError("already_in_team");

    const { id: clinicId } = await insertClinic(db, input);
    await setMembership(db, { role: "clinician", clinicId }, user.id);
    return getClinic(db, clinicId);
  });
}
