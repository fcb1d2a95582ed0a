import { createStore, type StoreApi } from "zustand/vanilla";
import type { PixelSize } from "../../../core/device";
import {
  limitPan,
  NO_ZOOM,
  scaleAround,
  subtractVectors,
  type Vector,
  type Zoom,
} from "../domain/zoom";

interface ZoomGeometry {
  /** Null until measured, as is `frameSize`. */
  readonly imageSize: PixelSize | null;
  readonly frameSize: PixelSize | null;
  /** In page coordinates. */
  readonly frameCenter: Vector;
}

interface ZoomState extends ZoomGeometry {
  readonly zoom: Zoom;
  readonly setGeometry: (geometry: Partial<ZoomGeometry>) => void;
  /** Keeps `pagePoint` still, which by default is the frame's center. */
  readonly zoomBy: (factor: number, pagePoint?: Vector) => void;
  readonly panBy: (offset: Vector) => void;
  readonly resetZoom: () => void;
}

export type ZoomStore = StoreApi<ZoomState>;

export function createZoomStore(): ZoomStore {
  return createStore<ZoomState>((set, get) => {
    function setZoom(zoom: Zoom): void {
      const { imageSize, frameSize } = get();
      const isMeasured = imageSize !== null && frameSize !== null;
      set({ zoom: isMeasured ? limitPan(zoom, imageSize, frameSize) : zoom });
    }

    return {
      zoom: NO_ZOOM,
      imageSize: null,
      frameSize: null,
      frameCenter: { x: 0, y: 0 },
      setGeometry(geometry) {
        set(geometry);
        setZoom(get().zoom);
      },
      zoomBy: (factor, pagePoint = get().frameCenter) =>
        setZoom(
          scaleAround(
            get().zoom,
            factor,
            subtractVectors(pagePoint, get().frameCenter),
          ),
        ),
      panBy(offset) {
        const { scale, x, y } = get().zoom;
        setZoom({ scale, x: x + offset.x, y: y + offset.y });
      },
      resetZoom: () => setZoom(NO_ZOOM),
    };
  });
}
