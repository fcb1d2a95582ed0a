import { useTranslation } from "react-i18next";
import { useUnsentWork } from "../../../core/sync/use-unsent-work";

/** Names the work that ending the session would delete. Undefined when there is none. */
export function useUnsentWorkWarning(): string | undefined {
  const { t } = useTranslation("settings");
  const { draftCount, outboxCount } = useUnsentWork();
  const drafts = t("unsent.drafts", { count: draftCount });
  const updates = t("unsent.updates", { count: outboxCount });

  if (draftCount > 0 && outboxCount > 0)
    return t("unsent.warningForBoth", { drafts, updates });
  if (draftCount > 0) return t("unsent.warning", { work: drafts });
  if (outboxCount > 0) return t("unsent.warning", { work: updates });
  return undefined;
}
