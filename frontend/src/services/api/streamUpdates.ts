export const STREAM_UPDATE_INTERVAL_MS = 100;

const queuedUpdates: (() => void)[] = [];
let flushTimer: ReturnType<typeof setTimeout> | undefined;

/** Runs the queued updates now, in the order that they were queued. */
export function flushStreamUpdates(): void {
  clearTimeout(flushTimer);
  flushTimer = undefined;
  for (const update of queuedUpdates.splice(0)) update();
}

/** The updates of one interval run in one task and share one render, whether a response or the socket queued them. */
export function queueStreamUpdate(update: () => void): void {
  queuedUpdates.push(update);
  flushTimer ??= setTimeout(flushStreamUpdates, STREAM_UPDATE_INTERVAL_MS);
}
