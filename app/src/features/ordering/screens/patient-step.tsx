import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { v4 as createUuid } from "uuid";
import {
  Button,
  layoutStyles,
  PagedList,
  requestConfirmation,
  SearchBox,
  SelectionMark,
  StateMessage,
} from "../../../components";
import { useFilledKinds, type DraftPatient } from "../../../core/drafts";
import { useWizardNavigation } from "../../../core/wizard-routes";
import { PatientFormSheet, PatientListRow } from "../../patients";
import { DraftNotices } from "../components/draft-notices";
import { NextButton } from "../components/next-button";
import { StepLayout } from "../components/step-layout";
import { createPatientEdit } from "../domain/shipping";
import { usePatientOptions } from "../hooks/use-patient-options";
import { useStep } from "../hooks/use-step";
import { useStepNavigation } from "../hooks/use-step-navigation";

export function PatientStep(): ReactElement {
  const { t } = useTranslation("ordering");
  const { draft, editDraft } = useStep();
  const hasPhotos = useFilledKinds(draft.id).length > 0;
  const navigation = useWizardNavigation();
  const { openNextStep } = useStepNavigation();
  const [searchText, setSearchText] = useState("");
  const [isFormOpen, setIsFormOpen] = useState(false);
  const { query, patients } = usePatientOptions(searchText);

  async function selectPatient(patient: DraftPatient): Promise<void> {
    // A tap during the transition to the next step must not change the patient unnoticed.
    if (!navigation.isFocused()) return;
    const movesPhotos =
      hasPhotos && draft.patient && draft.patient.id !== patient.id;
    const isConfirmed =
      !movesPhotos ||
      (await requestConfirmation({
        title: t("patient.changeTitle"),
        message: t("patient.changeMessage", {
          previousName: draft.patient?.fullName,
          name: patient.fullName,
        }),
        confirmLabel: t("patient.changeConfirm"),
      }));
    if (!isConfirmed) return;
    setIsFormOpen(false);
    editDraft(createPatientEdit(draft, patient));
    openNextStep();
  }

  function renderRow(patient: DraftPatient): ReactElement {
    const isSelected = patient.id === draft.patient?.id;
    return (
      <PatientListRow
        patient={patient}
        isSelected={isSelected}
        trailing={
          isSelected ? <SelectionMark shape="radio" isSelected /> : undefined
        }
        onPress={() => void selectPatient(patient)}
      />
    );
  }

  const emptyState = searchText.trim() ? "noMatch" : "empty";
  return (
    <StepLayout
      toolbar={
        <SearchBox
          label={t("patient.search")}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      footer={
        <>
          <Button
            variant={draft.patient ? "outlined" : "filled"}
            icon={UserPlus}
            label={t("patient.add")}
            onPress={() => setIsFormOpen(true)}
            style={layoutStyles.grow}
          />
          {draft.patient && <NextButton />}
        </>
      }
    >
      <PagedList<DraftPatient>
        query={query}
        items={patients}
        renderRow={renderRow}
        // Choosing a patient re-renders every mounted row before the next step shows.
        windowSize={3}
        initialNumToRender={8}
        header={draft.problem && <DraftNotices />}
        empty={
          <StateMessage
            icon={Users}
            title={t(`patient.${emptyState}.title`)}
            message={t(`patient.${emptyState}.message`)}
          />
        }
      />
      {isFormOpen && (
        <PatientFormSheet
          initialName={searchText}
          saveLabel={t("patient.saveAndContinue")}
          canSaveOffline
          onSave={(fields) =>
            selectPatient({ ...fields, id: createUuid(), isNew: true })
          }
          onUseExisting={(patient) => void selectPatient(patient)}
          onClose={() => setIsFormOpen(false)}
        />
      )}
    </StepLayout>
  );
}
