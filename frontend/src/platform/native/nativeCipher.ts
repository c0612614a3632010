import { toByteArray } from 'base64-js';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESKeySize,
  AESSealedData,
  CryptoDigestAlgorithm,
  CryptoEncoding,
  digestStringAsync,
} from 'expo-crypto';
import type { Cipher } from '../storage';

// expo-crypto reads a string argument as base64, so text is passed as bytes.
function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

export const nativeCipher: Cipher = {
  async generateKey() {
    const key = await AESEncryptionKey.generate(AESKeySize.AES256);
    return key.encoded('base64');
  },

  async encryptText(encodedKey, plaintext, associatedData) {
    const key = await AESEncryptionKey.import(encodedKey, 'base64');
    const sealedData = await aesEncryptAsync(encodeUtf8(plaintext), key, {
      additionalData: encodeUtf8(associatedData),
    });
    return sealedData.combined('base64');
  },

  async decryptText(encodedKey, ciphertext, associatedData) {
    const key = await AESEncryptionKey.import(encodedKey, 'base64');
    // The type of fromCombined allows base64, but its Android implementation accepts only bytes.
    const sealedData = AESSealedData.fromCombined(toByteArray(ciphertext));
    const plaintextBytes = await aesDecryptAsync(sealedData, key, {
      additionalData: encodeUtf8(associatedData),
    });
    return new TextDecoder().decode(plaintextBytes);
  },

  computeDigest: (text) =>
    digestStringAsync(CryptoDigestAlgorithm.SHA256, text, { encoding: CryptoEncoding.BASE64 }),
};
