import type { ErrorCode } from '@saanjh/contracts/errors';

/** An expected failure. Its `message` goes to the caller, and must not contain member text. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = new.target.name;
  }
}

export class ValidationError extends HttpError {
  constructor(code: ErrorCode, message: string) {
    super(400, code, message);
  }
}

export class UnauthorizedError extends HttpError {
  constructor(message: string, code: ErrorCode = 'unauthorized') {
    super(401, code, message);
  }
}

export class ForbiddenError extends HttpError {
  constructor(message: string, code: ErrorCode = 'forbidden') {
    super(403, code, message);
  }
}

export class NotFoundError extends HttpError {
  constructor(resourceType: string, id: string) {
    super(404, 'not_found', `${resourceType} ${id} does not exist`);
  }
}

export class ConflictError extends HttpError {
  constructor(code: ErrorCode, message: string) {
    super(409, code, message);
  }
}

/** A client-generated id already belongs to another member's record, or to a different record. */
export class IdConflictError extends ConflictError {
  constructor(id: string) {
    super('conflict', `id ${id} is already in use`);
  }
}

/** An outside server failed or timed out; the same request may succeed later. */
export class UpstreamError extends HttpError {
  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(503, code, message, options);
  }
}
