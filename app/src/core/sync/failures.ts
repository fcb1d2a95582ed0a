import { ServiceError } from "@solewright/domain";

/** After a 401 the work waits for the same user's next sign-in. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Whether the server would give the same answer again, so that only the user can retry. */
export function isRefusal(error: unknown): boolean {
  return (
    error instanceof ServiceError &&
    error.status >= 400 &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

/** For a request whose refusal leaves nothing to do, such as deleting what is already gone. */
export function ignoreRefusal(error: unknown): undefined {
  if (!isRefusal(error)) throw error;
}
