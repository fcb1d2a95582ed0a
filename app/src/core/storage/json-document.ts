import type { Device, FileStore } from "../device";
import { removeUnusedFiles } from "./remove-unused-files";

const FORMAT_VERSION = 1;
/** An empty file that precedes the first save, to tell an interrupted one from damage. */
const MARKER_GENERATION = 0;

export type DocumentStorage = Pick<Device, "files" | "instances">;

export interface JsonDocument<T> {
  /** The newest generation that parses, or null when there is none. */
  readonly load: () => Promise<T | null>;
  readonly save: (data: T) => Promise<void>;
}

interface DocumentContent<T> {
  readonly data: T | null;
  /** A save was completed, but no generation is readable. */
  readonly isDamaged: boolean;
}

function getGenerationPath(directory: string, generation: number): string {
  return `${directory}/${generation}.json`;
}

/** Newest first. */
async function listGenerations(
  files: FileStore,
  directory: string,
): Promise<number[]> {
  const names = await files.listDirectory(directory);
  return names
    .filter((name) => /^\d+\.json$/.test(name))
    .map((name) => parseInt(name, 10))
    .sort((left, right) => right - left);
}

/** The caller holds the document's lock. */
export async function readDocument<T>(
  files: FileStore,
  directory: string,
): Promise<DocumentContent<T>> {
  const generations = await listGenerations(files, directory);
  for (const generation of generations) {
    if (generation === MARKER_GENERATION)
      return { data: null, isDamaged: false };
    try {
      const { version, data } = JSON.parse(
        await files.readText(getGenerationPath(directory, generation)),
      ) as { version: number; data?: T };
      if (version === FORMAT_VERSION && data !== undefined)
        return { data, isDamaged: false };
    } catch {
      // An interrupted write: the previous generation is still whole.
    }
  }
  return { data: null, isDamaged: generations.length > 0 };
}

/**
 * Android truncates a file before it rewrites it and iOS cannot rename over one,
 * so each save writes a new numbered generation and only then deletes the older
 * ones. After a rejection the old value stands. The caller holds the document's lock.
 */
export async function writeDocument(
  files: FileStore,
  directory: string,
  data: unknown,
): Promise<void> {
  const getPath = (generation: number): string =>
    getGenerationPath(directory, generation);
  const generations = await listGenerations(files, directory);
  if (generations.length === 0) {
    await files.writeText(getPath(MARKER_GENERATION), "");
    generations.push(MARKER_GENERATION);
  }

  const path = getPath(generations[0] + 1);
  try {
    await files.writeText(
      path,
      JSON.stringify({ version: FORMAT_VERSION, data }),
    );
  } catch (error) {
    await removeUnusedFiles(files, [path]);
    throw error;
  }
  await removeUnusedFiles(files, generations.map(getPath));
}

/** A crash-safe JSON value in `directory`. */
export function createJsonDocument<T>(
  { files, instances }: DocumentStorage,
  directory: string,
): JsonDocument<T> {
  return {
    load: () =>
      instances.runExclusive(
        directory,
        async () => (await readDocument<T>(files, directory)).data,
      ),
    save: (data) =>
      instances.runExclusive(directory, () =>
        writeDocument(files, directory, data),
      ),
  };
}
