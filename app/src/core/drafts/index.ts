export type * from "./draft";
export type { DraftService } from "./draft-service";
export type { MediaReservation } from "./media-editor";
export type { SlotStatus } from "./slot-monitor";
export * from "./use-drafts";
