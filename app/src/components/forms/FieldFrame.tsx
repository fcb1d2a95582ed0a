import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../display/AppText";
import { InlineError } from "./InlineError";

export interface FieldTexts {
  readonly label: string;
  readonly hint?: string;
  readonly error?: string;
}

interface FieldFrameProps extends FieldTexts {
  /** The id of the error or hint, for the control's `aria-describedby`. */
  readonly descriptionId?: string;
  readonly children: ReactNode;
}

export function FieldFrame({
  label,
  hint,
  error,
  descriptionId,
  children,
}: FieldFrameProps): ReactElement {
  return (
    <View style={styles.frame}>
      <AppText variant="label">{label}</AppText>
      {children}
      <InlineError id={descriptionId} message={error} />
      {!error && hint !== undefined && (
        <AppText id={descriptionId} variant="secondary" color="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 } });
