import { create } from "zustand";
import type { DraftStep } from "../../../core/drafts";

interface ResumeState {
  /** Steps that have yet to be pushed to reach a resumed draft's step. */
  readonly pendingSteps: readonly DraftStep[];
}

export const useResumeStore = create<ResumeState>(() => ({ pendingSteps: [] }));
