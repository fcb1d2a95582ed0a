import { CONCERNS, type Concern } from "@solewright/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip, Row } from "../../../components";
import { useStep } from "../hooks/use-step";

const COMMON_CONCERNS = CONCERNS.slice(0, 8);

export function ConcernChips(): ReactElement {
  const { t } = useTranslation(["ordering", "labels"]);
  const { channel, draft, editDraft } = useStep();
  const { concerns } = draft.fields;
  const [showsAll, setShowsAll] = useState(() =>
    concerns.some((concern) => !COMMON_CONCERNS.includes(concern)),
  );

  function toggleConcern(concern: Concern): void {
    const otherConcerns = concerns.filter((selected) => selected !== concern);
    editDraft({
      fields: {
        concerns: concerns.includes(concern)
          ? otherConcerns
          : [...concerns, concern],
      },
    });
  }

  return (
    <Row wraps role="group" aria-label={t(`details.concernsTitle.${channel}`)}>
      {(showsAll ? CONCERNS : COMMON_CONCERNS).map((concern) => (
        <Chip
          key={concern}
          role="checkbox"
          label={t(`labels:concern.${concern}`)}
          isSelected={concerns.includes(concern)}
          onPress={() => toggleConcern(concern)}
        />
      ))}
      {!showsAll && (
        <Chip
          role="button"
          label={t("details.moreConcerns")}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Row>
  );
}
