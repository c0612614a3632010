import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import {
  flushStreamUpdates,
  LONG_INTERVAL_MS,
  queueStreamUpdate,
  SHORT_INTERVAL_COUNT,
  SHORT_INTERVAL_MS,
} from './streamUpdates';

/** Queues an update, and advances the time until it has run. */
function measureDelayMs(): number {
  const startTime = Date.now();
  let delayMs = Infinity;
  queueStreamUpdate(() => (delayMs = Date.now() - startTime));
  vi.advanceTimersToNextTimer();
  return delayMs;
}

function runShortBatches(): number[] {
  return Array.from({ length: SHORT_INTERVAL_COUNT }, measureDelayMs);
}

beforeEach(() => void vi.useFakeTimers());

afterEach(() => {
  flushStreamUpdates();
  vi.useRealTimers();
});

it('runs the first batches of a stream at the short interval', () => {
  expect(runShortBatches()).toEqual(Array(SHORT_INTERVAL_COUNT).fill(SHORT_INTERVAL_MS));
});

it('runs later batches at the long interval', () => {
  runShortBatches();

  expect(measureDelayMs()).toBe(LONG_INTERVAL_MS);
});

it('returns to the short interval after a pause', () => {
  runShortBatches();

  vi.advanceTimersByTime(LONG_INTERVAL_MS);

  expect(measureDelayMs()).toBe(SHORT_INTERVAL_MS);
});
