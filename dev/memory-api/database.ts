import type {
  Clinic,
  FollowUp,
  LabProfile,
  LiveEvent,
  Media,
  Order,
  Patient,
  Payment,
  PrescriptionText,
  ReceivedInvitation,
  SentInvitation,
  StatusEvent,
  User,
} from "@solewright/domain";
import type { InboxMessage } from "../inbox";

type Mutable<Row> = { -readonly [Key in keyof Row]: Row[Key] };

export interface UserRow extends Mutable<User> {
  isOwner: boolean;
  /** Incremented to end every session of the user. */
  sessionVersion: number;
}

export interface InvitationRow extends SentInvitation {
  readonly role: ReceivedInvitation["role"];
  readonly clinicId: string | null;
  readonly invitedBy: string | null;
}

interface SignInCodeRow {
  readonly email: string;
  readonly code: string;
  readonly expiresAtMs: number;
  attemptCount: number;
}

export type PatientRow = Mutable<Patient>;

export type OrderRow = Mutable<
  Omit<Order, "pressureScanId" | "hasUnreadFollowUp" | "retakeSlots">
>;

export interface MediaRow extends Mutable<Media> {
  readonly revision?: number;
  readonly uploadedBy: string;
}

export interface PaymentRow extends Mutable<Payment> {
  voidedBy?: string;
}

export interface FollowUpRow extends Mutable<FollowUp> {
  isRead: boolean;
  isDeleted: boolean;
}

/** Serializable as JSON. Rows are in insertion order. */
export interface Database {
  users: UserRow[];
  signInCodes: SignInCodeRow[];
  invitations: InvitationRow[];
  inbox: InboxMessage[];
  clinics: Mutable<Omit<Clinic, "memberIds">>[];
  prescriptionTexts: (Mutable<PrescriptionText> & { clinicId: string })[];
  labProfile: LabProfile;
  patients: PatientRow[];
  updatedAtMsByPatientId: Record<string, number>;
  orders: OrderRow[];
  media: MediaRow[];
  payments: PaymentRow[];
  followUps: FollowUpRow[];
  statusEvents: Mutable<StatusEvent>[];
}

export function createEmptyDatabase(): Database {
  return {
    users: [],
    signInCodes: [],
    invitations: [],
    inbox: [],
    clinics: [],
    prescriptionTexts: [],
    labProfile: { name: "", contact: "", note: "" },
    patients: [],
    updatedAtMsByPatientId: {},
    orders: [],
    media: [],
    payments: [],
    followUps: [],
    statusEvents: [],
  };
}

export interface SocketMessage {
  readonly userId: string;
  readonly payload: LiveEvent | "close";
}

export interface Transaction {
  readonly database: Database;
  readonly now: Date;
  /** Delivered after the commit. */
  readonly socketMessages: SocketMessage[];
}

export interface UserTransaction extends Transaction {
  readonly user: UserRow;
}

/** The backend's side of `Api`: the same calls, synchronous and inside a transaction. */
export type Handlers<Api> = {
  readonly [Name in keyof Api]: Api[Name] extends (
    ...parameters: infer Parameters
  ) => Promise<infer Result>
    ? (transaction: UserTransaction, ...parameters: Parameters) => Result
    : never;
};
