/**
 * Runs `action` with a signal that aborts with `signal` or after `timeoutMs`. `AbortSignal.timeout` is not used,
 * because Node 20 can garbage-collect it inside `AbortSignal.any` before it fires.
 */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  signal: AbortSignal | undefined,
  action: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(new Error(`timed out after ${timeoutMs} ms`)), timeoutMs);
  try {
    return await action(signal ? AbortSignal.any([signal, controller.signal]) : controller.signal);
  } finally {
    clearTimeout(timer);
    // Releases a response that `action` abandoned when it threw.
    controller.abort();
  }
}
