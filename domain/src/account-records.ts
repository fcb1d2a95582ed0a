import type { IsoDate, Timestamp } from "./dates";
import type { Role } from "./enums";

export interface User {
  readonly id: string;
  readonly role: Role;
  readonly email: string;
  readonly clinicId: string | null;
  readonly displayName: string;
  readonly consentVersion: number | null;
  readonly consentedAt: Timestamp | null;
  readonly createdAt: Timestamp;
}

/** The fields of a user that access rules depend on. */
export type Actor = Pick<User, "id" | "role" | "clinicId">;

export interface TokenPair {
  readonly accessToken: string;
  readonly refreshToken: string;
}

export interface SignInResult extends TokenPair {
  readonly user: User;
}

export interface Address {
  readonly recipient: string;
  readonly line1: string;
  readonly line2?: string | null;
  readonly city: string;
  readonly region?: string | null;
  readonly postcode: string;
  /** ISO 3166-1 alpha-2. */
  readonly country: string;
}

export interface Clinic {
  readonly id: string;
  readonly name: string;
  readonly defaultAddress: Address;
  readonly memberIds: readonly string[];
}

export interface PrescriptionText {
  readonly id: string;
  readonly text: string;
}

/** Each field is empty until the lab fills it in. */
export interface LabProfile {
  readonly name: string;
  readonly contact: string;
  readonly note: string;
}

export interface TeamMember {
  readonly id: string;
  readonly displayName: string;
  readonly email: string;
  readonly isOwner: boolean;
}

export interface SentInvitation {
  readonly id: string;
  readonly email: string;
  readonly expiresAt: Timestamp;
}

export interface ReceivedInvitation {
  readonly id: string;
  readonly role: Exclude<Role, "patient">;
  readonly clinicName?: string;
}

/** The staff of one clinic, or of the lab. */
export interface Team {
  readonly members: readonly TeamMember[];
  readonly invitations: readonly SentInvitation[];
}

export interface PatientFields {
  readonly fullName: string;
  readonly dateOfBirth: IsoDate | null;
  readonly phone: string | null;
  readonly email: string | null;
  readonly address: Address | null;
}

export interface Patient extends PatientFields {
  readonly id: string;
  readonly clinicId: string | null;
  readonly ownerUserId: string;
}
