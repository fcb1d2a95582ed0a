import { ERROR_CATALOG, type ErrorCode } from "@solewright/domain";
import type { Response } from "supertest";

/** Returns the error body. */
export async function expectRefusal(
  request: PromiseLike<Response>,
  code: ErrorCode,
) {
  const { status, body } = await request;
  expect({ status, code: body.code }).toEqual({
    status: ERROR_CATALOG[code].status,
    code,
  });
  return body;
}

/** "ok" for a success, otherwise the error code. */
export function getOutcome(response: Response): string {
  return response.status < 400 ? "ok" : response.body.code;
}

export function getIds(records: readonly { id: string }[]) {
  return records.map(({ id }) => id);
}
