import type { PhotoSlot } from "@solewright/domain";
import { useEffect, useEffectEvent, useState } from "react";
import { useStore } from "zustand";
import { dismissSnackbar } from "../../../components";
import {
  useDevice,
  type CameraHandle,
  type DecodedImage,
} from "../../../core/device";
import { CaptureError, describeCaptureError } from "../domain/capture-error";
import { decodePickedPhoto } from "../domain/file-import";
import type { PhotoReservation } from "../domain/photo-preparation";
import {
  createRunStore,
  selectIsFinished,
  type RunOptions,
  type RunState,
} from "../store/run-store";
import {
  showCaptureProblem,
  useFilePicker,
  type PhotoSource,
} from "./use-file-picker";
import { importFiles } from "./use-photo-import";

export interface RunProps extends RunOptions {
  readonly reservePhoto: (slot: PhotoSlot) => PhotoReservation;
  /** Called once the last shot is stored. */
  readonly onFinish: () => void;
}

export interface Run extends RunState {
  readonly takePhoto: (cameraHandle: CameraHandle, isTimed: boolean) => void;
  readonly pickPhoto: (source: PhotoSource) => Promise<void>;
}

export function useRun({ reservePhoto, onFinish, ...options }: RunProps): Run {
  const { camera } = useDevice();
  const pickFiles = useFilePicker();
  const [store] = useState(() => createRunStore(options));
  const state = useStore(store);
  useEffect(() => store.getState().open(), [store]);

  const isFinished = selectIsFinished(state);
  const reportFinish = useEffectEvent(onFinish);
  useEffect(() => {
    if (isFinished) reportFinish();
  }, [isFinished]);

  return {
    ...state,

    takePhoto(cameraHandle, isTimed) {
      async function loadImage(): Promise<DecodedImage> {
        const image = await cameraHandle.capturePhoto().catch(() => {
          throw new CaptureError("notCaptured");
        });
        // The signal tells a user who cannot see the screen that they may move.
        if (isTimed) camera.playSignal("shutter");
        return image;
      }
      dismissSnackbar();
      state
        .addShot({ loadImage, reservePhoto, needsReview: isTimed })
        .catch((error) => showCaptureProblem(describeCaptureError(error)));
    },

    async pickPhoto(source) {
      // The shot in progress may stop for a review, which would discard the pick.
      if (state.isBusy) return;
      await importFiles(await pickFiles(source), 1, (file) =>
        state.addShot({
          loadImage: () => decodePickedPhoto(file),
          reservePhoto,
          needsReview: false,
        }),
      );
    },
  };
}
