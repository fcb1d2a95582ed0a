import { render } from "@testing-library/react-native";
import { useAnimatedSensor } from "react-native-reanimated";
import { PhoneGravitySensor } from "../gravity-sensor";

jest.mock("react-native-reanimated", () => ({
  SensorType: { GRAVITY: 3 },
  useAnimatedSensor: jest.fn(),
  useAnimatedReaction: (prepare, react) => react(prepare()),
}));
jest.mock("react-native-worklets", () => ({
  scheduleOnRN: (callback, value) => callback(value),
}));

function renderSensor(reading) {
  useAnimatedSensor.mockReturnValue({ sensor: { get: () => reading } });
  const onChange = jest.fn();
  render(<PhoneGravitySensor onChange={onChange} />);
  return onChange;
}

describe("PhoneGravitySensor", () => {
  it("normalizes a reading to a unit vector", () => {
    const onChange = renderSensor({ x: 0, y: -6, z: -8 });

    expect(onChange).toHaveBeenCalledWith({ x: 0, y: -0.6, z: -0.8 });
  });

  it("ignores the initial value of a missing sensor", () => {
    expect(renderSensor({ x: 0, y: 0, z: 0 })).not.toHaveBeenCalled();
  });
});
