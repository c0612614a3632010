import pg from 'pg';

// SQLSTATE codes and classes: https://www.postgresql.org/docs/current/errcodes-appendix.html
const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';
const FEATURE_NOT_SUPPORTED = '0A000';
const DATA_EXCEPTION_CLASS = '22';
const TRANSIENT_CLASSES = ['08', '40', '53', '57'];

const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'ETIMEDOUT', 'EPIPE', 'EHOSTUNREACH'];
// A restart can also remove the server's socket file or, in a container, its DNS name.
const CONNECTION_SYSCALLS = ['connect', 'getaddrinfo'];
// pg reports a lost or unavailable connection as a plain Error with no code.
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying|Client has encountered)/;

function hasSqlState(error: unknown, prefix: string): error is pg.DatabaseError {
  return error instanceof pg.DatabaseError && error.code?.startsWith(prefix) === true;
}

export function isUniqueViolation(error: unknown): boolean {
  return hasSqlState(error, UNIQUE_VIOLATION);
}

export function isForeignKeyViolation(error: unknown): boolean {
  return hasSqlState(error, FOREIGN_KEY_VIOLATION);
}

/** PostgreSQL rejected a value, such as a NUL byte or a date out of range. */
export function isDataException(error: unknown): boolean {
  return hasSqlState(error, DATA_EXCEPTION_CLASS);
}

/** "cached plan must not change result type". The message is localised, so this checks the routine. */
export function isOutdatedStatement(error: unknown): boolean {
  return hasSqlState(error, FEATURE_NOT_SUPPORTED) && error.routine === 'RevalidateCachedQuery';
}

/** A lost connection, deadlock, timeout, shutdown or schema change: the same request may succeed later. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (isOutdatedStatement(error)) return true;
  if (TRANSIENT_CLASSES.some((errorClass) => hasSqlState(error, errorClass))) return true;
  if (!(error instanceof Error)) return false;
  const { code = '', syscall = '', message } = error as NodeJS.ErrnoException;
  return (
    SOCKET_ERROR_CODES.includes(code) ||
    CONNECTION_SYSCALLS.includes(syscall) ||
    CONNECTION_ERROR_MESSAGE.test(message)
  );
}
