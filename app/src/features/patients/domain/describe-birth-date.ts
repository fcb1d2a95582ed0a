import type { IsoDate } from "@solewright/domain";
import { formatCalendarDate } from "../../../core/i18n/date-formats";
import { i18n } from "../../../core/i18n/i18n";

export function describeBirthDate(dateOfBirth: IsoDate | null): string {
  return dateOfBirth === null
    ? i18n.t("patients:noBirthDate")
    : i18n.t("patients:born", { date: formatCalendarDate(dateOfBirth) });
}
