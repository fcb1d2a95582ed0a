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
  readonly imageSize: PixelSize;
  readonly frameSize: PixelSize;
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

const UNMEASURED_SIZE = { width: 1, height: 1 };

export function createZoomStore(): ZoomStore {
  return createStore<ZoomState>((set, get) => {
    function setZoom(zoom: Zoom): void {
      set({ zoom: limitPan(zoom, get().imageSize, get().frameSize) });
    }

    return {
      zoom: NO_ZOOM,
      imageSize: UNMEASURED_SIZE,
      frameSize: UNMEASURED_SIZE,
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
