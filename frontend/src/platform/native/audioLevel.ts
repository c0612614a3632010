/** Maps a library's loudness `value` linearly onto 0 to 1, clamping outside `range`. */
export function normalizeLevel(value: number, range: { silent: number; loud: number }): number {
  return Math.min(1, Math.max(0, (value - range.silent) / (range.loud - range.silent)));
}
