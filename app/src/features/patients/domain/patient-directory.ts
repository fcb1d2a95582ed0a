import { LIMITS, type Page, type Patient } from "@solewright/domain";
import type { PatientApi } from "../../../core/api/solewright-api";
import { compareByName } from "./patient-matching";

/** The server reports no deletions, so only a full download drops a patient whom a colleague deleted. */
export const FULL_DOWNLOAD_INTERVAL_MS = 12 * 60 * 60 * 1000;
/** Covers slow requests and transactions that commit after their timestamp. */
const OVERLAP_MS = 5 * 60 * 1000;

type PatientSource = Pick<PatientApi, "listPatients">;

/** Every patient of the clinic, as one page. Its times are on the device's clock. */
export interface PatientDirectory extends Page<Patient> {
  readonly downloadedAtMs: number;
  readonly updatedAtMs: number;
}

async function listAllPatients(
  api: PatientSource,
  changedWithinMs?: number,
): Promise<Patient[]> {
  const patients: Patient[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Patient> = await api.listPatients({
      cursor,
      limit: LIMITS.maxPageSize,
      changedWithinMs,
    });
    patients.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return patients;
}

/** Keeps the last record of each patient. */
function mergePatients(records: readonly Patient[]): Patient[] {
  const patientsById = new Map(records.map((record) => [record.id, record]));
  return [...patientsById.values()].sort(compareByName);
}

function canApplyChanges(
  { items, downloadedAtMs, updatedAtMs }: PatientDirectory,
  nowMs: number,
): boolean {
  const fitsOneRequest = items.length <= LIMITS.maxPageSize;
  const wasClockSetBack = nowMs < updatedAtMs;
  const isRecent = nowMs - downloadedAtMs < FULL_DOWNLOAD_INTERVAL_MS;
  return isRecent && !fitsOneRequest && !wasClockSetBack;
}

/** Downloads only the changes since `previous` where that saves requests, and otherwise every patient. */
export async function fetchDirectory(
  api: PatientSource,
  previous: PatientDirectory | undefined,
  nowMs: number,
): Promise<PatientDirectory> {
  if (previous && canApplyChanges(previous, nowMs)) {
    const changedPatients = await listAllPatients(
      api,
      nowMs - previous.updatedAtMs + OVERLAP_MS,
    );
    return {
      ...previous,
      items: mergePatients([...previous.items, ...changedPatients]),
      updatedAtMs: nowMs,
    };
  }
  return {
    items: mergePatients(await listAllPatients(api)),
    nextCursor: null,
    downloadedAtMs: nowMs,
    updatedAtMs: nowMs,
  };
}
