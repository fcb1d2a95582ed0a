import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  useSyncExternalStore,
  type ComponentType,
  type CSSProperties,
  type ReactElement,
} from "react";
import type { CameraPreviewProps } from "../../../core/device";
import type { BlobFileStore } from "../blob-file-store";
import { captureVideoFrame, sampleVideoFrame } from "./video-frames";
import {
  classifyCameraError,
  keepScreenAwake,
  readCapabilities,
  startVideoStream,
} from "./video-stream";

function subscribeToVisibility(listener: () => void): () => void {
  document.addEventListener("visibilitychange", listener);
  return () => document.removeEventListener("visibilitychange", listener);
}

function isPageVisible(): boolean {
  return document.visibilityState === "visible";
}

export function createVideoPreview(
  files: BlobFileStore,
): ComponentType<CameraPreviewProps> {
  return function VideoPreview({
    ref,
    facing,
    isTorchOn,
    onReady,
    onFailure,
  }: CameraPreviewProps): ReactElement {
    const videoRef = useRef<HTMLVideoElement>(null);
    const [torchTrack, setTorchTrack] = useState<MediaStreamTrack | null>(null);
    const [isMirrored, setIsMirrored] = useState(false);
    const isVisible = useSyncExternalStore(
      subscribeToVisibility,
      isPageVisible,
    );
    const reportReady = useEffectEvent(onReady);
    const reportFailure = useEffectEvent(onFailure);

    useImperativeHandle(
      ref,
      () => ({
        capturePhoto: () => captureVideoFrame(videoRef.current, files),
        samplePreview: () =>
          Promise.resolve(sampleVideoFrame(videoRef.current)),
      }),
      [],
    );

    useEffect(() => {
      if (!isVisible || !videoRef.current) return;
      const controller = new AbortController();
      const { signal } = controller;

      async function startCamera(video: HTMLVideoElement): Promise<void> {
        const track = await startVideoStream(video, facing, signal);
        track.addEventListener("ended", () => reportFailure("busy"), {
          signal,
        });
        const capabilities = await readCapabilities(track);
        if (signal.aborted) return;
        setTorchTrack(capabilities.hasTorch ? track : null);
        setIsMirrored(capabilities.isPreviewMirrored);
        reportReady(capabilities);
      }

      startCamera(videoRef.current).catch((error) => {
        if (!signal.aborted) reportFailure(classifyCameraError(error));
      });
      keepScreenAwake(signal).catch((error) =>
        console.warn("Could not keep the screen awake", error),
      );
      return () => controller.abort();
    }, [facing, isVisible]);

    useEffect(() => {
      torchTrack
        ?.applyConstraints({ advanced: [{ torch: isTorchOn }] })
        .catch((error) => console.warn("Could not switch the torch", error));
    }, [torchTrack, isTorchOn]);

    return (
      <video
        ref={videoRef}
        aria-hidden
        muted
        playsInline
        disablePictureInPicture
        style={{
          ...VIDEO_STYLE,
          transform: isMirrored ? "scaleX(-1)" : "none",
        }}
      />
    );
  };
}

const VIDEO_STYLE: CSSProperties = {
  height: "100%",
  objectFit: "cover",
  position: "absolute",
  width: "100%",
};
