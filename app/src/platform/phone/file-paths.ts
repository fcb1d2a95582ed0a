import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
} from "@dr.pogodin/react-native-fs";

const FILE_URI_PREFIX = "file://";

export function resolveStorePath(path: string): string {
  return `${DocumentDirectoryPath}/store/${path}`;
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf("/"));
}

/**
 * Creates the parent directories of `path` and resolves to its absolute path.
 * The flag excludes them from iOS backups; Android's manifest disables backups.
 */
export async function prepareStorePath(path: string): Promise<string> {
  const absolutePath = resolveStorePath(path);
  await mkdir(getParentDirectory(absolutePath), {
    NSURLIsExcludedFromBackupKey: true,
  });
  return absolutePath;
}

export async function unlinkIfPresent(absolutePath: string): Promise<void> {
  try {
    await unlink(absolutePath);
  } catch (error) {
    // Android rejects a missing path with the same code as any other failure.
    if (await exists(absolutePath)) throw error;
  }
}

export function convertPathToUri(absolutePath: string): string {
  const segments = absolutePath.split("/").map(encodeURIComponent);
  return FILE_URI_PREFIX + segments.join("/");
}

/** react-native-fs strips the scheme from a file URI but leaves it percent-encoded. */
export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_URI_PREFIX.length));
}
