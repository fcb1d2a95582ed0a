import type { CameraAdapter } from "./camera";
import type { FileStore } from "./file-store";
import type { ImageLoader } from "./images";
import type { KeyboardAdapter } from "./keyboard";
import type { Pickers } from "./pickers";

export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Reports the current state, then each change. An unknown state counts as connected. */
  onChange(listener: (isConnected: boolean) => void): () => void;
}

/** Coordinates app instances that share one file store: browser tabs, or a phone's one process. */
export interface InstanceCoordinator {
  /** Runs `task` while no other task, in any instance, holds `lockName`. Not reentrant. */
  runExclusive<T>(lockName: string, task: () => Promise<T>): Promise<T>;
  /** Notifies the other instances, never the caller's own. */
  broadcast(topic: string): void;
  onBroadcast(topic: string, listener: () => void): () => void;
}

export interface ExportedFile {
  /** Path in the file store. */
  readonly path: string;
  readonly fileName: string;
  readonly mime: string;
}

/** Hands a file to the system. Each method also resolves when the user cancels. */
export interface FileExporter {
  saveFile(file: ExportedFile): Promise<void>;
  /** Shows a PDF in the system's viewer. */
  openFile(file: ExportedFile): Promise<void>;
  /** Prints a self-contained HTML page. */
  printPage(file: ExportedFile): Promise<void>;
}

/** Everything that differs between a phone and a browser. An entry point hands it in. */
export interface Device {
  readonly camera: CameraAdapter;
  readonly pickers: Pickers;
  readonly images: ImageLoader;
  readonly files: FileStore;
  readonly secrets: SecretStore;
  readonly network: NetworkMonitor;
  readonly instances: InstanceCoordinator;
  readonly keyboard: KeyboardAdapter;
  readonly exporter: FileExporter;
}
