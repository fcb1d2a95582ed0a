import type { ComponentType, ReactNode } from "react";
import type { DecodedImage, ImageFormat } from "./images";

/** A file outside the file store. The system may delete it, so import it at once. */
export interface PickedFile {
  /** For display only, and empty when unknown. Pickers report wrong extensions, so the bytes decide the format. */
  readonly name: string;
  readonly byteCount: number;
  /** Reads at most `length` bytes from `offset`. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  /** Rejects when this device cannot decode the bytes as `format`. */
  decodeImage(format: ImageFormat): Promise<DecodedImage>;
  /** Copies the bytes unchanged into the file store. */
  copyTo(path: string): Promise<void>;
  /** Deletes the picker's temporary copy, if it made one. */
  release(): Promise<void>;
}

export type PickResult =
  | { readonly status: "picked"; readonly files: readonly PickedFile[] }
  | { readonly status: "cancelled" | "denied" | "failed" };

export interface DropZoneProps {
  readonly onDrop: (files: readonly PickedFile[]) => void;
  readonly onDragActiveChange: (isDragActive: boolean) => void;
  readonly children: ReactNode;
}

export interface Pickers {
  pickFromGallery(maxCount: number): Promise<PickResult>;
  /** Picks one image or PDF from the file browser. */
  pickDocument(): Promise<PickResult>;
  /** Opens the system camera, after requesting the camera permission. */
  captureWithSystemCamera(): Promise<PickResult>;
  /** Null on devices without drag and drop. */
  readonly DropZone: ComponentType<DropZoneProps> | null;
}
