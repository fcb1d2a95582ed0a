import {
  Fragment,
  useEffect,
  useSyncExternalStore,
  type ReactElement,
} from "react";
import { ScrollView, View, type ViewProps } from "react-native";
import type { KeyboardAdapter } from "../../core/device";

const TEXT_INPUT_SELECTOR = "input, textarea";

function subscribeToViewport(listener: () => void): () => void {
  window.visualViewport?.addEventListener("resize", listener);
  return () => window.visualViewport?.removeEventListener("resize", listener);
}

function getViewportHeight(): number {
  const viewport = window.visualViewport;
  return viewport
    ? Math.ceil(viewport.height * viewport.scale)
    : window.innerHeight;
}

/** Chrome shrinks the page for the keyboard, but Safari shrinks only the visual viewport. */
function AvoidingView({ style, ...props }: ViewProps): ReactElement {
  const viewportHeight = useSyncExternalStore(
    subscribeToViewport,
    getViewportHeight,
  );
  const paddingBottom = Math.max(
    0,
    document.documentElement.clientHeight - viewportHeight,
  );

  useEffect(() => {
    document.activeElement
      ?.closest(TEXT_INPUT_SELECTOR)
      ?.scrollIntoView({ block: "nearest" });
  }, [viewportHeight]);

  return <View {...props} style={[style, { paddingBottom }]} />;
}

function isShortcut({
  target,
  altKey,
  ctrlKey,
  metaKey,
}: KeyboardEvent): boolean {
  const isTyping =
    target instanceof Element && target.matches(TEXT_INPUT_SELECTOR);
  return !isTyping && !altKey && !ctrlKey && !metaKey;
}

export const browserKeyboard: KeyboardAdapter = {
  Provider: Fragment,
  AvoidingView,
  FormScrollView: ScrollView,

  onShortcut(listener) {
    function handleKeyDown(event: KeyboardEvent): void {
      if (isShortcut(event) && listener(event.key)) event.preventDefault();
    }
    // Pressable stops key events from bubbling.
    document.addEventListener("keydown", handleKeyDown, { capture: true });
    return () =>
      document.removeEventListener("keydown", handleKeyDown, { capture: true });
  },
};
