import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import type { UserCipher } from '../../encryption/userCipher';

const RECORD_LABEL = 'pin_hash';
const SALT_LENGTH_BYTES = 16;
const HASH_LENGTH_BYTES = 32;

const computeScrypt = promisify<string, Buffer, number, Buffer>(scrypt);

export async function createEncryptedPinHash(cipher: UserCipher, pin: string): Promise<Buffer> {
  const salt = randomBytes(SALT_LENGTH_BYTES);
  const hash = await computeScrypt(pin, salt, HASH_LENGTH_BYTES);
  return cipher.encryptBytes(RECORD_LABEL, Buffer.concat([salt, hash]));
}

export async function isMatchingPin(
  cipher: UserCipher,
  encryptedPinHash: Buffer,
  pin: string,
): Promise<boolean> {
  const saltAndHash = cipher.decryptBytes(RECORD_LABEL, encryptedPinHash);
  const hash = await computeScrypt(pin, saltAndHash.subarray(0, SALT_LENGTH_BYTES), HASH_LENGTH_BYTES);
  return timingSafeEqual(hash, saltAndHash.subarray(SALT_LENGTH_BYTES));
}
