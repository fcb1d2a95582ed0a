import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, layoutStyles } from "../../../../components";
import { space } from "../../../../theme/tokens";
import { useActivityActions } from "../../hooks/use-activity-actions";
import type { KnownOrder } from "../../hooks/use-known-order";
import { useReadReceipt } from "../../hooks/use-read-receipt";
import { LabProfileCard } from "../lab-profile-card";
import { DetailsCard, PrescriptionCard, ShippingCard } from "./field-cards";
import { FollowUpsSection } from "./follow-ups-section";
import { PaymentsSection } from "./payments-section";
import { PhotosCard } from "./photos-card";
import { RetakeNotice } from "./retake-notice";
import { PressureScanCard } from "./scan-card";
import { TimelineCard } from "./timeline-card";

const MIN_WIDTH_FOR_TWO_COLUMNS = 700;

interface SectionsProps {
  readonly order: KnownOrder;
  readonly scaledWidth: number;
  /** Rendered at the end of the last column. */
  readonly children: ReactNode;
}

interface ColumnsProps {
  readonly scaledWidth: number;
  readonly first: ReactNode;
  readonly second: ReactNode;
}

function Columns({ scaledWidth, first, second }: ColumnsProps): ReactElement {
  const isSideBySide = scaledWidth >= MIN_WIDTH_FOR_TWO_COLUMNS;
  const columnStyle = [styles.stack, isSideBySide && layoutStyles.fill];
  return (
    <View style={[styles.stack, isSideBySide && styles.sideBySide]}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

/** For a clinician or patient: unread follow-ups first, then the status. */
export function OrdererSections({
  order,
  scaledWidth,
  children,
}: SectionsProps): ReactElement {
  const { t } = useTranslation("orders");
  const { wasUnreadWhenOpened, markRead } = useReadReceipt(order);
  const followUps = <FollowUpsSection order={order} onMarkRead={markRead} />;
  const columnWidth =
    scaledWidth >= MIN_WIDTH_FOR_TWO_COLUMNS ? scaledWidth / 2 : scaledWidth;
  return (
    <>
      <RetakeNotice order={order} />
      {wasUnreadWhenOpened && followUps}
      <Columns
        scaledWidth={scaledWidth}
        first={
          <>
            <TimelineCard order={order} scaledWidth={columnWidth} />
            <PhotosCard order={order} scaledWidth={columnWidth} />
            <PressureScanCard order={order} />
            <PaymentsSection order={order} />
          </>
        }
        second={
          <>
            {!wasUnreadWhenOpened && followUps}
            <PrescriptionCard order={order} />
            <DetailsCard
              order={order}
              title={t("detail.details")}
              scaledWidth={columnWidth}
            />
            <ShippingCard order={order} />
            <LabProfileCard />
            {children}
          </>
        }
      />
    </>
  );
}

/** For the lab: unread follow-ups first, then what to make. */
export function LabSections({
  order,
  scaledWidth,
  children,
}: SectionsProps): ReactElement {
  const { recordPayment, addFollowUp } = useActivityActions(order.id);
  const { wasUnreadWhenOpened, markRead } = useReadReceipt(order);
  const followUps = (
    <FollowUpsSection order={order} onMarkRead={markRead}>
      <Button
        {...addFollowUp}
        variant="outlined"
        isCompact
        style={wasUnreadWhenOpened && styles.narrowButton}
      />
    </FollowUpsSection>
  );
  return (
    <>
      {wasUnreadWhenOpened && followUps}
      <DetailsCard order={order} scaledWidth={scaledWidth} />
      <PrescriptionCard order={order} />
      <PhotosCard order={order} scaledWidth={scaledWidth} />
      <Columns
        scaledWidth={scaledWidth}
        first={
          <>
            <PressureScanCard order={order} />
            <ShippingCard order={order} />
            <PaymentsSection order={order}>
              <Button {...recordPayment} variant="outlined" isCompact />
            </PaymentsSection>
          </>
        }
        second={
          <>
            <TimelineCard order={order} scaledWidth={scaledWidth} />
            {!wasUnreadWhenOpened && followUps}
            {children}
          </>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  narrowButton: { alignSelf: "flex-start" },
  sideBySide: { flexDirection: "row" },
});
