import { beforeEach, expect, it } from 'vitest';
import { installTestPlatform } from '../../../dev/testing/testPlatform';
import { openEncryptedStore } from './encryptedStore';

let platform;
let store;

beforeEach(async () => {
  platform = installTestPlatform();
  store = await openEncryptedStore('user-a');
});

it('stores no plaintext', async () => {
  await store.setItem('draft/today', 'marker phrase');

  const [storedValue] = platform.storedItems.values();
  expect(storedValue + Buffer.from(storedValue.slice(2), 'base64')).not.toContain('marker');
});

it('keeps the last of several writes that overlap', async () => {
  void store.setItem('draft/today', 'x'.repeat(100_000));
  void store.setItem('draft/today', 'last');

  expect(await store.getItem('draft/today')).toBe('last');
});

it('does not open a value that was copied to another name', async () => {
  await store.setItem('draft/first', 'text');

  platform.storedItems.set(
    'account/user-a/draft/copy',
    platform.storedItems.get('account/user-a/draft/first'),
  );

  expect(await store.listItems('draft/')).toEqual(new Map([['first', 'text']]));
});

it('erases the items and the key of one account only', async () => {
  await store.setItem('draft/today', 'text');
  await (await openEncryptedStore('user-b')).setItem('draft/today', 'text');

  await store.erase();

  expect([...platform.storedItems.keys(), ...platform.secrets.keys()]).toEqual([
    'account/user-b/draft/today',
    'storage-key.user-b',
  ]);
});
