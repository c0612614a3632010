import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 150;

/** Waits for work that any process may be doing. The work's lease bounds the wait. */
export async function pollUntil<Value>(
  readValue: () => Promise<Value>,
  isFinal: (value: Value) => boolean,
): Promise<Value> {
  let value = await readValue();
  while (!isFinal(value)) {
    await sleep(POLL_INTERVAL_MS);
    value = await readValue();
  }
  return value;
}
