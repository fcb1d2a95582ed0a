import type {
  ClinicInput,
  PaymentMethod,
  ShoeSizeSystem,
} from "@solewright/domain";

/** Choices that the app remembers for one user on one device. */
export interface Preferences {
  readonly shoeSizeSystem?: ShoeSizeSystem;
  readonly currency?: string;
  readonly paymentMethod?: PaymentMethod;
  readonly hasSeenCameraHelp?: boolean;
  /** What has been typed in Clinic setup, until the user has a clinic. */
  readonly clinicSetup?: {
    readonly stepIndex: number;
    readonly clinic: ClinicInput;
  };
}
