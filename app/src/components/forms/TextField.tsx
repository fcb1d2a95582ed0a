import { countCharacters, sanitizeText } from "@solewright/domain";
import { useId, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../display/AppText";
import { FieldFrame, type FieldTexts } from "./FieldFrame";
import { TextBox, type TextBoxProps } from "./TextBox";

export interface TextFieldProps extends TextBoxProps, FieldTexts {
  /** Shows a counter. Longer text is kept, never cut. */
  readonly characterLimit?: number;
}

function CharacterCount({
  text,
  limit,
}: {
  readonly text: string;
  readonly limit: number;
}): ReactElement {
  const { t } = useTranslation();
  const length = countCharacters(sanitizeText(text));
  const isOverLimit = length > limit;
  return (
    <AppText
      variant={isOverLimit ? "label" : "secondary"}
      color={isOverLimit ? "danger" : "muted"}
      style={styles.count}
    >
      {t("characterCount", { length, limit })}
    </AppText>
  );
}

export function TextField({
  label,
  hint,
  error,
  characterLimit,
  ...props
}: TextFieldProps): ReactElement {
  const descriptionId = useId();
  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      descriptionId={descriptionId}
    >
      <TextBox
        aria-label={label}
        aria-describedby={error || hint ? descriptionId : undefined}
        accessibilityHint={error ?? hint}
        isInvalid={Boolean(error)}
        {...props}
      />
      {characterLimit !== undefined && (
        <CharacterCount text={props.value ?? ""} limit={characterLimit} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ count: { alignSelf: "flex-end" } });
