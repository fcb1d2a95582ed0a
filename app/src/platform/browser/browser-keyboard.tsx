import { Fragment, useEffect, type ReactElement } from "react";
import { ScrollView, View, type ViewProps } from "react-native";
import { create } from "zustand";
import type { KeyboardAdapter } from "../../core/device";

const TEXT_INPUT_SELECTOR = "input, textarea";

interface Viewport {
  readonly height: number;
  /** Chrome shrinks the page for the keyboard, but Safari shrinks only the visual viewport. */
  readonly coveredHeight: number;
}

/** Forces a layout, so it runs on a resize and never during a render. */
function measureViewport(): Viewport {
  const viewport = window.visualViewport;
  const height = viewport
    ? Math.ceil(viewport.height * viewport.scale)
    : window.innerHeight;
  const pageHeight = document.documentElement.clientHeight;
  return { height, coveredHeight: Math.max(0, pageHeight - height) };
}

const useViewport = create(measureViewport);
window.visualViewport?.addEventListener("resize", () =>
  useViewport.setState(measureViewport()),
);

function AvoidingView({ style, ...props }: ViewProps): ReactElement {
  const { height: viewportHeight, coveredHeight: paddingBottom } =
    useViewport();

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
