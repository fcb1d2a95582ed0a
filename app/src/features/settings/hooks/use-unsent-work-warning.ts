import { useTranslation } from "react-i18next";
import { useUnsentWork } from "../../../core/sync/use-unsent-work";

/** Names the work that ending the session would delete. Undefined when there is none. */
export function useUnsentWorkWarning(): string | undefined {
  const { t } = useTranslation("settings");
  const { draftCount, patientCount, outboxCount } = useUnsentWork();
  const items = [
    draftCount > 0 && t("unsent.drafts", { count: draftCount }),
    patientCount > 0 && t("unsent.patients", { count: patientCount }),
    outboxCount > 0 && t("unsent.updates", { count: outboxCount }),
  ].filter((item) => item !== false);

  const start = items.slice(0, -1).join(", ");
  const end = items.at(-1);
  if (end === undefined) return undefined;
  const work = start === "" ? end : t("unsent.list", { start, end });
  return t("unsent.warning", { work });
}
