/**
 * Runs in the page. Replaces the camera with a canvas stream, which tests control
 * through `window.fakeCamera`.
 */
export function installFakeMediaDevices({ initialFrame, errorName, hasTorch }) {
  const canvas = document.createElement("canvas");
  let bitmap;

  async function loadFrame(base64) {
    const bytes = Uint8Array.from(atob(base64), (character) =>
      character.charCodeAt(0),
    );
    bitmap = await createImageBitmap(new Blob([bytes]));
    Object.assign(canvas, { width: bitmap.width, height: bitmap.height });
  }

  function drawFrame() {
    canvas.getContext("2d").drawImage(bitmap, 0, 0);
  }

  function readPixels(source) {
    const context = new OffscreenCanvas(32, 32).getContext("2d");
    context.drawImage(source, 0, 0, 32, 32);
    return context.getImageData(0, 0, 32, 32).data;
  }

  const fakeCamera = {
    errorName,
    isTorchOn: false,
    tracks: [],
    loadFrame,
    /** Sends the frame again and tells whether the page's video shows it yet. */
    presentFrame() {
      drawFrame();
      const video = document.querySelector("video");
      if (video?.videoWidth !== canvas.width) return false;
      const expected = readPixels(canvas);
      const difference = readPixels(video).reduce(
        (sum, value, index) => sum + Math.abs(value - expected[index]),
        0,
      );
      return difference / expected.length < 0.5;
    },
  };

  async function getUserMedia({ video: { facingMode } }) {
    if (fakeCamera.errorName)
      throw new DOMException("Fake camera failure", fakeCamera.errorName);
    if (!bitmap) await loadFrame(initialFrame);
    drawFrame();
    const stream = canvas.captureStream();
    const track = Object.assign(stream.getVideoTracks()[0], {
      getSettings: () => ({ facingMode }),
      getCapabilities: () => ({ torch: hasTorch }),
      async applyConstraints({ advanced: [{ torch }] }) {
        fakeCamera.isTorchOn = torch;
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
