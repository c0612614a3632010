export const SHORT_INTERVAL_MS = 100;
// After this many batches with no pause, the text is well ahead of its reader, so fewer renders suffice.
export const SHORT_INTERVAL_COUNT = 30;
export const LONG_INTERVAL_MS = 200;

const queuedUpdates: (() => void)[] = [];
let batchTimer: ReturnType<typeof setTimeout> | undefined;

/** Runs the queued updates now, in the order that they were queued. */
export function flushStreamUpdates(): void {
  clearTimeout(batchTimer);
  batchTimer = undefined;
  for (const update of queuedUpdates.splice(0)) update();
}

function scheduleBatch(batchIndex: number): void {
  batchTimer ??= setTimeout(
    () => {
      const hasUpdates = queuedUpdates.length > 0;
      flushStreamUpdates();
      if (hasUpdates) scheduleBatch(batchIndex + 1);
    },
    batchIndex < SHORT_INTERVAL_COUNT ? SHORT_INTERVAL_MS : LONG_INTERVAL_MS,
  );
}

/** The updates of one interval run in one task and share one render, whether a response or the socket queued them. */
export function queueStreamUpdate(update: () => void): void {
  queuedUpdates.push(update);
  scheduleBatch(0);
}
