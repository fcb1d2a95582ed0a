import type { ComponentType, ReactNode, Ref } from "react";
import type { ScrollView, ScrollViewProps, ViewProps } from "react-native";

export interface FormScrollViewProps extends ScrollViewProps {
  readonly ref?: Ref<ScrollView>;
}

export interface KeyboardAdapter {
  /** Wraps the whole app once. */
  readonly Provider: ComponentType<{ readonly children: ReactNode }>;
  /**
   * Pads its bottom edge by the on-screen keyboard's overlap, which lifts a pinned footer.
   * Its content must end in the bottom safe-area inset, which the keyboard may cover.
   */
  readonly AvoidingView: ComponentType<ViewProps>;
  /** Keeps the focused input in view. Rendered inside `AvoidingView`. */
  readonly FormScrollView: ComponentType<FormScrollViewProps>;
  /**
   * Reports hardware key presses (`KeyboardEvent.key` values) outside text inputs.
   * `listener` returns true to consume the key.
   */
  onShortcut(listener: (key: string) => boolean): () => void;
}
