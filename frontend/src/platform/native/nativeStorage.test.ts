import { describe, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';
import { nativeKeyValueStore, nativeSecretStore } from './nativeStorage';

describe('nativeKeyValueStore', () => {
  it('returns values in the order of the keys, with null for a missing one', async () => {
    await nativeKeyValueStore.setItems([
      ['a', '1'],
      ['b', '2'],
    ]);

    expect(await nativeKeyValueStore.getItems(['b', 'missing', 'a'])).toEqual(['2', null, '1']);
  });

  it.each([
    ['getItems', 'multiGet'],
    ['setItems', 'multiSet'],
    ['removeItems', 'multiRemove'],
  ] as const)('%s does not pass an empty batch to %s', async (method, libraryMethod) => {
    await nativeKeyValueStore[method]([]);

    expect(AsyncStorage[libraryMethod]).not.toHaveBeenCalled();
  });
});

describe('nativeSecretStore', () => {
  it('stores each name separately', async () => {
    await nativeSecretStore.setSecret('tokens', 'first');
    await nativeSecretStore.setSecret('storageKey', 'second');

    expect(await nativeSecretStore.getSecret('tokens')).toBe('first');
  });

  it('returns null for a deleted secret', async () => {
    await nativeSecretStore.setSecret('tokens', 'value');

    await nativeSecretStore.deleteSecret('tokens');

    expect(await nativeSecretStore.getSecret('tokens')).toBeNull();
  });

  it('rejects when the keychain does not store the secret', async () => {
    jest.mocked(Keychain.setGenericPassword).mockResolvedValueOnce(false);

    await expect(nativeSecretStore.setSecret('tokens', 'value')).rejects.toThrow('tokens');
  });
});
