import { describe, expect, it, jest } from '@jest/globals';
import * as Speech from 'expo-speech';
import { createNativeSpeechSynthesizer } from './nativeSpeechSynthesizer';

jest.mock('expo-speech');

const { Default, Enhanced } = Speech.VoiceQuality;
jest.mocked(Speech.getAvailableVoicesAsync).mockResolvedValue([
  { identifier: 'american', name: '', language: 'en-US', quality: Enhanced },
  { identifier: 'indian', name: '', language: 'en-IN', quality: Default },
  { identifier: 'hindi', name: '', language: 'hi-IN', quality: Default },
  { identifier: 'hindi-network', name: '', language: 'hi-IN', quality: Enhanced },
  { identifier: 'hindi-enhanced', name: '', language: 'hi-IN', quality: Enhanced },
  { identifier: 'pakistani', name: '', language: 'ur-PK', quality: Default },
]);
jest.mocked(Speech.speak).mockImplementation((_text, options) => void options?.onDone?.());

const synthesizer = createNativeSpeechSynthesizer();

describe('the speech synthesizer', () => {
  it.each([
    ['an Indian accent', 'en', 'indian'],
    ['the best on-device voice', 'hi', 'hindi-enhanced'],
    ['another region when it must', 'ur', 'pakistani'],
  ] as const)('selects %s', async (_description, language, expectedVoice) => {
    await synthesizer.speakText('text', language);

    expect(jest.mocked(Speech.speak).mock.lastCall?.[1]?.voice).toBe(expectedVoice);
  });

  it('reports a language without a voice', async () => {
    expect(await synthesizer.hasVoice('or')).toBe(false);
  });

  it('resolves when speech is interrupted', async () => {
    jest.mocked(Speech.speak).mockImplementationOnce((_text, options) => void options?.onStopped?.());

    await expect(synthesizer.speakText('text', 'en')).resolves.toBeUndefined();
  });

  it('stays silent when stopped during the voice lookup', async () => {
    await Promise.all([synthesizer.speakText('text', 'en'), synthesizer.stopSpeaking()]);

    expect(Speech.speak).not.toHaveBeenCalled();
  });
});
