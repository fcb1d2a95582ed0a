import type {
  Clinic,
  ClinicInput,
  DraftInput,
  FollowUp,
  FollowUpInput,
  LabProfile,
  LiveEvent,
  Media,
  MediaKind,
  MediaMime,
  Order,
  OrderCounts,
  OrderDetail,
  OrderQuery,
  Page,
  Patient,
  PatientFields,
  PatientQuery,
  Payment,
  PaymentInput,
  PhotoSlot,
  PrescriptionText,
  ProfileInput,
  ReceivedInvitation,
  SentInvitation,
  StatusChangeInput,
  Team,
  Timestamp,
  User,
  VerifyCodeInput,
} from "@solewright/domain";

export interface AuthApi {
  requestCode(email: string): Promise<void>;
  /** Stores the credentials that later calls use. */
  verifyCode(input: VerifyCodeInput): Promise<User>;
  /** The id of the user whose credentials are stored. Needs no network. */
  getSignedInUserId(): Promise<string | null>;
  /** Forgets the credentials even when the server is unreachable. */
  signOut(): Promise<void>;
  /** Fires when the server refuses a token refresh. */
  onSessionExpired(listener: () => void): () => void;
}

export interface HealthApi {
  checkHealth(): Promise<void>;
  /** Fires when a call other than `checkHealth` gets no response. */
  onUnreachable(listener: () => void): () => void;
}

export interface AccountApi {
  getCurrentUser(): Promise<User>;
  updateProfile(input: ProfileInput): Promise<User>;
  recordConsent(version: number): Promise<User>;
  deleteAccount(): Promise<void>;
}

export interface TeamApi {
  getTeam(): Promise<Team>;
  sendInvitation(email: string): Promise<SentInvitation>;
  withdrawInvitation(invitationId: string): Promise<void>;
  listReceivedInvitations(): Promise<readonly ReceivedInvitation[]>;
  acceptInvitation(invitationId: string): Promise<User>;
  /** With the caller's own id, leaves the team. */
  removeMember(userId: string): Promise<void>;
  transferOwnership(userId: string): Promise<void>;
}

export interface ClinicApi {
  createClinic(input: ClinicInput): Promise<Clinic>;
  getClinic(clinicId: string): Promise<Clinic>;
  updateClinic(clinicId: string, input: Partial<ClinicInput>): Promise<Clinic>;
  listPrescriptionTexts(): Promise<readonly PrescriptionText[]>;
  savePrescriptionText(text: PrescriptionText): Promise<PrescriptionText>;
  deletePrescriptionText(textId: string): Promise<void>;
  getLabProfile(): Promise<LabProfile>;
  saveLabProfile(profile: LabProfile): Promise<LabProfile>;
}

export interface PatientApi {
  /** Sorted by name. */
  listPatients(query: PatientQuery): Promise<Page<Patient>>;
  getPatient(patientId: string): Promise<Patient>;
  savePatient(patientId: string, fields: PatientFields): Promise<Patient>;
  deletePatient(patientId: string): Promise<void>;
}

export interface OrderApi {
  /** Oldest first for the lab, newest first for others. */
  listOrders(query: OrderQuery): Promise<Page<Order>>;
  getOrderCounts(): Promise<OrderCounts>;
  getOrder(orderId: string): Promise<OrderDetail>;
  saveDraft(orderId: string, input: DraftInput): Promise<Order>;
  deleteDraft(orderId: string): Promise<void>;
  changeStatus(orderId: string, input: StatusChangeInput): Promise<OrderDetail>;
  /** Marks the follow-ups that the caller has seen as read for the caller's side. */
  markFollowUpsRead(
    orderId: string,
    followUpIds: readonly string[],
  ): Promise<void>;
  recordPayment(orderId: string, input: PaymentInput): Promise<Payment>;
  voidPayment(
    orderId: string,
    paymentId: string,
    reason: string,
  ): Promise<Payment>;
  addFollowUp(orderId: string, input: FollowUpInput): Promise<FollowUp>;
  deleteFollowUp(orderId: string, followUpId: string): Promise<void>;
}

export interface MediaUpload {
  readonly id: string;
  readonly kind: MediaKind;
  readonly mime: MediaMime;
  readonly path: string;
  readonly revision?: number;
  readonly replacesSlot?: PhotoSlot;
  readonly takenAt?: Timestamp;
}

export interface UploadOptions {
  /** `fraction` runs from 0 to 1. */
  readonly onProgress?: (fraction: number) => void;
  readonly signal?: AbortSignal;
}

export type MediaSize = "thumb" | "full";

/** Every `path` is a path in the device's file store. */
export interface MediaApi {
  uploadMedia(
    orderId: string,
    upload: MediaUpload,
    options?: UploadOptions,
  ): Promise<Media>;
  deleteMedia(mediaId: string): Promise<void>;
  downloadMedia(mediaId: string, size: MediaSize, path: string): Promise<void>;
  downloadOrderArchive(orderId: string, path: string): Promise<void>;
  downloadWorkTicket(orderId: string, path: string): Promise<void>;
}

export interface LiveHandlers {
  readonly onReady: () => void;
  readonly onEvent: (event: LiveEvent) => void;
  /** Fires once when the socket fails, drops or misses a heartbeat; never after `close`. */
  readonly onClose: () => void;
}

export interface LiveSocket {
  close(): void;
}

export interface LiveApi {
  /** Opens one socket. The caller reconnects. */
  openLiveSocket(handlers: LiveHandlers): LiveSocket;
}

export type UserApi = AccountApi &
  TeamApi &
  ClinicApi &
  PatientApi &
  OrderApi &
  MediaApi &
  LiveApi;

/** Every refusal and network failure rejects with a `ServiceError`. */
export interface SolewrightApi extends AuthApi, HealthApi {
  /**
   * Calls made as `userId`. They reject with `unauthenticated` once that user's
   * credentials are gone, so pending work is never sent as the next user.
   */
  createUserApi(userId: string): UserApi;
}
