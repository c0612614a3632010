import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { createCrashReport, type CrashReport, type CrashReporter } from '../crashReporter';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(rejectionId: number, reason: unknown): void;
  }): void;
};

/** Crashlytics accepts only an Error, of which it sends the message and the parsed stack. */
function createRedactedError({ errorType, code, stackFrames }: CrashReport): Error {
  const error = new Error(code ? `${errorType} (${code})` : errorType);
  error.stack = [error.message, ...stackFrames.map((frame) => `    at ${frame}`)].join('\n');
  return error;
}

/** Also reports uncaught errors and unhandled rejections. Reports nothing in a build without Firebase config. */
export function startCrashReporter(): CrashReporter {
  if (getApps().length === 0) return { sendReport: () => undefined };

  // getCrashlytics installs a global handler that sends whole messages, so read the default handler first.
  const defaultErrorHandler = ErrorUtils.getGlobalHandler();
  const crashlytics = getCrashlytics();

  function sendReport(report: CrashReport): void {
    recordError(crashlytics, createRedactedError(report));
  }

  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    const report = createCrashReport(error);
    // The default handler turns a fatal error into a native crash, which Crashlytics records with its message.
    if (!isFatal) sendReport(report);
    defaultErrorHandler(createRedactedError(report), isFatal);
  });

  // Crashlytics' own rejection handler observes only the Promise polyfill, which Hermes does not use.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) => sendReport(createCrashReport(reason)),
  });

  return { sendReport };
}
