import type { ReactElement, ReactNode, Ref } from "react";
import { StyleSheet, View, type ScrollView } from "react-native";
import { AppText, ScrollBody } from "../../../components";
import { space } from "../../../theme/tokens";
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
        <View style={styles.introduction}>
          <AppText variant="title" headingLevel={2}>
            {question}
          </AppText>
          {explanation !== undefined && (
            <AppText color="muted">{explanation}</AppText>
          )}
        </View>
      )}
      {children}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ introduction: { gap: space.xs } });
