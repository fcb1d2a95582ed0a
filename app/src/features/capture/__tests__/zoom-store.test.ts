import { createZoomStore } from "../store/zoom-store";

const SIZE = { width: 400, height: 400 };

it.each([
  { panX: 80, expectedX: 80 },
  { panX: 999, expectedX: 200 },
])(
  "applies a pan of $panX px made before measuring as $expectedX px",
  ({ panX, expectedX }) => {
    const store = createZoomStore();
    const { zoomBy, panBy, setGeometry } = store.getState();
    zoomBy(2);
    panBy({ x: panX, y: 0 });

    setGeometry({ imageSize: SIZE });
    setGeometry({ frameSize: SIZE });

    expect(store.getState().zoom.x).toBe(expectedX);
  },
);
