import { z } from 'zod';
import type { Cipher } from '../../src/platform/storage';

const KEY_LENGTH_BYTES = 32;
const NONCE_LENGTH_BYTES = 12;
const { base64ToUint8Array, uint8ArrayToBase64 } = z.util;
const encoder = new TextEncoder();

function importKey(key: string): Promise<CryptoKey> {
  return crypto.subtle.importKey('raw', base64ToUint8Array(key), 'AES-GCM', false, ['encrypt', 'decrypt']);
}

/** Real AES-GCM, through the Web Crypto API. */
export const webCipher: Cipher = {
  generateKey: async () => uint8ArrayToBase64(crypto.getRandomValues(new Uint8Array(KEY_LENGTH_BYTES))),
  async encryptText(key, plaintext, associatedData) {
    const iv = crypto.getRandomValues(new Uint8Array(NONCE_LENGTH_BYTES));
    const algorithm = { name: 'AES-GCM', iv, additionalData: encoder.encode(associatedData) };
    const ciphertext = await crypto.subtle.encrypt(
      algorithm,
      await importKey(key),
      encoder.encode(plaintext),
    );
    // The nonce's length is a multiple of 3, so its base64 has no padding and the two can be joined.
    return uint8ArrayToBase64(iv) + uint8ArrayToBase64(new Uint8Array(ciphertext));
  },
  async decryptText(key, ciphertext, associatedData) {
    const bytes = base64ToUint8Array(ciphertext);
    const algorithm = {
      name: 'AES-GCM',
      iv: bytes.subarray(0, NONCE_LENGTH_BYTES),
      additionalData: encoder.encode(associatedData),
    };
    return new TextDecoder().decode(
      await crypto.subtle.decrypt(algorithm, await importKey(key), bytes.subarray(NONCE_LENGTH_BYTES)),
    );
  },
  computeDigest: async (text) =>
    uint8ArrayToBase64(new Uint8Array(await crypto.subtle.digest('SHA-256', encoder.encode(text)))),
};
