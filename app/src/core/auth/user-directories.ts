import type { FileStore } from "../device";
import { removeUnusedFiles } from "../storage/remove-unused-files";

const USERS_DIRECTORY = "users";

export function getUserDirectory(userId: string): string {
  return `${USERS_DIRECTORY}/${userId}`;
}

/** Holds only copies of server records, never unsent work. */
export function getCacheDirectory(userId: string): string {
  return `${getUserDirectory(userId)}/cache`;
}

/** Removes the cache directory of every user of this device. */
export async function removeCachedRecords(files: FileStore): Promise<void> {
  const userIds = await files.listDirectory(USERS_DIRECTORY);
  await removeUnusedFiles(files, userIds.map(getCacheDirectory));
}
