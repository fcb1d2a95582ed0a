import {
  DRAFT_MEDIA_KINDS,
  type OrderDetail,
  type OrderFields,
  type Patient,
} from "@solewright/domain";
import type { DraftService, DraftStep } from "../../../core/drafts";

/** The address comes from the saved records. The needed-by date and reference apply to one order only. */
function getReorderFields(order: OrderFields): Partial<OrderFields> {
  return {
    shoeSizeSystem: order.shoeSizeSystem,
    shoeSize: order.shoeSize,
    shoeSizeScale: order.shoeSizeScale,
    shoeType: order.shoeType,
    concerns: order.concerns,
    concernNotes: order.concernNotes,
    weightKg: order.weightKg,
    prescription: order.prescription,
    products: order.products,
    shipTo: order.shipTo,
  };
}

/** Returns the id of a new draft that counts as untouched until the user changes it. */
export function createPrefilledDraft(
  drafts: DraftService,
  step: DraftStep,
  patient?: Patient,
  sourceOrder?: OrderDetail,
): string {
  const fields = sourceOrder && getReorderFields(sourceOrder);
  const draftId = drafts.createDraft({ step, patient, fields }, sourceOrder);
  const copiedPhotoDates = Object.fromEntries(
    Object.entries(drafts.getDraft(draftId)?.pendingCopies ?? {}).map(
      ([kind, { takenAt }]) => [kind, takenAt],
    ),
  );
  drafts.updateDraft(draftId, {
    wizard: { isPristine: true, copiedPhotoDates },
  });
  return draftId;
}

/** Whether the draft holds only what `createPrefilledDraft` put in it. */
export function isDraftUntouched(
  drafts: DraftService,
  draftId: string,
): boolean {
  const draft = drafts.getDraft(draftId);
  if (!draft?.wizard.isPristine) return false;

  return DRAFT_MEDIA_KINDS.every((kind) => {
    if (draft.pendingCopies[kind]) return true;
    const { state, media } = drafts.getSlotStatus(draftId, kind);
    return (
      state !== "preparing" &&
      media?.takenAt === draft.wizard.copiedPhotoDates?.[kind]
    );
  });
}
