import { hasErrorCode, type Patient } from "@solewright/domain";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { requestConfirmation, showSuccess } from "../../../components";
import { useSession } from "../../../core/auth/use-session";
import { useIsOnline } from "../../../core/connectivity/use-is-online";
import { useDrafts } from "../../../core/drafts";
import { describeError } from "../../../core/i18n/error-messages";
import { refreshQueries } from "../../../core/query/query-client";
import { usePatientOrders } from "../../orders";
import { removeFromDirectory } from "./use-patient-directory";

interface PatientDeletion {
  readonly requestDeletion: () => Promise<void>;
  readonly isDeleting: boolean;
  /** Why the last request did not delete the patient. */
  readonly refusalMessage: string | undefined;
}

export function usePatientDeletion(
  { id, fullName: name }: Patient,
  onDeleted: () => void,
): PatientDeletion {
  const { t } = useTranslation("patients");
  const { api, drafts, queryClient } = useSession();
  const isOnline = useIsOnline();
  const hasOrders = Boolean(usePatientOrders(id).data?.length);
  const ownDrafts = useDrafts().filter((draft) => draft.patient?.id === id);
  const [refusalMessage, setRefusalMessage] = useState<string>();

  const deletion = useMutation({
    async mutationFn() {
      try {
        await api.deletePatient(id);
      } catch (error) {
        // After a lost reply, the repeated request finds the patient already deleted.
        if (!hasErrorCode(error, "patient_not_found")) throw error;
      }
      await Promise.all(ownDrafts.map((draft) => drafts.deleteDraft(draft.id)));
    },
    async onSuccess() {
      await removeFromDirectory(queryClient, id);
      void refreshQueries(queryClient, ["patient-list"]);
      showSuccess(t("delete.done", { name }));
    },
    onError: (error) => setRefusalMessage(describeError(error)),
  });

  async function requestDeletion(): Promise<void> {
    if (hasOrders) return setRefusalMessage(t("delete.blocked"));
    if (!isOnline) return setRefusalMessage(t("delete.offline"));
    setRefusalMessage(undefined);
    const isConfirmed = await requestConfirmation({
      title: t("delete.title", { name }),
      message: t("delete.message", { count: ownDrafts.length }),
      confirmLabel: t("delete.action"),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(undefined, { onSuccess: onDeleted });
  }

  return { requestDeletion, isDeleting: deletion.isPending, refusalMessage };
}
