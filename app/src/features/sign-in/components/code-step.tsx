import { yupResolver } from "@hookform/resolvers/yup";
import {
  normalizeSignInCode,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
  verifyCodeSchema,
} from "@solewright/domain";
import { millisecondsToMinutes } from "date-fns/millisecondsToMinutes";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  bindEnterKey,
  Button,
  FormTextField,
  Notice,
  TextButton,
  useFormSubmission,
} from "../../../components";
import { describeError } from "../../../core/i18n/error-messages";
import { textStyles } from "../../../theme/tokens";
import { SignInLayout } from "./sign-in-layout";

const codeSchema = verifyCodeSchema.pick(["code"]);

interface CodeStepProps {
  readonly email: string;
  /** The previous code expired while the user was filling in the sign-up form. */
  readonly isResumingSignUp: boolean;
  readonly onSubmit: (code: string) => Promise<void>;
  readonly onResend: () => Promise<void>;
  readonly onChangeEmail: () => void;
}

/** A whole code pasted after earlier digits replaces them. */
function parseCodeInput(text: string, previousCode: string): string {
  const digits = normalizeSignInCode(text);
  const addedDigits = digits.slice(previousCode.length);
  return digits.startsWith(previousCode) &&
    addedDigits.length === SIGN_IN_CODE_LENGTH
    ? addedDigits
    : digits;
}

export function CodeStep({
  email,
  isResumingSignUp,
  onSubmit,
  onResend,
  onChangeEmail,
}: CodeStepProps): ReactElement {
  const { t } = useTranslation("signIn");
  const [resendStatus, setResendStatus] = useState<"idle" | "pending" | "sent">(
    "idle",
  );
  const form = useForm({
    resolver: yupResolver(codeSchema),
    reValidateMode: "onSubmit",
    defaultValues: { code: "" },
  });
  const submission = useFormSubmission(form, ({ code }) => onSubmit(code));

  function changeCode(text: string): void {
    const previousCode = form.getValues("code");
    const code = parseCodeInput(text, previousCode);
    // A typed space changes no digit, and must not use up an attempt.
    if (code === previousCode) return;
    form.clearErrors();
    form.setValue("code", code);
    if (code.length >= SIGN_IN_CODE_LENGTH) submission.submitForm();
  }

  async function resendCode(): Promise<void> {
    setResendStatus("pending");
    try {
      await onResend();
      form.clearErrors();
      form.setValue("code", "");
      form.setFocus("code");
      setResendStatus("sent");
    } catch (error) {
      form.clearErrors();
      form.setError("root", { message: describeError(error) });
      setResendStatus("idle");
    }
  }

  return (
    <SignInLayout
      title={t("code.title")}
      description={
        <>
          {t("code.description", { digitCount: SIGN_IN_CODE_LENGTH })}
          {"\n"}
          <AppText variant="bodyBold">{email}</AppText>
        </>
      }
    >
      {resendStatus === "sent" && (
        <Notice tone="success" message={t("code.resent")} />
      )}
      {resendStatus !== "sent" && isResumingSignUp && (
        <Notice tone="warning" message={t("code.expiredDuringSignUp")} />
      )}
      <FormTextField
        control={form.control}
        name="code"
        label={t("code.label")}
        hint={t("code.hint", {
          minutes: millisecondsToMinutes(SIGN_IN_CODE_LIFETIME_MS),
        })}
        error={submission.failureMessage}
        onChangeText={changeCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
        {...bindEnterKey("done", submission.submitForm)}
      />
      <Button
        label={t("continue")}
        isBusy={submission.isSubmitting}
        onPress={submission.submitForm}
      />
      <View>
        <TextButton
          label={t("code.resend")}
          disabled={resendStatus === "pending"}
          onPress={() => void resendCode()}
        />
        <TextButton label={t("changeEmail")} onPress={onChangeEmail} />
      </View>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: textStyles.figure.fontFamily,
    fontSize: textStyles.figure.fontSize,
    letterSpacing: 6,
    minHeight: 60,
    textAlign: "center",
  },
});
