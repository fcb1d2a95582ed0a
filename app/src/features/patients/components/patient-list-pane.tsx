import { isBlankText } from "@solewright/domain";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  NoMatchMessage,
  PagedList,
  PageLayout,
  SearchBox,
  StateMessage,
  TitleBar,
} from "../../../components";
import { useRootNavigation } from "../../../core/routes";
import { useClinic } from "../../clinic";
import { useListShortcuts } from "../../orders";
import { usePatientSearch } from "../hooks/use-patient-search";
import { AddPatientSheet } from "./add-patient-sheet";
import { PatientListRow } from "./patient-list-row";

interface PatientListPaneProps {
  readonly selectedId: string | undefined;
  readonly onOpenPatient: (patientId: string) => void;
}

export function PatientListPane({
  selectedId,
  onOpenPatient,
}: PatientListPaneProps): ReactElement {
  const { t } = useTranslation("patients");
  const navigation = useRootNavigation();
  const clinic = useClinic();
  const [searchText, setSearchText] = useState("");
  const [isAdding, setIsAdding] = useState(false);
  const { query, patients } = usePatientSearch(searchText);
  const { listRef, selectedRowRef } = useListShortcuts({
    items: patients,
    selectedId,
    onSelect: onOpenPatient,
  });
  const isSearching = !isBlankText(searchText);
  const addButtonProps = {
    icon: UserPlus,
    label: t("add"),
    onPress: () => setIsAdding(true),
  };

  function changeSearchText(text: string): void {
    setSearchText(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function openAddedPatient(patientId: string): void {
    setIsAdding(false);
    setSearchText("");
    onOpenPatient(patientId);
  }

  return (
    <PageLayout
      header={
        <>
          <TitleBar
            overline={clinic.data?.name}
            title={t("title")}
            onOpenSettings={() => navigation.navigate("Settings")}
          />
          <SearchBox
            label={t("search")}
            value={searchText}
            onChangeText={changeSearchText}
          />
        </>
      }
    >
      <PagedList
        ref={listRef}
        query={query}
        items={patients}
        extraData={selectedId}
        header={
          (isSearching || patients.length > 0) && (
            <Button variant="outlined" isCompact {...addButtonProps} />
          )
        }
        renderRow={(patient) => (
          <PatientListRow
            ref={patient.id === selectedId ? selectedRowRef : undefined}
            patient={patient}
            isSelected={patient.id === selectedId}
            onPress={() => onOpenPatient(patient.id)}
          />
        )}
        empty={
          isSearching ? (
            <NoMatchMessage />
          ) : (
            <StateMessage
              icon={Users}
              title={t("emptyTitle")}
              message={t("emptyMessage")}
            >
              <Button {...addButtonProps} />
            </StateMessage>
          )
        }
      />
      {isAdding && (
        <AddPatientSheet
          initialName={searchText}
          onDone={openAddedPatient}
          onClose={() => setIsAdding(false)}
        />
      )}
    </PageLayout>
  );
}
