import type { DraftMediaKind } from "@solewright/domain";
import type { AdjustableClock } from "../backends/adjustable-clock";
import type { SamplePhotoOptions } from "../dev-server-address";
import type { SampleOrder } from "./sample-order";
import type { SampleAccounts } from "./sample-teams";

export type PhotoLoader = (
  kind: DraftMediaKind,
  options: SamplePhotoOptions,
) => Promise<Blob>;

/** The state needed to add one sample order. */
export interface SeedContext {
  readonly accounts: SampleAccounts;
  readonly clock: AdjustableClock;
  readonly loadPhoto: PhotoLoader;
  readonly order: SampleOrder;
  readonly orderId: string;
}
