import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { Modal, Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useFeedbackState } from "./feedback-state";
import { FeedbackHost } from "./FeedbackHost";

interface OverlayProps {
  readonly label: string;
  /** Called on Escape and on Android's back gesture. */
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** react-native-web looks for the opener too late, when an `autoFocus` input already has the focus. */
function useFocusRestoration(): void {
  const [opener] = useState(() =>
    Platform.OS === "web"
      ? (document.activeElement as HTMLElement | null)
      : null,
  );
  useEffect(
    // The microtask runs after the modal has released its focus trap.
    () => () => queueMicrotask(() => opener?.focus({ preventScroll: true })),
    [opener],
  );
}

/** A full-screen modal layer. It is open while mounted. */
export function Overlay({
  label,
  onClose,
  children,
}: OverlayProps): ReactElement {
  useFocusRestoration();
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        {children}
        <FeedbackHost />
      </SafeAreaProvider>
    </Modal>
  );
}

/** For screens whose keyboard shortcuts must pause under a sheet or dialog. */
export function useIsOverlayOpen(): boolean {
  return useFeedbackState(
    ({ hostIds, confirmation }) => hostIds.length > 1 || confirmation !== null,
  );
}
