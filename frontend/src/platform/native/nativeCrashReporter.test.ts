import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { startCrashReporter } from './nativeCrashReporter';

const defaultHandler = jest.fn<(error: Error, isFatal?: boolean) => void>();
const crashlyticsHandler = jest.fn();
const enablePromiseRejectionTracker =
  jest.fn<(options: { onUnhandled(id: number, reason: unknown): void }) => void>();
const errorWithMemberText = new SyntaxError('Cannot parse: I met Meera');

function expectRedacted(error: Error | undefined): void {
  expect(error?.message).toBe('SyntaxError');
  expect(error?.stack).not.toContain('Meera');
}

beforeEach(() => {
  Object.assign(globalThis, { HermesInternal: { enablePromiseRejectionTracker } });
  ErrorUtils.setGlobalHandler(defaultHandler);
  jest.mocked(getApps).mockReturnValue([{ name: '[DEFAULT]' }] as never);
  jest.mocked(getCrashlytics).mockImplementation(() => {
    ErrorUtils.setGlobalHandler(crashlyticsHandler);
    return {} as never;
  });
});

describe('startCrashReporter', () => {
  it('does not start Crashlytics in a build without Firebase config', () => {
    jest.mocked(getApps).mockReturnValue([]);

    startCrashReporter().sendReport({ errorType: 'TypeError', code: null, stackFrames: [] });

    expect(getCrashlytics).not.toHaveBeenCalled();
  });

  it('records the type, the code and the frames of a report', () => {
    startCrashReporter().sendReport({
      errorType: 'TypeError',
      code: 'E_IO',
      stackFrames: ['save (main:1:2)'],
    });

    expect(jest.mocked(recordError).mock.lastCall?.[1].stack).toBe(
      'TypeError (E_IO)\n    at save (main:1:2)',
    );
  });

  it("keeps uncaught errors from Crashlytics' own handler", () => {
    startCrashReporter();

    ErrorUtils.getGlobalHandler()(errorWithMemberText, true);

    expect(crashlyticsHandler).not.toHaveBeenCalled();
  });

  it('redacts a fatal error before it becomes a native crash', () => {
    startCrashReporter();

    ErrorUtils.getGlobalHandler()(errorWithMemberText, true);

    expectRedacted(defaultHandler.mock.lastCall?.[0]);
  });

  it('records a non-fatal uncaught error without its message', () => {
    startCrashReporter();

    ErrorUtils.getGlobalHandler()(errorWithMemberText, false);

    expectRedacted(jest.mocked(recordError).mock.lastCall?.[1]);
  });

  it('records an unhandled rejection without its message', () => {
    startCrashReporter();

    enablePromiseRejectionTracker.mock.lastCall?.[0].onUnhandled(1, errorWithMemberText);

    expectRedacted(jest.mocked(recordError).mock.lastCall?.[1]);
  });
});
