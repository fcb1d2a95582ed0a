import {
  formatAddressLines,
  GUIDED_SLOTS,
  isBlankText,
  isIsoDate,
  OPTIONAL_SLOTS,
  sanitizeText,
  type OrderFields,
} from "@solewright/domain";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { useFilledKinds, type DraftStep } from "../../../core/drafts";
import { formatCalendarDate } from "../../../core/i18n/date-formats";
import { joinParts } from "../../../core/i18n/text-formats";
import { formatConcerns, formatProducts, formatShoe } from "../../orders";
import { useStep } from "./use-step";

const NO_BREAK_SPACE = "\u00a0";

export interface StepSummary {
  /** Replaces the step's name. */
  readonly label?: string;
  /** Empty when nothing was entered. */
  readonly value: string;
  readonly note?: string;
}

function formatNonBreakingDate(date: string): string {
  return formatCalendarDate(date).replaceAll(" ", NO_BREAK_SPACE);
}

function formatNote(text: string): string {
  return isBlankText(text) ? "" : sanitizeText(text).trim();
}

function formatExtras(
  t: TFunction<"ordering">,
  { weightKg, neededBy, reference }: OrderFields,
): string {
  return joinParts([
    weightKg !== null && t("review.weight", { weightKg }),
    neededBy &&
      isIsoDate(neededBy) &&
      t("review.neededBy", { date: formatNonBreakingDate(neededBy) }),
    !isBlankText(reference ?? "") && t("review.reference", { reference }),
  ]);
}

function usePhotoSummary(): StepSummary {
  const { t } = useTranslation("ordering");
  const { channel, draft } = useStep();
  const filledKinds = useFilledKinds(draft.id);
  const slots = [
    ...GUIDED_SLOTS,
    ...OPTIONAL_SLOTS.filter((slot) => filledKinds.includes(slot)),
  ];
  const photos = slots.flatMap((slot) => draft.media[slot] ?? []);
  const uploadedCount = photos.filter(({ isUploaded }) => isUploaded).length;
  const filledCount = slots.filter((slot) => filledKinds.includes(slot)).length;

  const [oldestCopyDate] = photos
    .filter(
      ({ kind, takenAt }) => takenAt === draft.wizard.copiedPhotoDates?.[kind],
    )
    .map(({ takenAt }) => takenAt)
    .sort();
  const counts = { uploadedCount, filledCount, slotCount: slots.length };
  return {
    value:
      uploadedCount < filledCount
        ? t(`review.photosWaiting.${channel}`, counts)
        : t(`review.photosUploaded.${channel}`, counts),
    note:
      oldestCopyDate &&
      t("review.photoDate", { date: formatNonBreakingDate(oldestCopyDate) }),
  };
}

/** What Review shows for each earlier step. */
export function useStepSummaries(): Record<
  Exclude<DraftStep, "review">,
  StepSummary
> {
  const { t } = useTranslation("ordering");
  const { channel, draft } = useStep();
  const { patient, fields, media } = draft;
  const { shipTo, shipAddress } = fields;
  const hasScan = useFilledKinds(draft.id).includes("pressure_scan");

  return {
    patient: {
      value: joinParts([
        patient?.fullName,
        patient?.dateOfBirth && formatNonBreakingDate(patient.dateOfBirth),
      ]),
    },
    photos: usePhotoSummary(),
    scan: {
      value: hasScan
        ? (media.pressure_scan?.displayName ?? t("review.scanAdded"))
        : t("review.scanSkipped"),
    },
    details: {
      value: joinParts([formatShoe(fields), formatConcerns(fields.concerns)]),
      note: joinParts([
        formatExtras(t, fields),
        formatNote(fields.concernNotes),
      ]),
    },
    prescription: {
      value:
        formatNote(fields.prescription) ||
        (channel === "direct" ? t("review.noNotes") : ""),
    },
    products: { value: formatProducts(fields.products) },
    shipping: {
      label:
        channel === "clinic" && shipTo
          ? t(`review.shipsTo.${shipTo}`)
          : undefined,
      value: shipAddress?.line1
        ? formatAddressLines(shipAddress).join(", ")
        : "",
    },
  };
}
