import { randomBytes } from 'node:crypto';
import { expect, it } from 'vitest';
import { createUserCipher } from './userCipher';

const dataKey = randomBytes(32);
const cipher = createUserCipher('user-1', dataKey);

it('decrypts the value that it encrypted', () => {
  const envelope = cipher.encryptJson('message:1', { text: 'नमस्ते 🙏' });

  expect(cipher.decryptJson('message:1', envelope)).toEqual({ text: 'नमस्ते 🙏' });
});

it('rejects an envelope that was copied to another record', () => {
  const envelope = cipher.encryptJson('message:1', 'text');

  expect(() => cipher.decryptJson('message:2', envelope)).toThrow('unable to authenticate');
});

it('rejects an envelope that was copied to another user', () => {
  const envelope = cipher.encryptJson('message:1', 'text');

  expect(() => createUserCipher('user-2', dataKey).decryptJson('message:1', envelope)).toThrow(
    'unable to authenticate',
  );
});

it('produces a different envelope each time for one value', () => {
  expect(cipher.encryptJson('mood:1', 3)).not.toEqual(cipher.encryptJson('mood:1', 3));
});
