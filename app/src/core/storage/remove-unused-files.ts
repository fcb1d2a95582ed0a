import type { FileStore } from "../device";

/** For files that nothing refers to: a failure only wastes space, so it is logged. */
export async function removeUnusedFiles(
  files: FileStore,
  paths: Iterable<string>,
): Promise<void> {
  try {
    for (const path of paths) await files.remove(path);
  } catch (error) {
    console.warn("Could not remove an unused file", error);
  }
}
