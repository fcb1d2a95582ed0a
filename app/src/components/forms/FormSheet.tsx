import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "../../core/connectivity/use-is-online";
import { Button } from "../controls/Button";
import { layoutStyles } from "../layout/layout-styles";
import { Sheet } from "../overlays/Sheet";
import { SubmissionNotice } from "./SubmissionNotice";
import type { FormSubmission } from "./use-form-submission";

interface FormSheetProps {
  readonly title: string;
  readonly submission: FormSubmission;
  readonly saveLabel?: string;
  readonly canSaveOffline?: boolean;
  readonly isDestructive?: boolean;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** A sheet with one form and its save button. */
export function FormSheet({
  submission,
  saveLabel,
  canSaveOffline,
  isDestructive,
  onClose,
  ...props
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const isBlocked = !useIsOnline() && !canSaveOffline;

  /** A save that failed after closing would lose the input without a message. */
  function closeUnlessSubmitting(): void {
    if (!submission.isSubmitting) onClose();
  }

  return (
    <Sheet
      {...props}
      onClose={closeUnlessSubmitting}
      hasUnsavedChanges={submission.isDirty && !submission.isSubmitting}
      footer={
        <>
          <SubmissionNotice
            isOffline={isBlocked}
            failureMessage={submission.failureMessage}
          />
          <Button
            variant={isDestructive ? "filledDanger" : "filled"}
            label={saveLabel ?? t("save")}
            disabled={isBlocked}
            isBusy={submission.isSubmitting}
            onPress={submission.submitForm}
            style={layoutStyles.grow}
          />
        </>
      }
    />
  );
}
