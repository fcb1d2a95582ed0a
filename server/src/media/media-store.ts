import { createHash, randomUUID } from "node:crypto";
import {
  closeSync,
  createReadStream,
  createWriteStream,
  fsync,
  openSync,
} from "node:fs";
import {
  mkdir,
  readdir,
  readFile,
  rename,
  rm,
  stat,
  writeFile,
} from "node:fs/promises";
import path from "node:path";
import type { Writable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { promisify } from "node:util";

const syncDescriptor = promisify(fsync);

const FILE_MODE = 0o600;
const STREAM_OPTIONS = {
  mode: FILE_MODE,
  // Lets several socket reads share one write call.
  highWaterMark: 256 * 1024,
};

/** A file being written. It gets a storage key only when it is complete. */
export interface TemporaryFile {
  readonly path: string;
  createWriteStream(): Writable;
  /**
   * Moves the file to `storageKey` and syncs it. A power cut before it resolves
   * can leave a partial file there, so record the key only afterwards.
   */
  commit(storageKey: string): Promise<void>;
  discard(): Promise<void>;
}

export interface MediaStore {
  createTemporaryFile(): TemporaryFile;
  getPath(storageKey: string): string;
  /** Resolves to undefined when there is no such file. */
  readFile(storageKey: string): Promise<Buffer | undefined>;
  /** Atomic: after a crash the file is whole or absent. */
  writeFile(storageKey: string, content: Buffer): Promise<void>;
  hashFile(storageKey: string): Promise<string>;
  deleteFile(storageKey: string): Promise<void>;
  /** Deletes what killed processes left unfinished before `cutoff`. */
  deleteTemporaryFiles(cutoff: Date): Promise<void>;
}

export function isStorageFullError({ code }: NodeJS.ErrnoException): boolean {
  return code === "ENOSPC" || code === "EDQUOT";
}

function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== "ENOENT") throw error;
}

/** A new file survives a power cut only after both it and its directory have been synced. */
async function syncPath(fileOrDirectoryPath: string): Promise<void> {
  // It was just written to, so opening it waits for no disk.
  const descriptor = openSync(fileOrDirectoryPath, "r");
  try {
    await syncDescriptor(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

/** Syncs the parent of every directory that it creates. */
async function createDirectory(directory: string): Promise<void> {
  const firstCreated = await mkdir(directory, { recursive: true, mode: 0o700 });
  let created = directory;
  while (firstCreated && created.startsWith(firstCreated)) {
    created = path.dirname(created);
    await syncPath(created);
  }
}

async function moveFile(sourcePath: string, targetPath: string): Promise<void> {
  try {
    await rename(sourcePath, targetPath);
  } catch (error) {
    ignoreMissingFile(error as NodeJS.ErrnoException);
    await createDirectory(path.dirname(targetPath));
    await rename(sourcePath, targetPath);
  }
}

export async function openMediaStore(
  rootDirectory: string,
): Promise<MediaStore> {
  const temporaryDirectory = path.resolve(rootDirectory, "tmp");
  await mkdir(temporaryDirectory, { recursive: true, mode: 0o700 });

  function getPath(storageKey: string): string {
    return path.resolve(rootDirectory, storageKey);
  }

  function createTemporaryFile(): TemporaryFile {
    const temporaryPath = path.join(temporaryDirectory, randomUUID());
    return {
      path: temporaryPath,
      createWriteStream: () => createWriteStream(temporaryPath, STREAM_OPTIONS),
      async commit(storageKey) {
        const targetPath = getPath(storageKey);
        await moveFile(temporaryPath, targetPath);
        try {
          await Promise.all([
            syncPath(targetPath),
            syncPath(path.dirname(targetPath)),
          ]);
        } catch (error) {
          await rm(targetPath, { force: true });
          throw error;
        }
      },
      discard: () => rm(temporaryPath, { force: true }),
    };
  }

  return {
    createTemporaryFile,
    getPath,
    readFile: (storageKey) =>
      readFile(getPath(storageKey)).catch(ignoreMissingFile),
    async writeFile(storageKey, content) {
      const file = createTemporaryFile();
      try {
        await writeFile(file.path, content, { mode: FILE_MODE, flush: true });
        await moveFile(file.path, getPath(storageKey));
      } catch (error) {
        await file.discard();
        throw error;
      }
    },
    async hashFile(storageKey) {
      const hash = createHash("sha256");
      await pipeline(createReadStream(getPath(storageKey)), hash);
      return hash.digest("hex");
    },
    deleteFile: (storageKey) => rm(getPath(storageKey), { force: true }),
    async deleteTemporaryFiles(cutoff) {
      for (const name of await readdir(temporaryDirectory)) {
        const filePath = path.join(temporaryDirectory, name);
        const stats = await stat(filePath).catch(ignoreMissingFile);
        if (stats && stats.mtime < cutoff) await rm(filePath, { force: true });
      }
    },
  };
}
