/** A problem that the operator can fix from `message` alone, so entry points print no stack trace for it. */
export class StartupError extends Error {}

export function exitOnStartupError(error: unknown): never {
  if (!(error instanceof StartupError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}
