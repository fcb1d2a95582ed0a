import { isUuid, ServiceError, type ErrorCode } from "@solewright/domain";

/** A path parameter that is not a UUID names no record, so it gets that record's 404. */
export function parseId(
  parameter: string,
  notFoundCode: ErrorCode = "not_found",
): string {
  if (!isUuid(parameter)) throw new ServiceError(notFoundCode);
  return parameter.toLowerCase();
}

export function parseOrderId({
  orderId,
}: {
  readonly orderId: string;
}): string {
  return parseId(orderId, "order_not_found");
}
