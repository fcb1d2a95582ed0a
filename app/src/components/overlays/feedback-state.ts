import { create } from "zustand";
import { describeError } from "../../core/i18n/error-messages";

export interface ConfirmationRequest {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
}

export interface PendingConfirmation extends ConfirmationRequest {
  readonly resolve: (isConfirmed: boolean) => void;
}

export interface SnackbarMessage {
  readonly text: string;
  readonly tone: "success" | "danger";
  readonly onRetry?: () => void;
}

interface FeedbackState {
  /** Mounted `FeedbackHost`s. The last one is on top and shows the feedback. */
  readonly hostIds: readonly string[];
  readonly confirmation: PendingConfirmation | null;
  readonly snackbar: SnackbarMessage | null;
}

export const useFeedbackState = create<FeedbackState>(() => ({
  hostIds: [],
  confirmation: null,
  snackbar: null,
}));

/** Asks a yes-or-no question in the app's own dialog. */
export function requestConfirmation(
  request: ConfirmationRequest,
): Promise<boolean> {
  useFeedbackState.getState().confirmation?.resolve(false);
  return new Promise((resolvePromise) => {
    function resolve(isConfirmed: boolean): void {
      useFeedbackState.setState({ confirmation: null });
      resolvePromise(isConfirmed);
    }
    useFeedbackState.setState({ confirmation: { ...request, resolve } });
  });
}

export function showSnackbar(snackbar: SnackbarMessage): void {
  useFeedbackState.setState({ snackbar });
}

export function showSuccess(text: string): void {
  showSnackbar({ text, tone: "success" });
}

export function showFailure(error: unknown, onRetry?: () => void): void {
  showSnackbar({ text: describeError(error), tone: "danger", onRetry });
}

export function dismissSnackbar(): void {
  useFeedbackState.setState({ snackbar: null });
}

/** Feedback can name a patient, so it must not outlive the session. */
export function dismissFeedback(): void {
  useFeedbackState.getState().confirmation?.resolve(false);
  dismissSnackbar();
}
