import { subDays } from "date-fns/subDays";
import { deleteExpiredCodes } from "../auth/code-queries";
import { deleteExpiredSessions } from "../auth/session-queries";
import type { Context } from "../context";
import {
  deleteGarbageRow,
  deleteStagedMedia,
  listGarbageFiles,
} from "../media/queries";
import { toThumbnailKey } from "../media/storage-keys";
import { deleteStaleDrafts } from "../orders/draft-queries";
import { deleteExpiredCounters } from "../rate-limits/queries";
import { deleteExpiredInvitations } from "../teams/invitation-queries";

export const RETENTION_DAYS = {
  untouchedDraft: 90,
  abandonedUpload: 1,
  /** Lets a backup that dumps the database first still copy every file that the dump names. */
  garbageFile: 1,
};

async function deleteGarbageFiles(
  { pool, mediaStore }: Context,
  cutoff: Date,
): Promise<void> {
  for (const { storageKey } of await listGarbageFiles(pool, cutoff)) {
    await mediaStore.deleteFile(storageKey);
    await mediaStore.deleteFile(toThumbnailKey(storageKey));
    await deleteGarbageRow(pool, storageKey);
  }
}

/** Every step is idempotent, so an interrupted run is completed by the next. */
export async function deleteExpiredData(context: Context): Promise<void> {
  const { pool, mediaStore, clock } = context;
  const now = clock.now();
  const uploadCutoff = subDays(now, RETENTION_DAYS.abandonedUpload);

  await deleteExpiredCodes(pool, now);
  await deleteExpiredSessions(pool, now);
  await deleteExpiredInvitations(pool, now);
  await deleteExpiredCounters(pool, now);
  await deleteStaleDrafts(pool, subDays(now, RETENTION_DAYS.untouchedDraft));
  await deleteStagedMedia(pool, uploadCutoff);
  await mediaStore.deleteTemporaryFiles(uploadCutoff);
  await deleteGarbageFiles(context, subDays(now, RETENTION_DAYS.garbageFile));
}
