import type { ValidationKey } from "@solewright/domain";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { AppText, InlineError } from "../../../components";
import { describeValidationError } from "../../../core/i18n/error-messages";
import { space } from "../../../theme/tokens";

interface FieldGroupProps {
  readonly title: string;
  readonly errorKey?: ValidationKey;
  readonly onLayout?: ViewProps["onLayout"];
  readonly children: ReactNode;
}

export function FieldGroup({
  title,
  errorKey,
  onLayout,
  children,
}: FieldGroupProps): ReactElement {
  return (
    <View onLayout={onLayout} style={styles.group}>
      <AppText variant="heading" headingLevel={2}>
        {title}
      </AppText>
      <InlineError message={describeValidationError(errorKey)} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm, paddingBottom: space.xs },
});
