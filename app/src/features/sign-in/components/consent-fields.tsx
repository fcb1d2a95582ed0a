import type { Role } from "@solewright/domain";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Checkbox, Divider, TextButton } from "../../../components";
import { describeValidationError } from "../../../core/i18n/error-messages";
import { space } from "../../../theme/tokens";
import type { ConsentValues } from "../domain/consent-form";
import { useOpenPrivacyPage } from "../hooks/use-open-privacy-page";

interface ConsentCheckboxProps {
  readonly name: keyof ConsentValues;
  readonly label: string;
}

function ConsentCheckbox({ name, label }: ConsentCheckboxProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<ConsentValues>({ name });
  return (
    <Checkbox
      ref={ref}
      label={label}
      isChecked={value}
      onChange={onChange}
      error={describeValidationError(error?.message)}
    />
  );
}

/** Needs a `FormProvider` whose form holds `ConsentValues`. */
export function ConsentFields({ role }: { readonly role: Role }): ReactElement {
  const { t } = useTranslation("signIn");
  const openPrivacyPage = useOpenPrivacyPage();
  return (
    <Card>
      <ConsentCheckbox
        name="hasAgreed"
        label={role === "patient" ? t("consent.patient") : t("consent.staff")}
      />
      {role === "clinician" && (
        <ConsentCheckbox
          name="maySharePatientData"
          label={t("consent.patientData")}
        />
      )}
      <Divider />
      <TextButton
        role="link"
        icon={ShieldCheck}
        label={t("consent.readPrivacy")}
        onPress={openPrivacyPage}
        style={styles.link}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ link: { marginVertical: -space.sm } });
