import type {
  DraftMediaKind,
  OrderFields,
  PaymentInput,
  PhotoSlot,
  StatusChangeInput,
} from "@solewright/domain";
import type { AccountName } from "./sample-teams";
import type { SampleTime } from "./sample-time";

export interface SamplePayment extends Pick<
  PaymentInput,
  "amountMinor" | "method" | "reference"
> {
  readonly voidReason?: string;
}

export interface SampleFollowUp {
  readonly note: string;
  readonly retakeSlots?: PhotoSlot[];
  /** Attaches a photo that answers the retake request for this slot. */
  readonly replacesSlot?: PhotoSlot;
  readonly isUnread?: boolean;
}

export type SampleEvent = {
  readonly at: SampleTime;
  readonly by: AccountName;
} & (StatusChangeInput | SamplePayment | SampleFollowUp);

export interface SampleOrder {
  readonly patientName: string;
  readonly orderer: AccountName;
  readonly submittedAt: SampleTime;
  readonly fields: Partial<OrderFields>;
  readonly photoVariant: number;
  /** Files in addition to the six guided photos. */
  readonly extraKinds?: readonly DraftMediaKind[];
  readonly blurredSlot?: PhotoSlot;
  /** Oldest first. */
  readonly events: readonly SampleEvent[];
}
