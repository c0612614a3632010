import { createHash } from 'node:crypto';

/** Returns a generator of numbers in [0, 1) whose sequence depends only on `seed`. */
export function createRandomGenerator(seed: string): () => number {
  let callCount = 0;
  return () => createHash('sha256').update(`${seed}:${callCount++}`).digest().readUInt32BE() / 2 ** 32;
}
