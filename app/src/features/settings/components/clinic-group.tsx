import { formatAddressLines } from "@solewright/domain";
import Hospital from "lucide-react-native/icons/hospital";
import MapPin from "lucide-react-native/icons/map-pin";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow, QueryContent } from "../../../components";
import { useRootNavigation } from "../../../core/routes";
import { ClinicAddressSheet, ClinicNameSheet, useClinic } from "../../clinic";
import { SettingsGroup } from "./settings-group";
import { TeamMenuRow } from "./team-menu-row";

export function ClinicGroup(): ReactElement {
  const { t } = useTranslation(["settings", "clinic"]);
  const navigation = useRootNavigation();
  const query = useClinic();
  const [openSheet, setOpenSheet] = useState<"name" | "address">();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <QueryContent query={query}>
      {(clinic) => (
        <>
          <SettingsGroup title={t("groups.clinic")}>
            <MenuRow
              icon={Hospital}
              title={t("clinic:name")}
              description={clinic.name}
              onPress={() => setOpenSheet("name")}
            />
            <MenuRow
              icon={MapPin}
              title={t("clinic:shippingAddress")}
              description={formatAddressLines({
                ...clinic.defaultAddress,
                recipient: "",
              }).join(", ")}
              onPress={() => setOpenSheet("address")}
            />
            <TeamMenuRow />
            <MenuRow
              icon={NotebookPen}
              title={t("clinic:texts.title")}
              description={t("textsDescription")}
              onPress={() => navigation.navigate("PrescriptionTexts")}
            />
          </SettingsGroup>
          {openSheet === "name" && (
            <ClinicNameSheet clinic={clinic} onClose={closeSheet} />
          )}
          {openSheet === "address" && (
            <ClinicAddressSheet clinic={clinic} onClose={closeSheet} />
          )}
        </>
      )}
    </QueryContent>
  );
}
