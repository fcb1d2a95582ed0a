import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type WheelEvent,
} from "react";
import { useTranslation } from "react-i18next";
import {
  ActivityIndicator,
  Image,
  Platform,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import { useStore } from "zustand";
import { Notice } from "../../../../components";
import {
  useImageUri,
  type ImageReference,
} from "../../../../core/media/use-image-uri";
import { colors, space } from "../../../../theme/tokens";
import type { ZoomStore } from "../../store/zoom-store";
import { createGestureState, createZoomHandlers } from "./zoom-gestures";

const WHEEL_PIXELS_PER_DOUBLING = 300;

export interface ViewerPhoto {
  readonly id: string;
  readonly label: string;
  readonly caption?: string;
  readonly image: ImageReference;
  /** Shown until `image` has loaded. */
  readonly placeholder?: ImageReference;
}

interface ZoomablePhotoProps {
  readonly photo: ViewerPhoto;
  readonly store: ZoomStore;
  readonly onSwipe: (indexOffset: number) => void;
}

export function ZoomablePhoto({
  photo,
  store,
  onSwipe,
}: ZoomablePhotoProps): ReactElement {
  const { t } = useTranslation();
  const { zoom, zoomBy, setGeometry } = useStore(store);
  const [gesture] = useState(createGestureState);
  const frameRef = useRef<View>(null);
  const imageQuery = useImageUri(photo.image);
  const placeholderQuery = useImageUri(photo.placeholder ?? photo.image);
  const uri = imageQuery.data ?? placeholderQuery.data;

  useEffect(() => {
    if (uri)
      Image.getSize(uri, (width, height) =>
        setGeometry({ imageSize: { width, height } }),
      );
  }, [uri, setGeometry]);

  function measureFrame(): void {
    frameRef.current?.measureInWindow((x, y, width, height) =>
      setGeometry({
        frameSize: { width, height },
        frameCenter: { x: x + width / 2, y: y + height / 2 },
      }),
    );
  }

  function handleWheel({ deltaY, pageX, pageY }: WheelEvent): void {
    zoomBy(2 ** (-deltaY / WHEEL_PIXELS_PER_DOUBLING), { x: pageX, y: pageY });
  }

  const transform = [
    { translateX: zoom.x },
    { translateY: zoom.y },
    { scale: zoom.scale },
  ];
  return (
    <View
      ref={frameRef}
      onLayout={measureFrame}
      {...createZoomHandlers(gesture, store, onSwipe)}
      {...Platform.select({ web: { onWheel: handleWheel } })}
      style={styles.frame}
    >
      {uri !== undefined && (
        <View
          testID="zoomed-photo"
          style={[StyleSheet.absoluteFill, styles.photo, { transform }]}
        >
          <Image
            source={{ uri }}
            aria-label={photo.label}
            resizeMode="contain"
            // Android would otherwise decode at the frame's size, which blurs under zoom.
            resizeMethod="none"
            fadeDuration={0}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      {imageQuery.isLoading && (
        <ActivityIndicator
          aria-label={t("loading")}
          size="large"
          color={colors.onDark}
        />
      )}
      {imageQuery.isPaused && (
        <Notice
          tone="warning"
          message={t("offline.notLoaded")}
          style={styles.notice}
        />
      )}
      {imageQuery.isError && (
        <Notice
          tone="danger"
          message={t("failure.imageUnavailable")}
          action={{
            label: t("retry"),
            onPress: () => void imageQuery.refetch(),
          }}
          style={styles.notice}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    justifyContent: "center",
    overflow: "hidden",
    padding: space.lg,
    // A browser would otherwise zoom the page on a pinch and select the image on a double click.
    ...Platform.select({
      web: { touchAction: "none", userSelect: "none" } as ViewStyle,
    }),
  },
  photo: { pointerEvents: "none" },
  notice: { alignSelf: "center", maxWidth: 360, width: "100%" },
});
