import type { ReactElement, ReactNode, Ref } from "react";
import type { ScrollView } from "react-native";
import { PageHeading, ScrollBody } from "../../../components";
import { DraftNotices } from "./draft-notices";

interface StepBodyProps {
  readonly ref?: Ref<ScrollView>;
  readonly question?: string;
  readonly explanation?: string;
  readonly children: ReactNode;
}

export function StepBody({
  ref,
  question,
  explanation,
  children,
}: StepBodyProps): ReactElement {
  return (
    <ScrollBody ref={ref}>
      <DraftNotices />
      {question !== undefined && (
        <PageHeading title={question} description={explanation} />
      )}
      {children}
    </ScrollBody>
  );
}
