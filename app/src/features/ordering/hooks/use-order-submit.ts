import { useFocusEffect } from "@react-navigation/native";
import {
  useIsMutating,
  useMutation,
  type MutationKey,
} from "@tanstack/react-query";
import { useCallback, useRef } from "react";
import { useTranslation } from "react-i18next";
import {
  dismissSnackbar,
  showSnackbar,
  showSuccess,
} from "../../../components";
import { useSession } from "../../../core/auth/use-session";
import { useFilledKinds, type Draft } from "../../../core/drafts";
import { findDraftErrors } from "../domain/draft-errors";
import { useDefaultAddressPrompt } from "./use-default-address-prompt";
import { useStep } from "./use-step";

export interface OrderSubmit {
  readonly isSubmitting: boolean;
  readonly error: Error | null;
  readonly submitOrder: () => void;
  readonly cancelSubmit: () => void;
}

function getSubmitKey(draftId: string): MutationKey {
  return ["submit-draft", draftId];
}

/** Whether a submit is under way, or was sent and may have succeeded unnoticed. */
export function useIsSubmitUnresolved({
  id,
  wasSubmitSent,
  wizard,
}: Draft): boolean {
  const isSubmitting = useIsMutating({ mutationKey: getSubmitKey(id) }) > 0;
  return isSubmitting || (wasSubmitSent && wizard.wasSubmitAttempted === true);
}

/** `onFailure` fires when the draft is incomplete or the submit fails. `useDraftExit` handles success. */
export function useOrderSubmit(onFailure: () => void): OrderSubmit {
  const { t } = useTranslation("ordering");
  const { drafts } = useSession();
  const { channel, draft, editDraft } = useStep();
  const mediaKinds = useFilledKinds(draft.id);
  const promptForDefaultAddress = useDefaultAddressPrompt();
  const controllerRef = useRef<AbortController>(null);

  const { mutate, isPending, error } = useMutation({
    mutationKey: getSubmitKey(draft.id),
    async mutationFn(signal: AbortSignal) {
      try {
        await promptForDefaultAddress();
        const order = await drafts.submitDraft(draft.id, signal);
        // A request that was already sent cannot be aborted, and the wizard may have been closed since.
        if (signal.aborted)
          showSuccess(t("submit.confirmation", { orderNumber: order.number }));
      } catch (submitError) {
        // `DraftNotices` explains a problem of the draft itself.
        if (drafts.getDraft(draft.id)?.problem) return onFailure();
        if (!signal.aborted) throw submitError;
        showSnackbar({ text: t("submit.cancelled"), tone: "danger" });
      } finally {
        controllerRef.current = null;
      }
    },
    onError: onFailure,
  });

  function submitOrder(): void {
    if (controllerRef.current) return;
    dismissSnackbar();
    editDraft({ wizard: { wasSubmitAttempted: true } });
    if (Object.keys(findDraftErrors(channel, draft, mediaKinds)).length > 0)
      return onFailure();
    controllerRef.current = new AbortController();
    mutate(controllerRef.current.signal);
  }

  const cancelSubmit = useCallback(() => controllerRef.current?.abort(), []);
  // A waiting submit must not place an order that is being edited on another screen.
  useFocusEffect(useCallback(() => cancelSubmit, [cancelSubmit]));

  return { isSubmitting: isPending, error, submitOrder, cancelSubmit };
}
