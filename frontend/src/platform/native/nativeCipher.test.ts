import { describe, expect, it, jest } from '@jest/globals';
import { AESSealedData } from 'expo-crypto';
import { nativeCipher } from './nativeCipher';

describe('nativeCipher', () => {
  it('round-trips text in any script', async () => {
    const key = await nativeCipher.generateKey();

    const ciphertext = await nativeCipher.encryptText(key, 'नमस्ते வணக்கம் 🙏', 'draft');

    expect(await nativeCipher.decryptText(key, ciphertext, 'draft')).toBe('नमस्ते வணக்கம் 🙏');
  });

  it('rejects different associated data', async () => {
    const key = await nativeCipher.generateKey();
    const ciphertext = await nativeCipher.encryptText(key, 'text', 'draft');

    await expect(nativeCipher.decryptText(key, ciphertext, 'outbox')).rejects.toThrow();
  });

  it('passes the ciphertext as bytes, which Android requires', async () => {
    const fromCombined = jest.spyOn(AESSealedData, 'fromCombined');
    const key = await nativeCipher.generateKey();

    await nativeCipher.decryptText(key, await nativeCipher.encryptText(key, 'text', 'draft'), 'draft');

    expect(fromCombined).toHaveBeenCalledWith(expect.any(Uint8Array));
  });
});
