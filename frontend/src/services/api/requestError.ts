import { errorResponseSchema, type ErrorCode } from '@saanjh/contracts/errors';

export type AppErrorCode = ErrorCode | 'offline' | 'unreachable' | 'timeout' | 'invalid_response';

const RETRYABLE_HTTP_STATUSES = [408, 429, 502, 503, 504];

export class RequestError extends Error {
  /** `status` is undefined when no response arrived. */
  constructor(
    readonly code: AppErrorCode,
    readonly status?: number,
  ) {
    super(`request failed with code ${code} and status ${status ?? 'none'}`);
    this.name = 'RequestError';
  }
}

/** `body` is not the API's error format when a proxy answered. */
export function createResponseError(status: number, body: unknown): RequestError {
  return new RequestError(
    errorResponseSchema.safeParse(body).data?.error.code ?? 'service_unavailable',
    status,
  );
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof RequestError ? error.code : 'internal_error';
}

/** True when the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof RequestError)) return false;
  const { code, status } = error;
  if (status === undefined || RETRYABLE_HTTP_STATUSES.includes(status)) return true;
  // Proxies and object storage also report a temporary fault with other statuses, such as 500 and 521.
  return status >= 500 && code === 'service_unavailable';
}
