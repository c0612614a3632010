import express, { type RequestHandler } from 'express';

export const MAX_JSON_BODY_BYTES = 512 * 1024;

// PostgreSQL cannot store a NUL, and UTF-8 encoding would silently replace a lone surrogate.
function rejectUnstorableText(_key: string, value: unknown): unknown {
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
    throw new SyntaxError('string contains a NUL character or a lone surrogate');
  }
  return value;
}

export const parseJsonBody: RequestHandler = express.json({
  limit: MAX_JSON_BODY_BYTES,
  reviver: rejectUnstorableText,
});
