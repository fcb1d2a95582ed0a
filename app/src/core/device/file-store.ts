/** React Native's multipart part: the networking layer streams `uri` from disk. */
export interface NativeFilePart {
  readonly uri: string;
  readonly name: string;
  readonly type: string;
}

export interface DownloadRequest {
  readonly url: string;
  readonly headers: Readonly<Record<string, string>>;
  readonly path: string;
  readonly timeoutMs: number;
}

export interface DownloadResponse {
  readonly status: number;
  /** The response body when `status` is not 200. */
  readonly errorBody?: string;
}

/**
 * Private, persistent storage. Paths are relative and slash-separated, because
 * iOS moves the app's container between launches. Writes create missing parent
 * directories and are not atomic: see core/storage for crash-safe documents.
 */
export interface FileStore {
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** Names of the direct children; empty when `directory` does not exist. */
  listDirectory(directory: string): Promise<string[]>;
  exists(path: string): Promise<boolean>;
  /** `destinationPath` must not exist. */
  copy(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree. A missing `path` is not an error. */
  remove(path: string): Promise<void>;
  /** A URI that `Image` can load, valid until the file is removed. */
  getDisplayUri(path: string): Promise<string>;
  getUploadPart(path: string, mime: string): Promise<Blob | NativeFilePart>;
  /**
   * Saves a GET response at `path`, replacing any file there. Nothing is written
   * unless the status is 200 and the body is complete. Rejects on network failure.
   */
  download(request: DownloadRequest): Promise<DownloadResponse>;
}
