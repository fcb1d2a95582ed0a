import type { Address } from "./account-records";
import type { IsoDate, Timestamp } from "./dates";
import type {
  Channel,
  Concern,
  MediaKind,
  MediaMime,
  OrderStatus,
  PaymentMethod,
  PhotoSlot,
  Product,
  Role,
  ShipDestination,
  ShoeSizeScale,
  ShoeSizeSystem,
  ShoeType,
  UploadState,
} from "./enums";

export interface OrderLine {
  readonly product: Product;
  /** In pairs. */
  readonly quantity: number;
}

/** What the orderer fills in. Any field can be unfinished in a draft. */
export interface OrderFields {
  readonly shoeSizeSystem: ShoeSizeSystem | null;
  readonly shoeSize: number | null;
  /** Only meaningful beside a UK or US size. */
  readonly shoeSizeScale: ShoeSizeScale | null;
  readonly shoeType: ShoeType | null;
  readonly concerns: readonly Concern[];
  readonly concernNotes: string;
  readonly weightKg: number | null;
  readonly neededBy: IsoDate | null;
  readonly reference: string | null;
  readonly prescription: string;
  readonly products: readonly OrderLine[];
  readonly shipTo: ShipDestination | null;
  readonly shipAddress: Address | null;
}

export interface Order extends OrderFields {
  readonly id: string;
  /** Null until submitted. */
  readonly number: string | null;
  readonly status: OrderStatus;
  readonly channel: Channel;
  readonly revision: number;
  readonly clinicId: string | null;
  readonly clinicName: string | null;
  readonly patientId: string;
  readonly patientName: string;
  readonly patientDateOfBirth: IsoDate | null;
  readonly createdBy: string;
  readonly createdByName: string;
  readonly pressureScanId: string | null;
  readonly carrier: string | null;
  readonly trackingNumber: string | null;
  readonly cancellationReason: string | null;
  /** Whether the other side (lab or orderer) wrote a follow-up that the caller's side has not opened. */
  readonly hasUnreadFollowUp: boolean;
  /** Slots of retake requests that have no answer yet. */
  readonly retakeSlots: readonly PhotoSlot[];
  readonly createdAt: Timestamp;
  readonly submittedAt: Timestamp | null;
  readonly updatedAt: Timestamp;
}

export interface Media {
  readonly id: string;
  readonly orderId: string;
  readonly kind: MediaKind;
  readonly storageKey: string;
  readonly mime: MediaMime;
  readonly width: number | null;
  readonly height: number | null;
  readonly bytes: number;
  readonly uploadState: UploadState;
  readonly followUpId: string | null;
  /** The slot that this follow-up photo answers a retake request for. */
  readonly replacesSlot: PhotoSlot | null;
  /** When the photo first entered the app. It survives "Order again". */
  readonly takenAt: Timestamp;
}

export interface Money {
  /** ISO 4217. */
  readonly currency: string;
  readonly amountMinor: number;
}

export interface Payment extends Money {
  readonly id: string;
  readonly orderId: string;
  readonly method: PaymentMethod;
  readonly paidOn: IsoDate;
  readonly reference: string | null;
  readonly recordedBy: string;
  readonly recordedByName: string;
  readonly recordedByRole: Role;
  readonly createdAt: Timestamp;
  readonly voidedAt: Timestamp | null;
  readonly voidedByName: string | null;
  readonly voidReason: string | null;
}

export interface FollowUp {
  readonly id: string;
  readonly orderId: string;
  readonly authorId: string;
  readonly authorName: string;
  readonly authorRole: Role;
  /** In a retake request, the reason. */
  readonly note: string;
  readonly mediaIds: readonly string[];
  /** Non-empty in a retake request. */
  readonly retakeSlots: readonly PhotoSlot[];
  readonly createdAt: Timestamp;
}

export interface StatusEvent {
  readonly id: string;
  readonly orderId: string;
  readonly from: OrderStatus;
  readonly to: OrderStatus;
  readonly byUserId: string;
  readonly byName: string;
  readonly byRole: Role;
  readonly at: Timestamp;
}

/** Every list is sorted oldest first. */
export interface OrderDetail extends Order {
  readonly media: readonly Media[];
  readonly payments: readonly Payment[];
  readonly paidTotals: readonly Money[];
  readonly followUps: readonly FollowUp[];
  readonly statusEvents: readonly StatusEvent[];
}

export interface OrderCounts {
  readonly submitted: number;
  readonly inProduction: number;
  readonly unread: number;
}

export interface LiveEvent {
  readonly type: "order" | "status" | "follow_up" | "payment";
  readonly orderId: string;
}
