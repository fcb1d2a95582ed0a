import {
  createGestureState,
  createZoomHandlers,
} from "../components/viewer/zoom-gestures";
import { createZoomStore } from "../store/zoom-store";

const SIZE = { width: 300, height: 400 };

function createViewer() {
  const store = createZoomStore();
  store.getState().setGeometry({
    imageSize: SIZE,
    frameSize: SIZE,
    frameCenter: { x: 150, y: 200 },
  });
  const onSwipe = jest.fn();
  const handlers = createZoomHandlers(createGestureState(), store, onSwipe);
  const createEvent = (pageX) => ({
    nativeEvent: { timestamp: 0, touches: [{ pageX, pageY: 200 }] },
  });

  function dragFinger(startX, endX) {
    handlers.onResponderGrant(createEvent(startX));
    handlers.onResponderMove(createEvent(endX));
    handlers.onResponderRelease(createEvent(endX));
  }
  return { getState: store.getState, onSwipe, dragFinger };
}

describe("the viewer's gestures", () => {
  it("shows the next photo on a swipe to the left", () => {
    const { onSwipe, dragFinger } = createViewer();
    dragFinger(250, 50);
    expect(onSwipe).toHaveBeenCalledWith(1);
  });

  it("pans a zoomed photo as far as its edge instead of swiping", () => {
    const { getState, onSwipe, dragFinger } = createViewer();
    getState().zoomBy(2);
    dragFinger(250, 50);
    expect(getState().zoom).toEqual({ scale: 2, x: -150, y: 0 });
    expect(onSwipe).not.toHaveBeenCalled();
  });

  it("zooms in on the point of a double tap", () => {
    const { getState, dragFinger } = createViewer();
    dragFinger(200, 200);
    dragFinger(200, 200);
    expect(getState().zoom).toEqual({ scale: 3, x: -100, y: 0 });
  });
});
