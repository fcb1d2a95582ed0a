import type {
  GestureResponderEvent,
  GestureResponderHandlers,
} from "react-native";
import { subtractVectors, type Vector } from "../../domain/zoom";
import type { ZoomStore } from "../../store/zoom-store";

const DOUBLE_TAP_SCALE = 3;
const DOUBLE_TAP_INTERVAL_MS = 350;
const MAX_TAP_DISTANCE = 12;
const MIN_SWIPE_DISTANCE = 60;

interface TouchSummary {
  readonly count: number;
  /** In page coordinates. */
  readonly center: Vector;
  /** The distance between the first two touches. */
  readonly span: number;
}

/** Outlives a render, because every movement causes one. */
export interface GestureState {
  previous: TouchSummary;
  origin: Vector;
  hasPinched: boolean;
  lastTapTime: number;
}

export function createGestureState(): GestureState {
  const origin = { x: 0, y: 0 };
  return {
    previous: { count: 0, center: origin, span: 0 },
    origin,
    hasPinched: false,
    lastTapTime: -Infinity,
  };
}

function summarizeTouches({
  nativeEvent: { touches },
}: GestureResponderEvent): TouchSummary {
  const [first, second = first] = touches;
  return {
    count: touches.length,
    center: {
      x: (first.pageX + second.pageX) / 2,
      y: (first.pageY + second.pageY) / 2,
    },
    span: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** Pinch and double tap zoom, a drag pans, and a swipe on the whole image changes the photo. */
export function createZoomHandlers(
  gesture: GestureState,
  store: ZoomStore,
  onSwipe: (indexOffset: number) => void,
): GestureResponderHandlers {
  const { zoomBy, panBy, resetZoom } = store.getState();
  const isZoomed = (): boolean => store.getState().zoom.scale > 1;

  function handleTap(time: number): void {
    const isDoubleTap = time - gesture.lastTapTime < DOUBLE_TAP_INTERVAL_MS;
    gesture.lastTapTime = isDoubleTap ? -Infinity : time;
    if (!isDoubleTap) return;
    if (isZoomed()) resetZoom();
    else zoomBy(DOUBLE_TAP_SCALE, gesture.origin);
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,

    onResponderGrant(event) {
      gesture.previous = summarizeTouches(event);
      gesture.origin = gesture.previous.center;
      gesture.hasPinched = false;
    },

    onResponderStart(event) {
      gesture.previous = summarizeTouches(event);
      gesture.hasPinched ||= gesture.previous.count > 1;
    },

    onResponderMove(event) {
      const { previous } = gesture;
      const current = summarizeTouches(event);
      gesture.previous = current;
      // The center jumps when a finger is lifted.
      if (current.count !== previous.count) return;
      if (previous.span > 0)
        zoomBy(current.span / previous.span, previous.center);
      panBy(subtractVectors(current.center, previous.center));
    },

    onResponderRelease({ nativeEvent }) {
      if (gesture.hasPinched) return;
      const { x, y } = subtractVectors(gesture.previous.center, gesture.origin);
      const isSwipe = Math.abs(x) > Math.max(MIN_SWIPE_DISTANCE, Math.abs(y));
      if (Math.hypot(x, y) <= MAX_TAP_DISTANCE)
        handleTap(nativeEvent.timestamp);
      else if (isSwipe && !isZoomed()) onSwipe(x < 0 ? 1 : -1);
    },
  };
}
