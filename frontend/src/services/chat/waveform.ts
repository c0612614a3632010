import { MAX_WAVEFORM_LEVEL, WAVEFORM_SAMPLE_COUNT } from '@saanjh/contracts/chat/messages';

/** Reduces loudness `levels` to the waveform of a message: the peak of each interval, relative to the loudest. */
export function createWaveform(levels: number[]): number[] {
  const levelsPerSample = levels.length / WAVEFORM_SAMPLE_COUNT;
  const peaks = Array.from({ length: WAVEFORM_SAMPLE_COUNT }, (_value, index) =>
    Math.max(
      0,
      ...levels.slice(Math.floor(index * levelsPerSample), Math.ceil((index + 1) * levelsPerSample)),
    ),
  );
  const highestPeak = Math.max(...peaks, Number.EPSILON);
  return peaks.map((peak) => Math.round((peak / highestPeak) * MAX_WAVEFORM_LEVEL));
}
