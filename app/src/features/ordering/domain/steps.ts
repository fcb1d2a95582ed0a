import type { Channel } from "@solewright/domain";
import type { Draft, DraftStep } from "../../../core/drafts";

const DIRECT_STEPS: readonly DraftStep[] = [
  "photos",
  "scan",
  "details",
  "prescription",
  "products",
  "shipping",
  "review",
];

export const STEPS_BY_CHANNEL: Readonly<Record<Channel, readonly DraftStep[]>> =
  {
    clinic: ["patient", ...DIRECT_STEPS],
    direct: DIRECT_STEPS,
  };

/** `step` comes from a link or a stored draft. One that cannot be shown resolves to the first step. */
export function resolveStep(
  channel: Channel,
  draft: Draft,
  step: DraftStep,
): DraftStep {
  const steps = STEPS_BY_CHANNEL[channel];
  const needsPatient = channel === "clinic" && !draft.patient;
  return steps.includes(step) && !needsPatient ? step : steps[0];
}

export function getAdjacentStep(
  channel: Channel,
  step: DraftStep,
  offset: 1 | -1,
): DraftStep | undefined {
  const steps = STEPS_BY_CHANNEL[channel];
  return steps[steps.indexOf(step) + offset];
}

/** From the first step up to and including `lastStep`. */
export function listStepsThrough(
  channel: Channel,
  lastStep: DraftStep,
): DraftStep[] {
  const steps = STEPS_BY_CHANNEL[channel];
  return steps.slice(0, steps.indexOf(lastStep) + 1);
}
