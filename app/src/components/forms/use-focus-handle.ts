import {
  useContext,
  useImperativeHandle,
  useRef,
  type Ref,
  type RefObject,
} from "react";
import { Keyboard, Platform, type View } from "react-native";
import { ScrollRefContext } from "../layout/scroll-context";

/** Room above the control for its label. */
const SCROLL_MARGIN = 56;

export interface FocusHandle {
  focus(): void;
}

/**
 * Lets a form focus a control that is not a text input. `View.focus` does nothing
 * on phones, so there the control is scrolled into view. Returns the control's ref.
 */
export function useFocusHandle(
  handleRef: Ref<FocusHandle> | undefined,
): RefObject<View | null> {
  const controlRef = useRef<View>(null);
  const scrollRef = useContext(ScrollRefContext);

  function scrollToControl(): void {
    const scrollView = scrollRef.current?.getNativeScrollRef();
    if (!scrollView) return;
    controlRef.current?.measureLayout(scrollView, (_x, y) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, y - SCROLL_MARGIN) }),
    );
  }

  useImperativeHandle(handleRef, () => ({
    focus() {
      Keyboard.dismiss();
      if (Platform.OS === "web") controlRef.current?.focus();
      else scrollToControl();
    },
  }));
  return controlRef;
}
