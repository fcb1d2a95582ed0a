import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space, type Tone } from "../../theme/tokens";
import { AppText } from "../display/AppText";
import { IconTile } from "../display/IconTile";

interface StateMessageProps {
  readonly icon?: LucideIcon;
  /** A drawing in place of `icon`. */
  readonly illustration?: ReactNode;
  readonly tone?: Tone;
  readonly title: string;
  readonly message: string;
  /** The way on, usually a button. */
  readonly children?: ReactNode;
}

/** Fills an area that is empty, failed or waiting, and says what to do next. */
export function StateMessage({
  icon,
  illustration,
  tone,
  title,
  message,
  children,
}: StateMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={icon ? 64 : 112}>
        {illustration}
      </IconTile>
      <View style={styles.text}>
        <AppText variant="figure" headingLevel={2} isCentered>
          {title}
        </AppText>
        <AppText color="muted" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    flexGrow: 1,
    gap: space.lg,
    justifyContent: "center",
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
  text: { gap: space.xs, maxWidth: 360, width: "100%" },
});
