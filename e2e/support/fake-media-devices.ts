export interface FakeCameraOptions {
  /** The name of the DOMException that `getUserMedia` rejects with. */
  errorName: string | null;
  readonly hasTorch: boolean;
}

interface FakeCamera extends Pick<FakeCameraOptions, "errorName"> {
  isTorchOn: boolean;
  readonly tracks: MediaStreamTrack[];
  loadFrame(base64: string): Promise<void>;
  /** Sends the frame again and tells whether the page's video shows it yet. */
  presentFrame(): boolean;
}

declare global {
  interface Window {
    fakeCamera: FakeCamera;
  }
}

/**
 * Runs in the page. Replaces the camera with a canvas stream, which tests control
 * through `window.fakeCamera`.
 */
export function installFakeMediaDevices({
  initialFrame,
  errorName,
  hasTorch,
}: FakeCameraOptions & { readonly initialFrame: string }): void {
  const canvas = document.createElement("canvas");
  let bitmap: ImageBitmap;
  let isMarkerWhite = false;

  async function loadFrame(base64: string): Promise<void> {
    const bytes = Uint8Array.from(atob(base64), (character) =>
      character.charCodeAt(0),
    );
    bitmap = await createImageBitmap(new Blob([bytes]));
    isMarkerWhite = !isMarkerWhite;
    Object.assign(canvas, { width: bitmap.width, height: bitmap.height });
    // Resizing clears the canvas, and a blank frame would read as the black marker.
    drawFrame();
  }

  /** A corner marker alternates between black and white, which tells a new frame from the last. */
  function drawFrame(): void {
    const context = canvas.getContext("2d")!;
    context.drawImage(bitmap, 0, 0);
    context.fillStyle = isMarkerWhite ? "white" : "black";
    context.fillRect(0, 0, 2, 2);
  }

  function hasWhiteMarker(video: HTMLVideoElement): boolean {
    const context = new OffscreenCanvas(1, 1).getContext("2d")!;
    context.drawImage(video, 0, 0);
    return context.getImageData(0, 0, 1, 1).data[0] > 127;
  }

  const fakeCamera: FakeCamera = {
    errorName,
    isTorchOn: false,
    tracks: [],
    loadFrame,
    presentFrame() {
      drawFrame();
      return hasWhiteMarker(document.querySelector("video")!) === isMarkerWhite;
    },
  };

  async function getUserMedia({
    video: { facingMode },
  }: {
    video: MediaTrackConstraints;
  }): Promise<MediaStream> {
    if (fakeCamera.errorName)
      throw new DOMException("Fake camera failure", fakeCamera.errorName);
    if (!bitmap) await loadFrame(initialFrame);
    drawFrame();
    const stream = canvas.captureStream();
    const track = Object.assign(stream.getVideoTracks()[0], {
      getSettings: () => ({ facingMode }),
      getCapabilities: () => ({ torch: hasTorch }),
      applyConstraints({ advanced }: { advanced: [{ torch: boolean }] }) {
        fakeCamera.isTorchOn = advanced[0].torch;
        return Promise.resolve();
      },
    });
    fakeCamera.tracks.push(track);
    // A canvas stream has a frame only after each draw.
    const timer = setInterval(
      () => (track.readyState === "live" ? drawFrame() : clearInterval(timer)),
      250,
    );
    return stream;
  }

  window.fakeCamera = fakeCamera;
  // Blank pages have no `mediaDevices`.
  Object.assign(navigator.mediaDevices ?? {}, {
    getUserMedia,
    enumerateDevices: async () => [
      { kind: "videoinput" },
      { kind: "videoinput" },
    ],
  });
}
