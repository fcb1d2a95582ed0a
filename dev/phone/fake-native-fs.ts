/**
 * An in-memory @dr.pogodin/react-native-fs that follows the file rules of its
 * Objective-C or Kotlin source. Pass this module as the `jest.mock` factory result.
 */
import { Buffer } from "node:buffer";
import { posix } from "node:path";
import type {
  DownloadFileOptionsT,
  DownloadResultT,
  MkdirOptionsT,
} from "@dr.pogodin/react-native-fs";
import { createNativeError, FakeDisk } from "./fake-disk";

export const fakeDisk = new FakeDisk();

export let DocumentDirectoryPath = "/app 1/Documents";
export let CachesDirectoryPath = "/app 1/Caches";

/** Moves the app's container to a new absolute path, as iOS does on an update. */
export function moveAppContainer(): void {
  const oldContainer = posix.dirname(DocumentDirectoryPath);
  const newContainer = `${oldContainer}1`;
  fakeDisk.renameTree(oldContainer, newContainer);
  DocumentDirectoryPath = `${newContainer}/Documents`;
  CachesDirectoryPath = `${newContainer}/Caches`;
}

/** Empties the disk and selects the platform whose file rules apply. */
export function resetNativeFs(platform: FakeDisk["platform"]): void {
  fakeDisk.reset(platform);
  fakeDisk.createDirectory(DocumentDirectoryPath);
  fakeDisk.createDirectory(CachesDirectoryPath);
}

export function exists(path: string): Promise<boolean> {
  return fakeDisk.runOperation(() => fakeDisk.hasEntry(path));
}

export function mkdir(path: string, options?: MkdirOptionsT): Promise<void> {
  return fakeDisk.runOperation(() =>
    fakeDisk.createDirectory(path, options?.NSURLIsExcludedFromBackupKey),
  );
}

export function readdir(path: string): Promise<string[]> {
  return fakeDisk.runOperation(() => fakeDisk.listChildren(path));
}

export function stat(path: string): Promise<{ size: number }> {
  return fakeDisk.runOperation(() => ({ size: fakeDisk.getFile(path).length }));
}

export function readFile(path: string): Promise<string> {
  return fakeDisk.runOperation(() => fakeDisk.getFile(path).toString());
}

/** Implements the "base64" encoding only. */
export function read(
  path: string,
  length: number,
  position: number,
): Promise<string> {
  return fakeDisk.runOperation(() => {
    const remainder = fakeDisk.getFile(path).subarray(position);
    if (fakeDisk.platform === "ios") {
      return remainder.toString("base64", 0, length || undefined);
    }
    if (remainder.length === 0 && length > 0) {
      throw createNativeError("RNFS", `read past the end of ${path}`);
    }
    return remainder.toString("base64", 0, length);
  });
}

export function writeFile(path: string, text: string): Promise<void> {
  return fakeDisk.runOperation(() => fakeDisk.putFile(path, Buffer.from(text)));
}

export function copyFile(source: string, destination: string): Promise<void> {
  return fakeDisk.runOperation(() => {
    assertReplaceable(destination);
    fakeDisk.putFile(destination, fakeDisk.getFile(source));
  });
}

export function moveFile(source: string, destination: string): Promise<void> {
  return fakeDisk.runOperation(() => {
    assertReplaceable(destination);
    fakeDisk.renameTree(source, destination);
  });
}

export function unlink(path: string): Promise<void> {
  return fakeDisk.runOperation(() => fakeDisk.removeTree(path));
}

/** Downloads with the global `fetch`, from a local server or a test's mock. */
export function downloadFile(options: DownloadFileOptionsT): {
  promise: Promise<DownloadResultT>;
} {
  return { promise: fetchToFile(options) };
}

async function fetchToFile({
  fromUrl,
  toFile,
  headers,
  resumable,
}: DownloadFileOptionsT): Promise<DownloadResultT> {
  const response = await fetch(fromUrl, { headers });
  const result = { jobId: 1, statusCode: response.status, bytesWritten: 0 };
  if (!response.ok) return { ...result, body: await response.text() };

  const body = await response.arrayBuffer().catch((error: unknown) => {
    if (fakeDisk.platform === "android") {
      fakeDisk.putFile(toFile, Buffer.from("partial body"));
      throw error;
    }
    resumable?.(result);
    return new Promise<never>(() => {});
  });
  await fakeDisk.runOperation(() =>
    fakeDisk.putFile(toFile, Buffer.from(body)),
  );
  return { ...result, bytesWritten: body.byteLength };
}

function assertReplaceable(destination: string): void {
  if (fakeDisk.platform === "ios" && fakeDisk.hasEntry(destination)) {
    throw createNativeError("NSCocoaErrorDomain:516", `${destination} exists`);
  }
}
