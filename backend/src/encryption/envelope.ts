import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

export const KEY_LENGTH_BYTES = 32;

// Envelope layout: version (1 byte) | nonce (12) | authentication tag (16) | ciphertext.
const FORMAT_VERSION = 1;
const ALGORITHM = 'aes-256-gcm';
const NONCE_LENGTH_BYTES = 12;
const TAG_LENGTH_BYTES = 16;
const TAG_OFFSET = 1 + NONCE_LENGTH_BYTES;
const CIPHERTEXT_OFFSET = TAG_OFFSET + TAG_LENGTH_BYTES;

export function encryptEnvelope(key: Buffer, associatedData: string, plaintext: Buffer): Buffer {
  const nonce = randomBytes(NONCE_LENGTH_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(Buffer.from(associatedData));
  const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
  return Buffer.concat([Buffer.of(FORMAT_VERSION), nonce, cipher.getAuthTag(), ciphertext]);
}

/** Throws when `key` or `associatedData` differs from the one used to encrypt, or `envelope` was modified. */
export function decryptEnvelope(key: Buffer, associatedData: string, envelope: Buffer): Buffer {
  if (envelope[0] !== FORMAT_VERSION) {
    throw new Error(`envelope version must be ${FORMAT_VERSION}; received ${envelope[0]}`);
  }
  const decipher = createDecipheriv(ALGORITHM, key, envelope.subarray(1, TAG_OFFSET), {
    authTagLength: TAG_LENGTH_BYTES,
  })
    .setAAD(Buffer.from(associatedData))
    .setAuthTag(envelope.subarray(TAG_OFFSET, CIPHERTEXT_OFFSET));
  return Buffer.concat([decipher.update(envelope.subarray(CIPHERTEXT_OFFSET)), decipher.final()]);
}

/** Derives an independent key for each `purpose` from one configured secret. */
export function deriveKey(secret: string | Buffer, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secret, '', purpose, KEY_LENGTH_BYTES));
}
