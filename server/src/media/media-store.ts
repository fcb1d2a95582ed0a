import { createHash, randomUUID } from "node:crypto";
import {
  closeSync,
  createReadStream,
  createWriteStream,
  fsync,
  openSync,
} from "node:fs";
import { mkdir, readdir, readFile, rename, rm, stat } from "node:fs/promises";
import path from "node:path";
import type { Writable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { promisify } from "node:util";

const syncDescriptor = promisify(fsync);

const WRITE_OPTIONS = {
  flush: true,
  mode: 0o600,
  // Lets several socket reads share one write call.
  highWaterMark: 256 * 1024,
};

/** A file being written. It gets a storage key only when it is complete. */
export interface TemporaryFile {
  readonly path: string;
  /** The stream syncs the file to disk before it closes. */
  createWriteStream(): Writable;
  /** Moves the file to `storageKey`, atomically and durably. */
  commit(storageKey: string): Promise<void>;
  discard(): Promise<void>;
}

export interface MediaStore {
  createTemporaryFile(): TemporaryFile;
  getPath(storageKey: string): string;
  /** Resolves to undefined when there is no such file. */
  readFile(storageKey: string): Promise<Buffer | undefined>;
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

/** A new directory entry survives a power cut only after its directory has been synced. */
async function syncDirectory(directory: string): Promise<void> {
  // The directory was just written to, so opening it waits for no disk.
  const descriptor = openSync(directory, "r");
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
    await syncDirectory(created);
  }
}

async function moveFile(sourcePath: string, targetPath: string): Promise<void> {
  const directory = path.dirname(targetPath);
  try {
    await rename(sourcePath, targetPath);
  } catch (error) {
    ignoreMissingFile(error as NodeJS.ErrnoException);
    await createDirectory(directory);
    await rename(sourcePath, targetPath);
  }
  await syncDirectory(directory);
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
      createWriteStream: () => createWriteStream(temporaryPath, WRITE_OPTIONS),
      commit: (storageKey) => moveFile(temporaryPath, getPath(storageKey)),
      discard: () => rm(temporaryPath, { force: true }),
    };
  }

  return {
    createTemporaryFile,
    getPath,
    readFile: (storageKey) =>
      readFile(getPath(storageKey)).catch(ignoreMissingFile),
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
