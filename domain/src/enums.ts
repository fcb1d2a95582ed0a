export const ROLES = ["clinician", "patient", "manufacturer"] as const;
export type Role = (typeof ROLES)[number];

export const SIGN_UP_ROLES = ["clinic", "patient"] as const;

export const PLACED_STATUSES = [
  "submitted",
  "in_production",
  "shipped",
  "delivered",
  "cancelled",
] as const;
export type PlacedStatus = (typeof PLACED_STATUSES)[number];

export const ORDER_STATUSES = ["draft", ...PLACED_STATUSES] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** Statuses in which the lab still has work to do. */
export const OPEN_STATUSES = ["submitted", "in_production"] as const;

export type Channel = "clinic" | "direct";

export const SHIP_DESTINATIONS = ["clinic", "patient"] as const;
export type ShipDestination = (typeof SHIP_DESTINATIONS)[number];

export const SHOE_SIZE_SYSTEMS = ["EU", "UK", "US"] as const;
export type ShoeSizeSystem = (typeof SHOE_SIZE_SYSTEMS)[number];

export const SHOE_SIZE_SCALES = ["men", "women", "child"] as const;
export type ShoeSizeScale = (typeof SHOE_SIZE_SCALES)[number];

export const SHOE_TYPES = [
  "athletic",
  "dress",
  "casual",
  "work_boot",
  "sandal",
  "other",
] as const;
export type ShoeType = (typeof SHOE_TYPES)[number];

/** Most common first. */
export const CONCERNS = [
  "heel_pain",
  "arch_pain",
  "ball_of_foot_pain",
  "low_arches",
  "high_arches",
  "rolls_inward",
  "rolls_outward",
  "tired_feet",
  "toe_pain",
  "ankle_pain",
  "knee_hip_back_discomfort",
  "bump_beside_big_toe",
  "curled_toes",
  "hard_skin",
  "numbness_or_tingling",
  "one_leg_shorter",
] as const;
export type Concern = (typeof CONCERNS)[number];

export const PRODUCTS = ["insole", "sandal", "custom_shoe"] as const;
export type Product = (typeof PRODUCTS)[number];

/** The six required photos, in capture order. */
export const GUIDED_SLOTS = [
  "foot_top_l",
  "foot_top_r",
  "foot_medial_l",
  "foot_medial_r",
  "foot_posterior_l",
  "foot_posterior_r",
] as const;
export type GuidedSlot = (typeof GUIDED_SLOTS)[number];

export const OPTIONAL_SLOTS = ["foot_scale", "shoe"] as const;

export const PHOTO_SLOTS = [...GUIDED_SLOTS, ...OPTIONAL_SLOTS] as const;
export type PhotoSlot = (typeof PHOTO_SLOTS)[number];

/** A draft holds at most one file of each of these kinds. */
export const DRAFT_MEDIA_KINDS = [...PHOTO_SLOTS, "pressure_scan"] as const;
export type DraftMediaKind = (typeof DRAFT_MEDIA_KINDS)[number];

export const MEDIA_KINDS = [...DRAFT_MEDIA_KINDS, "followup"] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export type MediaMime = "image/jpeg" | "application/pdf";

export type UploadState = "pending" | "uploading" | "done" | "failed";

export const PAYMENT_METHODS = [
  "card",
  "cash",
  "bank_transfer",
  "invoice",
] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
