import pg from 'pg';

// SQLSTATE codes and classes: https://www.postgresql.org/docs/current/errcodes-appendix.html
const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';
const DATA_EXCEPTION_CLASS = '22';
const TRANSIENT_CLASSES = ['08', '40', '53', '57'];

const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'ETIMEDOUT', 'EPIPE'];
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

/** A lost connection, deadlock, timeout or shutdown: the same request may succeed later. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (TRANSIENT_CLASSES.some((errorClass) => hasSqlState(error, errorClass))) return true;
  if (!(error instanceof Error)) return false;
  const { code = '', message } = error as NodeJS.ErrnoException;
  return SOCKET_ERROR_CODES.includes(code) || CONNECTION_ERROR_MESSAGE.test(message);
}
