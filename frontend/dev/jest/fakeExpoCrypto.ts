// The part of expo-crypto that the app uses. Node's synchronous ciphers keep tests with fake timers deterministic.
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

export { randomUUID } from 'node:crypto';

const NONCE_LENGTH_BYTES = 12;
const TAG_LENGTH_BYTES = 16;

interface Options {
  additionalData: Uint8Array;
}

export const AESKeySize = { AES256: 256 };

export const AESEncryptionKey = {
  async generate(sizeBits: number) {
    const keyBytes = randomBytes(sizeBits / 8);
    return { encoded: async (encoding: 'base64') => keyBytes.toString(encoding) };
  },
  import: async (encodedKey: string, encoding: 'base64') => Buffer.from(encodedKey, encoding),
};

export const AESSealedData = { fromCombined: (bytes: Uint8Array) => bytes };

export async function aesEncryptAsync(plaintext: Uint8Array, key: Buffer, { additionalData }: Options) {
  const nonce = randomBytes(NONCE_LENGTH_BYTES);
  const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);
  const combined = Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
  return { combined: async (encoding: 'base64') => combined.toString(encoding) };
}

export async function aesDecryptAsync(combined: Uint8Array, key: Buffer, { additionalData }: Options) {
  const decipher = createDecipheriv('aes-256-gcm', key, combined.subarray(0, NONCE_LENGTH_BYTES))
    .setAAD(additionalData)
    .setAuthTag(combined.subarray(-TAG_LENGTH_BYTES));
  const ciphertext = combined.subarray(NONCE_LENGTH_BYTES, -TAG_LENGTH_BYTES);
  return new Uint8Array(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
}
