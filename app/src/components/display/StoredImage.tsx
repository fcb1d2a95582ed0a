import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactElement } from "react";
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import {
  useImageUri,
  type ImageReference,
} from "../../core/media/use-image-uri";
import { colors, radii } from "../../theme/tokens";

interface StoredImageProps {
  readonly image: ImageReference;
  /** Omit inside a control that already has a label. */
  readonly label?: string;
  readonly style?: StyleProp<ViewStyle>;
}

/** Shows the whole image, so that no thumbnail cuts off toes or heel. */
export function StoredImage({
  image,
  label,
  style,
}: StoredImageProps): ReactElement {
  const { data: uri, isError, isPaused } = useImageUri(image);
  return (
    <View style={[styles.frame, style]}>
      {uri !== undefined && (
        <Image
          source={{ uri }}
          accessible={label !== undefined}
          aria-label={label}
          resizeMode="contain"
          resizeMethod="resize"
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
      {(isError || isPaused) && <ImageOff size={20} color={colors.muted} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    backgroundColor: colors.quietFill,
    borderRadius: radii.field,
    justifyContent: "center",
    overflow: "hidden",
  },
});
