import pg from "pg";

const UNIQUE_VIOLATION = "23505";
/** Connection failure, deadlock, exhausted resources, refused connection, timeout or shutdown. */
const TRANSIENT_SQLSTATE = /^(08|40|53|55|57)/;
const NETWORK_ERROR_CODE =
  /^(ECONNREFUSED|ECONNRESET|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|EPIPE|ETIMEDOUT)/;
/** pg raises these without a code. */
const DRIVER_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client has encountered a connection error)/;

/** A client-generated id is already taken by a record of another order or owner. */
export function isDuplicateIdError(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === UNIQUE_VIOLATION &&
    error.constraint === `${error.table}_pkey`
  );
}

export function isTransientDatabaseError(
  error: NodeJS.ErrnoException,
): boolean {
  const { code = "", syscall, message } = error;
  if (error instanceof pg.DatabaseError) return TRANSIENT_SQLSTATE.test(code);
  return (
    syscall === "connect" ||
    NETWORK_ERROR_CODE.test(code) ||
    DRIVER_ERROR_MESSAGE.test(message)
  );
}
