// The part of expo-crypto that the app uses, on Node's Web Crypto.
import { randomBytes, subtle } from 'node:crypto';

export { randomUUID } from 'node:crypto';

const NONCE_LENGTH_BYTES = 12;

interface Options {
  additionalData: Uint8Array<ArrayBuffer>;
}

export const AESKeySize = { AES256: 256 };

export const AESEncryptionKey = {
  async generate(sizeBits: number) {
    const keyBytes = randomBytes(sizeBits / 8);
    return { encoded: async (encoding: 'base64') => keyBytes.toString(encoding) };
  },
  import: (encodedKey: string, encoding: 'base64') =>
    subtle.importKey('raw', Buffer.from(encodedKey, encoding), 'AES-GCM', false, ['encrypt', 'decrypt']),
};

export const AESSealedData = { fromCombined: (bytes: Uint8Array) => bytes };

export async function aesEncryptAsync(
  plaintext: Uint8Array<ArrayBuffer>,
  key: CryptoKey,
  { additionalData }: Options,
) {
  const iv = randomBytes(NONCE_LENGTH_BYTES);
  const ciphertext = await subtle.encrypt({ name: 'AES-GCM', iv, additionalData }, key, plaintext);
  return {
    combined: async (encoding: 'base64') => Buffer.concat([iv, Buffer.from(ciphertext)]).toString(encoding),
  };
}

export async function aesDecryptAsync(
  combined: Uint8Array<ArrayBuffer>,
  key: CryptoKey,
  { additionalData }: Options,
) {
  const algorithm = { name: 'AES-GCM', iv: combined.slice(0, NONCE_LENGTH_BYTES), additionalData };
  return new Uint8Array(await subtle.decrypt(algorithm, key, combined.slice(NONCE_LENGTH_BYTES)));
}
