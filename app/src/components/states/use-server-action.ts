import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  requestConfirmation,
  showFailure,
  showSnackbar,
  type ConfirmationRequest,
} from "../overlays/feedback-state";
import { useAppServices } from "../../core/app-services";
import { isRefusal } from "../../core/sync/failures";

interface ServerAction {
  readonly isBusy: boolean;
  /** Runs `task` if the device is online and the user accepts `confirmation`. A failure is shown, with Retry unless it is a refusal. */
  readonly runTask: (
    task: () => Promise<void>,
    confirmation?: ConfirmationRequest,
  ) => void;
}

export function useServerAction(): ServerAction {
  const { t } = useTranslation();
  const { connectivity } = useAppServices();
  const [isBusy, setIsBusy] = useState(false);

  async function attemptTask(
    task: () => Promise<void>,
    confirmation?: ConfirmationRequest,
  ): Promise<void> {
    if (!connectivity.store.getState().isOnline) {
      showSnackbar({ tone: "danger", text: t("offline.needsConnection") });
      return;
    }
    if (confirmation && !(await requestConfirmation(confirmation))) return;

    setIsBusy(true);
    try {
      await task();
    } catch (error) {
      showFailure(
        error,
        isRefusal(error) ? undefined : () => void attemptTask(task),
      );
    }
    setIsBusy(false);
  }

  return {
    isBusy,
    runTask: (task, confirmation) => void attemptTask(task, confirmation),
  };
}
