import CircleAlert from "lucide-react-native/icons/circle-alert";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeError } from "../../core/i18n/error-messages";
import { Button } from "../controls/Button";
import { StateMessage } from "./StateMessage";

interface FailureMessageProps {
  readonly title?: string;
  readonly error: unknown;
  readonly onRetry: () => void;
}

export function FailureMessage({
  title,
  error,
  onRetry,
}: FailureMessageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon={CircleAlert}
      tone="danger"
      title={title ?? t("failure.title")}
      message={describeError(error)}
    >
      <Button
        variant="outlined"
        icon={RotateCw}
        label={t("retry")}
        onPress={onRetry}
      />
    </StateMessage>
  );
}
