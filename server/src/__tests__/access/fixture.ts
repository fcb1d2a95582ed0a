import type { Response } from "supertest";
import {
  createClinician,
  createColleague,
  createLabMember,
  createPatientAccount,
  signIn,
  type Account,
} from "../support/accounts";
import type { TestServer } from "../support/test-server";

export type Callers = Awaited<ReturnType<typeof createCallers>>;
export type CallerName = keyof Callers;

/** Ids by parameter name. They fill the route's path and are added to the body of a write. */
export type TargetIds = Record<string, string>;

export interface AccessRule {
  /** As Express declares it, such as `GET /orders/:orderId`. */
  readonly route: string;
  readonly variant?: string;
  /** Creates the record that the callers try to reach. */
  readonly prepare?: (callers: Callers) => Promise<TargetIds> | TargetIds;
  /** For a GET, the query string. */
  readonly body?: object;
  /** Replaces the request that `route` and `body` describe. */
  readonly send?: (
    caller: Pick<Account, "api">,
    ids: TargetIds,
  ) => PromiseLike<Response>;
  /** The status for each caller. 200 stands for any success, and `nobody` defaults to 401. */
  readonly expected: Partial<Record<CallerName | "nobody", number>> & {
    readonly others: number;
  };
  /** For a list: the only callers whose reply mentions the first target id. */
  readonly listedFor?: readonly CallerName[];
  /** The route changes the callers' accounts, so it gets callers of its own. */
  readonly changesCallers?: boolean;
}

export async function createCallers(server: TestServer) {
  const [creator, otherClinic, noClinic, patient, otherPatient, lab] =
    await Promise.all([
      createClinician(server),
      createClinician(server),
      signIn(server, { role: "clinic" }),
      createPatientAccount(server),
      createPatientAccount(server),
      createLabMember(server),
    ]);
  const colleague = await createColleague(server, creator);
  return {
    otherClinic,
    otherPatient,
    patient,
    lab,
    colleague,
    creator,
    noClinic,
  };
}
