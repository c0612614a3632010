/** Has no message field, because an error's message can quote member text. */
export interface CrashReport {
  errorType: string;
  code: string | null;
  stackFrames: string[];
}

export interface CrashReporter {
  sendReport(report: CrashReport): void;
}
