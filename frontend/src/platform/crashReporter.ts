/** Has no message field, because an error's message can quote member text. */
export interface CrashReport {
  errorType: string;
  code: string | null;
  stackFrames: string[];
}

export interface CrashReporter {
  sendReport(report: CrashReport): void;
}

const IDENTIFIER_PATTERN = /^[\w./-]{1,64}$/;
const STACK_FRAME_PATTERN = /^\s+at (.+(?::\d+:\d+\)?|\(native\)))$/;
const MAX_STACK_FRAME_COUNT = 50;

function parseIdentifier(value: unknown): string | null {
  return typeof value === 'string' && IDENTIFIER_PATTERN.test(value) ? value : null;
}

function extractStackFrames({ stack = '', message }: Error): string[] {
  // The stack starts with the message, and a line of the message can look like a frame.
  const messageLineCount = String(message).split('\n').length;
  return stack
    .split('\n')
    .slice(messageLineCount)
    .flatMap((line) => STACK_FRAME_PATTERN.exec(line)?.[1] ?? [])
    .slice(0, MAX_STACK_FRAME_COUNT);
}

/** Reduces any thrown value to its type, its `code` and its stack frames. */
export function createCrashReport(error: unknown): CrashReport {
  if (!(error instanceof Error)) return { errorType: typeof error, code: null, stackFrames: [] };
  return {
    errorType: parseIdentifier(error.name) ?? 'Error',
    code: 'code' in error ? parseIdentifier(error.code) : null,
    stackFrames: extractStackFrames(error),
  };
}
