import { PHOTO_LONG_EDGE_PX } from "@solewright/domain";
import {
  VIEWFINDER_ASPECT_RATIO,
  type CameraCapabilities,
  type CameraFacing,
  type CameraFailure,
} from "../../../core/device";

declare global {
  interface MediaTrackCapabilities {
    torch?: boolean;
  }
  interface MediaTrackConstraintSet {
    torch?: boolean;
  }
}

/** Shows the camera in `video` until `signal` aborts, and resolves at the first frame. */
export async function startVideoStream(
  video: HTMLVideoElement,
  facing: CameraFacing,
  signal: AbortSignal,
): Promise<MediaStreamTrack> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: {
      facingMode: facing === "front" ? "user" : "environment",
      // Sizes are in the sensor's landscape orientation. More pixels than are stored only slow the shutter.
      width: PHOTO_LONG_EDGE_PX,
      height: PHOTO_LONG_EDGE_PX * VIEWFINDER_ASPECT_RATIO,
    },
  });
  const [track] = stream.getVideoTracks();
  if (signal.aborted) track.stop();
  signal.throwIfAborted();
  signal.addEventListener("abort", () => {
    track.stop();
    // The shutter would otherwise capture the last frame until the next stream starts.
    video.srcObject = null;
  });

  video.srcObject = stream;
  await video.play();
  return track;
}

/** Nobody touches a phone that stands on the floor for the timer. */
export async function keepScreenAwake(signal: AbortSignal): Promise<void> {
  const wakeLock = await navigator.wakeLock.request("screen");
  if (signal.aborted) await wakeLock.release();
  else signal.addEventListener("abort", () => void wakeLock.release());
}

export async function readCapabilities(
  track: MediaStreamTrack,
): Promise<CameraCapabilities> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  const cameraCount = devices.filter(
    ({ kind }) => kind === "videoinput",
  ).length;
  // Desktop webcams report no facing mode, so asking for the other one changes nothing.
  const { facingMode } = track.getSettings();
  return {
    hasTorch: Boolean(track.getCapabilities().torch),
    canSwitchFacing: cameraCount > 1 && Boolean(facingMode),
    isPreviewMirrored: facingMode === "user",
  };
}

export function classifyCameraError(error: unknown): CameraFailure {
  // A TypeError means that the page has no `navigator.mediaDevices`, as in some in-app browsers.
  if (!(error instanceof DOMException) || error.name === "NotFoundError")
    return "absent";
  return ["NotAllowedError", "SecurityError"].includes(error.name)
    ? "denied"
    : "busy";
}
