import { i18n } from "../../../core/i18n/i18n";
import type { PhotoDefect } from "../domain/photo-defects";

export function describeDefect(defect: PhotoDefect): {
  title: string;
  advice: string;
} {
  const otherLabel =
    defect.type === "duplicate"
      ? i18n.t(`labels:mediaKind.${defect.otherSlot}`)
      : "";
  return {
    title: i18n.t(`capture:defect.${defect.type}.title`),
    advice: i18n.t(`capture:defect.${defect.type}.advice`, { otherLabel }),
  };
}
