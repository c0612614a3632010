import { decryptEnvelope, encryptEnvelope } from './envelope';

/**
 * Encrypts under one user's data key. `recordLabel` names the record, as in `journal_message:<id>`; a ciphertext
 * that is copied to another record or user fails to decrypt.
 */
export interface UserCipher {
  encryptBytes(recordLabel: string, plaintext: Buffer): Buffer;
  decryptBytes(recordLabel: string, envelope: Buffer): Buffer;
  encryptJson(recordLabel: string, value: unknown): Buffer;
  decryptJson<Value>(recordLabel: string, envelope: Buffer): Value;
}

export function createUserCipher(userId: string, dataKey: Buffer): UserCipher {
  const encryptBytes: UserCipher['encryptBytes'] = (recordLabel, plaintext) =>
    encryptEnvelope(dataKey, `${userId}:${recordLabel}`, plaintext);
  const decryptBytes: UserCipher['decryptBytes'] = (recordLabel, envelope) =>
    decryptEnvelope(dataKey, `${userId}:${recordLabel}`, envelope);

  return {
    encryptBytes,
    decryptBytes,
    encryptJson: (recordLabel, value) => encryptBytes(recordLabel, Buffer.from(JSON.stringify(value))),
    decryptJson: (recordLabel, envelope) => JSON.parse(decryptBytes(recordLabel, envelope).toString()),
  };
}
