import { pino, type DestinationStream, type Logger } from 'pino';
import { HttpError } from './errors';

interface SerializedError {
  type: string;
  code?: unknown;
  status?: unknown;
  message?: string;
  stackFrames?: string[];
  cause?: SerializedError;
}

/** Omits messages from libraries and outside servers, because they can quote member text. */
export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  const stackWithoutMessage = (error.stack ?? '').replace(error.message, '');
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    status: 'status' in error ? error.status : undefined,
    message: error instanceof HttpError ? error.message : undefined,
    stackFrames: stackWithoutMessage.match(/(?<=^ {4}at ).+/gm) ?? [],
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: { err: serializeError },
      redact: ['*.headers.authorization', '*.accessToken', '*.refreshToken', '*.idToken', '*.text', '*.body'],
    },
    destination,
  );
}
