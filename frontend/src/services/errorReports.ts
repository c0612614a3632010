import { CancelledError } from '@tanstack/react-query';
import { createCrashReport } from '../platform/crashReporter';
import { getPlatform } from '../platform/platformServices';
import { RequestError } from './api/requestError';

/** Sends a crash report, unless `error` is a failed or cancelled request, which is expected on a phone. */
export function reportUnexpectedError(error: unknown): void {
  if (error instanceof RequestError || error instanceof CancelledError) return;
  getPlatform().crashReporter.sendReport(createCrashReport(error));
}
