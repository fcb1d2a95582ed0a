import Factory from "lucide-react-native/icons/factory";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow, QueryContent, SkeletonRows } from "../../../components";
import { useLabProfile } from "../../orders";
import { LabProfileSheet } from "./lab-profile-sheet";
import { SettingsGroup } from "./settings-group";
import { TeamMenuRow } from "./team-menu-row";

export function LabGroup(): ReactElement {
  const { t } = useTranslation("settings");
  const query = useLabProfile();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <QueryContent query={query} skeleton={<SkeletonRows rowCount={2} />}>
      {(profile) => (
        <>
          <SettingsGroup title={t("groups.lab")}>
            <MenuRow
              icon={Factory}
              title={t("lab.title")}
              description={profile.name || t("lab.empty")}
              onPress={() => setIsEditing(true)}
            />
            <TeamMenuRow />
          </SettingsGroup>
          {isEditing && (
            <LabProfileSheet
              profile={profile}
              onClose={() => setIsEditing(false)}
            />
          )}
        </>
      )}
    </QueryContent>
  );
}
