import type { ReceivedInvitation } from "./account-records";
import { ERROR_CATALOG, type ErrorCode } from "./english/error-catalog";

export interface ErrorDetails {
  /** With `invalid`: a message for each field path or photo slot. */
  readonly fields?: Readonly<Record<string, string>>;
  /** With `role_required`. */
  readonly invitations?: readonly ReceivedInvitation[];
  /** With `rate_limited`. */
  readonly retryAfterSeconds?: number;
  /** With `patient_has_draft`. */
  readonly colleagueName?: string;
}

export interface ErrorBody {
  readonly code: ErrorCode;
  readonly message: string;
  readonly details?: ErrorDetails;
}

/** A refusal with a message fit to show. The server throws it and the API client rethrows it. */
export class ServiceError extends Error {
  override readonly name = "ServiceError";
  readonly code: ErrorCode;
  /** The HTTP status, or 0 when no response arrived. */
  readonly status: number;
  readonly details?: ErrorDetails;

  /** `response` overrides the catalog, because a newer server can send codes that this app does not know. */
  constructor(
    code: ErrorCode,
    details?: ErrorDetails,
    response?: { readonly status: number; readonly message: string },
  ) {
    const { status, message } = response ?? ERROR_CATALOG[code];
    super(typeof message === "string" ? message : message(details ?? {}));
    this.code = code;
    this.status = status;
    this.details = details;
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, details: this.details };
  }
}

export function hasErrorCode(
  error: unknown,
  code: ErrorCode,
): error is ServiceError {
  return error instanceof ServiceError && error.code === code;
}
