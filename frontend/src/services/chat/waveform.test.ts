import { WAVEFORM_SAMPLE_COUNT } from '@saanjh/contracts/chat/messages';
import { expect, it } from 'vitest';
import { createWaveform } from './waveform';

it('scales a quiet recording to its loudest interval', () => {
  const waveform = createWaveform([0.1, 0.2]);

  expect([waveform.at(0), waveform.at(-1)]).toEqual([50, 100]);
});

it('returns silence for a recording with no levels', () => {
  expect(createWaveform([])).toEqual(Array(WAVEFORM_SAMPLE_COUNT).fill(0));
});
