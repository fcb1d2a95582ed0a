import type {
  Address,
  DraftMediaKind,
  Media,
  MediaMime,
  OrderFields,
  PatientFields,
  ShipDestination,
  Timestamp,
} from "@solewright/domain";

export type DraftStep =
  | "patient"
  | "photos"
  | "scan"
  | "details"
  | "prescription"
  | "products"
  | "shipping"
  | "review";

/** A `Patient` from the server, or one that was entered in the wizard. */
export interface DraftPatient extends PatientFields {
  readonly id: string;
  /** The record has yet to be sent to the server, which happens before the draft. */
  readonly isNew?: boolean;
}

/** State of the wizard that survives a restart and is never sent. */
export interface WizardState {
  readonly shoeSizeText?: string;
  readonly weightText?: string;
  readonly photographer?: "helper" | "self";
  readonly wasSubmitAttempted?: boolean;
  /** A wizard is showing the draft, or was when the app was killed. */
  readonly isOpen?: boolean;
  /** The user has not yet chosen or typed anything. */
  readonly isPristine?: boolean;
  /** `takenAt` of each photo that "Order again" brought in. */
  readonly copiedPhotoDates?: ByMediaKind<Timestamp>;
  /** Addresses typed at Shipping, which take precedence over the saved ones. */
  readonly typedAddresses?: Partial<Record<ShipDestination, Address>>;
  /** The clinic address for which "Save as default?" was last answered. */
  readonly promptedAddress?: Address;
}

export interface MediaFileInfo {
  readonly mime: MediaMime;
  readonly bytes: number;
  readonly width: number | null;
  readonly height: number | null;
  readonly displayName?: string;
  /** Opaque to the draft; the camera compares it to find duplicate photos. */
  readonly fingerprint?: string;
}

export interface DraftMedia extends MediaFileInfo {
  readonly id: string;
  readonly kind: DraftMediaKind;
  /** Path in the file store. */
  readonly path: string;
  readonly takenAt: Timestamp;
  /** The draft's revision when the file was attached, so that a retake wins over a late upload. */
  readonly revision: number;
  readonly isUploaded: boolean;
}

/** Stops all sending until the user decides. */
export type DraftProblem =
  /** Cleared by `restorePatient` or by choosing another patient. */
  | { readonly type: "patient_missing" }
  /** The order was placed without the changes that were made after an unconfirmed submit. */
  | { readonly type: "already_placed"; readonly orderNumber: string | null };

export type ByMediaKind<T> = Readonly<Partial<Record<DraftMediaKind, T>>>;

export interface Draft {
  /** Also the id of the order that it becomes. */
  readonly id: string;
  readonly step: DraftStep;
  readonly patient: DraftPatient | null;
  /** New patients that were still unsent when the draft changed its patient or was deleted. */
  readonly detachedPatients: readonly DraftPatient[];
  readonly fields: OrderFields;
  readonly wizard: WizardState;
  readonly media: ByMediaKind<DraftMedia>;
  /** Photos of an earlier order that have yet to be copied in. */
  readonly pendingCopies: ByMediaKind<Media>;
  readonly problem: DraftProblem | null;
  readonly updatedAt: Timestamp;
  /** Counts changes to the patient, the fields and the media. */
  readonly revision: number;
  /** The patient of the server's copy, or null when no copy is known to exist. */
  readonly serverPatientId: string | null;
  /** A submit request may have reached the server. */
  readonly wasSubmitSent: boolean;
  /** An emptied record that remains until `detachedPatients` are sent and the server's copy is deleted. */
  readonly isDeleted: boolean;
}

export interface DraftEdit {
  readonly step?: DraftStep;
  readonly patient?: DraftPatient;
  readonly fields?: Partial<OrderFields>;
  readonly wizard?: WizardState;
}
