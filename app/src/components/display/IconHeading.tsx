import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "../../theme/tokens";
import { Row } from "../layout/Row";
import { AppText } from "./AppText";
import { IconTile } from "./IconTile";

interface IconHeadingProps {
  readonly icon: LucideIcon;
  readonly tone?: Tone;
  readonly title: string;
  readonly description: string;
}

export function IconHeading({
  icon,
  tone,
  title,
  description,
}: IconHeadingProps): ReactElement {
  return (
    <Row gap="md" style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="heading" headingLevel={2}>
          {title}
        </AppText>
        <AppText color="muted">{description}</AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
  text: { flex: 1, gap: 2 },
});
