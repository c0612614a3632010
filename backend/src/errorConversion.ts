import { ZodError } from 'zod';
import { isDataException, isForeignKeyViolation, isTransientDatabaseError } from './db/databaseErrors';
import { HttpError, UpstreamError, ValidationError } from './errors';

const MAX_REPORTED_ISSUE_COUNT = 5;

/** Express and its body parsers mark a malformed request with a 4xx `status`. */
function isExpressClientError(error: unknown): error is { status: number; limit?: number } {
  return (
    error instanceof Error && 'status' in error && typeof error.status === 'number' && error.status < 500
  );
}

/** The status, code and message that the caller receives for `error`, in a response or a stream event. */
export function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof ZodError) {
    const issues = error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
    const messages = issues.map((issue) => `${issue.path.join('.') || 'request'}: ${issue.message}`);
    return new ValidationError('invalid_request', messages.join('; '));
  }
  if (isExpressClientError(error)) {
    return error.status === 413
      ? new HttpError(413, 'payload_too_large', `request body must be at most ${error.limit} bytes`)
      : new ValidationError(
          'invalid_request',
          'URL and JSON body must be well formed, with no NUL character or lone surrogate',
        );
  }
  if (isDataException(error))
    return new ValidationError('invalid_request', 'a parameter is out of range or holds a NUL character');
  if (isForeignKeyViolation(error))
    return new HttpError(404, 'not_found', 'a referenced record does not exist');
  if (isTransientDatabaseError(error))
    return new UpstreamError('service_unavailable', 'database is unavailable');
  return new HttpError(500, 'internal_error', 'unexpected server error');
}
