import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from "react";
import type { ViewProps } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardEvents,
  KeyboardProvider,
  useKeyboardState,
  useWindowDimensions,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { FormScrollViewProps, KeyboardAdapter } from "../../core/device";

/** Room under the caret for the rest of its field and one line of error text. */
const CARET_MARGIN = 48;

function AvoidingView(props: ViewProps): ReactNode {
  const { bottom: bottomInset } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-bottomInset}
      {...props}
    />
  );
}

function FormScrollView({ ref, ...props }: FormScrollViewProps): ReactNode {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const keyboardHeight = useKeyboardState((state) => state.height);
  const { height: windowHeight } = useWindowDimensions();

  useImperativeHandle(ref, () => scrollViewRef.current!, []);

  // The library scrolls the caret above the keyboard only, where a pinned footer would hide it.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener(
      "keyboardDidShow",
      (keyboard) => {
        const keyboardTop = windowHeight - keyboard.height;
        scrollViewRef.current
          ?.getNativeScrollRef()
          ?.measure((_x, _y, _width, height, _pageX, pageY) => {
            if (height > 0)
              setFooterHeight(Math.max(0, keyboardTop - pageY - height));
          });
      },
    );
    return () => subscription.remove();
  }, [windowHeight]);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={footerHeight + CARET_MARGIN}
      // Cancels the library's own inset, because AvoidingView has already made the room.
      extraKeyboardSpace={-keyboardHeight}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

export const phoneKeyboard: KeyboardAdapter = {
  Provider: KeyboardProvider,
  AvoidingView,
  FormScrollView,
  // React Native reports no hardware key presses outside text inputs.
  onShortcut: () => () => {},
};
