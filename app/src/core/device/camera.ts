import type { PhotoSlot } from "@solewright/domain";
import type { ComponentType, Ref } from "react";
import type { DecodedImage, GrayscaleImage, PixelSize } from "./images";

/** Width divided by height, of the viewfinder and of every captured photo. */
export const VIEWFINDER_ASPECT_RATIO = 3 / 4;

export const PREVIEW_SAMPLE_SIZE: PixelSize = { width: 48, height: 64 };

export type CameraFacing = "back" | "front";
export type CameraFailure = "denied" | "absent" | "busy";

export interface CameraCapabilities {
  readonly hasTorch: boolean;
  readonly canSwitchFacing: boolean;
  readonly isPreviewMirrored: boolean;
}

export interface CameraHandle {
  /** The area that the preview shows, the same way up, and never mirrored. */
  capturePhoto(): Promise<DecodedImage>;
  /** The preview at `PREVIEW_SAMPLE_SIZE`, or null where the device provides none. */
  samplePreview(): Promise<GrayscaleImage | null>;
}

/** What the guide over the preview asks for. */
export interface CameraFraming {
  readonly slot: PhotoSlot;
  /** The top guide is turned by 180 degrees for a helper who faces the patient. */
  readonly isRotated: boolean;
}

export interface CameraPreviewProps {
  readonly ref: Ref<CameraHandle>;
  readonly facing: CameraFacing;
  readonly framing: CameraFraming;
  readonly isTorchOn: boolean;
  readonly onReady: (capabilities: CameraCapabilities) => void;
  readonly onFailure: (failure: CameraFailure) => void;
}

/**
 * Unit vector toward the ground in device axes: x right, y up, z out of the
 * screen. Face up on a table is (0, 0, -1); upright in portrait is (0, -1, 0).
 */
export interface Gravity {
  readonly x: number;
  readonly y: number;
  readonly z: number;
}

export interface GravitySensorProps {
  readonly onChange: (gravity: Gravity) => void;
}

export type CameraSignal = "tick" | "shutter";

export interface CameraAdapter {
  /**
   * Fills its parent, center-cropped. Mounting requests the permission and starts
   * the camera; unmounting stops it. Remount to retry after `onFailure`.
   */
  readonly Preview: ComponentType<CameraPreviewProps>;
  /** Renders nothing. Never calls `onChange` on a device without the sensor. */
  readonly GravitySensor: ComponentType<GravitySensorProps>;
  /** Null in browsers, where a page cannot open the permission settings. */
  readonly openSettings: (() => Promise<void>) | null;
  /** Calls `listener` when the camera permission changes to granted. */
  onPermissionGranted(listener: () => void): () => void;
  /** Plays a sound and vibrates, for a user who faces away from the screen. */
  playSignal(signal: CameraSignal): void;
}

export interface CropRectangle extends PixelSize {
  readonly x: number;
  readonly y: number;
}

/** The centered part of a camera frame that the viewfinder shows. */
export function getViewfinderCrop(frame: PixelSize): CropRectangle {
  const width = Math.min(
    frame.width,
    Math.round(frame.height * VIEWFINDER_ASPECT_RATIO),
  );
  const height = Math.min(
    frame.height,
    Math.round(frame.width / VIEWFINDER_ASPECT_RATIO),
  );
  return {
    x: Math.floor((frame.width - width) / 2),
    y: Math.floor((frame.height - height) / 2),
    width,
    height,
  };
}
