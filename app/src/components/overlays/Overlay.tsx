import {
  useEffect,
  useId,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { Modal, Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useFeedbackState } from "./feedback-state";
import { FeedbackHost } from "./FeedbackHost";

interface OverlayProps {
  readonly label: string;
  /** Called on Escape, Android's back gesture and VoiceOver's escape gesture. */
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
  const hostId = useId();
  const isCovered = useFeedbackState(
    ({ hostIds, confirmation }) =>
      confirmation !== null || hostIds.slice(0, -1).includes(hostId),
  );
  useFocusRestoration();

  return (
    <Modal
      aria-label={label}
      // Phones hide a covered modal from screen readers by themselves.
      aria-hidden={Platform.OS === "web" && isCovered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <SafeAreaProvider onAccessibilityEscape={onClose}>
        {children}
        <FeedbackHost hostId={hostId} />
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
