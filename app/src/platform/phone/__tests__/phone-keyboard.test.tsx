import { act, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { KeyboardEvents } from "react-native-keyboard-controller";
import { phoneKeyboard } from "../phone-keyboard";

// A 640-point window with a 300-point keyboard, whose top edge is at 340.
jest.mock("react-native-keyboard-controller", () => ({
  ...jest.requireActual("react-native-keyboard-controller/jest"),
  useKeyboardState: (selector) => selector({ height: 300 }),
  useWindowDimensions: () => ({ width: 360, height: 640 }),
}));

function showKeyboardOverForm({ pageY, height }) {
  const ref = createRef();
  render(<phoneKeyboard.FormScrollView ref={ref} testID="form" />);
  ref.current.getNativeScrollRef = () => ({
    measure: (callback) => callback(0, 0, 360, height, 0, pageY),
  });
  const [, onKeyboardDidShow] = KeyboardEvents.addListener.mock.lastCall;
  act(() => onKeyboardDidShow({ height: 300 }));
  return screen.getByTestId("form").props;
}

describe("FormScrollView", () => {
  it.each([
    ["a form that reaches the keyboard", { pageY: 100, height: 240 }, 48],
    ["a form above a 76-point footer", { pageY: 100, height: 164 }, 48 + 76],
    ["a form on a hidden screen", { pageY: 0, height: 0 }, 48],
  ])("offsets the caret in %s", (_title, frame, expectedOffset) => {
    expect(showKeyboardOverForm(frame).bottomOffset).toBe(expectedOffset);
  });

  it("adds no second inset for the keyboard", () => {
    const { extraKeyboardSpace } = showKeyboardOverForm({
      pageY: 0,
      height: 340,
    });

    expect(extraKeyboardSpace).toBe(-300);
  });
});
