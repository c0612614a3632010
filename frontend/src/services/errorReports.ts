import { createCrashReport } from '../platform/crashReporter';
import { getPlatform } from '../platform/platformServices';
import { RequestError } from './api/requestError';

/** Sends a crash report, unless `error` is a failed request, which is expected on a phone. */
export function reportUnexpectedError(error: unknown): void {
  if (!(error instanceof RequestError)) getPlatform().crashReporter.sendReport(createCrashReport(error));
}
