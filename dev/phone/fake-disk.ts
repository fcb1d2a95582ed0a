import type { Buffer } from "node:buffer";
import { posix } from "node:path";

type DiskEntry =
  | { readonly type: "file"; readonly bytes: Buffer }
  | { readonly type: "directory"; readonly isExcludedFromBackup: boolean };

export function createNativeError(code: string, message: string): Error {
  return Object.assign(new Error(`${code}: ${message}`), { code });
}

/** The state and fault switches behind fake-native-fs.ts. */
export class FakeDisk {
  platform: "ios" | "android" = "ios";
  operationCount = 0;
  /** While true, a write stores half of its bytes and rejects. */
  isFull = false;
  private stopOperationNumber = Infinity;
  private readonly entries = new Map<string, DiskEntry>();

  reset(platform: FakeDisk["platform"]): void {
    this.platform = platform;
    this.isFull = false;
    this.entries.clear();
    this.restart();
  }

  /**
   * Kills the app during the `ordinal`-th operation from now, counting from 1.
   * That operation takes effect, a write only halfway, and then rejects. Later
   * ones reject without effect until `restart`.
   */
  stopAtOperation(ordinal: number): void {
    this.stopOperationNumber = this.operationCount + ordinal;
  }

  get isStopped(): boolean {
    return this.operationCount >= this.stopOperationNumber;
  }

  restart(): void {
    this.operationCount = 0;
    this.stopOperationNumber = Infinity;
  }

  async runOperation<T>(operation: () => T): Promise<T> {
    // Native calls never take effect synchronously.
    await Promise.resolve();
    this.assertRunning();
    this.operationCount++;
    const result = operation();
    this.assertRunning();
    return result;
  }

  hasEntry(path: string): boolean {
    return this.entries.has(posix.resolve(path));
  }

  getFile(path: string): Buffer {
    const entry = this.getEntry(path);
    if (entry.type === "directory") throw createNativeError("EISDIR", path);
    return entry.bytes;
  }

  /** Truncates in place, so an interrupted write also loses the old content. */
  putFile(path: string, content: Buffer): void {
    this.getEntry(posix.dirname(path));
    const isPartial = this.isStopped || this.isFull;
    const bytes = isPartial ? content.subarray(0, content.length / 2) : content;
    this.entries.set(posix.resolve(path), { type: "file", bytes });
    if (this.isFull) {
      // The iOS module reports every failed write as ENOENT.
      const code = this.platform === "ios" ? "ENOENT" : "ENOSPC";
      throw createNativeError(code, path);
    }
  }

  createDirectory(path: string, isExcludedFromBackup = false): void {
    if (this.hasEntry(path) && !isExcludedFromBackup) return;
    const entry = { type: "directory", isExcludedFromBackup } as const;
    this.entries.set(posix.resolve(path), entry);
    this.createDirectory(posix.dirname(path));
  }

  /** Newest first, because neither platform sorts a listing. */
  listChildren(directory: string): string[] {
    return this.listTree(directory)
      .filter((path) => posix.dirname(path) === posix.resolve(directory))
      .map((path) => posix.basename(path))
      .reverse();
  }

  listFiles(): string[] {
    return this.listTree("/").filter(
      (path) => this.getEntry(path).type === "file",
    );
  }

  isBackedUp(path: string): boolean {
    const entry = this.getEntry(path);
    if (entry.type === "directory" && entry.isExcludedFromBackup) return false;
    return path === "/" || this.isBackedUp(posix.dirname(path));
  }

  removeTree(root: string): void {
    for (const path of this.listTree(root)) this.entries.delete(path);
  }

  renameTree(source: string, destination: string): void {
    this.getEntry(posix.dirname(destination));
    for (const path of this.listTree(source)) {
      const newPath = posix.resolve(destination, posix.relative(source, path));
      this.entries.set(newPath, this.getEntry(path));
      this.entries.delete(path);
    }
  }

  private listTree(root: string): string[] {
    this.getEntry(root);
    return [...this.entries.keys()].filter(
      (path) => !posix.relative(root, path).startsWith(".."),
    );
  }

  private getEntry(path: string): DiskEntry {
    const entry = this.entries.get(posix.resolve(path));
    if (!entry) throw createNativeError("ENOENT", path);
    return entry;
  }

  private assertRunning(): void {
    if (this.isStopped) throw new Error("The app process was stopped");
  }
}
