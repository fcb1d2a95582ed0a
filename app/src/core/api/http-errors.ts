import { ServiceError, type ErrorBody } from "@solewright/domain";
import { isAxiosError, isCancel } from "axios";

function isErrorBody(body: unknown): body is ErrorBody {
  const { code, message } = (body ?? {}) as Partial<ErrorBody>;
  return typeof code === "string" && typeof message === "string";
}

/** A body that is not ours comes from a proxy, so it never counts as the server's refusal. */
export function createResponseError(
  status: number,
  body: unknown,
): ServiceError {
  if (isErrorBody(body)) {
    return new ServiceError(body.code, body.details, {
      status,
      message: body.message,
    });
  }
  return new ServiceError(status === 413 ? "body_too_large" : "unavailable");
}

/** Rethrows an axios failure as a `ServiceError`. Cancellations and other errors pass through. */
export function rethrowAsServiceError(error: unknown): never {
  const wasCancelled: boolean = isCancel(error);
  if (wasCancelled || !isAxiosError(error)) throw error;
  const { status = 0, data } = (error.response ?? {}) as {
    status?: number;
    data?: unknown;
  };
  throw status >= 300
    ? createResponseError(status, data)
    : new ServiceError("unreachable");
}
