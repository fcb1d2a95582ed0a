import type { OrderStatus } from "./enums";

export interface Page<Item> {
  readonly items: readonly Item[];
  readonly nextCursor: string | null;
}

export interface PageQuery {
  readonly cursor?: string | null;
  readonly limit?: number;
}

export interface OrderFilter {
  /** Omitted or empty: every placed status. */
  readonly status?: readonly OrderStatus[];
  readonly patientId?: string;
  readonly unread?: boolean;
  readonly text?: string;
}

export interface OrderQuery extends OrderFilter, PageQuery {}

export interface PatientQuery extends PageQuery {
  readonly text?: string;
  /** Only patients added or changed this recently. A duration, so that the clocks of device and server need not agree. */
  readonly changedWithinMs?: number;
}
