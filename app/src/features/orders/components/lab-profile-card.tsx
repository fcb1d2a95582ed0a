import Factory from "lucide-react-native/icons/factory";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  AppText,
  Card,
  IconTile,
  LabeledValue,
  layoutStyles,
  Row,
} from "../../../components";
import { useLabProfile } from "../hooks/order-queries";

export function LabProfileCard(): ReactElement | null {
  const { t } = useTranslation("orders");
  const { name = "", contact = "", note = "" } = useLabProfile().data ?? {};
  if (!name && !contact && !note) return null;

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={Factory} />
        <LabeledValue
          label={t("detail.madeBy")}
          value={name || t("detail.lab")}
          style={layoutStyles.fill}
        />
      </Row>
      {contact !== "" && <AppText selectable>{contact}</AppText>}
      {note !== "" && (
        <AppText color="muted" selectable>
          {note}
        </AppText>
      )}
    </Card>
  );
}
